from ippuku.users.models import UserStatus
from tests.chat.factories import create_messages


async def get_unread_count(client):
    return (await client.get("/api/unread-total")).json()["unreadCount"]


async def mark_read(client, match, sequence):
    response = await client.put(f"/api/matches/{match.id}/read-marker", json={"sequence": sequence})
    response.raise_for_status()


async def test_unread_total_sums_all_chats(client, factory, match, member, partner):
    newcomer = await factory.create_member()
    await create_messages(factory, match, sender=partner, count=2)
    await create_messages(factory, await factory.create_match(member, newcomer), sender=newcomer)

    assert await get_unread_count(client) == 3


async def test_unread_total_stops_at_100(client, factory, match, partner):
    await create_messages(factory, match, sender=partner, count=101)

    assert await get_unread_count(client) == 100


async def test_unread_total_omits_a_hidden_chat(client, factory, match, partner):
    await create_messages(factory, match, sender=partner)
    await factory.update_row(partner, status=UserStatus.SUSPENDED)

    assert await get_unread_count(client) == 0


async def test_read_marker_leaves_later_messages_unread(client, factory, match, partner):
    await create_messages(factory, match, sender=partner, count=3)

    await mark_read(client, match, 2)

    assert await get_unread_count(client) == 1


async def test_read_marker_never_moves_backwards(client, factory, match, partner):
    await create_messages(factory, match, sender=partner, count=3)
    await mark_read(client, match, 3)

    await mark_read(client, match, 1)

    assert await get_unread_count(client) == 0


async def test_read_marker_cannot_cover_future_messages(client, factory, match, partner):
    await mark_read(client, match, 50)

    await create_messages(factory, match, sender=partner)

    assert await get_unread_count(client) == 1


async def test_read_marker_belongs_to_one_member(client, create_client, factory, match, partner):
    await create_messages(factory, match, sender=partner)

    await mark_read(await create_client(partner), match, 1)

    assert await get_unread_count(client) == 1
