from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ippuku.core.models import Base


class CodeKind(StrEnum):
    COUPON = "coupon"
    REFERRAL = "referral"


class Code(Base):
    """A member's invite code if it has an owner, otherwise a code that staff issued."""

    __tablename__ = "codes"

    code: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[CodeKind]
    matchas: Mapped[int]
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), unique=True)
    max_uses: Mapped[int | None]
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
