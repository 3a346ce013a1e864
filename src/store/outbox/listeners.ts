import { computeBackoffMs } from '@/services/backoff';

import type { MessageSendRequest } from '../api/generatedApi';
import type { MessageSendAck, SocketErrorAck } from '../api/generatedSocketTypes';
import { receiveMessage } from '../chat/listeners';
import { selectIsSocketConnected } from '../connection/slice';
import type { AppThunk, RootState, StartListening } from '../types';
import { failMessage, type OutboxMessage, selectNextPendingMessage } from './slice';

const PERMANENT_FAILURE_CODES = ['not_found', 'match_read_only', 'invalid_input'];

function selectSendableMessage(state: RootState): OutboxMessage | undefined {
  return selectIsSocketConnected(state) ? selectNextPendingMessage(state) : undefined;
}

/** Resolves with the delay before the next attempt, or null if the message is no longer pending. */
function sendMessage(
  { matchId, body, clientId }: OutboxMessage,
  retryCount: number,
): AppThunk<Promise<number | null>> {
  return async (dispatch, getState, { socketClient }) => {
    const { userId } = getState().session;
    const request: MessageSendRequest = { matchId, body, clientId };
    const ack = await socketClient
      .sendEvent<MessageSendAck | SocketErrorAck>('message:send', request)
      .catch(() => null);

    if (userId !== getState().session.userId) return null;
    if (ack && 'message' in ack) {
      dispatch(receiveMessage(ack.message));
      return null;
    }
    if (ack && PERMANENT_FAILURE_CODES.includes(ack.error.code)) {
      dispatch(failMessage({ clientId, code: ack.error.code }));
      return null;
    }
    return ack?.retryAfterSeconds ? ack.retryAfterSeconds * 1000 : computeBackoffMs(retryCount);
  };
}

/** Sends the outbox in order, one message at a time, for as long as the socket is connected. */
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
            await condition((_action, state) => !selectIsSocketConnected(state), retryDelayMs);
          }
        }
      } finally {
        isSending = false;
      }
    },
  });
}
