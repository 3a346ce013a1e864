import { type ReactNode, useState } from 'react';

import { Dialog } from '@/components';
import { getErrorText } from '@/modules/shared/errorText';
import { useIsOnline } from '@/modules/shared/hooks/useIsOnline';
import type { ReportReason } from '@/store/api/generatedApi';
import { useAcknowledgeWarningMutation, useListWarningsQuery } from '@/store/safety/api';

const RULES_BY_REASON: Record<ReportReason, string> = {
  fake: 'Your name, photos and profile must really be yours.',
  harassment: 'Be respectful, and take no for an answer.',
  underage: 'Ippuku is for adults 18+, and your profile must show your real age.',
  spam: 'Ippuku is not for selling, promoting or asking for money.',
  other: 'Please keep to our community standards.',
};

/** Covers the app with the oldest warning until the member acknowledges it. */
export function WarningDialog(): ReactNode {
  const isOnline = useIsOnline();
  const warning = useListWarningsQuery().data?.[0];
  const [acknowledgeWarning, { error }] = useAcknowledgeWarningMutation();
  const [isPostponed, setIsPostponed] = useState(false);

  // While it cannot be acknowledged, it must not hide the plan that the member is heading to.
  if (!warning || !isOnline || isPostponed) return null;
  return (
    <Dialog
      isOpen
      icon="warning"
      tone="treat"
      title="A warning about your account"
      message={`A moderator reviewed a report about you. ${RULES_BY_REASON[warning.reason]}\n\nIf it happens again, your account may be suspended or banned.`}
      error={error && getErrorText(error)}
      confirmLabel="I understand"
      onConfirm={async () => acknowledgeWarning({ warningId: warning.id })}
      cancelLabel="Show me later"
      onCancel={error && (() => setIsPostponed(true))}
    />
  );
}
