import math

from ippuku.core.schemas import Schema
from ippuku.locations.distance import compute_distance_km
from ippuku.locations.models import Place, PlaceKind, Station

# The pace by which Japanese property listings state the walk from a station.
WALKING_KM_PER_MINUTE = 0.08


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
