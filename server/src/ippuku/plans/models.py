from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ippuku.core.models import Base, UuidPrimaryKey
from ippuku.locations.models import PlaceKind


class Drink(StrEnum):
    MATCHA = "matcha"
    COFFEE = "coffee"
    ANYTHING = "anything"


class PlanState(StrEnum):
    PROPOSED = "proposed"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


class Plan(Base):
    """A meeting. It copies its place, because staff can later edit or hide the original."""

    __tablename__ = "plans"
    __table_args__ = (
        Index(None, "match_id", "serial_number"),
        Index(
            "uq_plans_open_proposal",
            "match_id",
            unique=True,
            postgresql_where=text("state = 'proposed'"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    serial_number: Mapped[int] = mapped_column(BigInteger, Identity())
    """Assigned under the match row lock, so it orders the plans of one match."""
    match_id: Mapped[UUID] = mapped_column(ForeignKey("matches.id"))
    proposer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    after_sequence: Mapped[int]
    """Sequence number of the message that the plan card follows in the thread, or 0."""
    place_id: Mapped[str | None] = mapped_column(ForeignKey("places.id"))
    """Null if `place_name` is free text. The other `place_` columns are then null too."""
    place_name: Mapped[str]
    place_name_ja: Mapped[str | None]
    place_kind: Mapped[PlaceKind | None]
    place_station_id: Mapped[str | None]
    place_station_name: Mapped[str | None]
    place_walking_minutes: Mapped[int | None]
    place_lat: Mapped[float | None]
    place_lng: Mapped[float | None]
    starts_at: Mapped[datetime]
    drink: Mapped[Drink]
    state: Mapped[PlanState] = mapped_column(default=PlanState.PROPOSED)
    """Stays `proposed` after `starts_at` until the next write. Read it through `get_state`."""
    created_at: Mapped[datetime]

    def get_state(self, now: datetime) -> PlanState:
        is_expired = self.state == PlanState.PROPOSED and self.starts_at <= now
        return PlanState.EXPIRED if is_expired else self.state


class PlanNotice(Base):
    """Tells one member that an accepted plan is off, when its chat can no longer show that."""

    __tablename__ = "plan_notices"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    plan_id: Mapped[UUID] = mapped_column(ForeignKey("plans.id"), primary_key=True)
