"""Child processes on loopback, which end with the test that started them."""

import asyncio
import os
import socket
from contextlib import asynccontextmanager, suppress

from pydantic import SecretStr


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def build_environment(settings):
    """Return the environment variables from which a server process reads `settings`."""
    return os.environ | {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings.model_dump(exclude_unset=True, exclude_none=True).items()
    }


@asynccontextmanager
async def run_process(*command, **options):
    process = await asyncio.create_subprocess_exec(*command, **options)
    try:
        yield process
    finally:
        with suppress(ProcessLookupError):
            process.kill()
        await process.wait()


@asynccontextmanager
async def run_redis_server(directory):
    """Yield the port of a new Redis that persists nothing."""
    port = find_free_port()
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    async with run_process(*command, cwd=directory, stdout=asyncio.subprocess.PIPE) as process:
        await process.stdout.readuntil(b"Ready to accept connections")
        yield port
