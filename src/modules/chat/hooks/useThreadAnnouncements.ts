import { useState } from 'react';

import { useAnnouncement } from '@/components';
import { describePlanState } from '@/modules/plans';
import type { MatchDetails, PlanDetails } from '@/store/api/generatedApi';
import type { Thread } from '@/store/chat/threads';

import { getOtherName } from '../chatText';

/** Has the screen reader speak the incoming messages and plan changes that follow the opening. */
export function useThreadAnnouncements(
  match: MatchDetails,
  messages: Thread,
  latestPlan: PlanDetails | undefined,
): void {
  const [{ lastMessage: initialMessage, latestPlan: initialPlan }] = useState(match);

  const message = messages.at(-1);
  const isNewMessage =
    message?.senderId === match.otherUserId && message.sequence > (initialMessage?.sequence ?? 0);
  useAnnouncement(isNewMessage ? `${getOtherName(match)}: ${message.body}` : null);

  const isInitialPlan =
    latestPlan?.id === initialPlan?.id && latestPlan?.state === initialPlan?.state;
  useAnnouncement(latestPlan && !isInitialPlan ? describePlanState(latestPlan) : null);
}
