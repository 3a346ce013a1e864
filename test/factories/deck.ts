import type {
  DeckCard,
  DeckPage,
  IncomingSwipe,
  IncomingSwipeSummary,
  Profile,
  SwipeResult,
} from '@/store/api/generatedApi';

import { buildAllowance } from './billing';

import { buildProfile, START_TIME } from './index';

export function buildDeckCard(profile: Partial<Profile> = {}, isTreat = false): DeckCard {
  return { profile: buildProfile(profile), isTreat };
}

export function buildDeckPage(firstNames: string[] = [], hasMore = false): DeckPage {
  return { cards: firstNames.map((firstName) => buildDeckCard({ firstName })), hasMore };
}

export function buildSwipeResult(overrides: Partial<SwipeResult> = {}): SwipeResult {
  return { matchId: null, allowance: buildAllowance({ remainingToday: 9 }), ...overrides };
}

export function buildIncomingSwipe(firstName: string): IncomingSwipe {
  return { ...buildDeckCard({ firstName }), sentAt: START_TIME.toISOString() };
}

export function buildIncomingSwipeSummary(
  overrides: Partial<IncomingSwipeSummary> = {},
): IncomingSwipeSummary {
  return { count: 0, hasMore: false, isUnlocked: false, previewUrls: [], ...overrides };
}
