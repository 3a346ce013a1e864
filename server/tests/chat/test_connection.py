import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from ippuku.notifications.events import AccountUpdateEvent
from ippuku.notifications.sockets import get_user_room
from ippuku.users.models import UserStatus
from tests.chat.socket_client import SocketClient


async def get_refusal(server_url, auth):
    socket_client = SocketClient()
    with pytest.raises(SocketConnectionError):
        await socket_client.connect(server_url, auth)
    return (await socket_client.wait_for_event("connect_error"))["data"]


@pytest.mark.parametrize("auth", [None, {"token": "unknown"}, {"token": 7}, {"token": "\ud800"}])
async def test_connect_refuses_invalid_token(server_url, auth):
    refusal = await get_refusal(server_url, auth)

    assert refusal["code"] == "unauthenticated"


@pytest.mark.parametrize("status", [UserStatus.SUSPENDED, UserStatus.BANNED])
async def test_connect_refuses_sanctioned_member(server_url, factory, status):
    token = await factory.create_token(await factory.create_member(status=status))

    refusal = await get_refusal(server_url, {"token": token})

    assert refusal["code"] == f"account_{status}"


async def test_socket_receives_events_of_its_user(member_socket, member, socket_hub):
    await socket_hub.emit_event(get_user_room(member.id), AccountUpdateEvent())

    assert await member_socket.wait_for_event("account:update") == {}


async def test_disconnect_room_ends_only_its_sockets(
    member_socket, partner_socket, member, partner, socket_hub
):
    await socket_hub.disconnect_room(get_user_room(member.id))

    await member_socket.wait_for_event("disconnect")
    assert not await socket_hub.is_user_connected(member.id)
    assert await socket_hub.is_user_connected(partner.id)


async def test_match_join_subscribes_to_a_later_match(
    connect_socket, member_socket, factory, member
):
    newcomer = await factory.create_member()
    new_match = await factory.create_match(member, newcomer)

    await member_socket.send_event("match:join", {"matchId": str(new_match.id)})
    await (await connect_socket(newcomer)).send_message(new_match, "Hi Tom")

    assert (await member_socket.wait_for_event("message:new"))["message"]["body"] == "Hi Tom"


async def test_match_join_refuses_a_stranger(connect_socket, factory, match):
    stranger_socket = await connect_socket(await factory.create_member())

    ack = await stranger_socket.send_event("match:join", {"matchId": str(match.id)})

    assert ack["error"]["code"] == "not_found"
