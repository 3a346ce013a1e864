"""What a moderator can do to a member without a report. Each action writes an audit entry."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.moderation.context import ModerationContext, record_action
from ippuku.moderation.errors import (
    MemberAlreadySanctionedError,
    MemberNotSanctionedError,
    PhotoNotInProfileError,
    UnderageReportOpenError,
)
from ippuku.moderation.models import AuditAction
from ippuku.moderation.report_queries import has_open_underage_report
from ippuku.moderation.reviews import Sanction, apply_sanction
from ippuku.notifications.events import AccountUpdateEvent
from ippuku.photos.service import remove_photos
from ippuku.safety.mails import LAST_PHOTO_REMOVAL_TEXT, PHOTO_REMOVAL_TEXT, send_moderation_mail
from ippuku.safety.sanctions import SANCTIONED_STATUSES, get_effective_status, reinstate_user
from ippuku.safety.targets import lock_latest_account
from ippuku.users.models import User, UserStatus


def list_available_sanctions(user: User) -> list[Sanction]:
    """Return the sanctions that would change the account of `user`."""
    if get_effective_status(user) in (UserStatus.BANNED, UserStatus.UNDERAGE):
        return []
    return ["ban"] if user.is_suspended_by_moderator else ["suspend", "ban"]


async def sanction_member(
    session: AsyncSession,
    *,
    context: ModerationContext,
    user_id: UUID,
    sanction: Sanction,
    note: str,
) -> None:
    user = await lock_latest_account(session, user_id=user_id)
    if sanction not in list_available_sanctions(user):
        raise MemberAlreadySanctionedError(
            f"sanction={sanction} does not apply to the status of user_id={user.id}"
        )
    await apply_sanction(session, context, user, sanction)
    await record_action(session, context, AuditAction(sanction), user, note)


async def reinstate_member(
    session: AsyncSession, *, context: ModerationContext, user_id: UUID, note: str
) -> None:
    user = await lock_latest_account(session, user_id=user_id)
    if get_effective_status(user) not in SANCTIONED_STATUSES:
        raise MemberNotSanctionedError(f"user_id={user.id} is neither suspended nor banned")
    if await has_open_underage_report(session, user_id=user.id):
        raise UnderageReportOpenError(f"user_id={user.id} has an open underage report")
    await reinstate_user(
        session, notifier=context.notifier, user=user, support_email=context.support_email
    )
    await record_action(session, context, AuditAction.REINSTATE, user, note)


async def remove_member_photo(
    session: AsyncSession, *, context: ModerationContext, user_id: UUID, photo_id: UUID, note: str
) -> None:
    """Removing the last photo hides the member from the deck until they add one."""
    user = await lock_latest_account(session, user_id=user_id)
    remaining_photos = [photo for photo in user.photos if photo["id"] != str(photo_id)]
    if remaining_photos == user.photos:
        raise PhotoNotInProfileError(
            f"photo_id={photo_id} is not in the profile of user_id={user.id}"
        )
    user.photos = remaining_photos
    await remove_photos(session, storage=context.storage, photo_ids=[photo_id], now=context.now)
    context.notifier.emit_to_user(user.id, AccountUpdateEvent())
    send_moderation_mail(
        context.notifier,
        user=user,
        text=PHOTO_REMOVAL_TEXT if remaining_photos else LAST_PHOTO_REMOVAL_TEXT,
        support_email=context.support_email,
    )
    await record_action(session, context, AuditAction.REMOVE_PHOTO, user, note)
