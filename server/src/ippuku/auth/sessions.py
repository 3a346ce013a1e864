"""Members' session tokens."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from ippuku.auth.errors import AccountBannedError, AccountSuspendedError, AccountUnderageError
from ippuku.auth.models import UserSession
from ippuku.core.clock import get_japan_date
from ippuku.core.errors import ForbiddenError, UnauthenticatedError
from ippuku.core.hashing import generate_token, hash_token
from ippuku.notifications.notifier import Notifier
from ippuku.users.models import User, UserStatus

SESSION_LIFETIME = timedelta(days=90)
# Recording each use would make every request a write.
LAST_USE_PRECISION = timedelta(hours=1)

ERRORS_BY_STATUS: dict[UserStatus, type[ForbiddenError]] = {
    UserStatus.SUSPENDED: AccountSuspendedError,
    UserStatus.BANNED: AccountBannedError,
    UserStatus.UNDERAGE: AccountUnderageError,
}


def create_user_session(session: AsyncSession, *, user_id: UUID, now: datetime) -> str:
    """Return the new session's token, of which only the hash is stored."""
    token = generate_token()
    session.add(UserSession(user_id=user_id, token_hash=hash_token(token), last_used_at=now))
    return token


async def authenticate_token(session: AsyncSession, *, token: str, now: datetime) -> UserSession:
    """Return the session of `token` with `user.station` loaded, whatever the user's status."""
    user_session = await session.scalar(
        select(UserSession)
        .options(joinedload(UserSession.user, innerjoin=True).joinedload(User.station))
        .where(
            UserSession.token_hash == hash_token(token),
            UserSession.last_used_at > now - SESSION_LIFETIME,
        )
    )
    if user_session is None or user_session.user.status == UserStatus.DELETED:
        raise UnauthenticatedError("The session token is unknown or expired")
    user_session.user.last_active_date = get_japan_date(now)
    if now - user_session.last_used_at > LAST_USE_PRECISION:
        # A statement, because flushing the attribute fails if the session was just revoked.
        await session.execute(
            update(UserSession).where(UserSession.id == user_session.id).values(last_used_at=now)
        )
    return user_session


def get_status_error(status: UserStatus) -> ForbiddenError | None:
    error_class = ERRORS_BY_STATUS.get(status)
    return error_class(f"The account has status={status}") if error_class else None


def require_active_status(user: User) -> None:
    # A request that has waited for the row lock can find the account deleted.
    if user.status == UserStatus.DELETED:
        raise UnauthenticatedError(f"user_id={user.id} is deleted")
    if error := get_status_error(user.status):
        raise error


async def set_push_token(
    session: AsyncSession, *, notifier: Notifier, user_session: UserSession, push_token: str
) -> None:
    """Attach `push_token` to `user_session` alone, since a phone shows one member's pushes."""
    if user_session.push_token and user_session.push_token != push_token:
        notifier.unregister_push_token(user_session.push_token)
    await session.execute(
        update(UserSession)
        .where(UserSession.push_token == push_token, UserSession.id != user_session.id)
        .values(push_token=None)
    )
    user_session.push_token = push_token
    notifier.register_push_token(user_session.user_id, push_token)


async def revoke_user_session(
    session: AsyncSession, *, notifier: Notifier, session_id: UUID
) -> None:
    await delete_sessions(session, notifier=notifier, condition=UserSession.id == session_id)
    notifier.disconnect_session(session_id)


async def revoke_user_sessions(session: AsyncSession, *, notifier: Notifier, user_id: UUID) -> None:
    """Sign `user_id` out on every phone. Their tokens get 401 from then on, whatever the status."""
    await delete_sessions(session, notifier=notifier, condition=UserSession.user_id == user_id)
    notifier.disconnect_user(user_id)


async def delete_sessions(
    session: AsyncSession, *, notifier: Notifier, condition: ColumnElement[bool]
) -> None:
    push_tokens = await session.scalars(
        delete(UserSession).where(condition).returning(UserSession.push_token)
    )
    for push_token in filter(None, push_tokens):
        notifier.unregister_push_token(push_token)
