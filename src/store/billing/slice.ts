import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Receipt } from '@/services/billing';

/** The server's final answer about a receipt. An `inactive` purchase has expired or was refunded. */
export type ReceiptVerdict = 'active' | 'inactive' | 'rejected' | 'other_account';

interface BillingState {
  stored: {
    /** Paid for, and without a verdict yet. */
    receipts: Receipt[];
  };
}

const initialState: BillingState = { stored: { receipts: [] } };

export const billingSlice = createSlice({
  name: 'billing',
  initialState,
  reducers: {
    addReceipt({ stored }, { payload }: PayloadAction<Receipt>) {
      if (!stored.receipts.some(({ token }) => token === payload.token)) {
        stored.receipts.push(payload);
      }
    },
    settleReceipt(
      { stored },
      { payload }: PayloadAction<{ receipt: Receipt; verdict: ReceiptVerdict }>,
    ) {
      stored.receipts = stored.receipts.filter(({ token }) => token !== payload.receipt.token);
    },
  },
  selectors: {
    selectReceipts: (state) => state.stored.receipts,
  },
});

export const { addReceipt, settleReceipt } = billingSlice.actions;
export const { selectReceipts } = billingSlice.selectors;
