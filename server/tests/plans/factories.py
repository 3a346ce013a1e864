from datetime import timedelta
from uuid import uuid4

from ippuku.locations.models import City, Place, PlaceKind
from ippuku.plans.models import Drink, Plan

# The bundled data has no place within 2 km of this station.
REMOTE_STATION_ID = "kyoto-hozukyo"


async def create_plan(factory, match, proposer, **values):
    now = factory.clock.get_time()
    defaults = {
        "after_sequence": 0,
        "place_name": "Hachiko statue",
        "starts_at": now + timedelta(days=1),
        "drink": Drink.MATCHA,
        "created_at": now,
    }
    return await factory.insert_row(
        Plan(match_id=match.id, proposer_id=proposer.id, **defaults | values)
    )


async def create_place(factory, **values):
    """Create a place at Shibuya station."""
    defaults = {
        "id": f"staff-{uuid4().hex}",
        "station_id": "tokyo-shibuya",
        "city": City.TOKYO,
        "name": "Kissa Zzyzx",
        "kind": PlaceKind.CAFE,
        "lat": 35.658871,
        "lng": 139.701238,
        "source": "staff",
        "edited_at": factory.clock.get_time() - timedelta(days=1),
    }
    return await factory.insert_row(Place(**defaults | values))


def build_proposal(**values):
    return {
        "placeText": "Hachiko statue",
        "startsAt": "2027-01-16T15:00:00+09:00",
        "drink": "matcha",
    } | values
