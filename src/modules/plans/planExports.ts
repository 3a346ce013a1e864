/** What the calendar, the share sheet and the notification centre receive about a plan. */
import { millisecondsInMinute } from 'date-fns/constants';

import type { CalendarEvent } from '@/services/calendar';
import { formatJapanTime } from '@/services/japanTime';
import { hasInexactAlarms, type Reminder } from '@/services/reminders';
import type { PlanDetails, UpcomingPlan } from '@/store/api/generatedApi';

import { buildWebMapUrl, formatCoordinates } from './mapUrls';
import { PLAN_DURATION_MS } from './planStatus';
import { describeLocation, describeMeeting } from './planText';

const REMINDER_LEAD_TIME_MS = 60 * millisecondsInMinute;
/** Centres the alarm's one-hour delivery window on `REMINDER_LEAD_TIME_MS`. */
const INEXACT_REMINDER_LEAD_TIME_MS = 90 * millisecondsInMinute;

export function buildCalendarEvent(plan: PlanDetails, firstName: string): CalendarEvent {
  const startTime = Date.parse(plan.startsAt);
  return {
    title: describeMeeting(plan, firstName),
    location: describeLocation(plan),
    notes: plan.place ? buildWebMapUrl(plan.place) : '',
    startDate: new Date(startTime),
    endDate: new Date(startTime + PLAN_DURATION_MS),
  };
}

export function buildFriendMessage(plan: PlanDetails, firstName: string): string {
  const lines = [
    `I’m meeting ${firstName} from Ippuku.`,
    `When: ${formatJapanTime(plan.startsAt, "EEE d MMM 'at' HH:mm")} Japan time`,
    `Where: ${describeLocation(plan)}`,
  ];
  if (plan.place) {
    lines.push(`Coordinates: ${formatCoordinates(plan.place)}`, buildWebMapUrl(plan.place));
  }
  return lines.join('\n');
}

/** The text gives the start time, not the time left, so that it is true whenever it arrives. */
export function buildReminder({ plan, otherFirstName }: UpcomingPlan): Reminder {
  const leadTimeMs = hasInexactAlarms() ? INEXACT_REMINDER_LEAD_TIME_MS : REMINDER_LEAD_TIME_MS;
  return {
    id: plan.id,
    matchId: plan.matchId,
    title: `${describeMeeting(plan, otherFirstName)} at ${formatJapanTime(plan.startsAt, 'HH:mm')}`,
    body: describeLocation(plan),
    date: new Date(Date.parse(plan.startsAt) - leadTimeMs),
  };
}
