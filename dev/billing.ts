import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Billing } from '@/services/billing';

import { FakeBilling } from './FakeBilling';
import { promptForOutcome } from './FakeStorePrompt';

export function createDevBilling(): Billing {
  return new FakeBilling(AsyncStorage, promptForOutcome);
}
