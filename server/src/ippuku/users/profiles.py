"""The profile that other members receive. It has no birth date, email or departure date."""

from datetime import date
from enum import StrEnum
from uuid import UUID

from ippuku.core.schemas import Schema
from ippuku.locations.distance import compute_distance_km
from ippuku.locations.models import City, Station
from ippuku.photos.schemas import ProfilePhoto, build_profile_photo
from ippuku.users.models import Gender, StayReason, User

MAX_DAYS_LEFT = 30


class DistanceBand(StrEnum):
    UNDER_2_KM = "under_2_km"
    FROM_2_TO_5_KM = "from_2_to_5_km"
    FROM_5_TO_10_KM = "from_5_to_10_km"
    FARTHER = "farther"


class StationSummary(Schema):
    id: str
    name: str
    city: City


class Profile(Schema):
    id: UUID
    first_name: str
    age: int
    gender: Gender
    reason: StayReason
    bio: str
    photos: list[ProfilePhoto]
    station: StationSummary
    distance_band: DistanceBand
    days_left: int | None


def build_profile(user: User, *, viewer: User, today: date) -> Profile:
    """`user` and `viewer` must have complete profiles, with `station` loaded."""
    if user.birth_date is None:
        raise ValueError(f"user_id={user.id} has no birth_date")
    station = get_home_station(user)
    return Profile(
        id=user.id,
        first_name=user.first_name,
        age=compute_age(user.birth_date, today=today),
        gender=user.gender,
        reason=user.reason,
        bio=user.bio,
        photos=[build_profile_photo(photo) for photo in user.photos],
        station=StationSummary.model_validate(station),
        distance_band=get_distance_band(compute_distance_km(get_home_station(viewer), station)),
        days_left=compute_days_left(user.departure_date, today=today),
    )


def get_home_station(user: User) -> Station:
    if user.station is None:
        raise ValueError(f"user_id={user.id} has no station")
    return user.station


def compute_age(birth_date: date, *, today: date) -> int:
    is_before_birthday = (today.month, today.day) < (birth_date.month, birth_date.day)
    return today.year - birth_date.year - int(is_before_birthday)


def compute_days_left(departure_date: date | None, *, today: date) -> int | None:
    """Return the days until `departure_date` if they are 1 to `MAX_DAYS_LEFT`, else None."""
    if departure_date is None:
        return None
    day_count = (departure_date - today).days
    return day_count if 0 < day_count <= MAX_DAYS_LEFT else None


def get_distance_band(distance_km: float) -> DistanceBand:
    if distance_km < 2:
        return DistanceBand.UNDER_2_KM
    if distance_km < 5:
        return DistanceBand.FROM_2_TO_5_KM
    if distance_km < 10:
        return DistanceBand.FROM_5_TO_10_KM
    return DistanceBand.FARTHER
