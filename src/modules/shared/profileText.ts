import type { IconName } from '@/components';
import { formatCount } from '@/services/text';
import type {
  City,
  DistanceBand,
  Gender,
  Profile,
  StationSummary,
  StayReason,
} from '@/store/api/generatedApi';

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

export const DISTANCE_LABELS: Record<DistanceBand, string> = {
  under_2_km: 'under 2 km',
  from_2_to_5_km: '2–5 km',
  from_5_to_10_km: '5–10 km',
  farther: 'farther',
};

export function formatDaysLeft(daysLeft: number): string {
  return `${formatCount(daysLeft, 'day')} left`;
}

/** Returns "Namba, Osaka". It names the city only if that is not `viewerCity`. */
export function formatStationName({ name, city }: StationSummary, viewerCity?: City): string {
  return city === viewerCity || name === CITY_LABELS[city] ? name : `${name}, ${CITY_LABELS[city]}`;
}

/** Returns "Shimo-Kitazawa · 2–5 km". */
export function formatLocation({ station, distanceBand }: Profile, viewerCity?: City): string {
  return `${formatStationName(station, viewerCity)} · ${DISTANCE_LABELS[distanceBand]}`;
}
