import { createTestAdapters } from '@test/adapters';
import { InMemoryServer } from '@test/server/InMemoryServer';

import { codesApi } from '../codes/api';
import { refreshServerData } from '../connection/slice';
import { createStore } from '../createStore';

const { getInvite, listCoupons } = codesApi.endpoints;

function createApiStore() {
  const server = new InMemoryServer();
  return { server, store: createStore(createTestAdapters({ server })) };
}

test('a refresh keeps the offline copy of a query that is not in use', async () => {
  const { server, store } = createApiStore();
  const { data } = await store.dispatch(getInvite.initiate(undefined, { subscribe: false }));
  server.setReachable(false);

  store.dispatch(refreshServerData());
  await jest.advanceTimersByTimeAsync(0);

  expect(data).toBeDefined();
  expect(getInvite.select()(store.getState()).data).toBe(data);
});

test('a refresh repeats a request that was already in flight', async () => {
  const { server, store } = createApiStore();
  server.setHandler('listCoupons', () => new Promise((resolve) => setTimeout(resolve, 1000, [])));
  void store.dispatch(listCoupons.initiate());
  await jest.advanceTimersByTimeAsync(500);

  store.dispatch(refreshServerData());
  await jest.advanceTimersByTimeAsync(2000);

  expect(server.getRequests('listCoupons')).toHaveLength(2);
});

test('a stalled request does not delay the invalidation of another query', async () => {
  const { server, store } = createApiStore();
  await store.dispatch(getInvite.initiate());
  server.setUnresponsive('listCoupons');
  void store.dispatch(listCoupons.initiate());
  await jest.advanceTimersByTimeAsync(0);

  store.dispatch(codesApi.util.invalidateTags(['Invite']));
  await jest.advanceTimersByTimeAsync(0);

  expect(server.getRequests('getInvite')).toHaveLength(2);
});
