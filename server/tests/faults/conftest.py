"""Two `ippuku serve` processes and a Redis, each reached through a proxy that the test can cut."""

import sys
from contextlib import AsyncExitStack
from pathlib import Path

import pytest

from dev.processes import (
    build_environment,
    find_free_port,
    run_process,
    run_redis_server,
    wait_until_listening,
)
from tests.faults.tcp_proxy import TcpProxy

SERVER_COUNT = 2


class ServerProcess:
    def __init__(self, environment, stack):
        self.port = find_free_port()
        self.proxy = TcpProxy("127.0.0.1", self.port)
        self._environment = environment
        self._stack = stack

    async def start_process(self):
        command = [Path(sys.executable).with_name("ippuku"), "serve", "--port", str(self.port)]
        self._process = await self._stack.enter_async_context(
            run_process(*command, env=self._environment)
        )
        await wait_until_listening(self._process, self.port)

    async def kill_process(self):
        self._process.kill()
        await self._process.wait()


@pytest.fixture
async def database_proxy(database_url):
    proxy = TcpProxy(database_url.host or "localhost", database_url.port or 5432)
    async with proxy.run_server():
        yield proxy


@pytest.fixture
async def redis_proxy(tmp_path):
    async with (
        run_redis_server(tmp_path) as port,
        TcpProxy("127.0.0.1", port).run_server() as proxy,
    ):
        yield proxy


@pytest.fixture
async def servers(settings, clock, database_url, database_proxy, redis_proxy):
    # The processes use the system clock, and the test must agree with them on a session's age.
    clock.set_time(None)
    proxied_url = database_url.set(host="127.0.0.1", port=database_proxy.port)
    environment = build_environment(settings) | {
        "DATABASE_URL": proxied_url.render_as_string(hide_password=False),
        "DATABASE_POOL_SIZE": "5",
        "REDIS_URL": f"redis://127.0.0.1:{redis_proxy.port}",
    }
    async with AsyncExitStack() as stack:
        servers = [ServerProcess(environment, stack) for _ in range(SERVER_COUNT)]
        for server in servers:
            await stack.enter_async_context(server.proxy.run_server())
            await server.start_process()
        yield servers
