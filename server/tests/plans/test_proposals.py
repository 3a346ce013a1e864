import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from ippuku.plans.models import Plan, PlanState
from ippuku.users.models import UserStatus
from tests.plans.factories import build_proposal, create_place, create_plan


@pytest.fixture
def plans_url(match):
    return f"/api/matches/{match.id}/plans"


async def test_propose_plan_stores_the_instant_in_utc(client, plans_url):
    response = await client.post(
        plans_url, json=build_proposal(startsAt="2027-01-16T02:00:00-08:00")
    )

    assert response.status_code == 201
    assert response.json()["startsAt"] == "2027-01-16T10:00:00Z"


async def test_propose_plan_normalises_free_text(client, plans_url):
    response = await client.post(plans_url, json=build_proposal(placeText=" Cafe\u0301 Luna "))

    assert response.json()["placeName"] == "Café Luna"
    assert response.json()["place"] is None


async def test_propose_plan_follows_the_latest_message(client, factory, match, plans_url):
    await factory.update_row(match, last_sequence=7)

    response = await client.post(plans_url, json=build_proposal())

    assert response.json()["afterSequence"] == 7


@pytest.mark.parametrize(
    ("station_id", "expected_station_name"),
    [
        ("tokyo-harajuku", "Harajuku"),
        ("osaka-namba", "Shibuya"),
        ("unknown", "Shibuya"),
        (None, "Shibuya"),
    ],
)
async def test_propose_plan_keeps_the_offered_station_only_if_it_is_near(
    client, factory, plans_url, station_id, expected_station_name
):
    place = await create_place(factory)

    response = await client.post(
        plans_url, json=build_proposal(placeText=None, placeId=place.id, stationId=station_id)
    )

    assert response.json()["place"]["stationName"] == expected_station_name


async def test_plan_keeps_its_place_after_staff_change_it(client, factory, plans_url):
    place = await create_place(factory)
    response = await client.post(plans_url, json=build_proposal(placeText=None, placeId=place.id))

    await factory.update_row(place, name="Renamed", lat=35.0, is_hidden=True)

    assert (await client.get(plans_url)).json()["plans"] == [response.json()]


async def test_propose_plan_rejects_a_hidden_place(client, factory, plans_url):
    place = await create_place(factory, is_hidden=True)

    response = await client.post(plans_url, json=build_proposal(placeText=None, placeId=place.id))

    assert response.json()["fields"] == {"placeId": "place_unavailable"}


@pytest.mark.parametrize("lead_time", [timedelta(minutes=30), timedelta(days=60)])
async def test_propose_plan_accepts_the_lead_time_limits(client, clock, plans_url, lead_time):
    starts_at = clock.get_time() + lead_time

    response = await client.post(plans_url, json=build_proposal(startsAt=starts_at.isoformat()))

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("values", "expected_fields"),
    [
        ({"startsAt": "2027-01-11T12:29:59+09:00"}, {"startsAt": "too_soon"}),
        ({"startsAt": "0001-01-01T00:00:00+09:00"}, {"startsAt": "too_soon"}),
        ({"startsAt": "2027-03-12T12:00:01+09:00"}, {"startsAt": "too_far"}),
        ({"startsAt": "2027-01-16T15:00:00"}, {"startsAt": "timezone_aware"}),
        ({"placeText": "   "}, {"placeText": "string_too_short"}),
        ({"placeText": "a" * 121}, {"placeText": "string_too_long"}),
        ({"placeText": None}, {"placeId": "exactly_one_required"}),
        ({"placeId": "osm-n1"}, {"placeId": "exactly_one_required"}),
        ({"placeText": None, "placeId": "a\x00"}, {"placeId": "invalid_characters"}),
        ({"drink": "beer"}, {"drink": "enum"}),
    ],
)
async def test_propose_plan_names_the_invalid_field(client, plans_url, values, expected_fields):
    response = await client.post(plans_url, json=build_proposal(**values))

    assert response.status_code == 422
    assert response.json()["fields"] == expected_fields


@pytest.mark.usefixtures("proposed_plan")
async def test_propose_plan_rejects_a_second_open_proposal(invitee_client, plans_url):
    response = await invitee_client.post(plans_url, json=build_proposal())

    assert response.json()["code"] == "plan_already_open"


async def test_propose_plan_replaces_an_expired_proposal(client, clock, plans_url, proposed_plan):
    clock.set_time(proposed_plan.starts_at)

    await client.post(plans_url, json=build_proposal())

    plans = (await client.get(plans_url)).json()["plans"]
    assert [plan["state"] for plan in plans] == ["proposed", "expired"]


async def test_repeated_proposal_returns_the_stored_plan(client, plans_url):
    first_response = await client.post(plans_url, json=build_proposal())

    second_response = await client.post(plans_url, json=build_proposal())

    assert second_response.json() == first_response.json()


async def test_concurrent_proposals_store_one_plan(client, invitee_client, factory, plans_url):
    responses = await asyncio.gather(
        *(
            sender.post(plans_url, json=build_proposal(placeText=f"Exit {index}"))
            for index, sender in enumerate([client, invitee_client] * 4)
        )
    )

    assert sorted(response.status_code for response in responses) == [201] + [409] * 7
    assert len(await factory.fetch_all(select(Plan))) == 1


async def test_propose_plan_rejects_a_deleted_invitee(client, factory, invitee, plans_url):
    await factory.update_row(invitee, status=UserStatus.DELETED)

    response = await client.post(plans_url, json=build_proposal())

    assert response.json()["code"] == "match_read_only"


async def test_propose_plan_is_rate_limited(client, plans_url):
    for _ in range(20):
        await client.post(plans_url, json=build_proposal())

    response = await client.post(plans_url, json=build_proposal())

    assert response.status_code == 429


async def test_list_plans_pages_from_the_newest(client, factory, match, member, plans_url):
    plans = [await create_plan(factory, match, member, state=PlanState.DECLINED) for _ in range(22)]

    first_page = (await client.get(plans_url)).json()
    last_page = (
        await client.get(plans_url, params={"before": first_page["plans"][-1]["id"]})
    ).json()

    listed_ids = [plan["id"] for plan in first_page["plans"] + last_page["plans"]]
    assert listed_ids == [str(plan.id) for plan in reversed(plans)]
    assert (first_page["hasMore"], last_page["hasMore"]) == (True, False)
