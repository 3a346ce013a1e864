"""Serialises the transactions that change the relationship between two members."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession


async def lock_pair(session: AsyncSession, first_user_id: UUID, second_user_id: UUID) -> None:
    """Hold an advisory lock on the pair, in either order, until the transaction ends.

    A swipe, block or unmatch takes it before it reads. Row locks would deadlock on mutual swipes.
    """
    pair_key = ":".join(sorted([str(first_user_id), str(second_user_id)]))
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(pair_key, 0))))
