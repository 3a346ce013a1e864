import unicodedata
from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from ippuku.codes.schemas import TypedCode
from ippuku.core.schemas import Schema
from ippuku.core.text import NormalizedText
from ippuku.deck.models import SwipeKind
from ippuku.users.models import Gender, StayReason
from ippuku.users.profiles import Profile

MAX_PHOTO_COUNT = 6


def validate_first_name(value: str) -> str:
    """Reject a name that would show as blank or break the line that it is in."""
    categories = {unicodedata.category(character) for character in value}
    is_visible = any(category[0] in "LNPS" for category in categories)
    if not is_visible or categories & {"Cc", "Zl", "Zp"}:
        raise PydanticCustomError("invalid_characters", "is blank or has a control character")
    return value


def validate_distinct_ids(photo_ids: list[UUID]) -> list[UUID]:
    if len(set(photo_ids)) != len(photo_ids):
        raise PydanticCustomError("duplicate_photo", "contains an id more than once")
    return photo_ids


class ProfileInput(Schema):
    first_name: Annotated[
        str,
        StringConstraints(min_length=1, max_length=40),
        NormalizedText,
        AfterValidator(validate_first_name),
    ]
    gender: Gender
    reason: StayReason
    departure_date: date | None
    bio: Annotated[str, StringConstraints(max_length=300), NormalizedText]
    photo_ids: Annotated[
        list[UUID],
        Field(min_length=1, max_length=MAX_PHOTO_COUNT),
        AfterValidator(validate_distinct_ids),
    ]
    station_id: Annotated[str, StringConstraints(min_length=1, max_length=100), NormalizedText]


class ProfileSetupInput(ProfileInput):
    code: TypedCode | None = None


class ProfileView(Schema):
    profile: Profile
    can_swipe: bool
    """False once the two have a match or the viewer has sent a matcha or a treat."""
    incoming_swipe_kind: SwipeKind | None
    """An unanswered treat, or a matcha if the viewer has an active entitlement. Never a pass."""
