import type { ReactNode } from 'react';

import { Dialog, useShowToast } from '@/components';
import { getErrorText } from '@/modules/shared/errorText';
import { useBlockUserMutation } from '@/store/safety/api';

import type { SafetyOverlayProps } from '../overlayProps';

export function BlockDialog({
  isOpen,
  userId,
  firstName,
  onClose,
  onBlocked,
}: SafetyOverlayProps): ReactNode {
  const showToast = useShowToast();
  const [blockUser, { error, reset }] = useBlockUserMutation();

  async function handleConfirm(): Promise<void> {
    const result = await blockUser({ userId });
    if (result.error) return;
    showToast({ icon: 'ban', text: `${firstName ?? 'This person'} is blocked.` });
    onClose();
    onBlocked?.();
  }

  function handleCancel(): void {
    reset();
    onClose();
  }

  return (
    <Dialog
      isOpen={isOpen}
      icon="ban"
      tone="danger"
      title={`Block ${firstName ?? 'this person'}?`}
      message="You won’t see each other on Ippuku, and any chat or plan between you ends. We won’t tell them."
      error={error && getErrorText(error)}
      confirmLabel="Block"
      onConfirm={handleConfirm}
      onCancel={handleCancel}
    />
  );
}
