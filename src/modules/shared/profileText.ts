import type { IconName } from '@/components';
import { formatCount } from '@/services/text';
import type { City, DistanceBand, Gender, Profile, StayReason } from '@/store/api/generatedApi';

export const CITY_LABELS: Record<City, string> = { tokyo: 'Tokyo', osaka: 'Osaka', kyoto: 'Kyoto' };

export const GENDER_LABELS: Record<Gender, string> = {
  woman: 'Woman',
  man: 'Man',
  nonbinary: 'Non-binary',
};

export const REASON_LABELS: Record<StayReason, string> = {
  visiting: 'Visiting',
  working_holiday: 'Working holiday',
  studying: 'Studying',
  living: 'Living here',
};

export const REASON_ICONS: Record<StayReason, IconName> = {
  visiting: 'airplane',
  working_holiday: 'briefcase',
  studying: 'school',
  living: 'home',
};

const DISTANCE_LABELS: Record<DistanceBand, string> = {
  under_2_km: 'under 2 km',
  from_2_to_5_km: '2–5 km',
  from_5_to_10_km: '5–10 km',
  farther: 'farther',
};

export function formatDaysLeft(daysLeft: number): string {
  return `${formatCount(daysLeft, 'day')} left`;
}

/** Returns "Shimo-Kitazawa · 2–5 km". It names the city only if that is not `viewerCity`. */
export function formatLocation({ station, distanceBand }: Profile, viewerCity?: City): string {
  const cityName = CITY_LABELS[station.city];
  const city = station.city === viewerCity || station.name === cityName ? '' : `, ${cityName}`;
  return `${station.name}${city} · ${DISTANCE_LABELS[distanceBand]}`;
}
