import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { Billing } from '@/services/billing';

import { FakeBilling } from './FakeBilling';
import { promptForOutcome } from './FakeStorePrompt';

/**
 * In the preview, `?billing=unbound` binds no store, as in production, and `?billing=stalled` binds
 * one that never returns its prices.
 */
export function createDevBilling(): Billing | null {
  const mode = Platform.OS === 'web' ? new URL(location.href).searchParams.get('billing') : null;
  if (mode === 'unbound') return null;
  const billing = new FakeBilling(AsyncStorage, promptForOutcome);
  if (mode === 'stalled') billing.getProducts = () => new Promise(() => undefined);
  return billing;
}
