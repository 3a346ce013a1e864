import { createTestAdapters } from '@test/adapters';
import { delay } from '@test/delay';
import { buildDeckPage, buildSwipeResult } from '@test/factories/deck';
import { InMemoryServer } from '@test/server/InMemoryServer';

import { createStore } from '../createStore';
import { loadDeckPageIfDue, sendSwipe } from './thunks';

const PAGE_SIZE = 20;
const RESPONSE_TIME_MS = 200;
const SWIPE_INTERVAL_MS = 50;

test('45 members each appear once while pages and swipes are in flight', async () => {
  const { cards } = buildDeckPage(Array.from({ length: 45 }, (_, index) => `Member${index}`));
  const swipedIds = [];
  const server = new InMemoryServer({
    createSwipe: async ({ body }) => {
      await delay(RESPONSE_TIME_MS);
      swipedIds.push(body.targetId);
      return buildSwipeResult();
    },
    getDeckPage: async ({ body }) => {
      const omittedIds = [...body.excludedIds, ...swipedIds];
      const remainingCards = cards.filter((card) => !omittedIds.includes(card.profile.id));
      await delay(RESPONSE_TIME_MS);
      return {
        cards: remainingCards.slice(0, PAGE_SIZE),
        hasMore: remainingCards.length >= PAGE_SIZE,
      };
    },
  });
  const { dispatch, getState } = createStore(createTestAdapters({ server }));

  for (let attemptCount = 0; attemptCount < 2 * cards.length; attemptCount += 1) {
    dispatch(loadDeckPageIfDue());
    const topCard = getState().deck.stored.cards.at(0);
    if (topCard) void dispatch(sendSwipe({ targetId: topCard.profile.id, kind: 'pass' }));
    await jest.advanceTimersByTimeAsync(SWIPE_INTERVAL_MS);
  }

  expect(swipedIds).toEqual(cards.map((card) => card.profile.id));
});
