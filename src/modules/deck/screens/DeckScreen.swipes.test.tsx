import { fireEvent, screen } from '@testing-library/react-native';
import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';

import * as TextModule from '@/components/Text';
import { dragCard, DRAGS, getTopCard, startDrag } from '@test/deckGestures';
import { delay } from '@test/delay';
import { buildDeckCard, buildDeckPage, buildSwipeResult } from '@test/factories/deck';
import { pressControl } from '@test/pressControl';
import { advanceTime, renderApp, runExternalEvent } from '@test/renderApp';
import { InMemoryServer } from '@test/server/InMemoryServer';
import { ScriptedError } from '@test/server/types';

jest.mock('expo-haptics');

async function renderDeck(firstNames = ['Amara', 'Ben', 'Cleo']) {
  const server = new InMemoryServer({ getDeckPage: () => buildDeckPage(firstNames) });
  const app = await renderApp({ server });
  return {
    ...app,
    getSwipes: () => server.getRequests('createSwipe').map((request) => request.body),
  };
}

test.each([
  { direction: 'right', kind: 'matcha' },
  { direction: 'left', kind: 'pass' },
  { direction: 'up', kind: 'treat' },
])('a drag $direction sends one $kind and moves one card', async ({ direction, kind }) => {
  const { getSwipes } = await renderDeck();

  await dragCard('user-amara', DRAGS[direction]);

  expect(getSwipes()).toEqual([{ targetId: 'user-amara', kind }]);
  expect(getTopCard().getByText('Ben')).toBeOnTheScreen();
});

test.each([
  { name: 'Matcha', kind: 'matcha' },
  { name: 'Pass', kind: 'pass' },
  { name: 'My treat', kind: 'treat' },
])('the $name button sends a $kind', async ({ name, kind }) => {
  const { getSwipes } = await renderDeck();

  await pressControl(name);

  expect(getSwipes()).toEqual([{ targetId: 'user-amara', kind }]);
});

test('a screen reader action sends a swipe', async () => {
  const { getSwipes } = await renderDeck();

  fireEvent(getTopCard().getByRole('button'), 'accessibilityAction', {
    nativeEvent: { actionName: 'treat' },
  });
  await advanceTime();

  expect(getSwipes()).toEqual([{ targetId: 'user-amara', kind: 'treat' }]);
});

test('a screen reader announces the next card', async () => {
  await renderDeck();

  await pressControl('Pass');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Ben, 26/),
  );
});

test('a screen reader announces the end of the deck', async () => {
  await renderDeck(['Amara']);

  await pressControl('Pass');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'No one new near you — check back later.',
  );
});

test('a short drag sends nothing', async () => {
  const { getSwipes } = await renderDeck();

  await dragCard('user-amara', DRAGS.short);

  expect(getSwipes()).toEqual([]);
});

test('crossing the threshold shows the stamp', async () => {
  await renderDeck();

  await startDrag('user-amara', DRAGS.right);

  const stamp = getTopCard().getByTestId('stamp-matcha', { includeHiddenElements: true });
  expect(stamp).toHaveAnimatedStyle({ opacity: 1 });
});

test('crossing the threshold plays one haptic tick', async () => {
  const playTick = Platform.select({ ios: selectionAsync, android: performAndroidHapticsAsync });
  await renderDeck();

  await dragCard('user-amara', DRAGS.right);

  expect(playTick).toHaveBeenCalledTimes(1);
});

test('a drag causes no render', async () => {
  // Every part of a card, the stamps included, renders a Text.
  const renderText = jest.spyOn(TextModule, 'Text');
  await renderDeck();
  expect(renderText).toHaveBeenCalled();
  renderText.mockClear();

  await startDrag('user-amara', DRAGS.right);

  expect(renderText).not.toHaveBeenCalled();
});

test('two fast taps swipe the two cards that were visible, without waiting for the server', async () => {
  const { getSwipes, server } = await renderDeck();
  server.setUnresponsive('createSwipe');

  fireEvent.press(screen.getByRole('button', { name: 'Matcha' }));
  await advanceTime(50);
  fireEvent.press(screen.getByRole('button', { name: 'Matcha' }));
  await advanceTime();

  expect(getSwipes().map((swipe) => swipe.targetId)).toEqual(['user-amara', 'user-ben']);
  expect(getTopCard().getByText('Cleo')).toBeOnTheScreen();
});

