import { screen } from '@testing-library/react-native';
import { hideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';

import { InMemoryStorage } from '@test/fakes/storage';
import { pressControl } from '@test/pressControl';
import { advanceTime, renderApp } from '@test/renderApp';
import { InMemoryServer } from '@test/server/InMemoryServer';

jest.mock('expo-splash-screen', () => ({ hideAsync: jest.fn() }));

describe('splash screen', () => {
  test('it stays while the session is being read', async () => {
    const secureStorage = new InMemoryStorage();
    jest.spyOn(secureStorage, 'getItem').mockReturnValue(new Promise(() => undefined));

    await renderApp({ adapters: { secureStorage } });

    expect(hideAsync).not.toHaveBeenCalled();
  });

  test('it hides without waiting for the server', async () => {
    const server = new InMemoryServer();
    server.setUnresponsive('getMe');

    await renderApp({ server });

    expect(hideAsync).toHaveBeenCalled();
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
