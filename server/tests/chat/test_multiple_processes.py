"""The app of the test and a second server process, which share a Redis that the test starts."""

import shutil
import socket
import sys
from types import SimpleNamespace

import pytest
from pydantic import SecretStr
from redis.asyncio import Redis

from dev.processes import build_environment, run_process, run_redis_server
from ippuku.notifications import socket_managers
from ippuku.notifications.sockets import get_user_room

pytestmark = pytest.mark.skipif(
    shutil.which("redis-server") is None, reason="redis-server is not installed"
)


@pytest.fixture
async def redis_url(tmp_path):
    async with run_redis_server(tmp_path) as port:
        yield f"redis://127.0.0.1:{port}"


@pytest.fixture
def settings(settings, redis_url, clock, monkeypatch):
    # The second process uses the system clock, and both must agree on a session's age.
    clock.set_time(None)
    monkeypatch.setattr(socket_managers, "HEARTBEAT_INTERVAL_SECONDS", 0.1)
    return settings.model_copy(update={"redis_url": SecretStr(redis_url)})


@pytest.fixture
async def second_server(settings):
    environment = build_environment(settings)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        command = [
            sys.executable,
            "-m",
            "uvicorn",
            "--factory",
            "ippuku.main:create_production_app",
        ]
        async with run_process(
            *command, "--fd", str(listener.fileno()), env=environment, pass_fds=[listener.fileno()]
        ) as process:
            yield SimpleNamespace(
                url=f"http://127.0.0.1:{listener.getsockname()[1]}", process=process
            )


@pytest.fixture
async def remote_socket(second_server, connect_socket, partner, match):
    """The socket of `partner`, on the second process."""
    return await connect_socket(partner, second_server.url)


async def test_message_reaches_another_process(member_socket, remote_socket, match):
    ack = await remote_socket.send_message(match)

    assert await member_socket.wait_for_event("message:new") == ack


async def test_disconnect_room_reaches_another_process(remote_socket, partner, socket_hub):
    await socket_hub.disconnect_room(get_user_room(partner.id))

    assert await remote_socket.wait_for_event("disconnect") == "server disconnect"


async def test_presence_ends_with_a_crashed_process(
    second_server, remote_socket, partner, socket_hub
):
    was_connected = await socket_hub.is_user_connected(partner.id)

    second_server.process.kill()
    await second_server.process.wait()

    assert was_connected
    assert not await socket_hub.is_user_connected(partner.id)


async def wait_for_heartbeat(redis):
    async with redis.pubsub(ignore_subscribe_messages=True) as subscription:
        await subscription.subscribe("socketio")
        await anext(subscription.listen())


async def test_lost_events_make_clients_reconnect(member_socket, redis_url, socket_hub, partner):
    async with Redis.from_url(redis_url) as redis:
        # A gap is measured from a publisher's first received message.
        await wait_for_heartbeat(redis)
        await redis.execute_command("ACL", "SETUSER", "default", "-publish")
        await socket_hub.disconnect_room(get_user_room(partner.id))
        await redis.execute_command("ACL", "SETUSER", "default", "+publish")

    assert await member_socket.wait_for_event("disconnect") == "server disconnect"
