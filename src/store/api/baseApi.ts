import { createApi } from '@reduxjs/toolkit/query/react';

import { sendApiRequest } from './baseQuery';
import { restoreMemberState } from '../persistence/actions';

/** The `keepUnusedDataFor` of an endpoint whose data must stay readable offline. */
export const OFFLINE_CACHE_SECONDS = 14 * 24 * 60 * 60;

/** `generatedApi` adds the endpoints, and each domain's `api.ts` adds their cache rules. */
export const baseApi = createApi({
  baseQuery: sendApiRequest,
  tagTypes: [
    'Me',
    'Profile',
    'Allowance',
    'IncomingSwipes',
    'Matches',
    'Plans',
    'Blocks',
    'PastChats',
    'Warnings',
    'Coupons',
    'Invite',
  ],
  // A screen shows cached data at once and refreshes it in the background.
  refetchOnMountOrArgChange: true,
  // By default, one stalled request would hold back every invalidation until its timeout.
  invalidationBehavior: 'immediately',
  extractRehydrationInfo: (action) =>
    restoreMemberState.match(action) ? action.payload.api : undefined,
  endpoints: () => ({}),
});
