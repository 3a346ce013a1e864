"""Descriptions of the rows to seed. e2e/support/specs.ts declares the same fields."""

from datetime import date, datetime
from uuid import UUID

from pydantic import ConfigDict

from ippuku.billing.models import EntitlementKind
from ippuku.codes.models import CodeKind
from ippuku.core.schemas import Schema
from ippuku.deck.models import SwipeKind
from ippuku.matches.models import MatchState
from ippuku.plans.models import Drink, PlanState
from ippuku.safety.models import ReportReason
from ippuku.users.models import Gender, GenderFilter, StayReason, UserStatus


class Spec(Schema):
    model_config = ConfigDict(extra="forbid")


class AccountSpec(Spec):
    """An account that has signed in but has no profile."""

    email: str | None = None
    birth_date: date | None = None
    status: UserStatus = UserStatus.ACTIVE


class MemberSpec(Spec):
    """A field that is None takes its value from the persona."""

    first_name: str | None = None
    email: str | None = None
    age: int | None = None
    gender: Gender | None = None
    reason: StayReason | None = None
    bio: str | None = None
    photo_count: int | None = None
    station_id: str = "tokyo-shibuya"
    days_left: int | None = None
    status: UserStatus = UserStatus.ACTIVE
    gender_filter: GenderFilter = GenderFilter.EVERYONE
    is_visible_to_same_gender_only: bool = False
    is_paused: bool = False


class SwipeSpec(Spec):
    from_id: UUID
    to_id: UUID
    kind: SwipeKind
    minutes_ago: int = 0


class MatchSpec(Spec):
    member_ids: tuple[UUID, UUID]
    state: MatchState = MatchState.ACTIVE
    minutes_ago: int = 0


class MessageSpec(Spec):
    match_id: UUID
    sender_id: UUID
    body: str
    is_read: bool = True
    minutes_ago: int = 0


class PlanSpec(Spec):
    match_id: UUID
    proposer_id: UUID
    starts_at: datetime | None = None
    """Defaults to 15:00 tomorrow in Japan."""
    place_text: str | None = None
    """Defaults to the place nearest the proposer's station."""
    drink: Drink = Drink.MATCHA
    state: PlanState = PlanState.PROPOSED
    minutes_ago: int = 0


class AllowanceSpec(Spec):
    member_id: UUID
    used: int = 0
    bonus_balance: int = 0


class EntitlementSpec(Spec):
    member_id: UUID
    kind: EntitlementKind = EntitlementKind.WEEK


class CodeSpec(Spec):
    code: str
    kind: CodeKind = CodeKind.COUPON
    matchas: int = 5
    issuer_name: str = "Kissa Komorebi"
    max_uses: int | None = None
    expires_at: datetime | None = None


class RedemptionSpec(Spec):
    member_id: UUID
    code: str


class ReportSpec(Spec):
    reporter_id: UUID
    target_id: UUID
    reason: ReportReason = ReportReason.HARASSMENT
    note: str | None = None
    minutes_ago: int = 0
