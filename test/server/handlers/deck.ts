import { buildDeckPage, buildIncomingSwipeSummary, buildSwipeResult } from '../../factories/deck';
import type { Handlers } from '../types';

export function createDeckHandlers(): Handlers {
  return {
    getDeckPage: () => buildDeckPage(),
    createSwipe: () => buildSwipeResult(),
    undoPass: () => null,
    getIncomingSwipeSummary: () => buildIncomingSwipeSummary(),
    listIncomingSwipes: () => ({ items: [], hasMore: false }),
  };
}
