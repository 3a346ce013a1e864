import { OFFLINE_CACHE_SECONDS } from '../api/baseApi';
import { generatedApi } from '../api/generatedApi';

export const billingApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getAllowance: { providesTags: ['Allowance'], keepUnusedDataFor: OFFLINE_CACHE_SECONDS },
    verifyPurchase: { invalidatesTags: (result) => (result ? ['IncomingSwipes'] : []) },
  },
});

export const { useGetAllowanceQuery } = billingApi;
