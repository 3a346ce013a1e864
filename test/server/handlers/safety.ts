import type { Handlers } from '../types';

export function createSafetyHandlers(): Handlers {
  return {};
}
