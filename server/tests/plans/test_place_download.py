import csv
import io

import pytest

from tests.plans.factories import create_place


async def download_rows_by_id(client):
    response = await client.get("/places.csv")
    rows = csv.DictReader(io.StringIO(response.content.decode("utf-8-sig")))
    return {row["id"]: row for row in rows}


async def test_anyone_can_download_staff_edits(anonymous_client, factory):
    place = await create_place(factory, name='Tea, "and" more', name_ja="茶房", is_hidden=True)

    rows_by_id = await download_rows_by_id(anonymous_client)

    assert rows_by_id[place.id] == {
        "id": place.id,
        "city": "tokyo",
        "name": 'Tea, "and" more',
        "name_ja": "茶房",
        "kind": "cafe",
        "lat": str(place.lat),
        "lng": str(place.lng),
        "source": "staff",
        "is_hidden": "True",
    }


@pytest.mark.parametrize("name", ["=1+1", "+Cafe", "@home"])
async def test_download_escapes_a_formula(anonymous_client, factory, name):
    place = await create_place(factory, name=name)

    rows_by_id = await download_rows_by_id(anonymous_client)

    assert rows_by_id[place.id]["name"] == f"'{name}"
