import { formatCount } from '@/services/text';
import type { Profile, StayReason } from '@/store/api/generatedApi';

const REASON_OPENERS: Record<StayReason, string> = {
  visiting: 'What’s been the best part of your trip so far?',
  working_holiday: 'How’s the working holiday going so far?',
  studying: 'What are you studying here?',
  living: 'What made you move to Japan?',
};

const SHARED_REASON_OPENERS: Record<StayReason, string> = {
  visiting: 'I’m visiting too! What’s been your best day so far?',
  working_holiday: 'I’m on a working holiday too! How’s yours going?',
  studying: 'I’m a student here too! What are you studying?',
  living: 'I live here too! What made you move?',
};

/** Returns three first messages: about the reason for the stay, the station and the days left. */
export function buildOpeners(me: Profile, other: Profile): string[] {
  const reasonOpeners = me.reason === other.reason ? SHARED_REASON_OPENERS : REASON_OPENERS;
  return [
    reasonOpeners[other.reason],
    buildStationOpener(me, other),
    buildDaysLeftOpener(me, other),
  ];
}

function buildStationOpener(me: Profile, other: Profile): string {
  return me.station.id === other.station.id
    ? `We’re both in ${other.station.name}! Found a favourite café yet?`
    : `I’m based in ${me.station.name}. What’s good around ${other.station.name}?`;
}

function buildDaysLeftOpener(me: Profile, other: Profile): string {
  if (other.daysLeft !== null) {
    return `${formatCount(other.daysLeft, 'day')} left! What’s still on your list?`;
  }
  if (me.daysLeft !== null) {
    return `I’ve got ${formatCount(me.daysLeft, 'day')} left. What shouldn’t I miss?`;
  }
  return 'Free for a matcha or a coffee this week?';
}
