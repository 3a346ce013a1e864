import { OFFLINE_CACHE_SECONDS } from '../api/baseApi';
import { generatedApi } from '../api/generatedApi';

export const accountApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getMe: { providesTags: ['Me'], keepUnusedDataFor: OFFLINE_CACHE_SECONDS },
  },
});

export const {
  useCreateAppleNonceMutation,
  useCreateDataExportLinkMutation,
  useDeleteAccountMutation,
  useGetConfigQuery,
  useGetMeQuery,
  useSendSignInCodeMutation,
  useSetBirthDateMutation,
  useSignInWithAppleMutation,
  useSignInWithEmailMutation,
  useUpdatePreferencesMutation,
} = accountApi;
