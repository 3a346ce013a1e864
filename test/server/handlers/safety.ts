import type { Handlers } from '../types';

export function createSafetyHandlers(): Handlers {
  return {
    listBlockedUsers: () => ({ items: [], nextCursor: null }),
    blockUser: () => undefined,
    unblockUser: () => undefined,
    createReport: () => undefined,
    listPastChats: () => ({ items: [], nextCursor: null }),
    listWarnings: () => [],
    acknowledgeWarning: () => undefined,
  };
}
