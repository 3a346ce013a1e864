import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Dimensions } from 'react-native';

import { dragCard, DRAGS, getTopCard, tapCard } from '@test/deckGestures';
import { delay } from '@test/delay';
import { buildMe, buildPhoto } from '@test/factories';
import { buildAccess, buildAllowance } from '@test/factories/billing';
import { buildDeckCard, buildDeckPage } from '@test/factories/deck';
import { pressControl } from '@test/pressControl';
import { advanceTime, renderApp, runExternalEvent } from '@test/renderApp';
import { InMemoryServer } from '@test/server/InMemoryServer';
import { type Handlers, ScriptedError } from '@test/server/types';

jest.mock('expo-haptics');

const EMPTY_TEXT = 'No one new near you — check back later.';

function renderDeck(handlers: Handlers = {}) {
  const getDeckPage = () => buildDeckPage(['Amara', 'Ben']);
  return renderApp({ server: new InMemoryServer({ getDeckPage, ...handlers }) });
}

function renderCard(...args: Parameters<typeof buildDeckCard>) {
  return renderDeck({ getDeckPage: () => ({ cards: [buildDeckCard(...args)], hasMore: false }) });
}

describe('a card', () => {
  test('limits text scaling, because it cannot scroll', async () => {
    await renderCard({ daysLeft: 12 });

    expect(screen.getByText('12 days left')).toHaveProp('maxFontSizeMultiplier', 1.3);
  });

  test('shows the badge, the chips and a city that is not the viewer’s', async () => {
    const station = { id: 'osaka-namba', name: 'Namba', city: 'osaka' };

    await renderCard({ daysLeft: 12, station, distanceBand: 'farther' }, true);

    for (const text of ['my treat', 'Visiting', '12 days left', 'Namba, Osaka · farther']) {
      expect(getTopCard().getByText(text)).toBeOnTheScreen();
    }
  });

  test('updates its days left at midnight in Japan', async () => {
    jest.setSystemTime(new Date('2027-01-11T14:59:00Z'));
    const { server } = await renderCard({ daysLeft: 12 });
    const cards = [buildDeckCard({ daysLeft: 11 })];
    server.setHandler('getDeckPage', () => ({ cards, hasMore: false }));
    server.setHandler('getAllowance', () => buildAllowance({ resetsAt: '2027-01-12T15:00:00Z' }));

    await advanceTime(60_000);
    await advanceTime();

    expect(getTopCard().getByText('11 days left')).toBeOnTheScreen();
  });

  test('renders without a photo', async () => {
    await renderCard({ photos: [] });

    expect(getTopCard().getByText('Amara')).toBeOnTheScreen();
  });

  test('pages through its photos and stops at the last', async () => {
    await renderCard({ photos: [buildPhoto('first'), buildPhoto('second')] });

    await tapCard('next-photo-user-amara');
    await tapCard('next-photo-user-amara');

    expect(getTopCard().getByTestId('photo-2-of-2')).toBeOnTheScreen();
  });

  test('opens the profile from its text', async () => {
    const { server } = await renderDeck();

    await tapCard('details-user-amara');

    expect(server.getRequests('getProfile')[0].params).toEqual({ user_id: 'user-amara' });
  });

  test('opens the profile on a VoiceOver double tap', async () => {
    const { server } = await renderDeck();

    fireEvent(getTopCard().getByRole('button'), 'accessibilityTap');
    await advanceTime();

    expect(server.getRequests('getProfile')[0].params).toEqual({ user_id: 'user-amara' });
  });

  test('leaves the deck when its profile is no longer available', async () => {
    const names = [...'ABCDEFGHIJKL'];
    const { server } = await renderDeck({ getDeckPage: () => buildDeckPage(names, true) });
    server.setHandler('getDeckPage', () => buildDeckPage(names.slice(1), true));
    server.setError('getProfile', 404, 'not_found');

    await tapCard('details-user-a');
    await pressControl('Go back');

    expect(getTopCard().getByText('B')).toBeOnTheScreen();
  });

  test('leaves the deck when its member is blocked', async () => {
    const { server } = await renderDeck();

    await runExternalEvent(() => server.socket.emitEvent('block', { userId: 'user-amara' }));

    expect(getTopCard().getByText('Ben')).toBeOnTheScreen();
  });
});

