import { buildMe } from '@test/factories';

import type { Handlers } from '../types';

export function createAccountsHandlers(): Handlers {
  return { getMe: () => buildMe() };
}
