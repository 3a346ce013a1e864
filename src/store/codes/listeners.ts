import { socketEvents } from '../connection/socketEvents';
import type { StartListening } from '../types';
import { codesApi } from './api';

export function registerCodesListeners(startListening: StartListening): void {
  // The Claim button must not stay until the refetch ends. A member has only this one coupon.
  startListening({
    matcher: codesApi.endpoints.claimCoupon.matchFulfilled,
    effect: ({ payload }, { dispatch }) => {
      dispatch(
        codesApi.util.updateQueryData('listCoupons', undefined, () => ({ coupons: [payload] })),
      );
    },
  });

  startListening({
    actionCreator: socketEvents['account:update'],
    effect: (_, { dispatch }) => {
      dispatch(codesApi.util.invalidateTags(['Invite']));
    },
  });
}
