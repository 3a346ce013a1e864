"""Finds the account that a block, report or sanction applies to."""

from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from ippuku.core.errors import NotFoundError
from ippuku.users.models import User, UserStatus


async def get_target_id(session: AsyncSession, *, user_id: UUID, caller: User) -> UUID:
    """Return the id of the latest account of the person whom `caller` knows as `user_id`.

    Visibility is not checked: blocking, unmatching or deleting must not prevent a report.
    """
    user = await session.scalar(
        select(User).where(
            User.id == user_id, or_(User.profile_complete, User.status == UserStatus.DELETED)
        )
    )
    if user is None or caller.id in (user.id, user.successor_id):
        raise NotFoundError(f"user_id={user_id} does not exist")
    return user.successor_id or user.id


async def lock_latest_account(session: AsyncSession, *, user_id: UUID) -> User:
    """Lock the person's latest account until the transaction ends, with `station` loaded.

    Every change of a member's status takes this lock first.
    """
    user = await session.get(
        User,
        user_id,
        options=[joinedload(User.station)],
        with_for_update={"of": User, "key_share": True},
        populate_existing=True,
    )
    if user is None:
        raise NotFoundError(f"user_id={user_id} does not exist")
    if user.successor_id:
        return await lock_latest_account(session, user_id=user.successor_id)
    return user
