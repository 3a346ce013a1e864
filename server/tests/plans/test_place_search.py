import pytest

from ippuku.locations.models import City
from tests.plans.factories import create_place


async def search_place_ids(client, query):
    response = await client.get("/api/places", params={"query": query})
    return [place["id"] for place in response.json()]


@pytest.mark.parametrize(
    "query",
    [
        "Zzyzx’s Café",
        "  zzyzxs cafe ",
        "ZZYZX'S",
        "ｚｚｙｚｘ",
        "cafe zzyzx",
        "zzyzx shibuya",
        "ザイジクス",
        "ｻﾞｲｼﾞｸｽ",
    ],
)
async def test_search_finds_a_name_as_people_type_it(client, factory, query):
    place = await create_place(factory, name="Zzyzx’s Café", name_ja="喫茶ザイジクス")

    assert await search_place_ids(client, query) == [place.id]


@pytest.mark.parametrize("query", ["", " - ", "zz%zx", "zz_zx", "zzyzx namba", "\\"])
async def test_search_finds_nothing_for_a_blank_or_unmatched_query(client, factory, query):
    await create_place(factory)

    assert await search_place_ids(client, query) == []


async def test_search_omits_a_hidden_place(client, factory):
    await create_place(factory, is_hidden=True)

    assert await search_place_ids(client, "zzyzx") == []


async def test_search_ranks_by_city_then_exact_name_then_distance(client, factory):
    expected_places = [
        await create_place(factory, name="Zzyzx", lat=35.70),
        await create_place(factory, name="Zzyzx Annex", lat=35.66),
        await create_place(factory, name="Zzyzx Annex", lat=35.67),
        await create_place(factory, name="Zzyzx", city=City.OSAKA, lat=34.66, lng=135.5),
    ]

    assert await search_place_ids(client, "zzyzx") == [place.id for place in expected_places]


@pytest.mark.parametrize("query", ["a" * 121, "a\x00"])
async def test_search_rejects_an_invalid_query(client, query):
    response = await client.get("/api/places", params={"query": query})

    assert list(response.json()["fields"]) == ["query"]
