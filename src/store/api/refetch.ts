import type { AppThunk } from '../types';
import { baseApi } from './baseApi';

/**
 * Refetches each query that is in use. RTK Query's `refetchOnReconnect` would also delete the
 * others, which are the offline cache, and would settle for a request that is already in flight.
 */
export function refetchSubscribedQueries(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { getMiddlewareState, getRunningQueryThunk, prefetch } = baseApi.util;
    const refetches = Object.entries(getState().api.queries).map(async ([cacheKey, query]) => {
      // The type of `baseApi` does not list the endpoints that are injected into it.
      const [endpointName, arg] = [query?.endpointName, query?.originalArgs] as [never, never];
      await dispatch(getRunningQueryThunk(endpointName, arg));
      if (dispatch(getMiddlewareState())?.getSubscriptionCount(cacheKey)) {
        dispatch(prefetch(endpointName, arg, { force: true }));
      }
    });
    await Promise.all(refetches);
  };
}
