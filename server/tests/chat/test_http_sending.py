from ippuku.chat import sending
from ippuku.core.rate_limits import RateLimit
from ippuku.users.models import UserStatus


async def post_message(client, match, client_id="first"):
    body = {"matchId": str(match.id), "body": "Matcha?", "clientId": client_id}
    return await client.post("/api/messages", json=body)


async def test_posted_message_reaches_socket_of_other_member(client, partner_socket, match):
    response = await post_message(client, match)

    assert await partner_socket.wait_for_event("message:new") == {"message": response.json()}


async def test_post_after_lost_socket_ack_returns_same_message(client, member_socket, match):
    ack = await member_socket.send_message(match, client_id="first")

    response = await post_message(client, match, client_id="first")

    assert response.json() == ack["message"]


async def test_post_to_deleted_member_is_refused(client, factory, match, partner):
    await factory.update_row(partner, status=UserStatus.DELETED)

    response = await post_message(client, match)

    assert (response.status_code, response.json()["code"]) == (409, "match_read_only")


async def test_post_past_rate_limit_is_refused(client, match, monkeypatch):
    monkeypatch.setattr(sending, "MESSAGE_RATE_LIMIT", RateLimit("messages", "1/minute"))
    await post_message(client, match)

    response = await post_message(client, match, client_id="second")

    assert response.status_code == 429
