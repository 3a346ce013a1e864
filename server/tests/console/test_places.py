import html
import re

import pytest
from sqlalchemy import select

from ippuku.locations.models import City, Place
from ippuku.moderation.models import AuditEntry
from tests.plans.factories import create_place

STAFF_PLACES = select(Place).where(Place.source == "staff")
FORM_FIELDS = {"name": "Kissa Zzyzx", "kind": "tea_house", "coordinates": "34.6664, 135.5003"}


def find_place_ids(page):
    return re.findall(r'href="/console/places/([^"]+)"><strong>', page.text)


@pytest.mark.parametrize(
    "coordinates",
    [
        "34.6664, 135.5003",
        " (34.6664,135.5003) ",
        "34.6664° N, 135.5003° E",
        "３４.６６６４，１３５.５００３",
    ],
)
async def test_add_place_derives_its_station_and_city(staff_client, factory, coordinates):
    await staff_client.post_form(
        "/console/places/new", **FORM_FIELDS | {"coordinates": coordinates}
    )

    place = await factory.fetch_one(STAFF_PLACES)
    assert (place.station_id, place.city, place.lat) == ("osaka-namba", City.OSAKA, 34.6664)


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [
        ({"name": " "}, "Enter a name"),
        ({"coordinates": "135.5003, 34.6664"}, "Enter the latitude, then the longitude"),
        ({"coordinates": "43.0687, 141.3508"}, "No station that Ippuku covers"),
    ],
)
async def test_refused_form_names_the_cause_and_keeps_the_input(
    staff_client, fields, expected_text
):
    response = await staff_client.post_form(
        "/console/places/new", **FORM_FIELDS | fields, name_ja="茶房"
    )

    assert response.status_code == 422
    assert expected_text in response.text
    assert 'value="茶房"' in response.text


async def test_edit_place_marks_the_row_for_the_loader(staff_client, factory, clock):
    place = await create_place(factory, name="Old name")

    await staff_client.post_form(f"/console/places/{place.id}", **FORM_FIELDS)

    place = await factory.fetch_one(STAFF_PLACES)
    assert (place.name, place.edited_at) == ("Kissa Zzyzx", clock.get_time())


@pytest.mark.parametrize(("action", "expected_is_hidden"), [("hide", True), ("show", False)])
async def test_staff_change_the_visibility(staff_client, factory, action, expected_is_hidden):
    place = await create_place(factory, is_hidden=not expected_is_hidden)

    await staff_client.post_form(f"/console/places/{place.id}/{action}")

    assert (await factory.fetch_one(STAFF_PLACES)).is_hidden == expected_is_hidden


async def test_each_change_is_audited(staff_client, factory):
    response = await staff_client.post_form("/console/places/new", **FORM_FIELDS)
    for suffix in ["", "/hide", "/show"]:
        await staff_client.post_form(response.headers["Location"] + suffix, **FORM_FIELDS)

    actions = await factory.fetch_all(select(AuditEntry.action).order_by(AuditEntry.id))

    assert actions == ["add_place", "edit_place", "hide_place", "show_place"]


@pytest.mark.parametrize("url_template", ["/console/places?query=zzyzx", "/console/places/{id}"])
async def test_name_with_html_is_shown_as_text(staff_client, factory, url_template):
    place = await create_place(factory, name="<b>Zzyzx</b>")

    response = await staff_client.get(url_template.format(id=place.id))

    assert html.escape(place.name) in response.text
    assert place.name not in response.text


async def test_list_filters_by_visibility(staff_client, factory):
    hidden_place = await create_place(factory, is_hidden=True)

    page = await staff_client.get("/console/places?query=&city=tokyo&visibility=hidden")

    assert find_place_ids(page) == [hidden_place.id]


async def test_list_pages_through_branches_with_one_name(staff_client, factory):
    places = [await create_place(factory) for _ in range(52)]

    first_ids = find_place_ids(await staff_client.get("/console/places?query=zzyzx"))
    last_ids = find_place_ids(
        await staff_client.get(f"/console/places?query=zzyzx&after={first_ids[-1]}")
    )

    assert first_ids + last_ids == sorted(place.id for place in places)


async def test_statement_count_does_not_grow_with_the_list(
    staff_client, factory, record_statements
):
    await create_place(factory)
    with record_statements() as short_list_statements:
        await staff_client.get("/console/places?query=zzyzx")

    with record_statements() as long_list_statements:
        await staff_client.get("/console/places")

    assert len(long_list_statements) == len(short_list_statements)
