"""Staff members and their console sessions, which are separate from members' sessions."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.core.errors import NotFoundError
from ippuku.core.hashing import generate_token, hash_token
from ippuku.moderation.models import StaffMember, StaffSession

STAFF_SESSION_LIFETIME = timedelta(hours=12)


async def add_staff_member(session: AsyncSession, *, email: str, now: datetime) -> StaffMember:
    """Add `email`, or restore it if it was removed."""
    result = await session.scalars(
        insert(StaffMember)
        .values(email=email, created_at=now)
        .on_conflict_do_update(index_elements=[StaffMember.email], set_={"removed_at": None})
        .returning(StaffMember)
    )
    return result.one()


async def remove_staff_member(session: AsyncSession, *, email: str, now: datetime) -> None:
    staff = await find_staff_by_email(session, email=email)
    if staff is None:
        raise NotFoundError(f"email={email} is not a staff member")
    staff.removed_at = now
    await session.execute(delete(StaffSession).where(StaffSession.staff_id == staff.id))


async def list_staff_members(session: AsyncSession) -> list[StaffMember]:
    """Include removed staff members."""
    return list(await session.scalars(select(StaffMember).order_by(StaffMember.email)))


async def find_staff_by_email(session: AsyncSession, *, email: str) -> StaffMember | None:
    return await session.scalar(
        select(StaffMember).where(StaffMember.email == email, StaffMember.removed_at.is_(None))
    )


async def find_staff_by_token(
    session: AsyncSession, *, token: str, now: datetime
) -> StaffMember | None:
    return await session.scalar(
        select(StaffMember)
        .join(StaffSession)
        .where(
            StaffSession.token_hash == hash_token(token),
            StaffSession.expires_at > now,
            StaffMember.removed_at.is_(None),
        )
    )


def create_staff_session(session: AsyncSession, *, staff_id: UUID, now: datetime) -> str:
    """Return the new session's token, of which only the hash is stored."""
    token = generate_token()
    expires_at = now + STAFF_SESSION_LIFETIME
    session.add(
        StaffSession(token_hash=hash_token(token), staff_id=staff_id, expires_at=expires_at)
    )
    return token


async def revoke_staff_session(session: AsyncSession, *, token: str) -> None:
    await session.execute(delete(StaffSession).where(StaffSession.token_hash == hash_token(token)))
