"""Place search by name, for members and for staff."""

from typing import Annotated

from pydantic import StringConstraints
from sqlalchemy import ColumnElement, SQLColumnExpression, and_, case, func, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from ippuku.core.text import NormalizedText
from ippuku.locations.distance import build_distance_km
from ippuku.locations.models import Place, Station
from ippuku.locations.place_schemas import MAX_NAME_LENGTH, MeetingPlace, build_meeting_place
from ippuku.locations.place_search_keys import build_search_key

SEARCH_RESULT_COUNT = 10
# Further words are joined to the last term, which bounds the size of the statement.
MAX_TERM_COUNT = 5

PlaceQuery = Annotated[str, StringConstraints(max_length=MAX_NAME_LENGTH), NormalizedText]


def build_term_key(term: str) -> ColumnElement[str]:
    # PostgreSQL evaluates a subquery once, but a plain expression for every row.
    return select(build_search_key(term)).scalar_subquery()


def contains_term(key: SQLColumnExpression[str | None], term: str) -> ColumnElement[bool]:
    # Unlike LIKE, strpos gives no character of `term` a special meaning.
    return func.strpos(key, build_term_key(term)) > 0


def has_name_containing(term: str) -> ColumnElement[bool]:
    return or_(contains_term(Place.search_key, term), contains_term(Place.search_key_ja, term))


def has_station_containing(term: str) -> ColumnElement[bool]:
    # Station names are ASCII, so this is their search key at a fraction of the cost.
    station_key = func.translate(func.lower(Station.name), " -'", "")
    return Place.station_id.in_(
        select(Station.id).where(contains_term(station_key, term)).correlate(None)
    )


def matches_query(query: str) -> ColumnElement[bool]:
    """Require each word in the name of the place or its station, as in "starbucks shibuya"."""
    terms = query.split(maxsplit=MAX_TERM_COUNT - 1)
    return and_(
        true(), *(or_(has_name_containing(term), has_station_containing(term)) for term in terms)
    )


async def search_meeting_places(
    session: AsyncSession, *, query: str, origin: Station
) -> list[MeetingPlace]:
    """Rank the city of `origin` first, then whole-name matches, then the nearest."""
    query_key = build_term_key(query)
    name_rank = case((Place.search_key == query_key, 0), (has_name_containing(query), 1), else_=2)
    places = await session.scalars(
        select(Place)
        .options(joinedload(Place.station))
        .where(~Place.is_hidden, query_key != "", matches_query(query))
        .order_by(
            Place.city != origin.city,
            name_rank,
            build_distance_km(origin, Place.lat, Place.lng),
            Place.id,
        )
        .limit(SEARCH_RESULT_COUNT)
    )
    return [build_meeting_place(place, station=place.station) for place in places]
