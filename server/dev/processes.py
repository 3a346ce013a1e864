"""Child processes on loopback, which end with the test or benchmark that started them."""

import asyncio
import os
import socket
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from pathlib import Path
from typing import Any

import psutil
from pydantic import BaseModel, SecretStr

from ippuku.core.settings import Settings


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def build_environment(settings: Settings) -> dict[str, str]:
    """Return the environment variables from which a server process reads `settings`."""
    return os.environ | format_settings(settings)


def format_settings(settings: BaseModel, *, prefix: str = "") -> dict[str, str]:
    values = settings.model_dump(exclude_unset=True, exclude_none=True)
    return {prefix + name.upper(): format_setting(value) for name, value in values.items()}


def format_setting(value: object) -> str:
    if isinstance(value, SecretStr):
        return value.get_secret_value()
    return ",".join(map(str, value)) if isinstance(value, list) else str(value)


@asynccontextmanager
async def run_process(
    *command: str | Path, **options: Any
) -> AsyncIterator[asyncio.subprocess.Process]:
    process = await asyncio.create_subprocess_exec(*command, **options)
    try:
        yield process
    finally:
        with suppress(psutil.NoSuchProcess):
            parent = psutil.Process(process.pid)
            for running_process in [parent, *parent.children(recursive=True)]:
                running_process.kill()
        await process.wait()


async def wait_until_listening(process: asyncio.subprocess.Process, port: int) -> None:
    while process.returncode is None:
        with suppress(OSError), socket.create_connection(("127.0.0.1", port)):
            return
        await asyncio.sleep(0.1)
    raise RuntimeError(f"The process for port={port} exited with status {process.returncode}")


@asynccontextmanager
async def run_redis_server(directory: Path) -> AsyncIterator[int]:
    """Yield the port of a new Redis that persists nothing."""
    port = find_free_port()
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    async with run_process(*command, cwd=directory, stdout=asyncio.subprocess.DEVNULL) as process:
        await wait_until_listening(process, port)
        yield port
