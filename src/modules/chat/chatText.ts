import { daysInWeek, millisecondsInMinute } from 'date-fns/constants';

import { countJapanDays, formatJapanTime, type Instant } from '@/services/japanTime';
import type { MatchDetails } from '@/store/api/generatedApi';

/** How often the texts that depend on the current time are refreshed. */
export const CLOCK_INTERVAL_MS = 30_000;

const MAX_UNREAD_COUNT = 99;

export function getOtherName(match: MatchDetails): string {
  return match.otherProfile?.firstName ?? 'Deleted member';
}

export function formatUnreadCount(count: number): string {
  return count > MAX_UNREAD_COUNT ? `${MAX_UNREAD_COUNT}+` : String(count);
}

/** Returns "Now", "2 min", "1 h", "Fri" or "3 Jan". */
export function formatActivityTime(instant: string, now: number): string {
  const minutes = Math.floor((now - Date.parse(instant)) / millisecondsInMinute);
  if (minutes < 1) return 'Now';
  if (minutes < 60) return `${minutes} min`;
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)} h`;
  return formatJapanTime(instant, countJapanDays(instant, now) < daysInWeek ? 'EEE' : 'd MMM');
}

/** Returns "Today", "Yesterday", "Friday" or "Sun 3 Jan". */
export function formatDay(instant: Instant, now: number): string {
  const dayCount = countJapanDays(instant, now);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return formatJapanTime(instant, dayCount < daysInWeek ? 'EEEE' : 'EEE d MMM');
}

export function formatClockTime(instant: Instant): string {
  return formatJapanTime(instant, 'HH:mm');
}

export function formatPreview(match: MatchDetails): string {
  const { lastMessage, latestPlan, otherUserId } = match;
  if (lastMessage) {
    const prefix = lastMessage.senderId === otherUserId ? '' : 'You: ';
    return prefix + lastMessage.body.replace(/\s+/g, ' ');
  }
  if (!latestPlan) return 'No messages';
  return `${latestPlan.proposerId === otherUserId ? 'Suggested' : 'You suggested'} ${latestPlan.placeName}`;
}
