"""Finds or creates the account of a verified sign-in subject."""

from datetime import datetime

from pydantic import SecretStr
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from ippuku.accounts.rejoining import copy_blocks, get_accounts_with_email, inherit_account
from ippuku.auth.sessions import get_status_error
from ippuku.auth.subjects import compute_email_subject_hash
from ippuku.core.clock import get_japan_date
from ippuku.core.errors import ForbiddenError
from ippuku.core.locks import acquire_advisory_lock
from ippuku.safety.sanctions import get_effective_status
from ippuku.users.models import User, UserStatus


async def sign_in_subject(
    session: AsyncSession,
    *,
    subject_hash: bytes,
    email: str | None,
    secret_key: SecretStr,
    now: datetime,
) -> User | ForbiddenError:
    """Return the account of `subject_hash` with `station` loaded, whatever its status.

    Return an error instead of a new account if another one with `email` is sanctioned.
    """
    email_hash = compute_email_subject_hash(email, secret_key=secret_key) if email else None
    user = await lock_subject(session, subject_hash=subject_hash)
    if user is None or user.status == UserStatus.DELETED:
        accounts = await get_accounts_with_email(session, email_hash) if email_hash else []
        other_accounts = [account for account in accounts if account is not user]
        for account in other_accounts:
            if error := get_status_error(get_effective_status(account)):
                return error
        user = await create_user(session, subject_hash=subject_hash, tombstone=user, now=now)
        await copy_blocks(session, source_users=other_accounts, target_user=user)
    if email:
        user.email, user.email_hash = email, email_hash
    return user


async def lock_subject(session: AsyncSession, *, subject_hash: bytes) -> User | None:
    """Lock `subject_hash` until the transaction ends, and return its account or tombstone."""
    # A first sign-in has no row to lock, and two at once must create one account.
    await acquire_advisory_lock(session, f"subject:{subject_hash.hex()}")
    return await session.scalar(
        select(User)
        .options(joinedload(User.station))
        .where(User.subject_hash == subject_hash)
        .with_for_update(of=User, key_share=True)
    )


async def create_user(
    session: AsyncSession, *, subject_hash: bytes, tombstone: User | None, now: datetime
) -> User:
    if tombstone:
        tombstone.subject_hash = None
        await session.flush()
    user = User(subject_hash=subject_hash, last_active_date=get_japan_date(now), created_at=now)
    session.add(user)
    await session.flush()
    if tombstone:
        await inherit_account(session, tombstone=tombstone, successor=user, now=now)
    return user