test('a treat that arrives during a drag goes next, and the swipe keeps its card', async () => {
  const { getSwipes, server } = await renderDeck();
  const releaseCard = await startDrag('user-amara', DRAGS.left);
  server.setHandler('getDeckPage', () => ({
    cards: [buildDeckCard({ firstName: 'Dev' }, true), ...buildDeckPage(['Amara', 'Ben']).cards],
    hasMore: false,
  }));

  await runExternalEvent(() => server.socket.emitEvent('deck:update'));
  await releaseCard();

  expect(getSwipes()).toEqual([{ targetId: 'user-amara', kind: 'pass' }]);
  expect(getTopCard().getByText('Dev')).toBeOnTheScreen();
});

test('the counter follows the response', async () => {
  await renderDeck();

  await pressControl('Matcha');

  expect(screen.getByText('9 left today')).toBeOnTheScreen();
});

test('the limit opens the Paywall and returns the card', async () => {
  const { server } = await renderDeck();
  server.setError('createSwipe', 402, 'allowance_exhausted');

  await dragCard('user-amara', DRAGS.right);
  await pressControl('Close');

  expect(getTopCard().getByText('Amara')).toBeOnTheScreen();
});

test('a failed swipe returns its card with an error message', async () => {
  const { server } = await renderDeck();
  server.setError('createSwipe', 503, 'service_unavailable');

  await dragCard('user-amara', DRAGS.right);

  expect(getTopCard().getByText('Amara')).toBeOnTheScreen();
  expect(screen.getByText(/having trouble/)).toBeOnTheScreen();
});

test('a failed swipe does not return a member who was blocked meanwhile', async () => {
  const { server } = await renderDeck();
  server.setHandler('createSwipe', async () => {
    await delay(2000);
    throw new ScriptedError(503, 'service_unavailable');
  });
  await dragCard('user-amara', DRAGS.right);

  await runExternalEvent(() => server.socket.emitEvent('block', { userId: 'user-amara' }));
  await advanceTime(2000);

  expect(getTopCard().getByText('Ben')).toBeOnTheScreen();
});

test('the deck silently skips a member who was banned after it loaded', async () => {
  const { server } = await renderDeck();
  server.setError('createSwipe', 404, 'not_found');

  await dragCard('user-amara', DRAGS.right);

  expect(getTopCard().getByText('Ben')).toBeOnTheScreen();
  expect(screen.queryByText(/no longer available/)).toBeNull();
});

test('undo returns the last passed card', async () => {
  const { server } = await renderDeck();
  await pressControl('Pass');

  await pressControl('Undo last pass');

  expect(server.getRequests('undoPass')).toMatchObject([{ params: { target_id: 'user-amara' } }]);
  expect(getTopCard().getByText('Amara')).toBeOnTheScreen();
});

test('undo returns the last pass when the responses arrive out of order', async () => {
  const { server } = await renderDeck();
  server.setHandler('createSwipe', async ({ body }) => {
    if (body.targetId === 'user-amara') await delay(2000);
    return buildSwipeResult();
  });
  await pressControl('Pass');
  await pressControl('Pass');
  await advanceTime(2000);

  await pressControl('Undo last pass');

  expect(getTopCard().getByText('Ben')).toBeOnTheScreen();
});

test('undo is disabled while the pass is in flight', async () => {
  const { server } = await renderDeck();
  server.setUnresponsive('createSwipe');

  await pressControl('Pass');

  expect(screen.getByRole('button', { name: 'Undo last pass' })).toBeDisabled();
});

test('undo explains that an earlier matcha is final', async () => {
  const { server } = await renderDeck();
  server.setError('undoPass', 409, 'swipe_final');
  await pressControl('Pass');

  await pressControl('Undo last pass');

  expect(screen.getByText('You’ve already sent them a matcha.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo last pass' })).toBeNull();
});

test('a matcha cannot be undone', async () => {
  await renderDeck();

  await pressControl('Matcha');

  expect(screen.queryByRole('button', { name: 'Undo last pass' })).toBeNull();
});
