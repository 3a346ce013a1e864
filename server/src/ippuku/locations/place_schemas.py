import math
import re
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, StringConstraints

from ippuku.core.schemas import Schema
from ippuku.core.text import NormalizedText, fold_text
from ippuku.locations.distance import Point, compute_distance_km
from ippuku.locations.models import Place, PlaceKind, Station

# The pace by which Japanese property listings state the walk from a station.
WALKING_KM_PER_MINUTE = 0.08
# As maps apps copy them: "35.6595, 139.7005", "(35.6595,139.7005)" or "35.6595° N, 139.7005° E".
COORDINATES_PATTERN = re.compile(
    r"\(?(\d{1,2}(?:\.\d+)?)°?(?: ?n)?[,、\s]+(\d{1,3}(?:\.\d+)?)°?(?: ?e)?\)?"
)
MAX_NAME_LENGTH = 120

LocationId = Annotated[str, StringConstraints(min_length=1, max_length=100), NormalizedText]
PlaceName = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH), NormalizedText
]


def parse_coordinates(text: str) -> Point:
    match = COORDINATES_PATTERN.fullmatch(fold_text(text))
    if match is None:
        raise ValueError("expected a latitude, then a longitude, in decimal degrees")
    return Point(lat=float(match[1]), lng=float(match[2]))


class PlaceForm(BaseModel):
    """What staff enter to add or edit a place."""

    name: PlaceName
    name_ja: Annotated[str, StringConstraints(max_length=MAX_NAME_LENGTH), NormalizedText]
    kind: PlaceKind
    coordinates: Annotated[Point, BeforeValidator(parse_coordinates)]


class MeetingPlace(Schema):
    """A place, with the station from which to walk to it."""

    id: str
    name: str
    name_ja: str | None
    kind: PlaceKind
    lat: float
    lng: float
    station_id: str
    station_name: str
    walking_minutes: int


def build_meeting_place(place: Place, *, station: Station) -> MeetingPlace:
    walking_minutes = compute_distance_km(station, place) / WALKING_KM_PER_MINUTE
    return MeetingPlace(
        id=place.id,
        name=place.name,
        name_ja=place.name_ja if place.name_ja != place.name else None,
        kind=place.kind,
        lat=place.lat,
        lng=place.lng,
        station_id=station.id,
        station_name=station.name,
        walking_minutes=max(1, math.ceil(walking_minutes)),
    )
