"""Serves an application on loopback inside the current event loop."""

import asyncio
import socket
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import uvicorn
from fastapi import FastAPI

from ippuku.core.uvicorn_options import UVICORN_OPTIONS


def create_listener() -> socket.socket:
    """Listen on a free loopback port."""
    listener = socket.create_server(("127.0.0.1", 0))
    # asyncio sets this only on its own listeners. Without it, a response body waits 40 ms.
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, True)
    return listener


def get_origin(listener: socket.socket) -> str:
    return f"http://127.0.0.1:{listener.getsockname()[1]}"


@asynccontextmanager
async def serve_app(app: FastAPI, listener: socket.socket) -> AsyncIterator[None]:
    server = uvicorn.Server(uvicorn.Config(app, **UVICORN_OPTIONS))
    serving = asyncio.create_task(server.serve([listener]))
    try:
        yield
    finally:
        server.should_exit = True
        await serving
