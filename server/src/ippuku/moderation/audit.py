"""The append-only log of what staff did."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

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
