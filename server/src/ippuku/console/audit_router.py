from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from ippuku.console.dependencies import CurrentStaff
from ippuku.console.forms import EmptyAsNone
from ippuku.console.paging import split_page_by_key
from ippuku.console.rendering import render_console_page
from ippuku.core.cursors import PAGE_SIZE
from ippuku.core.database import SessionDep
from ippuku.core.text import NormalizedText
from ippuku.moderation.audit import build_subject_condition, get_audit_entries, get_member_names
from ippuku.moderation.models import AuditAction, AuditEntry
from ippuku.moderation.staff import list_staff_members

MAX_BIGINT = 2**63 - 1

router = APIRouter()


@router.get("/console/audit")
async def show_audit_log(
    request: Request,
    _: CurrentStaff,
    session: SessionDep,
    action: Annotated[AuditAction | None, EmptyAsNone] = None,
    staff_id: Annotated[UUID | None, EmptyAsNone] = None,
    subject_id: Annotated[str, Query(max_length=200), NormalizedText] = "",
    after: Annotated[int, Query(ge=0, le=MAX_BIGINT)] = MAX_BIGINT,
) -> Response:
    conditions = [AuditEntry.id < after]
    if action:
        conditions.append(AuditEntry.action == action)
    if staff_id:
        conditions.append(AuditEntry.staff_id == staff_id)
    if subject_id:
        conditions.append(await build_subject_condition(session, subject_id=subject_id))
    rows = await get_audit_entries(session, *conditions, limit=PAGE_SIZE + 1)
    entries, next_cursor = split_page_by_key(rows, lambda entry: entry.id, PAGE_SIZE)
    staff_members = await list_staff_members(session)
    context = {
        "entries": entries,
        "next_cursor": next_cursor,
        "member_names": await get_member_names(session, entries=entries),
        "actions": AuditAction,
        "staff_options": [("", "Everyone"), *((staff.id, staff.email) for staff in staff_members)],
        "action": action,
        "staff_id": staff_id,
        "subject_id": subject_id,
    }
    return render_console_page(request, "audit.html", context)
