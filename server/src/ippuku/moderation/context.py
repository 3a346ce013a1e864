"""What every moderator action needs."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.moderation.audit import record_audit_entry
from ippuku.moderation.models import AuditAction
from ippuku.notifications.notifier import Notifier
from ippuku.photos.storage import PhotoStorage
from ippuku.users.models import User


@dataclass(frozen=True)
class ModerationContext:
    """Who acts and when, and the services that an action needs."""

    staff_id: UUID
    notifier: Notifier
    storage: PhotoStorage
    support_email: str
    now: datetime


async def record_action(
    session: AsyncSession,
    context: ModerationContext,
    action: AuditAction,
    user: User,
    note: str,
    *,
    report_id: UUID | None = None,
) -> None:
    await record_audit_entry(
        session,
        staff_id=context.staff_id,
        action=action,
        subject_id=user.id,
        note=note,
        now=context.now,
        report_id=report_id,
    )
