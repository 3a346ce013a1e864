import { type ReactNode, useState } from 'react';

import { Row } from '@/components';
import { SignOutDialog } from '@/modules/auth/components/SignOutDialog';

export function SignOutRow({ email }: { email: string | null }): ReactNode {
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
      <SignOutDialog
        isOpen={isOpen}
        message="Your chats will be here when you’re back. Messages that haven’t sent yet will be lost."
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
