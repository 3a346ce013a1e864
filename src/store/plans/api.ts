import { OFFLINE_CACHE_SECONDS } from '../api/baseApi';
import { generatedApi, type PlanPage } from '../api/generatedApi';

export const AGENDA_TAG = { type: 'Plans', id: 'agenda' } as const;

export const plansApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getPlanAgenda: { providesTags: [AGENDA_TAG], keepUnusedDataFor: OFFLINE_CACHE_SECONDS },
      dismissPlanNotice: { invalidatesTags: [AGENDA_TAG] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      /** `listPlans` of one match id, with its pages in one cache entry. */
      listPlanPages: build.infiniteQuery<PlanPage, string, string | null>({
        query: ({ queryArg, pageParam }) => ({
          url: `/api/matches/${queryArg}/plans`,
          params: { before: pageParam },
        }),
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: ({ plans, hasMore }) => (hasMore ? plans.at(-1)?.id : undefined),
        },
        providesTags: (_page, _error, matchId) => [{ type: 'Plans', id: matchId }],
        keepUnusedDataFor: OFFLINE_CACHE_SECONDS,
      }),
    }),
  });

export const {
  useAcceptPlanMutation,
  useCancelPlanMutation,
  useDeclinePlanMutation,
  useDismissPlanNoticeMutation,
  useGetPlaceSuggestionsQuery,
  useGetPlanAgendaQuery,
  useListPlanPagesInfiniteQuery,
  useProposePlanMutation,
  useSearchPlacesQuery,
} = plansApi;
