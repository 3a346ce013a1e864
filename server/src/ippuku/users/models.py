from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, desc, false, text, true
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ippuku.core.models import Base, UuidPrimaryKey
from ippuku.locations.models import Station
from ippuku.photos.models import PhotoReference


class Gender(StrEnum):
    WOMAN = "woman"
    MAN = "man"
    NONBINARY = "nonbinary"


class StayReason(StrEnum):
    VISITING = "visiting"
    WORKING_HOLIDAY = "working_holiday"
    STUDYING = "studying"
    LIVING = "living"


class GenderFilter(StrEnum):
    EVERYONE = "everyone"
    SAME = "same"


class UserStatus(StrEnum):
    ACTIVE = "active"
    SUSPENDED = "suspended"
    BANNED = "banned"
    UNDERAGE = "underage"
    DELETED = "deleted"


DECK_INDEX_CONDITION = text("status = 'active' AND profile_complete AND NOT is_paused")


class User(Base):
    """A member. Profile columns are null before setup and in the tombstone after deletion."""

    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint(
            "NOT profile_complete OR (birth_date IS NOT NULL AND first_name IS NOT NULL"
            " AND gender IS NOT NULL AND reason IS NOT NULL AND station_id IS NOT NULL)",
            name="complete_profile",
        ),
        Index(
            "ix_users_deck",
            "station_id",
            desc("last_active_date"),
            "id",
            postgresql_where=DECK_INDEX_CONDITION,
        ),
        Index(
            "ix_users_deck_by_gender",
            "gender",
            "station_id",
            desc("last_active_date"),
            "id",
            postgresql_where=DECK_INDEX_CONDITION,
        ),
        Index("ix_users_first_name", text("lower(first_name)"), "id"),
        Index(
            "ix_users_sanctioned", "id", postgresql_where=text("status IN ('suspended', 'banned')")
        ),
    )

    id: Mapped[UuidPrimaryKey]
    subject_hash: Mapped[bytes | None] = mapped_column(unique=True)
    """Keyed hash of the sign-in subject. A tombstone holds it until the person joins again."""
    email: Mapped[str | None] = mapped_column(index=True)
    email_hash: Mapped[bytes | None] = mapped_column(index=True)
    """Keyed hash of `email`. It outlives deletion, and links Apple and email accounts."""
    apple_refresh_token: Mapped[str | None]

    status: Mapped[UserStatus] = mapped_column(default=UserStatus.ACTIVE)
    retained_status: Mapped[UserStatus | None]
    """On a tombstone, the status that the person gets if they join again."""
    successor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    """On a tombstone, the person's latest account if they joined again."""
    is_suspended_by_moderator: Mapped[bool] = mapped_column(server_default=false())
    """False for the automatic suspension that an open underage report causes."""

    birth_date: Mapped[date | None]
    first_name: Mapped[str | None]
    gender: Mapped[Gender | None]
    reason: Mapped[StayReason | None]
    departure_date: Mapped[date | None]
    bio: Mapped[str] = mapped_column(server_default="")
    photos: Mapped[list[PhotoReference]] = mapped_column(JSONB, server_default="[]")
    station_id: Mapped[str | None] = mapped_column(ForeignKey("stations.id"))
    """The home station, which also determines the member's city."""
    profile_complete: Mapped[bool] = mapped_column(server_default=false())
    tutorial_seen: Mapped[bool] = mapped_column(server_default=false())

    gender_filter: Mapped[GenderFilter] = mapped_column(default=GenderFilter.EVERYONE)
    is_visible_to_same_gender_only: Mapped[bool] = mapped_column(server_default=false())
    is_paused: Mapped[bool] = mapped_column(server_default=false())
    plan_emails_enabled: Mapped[bool] = mapped_column(server_default=true())

    last_active_date: Mapped[date]
    created_at: Mapped[datetime]

    station: Mapped[Station | None] = relationship(lazy="raise")
