"""Warnings, which the app shows until the member acknowledges them."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.core.errors import NotFoundError
from ippuku.notifications.events import AccountUpdateEvent
from ippuku.notifications.notifier import Notifier
from ippuku.safety.mails import build_warning_text, send_moderation_mail
from ippuku.safety.models import AccountWarning, ReportReason
from ippuku.users.models import User

MAX_LISTED_WARNING_COUNT = 10


def warn_user(
    session: AsyncSession,
    *,
    notifier: Notifier,
    user: User,
    reason: ReportReason,
    support_email: str,
    now: datetime,
) -> None:
    session.add(AccountWarning(user_id=user.id, reason=reason, created_at=now))
    notifier.emit_to_user(user.id, AccountUpdateEvent())
    send_moderation_mail(
        notifier, user=user, text=build_warning_text(reason), support_email=support_email
    )


async def get_unacknowledged_warnings(
    session: AsyncSession, *, user_id: UUID
) -> Sequence[AccountWarning]:
    result = await session.scalars(
        select(AccountWarning)
        .where(AccountWarning.user_id == user_id, AccountWarning.acknowledged_at.is_(None))
        .order_by(AccountWarning.created_at, AccountWarning.id)
        .limit(MAX_LISTED_WARNING_COUNT)
    )
    return result.all()


async def mark_warning_acknowledged(
    session: AsyncSession, *, notifier: Notifier, warning_id: UUID, user_id: UUID, now: datetime
) -> None:
    warning = await session.get(AccountWarning, warning_id)
    if warning is None or warning.user_id != user_id:
        raise NotFoundError(f"warning_id={warning_id} does not exist")
    warning.acknowledged_at = warning.acknowledged_at or now
    notifier.emit_to_user(user_id, AccountUpdateEvent())
