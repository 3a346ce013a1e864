from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Form, Header, Request, Response
from fastapi.responses import RedirectResponse
from pydantic import TypeAdapter, ValidationError

from ippuku.auth.email_code_sender import EmailCodeSenderDep
from ippuku.auth.email_codes import verify_email_code
from ippuku.auth.models import EmailCodePurpose
from ippuku.console.dependencies import SESSION_COOKIE, SIGN_IN_PATH, CurrentStaff
from ippuku.console.rendering import CONSOLE_PATH, redirect_with_notice, render_console_page
from ippuku.core.clock import NowDep
from ippuku.core.database import SessionDep
from ippuku.core.errors import BadRequestError
from ippuku.core.settings import SettingsDep
from ippuku.core.text import Email, NormalizedText
from ippuku.moderation.staff import create_staff_session, find_staff_by_email, revoke_staff_session

email_adapter = TypeAdapter[str](Email)


async def reject_cross_site_request(sec_fetch_site: Annotated[str, Header()] = "none") -> None:
    """Protect the forms that precede a session, and so have no CSRF token."""
    if sec_fetch_site not in ("same-origin", "none"):
        raise BadRequestError(f"Sec-Fetch-Site={sec_fetch_site} is not allowed")


router = APIRouter(prefix=CONSOLE_PATH)


@router.get("/sign-in")
async def show_staff_sign_in(request: Request) -> Response:
    return render_console_page(request, "sign_in/email.html", {"email": "", "error": None})


@router.post("/sign-in", dependencies=[Depends(reject_cross_site_request)])
async def send_staff_code(
    request: Request,
    code_sender: EmailCodeSenderDep,
    email: Annotated[str, Form(), NormalizedText] = "",
) -> Response:
    """Mail any address, so that the response does not reveal who is staff."""
    try:
        email = email_adapter.validate_python(email)
    except ValidationError:
        context = {"email": email, "error": "Enter an email address, like name@example.com."}
        return render_console_page(request, "sign_in/email.html", context, status_code=422)
    await code_sender.send_code(email=email, purpose=EmailCodePurpose.STAFF_SIGN_IN)
    return render_console_page(request, "sign_in/code.html", {"email": email, "error": None})


@router.post("/sign-in/code", dependencies=[Depends(reject_cross_site_request)])
async def sign_in_staff(
    request: Request,
    session: SessionDep,
    settings: SettingsDep,
    now: NowDep,
    email: Annotated[Email, Form()],
    code: Annotated[str, Form(), NormalizedText] = "",
) -> Response:
    if not await verify_email_code(
        session,
        email=email,
        code=code,
        purpose=EmailCodePurpose.STAFF_SIGN_IN,
        secret_key=settings.secret_key,
        now=now,
    ):
        context = {"email": email, "error": "That code is wrong or has expired."}
        return render_console_page(request, "sign_in/code.html", context, status_code=400)
    staff = await find_staff_by_email(session, email=email)
    if staff is None:
        context = {"email": email, "error": "This address isn’t on the staff list."}
        return render_console_page(request, "sign_in/email.html", context, status_code=400)

    response = RedirectResponse(f"{CONSOLE_PATH}/reports", HTTPStatus.SEE_OTHER)
    response.set_cookie(
        SESSION_COOKIE,
        create_staff_session(session, staff_id=staff.id, now=now),
        path=CONSOLE_PATH,
        secure=settings.public_url.startswith("https://"),
        httponly=True,
        samesite="lax",
    )
    return response


@router.post("/sign-out")
async def sign_out_staff(request: Request, _: CurrentStaff, session: SessionDep) -> Response:
    await revoke_staff_session(session, token=request.cookies[SESSION_COOKIE])
    response = redirect_with_notice(SIGN_IN_PATH, "You’re signed out.")
    response.delete_cookie(SESSION_COOKIE, path=CONSOLE_PATH)
    return response
