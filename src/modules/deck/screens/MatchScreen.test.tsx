import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { StatusBar } from 'expo-status-bar';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getTopCard } from '@test/deckGestures';
import { delay } from '@test/delay';
import { buildDeckPage, buildSwipeResult } from '@test/factories/deck';
import { pressControl } from '@test/pressControl';
import { advanceTime, renderApp } from '@test/renderApp';
import { InMemoryServer } from '@test/server/InMemoryServer';
import { type Handlers, ScriptedError } from '@test/server/types';

import { IMPACT_TIME_MS } from '../matchAnimations';

jest.mock('expo-haptics');

function renderDeck(handlers: Handlers = {}) {
  const server = new InMemoryServer({
    getDeckPage: () => buildDeckPage(['Amara', 'Ben']),
    createSwipe: () => buildSwipeResult({ matchId: 'match-1' }),
    ...handlers,
  });
  return renderApp({ server });
}

async function renderMatch() {
  const app = await renderDeck();
  await pressControl('Matcha');
  app.server.setHandler('getDeckPage', () => buildDeckPage(['Ben']));
  return app;
}

test('a mutual swipe shows the match', async () => {
  await renderMatch();

  expect(screen.getByText('You and Amara both want to meet.')).toBeOnTheScreen();
});

test('a screen reader announces the match', async () => {
  await renderMatch();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'It’s a matcha! You and Amara both want to meet.',
  );
});

test('the haptic plays when the faces collide', async () => {
  await renderMatch();
  expect(notificationAsync).not.toHaveBeenCalled();

  await advanceTime(IMPACT_TIME_MS);

  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test('Chat opens the chat of the match', async () => {
  const { server } = await renderMatch();

  await pressControl('Chat');

  expect(server.getRequests('getMatch')[0].params).toEqual({ match_id: 'match-1' });
});

test('Keep swiping returns to the deck', async () => {
  await renderMatch();

  await pressControl('Keep swiping');

  expect(getTopCard().getByText('Ben')).toBeOnTheScreen();
});

test('Android’s back button returns to the deck', async () => {
  const { pressAndroidBack } = await renderMatch();

  await pressAndroidBack();

  expect(getTopCard().getByText('Ben')).toBeOnTheScreen();
});

describe('the status bar', () => {
  const getStatusBarStyles = () =>
    screen.UNSAFE_getAllByType(StatusBar).map((bar) => bar.props.style);

  beforeEach(() => {
    useSafeAreaInsets.mockReturnValue({ top: 47, bottom: 34, left: 0, right: 0 });
  });

  test('is light over the match', async () => {
    await renderMatch();

    expect(getStatusBarStyles()).toContain('light');
  });

  test('follows the colour scheme when another screen covers the match', async () => {
    await renderDeck({
      createSwipe: async ({ body }) => {
        await delay(2000);
        if (body.targetId === 'user-ben') throw new ScriptedError(402, 'allowance_exhausted');
        return buildSwipeResult({ matchId: 'match-1' });
      },
    });
    await pressControl('Matcha');
    await pressControl('Matcha');

    await advanceTime(2000);

    expect(screen.getByRole('button', { name: 'Restore' })).toBeOnTheScreen();
    expect(getStatusBarStyles()).toEqual(['auto']);
  });
});
