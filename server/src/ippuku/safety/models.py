from datetime import datetime
from enum import StrEnum
from typing import TypedDict
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ippuku.core.models import Base, UuidPrimaryKey
from ippuku.matches.models import Match
from ippuku.photos.models import PhotoReference
from ippuku.users.models import User


class ReportReason(StrEnum):
    FAKE = "fake"
    HARASSMENT = "harassment"
    UNDERAGE = "underage"
    SPAM = "spam"
    OTHER = "other"


class ReportState(StrEnum):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class ReportAction(StrEnum):
    NONE = "none"
    WARN = "warn"
    SUSPEND = "suspend"
    BAN = "ban"


class ProfileSnapshot(TypedDict):
    """A profile as staff see it. A deleted account has no values."""

    first_name: str | None
    age: int | None
    gender: str | None
    reason: str | None
    station_name: str | None
    bio: str
    photos: list[PhotoReference]


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (
        CheckConstraint("blocker_id <> blocked_id", name="different_users"),
        Index(None, "blocker_id", "created_at"),
    )

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    """Moves to the new account when a deleted member joins again."""
    displayed_user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id"),
        default=lambda context: context.get_current_parameters()["blocked_id"],
    )
    """The account that the blocker saw. It never moves, so their list reveals no new profile."""
    created_at: Mapped[datetime]


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        Index(None, "state", "created_at", "id"),
        Index(None, "state", "reason", "created_at", "id"),
        Index(None, "reporter_id", "created_at"),
        Index(None, "target_id", "created_at"),
        Index(
            "ix_reports_open_photo_ids",
            "photo_ids",
            postgresql_using="gin",
            postgresql_where=text("state = 'open'"),
        ),
        Index(
            "uq_reports_underage",
            "reporter_id",
            "target_id",
            unique=True,
            postgresql_where=text("reason = 'underage'"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    target_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    match_id: Mapped[UUID | None] = mapped_column(ForeignKey("matches.id"))
    reason: Mapped[ReportReason]
    note: Mapped[str | None]
    profile_snapshot: Mapped[ProfileSnapshot] = mapped_column(JSONB)
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    """The target's photos at the time of the report, which are retained while it is open."""
    state: Mapped[ReportState] = mapped_column(default=ReportState.OPEN)
    action: Mapped[ReportAction | None]
    reviewer_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff_members.id"))
    reviewed_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    reporter: Mapped[User] = relationship(foreign_keys=reporter_id, lazy="raise")
    target: Mapped[User] = relationship(foreign_keys=target_id, lazy="raise")
    match: Mapped[Match | None] = relationship(lazy="raise")


class AccountWarning(Base):
    __tablename__ = "account_warnings"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    reason: Mapped[ReportReason]
    created_at: Mapped[datetime]
    acknowledged_at: Mapped[datetime | None]
