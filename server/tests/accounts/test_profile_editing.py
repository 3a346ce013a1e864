from datetime import date
from uuid import uuid4

import pytest

from tests.accounts.newcomers import build_profile_body, create_newcomer
from tests.photos.images import upload_photo

PHOTO_ID = str(uuid4())


@pytest.fixture
async def newcomer(factory, create_client):
    return await create_newcomer(factory, create_client)


async def update_profile(client, photos, **values):
    body = build_profile_body([photo["id"] for photo in photos], **values)
    return await client.put("/api/me/profile", json=body)


async def test_setup_stores_the_profile(newcomer):
    await newcomer.complete_profile(bio="Hello", departureDate="2027-01-23")

    profile = (await newcomer.client.get("/api/me")).json()["profile"]

    assert (profile["firstName"], profile["bio"], profile["daysLeft"]) == ("Lena", "Hello", 12)
    assert profile["station"]["city"] == "kyoto"


async def test_setup_requires_birth_date(factory, create_client):
    newcomer = await create_newcomer(factory, create_client, birth_date=None)

    response = await newcomer.complete_profile()

    assert response.json()["code"] == "birth_date_required"


async def test_setup_cannot_be_repeated(newcomer):
    await newcomer.complete_profile()

    response = await newcomer.complete_profile()

    assert response.json()["code"] == "profile_already_complete"


@pytest.mark.parametrize(
    ("typed_name", "expected"),
    [("  Zoe\u0308 ", "Zoë"), ("🍵" * 40, "🍵" * 40), ("e\u0301" * 40, "é" * 40)],
)
async def test_first_name_is_normalised_before_its_length_is_counted(
    newcomer, typed_name, expected
):
    response = await newcomer.complete_profile(firstName=typed_name)

    assert response.json()["profile"]["firstName"] == expected


@pytest.mark.parametrize(
    ("field", "value", "expected_reason"),
    [
        ("firstName", "   ", "string_too_short"),
        ("firstName", "a" * 41, "string_too_long"),
        ("firstName", "\u200b", "invalid_characters"),
        ("firstName", "Le\nna", "invalid_characters"),
        ("bio", "a" * 301, "string_too_long"),
        ("bio", "a\0", "invalid_characters"),
        ("departureDate", "2027-01-10", "date_in_past"),
        ("departureDate", "9999-12-31", "date_too_far"),
        ("stationId", "tokyo-nowhere", "unknown_station"),
        ("photoIds", [], "too_short"),
        ("photoIds", [PHOTO_ID] * 7, "too_long"),
        ("photoIds", [PHOTO_ID] * 2, "duplicate_photo"),
        ("photoIds", [PHOTO_ID], "unknown_photo"),
    ],
)
async def test_invalid_value_names_its_field(newcomer, field, value, expected_reason):
    response = await newcomer.complete_profile(**{field: value})

    assert response.json()["fields"] == {field: expected_reason}


async def test_photo_of_another_member_is_refused(newcomer, member):
    response = await newcomer.complete_profile(photoIds=[member.photos[0]["id"]])

    assert response.json()["fields"] == {"photoIds": "unknown_photo"}


async def test_edit_keeps_the_submitted_photo_order(client):
    photos = [await upload_photo(client) for _ in range(3)][::-1]

    await update_profile(client, photos)

    assert (await client.get("/api/me")).json()["profile"]["photos"] == photos


async def test_edit_stops_serving_a_dropped_photo(client):
    kept_photo, dropped_photo = await upload_photo(client), await upload_photo(client)
    await update_profile(client, [kept_photo, dropped_photo])

    await update_profile(client, [kept_photo])

    assert (await client.get(dropped_photo["cardUrl"])).status_code == 404
    assert (await client.get(kept_photo["cardUrl"])).status_code == 200


async def test_edit_moves_the_member_to_the_city_of_the_station(client, member):
    response = await update_profile(client, member.photos, stationId="osaka-namba")

    assert response.json()["profile"]["station"]["city"] == "osaka"


async def test_edit_accepts_the_stored_departure_date_after_it_has_passed(factory, create_client):
    member = await factory.create_member(departure_date=date(2027, 1, 1))
    client = await create_client(member)

    response = await update_profile(client, member.photos, departureDate="2027-01-01")

    assert response.status_code == 200
