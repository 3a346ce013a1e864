import { OFFLINE_CACHE_SECONDS } from '../api/baseApi';
import { generatedApi } from '../api/generatedApi';

export const codesApi = generatedApi.enhanceEndpoints({
  endpoints: {
    listCoupons: { providesTags: ['Coupons'], keepUnusedDataFor: OFFLINE_CACHE_SECONDS },
    claimCoupon: { invalidatesTags: ['Coupons', 'Allowance'] },
    getInvite: { providesTags: ['Invite'], keepUnusedDataFor: OFFLINE_CACHE_SECONDS },
  },
});

export const {
  useCheckCodeMutation,
  useListCouponsQuery,
  useClaimCouponMutation,
  useGetInviteQuery,
} = codesApi;
