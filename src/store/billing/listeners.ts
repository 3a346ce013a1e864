import { socketEvents } from '../connection/socketEvents';
import type { StartListening } from '../types';
import { billingApi } from './api';

export function registerBillingListeners(startListening: StartListening): void {
  startListening({
    actionCreator: socketEvents['account:update'],
    effect: (_, { dispatch }) => {
      dispatch(billingApi.util.invalidateTags(['Allowance']));
    },
  });
}
