import { isAnyOf } from '@reduxjs/toolkit';

import { socketEvents } from '../connection/socketEvents';
import type { StartListening } from '../types';
import { deckApi } from './api';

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
}
