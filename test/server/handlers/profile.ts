import { buildMe, buildPhoto, START_TIME } from '@test/factories';
import { buildCoupon, buildInvite, buildProfileView, buildStation } from '@test/factories/profile';

import type { Handlers } from '../types';

export function createProfileHandlers(): Handlers {
  let uploadCount = 0;
  return {
    uploadPhoto: () => buildPhoto(`upload-${++uploadCount}`),
    listStations: () => ({ stations: [buildStation()] }),
    completeProfile: () => buildMe(),
    updateProfile: () => buildMe(),
    getProfile: () => buildProfileView(),
    checkCode: () => buildCoupon(),
    listCoupons: () => ({ coupons: [] }),
    claimCoupon: () => buildCoupon({ isClaimable: false, claimedAt: START_TIME.toISOString() }),
    getInvite: () => buildInvite(),
  };
}
