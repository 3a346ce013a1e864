import type { Coupon, InviteSummary, ProfileView, StationOption } from '@/store/api/generatedApi';
import { buildProfile, START_TIME } from '@test/factories';

export function buildStation(overrides: Partial<StationOption> = {}): StationOption {
  return {
    id: 'tokyo-shibuya',
    city: 'tokyo',
    name: 'Shibuya',
    nameJa: '渋谷',
    lines: ['JR Yamanote Line'],
    aliases: [],
    ...overrides,
  };
}

export function buildProfileView(overrides: Partial<ProfileView> = {}): ProfileView {
  return {
    profile: buildProfile(),
    canSwipe: true,
    incomingSwipeKind: null,
    ...overrides,
  };
}

export function buildCoupon(overrides: Partial<Coupon> = {}): Coupon {
  return {
    code: 'MATCHA5',
    kind: 'coupon',
    matchas: 5,
    trialDays: 0,
    isClaimable: true,
    enteredAt: START_TIME.toISOString(),
    claimedAt: null,
    ...overrides,
  };
}

export function buildInvite(overrides: Partial<InviteSummary> = {}): InviteSummary {
  return {
    code: 'K7MQ2XRD',
    url: 'https://ippuku.test/invite/K7MQ2XRD',
    completedInviteeCount: 0,
    trialDays: 7,
    ...overrides,
  };
}
