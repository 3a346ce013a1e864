"""Account deletion. `rejoining.py` lists what outlives it."""

from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.auth.apple import AppleClient
from ippuku.auth.apple_credentials import revoke_or_queue_token
from ippuku.auth.sessions import revoke_user_sessions
from ippuku.billing.member_data import delete_billing_data
from ippuku.deck.models import Swipe
from ippuku.matches.service import get_active_matches, notify_match_partners
from ippuku.notifications.notifier import Notifier
from ippuku.photos.models import Photo
from ippuku.photos.service import remove_photos
from ippuku.photos.storage import PhotoStorage
from ippuku.plans.cancellation import cancel_future_plans
from ippuku.plans.models import PlanNotice
from ippuku.safety.models import Block
from ippuku.users.locks import lock_member
from ippuku.users.models import GenderFilter, User, UserStatus

DELETED_REFERENCES = [Swipe.from_id, Swipe.to_id, Block.blocker_id, PlanNotice.user_id]


async def delete_user(
    session: AsyncSession,
    *,
    user: User,
    notifier: Notifier,
    storage: PhotoStorage,
    apple_client: AppleClient | None,
    now: datetime,
) -> None:
    """Reduce `user` to a tombstone, which remains as the anonymous sender of their messages."""
    # Apple is called before any lock is taken, because it can be slow.
    if user.apple_refresh_token:
        await revoke_or_queue_token(
            session, apple_client=apple_client, refresh_token=user.apple_refresh_token
        )

    # The lock keeps a concurrent sanction from being lost.
    await session.refresh(user, with_for_update={"key_share": True, "of": User})
    if user.status == UserStatus.DELETED:
        return
    await revoke_user_sessions(session, notifier=notifier, user_id=user.id)
    await lock_member(session, user_id=user.id)
    erase_personal_columns(user)
    await session.flush()

    photo_ids = await session.scalars(select(Photo.id).where(Photo.owner_id == user.id))
    await remove_photos(session, storage=storage, photo_ids=photo_ids.all(), now=now)

    match_ids = [match.id for match in await get_active_matches(session, user_id=user.id)]
    await cancel_future_plans(session, notifier=notifier, match_ids=match_ids, now=now)
    await notify_match_partners(session, notifier=notifier, user_id=user.id)

    await delete_billing_data(session, user_id=user.id)
    for column in DELETED_REFERENCES:
        await session.execute(delete(column.class_).where(column == user.id))


def erase_personal_columns(user: User) -> None:
    user.retained_status = user.status
    user.status = UserStatus.DELETED
    user.profile_complete = False
    user.email = None
    user.apple_refresh_token = None
    user.birth_date = None
    user.first_name = None
    user.gender = None
    user.reason = None
    user.departure_date = None
    user.bio = ""
    user.photos = []
    user.station_id = None
    user.gender_filter = GenderFilter.EVERYONE
    user.is_visible_to_same_gender_only = False
