"""The append-only log of what staff did."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, insert, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from ippuku.moderation.models import AuditAction, AuditEntry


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
