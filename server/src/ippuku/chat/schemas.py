from datetime import datetime
from uuid import UUID

from ippuku.core.schemas import Schema

MAX_SEQUENCE = 2**31 - 1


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
