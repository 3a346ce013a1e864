"""What the console reads about reports."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, joinedload

from ippuku.core.cursors import PAGE_SIZE, Cursor, split_page
from ippuku.core.errors import NotFoundError
from ippuku.safety.models import Report, ReportReason, ReportState
from ippuku.users.models import User, UserStatus

MAX_COUNTED_REPORTS = 100
MAX_PINNED_REPORTS = 6
MAX_RELATED_REPORTS = 10

OLDEST_FIRST = (Report.created_at, Report.id)


@dataclass(frozen=True)
class QueueFilter:
    state: ReportState
    reason: ReportReason | None

    def build_conditions(self) -> list[ColumnElement[bool]]:
        conditions = [Report.state == self.state]
        if self.reason:
            conditions.append(Report.reason == self.reason)
        return conditions


async def get_queue_page(
    session: AsyncSession, *, queue_filter: QueueFilter, cursor: Cursor | None
) -> tuple[Sequence[Report], str | None]:
    statement = (
        select(Report)
        .where(*queue_filter.build_conditions())
        .order_by(*OLDEST_FIRST)
        .limit(PAGE_SIZE + 1)
    )
    if cursor:
        statement = statement.where(tuple_(*OLDEST_FIRST) > cursor)
    reports = (await session.scalars(statement)).all()
    return split_page(reports, lambda report: Cursor(report.created_at, report.id))


async def count_open_reports(session: AsyncSession) -> int:
    """Stop counting at `MAX_COUNTED_REPORTS`."""
    open_reports = (
        select(Report.id).where(Report.state == ReportState.OPEN).limit(MAX_COUNTED_REPORTS)
    )
    return (await session.scalars(select(func.count()).select_from(open_reports.subquery()))).one()


async def get_pinned_reports(session: AsyncSession) -> Sequence[Report]:
    """Return the oldest report of each member who is suspended only until a review."""
    earlier_report = aliased(Report)
    has_earlier_report = exists().where(
        earlier_report.target_id == Report.target_id,
        earlier_report.state == Report.state,
        earlier_report.reason == Report.reason,
        tuple_(earlier_report.created_at, earlier_report.id) < tuple_(*OLDEST_FIRST),
    )
    reports = await session.scalars(
        select(Report)
        .join(Report.target)
        .where(
            Report.state == ReportState.OPEN,
            Report.reason == ReportReason.UNDERAGE,
            User.status == UserStatus.SUSPENDED,
            ~User.is_suspended_by_moderator,
            ~has_earlier_report,
        )
        .order_by(*OLDEST_FIRST)
        .limit(MAX_PINNED_REPORTS)
    )
    return reports.all()


async def get_report(session: AsyncSession, *, report_id: UUID) -> Report:
    """Return the report with `reporter`, `match` and `target.station` loaded."""
    report = await session.get(
        Report,
        report_id,
        options=[
            joinedload(Report.reporter, innerjoin=True),
            joinedload(Report.target, innerjoin=True).joinedload(User.station),
            joinedload(Report.match),
        ],
    )
    if report is None:
        raise NotFoundError(f"report_id={report_id} does not exist")
    return report


async def get_recent_reports(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> Sequence[Report]:
    result = await session.scalars(
        select(Report)
        .where(*conditions)
        .order_by(Report.created_at.desc())
        .limit(MAX_RELATED_REPORTS)
    )
    return result.all()


async def find_next_report_id(
    session: AsyncSession, *, report: Report, reason: ReportReason | None
) -> UUID | None:
    """Return the open report that follows `report` in the queue, or else the oldest one."""
    statement = (
        select(Report.id)
        .where(*QueueFilter(ReportState.OPEN, reason).build_conditions())
        .order_by(*OLDEST_FIRST)
        .limit(1)
    )
    is_later = tuple_(*OLDEST_FIRST) > Cursor(report.created_at, report.id)
    return await session.scalar(statement.where(is_later)) or await session.scalar(statement)


async def has_open_underage_report(session: AsyncSession, *, user_id: UUID) -> bool:
    condition = exists().where(
        Report.target_id == user_id,
        Report.state == ReportState.OPEN,
        Report.reason == ReportReason.UNDERAGE,
    )
    return bool(await session.scalar(select(condition)))
