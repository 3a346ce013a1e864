import type {
  AllowanceStatus,
  SubscriptionStatus,
  UnlimitedAccess,
} from '@/store/api/generatedApi';

export function buildAllowance(overrides: Partial<AllowanceStatus> = {}): AllowanceStatus {
  return {
    dailyLimit: 10,
    remainingToday: 10,
    bonusBalance: 0,
    resetsAt: '2027-01-11T15:00:00Z',
    access: null,
    ...overrides,
  };
}

export function buildAccess(overrides: Partial<UnlimitedAccess> = {}): UnlimitedAccess {
  return {
    kind: 'week',
    endsAt: '2027-01-18T03:00:00Z',
    subscription: null,
    queuedPeriods: [],
    ...overrides,
  };
}

export function buildSubscriptionAccess(overrides: Partial<SubscriptionStatus> = {}) {
  const periodEndsAt = '2027-02-11T03:00:00Z';
  return buildAccess({
    kind: 'monthly_sub',
    endsAt: periodEndsAt,
    subscription: {
      store: 'app_store',
      periodEndsAt,
      willRenew: true,
      isInGracePeriod: false,
      ...overrides,
    },
  });
}
