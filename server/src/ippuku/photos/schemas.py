from enum import StrEnum
from uuid import UUID

from ippuku.core.schemas import Schema
from ippuku.photos.models import PhotoReference


class PhotoSize(StrEnum):
    CARD = "card"
    THUMBNAIL = "thumbnail"


class ProfilePhoto(Schema):
    id: UUID
    card_url: str
    """Relative to the API's origin, as is `thumbnail_url`."""
    thumbnail_url: str
    blurhash: str


def get_photo_url(photo_id: UUID | str, size: PhotoSize) -> str:
    return f"/photos/{photo_id}/{size}"


def build_profile_photo(reference: PhotoReference) -> ProfilePhoto:
    return ProfilePhoto(
        id=reference["id"],
        card_url=get_photo_url(reference["id"], PhotoSize.CARD),
        thumbnail_url=get_photo_url(reference["id"], PhotoSize.THUMBNAIL),
        blurhash=reference["blurhash"],
    )
