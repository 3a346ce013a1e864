import { type ReactNode, useState } from 'react';

import { Dialog, Row } from '@/components';
import { signOut } from '@/store/session/thunks';
import { useAppDispatch } from '@/store/hooks';

export function SignOutRow({ email }: { email: string | null }): ReactNode {
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon="log-out"
        label="Sign out"
        description={email ?? undefined}
        trailingIcon={null}
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        isOpen={isOpen}
        icon="log-out"
        title="Sign out?"
        message="Your chats will be here when you’re back. Messages that haven’t sent yet will be lost."
        confirmLabel="Yes, sign out"
        onConfirm={() => dispatch(signOut())}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}
