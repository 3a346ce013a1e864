"""Socket.IO client managers that can also disconnect a room and tell whether it is occupied."""

import asyncio
import itertools
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from typing import Any
from uuid import uuid4

import socketio
import structlog

NAMESPACE = "/"
HEARTBEAT_INTERVAL_SECONDS = 5
PUBLISH_TIMEOUT_SECONDS = 2
PRESENCE_TIMEOUT_SECONDS = 1

ChannelMessage = dict[str, Any]

logger = structlog.get_logger()


class LocalSocketManager(socketio.AsyncManager):  # type: ignore[misc]
    """Reaches the sockets of this process."""

    @asynccontextmanager
    async def run_manager(self) -> AsyncIterator[None]:
        yield

    async def disconnect_room(self, room: str) -> None:
        await self._disconnect_local_sockets(room)

    async def is_room_occupied(self, room: str) -> bool:
        return self._has_local_sockets(room)

    async def _disconnect_local_sockets(self, room: str | None) -> None:
        """Disconnect every socket of this process if `room` is None."""
        for socket_id, _ in list(self.get_participants(NAMESPACE, room)):
            await self.server.disconnect(socket_id, ignore_queue=True)

    def _has_local_sockets(self, room: str) -> bool:
        return any(self.get_participants(NAMESPACE, room))


class RedisSocketManager(socketio.AsyncRedisManager, LocalSocketManager):  # type: ignore[misc]
    """Reaches the sockets of every process, through Redis Pub/Sub.

    Pub/Sub drops messages during an outage, so each process numbers what it publishes. A process
    that sees a gap disconnects its sockets, whose clients authenticate again and catch up over
    HTTP. A heartbeat reveals a gap even if no event follows it.
    """

    def __init__(self, redis_url: str) -> None:
        super().__init__(
            redis_url,
            redis_options={
                "socket_connect_timeout": PUBLISH_TIMEOUT_SECONDS,
                "socket_keepalive": True,
            },
        )
        self._sequence_counter = itertools.count()
        self._publish_lock = asyncio.Lock()
        self._last_sequences_by_host_id: dict[str, int] = {}
        self._presence_replies_by_query_id: dict[str, asyncio.Event] = {}

    @asynccontextmanager
    async def run_manager(self) -> AsyncIterator[None]:
        # The server would subscribe only for its first socket, and miss earlier presence replies.
        self.server.manager_initialized = True
        self.initialize()
        heartbeat_task = asyncio.create_task(self._publish_heartbeats())
        yield
        heartbeat_task.cancel()
        self.thread.cancel()

    async def disconnect_room(self, room: str) -> None:
        await self._disconnect_local_sockets(room)
        await self._publish({"method": "disconnect_room", "room": room})

    async def is_room_occupied(self, room: str) -> bool:
        """Ask the other processes. Nothing is stored, so a crashed process leaves no presence."""
        if self._has_local_sockets(room):
            return True
        query_id = uuid4().hex
        reply = self._presence_replies_by_query_id[query_id] = asyncio.Event()
        await self._publish({"method": "presence_query", "room": room, "query_id": query_id})
        with suppress(TimeoutError):
            await asyncio.wait_for(reply.wait(), PRESENCE_TIMEOUT_SECONDS)
        return self._presence_replies_by_query_id.pop(query_id).is_set()

    async def _publish_heartbeats(self) -> None:
        while True:
            await self._publish({"method": "heartbeat"})
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)

    async def _publish(self, data: ChannelMessage) -> None:
        message = data | {"publisher_id": self.host_id, "sequence": next(self._sequence_counter)}
        try:
            # The lock is first in, first out, which keeps the sequence numbers in order.
            async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS), self._publish_lock:
                await super()._publish(message)
        except TimeoutError:
            logger.error("socket_publish_timed_out")

    async def _listen(self) -> AsyncIterator[ChannelMessage]:
        async for encoded_message in super()._listen():
            message = self.json.loads(encoded_message)
            await self._recover_from_gap(message)
            await self._handle_room_message(message)
            yield message

    async def _recover_from_gap(self, message: ChannelMessage) -> None:
        publisher_id, sequence = message["publisher_id"], message["sequence"]
        last_sequence = self._last_sequences_by_host_id.get(publisher_id)
        self._last_sequences_by_host_id[publisher_id] = sequence
        if last_sequence is not None and sequence > last_sequence + 1:
            logger.warning("socket_events_lost", event_count=sequence - last_sequence - 1)
            await self._disconnect_local_sockets(None)

    async def _handle_room_message(self, message: ChannelMessage) -> None:
        match message["method"]:
            case "disconnect_room" if message["publisher_id"] != self.host_id:
                await self._disconnect_local_sockets(message["room"])
            case "presence_query" if self._has_local_sockets(message["room"]):
                await self._publish({"method": "presence_reply", "query_id": message["query_id"]})
            case "presence_reply":
                if reply := self._presence_replies_by_query_id.get(message["query_id"]):
                    reply.set()
