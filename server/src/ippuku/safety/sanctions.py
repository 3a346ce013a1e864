"""Suspension, ban and reinstatement. `user` always comes from `lock_latest_account`."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.matches.service import close_user_matches, get_active_matches, notify_match_partners
from ippuku.notifications.events import AccountUpdateEvent
from ippuku.notifications.notifier import Notifier
from ippuku.plans.cancellation import cancel_future_plans
from ippuku.safety.mails import (
    AUTOMATIC_SUSPENSION_TEXT,
    BAN_TEXT,
    REINSTATEMENT_TEXT,
    SUSPENSION_TEXT,
    send_moderation_mail,
)
from ippuku.users.locks import lock_member
from ippuku.users.models import User, UserStatus

SANCTIONED_STATUSES = (UserStatus.SUSPENDED, UserStatus.BANNED)


def get_effective_status(user: User) -> UserStatus:
    """Return `user.status`, or for a tombstone the status that joining again would give."""
    if user.status == UserStatus.DELETED:
        return user.retained_status or UserStatus.ACTIVE
    return user.status


def set_effective_status(user: User, status: UserStatus) -> None:
    if user.status == UserStatus.DELETED:
        user.retained_status = status
    else:
        user.status = status


async def suspend_user(
    session: AsyncSession, *, notifier: Notifier, user: User, support_email: str, now: datetime
) -> None:
    """Hide an active `user` and their chats. Any other status stays as it is."""
    if get_effective_status(user) != UserStatus.ACTIVE:
        return
    set_effective_status(user, UserStatus.SUSPENDED)
    disconnect_user_sockets(notifier, user)
    matches = await get_active_matches(session, user_id=user.id)
    await cancel_future_plans(
        session, notifier=notifier, match_ids=[match.id for match in matches], now=now
    )
    await notify_match_partners(session, notifier=notifier, user_id=user.id)
    text = SUSPENSION_TEXT if user.is_suspended_by_moderator else AUTOMATIC_SUSPENSION_TEXT
    send_moderation_mail(notifier, user=user, text=text, support_email=support_email)


async def ban_user(
    session: AsyncSession, *, notifier: Notifier, user: User, support_email: str, now: datetime
) -> None:
    # An age gate rejection is kept, because a ban can be lifted.
    if get_effective_status(user) in (UserStatus.BANNED, UserStatus.UNDERAGE):
        return
    set_effective_status(user, UserStatus.BANNED)
    disconnect_user_sockets(notifier, user)
    await lock_member(session, user_id=user.id)
    await close_user_matches(session, notifier=notifier, user_id=user.id, now=now)
    send_moderation_mail(notifier, user=user, text=BAN_TEXT, support_email=support_email)


async def reinstate_user(
    session: AsyncSession, *, notifier: Notifier, user: User, support_email: str
) -> None:
    """`user` must have one of `SANCTIONED_STATUSES`."""
    set_effective_status(user, UserStatus.ACTIVE)
    user.is_suspended_by_moderator = False
    await notify_match_partners(session, notifier=notifier, user_id=user.id)
    send_moderation_mail(notifier, user=user, text=REINSTATEMENT_TEXT, support_email=support_email)


def disconnect_user_sockets(notifier: Notifier, user: User) -> None:
    # The sessions stay valid, so that the app's next request gets a 403 that names the sanction.
    notifier.emit_to_user(user.id, AccountUpdateEvent())
    notifier.disconnect_user(user.id)
