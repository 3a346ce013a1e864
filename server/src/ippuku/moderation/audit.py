"""The append-only log of what staff did."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, insert, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from ippuku.core.text import fold_identifier
from ippuku.moderation.models import AuditAction, AuditEntry
from ippuku.users.models import User

MEMBER_ACTIONS = {
    AuditAction.DISMISS,
    AuditAction.WARN,
    AuditAction.SUSPEND,
    AuditAction.BAN,
    AuditAction.REINSTATE,
    AuditAction.REMOVE_PHOTO,
}


async def record_audit_entry(
    session: AsyncSession,
    *,
    staff_id: UUID,
    action: AuditAction,
    subject_id: UUID | str,
    note: str,
    now: datetime,
    report_id: UUID | None = None,
) -> None:
    await session.execute(
        insert(AuditEntry).values(
            staff_id=staff_id,
            action=action,
            subject_id=str(subject_id),
            report_id=report_id,
            note=note,
            created_at=now,
        )
    )


async def get_audit_entries(
    session: AsyncSession, *conditions: ColumnElement[bool], limit: int
) -> Sequence[AuditEntry]:
    """Return the newest entries that match `conditions`, with `staff` loaded."""
    result = await session.scalars(
        select(AuditEntry)
        .options(joinedload(AuditEntry.staff, innerjoin=True))
        .where(*conditions)
        .order_by(AuditEntry.id.desc())
        .limit(limit)
    )
    return result.all()


async def build_subject_condition(session: AsyncSession, *, subject_id: str) -> ColumnElement[bool]:
    """Match a place id, a code as typed, or a member id and that person's deleted accounts."""
    try:
        user_id = UUID(subject_id)
    except ValueError:
        return AuditEntry.subject_id.in_([subject_id, fold_identifier(subject_id).upper()])
    tombstone_ids = await session.scalars(select(User.id).where(User.successor_id == user_id))
    return AuditEntry.subject_id.in_([subject_id, str(user_id), *map(str, tombstone_ids)])


async def get_member_names(
    session: AsyncSession, *, entries: Sequence[AuditEntry]
) -> dict[str, str | None]:
    """Return the first name of each member whom `entries` are about, by `subject_id`."""
    user_ids = {UUID(entry.subject_id) for entry in entries if entry.action in MEMBER_ACTIONS}
    rows = await session.execute(select(User.id, User.first_name).where(User.id.in_(user_ids)))
    return {str(user_id): first_name for user_id, first_name in rows}
