/** The two ways to deliver a message. Both are idempotent on `clientId`, so a retry may switch. */
import { isApiError } from '../api/errors';
import { type ChatMessage, generatedApi, type MessageSendRequest } from '../api/generatedApi';
import type { MessageSendAck, SocketErrorAck } from '../api/generatedSocketTypes';
import type { AppThunk } from '../types';

/** `errorCode` is missing if the server did not answer. */
export type SendResult =
  { message: ChatMessage } | { errorCode?: string; retryAfterSeconds?: number | null };

export function sendOverSocket(request: MessageSendRequest): AppThunk<Promise<SendResult>> {
  return async (_dispatch, _getState, { socketClient }) => {
    const ack = await socketClient
      .sendEvent<MessageSendAck | SocketErrorAck>('message:send', request)
      .catch(() => null);
    if (ack && 'message' in ack) return ack;
    return { errorCode: ack?.error.code, retryAfterSeconds: ack?.retryAfterSeconds };
  };
}

export function sendOverHttp(request: MessageSendRequest): AppThunk<Promise<SendResult>> {
  return async (dispatch) => {
    const { data, error } = await dispatch(
      generatedApi.endpoints.sendMessage.initiate(
        { messageSendRequest: request },
        { track: false },
      ),
    );
    if (data) return { message: data };
    return isApiError(error)
      ? { errorCode: error.code, retryAfterSeconds: error.retryAfterSeconds }
      : {};
  };
}
