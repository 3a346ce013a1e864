import { type BlockedUserPage, generatedApi, type PastChatPage } from '../api/generatedApi';

const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

export const safetyApi = generatedApi
  .injectEndpoints({
    endpoints: (build) => ({
      listBlockedUserPages: build.infiniteQuery<BlockedUserPage, void, string | null>({
        query: ({ pageParam }) => ({ url: '/api/blocks', params: { after: pageParam } }),
        infiniteQueryOptions: CURSOR_PAGING,
        providesTags: ['Blocks'],
      }),
      listPastChatPages: build.infiniteQuery<PastChatPage, void, string | null>({
        query: ({ pageParam }) => ({ url: '/api/past-chats', params: { after: pageParam } }),
        infiniteQueryOptions: CURSOR_PAGING,
        providesTags: ['PastChats'],
      }),
    }),
  })
  .enhanceEndpoints({
    endpoints: {
      listWarnings: { providesTags: ['Warnings'] },
      unblockUser: { invalidatesTags: (_, error) => (error ? [] : ['Blocks', 'IncomingSwipes']) },
    },
  });

export const {
  useAcknowledgeWarningMutation,
  useBlockUserMutation,
  useCreateReportMutation,
  useListBlockedUserPagesInfiniteQuery,
  useListPastChatPagesInfiniteQuery,
  useListWarningsQuery,
  useUnblockUserMutation,
} = safetyApi;
