import type { ErrorTexts } from '@/modules/shared/errorText';
import { formatCount } from '@/services/text';
import type { CodeOffer } from '@/store/api/generatedApi';

export const SETUP_ONLY_TEXT = 'Codes can only be added when you join.';

export const CODE_ERROR_TEXTS: ErrorTexts = {
  code_unknown: 'We don’t recognise that code. Check the spelling.',
  code_expired: 'That code has expired.',
  code_used_up: 'That code has been used up.',
  code_own: 'That’s your own invite code. Share it with a friend instead.',
  code_already_redeemed: 'You used a code when you joined before, so you can’t add another.',
  code_setup_only: SETUP_ONLY_TEXT,
  coupon_already_claimed: 'You’ve already had everything from this code.',
};

export function formatTrial(trialDays: number): string {
  return `${formatCount(trialDays, 'day')} free`;
}

export function describeOffer({ matchas, trialDays }: CodeOffer): string {
  return trialDays > 0
    ? `That works. You and your friend both get ${formatTrial(trialDays)}.`
    : `That works. Claim your ${formatCount(matchas, 'matcha')} in You, under Coupons.`;
}
