import { useShowToast } from '@/components';
import { getErrorText } from '@/modules/shared/errorText';
import { formatCount } from '@/services/text';
import { useClaimCouponMutation } from '@/store/codes/api';

import { CODE_ERROR_TEXTS } from '../codeText';

/** Returns a function that claims `code`, and resolves to the error text or to null on success. */
export function useClaimCode(): (code: string) => Promise<string | null> {
  const [claimCoupon] = useClaimCouponMutation();
  const showToast = useShowToast();

  return async (code) => {
    const { data: coupon, error } = await claimCoupon({ codeInput: { code } });
    if (!coupon) return getErrorText(error, CODE_ERROR_TEXTS);
    showToast({ icon: 'checkmark-circle', text: `${formatCount(coupon.matchas, 'matcha')} added` });
    return null;
  };
}
