import { buildDeckCard, buildDeckPage } from '@test/factories/deck';

import { mergePage, type PageRequest } from './mergePage';

function mergeNames(cachedNames: string[], page, request: Partial<PageRequest>) {
  const cards = mergePage(buildDeckPage(cachedNames).cards, page, {
    id: 'request-1',
    mode: 'refresh',
    changedIds: [],
    ...request,
  });
  return cards.map((card) => card.profile.firstName);
}

test('an appended page follows the cached cards', () => {
  expect(mergeNames(['A', 'B'], buildDeckPage(['C']), { mode: 'append' })).toEqual(['A', 'B', 'C']);
});

test('a refresh replaces every card except the top one', () => {
  expect(mergeNames(['A', 'B'], buildDeckPage(['C', 'A', 'D']), {})).toEqual(['A', 'C', 'D']);
});

test('a refresh updates the data of the top card', () => {
  const freshCard = buildDeckCard({ firstName: 'A', daysLeft: 3 }, true);
  const request: PageRequest = { id: 'request-1', mode: 'refresh', changedIds: [] };

  const cards = mergePage(
    buildDeckPage(['A']).cards,
    { cards: [freshCard], hasMore: false },
    request,
  );

  expect(cards).toEqual([freshCard]);
});

test.each([
  { hasMore: true, expectedNames: ['A', 'B'] },
  { hasMore: false, expectedNames: ['B'] },
])('a top card missing from a page with hasMore=$hasMore', ({ hasMore, expectedNames }) => {
  expect(mergeNames(['A'], buildDeckPage(['B'], hasMore), {})).toEqual(expectedNames);
});

test('a card swiped during the request does not come back', () => {
  expect(mergeNames(['B'], buildDeckPage(['A', 'B']), { changedIds: ['user-a'] })).toEqual(['B']);
});

test('a card returned during the request stays', () => {
  expect(mergeNames(['A'], buildDeckPage(['B']), { changedIds: ['user-a'] })).toEqual(['A', 'B']);
});

test('a treat in an appended page goes next', () => {
  const page = { cards: [buildDeckCard({ firstName: 'T' }, true)], hasMore: false };

  expect(mergeNames(['A', 'B'], page, { mode: 'append' })).toEqual(['A', 'T', 'B']);
});
