from datetime import timedelta

import pytest

from ippuku.users.models import Gender, GenderFilter
from tests.deck.helpers import (
    HIDDEN_MEMBER_VALUES,
    grant_week,
    insert_allowance,
    insert_swipe,
    send_swipe,
)

LIST_PATH = "/api/incoming-swipes"
SUMMARY_PATH = "/api/incoming-swipes/summary"


async def create_senders(factory, recipient, count, kind="matcha", **values):
    senders = [await factory.create_member(**values) for _ in range(count)]
    for sender in senders:
        await insert_swipe(factory, sender, recipient, kind)
    return senders


async def get_incoming_count(client):
    return (await client.get(SUMMARY_PATH)).json()["count"]


async def test_free_summary_has_only_count_and_three_blurred_previews(client, member, factory):
    await create_senders(factory, member, 5)

    response = await client.get(SUMMARY_PATH)

    assert response.json() == {
        "count": 5,
        "hasMore": False,
        "isUnlocked": False,
        "previewUrls": ["data:image/jpeg;base64,cHJldmlldw=="] * 3,
    }


async def test_paid_summary_has_thumbnails(client, member, factory):
    [sender] = await create_senders(factory, member, 1)
    await grant_week(factory, member)

    response = await client.get(SUMMARY_PATH)

    assert response.json()["previewUrls"] == [f"/photos/{sender.photos[0]['id']}/thumbnail"]


@pytest.mark.parametrize(("sender_count", "expected_has_more"), [(99, False), (100, True)])
async def test_count_stops_at_99(client, member, factory, sender_count, expected_has_more):
    await create_senders(factory, member, sender_count)

    summary = (await client.get(SUMMARY_PATH)).json()

    assert (summary["count"], summary["hasMore"]) == (99, expected_has_more)


@pytest.mark.parametrize(("kind", "expected_count"), [("pass", 0), ("matcha", 1), ("treat", 1)])
async def test_count_includes_matchas_and_treats(client, member, factory, kind, expected_count):
    await create_senders(factory, member, 1, kind)

    assert await get_incoming_count(client) == expected_count


@pytest.mark.parametrize("values", HIDDEN_MEMBER_VALUES.values(), ids=HIDDEN_MEMBER_VALUES)
async def test_count_omits_hidden_sender(client, member, factory, values):
    await create_senders(factory, member, 1, **values)

    assert await get_incoming_count(client) == 0


async def test_count_follows_gender_filter(client, member, factory):
    await create_senders(factory, member, 1, gender=Gender.MAN)

    await factory.update_row(member, gender_filter=GenderFilter.SAME)

    assert await get_incoming_count(client) == 0


@pytest.mark.parametrize("answer", ["pass", "matcha"])
async def test_count_omits_answered_sender(client, member, factory, answer):
    [sender] = await create_senders(factory, member, 1)

    await send_swipe(client, sender, answer)

    assert await get_incoming_count(client) == 0


async def test_list_requires_entitlement_despite_bonus_matchas(client, member, factory):
    await insert_allowance(factory, member, used=0, bonus_balance=20)

    response = await client.get(LIST_PATH)

    assert (response.status_code, response.json()["code"]) == (402, "entitlement_required")


async def test_list_is_newest_first_and_marks_treats(client, member, factory, clock):
    await grant_week(factory, member)
    await create_senders(factory, member, 1, "treat", first_name="Older")
    clock.advance_time(timedelta(minutes=1))
    await create_senders(factory, member, 1, "matcha", first_name="Newer")

    items = (await client.get(LIST_PATH)).json()["items"]

    assert [(item["profile"]["firstName"], item["isTreat"]) for item in items] == [
        ("Newer", False),
        ("Older", True),
    ]


async def test_pages_hold_each_sender_once_when_times_are_equal(client, member, factory):
    await grant_week(factory, member)
    senders = await create_senders(factory, member, 25)
    first_page = (await client.get(LIST_PATH)).json()
    last_item = first_page["items"][-1]
    cursor = {"beforeSentAt": last_item["sentAt"], "beforeId": last_item["profile"]["id"]}

    second_page = (await client.get(LIST_PATH, params=cursor)).json()

    listed_ids = [item["profile"]["id"] for item in first_page["items"] + second_page["items"]]
    assert sorted(listed_ids) == sorted(str(sender.id) for sender in senders)
    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)


@pytest.mark.parametrize("path", [LIST_PATH, SUMMARY_PATH])
async def test_statement_count_does_not_grow(client, member, factory, record_statements, path):
    await grant_week(factory, member)
    await create_senders(factory, member, 1)
    with record_statements() as one_sender_statements:
        await client.get(path)
    await create_senders(factory, member, 5, station_id="tokyo-ueno")

    with record_statements() as statements:
        await client.get(path)

    assert len(statements) == len(one_sender_statements)
