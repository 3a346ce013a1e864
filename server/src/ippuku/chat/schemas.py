from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from ippuku.core.schemas import Schema

SequenceNumber = Annotated[int, Field(ge=0, le=1_000_000_000)]


class ChatMessage(Schema):
    id: UUID
    match_id: UUID
    sequence: int
    sender_id: UUID
    client_id: str
    body: str
    sent_at: datetime


class MessagePage(Schema):
    messages: list[ChatMessage]
    """In ascending order of `sequence`."""
    has_more: bool
    """Whether further messages lie in the direction that was requested."""


class ReadMarker(Schema):
    sequence: SequenceNumber
    """Sequence number of the latest message that the member has seen."""


class UnreadTotal(Schema):
    unread_count: int
    """Over all of the member's chats. Stops at 100."""
