import type { Handlers } from '../types';

export function createPlansHandlers(): Handlers {
  return {};
}
