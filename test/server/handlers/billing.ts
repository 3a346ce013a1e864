import { buildAccess, buildAllowance } from '../../factories/billing';
import type { Handlers } from '../types';

export function createBillingHandlers(): Handlers {
  return {
    getAllowance: () => buildAllowance(),
    verifyPurchase: () => ({ isActive: true, allowance: buildAllowance({ access: buildAccess() }) }),
  };
}
