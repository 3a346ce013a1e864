import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';

import type { MessageSendRequest } from '../api/generatedApi';
import { addMessages, restartThread } from '../chat/slice';

export interface OutboxMessage extends MessageSendRequest {
  /** Kept here because a failed message outlives its chat. */
  recipientName: string;
  /** The code of the refusal that no retry can change. Null while the message is pending. */
  failureCode: string | null;
}

interface OutboxState {
  /** Oldest first. */
  stored: { messages: OutboxMessage[] };
}

const initialState: OutboxState = { stored: { messages: [] } };

function removeMessages(state: OutboxState, clientIds: string[]): void {
  const messages = state.stored.messages.filter(({ clientId }) => !clientIds.includes(clientId));
  if (messages.length < state.stored.messages.length) state.stored.messages = messages;
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    enqueueMessage: {
      prepare: (message: Omit<OutboxMessage, 'clientId' | 'failureCode'>) => ({
        payload: { ...message, clientId: randomUUID(), failureCode: null },
      }),
      reducer(state, { payload }: PayloadAction<OutboxMessage>) {
        state.stored.messages.push(payload);
      },
    },
    failMessage(state, { payload }: PayloadAction<{ clientId: string; code: string }>) {
      const message = state.stored.messages.find(({ clientId }) => clientId === payload.clientId);
      if (message) message.failureCode = payload.code;
    },
    discardMessage(state, { payload: clientId }: PayloadAction<string>) {
      removeMessages(state, [clientId]);
    },
  },
  extraReducers: (builder) => {
    // The stored copy can arrive as an acknowledgement, an event or history, whichever is first.
    builder.addMatcher(isAnyOf(addMessages, restartThread), (state, { payload }) => {
      removeMessages(
        state,
        payload.messages.map(({ clientId }) => clientId),
      );
    });
  },
  selectors: {
    selectOutboxMessages: (state) => state.stored.messages,
    selectNextPendingMessage: (state) =>
      state.stored.messages.find(({ failureCode }) => !failureCode),
  },
});

export const { discardMessage, enqueueMessage, failMessage } = outboxSlice.actions;
export const { selectNextPendingMessage, selectOutboxMessages } = outboxSlice.selectors;
