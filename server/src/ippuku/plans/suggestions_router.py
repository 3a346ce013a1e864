"""The places that the Plan sheet offers."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ippuku.auth.dependencies import CurrentMember
from ippuku.core.database import SessionDep
from ippuku.locations.place_queries import find_halfway_station, get_nearest_places
from ippuku.locations.place_schemas import MeetingPlace
from ippuku.locations.place_search import PlaceQuery, search_meeting_places
from ippuku.plans.schemas import PlaceSuggestions
from ippuku.users.match_access import MatchReadOnlyError, get_readable_match
from ippuku.users.profiles import get_home_station

router = APIRouter()


@router.get("/matches/{match_id}/place-suggestions")
async def get_place_suggestions(
    match_id: UUID, user: CurrentMember, session: SessionDep
) -> PlaceSuggestions:
    access = await get_readable_match(session, match_id=match_id, user_id=user.id)
    own_station = get_home_station(user)
    other_station = access.other_user.station
    if other_station is None:
        raise MatchReadOnlyError(f"The other member of match_id={match_id} is deleted")
    halfway_station = await find_halfway_station(
        session, first_station=own_station, second_station=other_station
    )
    stations = [station for station in (own_station, halfway_station, other_station) if station]
    places_by_station_id = await get_nearest_places(session, stations=stations)
    return PlaceSuggestions(
        near_me=places_by_station_id[own_station.id],
        halfway=places_by_station_id[halfway_station.id] if halfway_station else None,
        near_other=places_by_station_id[other_station.id],
    )


@router.get("/places")
async def search_places(
    query: Annotated[PlaceQuery, Query()], user: CurrentMember, session: SessionDep
) -> list[MeetingPlace]:
    return await search_meeting_places(session, query=query, origin=get_home_station(user))
