import type { ReactNode } from 'react';

import { Dialog, useShowToast } from '@/components';
import { getErrorText } from '@/modules/shared/errorText';
import { useUnblockUserMutation } from '@/store/safety/api';

import type { SafetyOverlayProps } from '../overlayProps';

export function UnblockDialog({
  isOpen,
  userId,
  firstName,
  onClose,
}: Omit<SafetyOverlayProps, 'onBlocked'>): ReactNode {
  const showToast = useShowToast();
  const [unblockUser, { error, reset }] = useUnblockUserMutation();

  function handleClose(): void {
    reset();
    onClose();
  }

  async function handleConfirm(): Promise<void> {
    const result = await unblockUser({ userId });
    if (result.error) return;
    showToast({ icon: 'checkmark-circle', text: `${firstName ?? 'This person'} is unblocked.` });
    handleClose();
  }

  return (
    <Dialog
      isOpen={isOpen}
      icon="lock-open"
      title={`Unblock ${firstName ?? 'this person'}?`}
      message="If you hadn’t matched, you may see each other in the deck again. A chat that has ended stays closed."
      error={error && getErrorText(error)}
      confirmLabel="Unblock"
      onConfirm={handleConfirm}
      onCancel={handleClose}
    />
  );
}
