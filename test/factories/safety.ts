import type { BlockedUser, PastChat, WarningNotice } from '@/store/api/generatedApi';

export function buildBlockedUser(overrides: Partial<BlockedUser> = {}): BlockedUser {
  return {
    userId: 'user-noah',
    firstName: 'Noah',
    blockedAt: '2027-01-09T03:00:00Z',
    ...overrides,
  };
}

export function buildPastChat(overrides: Partial<PastChat> = {}): PastChat {
  return {
    userId: 'user-noah',
    firstName: 'Noah',
    matchedAt: '2027-01-08T16:00:00Z',
    ...overrides,
  };
}

export function buildWarning(overrides: Partial<WarningNotice> = {}): WarningNotice {
  return { id: 'warning-1', reason: 'spam', createdAt: '2027-01-10T03:00:00Z', ...overrides };
}
