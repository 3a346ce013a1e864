import asyncio

import pytest
from sqlalchemy import delete, exc, select

from ippuku.auth.models import UserSession
from ippuku.chat import socket_handlers
from ippuku.chat.models import Message
from ippuku.core.rate_limits import RateLimit
from ippuku.notifications.push import PushPayload
from ippuku.users.models import UserStatus
from tests.chat.factories import create_messages


async def test_send_acknowledges_the_stored_message(member_socket, match, client):
    ack = await member_socket.send_message(match, "Matcha?")

    history = (await client.get(f"/api/matches/{match.id}/messages")).json()
    assert history["messages"] == [ack["message"]]


async def test_send_delivers_to_the_other_member(member_socket, partner_socket, match):
    ack = await member_socket.send_message(match)

    assert await partner_socket.wait_for_event("message:new") == ack


async def test_send_pushes_once_to_the_other_member(
    app, member_socket, match, partner, push_sender
):
    await member_socket.send_message(match, "Matcha?", client_id="first")
    await member_socket.send_message(match, "Matcha?", client_id="first")
    await app.state.notification_channels.task_runner.wait_for_tasks()

    expected_payload = PushPayload("message", "Tom", "Matcha?", match.id)
    assert push_sender.sent_pushes == [(partner.id, expected_payload)]


async def test_resend_after_lost_ack_returns_the_same_row(member_socket, match, factory):
    first_ack = await member_socket.send_message(match, client_id="first")

    second_ack = await member_socket.send_message(match, client_id="first")

    assert second_ack == first_ack
    assert len(await factory.fetch_all(select(Message))) == 1


async def test_concurrent_resends_store_one_row(connect_socket, member, match, factory):
    sockets = [await connect_socket(member) for _ in range(5)]

    acks = await asyncio.gather(*(each.send_message(match, client_id="first") for each in sockets))

    stored_id = await factory.fetch_one(select(Message.id))
    assert {ack["message"]["id"] for ack in acks} == {str(stored_id)}


async def test_client_id_is_scoped_to_its_sender(member_socket, partner_socket, match):
    await member_socket.send_message(match, client_id="first")

    ack = await partner_socket.send_message(match, client_id="first")

    assert ack["message"]["sequence"] == 2


async def test_concurrent_sends_get_gapless_sequences(member_socket, partner_socket, match):
    sockets = [member_socket, partner_socket] * 10

    acks = await asyncio.gather(*(each.send_message(match) for each in sockets))

    assert sorted(ack["message"]["sequence"] for ack in acks) == list(range(1, 21))


async def test_send_takes_two_statements(member_socket, match, record_statements):
    with record_statements() as statements:
        await member_socket.send_message(match)

    assert len(statements) == 2


async def test_send_is_unread_only_for_the_recipient(
    member_socket, match, client, create_client, partner
):
    await member_socket.send_message(match)

    partner_client = await create_client(partner)
    assert (await partner_client.get("/api/unread-total")).json() == {"unreadCount": 1}
    assert (await client.get("/api/unread-total")).json() == {"unreadCount": 0}


async def test_send_leaves_unseen_messages_unread(member_socket, match, factory, partner, client):
    await create_messages(factory, match, sender=partner, count=2)

    await member_socket.send_message(match)

    assert (await client.get("/api/unread-total")).json() == {"unreadCount": 2}


@pytest.mark.parametrize(
    ("body", "expected_body"),
    [("  Cafe\u0301?\n", "Café?"), ("🍵" * 1000, "🍵" * 1000), ("<b>50%</b>", "<b>50%</b>")],
    ids=["untrimmed", "longest", "markup"],
)
async def test_send_stores_normalised_text(member_socket, match, factory, body, expected_body):
    await member_socket.send_message(match, body)

    assert await factory.fetch_one(select(Message.body)) == expected_body


@pytest.mark.parametrize(
    ("body", "expected_reason"),
    [
        (" \n", "string_too_short"),
        ("a" * 1001, "string_too_long"),
        ("a\x00", "invalid_characters"),
        ("a\ud83c", "invalid_characters"),
    ],
    ids=["blank", "long", "nul", "surrogate"],
)
async def test_send_refuses_invalid_body(member_socket, match, body, expected_reason):
    ack = await member_socket.send_message(match, body)

    assert ack["error"]["fields"] == {"body": expected_reason}


@pytest.mark.parametrize("payload", [None, "Hello", {}, (1, 2)])
async def test_send_acknowledges_malformed_payload(member_socket, payload):
    ack = await member_socket.send_event("message:send", payload)

    assert ack["error"]["code"] == "invalid_input"


async def test_send_refuses_a_stranger(connect_socket, factory, match):
    stranger_socket = await connect_socket(await factory.create_member())

    ack = await stranger_socket.send_message(match)

    assert ack["error"]["code"] == "not_found"


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [(UserStatus.SUSPENDED, "not_found"), (UserStatus.DELETED, "match_read_only")],
)
async def test_send_rechecks_the_recipient(
    member_socket, match, factory, partner, status, expected_code
):
    await factory.update_row(partner, status=status)

    ack = await member_socket.send_message(match)

    assert ack["error"]["code"] == expected_code


async def test_send_rechecks_the_sender(member_socket, match, factory, member):
    await factory.update_row(member, status=UserStatus.SUSPENDED)

    ack = await member_socket.send_message(match)

    assert ack["error"]["code"] == "account_suspended"


async def test_send_rechecks_the_session(member_socket, match, factory):
    async with factory.session_factory.begin() as session:
        await session.execute(delete(UserSession))

    ack = await member_socket.send_message(match)

    assert ack["error"]["code"] == "unauthenticated"


async def test_block_while_typing_closes_the_chat_without_mentioning_it(
    member_socket, match, member, partner, create_client, factory
):
    partner_client = await create_client(partner)
    (await partner_client.put(f"/api/blocks/{member.id}")).raise_for_status()

    ack = await member_socket.send_message(match)

    assert await member_socket.wait_for_event("match:closed") == {"matchId": str(match.id)}
    assert await factory.fetch_all(select(Message)) == []
    assert ack == {"error": {"code": "not_found", "message": f"match_id={match.id} does not exist"}}
    assert "block" not in member_socket.queues_by_event


async def test_send_past_the_rate_limit_says_when_to_retry(member_socket, match, monkeypatch):
    monkeypatch.setattr(socket_handlers, "MESSAGE_RATE_LIMIT", RateLimit("messages", "1/minute"))
    await member_socket.send_message(match)

    ack = await member_socket.send_message(match)

    assert ack["error"]["code"] == "rate_limited"
    assert 1 <= ack["retryAfterSeconds"] <= 60


@pytest.mark.parametrize(
    ("error", "expected_code"),
    [(exc.TimeoutError(), "service_unavailable"), (RuntimeError(), "internal_error")],
)
async def test_send_acknowledges_a_server_fault(
    member_socket, match, monkeypatch, error, expected_code
):
    async def raise_error(*_, **__):
        raise error

    monkeypatch.setattr(socket_handlers, "send_message", raise_error)

    ack = await member_socket.send_message(match)

    assert ack["error"]["code"] == expected_code
