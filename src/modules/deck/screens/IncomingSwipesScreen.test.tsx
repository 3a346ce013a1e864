import { fireEvent, screen } from '@testing-library/react-native';

import { START_TIME } from '@test/factories';
import {
  buildIncomingSwipe,
  buildIncomingSwipeSummary,
  buildSwipeResult,
} from '@test/factories/deck';
import { pressControl } from '@test/pressControl';
import { advanceTime, renderApp } from '@test/renderApp';
import { InMemoryServer } from '@test/server/InMemoryServer';
import { type Handlers, ScriptedError } from '@test/server/types';

const ROW_NAME = /Wants a matcha with you/;

async function renderChats(handlers: Handlers) {
  const app = await renderApp({ server: new InMemoryServer(handlers) });
  await app.user.press(screen.getByLabelText(/^Chats/));
  await advanceTime();
  return app;
}

async function renderGrid(handlers: Handlers = {}) {
  const app = await renderChats({
    getIncomingSwipeSummary: () => buildIncomingSwipeSummary({ count: 2, isUnlocked: true }),
    listIncomingSwipes: () => ({ items: ['Amara', 'Ben'].map(buildIncomingSwipe), hasMore: false }),
    ...handlers,
  });
  await pressControl(ROW_NAME);
  return app;
}

test.each([
  { summary: { count: 0 }, expectedText: 'No one waiting right now' },
  { summary: { count: 1 }, expectedText: '1 person · See who' },
  { summary: { count: 99, hasMore: true }, expectedText: '99+ people · See who' },
])('the row shows "$expectedText"', async ({ summary, expectedText }) => {
  await renderChats({ getIncomingSwipeSummary: () => buildIncomingSwipeSummary(summary) });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  { isUnlocked: false, expectedCount: 2 },
  { isUnlocked: true, expectedCount: 0 },
])(
  'the row blurs $expectedCount previews with isUnlocked=$isUnlocked',
  async ({ isUnlocked, expectedCount }) => {
    const summary = buildIncomingSwipeSummary({ count: 2, isUnlocked, previewUrls: ['/1', '/2'] });

    await renderChats({ getIncomingSwipeSummary: () => summary });

    expect(screen.queryAllByTestId('preview-blur')).toHaveLength(expectedCount);
  },
);

test('the row opens the Paywall for a free member', async () => {
  await renderChats({
    getIncomingSwipeSummary: () => buildIncomingSwipeSummary({ count: 5 }),
  });

  await pressControl(ROW_NAME);

  expect(screen.getByText('5 people sent you a matcha.')).toBeOnTheScreen();
});

test('the grid loads the page after its last item', async () => {
  const { server } = await renderGrid({
    listIncomingSwipes: ({ params }) => ({
      items: [buildIncomingSwipe(params.beforeId ? 'Ben' : 'Amara')],
      hasMore: !params.beforeId,
    }),
  });

  fireEvent(screen.getByTestId('incoming-swipes'), 'endReached');
  await advanceTime();

  expect(screen.getByText('Ben')).toBeOnTheScreen();
  expect(server.getRequests('listIncomingSwipes').at(-1).params).toEqual({
    beforeId: 'user-amara',
    beforeSentAt: START_TIME.toISOString(),
  });
});

test('a later page that failed can be retried', async () => {
  const { server } = await renderGrid({
    listIncomingSwipes: () => ({ items: [buildIncomingSwipe('Amara')], hasMore: true }),
  });
  server.setError('listIncomingSwipes', 503, 'service_unavailable');
  fireEvent(screen.getByTestId('incoming-swipes'), 'endReached');
  await advanceTime();
  server.setHandler('listIncomingSwipes', () => ({
    items: [buildIncomingSwipe('Ben')],
    hasMore: false,
  }));

  await pressControl('Load more');

  expect(screen.getByText('Ben')).toBeOnTheScreen();
});

test('a matcha from the profile shows the match and removes the tile', async () => {
  const { server } = await renderGrid({
    createSwipe: () => buildSwipeResult({ matchId: 'match-1' }),
  });
  server.setUnresponsive('listIncomingSwipes');

  await pressControl(/^Amara, 26/);
  await pressControl('Matcha');
  await pressControl('Keep swiping');

  expect(screen.getByText('Ben')).toBeOnTheScreen();
  expect(screen.queryByText('Amara')).toBeNull();
});

test('the grid says when no one is waiting', async () => {
  await renderGrid({ listIncomingSwipes: () => ({ items: [], hasMore: false }) });

  expect(screen.getByRole('button', { name: 'Go to the deck' })).toBeOnTheScreen();
});

test('the grid offers the Paywall once access has ended', async () => {
  await renderGrid({
    listIncomingSwipes: () => Promise.reject(new ScriptedError(402, 'entitlement_required')),
  });

  expect(screen.getByRole('button', { name: 'See options' })).toBeOnTheScreen();
});
