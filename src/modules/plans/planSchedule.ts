/** The days and times that a plan can have. Dates are "yyyy-MM-dd" and times "HH:mm", in Japan. */
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { Choice } from '@/components';
import {
  countJapanDays,
  formatJapanTime,
  getJapanDate,
  parseJapanTime,
} from '@/services/japanTime';
import type { Profile } from '@/store/api/generatedApi';

import { formatPlanDay, PLAN_ERROR_TEXTS } from './planText';

const MIN_LEAD_TIME_MS = 30 * millisecondsInMinute;
const MAX_LEAD_DAYS = 60;
const DAY_CHOICE_COUNT = 7;
/** Every half hour from 08:00 to 21:30. */
const COMMON_TIMES = Array.from({ length: 28 }, (_, index) =>
  formatTime(8 + Math.floor(index / 2), (index % 2) * 30),
);
const TIME_PATTERN = /^(\d{1,2})[:.,h]?(\d{2})?(am|pm)?$/;

export function getDateAhead(now: number, dayCount: number): string {
  return getJapanDate(now + dayCount * millisecondsInDay);
}

export function getDateRange(now: number): { minDate: string; maxDate: string } {
  return {
    minDate: getJapanDate(now + MIN_LEAD_TIME_MS),
    maxDate: getDateAhead(now, MAX_LEAD_DAYS),
  };
}

/** Reads "19:15", "1915", "19.15" or "7:15 pm" as "19:15". Returns null for anything else. */
export function parseTimeText(text: string): string | null {
  const match = TIME_PATTERN.exec(text.normalize('NFKC').toLowerCase().replace(/\s/g, ''));
  if (!match) return null;
  const [, hourText, minuteText = '0', period] = match;
  const hour = Number(hourText);
  const minute = Number(minuteText);
  if (minute > 59 || hour > (period ? 12 : 23)) return null;
  return formatTime(period ? (hour % 12) + (period === 'pm' ? 12 : 0) : hour, minute);
}

export function findStartError(startsAt: Date, now: number): string | undefined {
  const leadTimeMs = startsAt.getTime() - now;
  if (leadTimeMs < MIN_LEAD_TIME_MS) return PLAN_ERROR_TEXTS.too_soon;
  if (leadTimeMs > MAX_LEAD_DAYS * millisecondsInDay) return PLAN_ERROR_TEXTS.too_far;
  return undefined;
}

/** Returns the coming week, and `selectedDate` if it is later. */
export function buildDayChoices(selectedDate: string, now: number): Choice<string>[] {
  const dates = Array.from({ length: DAY_CHOICE_COUNT }, (_, index) => getDateAhead(now, index));
  return [...new Set([...dates, selectedDate])]
    .filter((date) => date >= getDateRange(now).minDate)
    .map((date) => ({
      value: date,
      label: formatPlanDay(parseJapanTime(date), now, dates.includes(date) ? 'EEE d' : undefined),
    }));
}

/** Returns the common times and `selectedTime`, without those that `date` rules out. */
export function buildTimeChoices(
  date: string,
  selectedTime: string | null,
  now: number,
): Choice<string>[] {
  return [...new Set(selectedTime ? [...COMMON_TIMES, selectedTime] : COMMON_TIMES)]
    .filter((time) => !findStartError(parseJapanTime(date, time), now))
    .sort()
    .map((time) => ({ value: time, label: time }));
}

/** Returns a warning if `date` is after the departure that a days-left chip shows. */
export function findLastDayWarning(
  date: string,
  { daysLeft, owner, now }: Pick<Profile, 'daysLeft'> & { owner: string; now: number },
): string | null {
  if (daysLeft === null || countJapanDays(now, parseJapanTime(date)) <= daysLeft) return null;
  const lastDay = formatJapanTime(now + daysLeft * millisecondsInDay, 'EEE d MMM');
  return `That’s after ${owner} last day, ${lastDay}.`;
}

function formatTime(hour: number, minute: number): string {
  return [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
}
