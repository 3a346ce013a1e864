"""Filing a report."""

import math
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.core.clock import get_japan_date
from ippuku.core.locks import acquire_advisory_lock
from ippuku.matches.service import find_match
from ippuku.notifications.notifier import Notifier
from ippuku.safety.blocks import create_block
from ippuku.safety.errors import (
    ReportLimitError,
    UnderageAlreadyReportedError,
    UnderageReportLimitError,
)
from ippuku.safety.models import ProfileSnapshot, Report, ReportReason
from ippuku.safety.sanctions import suspend_user
from ippuku.safety.schemas import ReportCreate
from ippuku.safety.targets import get_target_id, lock_latest_account
from ippuku.users.locks import lock_pair
from ippuku.users.models import User
from ippuku.users.profiles import compute_age

LIMIT_WINDOW = timedelta(days=1)
MAX_REPORT_COUNT = 20
MAX_UNDERAGE_REPORT_COUNT = 3


async def file_report(
    session: AsyncSession,
    *,
    notifier: Notifier,
    reporter: User,
    submission: ReportCreate,
    support_email: str,
    now: datetime,
) -> Report:
    target_id = await get_target_id(session, user_id=submission.target_id, caller=reporter)
    await enforce_report_limits(
        session, reporter_id=reporter.id, target_id=target_id, reason=submission.reason, now=now
    )
    target = await lock_latest_account(session, user_id=target_id)
    # The block below needs the pair lock, which must precede the suspension's match row locks.
    await lock_pair(session, reporter.id, target.id)
    match = await find_match(
        session, first_user_id=reporter.id, second_user_id=submission.target_id
    )
    report = Report(
        reporter_id=reporter.id,
        target_id=target.id,
        match_id=match.id if match else None,
        reason=submission.reason,
        note=submission.note or None,
        profile_snapshot=build_profile_snapshot(target, today=get_japan_date(now)),
        photo_ids=[UUID(photo["id"]) for photo in target.photos],
        created_at=now,
    )
    session.add(report)
    if submission.reason == ReportReason.UNDERAGE:
        await suspend_user(
            session, notifier=notifier, user=target, support_email=support_email, now=now
        )
    if submission.should_block:
        await create_block(
            session, notifier=notifier, blocker=reporter, user_id=submission.target_id, now=now
        )
    return report


def build_profile_snapshot(user: User, *, today: date) -> ProfileSnapshot:
    """`user` must have `station` loaded."""
    return ProfileSnapshot(
        first_name=user.first_name,
        age=compute_age(user.birth_date, today=today) if user.birth_date else None,
        gender=user.gender,
        reason=user.reason,
        station_name=user.station.name if user.station else None,
        bio=user.bio,
        photos=user.photos,
    )


async def enforce_report_limits(
    session: AsyncSession,
    *,
    reporter_id: UUID,
    target_id: UUID,
    reason: ReportReason,
    now: datetime,
) -> None:
    """Count stored reports, so that neither a restart nor joining again resets a limit."""
    await acquire_advisory_lock(session, f"reports:{reporter_id}")
    recent_reports = (
        await session.execute(
            select(Report.reason, Report.created_at).where(
                Report.reporter_id == reporter_id, Report.created_at > now - LIMIT_WINDOW
            )
        )
    ).all()
    if len(recent_reports) >= MAX_REPORT_COUNT:
        raise ReportLimitError(
            f"reporter_id={reporter_id} filed {MAX_REPORT_COUNT} reports within a day",
            retry_after_seconds=compute_retry_seconds(
                [report.created_at for report in recent_reports], now=now
            ),
        )
    if reason != ReportReason.UNDERAGE:
        return

    is_repeated = exists().where(
        Report.reporter_id == reporter_id, Report.target_id == target_id, Report.reason == reason
    )
    if await session.scalar(select(is_repeated)):
        raise UnderageAlreadyReportedError("reason=underage can be filed once for each target")
    underage_times = [report.created_at for report in recent_reports if report.reason == reason]
    if len(underage_times) >= MAX_UNDERAGE_REPORT_COUNT:
        raise UnderageReportLimitError(
            f"reason=underage is limited to {MAX_UNDERAGE_REPORT_COUNT} reports within a day",
            retry_after_seconds=compute_retry_seconds(underage_times, now=now),
        )


def compute_retry_seconds(report_times: list[datetime], *, now: datetime) -> int:
    return math.ceil((min(report_times) + LIMIT_WINDOW - now).total_seconds())
