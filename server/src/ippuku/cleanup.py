"""Deletes what has expired. `ippuku cleanup` runs it, typically once a day."""

from datetime import datetime

from sqlalchemy import delete, text
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.adapters import Adapters
from ippuku.auth.apple_credentials import retry_apple_revocations
from ippuku.auth.cleanup import delete_expired_credentials
from ippuku.moderation.models import StaffSession
from ippuku.photos.service import delete_orphaned_photos


async def delete_expired_data(session: AsyncSession, *, adapters: Adapters) -> dict[str, int]:
    """Return the number of deleted items of each kind."""
    # These statements scan whole tables, which can outlast the timeout of a request.
    await session.execute(text("SET LOCAL statement_timeout = 0"))
    now = adapters.clock.get_time()
    counts = {
        "expired codes and sessions": await delete_expired_credentials(
            session, push_sender=adapters.push_sender, now=now
        ),
        "expired staff sessions": await delete_expired_staff_sessions(session, now=now),
        "orphaned photos": await delete_orphaned_photos(
            session, storage=adapters.photo_storage, now=now
        ),
    }
    if adapters.apple_client:
        counts["revoked Apple tokens"] = await retry_apple_revocations(
            session, apple_client=adapters.apple_client
        )
    return counts


async def delete_expired_staff_sessions(session: AsyncSession, *, now: datetime) -> int:
    connection = await session.connection()
    result = await connection.execute(delete(StaffSession).where(StaffSession.expires_at <= now))
    return result.rowcount
