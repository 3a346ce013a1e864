import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ippuku.core.models import Base, UuidPrimaryKey


class EntitlementKind(StrEnum):
    WEEK = "week"
    MONTH = "month"
    MONTHLY_SUB = "monthly_sub"
    INVITE_TRIAL = "invite_trial"


class ProductId(StrEnum):
    """The product identifiers, which are the same in both stores."""

    MATCHA_PACK = "matcha_pack"
    WEEK = "week_unlimited"
    MONTH = "month_unlimited"
    MONTHLY_SUB = "monthly_subscription"


class StoreName(StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


class Allowance(Base):
    """One row for each member. `used` counts the free matchas spent on `date` in Japan."""

    __tablename__ = "allowances"
    __table_args__ = (CheckConstraint("used >= 0 AND bonus_balance >= 0", name="not_negative"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    date: Mapped[dt.date]
    used: Mapped[int] = mapped_column(default=0)
    bonus_balance: Mapped[int] = mapped_column(default=0)


class Purchase(Base):
    """One store transaction. Each renewal of a subscription is a transaction of its own."""

    __tablename__ = "purchases"
    __table_args__ = (
        Index(
            "ix_purchases_google_play_subscriptions",
            "expires_at",
            postgresql_where=text("store = 'google_play' AND expires_at IS NOT NULL"),
        ),
        Index("ix_purchases_unfinished", "reported_at", postgresql_where=text("NOT is_finished")),
    )

    transaction_id: Mapped[str] = mapped_column(primary_key=True)
    """Apple's numeric `transactionId` or Google's "GPA." order id, which cannot collide."""
    original_id: Mapped[str] = mapped_column(index=True)
    """What renewals share: Apple's `originalTransactionId` or Google's purchase token."""
    store: Mapped[StoreName]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    product_id: Mapped[ProductId]
    quantity: Mapped[int]
    purchased_at: Mapped[dt.datetime]
    reported_at: Mapped[dt.datetime]
    """When the store reported the stored state. An older report is ignored."""
    is_finished: Mapped[bool] = mapped_column(default=True)
    """False until Google Play reports the purchase as acknowledged or consumed."""

    expires_at: Mapped[dt.datetime | None]
    """The end of a subscription's period, including any grace period."""
    will_renew: Mapped[bool] = mapped_column(default=False)
    is_in_grace_period: Mapped[bool] = mapped_column(default=False)
    is_replaced: Mapped[bool] = mapped_column(default=False)
    """Google still reports a subscription as live after a new one has superseded it."""

    is_refunded: Mapped[bool] = mapped_column(default=False)
    withheld_matcha_count: Mapped[int] = mapped_column(default=0)
    withheld_duration: Mapped[dt.timedelta] = mapped_column(default=dt.timedelta(0))
    """The withheld columns hold what a refund took back, or a deleted account never received."""


class Entitlement(Base):
    """A period of unlimited access."""

    __tablename__ = "entitlements"
    __table_args__ = (Index(None, "user_id", "ends_at"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[EntitlementKind]
    starts_at: Mapped[dt.datetime]
    ends_at: Mapped[dt.datetime]
    store_transaction_id: Mapped[str | None] = mapped_column(
        ForeignKey("purchases.transaction_id"), unique=True
    )

    purchase: Mapped[Purchase | None] = relationship(lazy="raise")
