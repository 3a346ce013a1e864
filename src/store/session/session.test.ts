import { STORAGE_KEYS } from '@/services/storage';
import { createTestAdapters } from '@test/adapters';
import { buildMe } from '@test/factories';
import { InMemoryStorage } from '@test/fakes/storage';
import { advanceTime } from '@test/renderApp';
import { InMemoryServer } from '@test/server/InMemoryServer';

import { restoreSession, signOut, startSession } from './thunks';
import { accountApi } from '../account/api';
import { setHasNetwork } from '../connection/slice';
import { createStore } from '../createStore';

const MAX_RETRY_DELAY_MS = 10_000;

async function startStore(options = {}) {
  const server = new InMemoryServer();
  const adapters = createTestAdapters({ server, ...options });
  const store = createStore(adapters);
  await store.dispatch(restoreSession());
  await advanceTime();
  return { server, adapters, store };
}

async function setOnline({ server, store }, isOnline) {
  server.setReachable(isOnline);
  store.dispatch(setHasNetwork(isOnline));
  await advanceTime();
}

async function signOutOffline() {
  const app = await startStore();
  await setOnline(app, false);
  await app.store.dispatch(signOut());
  await advanceTime();
  return app;
}

const listRevokedTokens = (server) => server.getRequests('signOut').map(({ token }) => token);

describe('sign-out without a connection', () => {
  test('is revoked when the connection returns', async () => {
    const app = await signOutOffline();

    await setOnline(app, true);

    expect(listRevokedTokens(app.server)).toEqual(['token-tom']);
  });

  test('is revoked after a restart', async () => {
    const { storage, secureStorage } = (await signOutOffline()).adapters;

    const { server } = await startStore({ adapters: { storage, secureStorage } });

    expect(listRevokedTokens(server)).toEqual(['token-tom']);
  });

  test('stays signed out after a restart', async () => {
    const { storage, secureStorage } = (await signOutOffline()).adapters;

    const { store } = await startStore({ adapters: { storage, secureStorage } });

    expect(store.getState().session.token).toBeNull();
  });

  test('leaves no token on the phone once it is revoked', async () => {
    const app = await signOutOffline();

    await setOnline(app, true);

    expect(app.adapters.secureStorage.values.size).toBe(0);
  });
});

describe('revocation', () => {
  async function signOutDuringOutage() {
    const app = await startStore();
    app.server.setError('signOut', 503, 'service_unavailable');
    await app.store.dispatch(signOut());
    await advanceTime();
    return app;
  }

  test('is retried after a 503', async () => {
    const { server } = await signOutDuringOutage();
    server.setHandler('signOut', () => null);

    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(listRevokedTokens(server)).toEqual(['token-tom', 'token-tom']);
  });

  test('treats a 401 as done, and leaves the next session alone', async () => {
    const { server, adapters, store } = await signOutDuringOutage();
    await store.dispatch(startSession({ token: 'token-next', me: buildMe() }));
    server.setError('signOut', 401, 'unauthenticated');

    await advanceTime(MAX_RETRY_DELAY_MS);

    expect([...adapters.secureStorage.values]).toEqual([[STORAGE_KEYS.sessionToken, 'token-next']]);
  });
});

describe('forced sign-out', () => {
  async function rejectRequest(status, code) {
    const app = await startStore();
    app.server.setError('getMe', status, code);
    void app.store.dispatch(accountApi.endpoints.getMe.initiate(undefined, { forceRefetch: true }));
    await advanceTime();
    return app;
  }

  test('revokes the session after a 403', async () => {
    const { server } = await rejectRequest(403, 'account_suspended');

    expect(listRevokedTokens(server)).toEqual(['token-tom']);
  });

  test('sends no revocation after a 401', async () => {
    const { server, store } = await rejectRequest(401, 'unauthenticated');

    expect(store.getState().session.token).toBeNull();
    expect(listRevokedTokens(server)).toEqual([]);
  });
});

describe('restore', () => {
  test('revokes a token that an earlier install left in the Keychain', async () => {
    const secureStorage = new InMemoryStorage({ [STORAGE_KEYS.sessionToken]: 'old-token' });

    const { server } = await startStore({ session: 'firstOpen', adapters: { secureStorage } });

    expect(listRevokedTokens(server)).toEqual(['old-token']);
  });

  test('does not repeat the tutorial if the Keystore is unreadable', async () => {
    const secureStorage = new InMemoryStorage();
    secureStorage.getItem = () => Promise.reject(new Error('Could not decrypt the value'));

    const { store } = await startStore({ adapters: { secureStorage } });

    expect(store.getState().session).toMatchObject({ isRestored: true, tutorialSeen: true });
  });
});