describe('loading', () => {
  test('shows a skeleton before the first page', async () => {
    await renderDeck({ getDeckPage: () => new Promise(() => undefined) });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('offers a retry after an error, and does not claim that the deck is empty', async () => {
    const { server } = await renderDeck({
      getDeckPage: () => Promise.reject(new ScriptedError(503, 'service_unavailable')),
    });
    server.setHandler('getDeckPage', () => buildDeckPage(['Amara']));

    await pressControl('Try again');

    expect(getTopCard().getByText('Amara')).toBeOnTheScreen();
  });

  test('puts a live treat on top of an empty deck', async () => {
    const { server } = await renderDeck({ getDeckPage: () => buildDeckPage() });
    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
    server.setHandler('getDeckPage', () => ({ cards: [buildDeckCard({}, true)], hasMore: false }));

    await runExternalEvent(() => server.socket.emitEvent('deck:update'));

    expect(getTopCard().getByText('my treat')).toBeOnTheScreen();
  });

  test('requests the next page early, excluding cached cards and swipes in flight', async () => {
    const names = [...'ABCDEFGHI'];
    const { server } = await renderDeck({ getDeckPage: () => buildDeckPage(names, true) });
    server.setUnresponsive('createSwipe');
    server.setUnresponsive('getDeckPage');

    await dragCard('user-a', DRAGS.left);

    const { excludedIds } = server.getRequests('getDeckPage').at(-1).body;
    expect(excludedIds.sort()).toEqual(names.map((name) => `user-${name.toLowerCase()}`));
  });

  test('prefetches the photos of the top card and the next three', async () => {
    const prefetch = jest.spyOn(Image, 'prefetch');

    await renderDeck({ getDeckPage: () => buildDeckPage([...'ABCDE']) });

    expect(new Set(prefetch.mock.calls.flat())).toEqual(
      new Set([...'abcd'].map((name) => `https://ippuku.test/photos/photo-${name}/card`)),
    );
  });

  test('shows the cached deck on a cold start before any response', async () => {
    const { server, restartApp } = await renderDeck();
    server.setUnresponsive('getMe');
    server.setUnresponsive('getDeckPage');

    await restartApp();

    expect(getTopCard().getByText('Amara')).toBeOnTheScreen();
  });

  test('keeps the cards and disables swipes offline', async () => {
    const { setOnline } = await renderDeck();

    await setOnline(false);

    expect(getTopCard().getByText('Amara')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Matcha' })).toBeDisabled();
    expect(getTopCard().getByRole('button').props.accessibilityActions).toHaveLength(1);
  });

  test('discards the cached cards when the station changes', async () => {
    const { server, setAppState } = await renderDeck();
    const me = buildMe();
    me.profile.station = { id: 'osaka-namba', name: 'Namba', city: 'osaka' };
    server.setHandler('getMe', () => me);
    server.setUnresponsive('getDeckPage');

    await setAppState('background');
    await setAppState('active');

    expect(screen.queryByTestId('top-card')).toBeNull();
  });
});

describe('the filter sheet', () => {
  test('replaces the whole deck when the filter changes', async () => {
    const { server } = await renderDeck({
      updatePreferences: ({ body }) => buildMe(body),
    });
    server.setHandler('getDeckPage', () => buildDeckPage([...'NOPQRSTUVW'], true));

    await pressControl('Filters');
    await pressControl(/Same gender/, 'radio');
    await pressControl('Done');

    expect(getTopCard().getByText('N')).toBeOnTheScreen();
  });

  test('has a button that names an active filter', async () => {
    await renderDeck({ getMe: () => buildMe({ genderFilter: 'same' }) });

    expect(screen.getByRole('button', { name: 'Filters: same gender' })).toBeOnTheScreen();
  });

  test('saves “Only show me to my gender”', async () => {
    const { server, user } = await renderDeck();

    await pressControl('Filters');
    await user.press(screen.getByRole('switch', { name: /Only show me to my gender/ }));
    await advanceTime();

    expect(server.getRequests('updatePreferences')).toMatchObject([
      { body: { isVisibleToSameGenderOnly: true } },
    ]);
  });

  test('shows a save that fails after the sheet has closed', async () => {
    const { user } = await renderDeck({
      updatePreferences: async () => {
        await delay(2000);
        throw new ScriptedError(503, 'service_unavailable');
      },
    });

    await pressControl('Filters');
    await user.press(screen.getByRole('switch', { name: /Only show me to my gender/ }));
    await pressControl('Done');
    await advanceTime(2000);

    expect(screen.getByText(/having trouble/)).toBeOnTheScreen();
  });

  test('shows a failed save and keeps the old choice', async () => {
    const { server } = await renderDeck();
    server.setError('updatePreferences', 503, 'service_unavailable');

    await pressControl('Filters');
    await pressControl(/Same gender/, 'radio');

    expect(screen.getByText(/having trouble/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /Everyone/ })).toBeChecked();
  });
});

test.each([
  { allowance: { remainingToday: 7, bonusBalance: 5 }, expectedText: '7 left today +5' },
  { allowance: { remainingToday: 0, bonusBalance: 5 }, expectedText: '5 bonus left' },
  { allowance: { access: buildAccess() }, expectedText: 'Unlimited' },
])('the counter shows "$expectedText"', async ({ allowance, expectedText }) => {
  await renderDeck({ getAllowance: () => buildAllowance(allowance) });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('in a 320 × 568 window', () => {
  let getDimensions;
  beforeEach(() => {
    const window = { width: 320, height: 568, scale: 2, fontScale: 1 };
    getDimensions = jest.spyOn(Dimensions, 'get').mockReturnValue(window);
  });
  afterEach(() => getDimensions.mockRestore());

  test('the counter shows only the total', async () => {
    await renderDeck({ getAllowance: () => buildAllowance({ bonusBalance: 20 }) });

    const counter = screen.getByRole('button', { name: 'Matchas: 10 left today +20' });
    expect(counter).toHaveTextContent('30 left');
  });

  test('a notice replaces the title, so that the card keeps its height', async () => {
    await renderDeck({ getMe: () => buildMe({ isPaused: true }) });

    expect(screen.getByText('Hidden')).toBeOnTheScreen();
    expect(screen.queryByText('Tokyo')).toBeNull();
  });

  test('a notice offers its action in a dialog', async () => {
    await renderDeck({
      getMe: () => buildMe({ isPaused: true }),
      updatePreferences: ({ body }) => buildMe({ isPaused: true, ...body }),
    });

    await pressControl(/^Hidden/);
    await pressControl('Resume');

    expect(screen.getByText('Tokyo')).toBeOnTheScreen();
  });
});

test('a member without a photo is told that they are hidden', async () => {
  const me = buildMe();
  me.profile.photos = [];

  await renderDeck({ getMe: () => me });

  expect(screen.getByText('You’re hidden without a photo.')).toBeOnTheScreen();
});

test('a paused member can resume from the deck', async () => {
  await renderDeck({
    getMe: () => buildMe({ isPaused: true }),
    updatePreferences: ({ body }) => buildMe({ isPaused: true, ...body }),
  });

  await pressControl('Resume');

  expect(screen.queryByText(/No one new sees you/)).toBeNull();
});

test.each([
  { departureDate: '2027-01-10', expectedCount: 1 },
  { departureDate: '2027-01-11', expectedCount: 0 },
])('departure on $departureDate gives $expectedCount prompts', async (testCase) => {
  await renderDeck({ getMe: () => buildMe({ departureDate: testCase.departureDate }) });

  const prompts = screen.queryAllByRole('button', { name: 'Update departure date' });
  expect(prompts).toHaveLength(testCase.expectedCount);
});
