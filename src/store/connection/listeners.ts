import { computeBackoffMs } from '@/services/backoff';

import { generatedApi } from '../api/generatedApi';
import { refetchSubscribedQueries } from '../api/refetch';
import { clearCredentials, setCredentials } from '../session/slice';
import type { AppThunk, RootState, StartListening } from '../types';
import {
  refreshServerData,
  selectIsOnline,
  selectIsSocketConnected,
  setSocketConnected,
} from './slice';
import { createSocketAction } from './socketEvents';

export const POLLING_INTERVAL_MS = 10_000;

/** True while HTTP works but no event can arrive, as on a network that blocks WebSockets. */
function selectNeedsPolling(state: RootState): boolean {
  return state.session.token !== null && selectIsOnline(state) && !selectIsSocketConnected(state);
}

/** Any response, or its absence, updates `isServerReachable`. With a token, it detects a 401 too. */
function probeServer(): AppThunk<Promise<unknown>> {
  return (dispatch, getState) => {
    const { getMe, getConfig } = generatedApi.endpoints;
    const options = { subscribe: false, forceRefetch: true };
    return getState().session.token
      ? dispatch(getMe.initiate(undefined, options))
      : dispatch(getConfig.initiate(undefined, options));
  };
}

export function registerConnectionListeners(startListening: StartListening): void {
  startListening({
    actionCreator: setCredentials,
    effect: ({ payload }, { dispatch, extra }) => {
      extra.socketClient.connect(payload.token, {
        onConnect: () => {
          dispatch(setSocketConnected(true));
          dispatch(refreshServerData());
        },
        onDisconnect: () => {
          dispatch(setSocketConnected(false));
          // HTTP tells an outage from a sanction, and from a network that only blocks sockets.
          void dispatch(probeServer());
        },
        onEvent: (eventName, event) => dispatch(createSocketAction(eventName, event)),
      });
    },
  });

  startListening({
    actionCreator: clearCredentials,
    effect: (_, { dispatch, extra }) => {
      extra.socketClient.disconnect();
      dispatch(setSocketConnected(false));
    },
  });

  startListening({
    predicate: (_, { connection }, { connection: previous }) =>
      connection.hasNetwork !== previous.hasNetwork ||
      connection.isServerReachable !== previous.isServerReachable,
    effect: async (_, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      if (selectIsOnline(getState())) {
        // The response that ended the outage must reach the cache first.
        await delay(0);
        dispatch(refreshServerData());
        return;
      }
      for (let retryCount = 0; getState().connection.hasNetwork; retryCount += 1) {
        await delay(computeBackoffMs(retryCount));
        await dispatch(probeServer());
      }
    },
  });

  startListening({
    predicate: (_, state, previousState) =>
      selectNeedsPolling(state) !== selectNeedsPolling(previousState),
    effect: async (_, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      while (selectNeedsPolling(getState())) {
        await delay(POLLING_INTERVAL_MS);
        await dispatch(refetchSubscribedQueries());
      }
    },
  });

  startListening({
    actionCreator: refreshServerData,
    effect: (_, { dispatch }) => dispatch(refetchSubscribedQueries()),
  });
}
