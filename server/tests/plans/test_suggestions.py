import pytest
from sqlalchemy import select

from ippuku.locations.distance import KM_PER_DEGREE
from ippuku.locations.models import Station
from tests.plans.factories import REMOTE_STATION_ID, create_place


@pytest.fixture
def get_suggestions(client, match):
    async def fetch_suggestions():
        return (await client.get(f"/api/matches/{match.id}/place-suggestions")).json()

    return fetch_suggestions


async def test_each_area_has_three_places_near_its_station(get_suggestions):
    suggestions = await get_suggestions()

    assert {
        area: [place["stationName"] for place in places] for area, places in suggestions.items()
    } == {
        "nearMe": ["Shibuya"] * 3,
        "halfway": ["Shinjuku"] * 3,
        "nearOther": ["Ikebukuro"] * 3,
    }


async def test_halfway_is_not_offered_over_60_km(get_suggestions, factory, invitee):
    await factory.update_row(invitee, station_id="osaka-namba")

    assert (await get_suggestions())["halfway"] is None


async def test_only_the_nearest_branch_of_a_chain_is_offered(get_suggestions, factory):
    nearest_branch = await create_place(factory, name="Café Zzyzx")
    second_branch = await create_place(factory, name="CAFE ZZYZX", lat=nearest_branch.lat + 1e-5)

    place_ids = [place["id"] for place in (await get_suggestions())["nearMe"]]

    assert place_ids[0] == nearest_branch.id
    assert second_branch.id not in place_ids


async def test_hidden_place_is_not_offered(get_suggestions, factory):
    hidden_place = await create_place(factory, is_hidden=True)

    place_ids = [place["id"] for place in (await get_suggestions())["nearMe"]]

    assert hidden_place.id not in place_ids


async def test_remote_station_offers_only_what_is_within_2_km(get_suggestions, factory, invitee):
    await factory.update_row(invitee, station_id=REMOTE_STATION_ID)
    station = await factory.fetch_one(select(Station).where(Station.id == REMOTE_STATION_ID))
    for name, distance_km in [("Within", 1.99), ("Beyond", 2.01)]:
        lat = station.lat + distance_km / KM_PER_DEGREE
        await create_place(factory, name=name, lat=lat, lng=station.lng)

    places = (await get_suggestions())["nearOther"]

    assert [(place["name"], place["walkingMinutes"]) for place in places] == [("Within", 25)]
