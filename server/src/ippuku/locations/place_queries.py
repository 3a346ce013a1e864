"""The places that members are offered. A hidden place is never among them."""

from functools import cache

from sqlalchemy import ColumnElement, Select, and_, bindparam, exists, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, joinedload

from ippuku.locations.distance import KM_PER_DEGREE, build_distance_km, compute_distance_km
from ippuku.locations.models import Place, Station
from ippuku.locations.place_schemas import MeetingPlace, build_meeting_place

SUGGESTION_COUNT = 3
SUGGESTION_RADIUS_KM = 2
# Half the side of a box that holds the radius anywhere in Japan. The index finds the box.
SUGGESTION_BOX_DEGREES = 1.5 * SUGGESTION_RADIUS_KM / KM_PER_DEGREE
MAX_HALFWAY_SEPARATION_KM = 60
INTERCHANGE_TOLERANCE_KM = 0.5


def is_offered_near(station: type[Station]) -> ColumnElement[bool]:
    return and_(
        ~Place.is_hidden,
        Place.lat.between(
            station.lat - SUGGESTION_BOX_DEGREES, station.lat + SUGGESTION_BOX_DEGREES
        ),
        Place.lng.between(
            station.lng - SUGGESTION_BOX_DEGREES, station.lng + SUGGESTION_BOX_DEGREES
        ),
        build_distance_km(station, Place.lat, Place.lng) <= SUGGESTION_RADIUS_KM,
    )


def has_places(station: type[Station]) -> ColumnElement[bool]:
    return exists().where(is_offered_near(station)).correlate_except(Place)


# Both statements are cached because building one takes longer than running it.
@cache
def build_nearest_places_statement() -> Select[Place]:
    distance_km = build_distance_km(Station, Place.lat, Place.lng).label("distance_km")
    branches = (
        select(Place, distance_km)
        .ext(distinct_on(Place.search_key))
        .join_from(Station, Place, is_offered_near(Station))
        .where(Station.id == bindparam("station_id"))
        .order_by(Place.search_key, distance_km, Place.id)
        .subquery()
    )
    return (
        select(aliased(Place, branches))
        .order_by(branches.c.distance_km, branches.c.id)
        .limit(SUGGESTION_COUNT)
    )


@cache
def build_halfway_statement() -> Select[Station]:
    first, second = aliased(Station), aliased(Station)
    longer_km = func.greatest(
        build_distance_km(first, Station.lat, Station.lng),
        build_distance_km(second, Station.lat, Station.lng),
    ).label("longer_km")
    ranked = (
        select(Station, longer_km)
        .join_from(Station, first, first.id == bindparam("first_station_id"))
        .join_from(Station, second, second.id == bindparam("second_station_id"))
        .order_by(longer_km)
        # This makes PostgreSQL sort first, and look for places only until one station has them.
        .offset(0)
        .subquery()
    )
    station = aliased(Station, ranked)
    minimum_km = (
        select(ranked.c.longer_km)
        .where(has_places(station))
        .order_by(ranked.c.longer_km)
        .limit(1)
        .correlate(None)
        .scalar_subquery()
    )
    return (
        select(station)
        .where(ranked.c.longer_km <= minimum_km + INTERCHANGE_TOLERANCE_KM, has_places(station))
        .order_by(func.cardinality(station.lines).desc(), ranked.c.longer_km, station.id)
        .limit(1)
    )


async def get_nearest_places(session: AsyncSession, *, station: Station) -> list[MeetingPlace]:
    """Return the places nearest `station`, with only the nearest branch of a chain."""
    places = await session.scalars(build_nearest_places_statement(), {"station_id": station.id})
    return [build_meeting_place(place, station=station) for place in places]


async def find_halfway_station(
    session: AsyncSession, *, first_station: Station, second_station: Station
) -> Station | None:
    """Return the station with places that minimises the longer of the two distances.

    The one with the most lines wins among those within `INTERCHANGE_TOLERANCE_KM` of the minimum.
    """
    if compute_distance_km(first_station, second_station) > MAX_HALFWAY_SEPARATION_KM:
        return None
    station_ids = {"first_station_id": first_station.id, "second_station_id": second_station.id}
    return (await session.scalars(build_halfway_statement(), station_ids)).first()


async def find_meeting_place(
    session: AsyncSession, *, place_id: str, station_id: str | None
) -> MeetingPlace | None:
    """Pair the place with `station_id` if that is within walking distance, else its nearest."""
    place = await session.scalar(
        select(Place)
        .options(joinedload(Place.station))
        .where(Place.id == place_id, ~Place.is_hidden)
    )
    if place is None:
        return None
    station = await session.get(Station, station_id) if station_id else None
    if station is None or compute_distance_km(station, place) > SUGGESTION_RADIUS_KM:
        station = place.station
    return build_meeting_place(place, station=station)
