import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { mergeMessages, type Thread } from './threads';
import type { ChatMessage } from '../api/generatedApi';

export const STORED_THREAD_COUNT = 15;
export const STORED_MESSAGE_COUNT = 30;

type ThreadsByMatchId = Partial<Record<string, ChatMessage[]>>;

interface ChatState {
  threads: ThreadsByMatchId;
  stored: {
    /** The end of the most recent threads, for reading offline. */
    threads: ThreadsByMatchId;
    drafts: Partial<Record<string, string>>;
  };
}

interface MessageBatch {
  matchId: string;
  messages: ChatMessage[];
}

const initialState: ChatState = { threads: {}, stored: { threads: {}, drafts: {} } };

function getThread(state: ChatState, matchId: string): Thread | undefined {
  return state.threads[matchId] ?? state.stored.threads[matchId];
}

function setThread(state: ChatState, matchId: string, thread: ChatMessage[]): void {
  const getLastTime = (messages: Thread = []): number =>
    new Date(messages.at(-1)?.sentAt ?? 0).getTime();

  state.threads[matchId] = thread;
  state.stored.threads = Object.fromEntries(
    Object.entries({ ...state.stored.threads, [matchId]: thread.slice(-STORED_MESSAGE_COUNT) })
      .sort(([, first], [, second]) => getLastTime(second) - getLastTime(first))
      .slice(0, STORED_THREAD_COUNT),
  );
}

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    addMessages(state, { payload: { matchId, messages } }: PayloadAction<MessageBatch>) {
      setThread(state, matchId, mergeMessages(getThread(state, matchId) ?? [], messages));
    },
    /** Drops what precedes `messages`, which history paging can load again without a gap. */
    restartThread(state, { payload: { matchId, messages } }: PayloadAction<MessageBatch>) {
      const firstSequence = messages[0]?.sequence ?? 0;
      const thread = mergeMessages(getThread(state, matchId) ?? [], messages);
      setThread(
        state,
        matchId,
        thread.filter(({ sequence }) => sequence >= firstSequence),
      );
    },
    /** The draft stays: a suspended member's chat can return, and the server has no copy of it. */
    removeChat(state, { payload: matchId }: PayloadAction<string>) {
      delete state.threads[matchId];
      delete state.stored.threads[matchId];
    },
    setDraft(state, { payload }: PayloadAction<{ matchId: string; text: string }>) {
      if (payload.text) state.stored.drafts[payload.matchId] = payload.text;
      else delete state.stored.drafts[payload.matchId];
    },
  },
  selectors: {
    /** Undefined until the phone has loaded or received a message of the match. */
    selectThread: getThread,
    selectDraft: (state, matchId: string) => state.stored.drafts[matchId] ?? '',
    selectStoredMatchIds: (state) => Object.keys(state.stored.threads),
  },
});

export const { addMessages, removeChat, restartThread, setDraft } = chatSlice.actions;
export const { selectDraft, selectStoredMatchIds, selectThread } = chatSlice.selectors;
