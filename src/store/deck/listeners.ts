import { isAnyOf } from '@reduxjs/toolkit';

import { hasErrorCode } from '../api/errors';
import { socketEvents } from '../connection/socketEvents';
import type { RootState, StartListening } from '../types';
import { deckApi } from './api';
import { deckActions } from './slice';

const selectAllowanceQuery = deckApi.endpoints.getAllowance.select();

function selectResetTime(state: RootState): string | undefined {
  return selectAllowanceQuery(state).data?.resetsAt;
}

export function registerDeckListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(
      socketEvents['deck:update'],
      socketEvents['account:update'],
      socketEvents.block,
      deckApi.endpoints.updatePreferences.matchFulfilled,
    ),
    effect: (_, { dispatch }) => {
      dispatch(deckApi.util.invalidateTags(['IncomingSwipes']));
    },
  });

  // The allowance is refetched at midnight in Japan, when each card's `daysLeft` changes too.
  startListening({
    predicate: (_, state, previousState) =>
      selectResetTime(previousState) !== undefined &&
      selectResetTime(state) !== selectResetTime(previousState),
    effect: (_, { dispatch }) => {
      dispatch(deckActions.markDeckStale());
    },
  });

  // A refresh keeps the top card, even if its member has become hidden.
  startListening({
    matcher: deckApi.endpoints.getProfile.matchRejected,
    effect: ({ meta, payload }, { dispatch }) => {
      if (!hasErrorCode(payload, 'not_found')) return;
      dispatch(deckActions.discardMember(meta.arg.originalArgs.userId));
      dispatch(deckApi.util.invalidateTags(['IncomingSwipes']));
    },
  });
}
