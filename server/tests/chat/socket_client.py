"""A real Socket.IO client that records what it receives."""

import asyncio
from collections import defaultdict
from uuid import uuid4

import socketio

TIMEOUT_SECONDS = 30


class SocketClient:
    def __init__(self):
        self.client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.queues_by_event = defaultdict(asyncio.Queue)
        self.client.on("*", self.record_event)
        self.client.on("connect_error", lambda error: self.record_event("connect_error", error))
        self.client.on("disconnect", lambda reason: self.record_event("disconnect", reason))

    def record_event(self, name, payload):
        self.queues_by_event[name].put_nowait(payload)

    async def connect(self, url, auth):
        await self.client.connect(
            url, auth=auth, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
        )

    async def wait_for_event(self, name):
        return await asyncio.wait_for(self.queues_by_event[name].get(), TIMEOUT_SECONDS)

    async def send_event(self, name, payload):
        return await self.client.call(name, payload, timeout=TIMEOUT_SECONDS)

    async def send_message(self, match, body="Hello", client_id=None):
        payload = {"matchId": str(match.id), "body": body, "clientId": client_id or uuid4().hex}
        return await self.send_event("message:send", payload)
