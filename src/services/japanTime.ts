/**
 * Dates and times in Japan, whatever the phone's time zone.
 *
 * Japan time is a fixed UTC+9. Named zones are avoided because Hermes has rejected valid ones.
 */
import { UTCDate } from '@date-fns/utc';
import { addHours } from 'date-fns/addHours';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

const JAPAN_OFFSET_HOURS = 9;

/** An ISO 8601 timestamp, epoch milliseconds or a `Date`. */
export type Instant = string | number | Date;

function convertToJapanClock(instant: Instant): UTCDate {
  return addHours(new UTCDate(instant), JAPAN_OFFSET_HOURS);
}

/** Formats `instant` with a date-fns `pattern`, such as "EEE HH:mm". */
export function formatJapanTime(instant: Instant, pattern: string): string {
  return format(convertToJapanClock(instant), pattern);
}

/** Returns the calendar date as "yyyy-MM-dd", the API's date format. */
export function getJapanDate(instant: Instant): string {
  return formatJapanTime(instant, 'yyyy-MM-dd');
}

/** Returns the instant of `date` ("yyyy-MM-dd") at `time` ("HH:mm") in Japan. */
export function parseJapanTime(date: string, time = '00:00'): Date {
  return new Date(`${date}T${time}:00+09:00`);
}

/** Returns 0 on the same date in Japan, 1 if `to` is on the next date, -1 on the previous one. */
export function countJapanDays(from: Instant, to: Instant): number {
  return differenceInCalendarDays(convertToJapanClock(to), convertToJapanClock(from));
}
