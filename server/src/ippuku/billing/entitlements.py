"""Unlimited access.

A subscription follows the store's dates. The other kinds are a number of days, and queue one
after another behind it.
"""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from ippuku.billing.locks import lock_entitlements
from ippuku.billing.models import Entitlement, EntitlementKind
from ippuku.billing.schemas import AccessPeriod, SubscriptionStatus, UnlimitedAccess

DURATIONS_BY_KIND = {
    EntitlementKind.WEEK: timedelta(days=7),
    EntitlementKind.MONTH: timedelta(days=30),
    EntitlementKind.INVITE_TRIAL: timedelta(days=7),
}


async def has_active_entitlement(session: AsyncSession, *, user_id: UUID, now: datetime) -> bool:
    is_active = exists().where(Entitlement.user_id == user_id, Entitlement.ends_at > now)
    return bool(await session.scalar(select(is_active)))


async def list_entitlements(
    session: AsyncSession, *, user_id: UUID, ending_after: datetime
) -> Sequence[Entitlement]:
    """Return the entitlements in the order in which they end, with their purchases loaded."""
    entitlements = await session.scalars(
        select(Entitlement)
        .options(joinedload(Entitlement.purchase))
        .where(Entitlement.user_id == user_id, Entitlement.ends_at > ending_after)
        .order_by(Entitlement.ends_at)
    )
    return entitlements.all()


async def grant_entitlement(
    session: AsyncSession,
    *,
    user_id: UUID,
    kind: EntitlementKind,
    now: datetime,
    duration: timedelta | None = None,
    store_transaction_id: str | None = None,
) -> Entitlement:
    """Add `duration`, by default that of `kind`, from the end of current access or from `now`."""
    await lock_entitlements(session, user_id=user_id)
    entitlements = await list_entitlements(session, user_id=user_id, ending_after=now)
    starts_at = entitlements[-1].ends_at if entitlements else now
    entitlement = Entitlement(
        user_id=user_id,
        kind=kind,
        starts_at=starts_at,
        ends_at=starts_at + (duration or DURATIONS_BY_KIND[kind]),
        store_transaction_id=store_transaction_id,
    )
    session.add(entitlement)
    return entitlement


async def reschedule_entitlements(session: AsyncSession, *, user_id: UUID, since: datetime) -> None:
    """Move the days unused at `since` so that they follow the subscription with no gap.

    The caller holds `lock_entitlements` for `user_id`.
    """
    entitlements = await list_entitlements(session, user_id=user_id, ending_after=since)
    next_start = max(
        (item.ends_at for item in entitlements if is_subscription(item)), default=since
    )
    for entitlement in entitlements:
        if not is_subscription(entitlement):
            unused_duration = get_unused_duration(entitlement, since)
            entitlement.starts_at = next_start
            entitlement.ends_at = next_start = next_start + unused_duration


def is_subscription(entitlement: Entitlement) -> bool:
    return entitlement.kind == EntitlementKind.MONTHLY_SUB


def get_unused_duration(entitlement: Entitlement, moment: datetime) -> timedelta:
    return max(entitlement.ends_at - max(entitlement.starts_at, moment), timedelta(0))


async def get_access(
    session: AsyncSession, *, user_id: UUID, now: datetime
) -> UnlimitedAccess | None:
    entitlements = await list_entitlements(session, user_id=user_id, ending_after=now)
    if not entitlements:
        return None
    # A store charges a renewal early, so two periods of one subscription can be live together.
    subscription_periods = [item for item in entitlements if is_subscription(item)]
    current = subscription_periods[-1] if subscription_periods else entitlements[0]
    return UnlimitedAccess(
        kind=current.kind,
        ends_at=entitlements[-1].ends_at,
        subscription=build_subscription_status(current),
        queued_periods=[
            AccessPeriod.model_validate(item)
            for item in entitlements
            if item.ends_at > current.ends_at
        ],
    )


def build_subscription_status(entitlement: Entitlement) -> SubscriptionStatus | None:
    if not is_subscription(entitlement) or entitlement.purchase is None:
        return None
    return SubscriptionStatus(
        store=entitlement.purchase.store,
        period_ends_at=entitlement.ends_at,
        will_renew=entitlement.purchase.will_renew,
        is_in_grace_period=entitlement.purchase.is_in_grace_period,
    )
