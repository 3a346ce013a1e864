from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ippuku.core.models import Base


class CodeKind(StrEnum):
    COUPON = "coupon"
    REFERRAL = "referral"


class Code(Base):
    """A member's invite code if it has an owner, otherwise a code that staff issued."""

    __tablename__ = "codes"
    __table_args__ = (
        CheckConstraint("entered_count <= max_uses", name="max_uses"),
        Index("ix_codes_staff", "created_at", "code", postgresql_where=text("owner_id IS NULL")),
    )

    code: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[CodeKind]
    matchas: Mapped[int]
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), unique=True)
    issuer_name: Mapped[str | None]
    """The café or creator that staff gave the code to."""
    max_uses: Mapped[int | None]
    entered_count: Mapped[int] = mapped_column(server_default="0")
    claimed_count: Mapped[int] = mapped_column(server_default="0")
    expires_at: Mapped[datetime | None]
    disabled_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class Redemption(Base):
    """The one code that a member joined with."""

    __tablename__ = "redemptions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    code: Mapped[str] = mapped_column(ForeignKey("codes.code"), index=True)
    entered_at: Mapped[datetime]
    claimed_at: Mapped[datetime | None]
    rewarded_at: Mapped[datetime | None]
