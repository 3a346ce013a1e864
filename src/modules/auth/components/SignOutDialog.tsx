import type { ReactNode } from 'react';

import { Dialog } from '@/components';
import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/session/thunks';

interface SignOutDialogProps {
  isOpen: boolean;
  /** Says what signing out removes from the phone. */
  message: string;
  onClose: () => void;
}

export function SignOutDialog({ isOpen, message, onClose }: SignOutDialogProps): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <Dialog
      isOpen={isOpen}
      icon="log-out"
      title="Sign out?"
      message={message}
      confirmLabel="Yes, sign out"
      onConfirm={() => dispatch(signOut())}
      onCancel={onClose}
    />
  );
}
