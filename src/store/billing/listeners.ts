import { isAnyOf } from '@reduxjs/toolkit';

import type { AllowanceStatus } from '../api/generatedApi';
import { refreshServerData } from '../connection/slice';
import { socketEvents } from '../connection/socketEvents';
import { clearCredentials, setCredentials } from '../session/slice';
import type { StartListening } from '../types';
import { billingApi } from './api';
import { addReceipt, selectReceipts } from './slice';
import { resubmitReceipts, submitReceipt } from './thunks';

/** Keeps receipts that stay pending for hours within the server's limit of 100 an hour. */
const RESUBMIT_DELAY_PER_RECEIPT_MS = 60_000;
/** The delay when the phone's clock is ahead of the server's, and the change is already due. */
const OVERDUE_REFRESH_DELAY_MS = 30_000;
const MAX_REFRESH_DELAY_MS = 24 * 60 * 60_000;

const selectAllowanceQuery = billingApi.endpoints.getAllowance.select();

export function registerBillingListeners(startListening: StartListening): void {
  registerAllowanceListeners(startListening);
  registerReceiptListeners(startListening);
}

function registerAllowanceListeners(startListening: StartListening): void {
  startListening({
    actionCreator: socketEvents['account:update'],
    effect: (_, { dispatch }) => {
      dispatch(billingApi.util.invalidateTags(['Allowance']));
    },
  });

  startListening({
    matcher: isAnyOf(billingApi.endpoints.getAllowance.matchFulfilled, clearCredentials),
    effect: async (_, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      const { session } = getState();
      const allowance = selectAllowanceQuery(getState()).data;
      if (!session.token || !allowance) return;
      await delay(computeRefreshDelayMs(allowance));
      dispatch(billingApi.util.invalidateTags(['Allowance', 'IncomingSwipes']));
    },
  });
}

/** The allowance changes by itself at midnight in Japan, and when access ends. */
function computeRefreshDelayMs({ resetsAt, access }: AllowanceStatus): number {
  const changesAt = Math.min(Date.parse(resetsAt), Date.parse(access?.endsAt ?? resetsAt));
  const delayMs = changesAt - Date.now();
  return delayMs > 0 ? Math.min(delayMs, MAX_REFRESH_DELAY_MS) : OVERDUE_REFRESH_DELAY_MS;
}

function registerReceiptListeners(startListening: StartListening): void {
  startListening({
    actionCreator: setCredentials,
    effect: async (_, { condition, dispatch, extra }) => {
      const unsubscribe = extra.billing?.subscribeToReceipts(
        (receipt) => void dispatch(submitReceipt(receipt)),
      );
      await condition(clearCredentials.match);
      unsubscribe?.();
    },
  });

  startListening({
    matcher: isAnyOf(setCredentials, refreshServerData),
    effect: async (_, { dispatch }) => {
      await dispatch(resubmitReceipts());
    },
  });

  // Each submission dispatches `addReceipt`, so this repeats until no receipt is left.
  startListening({
    actionCreator: addReceipt,
    effect: async (_, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      await delay(RESUBMIT_DELAY_PER_RECEIPT_MS * selectReceipts(getState()).length);
      await dispatch(resubmitReceipts());
    },
  });
}
