import type { ErrorTexts } from '@/modules/shared/errorText';
import { countJapanDays, formatJapanTime, type Instant } from '@/services/japanTime';
import type { Drink, MeetingPlace, PlaceKind, PlanDetails } from '@/store/api/generatedApi';

export const DRINK_LABELS: Record<Drink, string> = {
  matcha: 'Matcha',
  coffee: 'Coffee',
  anything: 'Anything',
};

const PLACE_KIND_LABELS: Record<PlaceKind, string> = {
  cafe: 'Café',
  tea_house: 'Tea house',
  other: 'Meeting spot',
};

export const PLAN_ERROR_TEXTS = {
  too_soon: 'Choose a time at least 30 minutes from now.',
  too_far: 'Choose a time within the next 60 days.',
  place_unavailable: 'That place is no longer listed. Choose another.',
  plan_already_open: 'A plan in this chat is still waiting for an answer. One at a time!',
  plan_expired: 'This plan’s time has passed.',
  plan_started: 'This plan has already started.',
  plan_state_changed: 'This plan has just changed.',
  match_read_only: 'This member has left Ippuku.',
} satisfies ErrorTexts;

/** Returns "Today", "Tomorrow", or the date in the date-fns `pattern`. */
export function formatPlanDay(day: Instant, now: number, pattern = 'EEE d MMM'): string {
  return ['Today', 'Tomorrow'][countJapanDays(now, day)] ?? formatJapanTime(day, pattern);
}

/** Returns "Tomorrow 18:30" or "Sat 16 Jan 15:00". */
export function formatPlanTime(startsAt: Instant, now: number): string {
  return `${formatPlanDay(startsAt, now)} ${formatJapanTime(startsAt, 'HH:mm')}`;
}

export function describeWalk({ walkingMinutes, stationName }: MeetingPlace): string {
  return `${walkingMinutes} min walk from ${stationName}`;
}

export function describePlaceOption({ kind, walkingMinutes, stationName }: MeetingPlace): string {
  return `${PLACE_KIND_LABELS[kind]} · ${walkingMinutes} min from ${stationName}`;
}

export function describeLocation({ placeName, place }: PlanDetails): string {
  return place ? `${placeName}, near ${place.stationName} Station` : placeName;
}

/** Returns "Matcha with Amara", or "Meeting Amara" if any drink will do. */
export function describeMeeting({ drink }: PlanDetails, firstName: string): string {
  return drink === 'anything' ? `Meeting ${firstName}` : `${DRINK_LABELS[drink]} with ${firstName}`;
}

/** Returns "Plan at Hoshino Coffee accepted", for screen readers. */
export function describePlanState({ placeName, state }: PlanDetails): string {
  return `Plan at ${placeName} ${state}`;
}
