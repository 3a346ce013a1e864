"""Signed links to the data export, because a phone's browser has no session token."""

from datetime import datetime, timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.auth.models import UserSession
from ippuku.core.hashing import compute_keyed_hash
from ippuku.users.models import User

EXPORT_PATH = "/data-export"
LINK_LIFETIME = timedelta(minutes=5)


def create_export_url(*, session_id: UUID, secret_key: SecretStr, now: datetime) -> str:
    """The link names a session, so signing out also ends it."""
    claims = {"sub": str(session_id), "exp": now + LINK_LIFETIME}
    return f"{EXPORT_PATH}?token={jwt.encode(claims, derive_signing_key(secret_key))}"


async def find_export_owner(
    session: AsyncSession, *, token: str, secret_key: SecretStr, now: datetime
) -> User | None:
    """Return the user of `token`, or None if it is invalid or expired."""
    try:
        # PyJWT would compare `exp` with the system clock instead of `now`.
        claims = jwt.decode(token, derive_signing_key(secret_key), options={"verify_exp": False})
    except jwt.InvalidTokenError:
        return None
    if claims["exp"] <= now.timestamp():
        return None
    return await session.scalar(
        select(User).join(UserSession).where(UserSession.id == UUID(claims["sub"]))
    )


def derive_signing_key(secret_key: SecretStr) -> jwt.Key:
    secret = compute_keyed_hash("data-export-link", secret_key=secret_key)
    return jwt.Key.from_secret(secret, "HS256")
