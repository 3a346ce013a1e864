"""The Socket.IO server and its rooms."""

import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

import socketio

from ippuku.core.schemas import SocketEvent
from ippuku.core.settings import Settings
from ippuku.notifications.socket_managers import LocalSocketManager, RedisSocketManager

MAX_PACKET_BYTES = 16 * 1024


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


def get_match_room(match_id: UUID) -> str:
    return f"match:{match_id}"


class SocketHub:
    """Reaches the sockets of every server process."""

    def __init__(self, settings: Settings) -> None:
        redis_url = settings.redis_url
        self._manager = (
            RedisSocketManager(redis_url.get_secret_value()) if redis_url else LocalSocketManager()
        )
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            # Without long polling, several processes need no sticky sessions.
            transports=["websocket"],
            cors_allowed_origins=settings.allowed_origins,
            max_http_buffer_size=MAX_PACKET_BYTES,
            # One client's events are handled in the order in which they arrive.
            async_handlers=False,
            client_manager=self._manager,
            # The default loggers add a handler that repeats each line as plain text.
            logger=logging.getLogger("socketio"),
            engineio_logger=logging.getLogger("engineio"),
        )

    @asynccontextmanager
    async def run_server(self) -> AsyncIterator[None]:
        async with self._manager.run_manager():
            yield
        await self.server.shutdown()

    async def emit_event(self, room: str, event: SocketEvent) -> None:
        await self.server.emit(event.event_name, event.model_dump(mode="json"), room=room)

    async def close_room(self, room: str) -> None:
        await self.server.close_room(room)

    async def disconnect_room(self, room: str) -> None:
        await self._manager.disconnect_room(room)

    async def is_user_connected(self, user_id: UUID) -> bool:
        return await self._manager.is_room_occupied(get_user_room(user_id))
