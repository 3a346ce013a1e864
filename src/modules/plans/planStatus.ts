import { millisecondsInHour } from 'date-fns/constants';

import type { PlanDetails } from '@/store/api/generatedApi';

export const PLAN_DURATION_MS = millisecondsInHour;

/** A plan's state, refined by the clock and by the viewer. */
export type PlanStatus =
  | 'awaiting_me'
  | 'awaiting_other'
  | 'accepted'
  | 'in_progress'
  | 'past'
  | 'declined'
  | 'cancelled'
  | 'expired';

export function getPlanStatus(
  plan: PlanDetails,
  { userId, now }: { userId: string | null; now: number },
): PlanStatus {
  const elapsedMs = now - Date.parse(plan.startsAt);
  switch (plan.state) {
    case 'proposed':
      if (elapsedMs >= 0) return 'expired';
      return plan.proposerId === userId ? 'awaiting_other' : 'awaiting_me';
    case 'accepted':
      if (elapsedMs < 0) return 'accepted';
      return elapsedMs < PLAN_DURATION_MS ? 'in_progress' : 'past';
    default:
      return plan.state;
  }
}

export function isAwaitingAnswer(status: PlanStatus): boolean {
  return status === 'awaiting_me' || status === 'awaiting_other';
}

export function isConfirmed(status: PlanStatus): boolean {
  return status === 'accepted' || status === 'in_progress';
}

export function isAborted(status: PlanStatus): boolean {
  return status === 'declined' || status === 'cancelled' || status === 'expired';
}
