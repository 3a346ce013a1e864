import { shallowEqual } from 'react-redux';

import { useAppSelector } from '@/store/hooks';
import { type OutboxMessage, selectOutboxMessages } from '@/store/outbox/slice';

/** Returns the pending and failed messages of one match, oldest first. */
export function useUnsentMessages(matchId: string): OutboxMessage[] {
  return useAppSelector(
    (state) => selectOutboxMessages(state).filter((message) => message.matchId === matchId),
    shallowEqual,
  );
}
