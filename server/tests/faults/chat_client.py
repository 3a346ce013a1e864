"""A client that follows the app's protocol: a serial outbox, and catch-up on reconnect or a gap."""

import asyncio
from collections import Counter
from contextlib import suppress
from itertools import cycle

import aiohttp
import socketio

REQUEST_TIMEOUT_SECONDS = 15
RETRY_DELAY_SECONDS = 0.3
RETRYABLE_CODES = {"service_unavailable", "rate_limited"}


class ChatClient:
    def __init__(self, *, server_urls, token, match_id, bodies):
        self.match_id = str(match_id)
        self.bodies = bodies
        self.acknowledged_messages = []
        self.counters = Counter()
        self._server_urls = cycle(server_urls)
        self._token = token
        self._messages_by_sequence = {}

    def get_history(self):
        """Return the messages received so far, up to the first gap."""
        history = []
        while message := self._messages_by_sequence.get(len(history) + 1):
            history.append(message)
        return history

    async def run_until_cancelled(self):
        headers = {"Authorization": f"Bearer {self._token}"}
        timeout = aiohttp.ClientTimeout(REQUEST_TIMEOUT_SECONDS)
        async with aiohttp.ClientSession(headers=headers, timeout=timeout) as http_session:
            for url in self._server_urls:
                with suppress(socketio.exceptions.SocketIOError, aiohttp.ClientError, TimeoutError):
                    await self._run_connection(url, http_session)
                self.counters["reconnections"] += 1
                await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def _run_connection(self, url, http_session):
        """Return, or raise a transport error, when the connection is lost."""
        socket = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        socket.on("message:new", lambda event: self._store_message(event["message"]))
        try:
            await socket.connect(
                url,
                auth={"token": self._token},
                transports=["websocket"],
                wait_timeout=REQUEST_TIMEOUT_SECONDS,
            )
            await self._fetch_missed_messages(url, http_session)
            while socket.connected:
                if len(self.get_history()) < len(self._messages_by_sequence):
                    await self._fetch_missed_messages(url, http_session)
                elif len(self.acknowledged_messages) < len(self.bodies):
                    await self._send_next_message(socket)
                else:
                    await asyncio.sleep(RETRY_DELAY_SECONDS)
        finally:
            await socket.disconnect()

    async def _send_next_message(self, socket):
        index = len(self.acknowledged_messages)
        request = {"matchId": self.match_id, "body": self.bodies[index], "clientId": f"m{index}"}
        ack = await call_until_disconnected(socket, "message:send", request)
        if error := ack.get("error"):
            assert error["code"] in RETRYABLE_CODES, error
            self.counters[error["code"]] += 1
            await asyncio.sleep(ack.get("retryAfterSeconds") or RETRY_DELAY_SECONDS)
            return
        self.acknowledged_messages.append(ack["message"])
        self._store_message(ack["message"])

    async def _fetch_missed_messages(self, url, http_session):
        has_more = True
        while has_more:
            async with http_session.get(
                f"{url}/api/matches/{self.match_id}/messages",
                params={"afterSequence": len(self.get_history())},
            ) as response:
                assert response.status in {200, 503}, await response.text()
                response.raise_for_status()
                page = await response.json()
            for message in page["messages"]:
                self._store_message(message)
            has_more = page["hasMore"]

    def _store_message(self, message):
        assert self._messages_by_sequence.setdefault(message["sequence"], message) == message


async def call_until_disconnected(socket, event_name, payload):
    """Unlike `socket.call`, fail as soon as the connection drops, as the app's client does."""
    outcomes = asyncio.Queue()
    socket.on("disconnect", lambda _reason: outcomes.put_nowait(None))
    await socket.emit(event_name, payload, callback=outcomes.put_nowait)
    ack = await asyncio.wait_for(outcomes.get(), REQUEST_TIMEOUT_SECONDS)
    if ack is None:
        raise socketio.exceptions.DisconnectedError
    return ack
