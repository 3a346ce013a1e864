from datetime import datetime
from functools import partial

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.auth.models import AppleNonce, EmailCode, UserSession
from ippuku.auth.sessions import SESSION_LIFETIME
from ippuku.core.database import run_after_commit
from ippuku.notifications.push import PushSender


async def delete_expired_credentials(
    session: AsyncSession, *, push_sender: PushSender | None, now: datetime
) -> int:
    """Delete expired email codes, Apple nonces and member sessions, and return their count."""
    connection = await session.connection()
    codes = await connection.execute(delete(EmailCode).where(EmailCode.expires_at <= now))
    nonces = await connection.execute(delete(AppleNonce).where(AppleNonce.expires_at <= now))
    user_sessions = await connection.execute(
        delete(UserSession)
        .where(UserSession.last_used_at <= now - SESSION_LIFETIME)
        .returning(UserSession.push_token)
    )
    push_tokens = user_sessions.scalars().all()
    if push_sender:
        for push_token in filter(None, push_tokens):
            run_after_commit(session, partial(push_sender.unregister_token, token=push_token))
    return codes.rowcount + nonces.rowcount + len(push_tokens)
