/** The rules and conversions that setup and Edit profile share. */
import { array, object, string } from 'yup';

import { CODE_ERROR_TEXTS } from '@/modules/codes/codeText';
import { type ErrorTexts, getFieldErrors } from '@/modules/shared/errorText';
import { createTextSchema } from '@/modules/shared/validation';
import { getJapanDate } from '@/services/japanTime';
import type { Me, Profile, ProfileInput } from '@/store/api/generatedApi';
import { MAX_LENGTHS } from '@/store/api/generatedLimits';
import type { ProfileDraft } from '@/store/setup/slice';

export type ProfileField = keyof ProfileDraft;
export type ProfileErrors = Partial<Record<ProfileField, string>>;

export const PROFILE_LIMITS = MAX_LENGTHS.ProfileInput;

export const PROFILE_SCHEMA = object({
  firstName: createTextSchema({
    maxLength: PROFILE_LIMITS.firstName,
    requiredText: 'Tell us what to call you.',
  }),
  gender: string().required('Choose the one that fits best.'),
  photos: array().min(1, 'Add at least one photo.'),
  reason: string().required('Choose what brings you to Japan.'),
  station: object().required('Pick your station from the list.'),
  bio: createTextSchema({ maxLength: PROFILE_LIMITS.bio }),
});

const ERROR_TEXTS: ErrorTexts = {
  ...CODE_ERROR_TEXTS,
  date_in_past: 'That date has passed. Choose a new one, or clear it.',
  date_too_far: 'That’s a long way off. You can leave the date empty.',
  unknown_station: 'We no longer list that station. Please pick another.',
  unknown_photo: 'These photos are no longer all available. Remove them and add them again.',
};

/** Returns the server's refusals under the draft's field names. */
export function getProfileErrors(error: unknown): ProfileErrors {
  const { photoIds, stationId, ...errors } = getFieldErrors(error, ERROR_TEXTS);
  return {
    ...errors,
    ...(photoIds && { photos: photoIds }),
    ...(stationId && { station: stationId }),
  };
}

export function buildProfileDraft(profile: Profile, { departureDate }: Me): ProfileDraft {
  const { firstName, gender, photos, reason, station, bio } = profile;
  return { firstName, gender, photos, reason, departureDate, station, bio, code: '' };
}

/** `draft` must satisfy `PROFILE_SCHEMA`. */
export function buildProfileInput(draft: ProfileDraft): ProfileInput {
  const { firstName, gender, photos, reason, departureDate, station, bio } = draft;
  if (!gender || !reason || !station) throw new Error('draft lacks a gender, reason or station');
  const photoIds = photos.map((photo) => photo.id);
  return { firstName, gender, reason, departureDate, bio, photoIds, stationId: station.id };
}

export function isPastDate(date: string | null, now: number): boolean {
  return date !== null && date < getJapanDate(now);
}
