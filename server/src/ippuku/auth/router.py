from fastapi import APIRouter

from ippuku.auth.apple_credentials import issue_nonce
from ippuku.auth.dependencies import ClientAddress, CurrentSession
from ippuku.auth.email_code_sender import EmailCodeSenderDep
from ippuku.auth.models import EmailCodePurpose
from ippuku.auth.schemas import IssuedAppleNonce, PushTokenUpdate, SignInCodeRequest
from ippuku.auth.sessions import require_active_status, revoke_user_session, set_push_token
from ippuku.core.clock import NowDep
from ippuku.core.database import SessionDep
from ippuku.core.rate_limits import RateLimit, RateLimiterDep
from ippuku.notifications.notifier import NotifierDep

NONCES_PER_CLIENT_ADDRESS = RateLimit("apple_nonces_per_client_address", "100/hour")

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/email/code", status_code=204)
async def send_sign_in_code(body: SignInCodeRequest, code_sender: EmailCodeSenderDep) -> None:
    await code_sender.send_code(email=body.email, purpose=EmailCodePurpose.MEMBER_SIGN_IN)


@router.post("/apple/nonce")
async def create_apple_nonce(
    client_address: ClientAddress, session: SessionDep, rate_limiter: RateLimiterDep, now: NowDep
) -> IssuedAppleNonce:
    await rate_limiter.enforce_limit(NONCES_PER_CLIENT_ADDRESS, key=client_address)
    return IssuedAppleNonce(nonce=issue_nonce(session, now=now))


@router.put("/push-token", status_code=204)
async def register_push_token(
    body: PushTokenUpdate, user_session: CurrentSession, session: SessionDep, notifier: NotifierDep
) -> None:
    require_active_status(user_session.user)
    await set_push_token(
        session, notifier=notifier, user_session=user_session, push_token=body.token
    )


@router.delete("/session", status_code=204)
async def sign_out(
    user_session: CurrentSession, session: SessionDep, notifier: NotifierDep
) -> None:
    await revoke_user_session(session, notifier=notifier, session_id=user_session.id)
