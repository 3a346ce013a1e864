from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.auth.models import AppleNonce, EmailCode, UserSession
from ippuku.auth.sessions import SESSION_LIFETIME


async def delete_expired_credentials(session: AsyncSession, *, now: datetime) -> int:
    """Delete expired email codes, Apple nonces and member sessions, and return their count."""
    statements = [
        delete(EmailCode).where(EmailCode.expires_at <= now),
        delete(AppleNonce).where(AppleNonce.expires_at <= now),
        delete(UserSession).where(UserSession.last_used_at <= now - SESSION_LIFETIME),
    ]
    connection = await session.connection()
    return sum([(await connection.execute(statement)).rowcount for statement in statements])
