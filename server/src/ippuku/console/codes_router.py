from collections.abc import Mapping
from http import HTTPStatus

from fastapi import APIRouter, Request, Response
from pydantic import ValidationError

from ippuku.codes.errors import CodeTakenError
from ippuku.codes.invite_codes import generate_code
from ippuku.codes.models import CodeKind
from ippuku.codes.redemptions import find_closure_reason
from ippuku.codes.schemas import WellFormedCode
from ippuku.codes.staff_codes import create_staff_code, disable_staff_code, list_staff_codes
from ippuku.console.codes_form import ERROR_TEXTS, CodeForm
from ippuku.console.dependencies import CurrentStaff
from ippuku.console.forms import get_field_errors
from ippuku.console.paging import split_page_by_key
from ippuku.console.rendering import redirect_with_notice, render_console_page
from ippuku.core.clock import NowDep, get_japan_date
from ippuku.core.database import SessionDep
from ippuku.core.errors import ConflictError
from ippuku.moderation.audit import record_audit_entry
from ippuku.moderation.models import AuditAction

CODES_PATH = "/console/codes"
PAGE_SIZE = 50

router = APIRouter(prefix=CODES_PATH)


@router.get("")
async def show_codes(
    request: Request,
    _: CurrentStaff,
    session: SessionDep,
    now: NowDep,
    after: WellFormedCode | None = None,
) -> Response:
    rows = await list_staff_codes(session, after_code=after, limit=PAGE_SIZE + 1)
    codes, next_cursor = split_page_by_key(rows, lambda code: code.code, PAGE_SIZE)
    context = {
        "rows": [(code, find_closure_reason(code, now=now)) for code in codes],
        "next_cursor": next_cursor,
    }
    return render_console_page(request, "codes/list.html", context)


@router.get("/new")
async def show_code_form(request: Request, _: CurrentStaff) -> Response:
    return render_code_form(request, values={"kind": CodeKind.COUPON, "matchas": 10}, errors={})


@router.post("/new")
async def create_code(
    request: Request, staff: CurrentStaff, session: SessionDep, now: NowDep
) -> Response:
    values = {name: value for name, value in (await request.form()).items() if str(value).strip()}
    try:
        form = CodeForm.model_validate(values, context=get_japan_date(now))
        code = await create_staff_code(
            session,
            code=form.code or generate_code(),
            kind=form.kind,
            matchas=form.matchas,
            issuer_name=form.issuer_name,
            max_uses=form.max_uses,
            expires_at=form.compute_expiry_time(),
            now=now,
        )
    except ValidationError as error:
        errors = get_field_errors(error, ERROR_TEXTS)
        return render_code_form(request, values=values, errors=errors)
    except CodeTakenError:
        return render_code_form(request, values=values, errors={"code": "That code is taken."})

    await record_audit_entry(
        session,
        staff_id=staff.id,
        action=AuditAction.CREATE_CODE,
        subject_id=code.code,
        note=f"{code.matchas} matchas, for {code.issuer_name}",
        now=now,
    )
    return redirect_with_notice(CODES_PATH, f"{code.code} is ready to hand out.")


@router.post("/{code}/disable")
async def disable_code(
    code: WellFormedCode, staff: CurrentStaff, session: SessionDep, now: NowDep
) -> Response:
    if not await disable_staff_code(session, code=code, now=now):
        raise ConflictError(f"code={code} is not an enabled staff code")
    await record_audit_entry(
        session,
        staff_id=staff.id,
        action=AuditAction.DISABLE_CODE,
        subject_id=code,
        note="",
        now=now,
    )
    notice = f"{code} is disabled. Members who already entered it can still claim it."
    return redirect_with_notice(CODES_PATH, notice)


def render_code_form(
    request: Request, *, values: Mapping[str, object], errors: Mapping[str, str]
) -> Response:
    return render_console_page(
        request,
        "codes/form.html",
        {"values": values, "errors": errors},
        status_code=HTTPStatus.UNPROCESSABLE_ENTITY if errors else HTTPStatus.OK,
    )
