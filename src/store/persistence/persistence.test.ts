import { createTestAdapters } from '@test/adapters';
import { buildMe, MY_USER_ID } from '@test/factories';
import { InMemoryServer } from '@test/server/InMemoryServer';

import { accountApi } from '../account/api';
import { OFFLINE_CACHE_SECONDS } from '../api/baseApi';
import { addReceipt, selectReceipts } from '../billing/slice';
import { setDraft } from '../chat/slice';
import { codesApi } from '../codes/api';
import { createStore } from '../createStore';
import { enqueueMessage, selectOutboxMessages } from '../outbox/slice';
import { endSession, restoreSession, startSession } from '../session/thunks';

const KEY_PREFIX = `ippuku.member.${MY_USER_ID}.`;
const SAVE_TIMEOUT_MS = 1000;
const RECEIPT = { store: 'app_store', productId: 'matcha_pack', token: 'signed-transaction' };

/** Values that released apps have saved. Never edit them: a later format must convert them. */
const VERSION_1_VALUES = {
  outbox: {
    messages: [
      {
        matchId: 'match-amara',
        body: 'Hello',
        clientId: 'client-1',
        recipientName: 'Amara',
        failureCode: null,
      },
    ],
  },
  billing: { receipts: [RECEIPT] },
  setup: {
    draft: {
      firstName: 'Tom',
      gender: 'man',
      photos: [],
      reason: 'studying',
      departureDate: '2027-03-01',
      station: null,
      bio: 'New in Tokyo',
      code: 'MATCHA5',
    },
    stepIndex: 2,
  },
};

async function restoreStore({ values = {}, version = 1, isReachable = false } = {}) {
  const server = new InMemoryServer();
  server.setReachable(isReachable);
  const adapters = createTestAdapters({ server });
  for (const [name, value] of Object.entries(values)) {
    await adapters.storage.setItem(KEY_PREFIX + name, JSON.stringify({ version, value }));
  }
  const store = createStore(adapters);
  await store.dispatch(restoreSession());
  await jest.advanceTimersByTimeAsync(0);
  const getMemberKeys = () =>
    [...adapters.storage.values.keys()].filter((key) => key.startsWith(KEY_PREFIX));
  return { server, store, storage: adapters.storage, getMemberKeys };
}

describe('stored format', () => {
  test.each(Object.keys(VERSION_1_VALUES))('a version 1 %s value is restored', async (name) => {
    const { store } = await restoreStore({ values: VERSION_1_VALUES });

    expect(store.getState()[name].stored).toEqual(VERSION_1_VALUES[name]);
  });

  test('the outbox is saved in the format of version 1', async () => {
    const { store, storage } = await restoreStore();
    const [message] = VERSION_1_VALUES.outbox.messages;

    store.dispatch(
      enqueueMessage({ matchId: 'match-amara', body: 'Hello', recipientName: 'Amara' }),
    );

    expect(JSON.parse(await storage.getItem(`${KEY_PREFIX}outbox`))).toEqual({
      version: 1,
      value: { messages: [{ ...message, clientId: expect.any(String) }] },
    });
  });

  test('a value of an unknown version is ignored', async () => {
    const { store } = await restoreStore({ values: VERSION_1_VALUES, version: 99 });

    expect(selectOutboxMessages(store.getState())).toEqual([]);
  });

  test('a response older than OFFLINE_CACHE_SECONDS is no longer saved', async () => {
    const { store, storage } = await restoreStore({ isReachable: true });
    await store.dispatch(codesApi.endpoints.getInvite.initiate());
    jest.setSystemTime(Date.now() + (OFFLINE_CACHE_SECONDS + 1) * 1000);

    await store.dispatch(codesApi.endpoints.listCoupons.initiate());
    await jest.advanceTimersByTimeAsync(SAVE_TIMEOUT_MS);

    const { value } = JSON.parse(await storage.getItem(`${KEY_PREFIX}api`));
    expect(Object.keys(value.queries)).toEqual(['listCoupons(undefined)']);
  });
});

describe('sign-out', () => {
  test('a save that was still waiting writes nothing', async () => {
    const { store, getMemberKeys } = await restoreStore();
    store.dispatch(setDraft({ matchId: 'match-amara', text: 'Hello' }));

    await store.dispatch(endSession({ isForced: false }));
    await jest.advanceTimersByTimeAsync(SAVE_TIMEOUT_MS);

    expect(getMemberKeys()).toEqual([]);
  });

  test('a receipt that arrives afterwards does not pass to the next member', async () => {
    const { store } = await restoreStore();
    await store.dispatch(endSession({ isForced: true }));
    store.dispatch(addReceipt(RECEIPT));

    await store.dispatch(startSession({ token: 'token-noah', me: buildMe({ id: 'user-noah' }) }));

    expect(selectReceipts(store.getState())).toEqual([]);
  });

  test('a 401 that overtakes the response to a deletion does not force one', async () => {
    const { server, store } = await restoreStore({ isReachable: true });
    server.setHandler('deleteAccount', () => {
      server.setError('getMe', 401, 'unauthenticated');
      server.socket.setReachable(false);
      return new Promise((resolve) => setTimeout(resolve, 100));
    });

    const deletion = store.dispatch(accountApi.endpoints.deleteAccount.initiate());
    await jest.advanceTimersByTimeAsync(100);

    expect((await deletion).error).toBeUndefined();
    expect(store.getState().session.rejectionCode).toBeNull();
  });
});
