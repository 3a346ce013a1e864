import type { MeetingPlace, PlanAgenda, PlanDetails } from '@/store/api/generatedApi';

import { buildPhoto, START_TIME } from '.';

export function buildPlace(overrides: Partial<MeetingPlace> = {}): MeetingPlace {
  return {
    id: `place-${overrides.name ?? 'hoshino'}`,
    name: 'Hoshino Coffee',
    nameJa: null,
    kind: 'cafe',
    lat: 35.6596,
    lng: 139.6989,
    stationId: 'tokyo-shibuya',
    stationName: 'Shibuya',
    walkingMinutes: 2,
    ...overrides,
  };
}

/** Amara's proposal for 15:00 on Saturday 16 January in Japan. */
export function buildPlan(overrides: Partial<PlanDetails> = {}): PlanDetails {
  return {
    id: 'plan-1',
    matchId: 'match-amara',
    proposerId: 'user-amara',
    afterSequence: 0,
    placeName: 'Hoshino Coffee',
    place: buildPlace(),
    startsAt: '2027-01-16T06:00:00Z',
    drink: 'matcha',
    state: 'proposed',
    createdAt: START_TIME.toISOString(),
    ...overrides,
  };
}

export function buildAgenda(acceptedPlans: PlanDetails[] = []): PlanAgenda {
  return {
    upcomingPlans: acceptedPlans.map((plan) => ({
      plan,
      otherFirstName: 'Amara',
      otherPhoto: buildPhoto(),
    })),
    notices: [],
  };
}
