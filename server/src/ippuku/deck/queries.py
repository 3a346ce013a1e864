"""The statements that order the deck: incoming treats first, then by station distance."""

from collections.abc import Sequence
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import Float, Integer, Select, bindparam, case, literal_column, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from ippuku.deck.eligibility import VIEWER, build_eligibility_parameters, is_eligible
from ippuku.deck.models import Swipe
from ippuku.locations.distance import PointParameters, build_distance_km
from ippuku.locations.models import Station
from ippuku.users.models import GenderFilter, User
from ippuku.users.profiles import get_home_station

DECK_PAGE_SIZE = 20

# A prepared plan treats a bound LIMIT as a tenth of all rows, and then prefers a full sort.
PAGE_LIMIT = literal_column(str(DECK_PAGE_SIZE), Integer)
VIEWER_STATION = PointParameters(
    lat=bindparam("viewer_lat", type_=Float), lng=bindparam("viewer_lng", type_=Float)
)

DISTANCE_KM = build_distance_km(VIEWER_STATION, Station.lat, Station.lng)
# Longer than any distance in Japan, so the viewer's city comes first. PostgreSQL sorts by this one
# number much faster than by a flag and then the distance.
OTHER_CITY_OFFSET_KM = case((Station.city == bindparam("viewer_city"), 0), else_=10_000)
STATION_ORDER = ((DISTANCE_KM + OTHER_CITY_OFFSET_KM).label("rank"), Station.id)
ORDER_WITHIN_STATION = (User.last_active_date.desc(), User.id)
LOAD_STATION = joinedload(User.station).load_only(
    Station.name, Station.city, Station.lat, Station.lng
)


@cache
def build_treat_senders_statement(gender_filter: GenderFilter) -> Select[User]:
    return (
        select(User)
        .join(Swipe, Swipe.from_id == User.id)
        .options(LOAD_STATION)
        .where(
            Swipe.to_id == VIEWER.id,
            Swipe.kind == literal_column("'treat'"),
            is_eligible(gender_filter),
        )
        .order_by(Swipe.created_at.desc(), Swipe.from_id.desc())
        .limit(PAGE_LIMIT)
    )


@cache
def build_nearest_members_statement(gender_filter: GenderFilter) -> Select[User]:
    """Visit the stations in order and stop at a full page, instead of sorting the whole city."""
    stations = select(*STATION_ORDER).order_by(*STATION_ORDER).subquery("ordered_stations")
    candidates = (
        select(User.id, User.last_active_date)
        .where(User.station_id == stations.c.id, is_eligible(gender_filter))
        .order_by(*ORDER_WITHIN_STATION)
        .limit(PAGE_LIMIT)
        .lateral("candidates")
    )
    page = (
        select(stations, candidates.c.id.label("user_id"))
        .join_from(stations, candidates, true())
        .order_by(*stations.c, candidates.c.last_active_date.desc(), candidates.c.id)
        .limit(PAGE_LIMIT)
        .subquery("page")
    )
    return (
        select(User)
        .join(page, page.c.user_id == User.id)
        .options(LOAD_STATION)
        .order_by(page.c.rank, page.c.id, *ORDER_WITHIN_STATION)
    )


def build_deck_parameters(
    viewer: User, *, now: datetime, excluded_ids: Sequence[UUID]
) -> dict[str, object]:
    station = get_home_station(viewer)
    return build_eligibility_parameters(viewer, now=now, excluded_ids=excluded_ids) | {
        "viewer_city": station.city,
        "viewer_lat": station.lat,
        "viewer_lng": station.lng,
    }


async def list_treat_senders(
    session: AsyncSession, *, viewer: User, excluded_ids: Sequence[UUID], now: datetime
) -> Sequence[User]:
    users = await session.scalars(
        build_treat_senders_statement(viewer.gender_filter),
        build_eligibility_parameters(viewer, now=now, excluded_ids=excluded_ids),
    )
    return users.all()


async def list_nearest_members(
    session: AsyncSession, *, viewer: User, excluded_ids: Sequence[UUID], now: datetime
) -> Sequence[User]:
    users = await session.scalars(
        build_nearest_members_statement(viewer.gender_filter),
        build_deck_parameters(viewer, now=now, excluded_ids=excluded_ids),
    )
    return users.all()
