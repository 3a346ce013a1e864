"""Account deletion by email code, for people who cannot or no longer use the app."""

from typing import Annotated

from fastapi import APIRouter, Form, Request
from fastapi.responses import HTMLResponse
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import select

from ippuku.accounts.deletion import delete_user
from ippuku.auth.apple import AppleClientDep
from ippuku.auth.email_code_sender import EmailCodeSenderDep
from ippuku.auth.email_codes import verify_email_code
from ippuku.auth.models import EmailCodePurpose
from ippuku.core.clock import NowDep
from ippuku.core.database import SessionDep
from ippuku.core.errors import RateLimitError, ServiceUnavailableError
from ippuku.core.settings import SettingsDep
from ippuku.core.text import Email
from ippuku.notifications.notifier import NotifierDep
from ippuku.photos.storage import PhotoStorageDep
from ippuku.site.rendering import renderer
from ippuku.users.models import User

email_adapter = TypeAdapter[str](Email)

router = APIRouter(prefix="/delete-account")


@router.get("")
async def show_deletion_form(request: Request) -> HTMLResponse:
    return render_email_step(request)


@router.post("/code")
async def send_deletion_code(
    request: Request,
    code_sender: EmailCodeSenderDep,
    email: Annotated[str, Form()] = "",
) -> HTMLResponse:
    try:
        normalized_email = email_adapter.validate_python(email)
    except ValidationError:
        return render_email_step(request, email=email, status_code=422)
    try:
        await code_sender.send_code(
            email=normalized_email, purpose=EmailCodePurpose.ACCOUNT_DELETION
        )
    except (RateLimitError, ServiceUnavailableError) as error:
        response = render_email_step(request, email=email, status_code=error.status_code)
        response.headers.update(error.headers or {})
        return response
    return render_code_step(request, email=normalized_email)


@router.post("")
async def confirm_deletion(
    request: Request,
    session: SessionDep,
    notifier: NotifierDep,
    storage: PhotoStorageDep,
    apple_client: AppleClientDep,
    settings: SettingsDep,
    now: NowDep,
    email: Annotated[Email, Form()],
    code: Annotated[str, Form()] = "",
) -> HTMLResponse:
    is_verified = await verify_email_code(
        session,
        email=email,
        code=code,
        purpose=EmailCodePurpose.ACCOUNT_DELETION,
        secret_key=settings.secret_key,
        now=now,
    )
    if not is_verified:
        return render_code_step(request, email=email, code=code, status_code=400)

    # An Apple account and an email account can have the same address.
    users = (await session.scalars(select(User).where(User.email == email).order_by(User.id))).all()
    for user in users:
        await delete_user(
            session,
            user=user,
            notifier=notifier,
            storage=storage,
            apple_client=apple_client,
            now=now,
        )
    return renderer.render_page(request, "deletion_result.html", {"is_deleted": bool(users)})


def render_email_step(request: Request, *, email: str = "", status_code: int = 200) -> HTMLResponse:
    context = {"email": email, "status_code": status_code}
    return renderer.render_page(request, "deletion_email.html", context, status_code=status_code)


def render_code_step(
    request: Request, *, email: str, code: str = "", status_code: int = 200
) -> HTMLResponse:
    context = {"email": email, "code": code, "status_code": status_code}
    return renderer.render_page(request, "deletion_code.html", context, status_code=status_code)
