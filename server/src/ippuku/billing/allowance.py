"""The day's free matchas and the bonus balance."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import case, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.billing.entitlements import get_access, has_active_entitlement
from ippuku.billing.errors import AllowanceExhaustedError
from ippuku.billing.models import Allowance
from ippuku.billing.schemas import AllowanceStatus
from ippuku.core.clock import get_japan_date, get_next_japan_midnight

DAILY_MATCHA_LIMIT = 10


async def get_allowance(session: AsyncSession, *, user_id: UUID, now: datetime) -> AllowanceStatus:
    allowance = await session.get(Allowance, user_id, populate_existing=True)
    used_today = allowance.used if allowance and allowance.date >= get_japan_date(now) else 0
    return AllowanceStatus(
        daily_limit=DAILY_MATCHA_LIMIT,
        remaining_today=DAILY_MATCHA_LIMIT - used_today,
        bonus_balance=allowance.bonus_balance if allowance else 0,
        resets_at=get_next_japan_midnight(now),
        access=await get_access(session, user_id=user_id, now=now),
    )


async def charge_matcha(session: AsyncSession, *, user_id: UUID, now: datetime) -> None:
    """Pay for one matcha or treat: with an entitlement, the day's matchas, or the bonus balance."""
    is_paid_for = (
        await has_active_entitlement(session, user_id=user_id, now=now)
        or await spend_daily_matcha(session, user_id=user_id, today=get_japan_date(now))
        or await spend_bonus_matcha(session, user_id=user_id)
    )
    if not is_paid_for:
        raise AllowanceExhaustedError(
            f"user_id={user_id} has used {DAILY_MATCHA_LIMIT} matchas today and has bonus_balance=0"
        )


async def spend_daily_matcha(session: AsyncSession, *, user_id: UUID, today: date) -> bool:
    # The date only advances, so a request that began before midnight cannot reset the new count.
    is_new_day = Allowance.date < today
    statement = (
        insert(Allowance)
        .values(user_id=user_id, date=today, used=1)
        .on_conflict_do_update(
            index_elements=[Allowance.user_id],
            set_={
                Allowance.date: func.greatest(Allowance.date, today),
                Allowance.used: case((is_new_day, 1), else_=Allowance.used + 1),
            },
            where=is_new_day | (Allowance.used < DAILY_MATCHA_LIMIT),
        )
        .returning(Allowance.user_id)
    )
    return await session.scalar(statement) is not None


async def spend_bonus_matcha(session: AsyncSession, *, user_id: UUID) -> bool:
    statement = (
        update(Allowance)
        .where(Allowance.user_id == user_id, Allowance.bonus_balance > 0)
        .values(bonus_balance=Allowance.bonus_balance - 1)
        .returning(Allowance.user_id)
    )
    return await session.scalar(statement) is not None


async def add_bonus_matchas(
    session: AsyncSession, *, user_id: UUID, count: int, now: datetime
) -> None:
    await session.execute(
        insert(Allowance)
        .values(user_id=user_id, date=get_japan_date(now), bonus_balance=count)
        .on_conflict_do_update(
            index_elements=[Allowance.user_id],
            set_={Allowance.bonus_balance: Allowance.bonus_balance + count},
        )
    )


async def remove_bonus_matchas(session: AsyncSession, *, user_id: UUID, max_count: int) -> int:
    """Remove up to `max_count` matchas from the bonus balance, and return how many that was."""
    allowance = await session.scalar(
        select(Allowance)
        .where(Allowance.user_id == user_id)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    if allowance is None:
        return 0
    removed_count = min(allowance.bonus_balance, max_count)
    allowance.bonus_balance -= removed_count
    return removed_count
