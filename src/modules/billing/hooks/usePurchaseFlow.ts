import { addListener, removeListener } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';

import { useMe } from '@/modules/shared/hooks/useMe';
import type { Billing, ProductId } from '@/services/billing';
import { type ReceiptVerdict, settleReceipt } from '@/store/billing/slice';
import { submitReceipt } from '@/store/billing/thunks';
import { useAppDispatch } from '@/store/hooks';

export type PurchaseStatus =
  | 'idle'
  | 'purchasing'
  | 'purchased'
  | 'cancelled'
  | 'pending'
  | 'failed'
  | 'restoring'
  | 'restored'
  | 'nothing_to_restore'
  | 'restore_failed'
  | Exclude<ReceiptVerdict, 'active'>;

export interface PurchaseFlow {
  status: PurchaseStatus;
  isBusy: boolean;
  purchaseProduct: (productId: ProductId) => Promise<void>;
  restorePurchases: () => Promise<void>;
}

export function usePurchaseFlow(billing: Billing): PurchaseFlow {
  const dispatch = useAppDispatch();
  const me = useMe();
  const [status, setStatus] = useState<PurchaseStatus>('idle');
  const isBusy = status === 'purchasing' || status === 'restoring';

  // A pending purchase, or one that the server could not confirm at once, is settled later.
  useEffect(() => {
    if (isBusy) return;
    const listener = {
      actionCreator: settleReceipt,
      effect: ({ payload }: ReturnType<typeof settleReceipt>) =>
        setStatus(getPurchaseStatus(payload.verdict)),
    };
    dispatch(addListener(listener));
    return () => void dispatch(removeListener(listener));
  }, [dispatch, isBusy]);

  async function purchaseProduct(productId: ProductId): Promise<void> {
    if (!me) return;
    setStatus('purchasing');
    const result = await billing.purchaseProduct(productId, me.id).catch(() => null);
    if (result?.status === 'purchased') {
      setStatus(getPurchaseStatus(await dispatch(submitReceipt(result.receipt))));
    } else {
      setStatus(result?.status ?? 'failed');
    }
  }

  async function restorePurchases(): Promise<void> {
    setStatus('restoring');
    const receipts = await billing.restorePurchases().catch(() => null);
    if (!receipts) return setStatus('restore_failed');
    const verdicts = await Promise.all(receipts.map((receipt) => dispatch(submitReceipt(receipt))));
    setStatus(getRestoreStatus(verdicts));
  }

  return { status, isBusy, purchaseProduct, restorePurchases };
}

/** Without a verdict the receipt stays on the phone, where `UnconfirmedPurchaseNotice` shows it. */
function getPurchaseStatus(verdict: ReceiptVerdict | null): PurchaseStatus {
  return verdict === 'active' ? 'purchased' : (verdict ?? 'idle');
}

function getRestoreStatus(verdicts: (ReceiptVerdict | null)[]): PurchaseStatus {
  if (verdicts.includes('active')) return 'restored';
  if (verdicts.includes(null)) return 'idle';
  return verdicts.includes('other_account') ? 'other_account' : 'nothing_to_restore';
}
