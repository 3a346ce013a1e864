import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { STORAGE_KEYS } from '@/services/storage';
import { getMemberStorageKey } from '@/store/persistence/memberStorage';
import { MY_USER_ID } from '@test/factories';
import { InMemoryStorage } from '@test/fakes/storage';
import { pressControl } from '@test/pressControl';
import { advanceTime, renderApp, runExternalEvent } from '@test/renderApp';
import { InMemoryServer } from '@test/server/InMemoryServer';

describe('session', () => {
  test('a request carries the stored token', async () => {
    const { server } = await renderApp();

    expect(server.getRequests('getMe')[0].token).toBe('token-tom');
  });

  test('a token that an earlier install left in the Keychain is removed', async () => {
    const secureStorage = new InMemoryStorage({ [STORAGE_KEYS.sessionToken]: 'old-token' });

    await renderApp({ session: 'firstOpen', adapters: { secureStorage } });

    expect(secureStorage.values.size).toBe(0);
  });

  test('a 401 removes the token', async () => {
    const { server, adapters, setAppState } = await renderApp();
    server.setError('getMe', 401, 'unauthenticated');

    await setAppState('active');

    expect(adapters.secureStorage.values.size).toBe(0);
  });

  test('a forced sign-out keeps the outbox and removes the cache', async () => {
    const { server, adapters, setAppState } = await renderApp();
    await adapters.storage.setItem(getMemberStorageKey(MY_USER_ID, 'outbox'), '{}');
    server.setError('getMe', 403, 'account_suspended');

    await setAppState('active');

    const keys = [...adapters.storage.values.keys()];
    expect(keys).toContain(getMemberStorageKey(MY_USER_ID, 'outbox'));
    expect(keys).not.toContain(getMemberStorageKey(MY_USER_ID, 'api'));
  });

  test('a server-side disconnect detects a sanction', async () => {
    const { server, adapters } = await renderApp();
    server.setError('getMe', 403, 'account_banned');

    await runExternalEvent(() => server.socket.setReachable(false));

    expect(adapters.secureStorage.values.size).toBe(0);
  });
});

describe('stored data', () => {
  test('a cold start shows the tabs before any response arrives', async () => {
    const { server, restartApp } = await renderApp();
    server.setUnresponsive('getMe');

    await restartApp();

    expect(screen.getByLabelText('You')).toBeOnTheScreen();
  });

  test('the cache survives two cold starts without a server', async () => {
    const { server, restartApp } = await renderApp();
    await runExternalEvent(() => server.setReachable(false));

    await restartApp();
    await restartApp();

    expect(screen.getByLabelText('You')).toBeOnTheScreen();
  });

  test('an unreadable value does not stop the app from starting', async () => {
    const storage = new InMemoryStorage({
      [STORAGE_KEYS.userId]: MY_USER_ID,
      [getMemberStorageKey(MY_USER_ID, 'deck')]: '{"version":',
    });

    await renderApp({ adapters: { storage } });

    expect(screen.getByLabelText('You')).toBeOnTheScreen();
  });
});

describe('connection', () => {
  test('losing the network shows the banner', async () => {
    const { setOnline } = await renderApp();

    await setOnline(false);

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  test('a change of connection is announced', async () => {
    const { setOnline } = await renderApp();

    await setOnline(false);
    await setOnline(true);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('You’re offline');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Back online');
  });

  test('an unreachable server shows the banner', async () => {
    const { server } = await renderApp();

    await runExternalEvent(() => server.setReachable(false));

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  test('a network that only blocks the socket shows no banner', async () => {
    const { server } = await renderApp();

    await runExternalEvent(() => server.socket.setReachable(false));

    expect(screen.queryByText('You’re offline')).not.toBeOnTheScreen();
  });

  test('the app notices by itself that the server is back', async () => {
    const server = new InMemoryServer();
    server.setReachable(false);
    await renderApp({ server, session: 'signedIn' });
    jest.spyOn(server.socket, 'setReachable').mockImplementation();

    server.setReachable(true);
    await advanceTime(2000);
    await advanceTime();

    expect(screen.getByText('Back online')).toBeOnTheScreen();
  });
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
