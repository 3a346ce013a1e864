import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from ippuku.core.models import Base, UuidPrimaryKey


class EntitlementKind(StrEnum):
    WEEK = "week"
    MONTH = "month"
    MONTHLY_SUB = "monthly_sub"
    INVITE_TRIAL = "invite_trial"


class Allowance(Base):
    """One row for each member. `used` counts the free matchas spent on `date` in Japan."""

    __tablename__ = "allowances"
    __table_args__ = (CheckConstraint("used >= 0 AND bonus_balance >= 0", name="not_negative"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    date: Mapped[dt.date]
    used: Mapped[int] = mapped_column(default=0)
    bonus_balance: Mapped[int] = mapped_column(default=0)


class Entitlement(Base):
    __tablename__ = "entitlements"
    __table_args__ = (Index(None, "user_id", "ends_at"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[EntitlementKind]
    starts_at: Mapped[dt.datetime]
    ends_at: Mapped[dt.datetime]
    store_transaction_id: Mapped[str | None] = mapped_column(unique=True)
