import asyncio
import shutil
from collections import Counter
from functools import partial

import pytest
from sqlalchemy import select

from ippuku.chat.models import Message
from ippuku.chat.schemas import ChatMessage
from tests.faults.chat_client import ChatClient

pytestmark = pytest.mark.skipif(
    shutil.which("redis-server") is None, reason="redis-server is not installed"
)

MATCH_COUNT = 20
MESSAGES_PER_MEMBER = 50
MESSAGE_COUNT = 2 * MATCH_COUNT * MESSAGES_PER_MEMBER
OUTAGE_SECONDS = 2
SENDING_TIMEOUT_SECONDS = 400
CATCH_UP_TIMEOUT_SECONDS = 60


@pytest.fixture
async def chat_clients(factory, servers):
    """The two members of each match start on different processes."""
    urls = [f"http://127.0.0.1:{server.proxy.port}" for server in servers]
    clients = []
    for _ in range(MATCH_COUNT):
        members = [await factory.create_member(), await factory.create_member()]
        match = await factory.create_match(*members)
        for member, server_urls in zip(members, [urls, urls[::-1]], strict=True):
            token = await factory.create_token(member)
            bodies = [f"Message {index} from {member.id}" for index in range(MESSAGES_PER_MEMBER)]
            clients.append(
                ChatClient(server_urls=server_urls, token=token, match_id=match.id, bodies=bodies)
            )
    return clients


@pytest.fixture
def faults(servers, database_proxy, redis_proxy):
    first_server, second_server = servers
    return [
        partial(first_server.proxy.cause_outage, 0),
        partial(database_proxy.cause_outage, OUTAGE_SECONDS),
        partial(second_server.proxy.cause_outage, 0),
        partial(redis_proxy.cause_outage, OUTAGE_SECONDS),
        partial(database_proxy.cause_outage, 0),
        first_server.kill_process,
        first_server.start_process,
        partial(second_server.proxy.cause_outage, OUTAGE_SECONDS),
        partial(redis_proxy.cause_outage, 0),
    ]


async def wait_until(is_done):
    while not is_done():  # noqa: ASYNC110
        await asyncio.sleep(0.01)


async def wait_for_acknowledgements(clients, count):
    await wait_until(lambda: sum(len(client.acknowledged_messages) for client in clients) >= count)


async def inject_faults(faults, clients):
    """Spread `faults` evenly over the messages, so that each one meets traffic."""
    for index, cause_fault in enumerate(faults, start=1):
        await wait_for_acknowledgements(clients, index * (MESSAGE_COUNT - 100) // len(faults))
        await cause_fault()


async def exchange_messages(clients, faults):
    async with asyncio.TaskGroup() as group:
        tasks = [group.create_task(client.run_until_cancelled()) for client in clients]
        async with asyncio.timeout(SENDING_TIMEOUT_SECONDS):
            await inject_faults(faults, clients)
            await wait_for_acknowledgements(clients, MESSAGE_COUNT)
        async with asyncio.timeout(CATCH_UP_TIMEOUT_SECONDS):
            await wait_until(
                lambda: all(
                    len(client.get_history()) >= 2 * MESSAGES_PER_MEMBER for client in clients
                )
            )
        for task in tasks:
            task.cancel()


async def test_every_message_is_stored_once_and_delivered_in_order(factory, chat_clients, faults):
    await exchange_messages(chat_clients, faults)

    rows = await factory.fetch_all(select(Message).order_by(Message.sequence))
    stored_messages = [ChatMessage.model_validate(row).model_dump(mode="json") for row in rows]
    assert len(stored_messages) == MESSAGE_COUNT
    for client in chat_clients:
        history = [message for message in stored_messages if message["matchId"] == client.match_id]
        sent_messages = [message for message in history if message["body"] in client.bodies]
        assert client.get_history() == history
        assert client.acknowledged_messages == sent_messages
    counters = sum((client.counters for client in chat_clients), Counter())
    assert counters["reconnections"] > 0, "no fault reached a socket"
    assert counters["service_unavailable"] > 0, "no outage reached a message"
