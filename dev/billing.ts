import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { Billing } from '@/services/billing';

import { FakeBilling } from './FakeBilling';
import { promptForOutcome } from './FakeStorePrompt';

/**
 * In the preview, `?billing=unbound` binds no store, as in production. `?billing=stalled` binds one
 * that never returns its prices, and `?billing=failing` one that rejects the request for them.
 */
export function createDevBilling(): Billing | null {
  const mode = Platform.OS === 'web' ? new URL(location.href).searchParams.get('billing') : null;
  if (mode === 'unbound') return null;
  const billing = new FakeBilling(AsyncStorage, promptForOutcome);
  if (mode === 'stalled') billing.getProducts = () => new Promise(() => undefined);
  if (mode === 'failing') {
    billing.getProducts = () => Promise.reject(new Error('getProducts failed for billing=failing'));
  }
  return billing;
}
