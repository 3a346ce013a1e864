"""Serialises the transactions that change the relationship between two members."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.core.locks import acquire_advisory_lock


async def lock_pair(session: AsyncSession, first_user_id: UUID, second_user_id: UUID) -> None:
    """Hold an advisory lock on the pair, in either order, until the transaction ends.

    A swipe, block or unmatch takes it before it reads. Row locks would deadlock on mutual swipes.
    """
    pair_key = ":".join(sorted([str(first_user_id), str(second_user_id)]))
    await acquire_advisory_lock(session, f"pair:{pair_key}")
