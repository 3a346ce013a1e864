"""What staff read and change. An edited row has `edited_at`, so the data loader keeps it."""

from collections.abc import Sequence
from datetime import datetime
from uuid import uuid4

from sqlalchemy import select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, joinedload

from ippuku.core.errors import InvalidFieldError, NotFoundError
from ippuku.locations.distance import Point, build_distance_km
from ippuku.locations.models import City, Place, Station
from ippuku.locations.place_queries import SUGGESTION_RADIUS_KM
from ippuku.locations.place_schemas import PlaceForm
from ippuku.locations.place_search import matches_query

STAFF_SOURCE = "staff"


async def list_places(
    session: AsyncSession,
    *,
    query: str,
    city: City | None,
    is_hidden: bool | None,
    after_place_id: str | None,
    limit: int,
) -> Sequence[Place]:
    """Return places in name order, with `station` loaded. A filter of None matches all."""
    statement = select(Place).options(joinedload(Place.station)).where(matches_query(query))
    if city is not None:
        statement = statement.where(Place.city == city)
    if is_hidden is not None:
        statement = statement.where(Place.is_hidden == is_hidden)
    if after_place_id is not None:
        cursor = aliased(Place)
        statement = statement.where(
            tuple_(Place.search_key, Place.id)
            > select(cursor.search_key, cursor.id)
            .where(cursor.id == after_place_id)
            .scalar_subquery()
        )
    return (
        await session.scalars(statement.order_by(Place.search_key, Place.id).limit(limit))
    ).all()


async def get_place(session: AsyncSession, *, place_id: str) -> Place:
    place = await session.get(Place, place_id, options=[joinedload(Place.station)])
    if place is None:
        raise NotFoundError(f"place_id={place_id} does not exist")
    return place


async def add_place(session: AsyncSession, *, form: PlaceForm, now: datetime) -> Place:
    place = Place(id=f"{STAFF_SOURCE}-{uuid4().hex}", source=STAFF_SOURCE)
    await update_place(session, place=place, form=form, now=now)
    session.add(place)
    return place


async def update_place(
    session: AsyncSession, *, place: Place, form: PlaceForm, now: datetime
) -> None:
    station = await get_nearest_station(session, point=form.coordinates)
    place.name = form.name
    place.name_ja = form.name_ja or None
    place.kind = form.kind
    place.lat, place.lng = form.coordinates
    place.station_id = station.id
    place.city = station.city
    place.edited_at = now


def set_place_visibility(place: Place, *, is_hidden: bool, now: datetime) -> None:
    place.is_hidden = is_hidden
    place.edited_at = now


async def get_nearest_station(session: AsyncSession, *, point: Point) -> Station:
    distance_km = build_distance_km(point, Station.lat, Station.lng)
    station = await session.scalar(
        select(Station).where(distance_km <= SUGGESTION_RADIUS_KM).order_by(distance_km).limit(1)
    )
    if station is None:
        raise InvalidFieldError(
            f"No station is within {SUGGESTION_RADIUS_KM} km of {point}",
            field="coordinates",
            reason="no_station_nearby",
        )
    return station
