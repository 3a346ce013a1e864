"""Fetches Google Play's renewals, expiries and refunds, and finishes granted purchases."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import func, select

from ippuku.billing.errors import PurchasePendingError, ReceiptRejectedError
from ippuku.billing.models import ProductId, Purchase, StoreName
from ippuku.billing.purchases import record_transaction, refund_transaction
from ippuku.billing.stores.google_play import GooglePlay
from ippuku.billing.stores.transactions import StoreTransaction
from ippuku.core.database import SessionFactory, open_transaction

# Google answers 410 for a subscription that expired over 60 days ago.
MAX_LAPSE_DURATION = timedelta(days=60)
# Google refunds a purchase that is neither acknowledged nor consumed within 3 days.
MAX_UNFINISHED_DURATION = timedelta(days=3)
REFRESH_INTERVAL = timedelta(days=1)


@dataclass(frozen=True)
class SyncSummary:
    subscription_count: int
    refund_count: int


async def sync_google_play(
    session_factory: SessionFactory, *, google_play: GooglePlay, now: datetime
) -> SyncSummary:
    """Commit each purchase separately, so that an outage keeps the progress made before it."""
    subscription_count = refund_count = 0
    for token in await list_due_subscription_tokens(session_factory, now=now):
        if await refresh_purchase(
            session_factory, google_play, token=token, product_id=ProductId.MONTHLY_SUB, now=now
        ):
            subscription_count += 1

    async for transaction_id in google_play.list_voided_transaction_ids():
        async with open_transaction(session_factory) as session:
            if await refund_transaction(session, transaction_id=transaction_id, now=now):
                refund_count += 1

    for purchase in await list_unfinished_purchases(session_factory, now=now):
        transaction = await refresh_purchase(
            session_factory,
            google_play,
            token=purchase.original_id,
            product_id=purchase.product_id,
            now=now,
        )
        if transaction and not transaction.is_finished:
            await google_play.finish_transaction(transaction)
    return SyncSummary(subscription_count, refund_count)


async def refresh_purchase(
    session_factory: SessionFactory,
    google_play: GooglePlay,
    *,
    token: str,
    product_id: ProductId,
    now: datetime,
) -> StoreTransaction | None:
    """Store the state that Google reports. Without a payment, the stored dates are kept."""
    try:
        transaction = await google_play.verify_receipt(token=token, product_id=product_id, now=now)
    except (ReceiptRejectedError, PurchasePendingError):
        return None
    async with open_transaction(session_factory) as session:
        await record_transaction(session, transaction=transaction, now=now)
    return transaction


async def list_unfinished_purchases(
    session_factory: SessionFactory, *, now: datetime
) -> list[Purchase]:
    async with session_factory() as session:
        purchases = await session.scalars(
            select(Purchase).where(
                ~Purchase.is_finished,
                ~Purchase.is_refunded,
                Purchase.reported_at > now - MAX_UNFINISHED_DURATION,
            )
        )
        return list(purchases)


async def list_due_subscription_tokens(
    session_factory: SessionFactory, *, now: datetime
) -> list[str]:
    """Select a subscription on every run around its renewal date, and otherwise once a day."""
    is_near_renewal = func.max(Purchase.expires_at).between(
        now - REFRESH_INTERVAL, now + REFRESH_INTERVAL
    )
    is_stale = func.max(Purchase.reported_at) <= now - REFRESH_INTERVAL
    async with session_factory() as session:
        tokens = await session.scalars(
            select(Purchase.original_id)
            .where(
                Purchase.store == StoreName.GOOGLE_PLAY,
                Purchase.expires_at > now - MAX_LAPSE_DURATION,
                ~Purchase.is_replaced,
            )
            .group_by(Purchase.original_id)
            .having(is_near_renewal | is_stale)
        )
        return list(tokens)
