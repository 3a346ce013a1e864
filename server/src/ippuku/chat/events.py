"""What a chat socket sends and receives."""

from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from ippuku.chat.schemas import ChatMessage
from ippuku.core.schemas import ErrorBody, SocketEvent, SocketPayload
from ippuku.core.text import NormalizedText


class SocketCredentials(SocketPayload):
    """The `auth` value of a connection request."""

    token: Annotated[str, StringConstraints(max_length=200), NormalizedText]


class MatchJoinRequest(SocketPayload):
    """Sent as `match:join`, for a match that was created after the socket connected."""

    match_id: UUID


class MessageSendRequest(SocketPayload):
    """Sent as `message:send` or by HTTP. Repeating a `clientId` returns the stored message."""

    match_id: UUID
    body: Annotated[str, StringConstraints(min_length=1, max_length=1000), NormalizedText]
    client_id: Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,64}$")]


class MatchJoinAck(SocketPayload):
    match_id: UUID


class MessageSendAck(SocketPayload):
    message: ChatMessage


class SocketErrorAck(SocketPayload):
    """Acknowledges a refused `match:join` or `message:send`."""

    error: ErrorBody
    retry_after_seconds: int | None = None


class MessageNewEvent(SocketEvent):
    """A message was stored. A resend repeats the event, so a client deduplicates by `sequence`."""

    event_name = "message:new"

    message: ChatMessage
