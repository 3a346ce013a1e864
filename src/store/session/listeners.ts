import { isAnyOf } from '@reduxjs/toolkit';
import { Image } from 'expo-image';

import { computeBackoffMs } from '@/services/backoff';
import { STORAGE_KEYS } from '@/services/storage';

import { refreshServerData, setHasNetwork } from '../connection/slice';
import type { StartListening } from '../types';
import { revokeToken, saveTokensToRevoke } from './revocation';
import {
  clearCredentials,
  finishRevocation,
  markTutorialSeen,
  queueRevocation,
  rejectSession,
} from './slice';
import { endSession } from './thunks';

export function registerSessionListeners(startListening: StartListening): void {
  startListening({
    actionCreator: rejectSession,
    effect: ({ payload: errorCode }, { dispatch, getState }) => {
      const { token } = getState().session;
      // After a 403 the server keeps the session, which would work again on reinstatement.
      if (token && errorCode !== 'unauthenticated') dispatch(queueRevocation(token));
      return dispatch(endSession({ isForced: true }));
    },
  });
  startListening({
    actionCreator: markTutorialSeen,
    effect: (_, { extra }) => extra.storage.setItem(STORAGE_KEYS.tutorialSeen, 'true'),
  });
  startListening({
    actionCreator: clearCredentials,
    effect: async () => {
      await Image.clearDiskCache();
    },
  });

  startListening({
    matcher: isAnyOf(queueRevocation, finishRevocation),
    effect: (_, { getState, extra }) =>
      saveTokensToRevoke(extra.secureStorage, getState().session.tokensToRevoke),
  });
  startListening({
    matcher: isAnyOf(queueRevocation, setHasNetwork, refreshServerData),
    effect: async (_, { cancelActiveListeners, delay, dispatch, getState, extra }) => {
      cancelActiveListeners();
      for (let retryCount = 0; getState().connection.hasNetwork; retryCount += 1) {
        const [token] = getState().session.tokensToRevoke;
        if (!token) return;
        if (await revokeToken(extra.httpClient, token)) dispatch(finishRevocation(token));
        else await delay(computeBackoffMs(retryCount));
      }
    },
  });
}
