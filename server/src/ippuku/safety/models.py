from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from ippuku.core.models import Base, UuidPrimaryKey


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


class Block(Base):
    __tablename__ = "blocks"

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    created_at: Mapped[datetime]


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (Index(None, "state", "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    target_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    match_id: Mapped[UUID | None] = mapped_column(ForeignKey("matches.id"))
    reason: Mapped[ReportReason]
    note: Mapped[str | None]
    profile_snapshot: Mapped[dict[str, Any]] = mapped_column(JSONB)
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    """The target's photos at the time of the report, which are retained while it is open."""
    state: Mapped[ReportState] = mapped_column(default=ReportState.OPEN)
    action: Mapped[ReportAction | None]
    reviewer_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff_members.id"))
    reviewed_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class AccountWarning(Base):
    __tablename__ = "account_warnings"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    reason: Mapped[ReportReason]
    created_at: Mapped[datetime]
    acknowledged_at: Mapped[datetime | None]
