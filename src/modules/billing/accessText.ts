import { formatJapanTime, type Instant } from '@/services/japanTime';
import type { AllowanceStatus, EntitlementKind, UnlimitedAccess } from '@/store/api/generatedApi';

export const ENTITLEMENT_NAMES: Record<EntitlementKind, string> = {
  week: 'Week unlimited',
  month: 'Month unlimited',
  monthly_sub: 'Monthly subscription',
  invite_trial: '7 days free',
};

export function formatAccessDate(instant: Instant): string {
  return formatJapanTime(instant, 'd MMM');
}

export function formatAccessEnd(instant: Instant): string {
  return formatJapanTime(instant, "EEE d MMM 'at' HH:mm");
}

/** Returns one sentence on when `access` renews or ends. */
export function describeAccess({ endsAt, subscription }: UnlimitedAccess): string {
  if (subscription?.willRenew && !subscription.isInGracePeriod) {
    return `Renews on ${formatJapanTime(subscription.periodEndsAt, 'EEE d MMM')}.`;
  }
  return `Unlimited until ${formatAccessEnd(endsAt)}.`;
}

/** Returns a sentence such as "10 more at midnight, in 6 h 12 min." */
export function describeReset(allowance: AllowanceStatus, now: number): string {
  const { dailyLimit, remainingToday, resetsAt } = allowance;
  if (remainingToday === dailyLimit) return `You have all ${dailyLimit} of today’s free matchas.`;
  const totalMinutes = Math.max(1, Math.ceil((Date.parse(resetsAt) - now) / 60_000));
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  const countdown = [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ');
  return remainingToday === 0
    ? `${dailyLimit} more at midnight, in ${countdown}.`
    : `${remainingToday} left today. Back to ${dailyLimit} in ${countdown}.`;
}
