"""Refusals here are returned, not raised, so that attempts and used credentials are committed."""

from datetime import datetime

from fastapi import APIRouter, Response
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.accounts.schemas import AppleSignIn, EmailSignIn, SignInResult
from ippuku.accounts.sign_in import sign_in_subject
from ippuku.auth.apple import AppleClientDep
from ippuku.auth.apple_credentials import consume_nonce
from ippuku.auth.email_codes import verify_email_code
from ippuku.auth.errors import InvalidEmailCodeError
from ippuku.auth.models import EmailCodePurpose
from ippuku.auth.sessions import create_user_session, get_status_error
from ippuku.auth.subjects import compute_apple_subject_hash, compute_email_subject_hash
from ippuku.core.clock import NowDep, get_japan_date
from ippuku.core.database import SessionDep
from ippuku.core.error_handlers import build_error_response
from ippuku.core.errors import ForbiddenError, ServiceUnavailableError
from ippuku.core.settings import SettingsDep
from ippuku.users.me import build_me
from ippuku.users.models import User

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/email/session", response_model=SignInResult)
async def sign_in_with_email(
    body: EmailSignIn, session: SessionDep, settings: SettingsDep, now: NowDep
) -> SignInResult | Response:
    is_verified = await verify_email_code(
        session,
        email=body.email,
        code=body.code,
        purpose=EmailCodePurpose.MEMBER_SIGN_IN,
        secret_key=settings.secret_key,
        now=now,
    )
    if not is_verified:
        return build_error_response(InvalidEmailCodeError("code is wrong, used or expired"))

    result = await sign_in_subject(
        session,
        subject_hash=compute_email_subject_hash(body.email, secret_key=settings.secret_key),
        email=body.email,
        secret_key=settings.secret_key,
        now=now,
    )
    if isinstance(result, ForbiddenError):
        return build_error_response(result)
    result.tutorial_seen |= body.tutorial_seen
    return start_session(session, user=result, now=now)


@router.post("/apple/session", response_model=SignInResult)
async def sign_in_with_apple(
    body: AppleSignIn,
    apple_client: AppleClientDep,
    session: SessionDep,
    settings: SettingsDep,
    now: NowDep,
) -> SignInResult | Response:
    if apple_client is None:
        raise ServiceUnavailableError("The APPLE_SIGN_IN_* settings are not set")
    identity = await apple_client.verify_identity_token(body.identity_token)
    await consume_nonce(session, nonce=identity.nonce, now=now)
    refresh_token = await apple_client.exchange_code(
        body.authorization_code, subject=identity.subject
    )

    result = await sign_in_subject(
        session,
        subject_hash=compute_apple_subject_hash(identity.subject, secret_key=settings.secret_key),
        email=identity.email,
        secret_key=settings.secret_key,
        now=now,
    )
    if isinstance(result, ForbiddenError):
        return build_error_response(result)
    result.apple_refresh_token = refresh_token
    result.tutorial_seen |= body.tutorial_seen
    return start_session(session, user=result, now=now)


def start_session(session: AsyncSession, *, user: User, now: datetime) -> SignInResult | Response:
    if error := get_status_error(user.status):
        return build_error_response(error)
    return SignInResult(
        token=create_user_session(session, user_id=user.id, now=now),
        me=build_me(user, today=get_japan_date(now)),
    )
