"""The places that members are offered. A hidden place is never among them."""

from collections.abc import Collection
from functools import cache

from sqlalchemy import ColumnElement, Select, and_, any_, bindparam, exists, func, select, true
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, joinedload

from ippuku.locations.distance import (
    KM_PER_DEGREE,
    PointParameters,
    build_distance_km,
    compute_distance_km,
)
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
def build_nearest_places_statement() -> Select[str, Place]:
    distance_km = build_distance_km(Station, Place.lat, Place.lng).label("distance_km")
    branches = (
        select(Place.id, distance_km)
        .ext(distinct_on(Place.search_key))
        .where(is_offered_near(Station))
        .order_by(Place.search_key, distance_km, Place.id)
        .correlate(Station)
        .lateral()
    )
    nearest = (
        select(branches)
        .order_by(branches.c.distance_km, branches.c.id)
        .limit(SUGGESTION_COUNT)
        .lateral()
    )
    return (
        select(Station.id, Place)
        .join_from(Station, nearest, true())
        .join(Place, Place.id == nearest.c.id)
        .where(Station.id == any_(bindparam("station_ids")))
        .order_by(nearest.c.distance_km, nearest.c.id)
    )


@cache
def build_halfway_statement() -> Select[Station]:
    first = PointParameters(bindparam("first_lat"), bindparam("first_lng"))
    second = PointParameters(bindparam("second_lat"), bindparam("second_lng"))
    longer_km = func.greatest(
        build_distance_km(first, Station.lat, Station.lng),
        build_distance_km(second, Station.lat, Station.lng),
    ).label("longer_km")
    # The offset makes PostgreSQL sort first, and look for places only until one station has them.
    ranked = select(Station, longer_km).order_by(longer_km).offset(0).subquery()
    minimum_km = (
        select(ranked.c.longer_km)
        .where(has_places(aliased(Station, ranked)))
        .order_by(ranked.c.longer_km)
        .limit(1)
        .scalar_subquery()
    )
    return (
        select(Station)
        .where(longer_km <= minimum_km + INTERCHANGE_TOLERANCE_KM, has_places(Station))
        .order_by(func.cardinality(Station.lines).desc(), longer_km, Station.id)
        .limit(1)
    )


async def get_nearest_places(
    session: AsyncSession, *, stations: Collection[Station]
) -> dict[str, list[MeetingPlace]]:
    """Return the places nearest each station, by station id, with one branch of each chain."""
    station_ids = [station.id for station in stations]
    result = await session.execute(build_nearest_places_statement(), {"station_ids": station_ids})
    rows = result.all()
    return {
        station.id: [
            build_meeting_place(place, station=station)
            for station_id, place in rows
            if station_id == station.id
        ]
        for station in stations
    }


async def find_halfway_station(
    session: AsyncSession, *, first_station: Station, second_station: Station
) -> Station | None:
    """Return the station with places that minimises the longer of the two distances.

    The one with the most lines wins among those within `INTERCHANGE_TOLERANCE_KM` of the minimum.
    """
    if compute_distance_km(first_station, second_station) > MAX_HALFWAY_SEPARATION_KM:
        return None
    coordinates = {
        "first_lat": first_station.lat,
        "first_lng": first_station.lng,
        "second_lat": second_station.lat,
        "second_lng": second_station.lng,
    }
    return (await session.scalars(build_halfway_statement(), coordinates)).first()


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
