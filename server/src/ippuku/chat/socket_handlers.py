"""Handlers for a socket's connection request, `match:join` and `message:send`."""

from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

import socketio
from pydantic import ValidationError
from sqlalchemy import select

from ippuku.auth.sessions import authenticate_token, require_active_status
from ippuku.chat.acknowledgements import build_ack, build_error_ack
from ippuku.chat.events import (
    MatchJoinAck,
    MatchJoinRequest,
    MessageSendAck,
    MessageSendRequest,
    SocketCredentials,
)
from ippuku.chat.sending import MESSAGE_RATE_LIMIT, send_message
from ippuku.core.clock import Clock
from ippuku.core.database import SessionFactory, open_transaction
from ippuku.core.errors import UnauthenticatedError
from ippuku.core.rate_limits import RateLimiter
from ippuku.core.schemas import SocketPayload
from ippuku.matches.models import Match
from ippuku.notifications.notifier import NotificationChannels, Notifier
from ippuku.notifications.sockets import get_match_room, get_session_room, get_user_room
from ippuku.users.match_access import get_readable_match, is_active_match_of

Payload = TypeVar("Payload", bound=SocketPayload)


@dataclass(frozen=True)
class SocketIdentity:
    user_id: UUID
    session_id: UUID


class ChatSocketHandlers:
    def __init__(
        self,
        *,
        session_factory: SessionFactory,
        channels: NotificationChannels,
        rate_limiter: RateLimiter,
        clock: Clock,
    ) -> None:
        self._session_factory = session_factory
        self._channels = channels
        self._server = channels.socket_hub.server
        self._rate_limiter = rate_limiter
        self._clock = clock

    async def handle_connect(self, socket_id: str, _environ: object, auth: object) -> None:
        try:
            await self._accept_socket(socket_id, token=parse_token(auth))
        except Exception as error:
            body = build_error_ack(error).error
            raise socketio.exceptions.ConnectionRefusedError(
                body.message, body.model_dump(exclude_none=True)
            ) from error

    async def handle_match_join(self, socket_id: str, *arguments: object) -> dict[str, object]:
        return await build_ack(self._join_match(socket_id, arguments))

    async def handle_message_send(self, socket_id: str, *arguments: object) -> dict[str, object]:
        return await build_ack(self._send_message(socket_id, arguments))

    async def _accept_socket(self, socket_id: str, *, token: str) -> None:
        async with open_transaction(self._session_factory) as session:
            now = self._clock.get_time()
            user_session = await authenticate_token(session, token=token, now=now)
            require_active_status(user_session.user)
            identity = SocketIdentity(user_id=user_session.user_id, session_id=user_session.id)
            await self._server.save_session(socket_id, identity)
            # Entered before the query, so that `match:new` announces any match that it misses.
            await self._server.enter_room(socket_id, get_user_room(identity.user_id))
            await self._server.enter_room(socket_id, get_session_room(identity.session_id))
            match_ids = await session.scalars(
                select(Match.id).where(is_active_match_of(identity.user_id))
            )
            for match_id in match_ids:
                await self._server.enter_room(socket_id, get_match_room(match_id))

    async def _join_match(self, socket_id: str, arguments: tuple[object, ...]) -> MatchJoinAck:
        identity: SocketIdentity = await self._server.get_session(socket_id)
        request = parse_request(MatchJoinRequest, arguments)
        async with open_transaction(self._session_factory) as session:
            await get_readable_match(session, match_id=request.match_id, user_id=identity.user_id)
        await self._server.enter_room(socket_id, get_match_room(request.match_id))
        return MatchJoinAck(match_id=request.match_id)

    async def _send_message(self, socket_id: str, arguments: tuple[object, ...]) -> MessageSendAck:
        identity: SocketIdentity = await self._server.get_session(socket_id)
        await self._rate_limiter.enforce_limit(MESSAGE_RATE_LIMIT, key=identity.user_id)
        request = parse_request(MessageSendRequest, arguments)
        async with open_transaction(self._session_factory) as session:
            message = await send_message(
                session,
                notifier=Notifier(session, self._channels),
                sender_id=identity.user_id,
                session_id=identity.session_id,
                request=request,
                now=self._clock.get_time(),
            )
        return MessageSendAck(message=message)


def register_socket_handlers(
    *,
    session_factory: SessionFactory,
    channels: NotificationChannels,
    rate_limiter: RateLimiter,
    clock: Clock,
) -> None:
    handlers = ChatSocketHandlers(
        session_factory=session_factory, channels=channels, rate_limiter=rate_limiter, clock=clock
    )
    server = channels.socket_hub.server
    server.on("connect", handlers.handle_connect)
    server.on("match:join", handlers.handle_match_join)
    server.on("message:send", handlers.handle_message_send)


def parse_token(auth: object) -> str:
    try:
        return SocketCredentials.model_validate(auth).token
    except ValidationError:
        raise UnauthenticatedError("auth.token is missing or malformed") from None


def parse_request(request_class: type[Payload], arguments: tuple[object, ...]) -> Payload:
    return request_class.model_validate(arguments[0] if arguments else None)
