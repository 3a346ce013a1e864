from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ippuku.core.models import Base, UuidPrimaryKey


class AuditAction(StrEnum):
    DISMISS = "dismiss"
    WARN = "warn"
    SUSPEND = "suspend"
    BAN = "ban"
    REINSTATE = "reinstate"
    REMOVE_PHOTO = "remove_photo"
    CREATE_CODE = "create_code"
    DISABLE_CODE = "disable_code"
    ADD_PLACE = "add_place"
    EDIT_PLACE = "edit_place"
    HIDE_PLACE = "hide_place"
    SHOW_PLACE = "show_place"


class StaffMember(Base):
    __tablename__ = "staff_members"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    removed_at: Mapped[datetime | None]
    """The row outlives the removal because the audit log refers to it."""


class StaffSession(Base):
    __tablename__ = "staff_sessions"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    staff_id: Mapped[UUID] = mapped_column(ForeignKey("staff_members.id"), index=True)
    expires_at: Mapped[datetime]


class AuditEntry(Base):
    """A trigger rejects every update and deletion of these rows."""

    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "action", "id"),
        Index(None, "staff_id", "id"),
        Index(None, "subject_id", "id"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    staff_id: Mapped[UUID] = mapped_column(ForeignKey("staff_members.id"))
    action: Mapped[AuditAction]
    subject_id: Mapped[str]
    """Id of the member, code or place that `action` applied to."""
    report_id: Mapped[UUID | None] = mapped_column(ForeignKey("reports.id"), index=True)
    note: Mapped[str]
    created_at: Mapped[datetime]

    staff: Mapped[StaffMember] = relationship(lazy="raise")
