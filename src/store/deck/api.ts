import { OFFLINE_CACHE_SECONDS } from '../api/baseApi';
import {
  generatedApi,
  type IncomingSwipePage,
  type ListIncomingSwipesApiArg,
} from '../api/generatedApi';

export const deckApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getIncomingSwipeSummary: {
        providesTags: ['IncomingSwipes'],
        keepUnusedDataFor: OFFLINE_CACHE_SECONDS,
      },
      createSwipe: {
        invalidatesTags: (_, error) => (error?.status === 402 ? ['Allowance'] : ['IncomingSwipes']),
      },
      undoPass: { invalidatesTags: ['IncomingSwipes'] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      // The generator has no infinite queries, so this is `listIncomingSwipes` with paging.
      listIncomingSwipePages: build.infiniteQuery<
        IncomingSwipePage,
        void,
        ListIncomingSwipesApiArg
      >({
        query: ({ pageParam }) => ({ url: '/api/incoming-swipes', params: pageParam }),
        providesTags: ['IncomingSwipes'],
        infiniteQueryOptions: {
          initialPageParam: {},
          getNextPageParam: ({ items, hasMore }) => {
            const lastItem = items.at(-1);
            return hasMore && lastItem
              ? { beforeSentAt: lastItem.sentAt, beforeId: lastItem.profile.id }
              : undefined;
          },
        },
      }),
    }),
  });

export const { useGetIncomingSwipeSummaryQuery, useListIncomingSwipePagesInfiniteQuery } = deckApi;
