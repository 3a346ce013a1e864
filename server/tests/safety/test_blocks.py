import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from ippuku.accounts.rejoining import inherit_account
from ippuku.core.cursors import PAGE_SIZE
from ippuku.matches.models import MatchState
from ippuku.notifications.sockets import get_user_room
from ippuku.plans.models import PlanState
from ippuku.safety.models import Block
from ippuku.users.models import User, UserStatus
from tests.auth.email_sign_in import sign_in
from tests.locks import wait_until_blocked
from tests.plans.factories import create_plan
from tests.safety.factories import reload_row


async def list_blocked_names(client):
    return [item["firstName"] for item in (await client.get("/api/blocks")).json()["items"]]


async def test_block_closes_match(client, factory, target, match):
    await client.put(f"/api/blocks/{target.id}")

    assert (await reload_row(factory, match)).state == MatchState.CLOSED


async def test_block_cancels_future_plan(client, factory, target, match):
    plan = await create_plan(factory, match, target)

    await client.put(f"/api/blocks/{target.id}")

    assert (await reload_row(factory, plan)).state == PlanState.CANCELLED


@pytest.mark.usefixtures("match")
async def test_block_event_reaches_only_blocker(client, member, target, emitted_events):
    await client.put(f"/api/blocks/{target.id}")

    assert {(room, event.event_name) for room, event in emitted_events} == {
        (get_user_room(member.id), "block"),
        (get_user_room(member.id), "match:closed"),
        (get_user_room(target.id), "match:closed"),
    }


async def test_block_is_idempotent(client, target):
    await client.put(f"/api/blocks/{target.id}")

    response = await client.put(f"/api/blocks/{target.id}")

    assert response.status_code == 204
    assert await list_blocked_names(client) == ["Amara"]


async def test_block_rejects_own_id(client, member):
    assert (await client.put(f"/api/blocks/{member.id}")).status_code == 404


async def test_block_rejects_unknown_id(client):
    assert (await client.put(f"/api/blocks/{uuid4()}")).status_code == 404


async def test_blocked_person_does_not_see_block(client, target, target_client):
    await client.put(f"/api/blocks/{target.id}")

    assert await list_blocked_names(target_client) == []


async def test_unblock_removes_only_own_block(client, factory, member, target):
    await factory.create_block(blocker=member, blocked=target)
    await factory.create_block(blocker=target, blocked=member)

    await client.delete(f"/api/blocks/{target.id}")

    assert await factory.fetch_all(select(Block.blocker_id)) == [target.id]


async def test_unblock_leaves_match_closed(client, factory, target, match):
    await client.put(f"/api/blocks/{target.id}")

    await client.delete(f"/api/blocks/{target.id}")

    assert (await reload_row(factory, match)).state == MatchState.CLOSED


async def test_block_on_tombstone_applies_to_new_account(
    client, factory, anonymous_client, smtp_sink
):
    first_id = (await sign_in(anonymous_client, smtp_sink)).json()["me"]["id"]
    await anonymous_client.delete("/api/me")
    second_id = (await sign_in(anonymous_client, smtp_sink)).json()["me"]["id"]

    await client.put(f"/api/blocks/{first_id}")

    assert str(await factory.fetch_one(select(Block.blocked_id))) == second_id


async def test_block_during_rejoining_applies_to_new_account(client, factory, clock):
    tombstone = await factory.create_user(status=UserStatus.DELETED)
    successor = await factory.create_user()

    async with factory.session_factory.begin() as session:
        tombstone = await session.get(User, tombstone.id, with_for_update=True)
        await inherit_account(
            session, tombstone=tombstone, successor=successor, now=clock.get_time()
        )
        request = asyncio.create_task(client.put(f"/api/blocks/{tombstone.id}"))
        await wait_until_blocked(session, request)
    await request

    assert await factory.fetch_one(select(Block.blocked_id)) == successor.id


async def test_list_shows_person_with_two_accounts_once(client, factory, member, target):
    copied_block = await factory.create_block(blocker=member, blocked=await factory.create_user())
    await factory.update_row(copied_block, displayed_user_id=target.id)
    await factory.create_block(blocker=member, blocked=target)

    assert await list_blocked_names(client) == ["Amara"]


async def test_list_does_not_reveal_new_account(client, factory, member, target):
    successor = await factory.create_member(first_name="Renamed")
    block = await factory.create_block(blocker=member, blocked=target)
    await factory.update_row(block, blocked_id=successor.id)

    assert await list_blocked_names(client) == ["Amara"]


async def test_list_pages_without_gaps_or_repeats(client, factory, member):
    users = [await factory.create_user() for _ in range(PAGE_SIZE + 2)]
    for user in users:
        await factory.create_block(blocker=member, blocked=user)

    first_page = (await client.get("/api/blocks")).json()
    last_page = (await client.get("/api/blocks", params={"after": first_page["nextCursor"]})).json()

    listed_ids = [item["userId"] for item in first_page["items"] + last_page["items"]]
    assert sorted(listed_ids) == sorted(str(user.id) for user in users)
    assert last_page["nextCursor"] is None


async def test_list_rejects_malformed_cursor(client):
    response = await client.get("/api/blocks", params={"after": "yesterday"})

    assert response.json()["fields"] == {"after": "invalid"}
