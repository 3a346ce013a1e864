import { QueryStatus } from '@reduxjs/toolkit/query';

import { OFFLINE_CACHE_SECONDS } from '../api/baseApi';
import type { RootState } from '../rootReducer';
import type { StartListening } from '../types';
import { STORED_SLICE_NAMES } from './actions';
import { type MemberStateName, saveMemberValue } from './memberStorage';

/** What the member wrote or paid for is saved at once. Caches wait, to merge bursts of changes. */
const SAVE_DELAYS_MS: Partial<Record<MemberStateName, number>> = { api: 300, chat: 300, deck: 300 };

export function registerPersistenceListeners(startListening: StartListening): void {
  function saveOnChange(
    name: MemberStateName,
    selectSource: (state: RootState) => object,
    buildValue = selectSource,
  ): void {
    startListening({
      predicate: (_, state, previousState) =>
        state.session.userId !== null && selectSource(state) !== selectSource(previousState),
      effect: async (_, { cancelActiveListeners, delay, getState, extra }) => {
        const { userId } = getState().session;
        cancelActiveListeners();
        const delayMs = SAVE_DELAYS_MS[name];
        if (delayMs) await delay(delayMs);
        if (userId === null || userId !== getState().session.userId) return;
        await saveMemberValue(extra.storage, { userId, name, value: buildValue(getState()) });
      },
    });
  }

  for (const name of STORED_SLICE_NAMES) saveOnChange(name, (state) => state[name].stored);
  saveOnChange('api', (state) => state.api.queries, buildStoredApiState);
}

/** Keeps the last data of each query, even if its latest refetch is pending or has failed. */
function buildStoredApiState({ api }: RootState): object {
  // `keepUnusedDataFor` starts again at each cold start, so it cannot bound the stored size.
  const oldestTime = Date.now() - OFFLINE_CACHE_SECONDS * 1000;
  const queries = Object.entries(api.queries)
    .filter(
      ([, query]) => query?.data !== undefined && (query.fulfilledTimeStamp ?? 0) > oldestTime,
    )
    .map(([key, query]) => [key, { ...query, status: QueryStatus.fulfilled, error: undefined }]);
  return { queries: Object.fromEntries(queries), mutations: {}, provided: api.provided };
}
