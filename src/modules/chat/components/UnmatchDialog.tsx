import type { ReactNode } from 'react';

import { Dialog } from '@/components';
import { getErrorText } from '@/modules/shared/errorText';
import type { MatchDetails } from '@/store/api/generatedApi';
import { useCloseMatchMutation } from '@/store/chat/api';

interface UnmatchDialogProps {
  match: MatchDetails;
  isOpen: boolean;
  onClose: () => void;
  onUnmatched: () => void;
}

export function UnmatchDialog({
  match,
  isOpen,
  onClose,
  onUnmatched,
}: UnmatchDialogProps): ReactNode {
  const [closeMatch, { error, reset }] = useCloseMatchMutation();
  const name = match.otherProfile?.firstName;

  async function unmatch(): Promise<void> {
    const result = await closeMatch({ matchId: match.id });
    if (result.error) return;
    onClose();
    onUnmatched();
  }

  function cancel(): void {
    reset();
    onClose();
  }

  return (
    <Dialog
      isOpen={isOpen}
      icon="unlink"
      tone="danger"
      title={name ? `Unmatch ${name}?` : 'Remove this chat?'}
      message={
        name
          ? 'The chat ends for both of you and any plan is cancelled. You can’t undo this.'
          : 'You won’t be able to read it again.'
      }
      error={error ? getErrorText(error) : null}
      confirmLabel={name ? 'Unmatch' : 'Remove chat'}
      onConfirm={unmatch}
      onCancel={cancel}
    />
  );
}
