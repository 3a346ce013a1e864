import { type ReactNode, useCallback, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { Notice } from '@/components';
import { PlanSheet } from '@/modules/plans';
import { PageStatus } from '@/modules/shared/components/PageStatus';
import { QueryFallback } from '@/modules/shared/components/QueryFallback';
import { useIsOnline } from '@/modules/shared/hooks/useIsOnline';
import type { MatchDetails, PlanDetails } from '@/store/api/generatedApi';
import { useSyncThreadQuery } from '@/store/chat/api';
import { selectThread, setDraft } from '@/store/chat/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { ChatFooter } from './ChatFooter';
import { ChatThread } from './ChatThread';
import { Composer } from './Composer';
import { ThreadSkeleton } from './ThreadSkeleton';

/** The thread, and below it the composer or the reason that the chat is read-only. */
export function Conversation({ match }: { match: MatchDetails }): ReactNode {
  const { id: matchId, otherProfile } = match;
  const dispatch = useAppDispatch();
  const inputRef = useRef<TextInput>(null);
  const isOnline = useIsOnline();
  const syncQuery = useSyncThreadQuery(matchId);
  const messages = useAppSelector((state) => selectThread(state, matchId)) ?? [];
  const [isPlanSheetOpen, setIsPlanSheetOpen] = useState(false);
  const [previousPlan, setPreviousPlan] = useState<PlanDetails | null>(null);

  const openPlanSheet = useCallback((plan: PlanDetails | null) => {
    setPreviousPlan(plan);
    setIsPlanSheetOpen(true);
  }, []);

  function fillComposer(text: string): void {
    dispatch(setDraft({ matchId, text }));
    inputRef.current?.focus();
  }

  return (
    <>
      <ChatThread
        match={match}
        messages={messages}
        fallback={<QueryFallback query={syncQuery} skeleton={<ThreadSkeleton />} />}
        onSelectOpener={fillComposer}
        onSuggestAnother={openPlanSheet}
      />
      <PageStatus
        isLoading={false}
        hasFailed={syncQuery.isError && isOnline && messages.length > 0}
        retryLabel="Load new messages"
        onRetry={syncQuery.refetch}
      />
      <ChatFooter>
        {otherProfile ? (
          <Composer
            matchId={matchId}
            recipientName={otherProfile.firstName}
            inputRef={inputRef}
            onMakePlan={() => openPlanSheet(null)}
          />
        ) : (
          <Notice icon="lock-closed" text="This member has left Ippuku, so you can’t reply." />
        )}
      </ChatFooter>
      {otherProfile && (
        <PlanSheet
          matchId={matchId}
          otherProfile={otherProfile}
          isOpen={isPlanSheetOpen}
          previousPlan={previousPlan}
          onClose={() => setIsPlanSheetOpen(false)}
        />
      )}
    </>
  );
}
