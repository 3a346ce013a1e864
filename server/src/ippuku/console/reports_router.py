from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Query, Request, Response
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.console.dependencies import CurrentStaff, ModerationContextDep
from ippuku.console.forms import EmptyAsNone, NoteField, get_note_error
from ippuku.console.rendering import redirect_with_notice, render_console_page
from ippuku.core.clock import NowDep, get_japan_date
from ippuku.core.cursors import CursorDep
from ippuku.core.database import SessionDep
from ippuku.moderation.audit import get_audit_entries
from ippuku.moderation.errors import ReportAlreadyReviewedError
from ippuku.moderation.models import AuditEntry
from ippuku.moderation.report_queries import (
    MAX_COUNTED_REPORTS,
    QueueFilter,
    count_open_reports,
    find_next_report_id,
    get_pinned_reports,
    get_queue_page,
    get_recent_reports,
    get_report,
)
from ippuku.moderation.reviews import Decision, review_report
from ippuku.moderation.transcripts import TRANSCRIPT_PAGE_SIZE, get_transcript_page
from ippuku.photos.models import Photo
from ippuku.safety.models import Report, ReportReason, ReportState
from ippuku.safety.reports import build_profile_snapshot
from ippuku.safety.sanctions import SANCTIONED_STATUSES
from ippuku.users.models import UserStatus

NOTICES_BY_DECISION: dict[Decision, str] = {
    "dismiss": "The report about {name} is dismissed.",
    "warn": "{name} has been warned.",
    "suspend": "{name} is suspended.",
    "ban": "{name} is banned.",
}

ReasonFilter = Annotated[ReportReason | None, EmptyAsNone]

router = APIRouter(prefix="/console/reports")


@router.get("")
async def show_report_queue(
    request: Request,
    _: CurrentStaff,
    session: SessionDep,
    cursor: CursorDep,
    now: NowDep,
    state: ReportState = ReportState.OPEN,
    reason: ReasonFilter = None,
) -> Response:
    queue_filter = QueueFilter(state, reason)
    reports, next_cursor = await get_queue_page(session, queue_filter=queue_filter, cursor=cursor)
    context = {
        "reports": reports,
        "next_cursor": next_cursor,
        "pinned_reports": await get_pinned_reports(session),
        "open_count": await count_open_reports(session),
        "max_open_count": MAX_COUNTED_REPORTS,
        "queue_filter": queue_filter,
        "states": ReportState,
        "reasons": ReportReason,
        "now": now,
    }
    return render_console_page(request, "reports/queue.html", context)


@router.get("/{report_id}")
async def show_report(
    request: Request,
    report_id: UUID,
    _: CurrentStaff,
    session: SessionDep,
    now: NowDep,
    through: Annotated[int | None, Query(ge=1)] = None,
) -> Response:
    """`through` is the sequence number at which the page of the chat ends."""
    report = await get_report(session, report_id=report_id)
    context = await load_report_context(session, report=report, through_sequence=through, now=now)
    return render_console_page(request, "reports/detail.html", context)


@router.post("/{report_id}")
async def decide_report(
    request: Request,
    report_id: UUID,
    context: ModerationContextDep,
    session: SessionDep,
    decision: Annotated[Decision, Form()],
    note: NoteField = "",
    reason: ReasonFilter = None,
) -> Response:
    """Lead to the next open report. `reason` keeps the moderator within their queue filter."""
    report = await get_report(session, report_id=report_id)

    async def render_refusal(status_code: int, **values: object) -> Response:
        page_context = await load_report_context(session, report=report, now=context.now)
        page_context.update(values, note=note)
        return render_console_page(
            request, "reports/detail.html", page_context, status_code=status_code
        )

    if note_error := get_note_error(note):
        return await render_refusal(422, note_error=note_error)
    try:
        status = await review_report(
            session, context=context, report=report, decision=decision, note=note
        )
    except ReportAlreadyReviewedError as error:
        await session.refresh(report, ["state", "action", "reviewer_id", "reviewed_at"])
        return await render_refusal(error.status_code, has_conflict=True)

    next_report_id = await find_next_report_id(session, report=report, reason=reason)
    path = f"{router.prefix}/{next_report_id}" if next_report_id else router.prefix
    return redirect_with_notice(
        f"{path}?reason={reason}" if reason else path,
        build_decision_notice(report, decision=decision, target_status=status),
    )


def build_decision_notice(report: Report, *, decision: Decision, target_status: UserStatus) -> str:
    name = report.profile_snapshot["first_name"] or "Deleted member"
    notice = NOTICES_BY_DECISION[decision].format(name=name)
    if decision in ("dismiss", "warn") and target_status in SANCTIONED_STATUSES:
        return f"{notice} Their account is still {target_status}."
    return notice


async def load_report_context(
    session: AsyncSession, *, report: Report, now: datetime, through_sequence: int | None = None
) -> dict[str, object]:
    is_other_report = Report.id != report.id
    context: dict[str, object] = {
        "report": report,
        "current_profile": build_profile_snapshot(report.target, today=get_japan_date(now)),
        "reports_about_target": await get_recent_reports(
            session, Report.target_id == report.target_id, is_other_report
        ),
        "reports_by_reporter": await get_recent_reports(
            session, Report.reporter_id == report.reporter_id, is_other_report
        ),
        "stored_photo_ids": {str(photo_id) for photo_id in report.photo_ids},
        "transcript_page_size": TRANSCRIPT_PAGE_SIZE,
        "now": now,
    }
    if report.match:
        context["transcript"] = await get_transcript_page(
            session, report=report, match=report.match, through_sequence=through_sequence
        )
    if report.state != ReportState.OPEN:
        # The review deleted the photos that only this report retained.
        photo_ids = await session.scalars(select(Photo.id).where(Photo.id.in_(report.photo_ids)))
        context["stored_photo_ids"] = {str(photo_id) for photo_id in photo_ids}
        context["review_entries"] = await get_audit_entries(
            session, AuditEntry.report_id == report.id, limit=1
        )
    return context
