from uuid import UUID

from ippuku.core.schemas import SocketEvent


class MatchNewEvent(SocketEvent):
    """A match was created, or is visible again after the other member's reinstatement."""

    event_name = "match:new"

    match_id: UUID


class MatchClosedEvent(SocketEvent):
    """A match accepts no more messages. The event never gives the reason."""

    event_name = "match:closed"

    match_id: UUID


class BlockEvent(SocketEvent):
    """The member blocked `user_id`. Only the blocker's devices receive it."""

    event_name = "block"

    user_id: UUID
