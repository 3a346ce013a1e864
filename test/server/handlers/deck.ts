import type { Handlers } from '../types';

export function createDeckHandlers(): Handlers {
  return {};
}
