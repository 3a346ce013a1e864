import { socketEvents } from '../connection/socketEvents';
import { deckActions } from '../deck/slice';
import type { StartListening } from '../types';
import { safetyApi } from './api';

const { endpoints, util } = safetyApi;

export function registerSafetyListeners(startListening: StartListening): void {
  // The server sends `block` too, but the person must disappear even if the socket is down.
  startListening({
    matcher: endpoints.blockUser.matchFulfilled,
    effect: ({ meta }, { dispatch }) => {
      dispatch(socketEvents.block({ userId: meta.arg.originalArgs.userId }));
    },
  });

  startListening({
    matcher: endpoints.createReport.matchFulfilled,
    effect: ({ meta }, { dispatch }) => {
      const { targetId, shouldBlock } = meta.arg.originalArgs.reportCreate;
      if (shouldBlock) dispatch(socketEvents.block({ userId: targetId }));
    },
  });

  startListening({
    actionCreator: socketEvents.block,
    effect: (_, { dispatch }) => {
      dispatch(util.invalidateTags(['Blocks', 'PastChats']));
    },
  });

  startListening({
    matcher: endpoints.unblockUser.matchFulfilled,
    effect: (_, { dispatch }) => {
      dispatch(deckActions.markDeckStale());
    },
  });

  startListening({
    actionCreator: socketEvents['match:closed'],
    effect: (_, { dispatch }) => {
      dispatch(util.invalidateTags(['PastChats']));
    },
  });

  startListening({
    actionCreator: socketEvents['account:update'],
    effect: (_, { dispatch }) => {
      dispatch(util.invalidateTags(['Me', 'Warnings']));
    },
  });

  startListening({
    matcher: endpoints.acknowledgeWarning.matchFulfilled,
    effect: ({ meta }, { dispatch }) => {
      dispatch(
        util.updateQueryData('listWarnings', undefined, (warnings) =>
          warnings.filter(({ id }) => id !== meta.arg.originalArgs.warningId),
        ),
      );
    },
  });
}
