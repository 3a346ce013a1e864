from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from ippuku.billing.schemas import AllowanceStatus
from ippuku.core.schemas import Schema
from ippuku.deck.models import SwipeKind
from ippuku.users.profiles import Profile

MAX_EXCLUDED_IDS = 200


class DeckPageRequest(Schema):
    excluded_ids: Annotated[list[UUID], Field(max_length=MAX_EXCLUDED_IDS)]
    """The members whose cards the app holds or has a swipe in flight for.

    They replace an offset, which every swipe would shift.
    """


class DeckCard(Schema):
    profile: Profile
    is_treat: bool
    """Whether this member sent the viewer a treat. A card never reveals an incoming matcha."""


class DeckPage(Schema):
    cards: list[DeckCard]
    has_more: bool
    """True for a full page, after which the next one may still be empty."""


class SwipeRequest(Schema):
    target_id: UUID
    kind: SwipeKind


class SwipeResult(Schema):
    allowance: AllowanceStatus
    match_id: UUID | None
    """The pair's active match, also when the request is a repeat."""


class IncomingSwipeSummary(Schema):
    count: int
    """Stops at 99."""
    has_more: bool
    """Whether more than `count` members are waiting."""
    is_unlocked: bool
    """Whether the viewer has the entitlement that lists them."""
    preview_urls: list[str]
    """Up to three thumbnail URLs if `is_unlocked`, otherwise blurred images as data URIs."""


class IncomingSwipe(DeckCard):
    sent_at: datetime


class IncomingSwipeCursor(Schema):
    """The `sentAt` and profile id of the last item on the previous page."""

    before_sent_at: AwareDatetime = datetime(9999, 1, 1, tzinfo=UTC)
    before_id: UUID = UUID(int=0)


class IncomingSwipePage(Schema):
    items: list[IncomingSwipe]
    has_more: bool
