"""Records verified store transactions, each once and for one account."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.billing.benefits import (
    grant_benefit,
    has_live_access,
    transfer_benefit,
    withdraw_benefit,
    withhold_full_benefit,
)
from ippuku.billing.errors import PurchaseOwnerError, ReceiptRejectedError
from ippuku.billing.locks import lock_purchase
from ippuku.billing.models import ProductId, Purchase
from ippuku.billing.stores.transactions import StoreTransaction
from ippuku.users.models import User, UserStatus


async def claim_transaction(
    session: AsyncSession, *, transaction: StoreTransaction, user_id: UUID, now: datetime
) -> bool:
    """Grant or restore `transaction` to `user_id`, and return whether it gives them anything."""
    await lock_purchase(session, original_id=transaction.original_id)
    owner = await find_owner(session, transaction=transaction)
    if owner is None:
        raise ReceiptRejectedError("The transaction's account token names no account")
    if owner.id != user_id and owner.status != UserStatus.DELETED:
        raise PurchaseOwnerError(f"The transaction does not belong to user_id={user_id}")

    purchase = await upsert_purchase(session, transaction=transaction, user_id=user_id, now=now)
    is_active = False
    # The receipt on the phone can be an earlier period of a subscription that has renewed since.
    for related in await list_related_purchases(session, original_ids=[purchase.original_id]):
        if related.user_id != user_id and await is_deleted(session, user_id=related.user_id):
            await transfer_benefit(session, purchase=related, user_id=user_id, now=now)
        if related.user_id == user_id and await has_live_access(session, purchase=related, now=now):
            is_active = True
    if purchase.product_id == ProductId.MATCHA_PACK:
        return purchase.user_id == user_id and not purchase.is_refunded
    return is_active


async def record_transaction(
    session: AsyncSession, *, transaction: StoreTransaction, now: datetime
) -> Purchase | None:
    """Apply a report that came from the store. Return None if it belongs to no account."""
    await lock_purchase(session, original_id=transaction.original_id)
    owner = await find_owner(session, transaction=transaction)
    if owner is None:
        return None
    return await upsert_purchase(session, transaction=transaction, user_id=owner.id, now=now)


async def refund_transaction(session: AsyncSession, *, transaction_id: str, now: datetime) -> bool:
    """Withdraw a purchase. Return False if it is unknown or was already refunded."""
    purchase = await session.get(Purchase, transaction_id)
    if purchase is None:
        return False
    await lock_purchase(session, original_id=purchase.original_id)
    await session.refresh(purchase)
    if purchase.is_refunded:
        return False
    purchase.is_refunded = True
    await withdraw_benefit(session, purchase=purchase, now=now)
    return True


async def find_owner(session: AsyncSession, *, transaction: StoreTransaction) -> User | None:
    """Return the account that holds `transaction`, or that a new one is for.

    After a restore, renewals still carry the deleted account's token, and follow the restore.
    """
    if purchase := await session.get(Purchase, transaction.transaction_id):
        return await session.get(User, purchase.user_id)
    buyer = await session.get(User, transaction.account_id) if transaction.account_id else None
    if buyer and buyer.status != UserStatus.DELETED:
        return buyer
    original_ids = [transaction.original_id, transaction.replaced_original_id]
    related_purchases = await list_related_purchases(session, original_ids=original_ids)
    return await session.get(User, related_purchases[-1].user_id) if related_purchases else buyer


async def upsert_purchase(
    session: AsyncSession, *, transaction: StoreTransaction, user_id: UUID, now: datetime
) -> Purchase:
    """Insert the purchase for `user_id`, or update it. The caller holds `lock_purchase`."""
    purchase = await session.get(Purchase, transaction.transaction_id)
    if purchase is None:
        purchase = build_purchase(transaction, user_id=user_id)
        session.add(purchase)
        await end_replaced_subscription(session, transaction=transaction, now=now)
    elif transaction.reported_at and transaction.reported_at >= purchase.reported_at:
        purchase.reported_at = transaction.reported_at
    else:
        return purchase

    purchase.is_finished = transaction.is_finished
    if period := transaction.period:
        purchase.expires_at = period.expires_at
        purchase.will_renew = period.will_renew
        purchase.is_in_grace_period = period.is_in_grace_period
    if transaction.is_refunded and not purchase.is_refunded:
        await withdraw_benefit(session, purchase=purchase, now=now)
    if transaction.is_refunded is not None:
        purchase.is_refunded = transaction.is_refunded
    if purchase.is_refunded or purchase.is_replaced:
        return purchase
    # Matchas and days for a deleted account stay withheld until another account claims them.
    if purchase.expires_at or not await is_deleted(session, user_id=purchase.user_id):
        await grant_benefit(session, purchase=purchase, now=now)
    return purchase


def build_purchase(transaction: StoreTransaction, *, user_id: UUID) -> Purchase:
    purchase = Purchase(
        transaction_id=transaction.transaction_id,
        original_id=transaction.original_id,
        store=transaction.store,
        user_id=user_id,
        product_id=transaction.product_id,
        quantity=transaction.quantity,
        purchased_at=transaction.purchased_at,
        reported_at=transaction.reported_at or transaction.purchased_at,
        is_refunded=bool(transaction.is_refunded),
    )
    withhold_full_benefit(purchase)
    return purchase


async def end_replaced_subscription(
    session: AsyncSession, *, transaction: StoreTransaction, now: datetime
) -> None:
    if transaction.replaced_original_id is None:
        return
    await lock_purchase(session, original_id=transaction.replaced_original_id)
    original_ids = [transaction.replaced_original_id]
    for purchase in await list_related_purchases(session, original_ids=original_ids):
        await withdraw_benefit(session, purchase=purchase, now=now)
        purchase.is_replaced = True


async def list_related_purchases(
    session: AsyncSession, *, original_ids: Sequence[str | None]
) -> Sequence[Purchase]:
    purchases = await session.scalars(
        select(Purchase)
        .where(Purchase.original_id.in_(original_ids))
        .order_by(Purchase.purchased_at)
    )
    return purchases.all()


async def is_deleted(session: AsyncSession, *, user_id: UUID) -> bool:
    return (await session.get_one(User, user_id)).status == UserStatus.DELETED
