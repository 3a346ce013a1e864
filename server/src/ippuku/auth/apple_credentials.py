"""The stored side of Sign in with Apple: single-use nonces and pending revocations."""

from datetime import datetime, timedelta

import structlog
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.auth.apple import AppleClient
from ippuku.auth.errors import InvalidAppleCredentialError
from ippuku.auth.models import AppleNonce, AppleRevocation
from ippuku.core.errors import ServiceUnavailableError
from ippuku.core.hashing import generate_token, hash_token

NONCE_LIFETIME = timedelta(minutes=10)

logger = structlog.get_logger()


def issue_nonce(session: AsyncSession, *, now: datetime) -> str:
    nonce = generate_token()
    session.add(AppleNonce(nonce_hash=hash_token(nonce), expires_at=now + NONCE_LIFETIME))
    return nonce


async def consume_nonce(session: AsyncSession, *, nonce: str, now: datetime) -> None:
    expires_at = await session.scalar(
        delete(AppleNonce)
        .where(AppleNonce.nonce_hash == hash_token(nonce))
        .returning(AppleNonce.expires_at)
    )
    if expires_at is None or expires_at <= now:
        raise InvalidAppleCredentialError("The nonce of identity_token is unknown, used or expired")


async def revoke_or_queue_token(
    session: AsyncSession, *, apple_client: AppleClient | None, refresh_token: str
) -> None:
    """Revoke `refresh_token` now or, during an outage, leave it to `retry_apple_revocations`."""
    if apple_client is None or not await attempt_revocation(apple_client, refresh_token):
        session.add(AppleRevocation(refresh_token=refresh_token))


async def retry_apple_revocations(session: AsyncSession, *, apple_client: AppleClient) -> int:
    """Return the number of queued tokens that Apple has now revoked."""
    revoked_count = 0
    for revocation in await session.scalars(select(AppleRevocation)):
        if await attempt_revocation(apple_client, revocation.refresh_token):
            await session.delete(revocation)
            revoked_count += 1
    return revoked_count


async def attempt_revocation(apple_client: AppleClient, refresh_token: str) -> bool:
    try:
        await apple_client.revoke_token(refresh_token)
    except ServiceUnavailableError as error:
        logger.warning("apple_revocation_failed", reason=str(error))
        return False
    return True
