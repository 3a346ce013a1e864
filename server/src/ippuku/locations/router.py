from fastapi import APIRouter

from ippuku.core.database import SessionDep
from ippuku.locations.models import City
from ippuku.locations.schemas import StationList
from ippuku.locations.service import get_station_list

router = APIRouter(tags=["locations"])


@router.get("/stations")
async def list_stations(city: City, session: SessionDep) -> StationList:
    """The list is public data, so it needs no session."""
    return await get_station_list(session, city=city)
