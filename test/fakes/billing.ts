import { InMemoryStorage } from './storage';
import { FakeBilling, type FakeOutcome } from '../../dev/FakeBilling';

/** A store in which every purchase ends with `outcome`. */
export function createFakeBilling(outcome: FakeOutcome = 'success') {
  return new FakeBilling(new InMemoryStorage(), async () => outcome);
}
