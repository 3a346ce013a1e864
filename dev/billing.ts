import type { Billing } from '@/services/billing';

export function createDevBilling(): Billing | null {
  return null;
}
