"""PostgreSQL advisory locks, for transactions that have no common row to lock."""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession


async def acquire_advisory_lock(session: AsyncSession, key: str) -> None:
    """Wait for the lock named `key`, and hold it until the transaction ends."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
