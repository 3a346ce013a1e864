import type { Handlers } from '../types';

export function createProfileHandlers(): Handlers {
  return {};
}
