"""What a moderator can do to a report or a member. Each action writes an audit entry."""

from dataclasses import dataclass
from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.moderation.audit import record_audit_entry
from ippuku.moderation.errors import (
    MemberNotSanctionedError,
    PhotoNotInProfileError,
    ReportAlreadyReviewedError,
    UnderageReportOpenError,
)
from ippuku.moderation.models import AuditAction, AuditEntry
from ippuku.notifications.events import AccountUpdateEvent
from ippuku.notifications.notifier import Notifier
from ippuku.photos.service import purge_removed_photos, remove_photos
from ippuku.photos.storage import PhotoStorage
from ippuku.safety.mails import LAST_PHOTO_REMOVAL_TEXT, PHOTO_REMOVAL_TEXT, send_moderation_mail
from ippuku.safety.models import Report, ReportAction, ReportReason, ReportState
from ippuku.safety.sanctions import (
    SANCTIONED_STATUSES,
    ban_user,
    get_effective_status,
    reinstate_user,
    suspend_user,
)
from ippuku.safety.targets import lock_latest_account
from ippuku.safety.warnings import warn_user
from ippuku.users.models import User, UserStatus

Decision = Literal["dismiss", "warn", "suspend", "ban"]


@dataclass(frozen=True)
class ModerationContext:
    """Who acts and when, and the services that an action needs."""

    staff_id: UUID
    notifier: Notifier
    storage: PhotoStorage
    support_email: str
    now: datetime


async def review_report(
    session: AsyncSession,
    *,
    context: ModerationContext,
    report: Report,
    decision: Decision,
    note: str,
) -> UserStatus:
    """Return the target's status after `decision`.

    Raise `ReportAlreadyReviewedError`, with nothing changed, if another review came first.
    """
    target = await lock_latest_account(session, user_id=report.target_id)
    action = AuditAction(decision)
    if await resolve_reports(session, context, Report.id == report.id, decision):
        await apply_decision(session, context, target, decision, report.reason)
        await record_action(session, context, action, target, note, report_id=report.id)
    elif not await is_repeated_review(session, context, report, action, note):
        raise ReportAlreadyReviewedError(f"report_id={report.id} is no longer open")
    return get_effective_status(target)


async def is_repeated_review(
    session: AsyncSession,
    context: ModerationContext,
    report: Report,
    action: AuditAction,
    note: str,
) -> bool:
    """Detect a form that was submitted twice, as by a double click."""
    condition = exists().where(
        AuditEntry.report_id == report.id,
        AuditEntry.staff_id == context.staff_id,
        AuditEntry.action == action,
        AuditEntry.note == note,
    )
    return bool(await session.scalar(select(condition)))


async def apply_decision(
    session: AsyncSession,
    context: ModerationContext,
    target: User,
    decision: Decision,
    reason: ReportReason,
) -> None:
    notifier, support_email, now = context.notifier, context.support_email, context.now
    match decision:
        case "dismiss":
            await lift_automatic_suspension(session, context, target)
        case "warn":
            await lift_automatic_suspension(session, context, target)
            warn_user(
                session,
                notifier=notifier,
                user=target,
                reason=reason,
                support_email=support_email,
                now=now,
            )
        case "suspend":
            target.is_suspended_by_moderator = True
            await suspend_user(
                session, notifier=notifier, user=target, support_email=support_email, now=now
            )
        case "ban":
            await resolve_reports(session, context, Report.target_id == target.id, decision)
            await ban_user(
                session, notifier=notifier, user=target, support_email=support_email, now=now
            )


async def resolve_reports(
    session: AsyncSession,
    context: ModerationContext,
    condition: ColumnElement[bool],
    decision: Decision,
) -> int:
    """Resolve the open reports that match `condition`, and return their count."""
    is_dismissed = decision == "dismiss"
    result = await session.scalars(
        update(Report)
        .where(condition, Report.state == ReportState.OPEN)
        .values(
            state=ReportState.DISMISSED if is_dismissed else ReportState.ACTIONED,
            action=ReportAction.NONE if is_dismissed else ReportAction(decision),
            reviewer_id=context.staff_id,
            reviewed_at=context.now,
        )
        .returning(Report.photo_ids)
    )
    photo_id_lists = result.all()
    if photo_ids := {photo_id for id_list in photo_id_lists for photo_id in id_list}:
        await purge_removed_photos(session, storage=context.storage, photo_ids=photo_ids)
    return len(photo_id_lists)


async def lift_automatic_suspension(
    session: AsyncSession, context: ModerationContext, user: User
) -> None:
    if (
        get_effective_status(user) == UserStatus.SUSPENDED
        and not user.is_suspended_by_moderator
        and not await has_open_underage_report(session, user_id=user.id)
    ):
        await reinstate_user(
            session, notifier=context.notifier, user=user, support_email=context.support_email
        )


async def has_open_underage_report(session: AsyncSession, *, user_id: UUID) -> bool:
    condition = exists().where(
        Report.target_id == user_id,
        Report.state == ReportState.OPEN,
        Report.reason == ReportReason.UNDERAGE,
    )
    return bool(await session.scalar(select(condition)))


async def reinstate_member(
    session: AsyncSession, *, context: ModerationContext, user_id: UUID, note: str
) -> None:
    user = await lock_latest_account(session, user_id=user_id)
    if get_effective_status(user) not in SANCTIONED_STATUSES:
        raise MemberNotSanctionedError(f"user_id={user.id} is neither suspended nor banned")
    if await has_open_underage_report(session, user_id=user.id):
        raise UnderageReportOpenError(f"user_id={user.id} has an open underage report")
    await reinstate_user(
        session, notifier=context.notifier, user=user, support_email=context.support_email
    )
    await record_action(session, context, AuditAction.REINSTATE, user, note)


async def remove_member_photo(
    session: AsyncSession, *, context: ModerationContext, user_id: UUID, photo_id: UUID, note: str
) -> None:
    """Removing the last photo hides the member from the deck until they add one."""
    user = await lock_latest_account(session, user_id=user_id)
    remaining_photos = [photo for photo in user.photos if photo["id"] != str(photo_id)]
    if remaining_photos == user.photos:
        raise PhotoNotInProfileError(
            f"photo_id={photo_id} is not in the profile of user_id={user.id}"
        )
    user.photos = remaining_photos
    await remove_photos(session, storage=context.storage, photo_ids=[photo_id], now=context.now)
    context.notifier.emit_to_user(user.id, AccountUpdateEvent())
    send_moderation_mail(
        context.notifier,
        user=user,
        text=PHOTO_REMOVAL_TEXT if remaining_photos else LAST_PHOTO_REMOVAL_TEXT,
        support_email=context.support_email,
    )
    await record_action(session, context, AuditAction.REMOVE_PHOTO, user, note)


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
