from sqlalchemy import select

from ippuku.auth.models import UserSession
from ippuku.notifications.sockets import get_session_room
from ippuku.users.models import UserStatus


async def register_push_token(client, token):
    return await client.put("/api/auth/push-token", json={"token": token})


async def test_sign_out_revokes_the_token(client):
    await client.delete("/api/auth/session")

    response = await client.get("/api/me")

    assert response.status_code == 401


async def test_sign_out_keeps_other_phones_signed_in(client, create_client, member):
    other_client = await create_client(member)
    await client.delete("/api/auth/session")

    response = await other_client.get("/api/me")

    assert response.status_code == 200


async def test_sign_out_closes_the_sockets_of_its_session(app, client, factory, monkeypatch):
    session_id = await factory.fetch_one(select(UserSession.id))
    disconnected_rooms = []

    async def record_room(room):
        disconnected_rooms.append(room)

    monkeypatch.setattr(app.state.notification_channels.socket_hub, "disconnect_room", record_room)

    await client.delete("/api/auth/session")

    assert disconnected_rooms == [get_session_room(session_id)]


async def test_banned_member_can_sign_out(client, factory, member):
    await factory.update_row(member, status=UserStatus.BANNED)

    response = await client.delete("/api/auth/session")

    assert response.status_code == 204


async def test_sign_out_removes_the_push_token(client, push_sender):
    await register_push_token(client, "phone-token")

    await client.delete("/api/auth/session")

    assert push_sender.user_ids_by_token == {}


async def test_new_push_token_replaces_the_previous_one(client, member, push_sender):
    await register_push_token(client, "old-token")

    await register_push_token(client, "new-token")

    assert push_sender.user_ids_by_token == {"new-token": member.id}


async def test_push_token_follows_the_latest_member_on_a_phone(
    client, create_client, factory, push_sender
):
    next_member = await factory.create_member()
    await register_push_token(client, "phone-token")
    await register_push_token(await create_client(next_member), "phone-token")

    await client.delete("/api/auth/session")

    assert push_sender.user_ids_by_token == {"phone-token": next_member.id}
