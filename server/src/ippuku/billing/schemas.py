from datetime import datetime

from pydantic import Field

from ippuku.billing.models import EntitlementKind, ProductId, StoreName
from ippuku.core.schemas import Schema


class AccessPeriod(Schema):
    kind: EntitlementKind
    starts_at: datetime
    ends_at: datetime


class SubscriptionStatus(Schema):
    store: StoreName
    period_ends_at: datetime
    """The renewal date if `will_renew`, otherwise the end of the subscription."""
    will_renew: bool
    is_in_grace_period: bool
    """True while the store retries a failed payment."""


class UnlimitedAccess(Schema):
    kind: EntitlementKind
    """The kind of the period that is running now."""
    ends_at: datetime
    """The end of the last period, queued ones included."""
    subscription: SubscriptionStatus | None
    queued_periods: list[AccessPeriod]


class AllowanceStatus(Schema):
    daily_limit: int
    remaining_today: int
    bonus_balance: int
    resets_at: datetime
    access: UnlimitedAccess | None
    """Null for a free member."""


class PurchaseReceipt(Schema):
    store: StoreName
    product_id: ProductId
    token: str = Field(max_length=16_000, pattern=r"^[A-Za-z0-9_-][A-Za-z0-9._-]*$")
    """Apple's signed transaction, or Google's purchase token."""


class PurchaseVerification(Schema):
    is_active: bool
    """False for a genuine purchase that has run out or was refunded."""
    allowance: AllowanceStatus


class AppStoreNotification(Schema):
    signed_payload: str = Field(pattern=r"^[A-Za-z0-9._-]+$")
