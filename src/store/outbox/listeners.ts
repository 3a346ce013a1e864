import { computeBackoffMs } from '@/services/backoff';

import { receiveMessage } from '../chat/listeners';
import { selectIsOnline, selectIsSocketConnected } from '../connection/slice';
import type { AppThunk, RootState, StartListening } from '../types';
import { failMessage, type OutboxMessage, selectNextPendingMessage } from './slice';
import { sendOverHttp, sendOverSocket } from './transports';

const PERMANENT_FAILURE_CODES = ['not_found', 'match_read_only', 'invalid_input'];

function selectCanSend(state: RootState): boolean {
  return selectIsSocketConnected(state) || (selectIsOnline(state) && state.session.token !== null);
}

function selectSendableMessage(state: RootState): OutboxMessage | undefined {
  return selectCanSend(state) ? selectNextPendingMessage(state) : undefined;
}

/** Resolves with the delay before the next attempt, or null if the message is no longer pending. */
function sendMessage(
  { matchId, body, clientId }: OutboxMessage,
  retryCount: number,
): AppThunk<Promise<number | null>> {
  return async (dispatch, getState) => {
    const { userId } = getState().session;
    // Some networks block WebSockets and pass HTTP.
    const sendRequest = selectIsSocketConnected(getState()) ? sendOverSocket : sendOverHttp;
    const result = await dispatch(sendRequest({ matchId, body, clientId }));

    if (userId !== getState().session.userId) return null;
    if ('message' in result) {
      dispatch(receiveMessage(result.message));
      return null;
    }
    const { errorCode, retryAfterSeconds } = result;
    if (errorCode && PERMANENT_FAILURE_CODES.includes(errorCode)) {
      dispatch(failMessage({ clientId, code: errorCode }));
      return null;
    }
    return retryAfterSeconds ? retryAfterSeconds * 1000 : computeBackoffMs(retryCount);
  };
}

/** Sends the outbox in order, one message at a time, for as long as the server is reachable. */
export function registerOutboxListeners(startListening: StartListening): void {
  let isSending = false;
  startListening({
    predicate: (_, state) => !isSending && selectSendableMessage(state) !== undefined,
    effect: async (_, { condition, dispatch, getState }) => {
      isSending = true;
      try {
        let retryCount = 0;
        let message: OutboxMessage | undefined;
        while ((message = selectSendableMessage(getState()))) {
          const retryDelayMs = await dispatch(sendMessage(message, retryCount));
          retryCount = retryDelayMs === null ? 0 : retryCount + 1;
          if (retryDelayMs !== null) {
            await condition((_action, state) => !selectCanSend(state), retryDelayMs);
          }
        }
      } finally {
        isSending = false;
      }
    },
  });
}
