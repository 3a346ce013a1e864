/** What the calendar, the share sheet and the notification centre receive about a plan. */
import type { CalendarEvent } from '@/services/calendar';
import { formatJapanTime } from '@/services/japanTime';
import type { Reminder } from '@/services/reminders';
import type { PlanDetails, UpcomingPlan } from '@/store/api/generatedApi';

import { buildWebMapUrl, formatCoordinates } from './mapUrls';
import { MINUTE_MS, PLAN_DURATION_MS } from './planStatus';
import { describeLocation, describeMeeting } from './planText';

const REMINDER_LEAD_TIME_MS = 60 * MINUTE_MS;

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

/** Omits a plan that starts within the hour, whose reminder is already past. */
export function buildReminders(upcomingPlans: UpcomingPlan[], now: number): Reminder[] {
  return upcomingPlans
    .map(({ plan, otherFirstName }) => ({
      matchId: plan.matchId,
      title: `${describeMeeting(plan, otherFirstName)} in an hour`,
      body: `${formatJapanTime(plan.startsAt, 'HH:mm')} at ${describeLocation(plan)}`,
      date: new Date(Date.parse(plan.startsAt) - REMINDER_LEAD_TIME_MS),
    }))
    .filter(({ date }) => date.getTime() > now);
}
