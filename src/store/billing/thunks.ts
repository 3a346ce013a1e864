import type { Receipt } from '@/services/billing';

import { isApiError } from '../api/errors';
import type { AppThunk } from '../types';
import { billingApi } from './api';
import { addReceipt, type ReceiptVerdict, selectReceipts, settleReceipt } from './slice';

/** Any other failure may be transient, so the receipt is kept. */
const VERDICTS_BY_ERROR_CODE: Partial<Record<string, ReceiptVerdict>> = {
  receipt_rejected: 'rejected',
  invalid_input: 'rejected',
  purchase_owned_by_other_account: 'other_account',
};

/** Saves `receipt` on the phone and asks the server. Resolves to null if it gave no verdict. */
export function submitReceipt(receipt: Receipt): AppThunk<Promise<ReceiptVerdict | null>> {
  return async (dispatch, _, { billing, crashReporter }) => {
    dispatch(addReceipt(receipt));
    const { data, error } = await dispatch(
      billingApi.endpoints.verifyPurchase.initiate({ purchaseReceipt: receipt }),
    );
    if (!data) {
      const verdict = (isApiError(error) && VERDICTS_BY_ERROR_CODE[error.code]) || null;
      if (verdict) dispatch(settleReceipt({ receipt, verdict }));
      return verdict;
    }

    const verdict = data.isActive ? 'active' : 'inactive';
    dispatch(billingApi.util.updateQueryData('getAllowance', undefined, () => data.allowance));
    dispatch(settleReceipt({ receipt, verdict }));
    // The store delivers an unfinished receipt again, so a failure here needs no retry.
    billing?.finishPurchase(receipt).catch((cause: unknown) => crashReporter?.reportError(cause));
    return verdict;
  };
}

export function resubmitReceipts(): AppThunk<Promise<unknown>> {
  return (dispatch, getState) =>
    Promise.all(selectReceipts(getState()).map((receipt) => dispatch(submitReceipt(receipt))));
}
