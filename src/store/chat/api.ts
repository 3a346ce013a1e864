import { OFFLINE_CACHE_SECONDS } from '../api/baseApi';
import type { ApiError } from '../api/errors';
import {
  generatedApi,
  type ListMatchesApiArg,
  type MatchPage,
  type MatchStage,
} from '../api/generatedApi';
import type { AppDispatch } from '../types';
import { catchUpThread } from './history';

/** Invalidating the bare type, 'Matches', covers all of these. */
export const MATCH_LISTS_TAG = { type: 'Matches', id: 'lists' } as const;
export const UNREAD_TOTAL_TAG = { type: 'Matches', id: 'unreadTotal' } as const;

export function getMatchTag(matchId: string): { type: 'Matches'; id: string } {
  return { type: 'Matches', id: matchId };
}

export const chatApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getMatch: { providesTags: (_result, _error, { matchId }) => [getMatchTag(matchId)] },
      getUnreadTotal: { providesTags: [UNREAD_TOTAL_TAG] },
      closeMatch: { invalidatesTags: ['Matches', 'Plans', 'PastChats'] },
      updateReadMarker: { invalidatesTags: (_, error) => (error ? [] : [UNREAD_TOTAL_TAG]) },
      // The chat slice holds the messages.
      listMessages: { keepUnusedDataFor: 1 },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listMatchPages: build.infiniteQuery<MatchPage, MatchStage, string | null>({
        query: ({ queryArg: stage, pageParam: after }) => ({
          url: '/api/matches',
          params: { stage, after } satisfies ListMatchesApiArg,
        }),
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (page) => page.nextCursor,
        },
        providesTags: [MATCH_LISTS_TAG],
        keepUnusedDataFor: OFFLINE_CACHE_SECONDS,
      }),

      /** As a query, the catch-up repeats on reconnect and foreground while a chat is open. */
      syncThread: build.query<null, string>({
        queryFn: (matchId, { dispatch }) =>
          (dispatch as AppDispatch)(catchUpThread(matchId)).then(
            () => ({ data: null }),
            (error: ApiError) => ({ error }),
          ),
        providesTags: (_result, _error, matchId) => [getMatchTag(matchId)],
      }),
    }),
  });

export const {
  useCloseMatchMutation,
  useGetMatchQuery,
  useGetUnreadTotalQuery,
  useListMatchPagesInfiniteQuery,
  useSyncThreadQuery,
} = chatApi;
