"""Setup completion and later edits of the member's own profile."""

from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from ippuku.accounts.errors import BirthDateRequiredError, ProfileAlreadyCompleteError
from ippuku.accounts.profile_schemas import ProfileInput, ProfileSetupInput
from ippuku.auth.sessions import require_active_status
from ippuku.codes.invite_codes import get_or_create_invite_code
from ippuku.codes.redemptions import enter_code
from ippuku.core.clock import get_japan_date
from ippuku.core.errors import InvalidFieldError
from ippuku.locations.models import Station
from ippuku.notifications.notifier import Notifier
from ippuku.photos.models import Photo, PhotoReference
from ippuku.photos.service import remove_photos
from ippuku.photos.storage import PhotoStorage
from ippuku.users.models import User

MAX_STAY_DURATION = timedelta(days=3660)


async def complete_setup(
    session: AsyncSession, *, notifier: Notifier, user: User, body: ProfileSetupInput, now: datetime
) -> None:
    await lock_active_user(session, user=user)
    if user.profile_complete:
        raise ProfileAlreadyCompleteError(f"user_id={user.id} has profile_complete=true")
    if user.birth_date is None:
        raise BirthDateRequiredError(f"user_id={user.id} has no birth_date")

    await apply_profile(session, user=user, body=body, today=get_japan_date(now))
    if body.code:
        await enter_code(session, notifier=notifier, user=user, typed_code=body.code, now=now)
    await get_or_create_invite_code(session, user_id=user.id, now=now)
    user.profile_complete = True


async def edit_profile(
    session: AsyncSession, *, storage: PhotoStorage, user: User, body: ProfileInput, now: datetime
) -> None:
    await lock_active_user(session, user=user)
    dropped_ids = {UUID(photo["id"]) for photo in user.photos}.difference(body.photo_ids)
    await apply_profile(session, user=user, body=body, today=get_japan_date(now))
    if dropped_ids:
        await remove_photos(session, storage=storage, photo_ids=dropped_ids, now=now)


async def lock_active_user(session: AsyncSession, *, user: User) -> None:
    """Reload `user` under a row lock, since a concurrent request may have changed the account."""
    await session.execute(
        select(User)
        .options(joinedload(User.station))
        .where(User.id == user.id)
        .with_for_update(of=User, key_share=True)
        .execution_options(populate_existing=True)
    )
    require_active_status(user)


async def apply_profile(
    session: AsyncSession, *, user: User, body: ProfileInput, today: date
) -> None:
    # A stored date that has since passed must not prevent an edit of other fields.
    if body.departure_date and body.departure_date != user.departure_date:
        validate_departure_date(body.departure_date, today=today)
    station = await get_station(session, station_id=body.station_id)
    photos = await get_photo_references(session, owner_id=user.id, photo_ids=body.photo_ids)

    user.first_name = body.first_name
    user.gender = body.gender
    user.reason = body.reason
    user.departure_date = body.departure_date
    user.bio = body.bio
    user.station = station
    user.photos = photos


def validate_departure_date(departure_date: date, *, today: date) -> None:
    if departure_date < today:
        raise InvalidFieldError(
            f"departureDate is before {today}", field="departureDate", reason="date_in_past"
        )
    if departure_date - today > MAX_STAY_DURATION:
        raise InvalidFieldError(
            f"departureDate is over {MAX_STAY_DURATION.days} days ahead",
            field="departureDate",
            reason="date_too_far",
        )


async def get_station(session: AsyncSession, *, station_id: str) -> Station:
    station = await session.get(Station, station_id)
    if station is None:
        raise InvalidFieldError(
            "stationId does not name a station", field="stationId", reason="unknown_station"
        )
    return station


async def get_photo_references(
    session: AsyncSession, *, owner_id: UUID, photo_ids: list[UUID]
) -> list[PhotoReference]:
    """Return the references in the order of `photo_ids`."""
    photos = await session.scalars(
        select(Photo).where(
            Photo.id.in_(photo_ids), Photo.owner_id == owner_id, Photo.removed_at.is_(None)
        )
    )
    photos_by_id = {photo.id: photo for photo in photos}
    if len(photos_by_id) != len(photo_ids):
        raise InvalidFieldError(
            "photoIds contains an id that is not one of the member's photos",
            field="photoIds",
            reason="unknown_photo",
        )
    return [photos_by_id[photo_id].build_reference() for photo_id in photo_ids]
