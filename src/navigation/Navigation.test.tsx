import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { pressControl } from '@test/pressControl';
import { advanceTime, renderApp } from '@test/renderApp';
import { InMemoryServer } from '@test/server/InMemoryServer';

test('a change of connection is announced', async () => {
  const { setOnline } = await renderApp();

  await setOnline(false);
  await setOnline(true);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('You’re offline');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Back online');
});

describe('a render error', () => {
  async function renderCrashedApp() {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    const crashReporter = { reportError: jest.fn() };
    const server = new InMemoryServer({ listCoupons: () => ({ coupons: null }) });
    const { user } = await renderApp({ server, adapters: { crashReporter } });
    await user.press(screen.getByLabelText('You'));
    await advanceTime();
    return { crashReporter };
  }

  afterEach(() => console.error.mockRestore());

  test('is reported', async () => {
    const { crashReporter } = await renderCrashedApp();

    expect(crashReporter.reportError).toHaveBeenCalledWith(expect.any(TypeError));
  });

  test('is recoverable with Start again', async () => {
    await renderCrashedApp();

    await pressControl('Start again');
    await advanceTime();

    expect(screen.getByLabelText('You')).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  describe('Android back', () => {
    test('returns from a detail screen to its tab', async () => {
      const { user, pressAndroidBack } = await renderApp();
      await user.press(screen.getByLabelText('You'));
      await advanceTime();
      await pressControl('About');

      await pressAndroidBack();

      expect(screen.getByRole('heading', { name: 'You' })).toBeOnTheScreen();
    });

    test('returns from a restricted screen to Sign-in', async () => {
      const server = new InMemoryServer();
      server.setError('getMe', 403, 'account_banned');
      const { pressAndroidBack } = await renderApp({ server });

      await pressAndroidBack();

      expect(screen.getByLabelText('Email')).toBeOnTheScreen();
    });
  });
}
