import type { Handlers } from '../types';

export function createBillingHandlers(): Handlers {
  return {};
}
