from datetime import timedelta

import pytest

from ippuku.matches.models import MatchState
from ippuku.users.models import UserStatus
from tests.chat.factories import create_messages
from tests.plans.factories import create_plan


async def get_match_ids(client, **params):
    page = (await client.get("/api/matches", params=params)).json()
    return [match["id"] for match in page["matches"]]


async def test_list_matches_summarises_each_chat(client, factory, match, partner):
    await create_messages(factory, match, sender=partner, count=2)
    plan = await create_plan(factory, match, partner)

    [details] = (await client.get("/api/matches")).json()["matches"]

    assert details["otherProfile"]["firstName"] == "Amara"
    assert details["lastMessage"]["body"] == "Message 2"
    assert details["unreadCount"] == 2
    assert details["latestPlan"]["id"] == str(plan.id)


async def test_list_matches_puts_recent_activity_first(
    client, factory, match, member, partner, clock
):
    clock.advance_time(timedelta(minutes=1))
    later_match = await factory.create_match(member, await factory.create_member())
    clock.advance_time(timedelta(minutes=1))
    await create_messages(factory, match, sender=partner)

    assert await get_match_ids(client) == [str(match.id), str(later_match.id)]


async def test_list_matches_pages_through_equal_times_once(client, factory, member):
    matches = [await factory.create_match(member, await factory.create_member()) for _ in range(4)]

    first_page = (await client.get("/api/matches", params={"limit": 2})).json()
    params = {"limit": 2, "after": first_page["nextCursor"]}
    second_page = (await client.get("/api/matches", params=params)).json()

    listed_ids = [match["id"] for match in first_page["matches"] + second_page["matches"]]
    assert sorted(listed_ids) == sorted(str(match.id) for match in matches)
    assert second_page["nextCursor"] is None


async def test_list_matches_separates_the_stages(client, factory, match, member, partner):
    await create_messages(factory, match, sender=partner)
    planned_match = await factory.create_match(member, await factory.create_member())
    await create_plan(factory, planned_match, member)
    new_match = await factory.create_match(member, await factory.create_member())

    new_ids = await get_match_ids(client, stage="new")
    conversation_ids = await get_match_ids(client, stage="conversation")

    assert new_ids == [str(new_match.id)]
    assert set(conversation_ids) == {str(match.id), str(planned_match.id)}


async def test_list_matches_omits_a_closed_match(client, factory, match):
    await factory.update_row(match, state=MatchState.CLOSED)

    assert await get_match_ids(client) == []


async def test_list_matches_omits_a_suspended_member(client, factory, match, partner):
    await factory.update_row(partner, status=UserStatus.SUSPENDED)

    assert await get_match_ids(client) == []


async def test_list_matches_keeps_a_paused_member(client, factory, match, partner):
    await factory.update_row(partner, is_paused=True)

    assert await get_match_ids(client) == [str(match.id)]


@pytest.mark.parametrize("cursor", ["next", "9" * 30 + "_" + "0" * 32])
async def test_list_matches_refuses_a_malformed_cursor(client, cursor):
    response = await client.get("/api/matches", params={"after": cursor})

    assert response.status_code == 422


async def test_list_matches_statement_count_does_not_grow(
    client, factory, match, member, record_statements
):
    with record_statements() as short_list_statements:
        await client.get("/api/matches")
    for _ in range(5):
        sender = await factory.create_member()
        await create_messages(factory, await factory.create_match(member, sender), sender=sender)

    with record_statements() as long_list_statements:
        await client.get("/api/matches")

    assert len(long_list_statements) == len(short_list_statements)


async def test_get_match_has_no_profile_for_a_deleted_member(client, factory, match, partner):
    await factory.update_row(partner, status=UserStatus.DELETED)

    response = await client.get(f"/api/matches/{match.id}")

    assert response.json()["otherProfile"] is None


async def test_get_match_hides_someone_elses_match(create_client, factory, match):
    stranger_client = await create_client(await factory.create_member())

    response = await stranger_client.get(f"/api/matches/{match.id}")

    assert response.status_code == 404
