"""Socket events that carry no feature's data. Each tells the app to refetch."""

from ippuku.core.schemas import SocketEvent


class AccountUpdateEvent(SocketEvent):
    """The member's status, warnings or access changed."""

    event_name = "account:update"


class DeckUpdateEvent(SocketEvent):
    """The member received a treat."""

    event_name = "deck:update"
