import type { Me, Profile, ProfilePhoto } from '@/store/api/generatedApi';

/** Noon on Monday 11 January 2027 in Japan. */
export const START_TIME = new Date('2027-01-11T03:00:00Z');

export const MY_USER_ID = 'user-tom';

export function buildPhoto(id = 'photo-1'): ProfilePhoto {
  return {
    id,
    cardUrl: `/photos/${id}/card`,
    thumbnailUrl: `/photos/${id}/thumbnail`,
    blurhash: 'L6PZfSi_.AyE_3t7t7R**0o#DgR4',
  };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  const firstName = overrides.firstName ?? 'Amara';
  const slug = firstName.toLowerCase();
  return {
    id: `user-${slug}`,
    firstName,
    age: 26,
    gender: 'woman',
    reason: 'visiting',
    bio: 'Here for record shops and tiny kissaten.',
    photos: [buildPhoto(`photo-${slug}`)],
    station: { id: 'tokyo-shibuya', name: 'Shibuya', city: 'tokyo' },
    distanceBand: 'under_2_km',
    daysLeft: null,
    ...overrides,
  };
}

export function buildMe(overrides: Partial<Me> = {}): Me {
  return {
    id: MY_USER_ID,
    email: 'tom@example.com',
    birthDate: '1998-06-15',
    departureDate: null,
    profile: buildProfile({ firstName: 'Tom', age: 28, gender: 'man', reason: 'working_holiday' }),
    genderFilter: 'everyone',
    isVisibleToSameGenderOnly: false,
    isPaused: false,
    planEmailsEnabled: true,
    ...overrides,
  };
}
