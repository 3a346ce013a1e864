"""Finds or creates the account of a verified sign-in subject."""

from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from ippuku.accounts.rejoining import inherit_account
from ippuku.core.clock import get_japan_date
from ippuku.users.models import User, UserStatus


async def get_or_create_user(session: AsyncSession, *, subject_hash: bytes, now: datetime) -> User:
    """Return the account of `subject_hash` with `station` loaded, whatever its status."""
    # A first sign-in has no row to lock, and two at once must create one account.
    await session.execute(
        select(func.pg_advisory_xact_lock(func.hashtextextended(subject_hash.hex(), 0)))
    )
    existing_user = await session.scalar(
        select(User)
        .options(joinedload(User.station))
        .where(User.subject_hash == subject_hash)
        .with_for_update(of=User, key_share=True)
    )
    if existing_user is None:
        return await create_user(session, subject_hash=subject_hash, now=now)
    if existing_user.status != UserStatus.DELETED:
        return existing_user

    existing_user.subject_hash = None
    await session.flush()
    user = await create_user(session, subject_hash=subject_hash, now=now)
    await inherit_account(session, tombstone=existing_user, successor=user)
    return user


async def create_user(session: AsyncSession, *, subject_hash: bytes, now: datetime) -> User:
    user = User(subject_hash=subject_hash, last_active_date=get_japan_date(now), created_at=now)
    session.add(user)
    await session.flush()
    return user
