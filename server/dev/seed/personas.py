"""The fictional people of members.json, and their portraits."""

from functools import cache
from pathlib import Path

from pydantic import TypeAdapter

from ippuku.core.schemas import Schema
from ippuku.photos.encoding import (
    EncodedPhoto,
    compute_blurhash,
    decode_image,
    encode_blurred_preview,
)
from ippuku.photos.schemas import PhotoSize
from ippuku.users.models import Gender, StayReason

SEED_DIRECTORY = Path(__file__).parent


class Portraits(Schema):
    count: int


class Persona(Schema):
    key: str
    first_name: str
    age: int
    gender: Gender
    reason: StayReason
    days_left: int | None
    station_id: str
    bio: str
    portraits: Portraits


PERSONAS = TypeAdapter(list[Persona]).validate_json((SEED_DIRECTORY / "members.json").read_bytes())


@cache
def load_portrait(key: str, index: int) -> EncodedPhoto:
    """The files are small WebP images already, so they skip the encoding of an upload."""
    content = (SEED_DIRECTORY / "portraits" / f"{key}-{index + 1}.webp").read_bytes()
    image = decode_image(content)
    return EncodedPhoto(
        files=dict.fromkeys(PhotoSize, content),
        blurhash=compute_blurhash(image),
        blurred_preview=encode_blurred_preview(image),
    )
