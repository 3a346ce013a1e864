/** The bodies of the control routes. server/dev/seed/specs.py holds their defaults. */
import type {
  CodeKind,
  Drink,
  EntitlementKind,
  Gender,
  GenderFilter,
  PlanState,
  ReportReason,
  StayReason,
} from '@/store/api/generatedApi';

type UserStatus = 'active' | 'suspended' | 'banned';

export interface Backdated {
  minutesAgo?: number;
}

export interface AccountSpec {
  email?: string;
  /** Leave it out for an account that has not passed the age gate. */
  birthDate?: string;
  status?: UserStatus;
}

export interface MemberSpec {
  /** A name in server/dev/seed/members.json brings that persona's portraits, age, gender and bio. */
  firstName?: string;
  email?: string;
  age?: number;
  gender?: Gender;
  reason?: StayReason;
  bio?: string;
  photoCount?: number;
  stationId?: string;
  /** Days from today in Japan to the departure date. It can be negative. */
  daysLeft?: number;
  status?: UserStatus;
  genderFilter?: GenderFilter;
  isVisibleToSameGenderOnly?: boolean;
  isPaused?: boolean;
}

export interface MatchSpec extends Backdated {
  state?: 'active' | 'closed';
}

export interface MessageSpec extends Backdated {
  isRead?: boolean;
}

export interface PlanSpec extends Backdated {
  startsAt?: Date;
  placeText?: string;
  drink?: Drink;
  state?: PlanState;
}

export interface AllowanceSpec {
  used?: number;
  bonusBalance?: number;
}

export interface EntitlementSpec {
  kind?: EntitlementKind;
}

export interface CodeSpec {
  code: string;
  kind?: CodeKind;
  matchas?: number;
  issuerName?: string;
  maxUses?: number;
  expiresAt?: Date;
}

export interface ReportSpec extends Backdated {
  reason?: ReportReason;
  note?: string;
}
