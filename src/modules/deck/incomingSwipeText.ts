import type { IncomingSwipeSummary } from '@/store/api/generatedApi';

export const INCOMING_SWIPES_TITLE = 'Wants a matcha with you';
export const NO_INCOMING_SWIPES_TEXT = 'No one waiting right now';

/** Returns "1 person", "5 people" or "99+ people". */
export function formatSenderCount({ count, hasMore }: IncomingSwipeSummary): string {
  return `${count}${hasMore ? '+' : ''} ${count === 1 ? 'person' : 'people'}`;
}

export function describeIncomingSwipes(summary: IncomingSwipeSummary | undefined): string {
  if (!summary) return 'See who';
  return summary.count === 0 ? NO_INCOMING_SWIPES_TEXT : `${formatSenderCount(summary)} · See who`;
}
