import type { Handlers } from '../types';

export function createChatHandlers(): Handlers {
  return {};
}
