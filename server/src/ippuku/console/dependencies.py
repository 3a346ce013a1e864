"""Staff authentication and CSRF protection for console routes."""

import hmac
from http import HTTPStatus
from typing import Annotated

from fastapi import Depends, HTTPException, Request
from pydantic import SecretStr

from ippuku.core.clock import NowDep
from ippuku.core.database import SessionDep
from ippuku.core.errors import BadRequestError
from ippuku.core.hashing import compute_keyed_hash
from ippuku.core.settings import SettingsDep
from ippuku.moderation.context import ModerationContext
from ippuku.moderation.models import StaffMember
from ippuku.moderation.staff import find_staff_by_token
from ippuku.notifications.notifier import NotifierDep
from ippuku.photos.storage import PhotoStorageDep

SESSION_COOKIE = "console_session"
SIGN_IN_PATH = "/console/sign-in"


class InvalidCsrfTokenError(BadRequestError):
    code = "invalid_csrf_token"


def compute_csrf_token(session_token: str, *, secret_key: SecretStr) -> str:
    return compute_keyed_hash(f"csrf:{session_token}", secret_key=secret_key).hex()


async def get_current_staff(
    request: Request, session: SessionDep, settings: SettingsDep, now: NowDep
) -> StaffMember:
    session_token = request.cookies.get(SESSION_COOKIE, "")
    staff = await find_staff_by_token(session, token=session_token, now=now)
    if staff is None:
        raise HTTPException(HTTPStatus.SEE_OTHER, headers={"Location": SIGN_IN_PATH})

    csrf_token = compute_csrf_token(session_token, secret_key=settings.secret_key)
    if request.method != "GET":
        submitted_token = str((await request.form()).get("csrf_token"))
        if not hmac.compare_digest(submitted_token.encode(), csrf_token.encode()):
            raise InvalidCsrfTokenError("csrf_token does not belong to this session")

    request.state.staff = staff
    request.state.csrf_token = csrf_token
    return staff


CurrentStaff = Annotated[StaffMember, Depends(get_current_staff)]
"""Redirects to sign-in without a staff session. A POST must carry the `csrf_token` form field."""


async def get_moderation_context(
    staff: CurrentStaff,
    notifier: NotifierDep,
    storage: PhotoStorageDep,
    settings: SettingsDep,
    now: NowDep,
) -> ModerationContext:
    return ModerationContext(
        staff_id=staff.id,
        notifier=notifier,
        storage=storage,
        support_email=settings.support_email,
        now=now,
    )


ModerationContextDep = Annotated[ModerationContext, Depends(get_moderation_context)]
