from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.locations.models import City, Station
from ippuku.locations.schemas import StationList


async def get_station_list(session: AsyncSession, *, city: City) -> StationList:
    # Selecting columns avoids building several hundred ORM objects for each request.
    result = await session.execute(
        select(
            Station.id, Station.city, Station.name, Station.name_ja, Station.lines, Station.aliases
        )
        .where(Station.city == city)
        .order_by(Station.id)
    )
    return StationList.model_validate({"stations": [row._asdict() for row in result]})
