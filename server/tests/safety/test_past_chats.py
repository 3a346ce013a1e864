import pytest

from ippuku.core.cursors import PAGE_SIZE
from ippuku.matches.models import MatchState
from ippuku.users.models import UserStatus


async def list_past_chats(client):
    return (await client.get("/api/past-chats")).json()["items"]


@pytest.mark.usefixtures("match")
async def test_active_match_is_not_listed(client):
    assert await list_past_chats(client) == []


@pytest.mark.usefixtures("match")
async def test_match_closed_by_block_shows_name_and_date_only(
    client, member, target, target_client
):
    await target_client.put(f"/api/blocks/{member.id}")

    assert await list_past_chats(client) == [
        {"userId": str(target.id), "firstName": "Amara", "matchedAt": "2027-01-11T03:00:00Z"}
    ]


@pytest.mark.usefixtures("match")
async def test_match_hidden_by_suspension_is_listed(client, factory, target):
    await factory.update_row(target, status=UserStatus.SUSPENDED)

    assert len(await list_past_chats(client)) == 1


async def test_match_of_other_members_is_not_listed(client, factory, target):
    await factory.create_match(target, await factory.create_member(), state=MatchState.CLOSED)

    assert await list_past_chats(client) == []


async def test_second_page_holds_remaining_match(client, factory, member):
    for _ in range(PAGE_SIZE + 1):
        await factory.create_match(member, await factory.create_user(), state=MatchState.CLOSED)
    first_page = (await client.get("/api/past-chats")).json()

    response = await client.get("/api/past-chats", params={"after": first_page["nextCursor"]})

    [remaining_chat] = response.json()["items"]
    assert remaining_chat not in first_page["items"]
