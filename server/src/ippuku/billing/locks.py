"""Advisory locks, held until the transaction ends. Take a purchase's lock before its owner's."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession


async def lock_purchase(session: AsyncSession, *, original_id: str) -> None:
    await acquire_lock(session, f"purchase:{original_id}")


async def lock_entitlements(session: AsyncSession, *, user_id: UUID) -> None:
    await acquire_lock(session, f"entitlements:{user_id}")


async def acquire_lock(session: AsyncSession, key: str) -> None:
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
