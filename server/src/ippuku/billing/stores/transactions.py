"""A verified store transaction, in the same form for both stores."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from ippuku.billing.models import ProductId, StoreName


@dataclass(frozen=True)
class SubscriptionPeriod:
    expires_at: datetime
    """Includes any grace period."""
    will_renew: bool
    is_in_grace_period: bool = False


@dataclass(frozen=True, kw_only=True)
class StoreTransaction:
    store: StoreName
    transaction_id: str
    original_id: str
    product_id: ProductId
    quantity: int = 1
    account_id: UUID | None
    """The member whose id the app gave to the store at purchase."""
    purchased_at: datetime
    reported_at: datetime | None
    """When the store reported this state. None for a receipt, whose state can be stale."""
    period: SubscriptionPeriod | None = None
    is_refunded: bool | None = None
    """None if the report does not say."""
    replaced_original_id: str | None = None
    """The subscription that this one supersedes."""
    is_finished: bool = True
    """False until the store has been told that the purchase was delivered."""


class ReceiptVerifier(Protocol):
    async def verify_receipt(
        self, *, token: str, product_id: ProductId, now: datetime
    ) -> StoreTransaction:
        """Raise `ReceiptRejectedError`, `PurchasePendingError` or `StoreUnavailableError`."""

    async def finish_transaction(self, transaction: StoreTransaction) -> None: ...
