"""What a purchase gives its owner: bonus matchas, a number of days, or a subscription period."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.billing.allowance import add_bonus_matchas, remove_bonus_matchas
from ippuku.billing.entitlements import (
    DURATIONS_BY_KIND,
    get_unused_duration,
    grant_entitlement,
    reschedule_entitlements,
)
from ippuku.billing.locks import lock_entitlements
from ippuku.billing.models import Entitlement, EntitlementKind, ProductId, Purchase

MATCHAS_PER_PACK = 20
ENTITLEMENT_KINDS_BY_PRODUCT = {
    ProductId.WEEK: EntitlementKind.WEEK,
    ProductId.MONTH: EntitlementKind.MONTH,
}


def withhold_full_benefit(purchase: Purchase) -> None:
    """Initialise a new `purchase`, of which nothing has been granted yet."""
    if purchase.product_id == ProductId.MATCHA_PACK:
        purchase.withheld_matcha_count = MATCHAS_PER_PACK * purchase.quantity
    elif kind := ENTITLEMENT_KINDS_BY_PRODUCT.get(purchase.product_id):
        purchase.withheld_duration = DURATIONS_BY_KIND[kind] * purchase.quantity


async def grant_benefit(session: AsyncSession, *, purchase: Purchase, now: datetime) -> None:
    """Give the owner whatever is withheld, or the subscription period. A repeat changes nothing."""
    if purchase.expires_at:
        await set_subscription_end(session, purchase=purchase, ends_at=purchase.expires_at, now=now)
    elif purchase.withheld_matcha_count:
        await add_bonus_matchas(
            session, user_id=purchase.user_id, count=purchase.withheld_matcha_count, now=now
        )
        purchase.withheld_matcha_count = 0
    elif purchase.withheld_duration:
        await grant_entitlement(
            session,
            user_id=purchase.user_id,
            kind=ENTITLEMENT_KINDS_BY_PRODUCT[purchase.product_id],
            now=now,
            duration=purchase.withheld_duration,
            store_transaction_id=purchase.transaction_id,
        )
        purchase.withheld_duration = timedelta(0)


async def withdraw_benefit(session: AsyncSession, *, purchase: Purchase, now: datetime) -> None:
    """Take back what the owner has not used, and record it so that it can be granted again."""
    if purchase.product_id == ProductId.MATCHA_PACK:
        granted_count = MATCHAS_PER_PACK * purchase.quantity - purchase.withheld_matcha_count
        purchase.withheld_matcha_count += await remove_bonus_matchas(
            session, user_id=purchase.user_id, max_count=granted_count
        )
        return
    await lock_entitlements(session, user_id=purchase.user_id)
    entitlement = await find_entitlement(session, purchase=purchase)
    if entitlement is None or entitlement.ends_at <= now:
        return
    if not purchase.expires_at:
        purchase.withheld_duration = get_unused_duration(entitlement, now)
    await session.delete(entitlement)
    await reschedule_entitlements(session, user_id=purchase.user_id, since=now)


async def transfer_benefit(
    session: AsyncSession, *, purchase: Purchase, user_id: UUID, now: datetime
) -> None:
    """Move `purchase` to `user_id` if it still gives access or has not been granted yet."""
    if purchase.is_refunded:
        return
    is_withheld = purchase.withheld_matcha_count or purchase.withheld_duration
    if is_withheld or await has_live_access(session, purchase=purchase, now=now):
        await withdraw_benefit(session, purchase=purchase, now=now)
        purchase.user_id = user_id
        await grant_benefit(session, purchase=purchase, now=now)


async def has_live_access(session: AsyncSession, *, purchase: Purchase, now: datetime) -> bool:
    entitlement = await find_entitlement(session, purchase=purchase)
    return entitlement is not None and entitlement.ends_at > now


async def set_subscription_end(
    session: AsyncSession, *, purchase: Purchase, ends_at: datetime, now: datetime
) -> None:
    await lock_entitlements(session, user_id=purchase.user_id)
    entitlement = await find_entitlement(session, purchase=purchase)
    if entitlement is None:
        entitlement = Entitlement(
            user_id=purchase.user_id,
            kind=EntitlementKind.MONTHLY_SUB,
            starts_at=purchase.purchased_at,
            ends_at=purchase.purchased_at,
            store_transaction_id=purchase.transaction_id,
        )
        session.add(entitlement)
    # A renewal can be reported late, so queued days that elapsed in between are restored.
    since = min(entitlement.ends_at, now) if ends_at > now else now
    entitlement.ends_at = ends_at
    await reschedule_entitlements(session, user_id=purchase.user_id, since=since)


async def find_entitlement(session: AsyncSession, *, purchase: Purchase) -> Entitlement | None:
    return await session.scalar(
        select(Entitlement)
        .where(Entitlement.store_transaction_id == purchase.transaction_id)
        .execution_options(populate_existing=True)
    )
