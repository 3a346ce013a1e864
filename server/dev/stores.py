"""Accepts the receipts of the app's fake `Billing`: `fake.<transaction id>.<account id>`."""

import re
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from ippuku.billing.errors import ReceiptRejectedError
from ippuku.billing.models import ProductId, StoreName
from ippuku.billing.stores import Stores
from ippuku.billing.stores.transactions import StoreTransaction, SubscriptionPeriod

TOKEN_PATTERN = re.compile(r"fake\.(?P<transaction_id>[\w-]+)\.(?P<account_id>[0-9a-f-]{36})")
SUBSCRIPTION_DURATION = timedelta(days=30)


@dataclass(frozen=True)
class FakeReceiptVerifier:
    store: StoreName

    async def verify_receipt(
        self, *, token: str, product_id: ProductId, now: datetime
    ) -> StoreTransaction:
        match = TOKEN_PATTERN.fullmatch(token)
        if match is None:
            raise ReceiptRejectedError("token is not a receipt of the fake store")
        period = SubscriptionPeriod(now + SUBSCRIPTION_DURATION, will_renew=True)
        return StoreTransaction(
            store=self.store,
            transaction_id=match["transaction_id"],
            original_id=match["transaction_id"],
            product_id=product_id,
            account_id=UUID(match["account_id"]),
            purchased_at=now,
            reported_at=None,
            period=period if product_id == ProductId.MONTHLY_SUB else None,
        )

    async def finish_transaction(self, transaction: StoreTransaction) -> None:
        pass


def create_fake_stores() -> Stores:
    return Stores({store: FakeReceiptVerifier(store) for store in StoreName})
