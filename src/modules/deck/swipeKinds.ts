import type { SwipeKind } from '@/store/api/generatedApi';

/** In the order of the buttons, which is also left, up and right. */
export const SWIPE_KINDS: readonly SwipeKind[] = ['pass', 'treat', 'matcha'];

export const SWIPE_LABELS: Record<SwipeKind, string> = {
  pass: 'Pass',
  treat: 'My treat',
  matcha: 'Matcha',
};
