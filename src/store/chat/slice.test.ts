import { buildMessage, buildMessages, MATCH_ID } from '@test/factories/chat';

import {
  addMessages,
  chatSlice,
  restartThread,
  STORED_MESSAGE_COUNT,
  STORED_THREAD_COUNT,
} from './slice';

function reduceActions(actions) {
  return actions.reduce(chatSlice.reducer, chatSlice.getInitialState());
}

test('only the latest messages of a thread are stored', () => {
  const messages = buildMessages(STORED_MESSAGE_COUNT + 1);

  const state = reduceActions([addMessages({ matchId: MATCH_ID, messages })]);

  expect(state.stored.threads[MATCH_ID]).toEqual(messages.slice(1));
});

test('the thread with the oldest activity is the first to leave storage', () => {
  const actions = Array.from({ length: STORED_THREAD_COUNT + 1 }, (_, index) =>
    addMessages({
      matchId: `match-${index}`,
      messages: [buildMessage(1, { sentAt: new Date(index).toISOString() })],
    }),
  );

  const state = reduceActions(actions);

  expect(Object.keys(state.stored.threads)).toHaveLength(STORED_THREAD_COUNT);
  expect(state.stored.threads['match-0']).toBeUndefined();
});

test('restarting a thread drops older messages and keeps newer ones', () => {
  const state = reduceActions([
    addMessages({ matchId: MATCH_ID, messages: [buildMessage(1), buildMessage(501)] }),
    restartThread({ matchId: MATCH_ID, messages: [buildMessage(500)] }),
  ]);

  expect(state.threads[MATCH_ID].map(({ sequence }) => sequence)).toEqual([500, 501]);
});
