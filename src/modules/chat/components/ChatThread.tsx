import { type ReactNode, useEffect } from 'react';

import { EmptyState } from '@/components';
import { usePlans } from '@/modules/plans';
import { useNow } from '@/modules/shared/hooks/useNow';
import type { MatchDetails, PlanDetails } from '@/store/api/generatedApi';
import { hasOlderMessages, type Thread } from '@/store/chat/threads';

import { EmptyThread } from './EmptyThread';
import { ThreadList } from './ThreadList';
import { EmptyBowlIllustration } from './illustrations';
import { CLOCK_INTERVAL_MS } from '../chatText';
import { useOlderHistory } from '../hooks/useOlderHistory';
import { useReadMarker } from '../hooks/useReadMarker';
import { useThreadAnnouncements } from '../hooks/useThreadAnnouncements';
import { useUnsentMessages } from '../hooks/useUnsentMessages';
import { buildThreadItems, isPlanInThread } from '../threadItems';

interface ChatThreadProps {
  match: MatchDetails;
  messages: Thread;
  /** Shown while there is nothing else, if the match has content that is not loaded. */
  fallback: ReactNode;
  onSelectOpener: (text: string) => void;
  onSuggestAnother: (plan: PlanDetails) => void;
}

export function ChatThread({
  match,
  messages,
  fallback,
  onSelectOpener,
  onSuggestAnother,
}: ChatThreadProps): ReactNode {
  const now = useNow(CLOCK_INTERVAL_MS);
  const unsentMessages = useUnsentMessages(match.id);
  const olderHistory = useOlderHistory(match.id, messages);
  const { plans, hasOlderPlans, loadOlderPlans } = usePlans(match.id);
  useReadMarker(match, messages);
  useThreadAnnouncements(match, messages, plans[0]);

  const oldestPlan = plans.at(-1);
  const needsOlderPlans = hasOlderPlans && !!oldestPlan && isPlanInThread(oldestPlan, messages);
  useEffect(() => {
    if (needsOlderPlans) loadOlderPlans();
  }, [needsOlderPlans, oldestPlan, loadOlderPlans]);

  const { otherUserId, otherProfile } = match;
  const items = buildThreadItems({ messages, plans, unsentMessages, otherUserId, now });
  if (items.length > 0) {
    return (
      <ThreadList
        match={match}
        items={items}
        isStartLoaded={messages.length > 0 ? !hasOlderMessages(messages) : !match.lastMessage}
        olderHistory={olderHistory}
        onSuggestAnother={onSuggestAnother}
      />
    );
  }
  if (match.lastMessage || match.latestPlan) return fallback;
  if (otherProfile) {
    return <EmptyThread otherProfile={otherProfile} onSelectOpener={onSelectOpener} />;
  }
  return (
    <EmptyState
      illustration={<EmptyBowlIllustration />}
      title="No messages"
      message="You can remove this chat from its menu."
    />
  );
}
