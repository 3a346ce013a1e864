import type { Handlers } from '../types';
import { createAccountsHandlers } from './accounts';
import { createBillingHandlers } from './billing';
import { createChatHandlers } from './chat';
import { createDeckHandlers } from './deck';
import { createPlansHandlers } from './plans';
import { createProfileHandlers } from './profile';
import { createSafetyHandlers } from './safety';

export function createDefaultHandlers(): Handlers {
  return {
...createAccountsHandlers(),
...createBillingHandlers(),
...createChatHandlers(),
...createDeckHandlers(),
...createPlansHandlers(),
...createProfileHandlers(),
...createSafetyHandlers(),
  };
}
