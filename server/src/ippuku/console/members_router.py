from datetime import datetime
from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Query, Request, Response
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.console.dependencies import CurrentStaff, ModerationContextDep
from ippuku.console.forms import NoteField, get_note_error
from ippuku.console.paging import split_page_by_key
from ippuku.console.rendering import redirect_with_notice, render_console_page
from ippuku.core.clock import NowDep, get_japan_date
from ippuku.core.cursors import PAGE_SIZE
from ippuku.core.database import SessionDep
from ippuku.core.text import NormalizedText
from ippuku.moderation.audit import build_subject_condition, get_audit_entries
from ippuku.moderation.errors import (
    MemberAlreadySanctionedError,
    MemberNotSanctionedError,
    PhotoNotInProfileError,
    UnderageReportOpenError,
)
from ippuku.moderation.member_actions import (
    list_available_sanctions,
    reinstate_member,
    remove_member_photo,
    sanction_member,
)
from ippuku.moderation.member_queries import get_member, search_members
from ippuku.moderation.report_queries import get_recent_reports
from ippuku.moderation.reviews import Sanction
from ippuku.safety.models import Report
from ippuku.safety.reports import build_profile_snapshot

MAX_HISTORY_ENTRIES = 10
NOTICES_BY_SANCTION: dict[Sanction, str] = {
    "suspend": "The member is suspended.",
    "ban": "The member is banned.",
}

router = APIRouter(prefix="/console/members")


@router.get("")
async def show_member_search(
    request: Request,
    _: CurrentStaff,
    session: SessionDep,
    query: Annotated[str, Query(max_length=320), NormalizedText] = "",
    after: UUID | None = None,
) -> Response:
    rows = await search_members(session, query=query, after_id=after, limit=PAGE_SIZE + 1)
    members, next_cursor = split_page_by_key(rows, lambda member: member.id, PAGE_SIZE)
    context = {"members": members, "next_cursor": next_cursor, "query": query}
    return render_console_page(request, "members/search.html", context)


@router.get("/{user_id}")
async def show_member(
    request: Request, user_id: UUID, _: CurrentStaff, session: SessionDep, now: NowDep
) -> Response:
    return await render_member_page(request, session, user_id=user_id, now=now)


@router.post("/{user_id}/sanction")
async def submit_sanction(
    request: Request,
    user_id: UUID,
    context: ModerationContextDep,
    session: SessionDep,
    decision: Annotated[Sanction, Form()],
    note: NoteField = "",
) -> Response:
    render_form = partial(
        render_member_page, request, session, user_id=user_id, now=context.now, status_note=note
    )
    if note_error := get_note_error(note):
        return await render_form(status_code=422, status_error=note_error)
    try:
        await sanction_member(
            session, context=context, user_id=user_id, sanction=decision, note=note
        )
    except MemberAlreadySanctionedError as error:
        return await render_form(status_code=error.status_code, error_code=error.code)
    return redirect_with_notice(f"{router.prefix}/{user_id}", NOTICES_BY_SANCTION[decision])


@router.post("/{user_id}/reinstate")
async def submit_reinstatement(
    request: Request,
    user_id: UUID,
    context: ModerationContextDep,
    session: SessionDep,
    note: NoteField = "",
) -> Response:
    render_form = partial(
        render_member_page, request, session, user_id=user_id, now=context.now, status_note=note
    )
    if note_error := get_note_error(note):
        return await render_form(status_code=422, status_error=note_error)
    try:
        await reinstate_member(session, context=context, user_id=user_id, note=note)
    except (MemberNotSanctionedError, UnderageReportOpenError) as error:
        return await render_form(status_code=error.status_code, error_code=error.code)
    return redirect_with_notice(f"{router.prefix}/{user_id}", "The member is reinstated.")


@router.post("/{user_id}/remove-photo")
async def submit_photo_removal(
    request: Request,
    user_id: UUID,
    context: ModerationContextDep,
    session: SessionDep,
    photo_id: Annotated[UUID, Form()],
    note: NoteField = "",
) -> Response:
    render_form = partial(
        render_member_page,
        request,
        session,
        user_id=user_id,
        now=context.now,
        selected_photo_id=str(photo_id),
        photo_note=note,
    )
    if note_error := get_note_error(note):
        return await render_form(status_code=422, photo_error=note_error)
    try:
        await remove_member_photo(
            session, context=context, user_id=user_id, photo_id=photo_id, note=note
        )
    except PhotoNotInProfileError as error:
        return await render_form(status_code=error.status_code, error_code=error.code)
    return redirect_with_notice(f"{router.prefix}/{user_id}", "The photo is removed.")


async def render_member_page(
    request: Request,
    session: AsyncSession,
    *,
    user_id: UUID,
    now: datetime,
    status_code: int = 200,
    **form_values: str,
) -> Response:
    member = await get_member(session, user_id=user_id)
    is_about_member = await build_subject_condition(session, subject_id=str(user_id))
    context = {
        "member": member,
        "profile": build_profile_snapshot(member, today=get_japan_date(now)),
        "sanctions": list_available_sanctions(member),
        "reports_about_member": await get_recent_reports(session, Report.target_id == user_id),
        "reports_by_member": await get_recent_reports(session, Report.reporter_id == user_id),
        "history": await get_audit_entries(session, is_about_member, limit=MAX_HISTORY_ENTRIES),
        "form": form_values,
    }
    return render_console_page(request, "members/detail.html", context, status_code=status_code)
