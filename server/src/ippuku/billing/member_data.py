"""What account deletion, joining again and the data export do with billing rows."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.billing.allowance import get_allowance
from ippuku.billing.benefits import transfer_benefit
from ippuku.billing.locks import lock_purchase
from ippuku.billing.models import Allowance, Entitlement, ProductId, Purchase, StoreName
from ippuku.billing.schemas import AccessPeriod, AllowanceStatus
from ippuku.core.schemas import Schema


class ExportedPurchase(Schema):
    store: StoreName
    transaction_id: str
    product_id: ProductId
    quantity: int
    purchased_at: datetime
    is_refunded: bool


class BillingExport(Schema):
    allowance: AllowanceStatus
    entitlements: list[AccessPeriod]
    purchases: list[ExportedPurchase]


async def delete_billing_data(session: AsyncSession, *, user_id: UUID) -> None:
    """Remove the bonus balance and free trials.

    The used count stays for joining again. Purchases and their access stay on the tombstone, so
    that no receipt is granted twice and Restore or joining again can move what is still live.
    """
    await session.execute(
        update(Allowance).where(Allowance.user_id == user_id).values(bonus_balance=0)
    )
    await session.execute(
        delete(Entitlement).where(
            Entitlement.user_id == user_id, Entitlement.store_transaction_id.is_(None)
        )
    )


async def transfer_allowance(
    session: AsyncSession, *, deleted_user_id: UUID, new_user_id: UUID
) -> None:
    """Carry the day's used count over to the account of a person who joins again."""
    await session.execute(
        update(Allowance)
        .where(Allowance.user_id == deleted_user_id)
        .values(user_id=new_user_id, bonus_balance=0)
    )


async def transfer_purchases(
    session: AsyncSession, *, deleted_user_id: UUID, new_user_id: UUID, now: datetime
) -> None:
    """Return unused paid access to a person who joins again.

    Restore cannot reach all of it: Google Play lists no consumed purchase, and the App Store lists
    only the latest of each product.
    """
    purchases = await session.scalars(
        select(Purchase).where(Purchase.user_id == deleted_user_id).order_by(Purchase.purchased_at)
    )
    for purchase in purchases.all():
        await lock_purchase(session, original_id=purchase.original_id)
        # A concurrent restore can have moved it.
        await session.refresh(purchase)
        if purchase.user_id == deleted_user_id:
            await transfer_benefit(session, purchase=purchase, user_id=new_user_id, now=now)


async def export_billing_data(
    session: AsyncSession, *, user_id: UUID, now: datetime
) -> BillingExport:
    entitlements = await session.scalars(
        select(Entitlement).where(Entitlement.user_id == user_id).order_by(Entitlement.starts_at)
    )
    purchases = await session.scalars(
        select(Purchase).where(Purchase.user_id == user_id).order_by(Purchase.purchased_at)
    )
    return BillingExport(
        allowance=await get_allowance(session, user_id=user_id, now=now),
        entitlements=[AccessPeriod.model_validate(item) for item in entitlements],
        purchases=[ExportedPurchase.model_validate(item) for item in purchases],
    )
