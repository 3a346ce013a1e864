"""A moderator's decision on a report, and its effect on the reported member."""

from typing import Literal

from sqlalchemy import ColumnElement, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.moderation.context import ModerationContext, record_action
from ippuku.moderation.errors import ReportAlreadyReviewedError
from ippuku.moderation.models import AuditAction, AuditEntry
from ippuku.moderation.report_queries import has_open_underage_report
from ippuku.photos.service import purge_removed_photos
from ippuku.safety.models import Report, ReportAction, ReportReason, ReportState
from ippuku.safety.sanctions import (
    ban_user,
    get_effective_status,
    reinstate_user,
    suspend_user,
)
from ippuku.safety.targets import lock_latest_account
from ippuku.safety.warnings import warn_user
from ippuku.users.models import User, UserStatus

Sanction = Literal["suspend", "ban"]
Decision = Literal["dismiss", "warn", Sanction]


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
    if decision in ("suspend", "ban"):
        await apply_sanction(session, context, target, decision)
        return
    await lift_automatic_suspension(session, context, target)
    if decision == "warn":
        warn_user(
            session,
            notifier=context.notifier,
            user=target,
            reason=reason,
            support_email=context.support_email,
            now=context.now,
        )


async def apply_sanction(
    session: AsyncSession, context: ModerationContext, user: User, sanction: Sanction
) -> None:
    notifier, support_email, now = context.notifier, context.support_email, context.now
    if sanction == "suspend":
        user.is_suspended_by_moderator = True
        await suspend_user(
            session, notifier=notifier, user=user, support_email=support_email, now=now
        )
    else:
        await resolve_reports(session, context, Report.target_id == user.id, sanction)
        await ban_user(session, notifier=notifier, user=user, support_email=support_email, now=now)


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
