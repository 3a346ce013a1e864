"""Advisory locks on members, held until the transaction ends.

A transaction takes its locks in this order: user row, session rows, pair, members, match rows.
Authentication can update the caller's user and session rows, which locks them.
"""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.core.locks import acquire_advisory_lock


async def lock_pair(session: AsyncSession, first_user_id: UUID, second_user_id: UUID) -> None:
    """Serialise the swipes, blocks and unmatches of a pair. Row locks would deadlock."""
    await acquire_advisory_lock(session, build_pair_key(first_user_id, second_user_id))


async def lock_pair_for_swipe(
    session: AsyncSession, first_user_id: UUID, second_user_id: UUID
) -> None:
    """Take the pair lock and, in the same statement, a share of both members' `lock_member`."""
    pair_key = build_pair_key(first_user_id, second_user_id)
    member_keys = sorted([build_member_key(first_user_id), build_member_key(second_user_id)])
    await session.execute(
        select(
            func.pg_advisory_xact_lock(func.hashtextextended(pair_key, 0)),
            *(
                func.pg_advisory_xact_lock_shared(func.hashtextextended(key, 0))
                for key in member_keys
            ),
        )
    )


async def lock_member(session: AsyncSession, *, user_id: UUID) -> None:
    """Wait for the swipes in progress by and on `user_id`, and make later ones wait.

    A ban or deletion takes it before it reads the member's swipes and matches.
    """
    await acquire_advisory_lock(session, build_member_key(user_id))


def build_pair_key(first_user_id: UUID, second_user_id: UUID) -> str:
    user_a_id, user_b_id = sorted([first_user_id, second_user_id])
    return f"pair:{user_a_id}:{user_b_id}"


def build_member_key(user_id: UUID) -> str:
    return f"member:{user_id}"
