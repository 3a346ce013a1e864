from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ippuku.auth.dependencies import CurrentMember
from ippuku.billing.allowance import get_allowance
from ippuku.core.clock import NowDep
from ippuku.core.database import SessionDep
from ippuku.core.rate_limits import RateLimit, RateLimiterDep
from ippuku.deck import incoming_swipes, service, swipes
from ippuku.deck.schemas import (
    DeckPage,
    DeckPageRequest,
    IncomingSwipeCursor,
    IncomingSwipePage,
    IncomingSwipeSummary,
    SwipeRequest,
    SwipeResult,
)
from ippuku.notifications.notifier import NotifierDep

SWIPE_RATE_LIMIT = RateLimit("swipes", "120/minute")

router = APIRouter(tags=["deck"])


@router.post("/deck")
async def get_deck_page(
    body: DeckPageRequest, member: CurrentMember, session: SessionDep, now: NowDep
) -> DeckPage:
    """Return the next cards. It changes nothing, and is a POST to keep the ids out of the URL."""
    return await service.get_deck_page(
        session, viewer=member, excluded_ids=body.excluded_ids, now=now
    )


@router.post("/swipes")
async def create_swipe(
    body: SwipeRequest,
    member: CurrentMember,
    session: SessionDep,
    notifier: NotifierDep,
    rate_limiter: RateLimiterDep,
    now: NowDep,
) -> SwipeResult:
    """Store a swipe. A matcha or treat is final, and charged once however often it is sent."""
    await rate_limiter.enforce_limit(SWIPE_RATE_LIMIT, key=member.id)
    match = await swipes.record_swipe(
        session, notifier=notifier, swiper=member, target_id=body.target_id, kind=body.kind, now=now
    )
    return SwipeResult(
        allowance=await get_allowance(session, user_id=member.id, now=now),
        match_id=match.id if match else None,
    )


@router.delete("/swipes/{target_id}", status_code=204)
async def undo_pass(
    target_id: UUID, member: CurrentMember, session: SessionDep, rate_limiter: RateLimiterDep
) -> None:
    await rate_limiter.enforce_limit(SWIPE_RATE_LIMIT, key=member.id)
    await swipes.undo_pass(session, swiper=member, target_id=target_id)


@router.get("/incoming-swipes/summary")
async def get_incoming_swipe_summary(
    member: CurrentMember, session: SessionDep, now: NowDep
) -> IncomingSwipeSummary:
    return await incoming_swipes.get_incoming_swipe_summary(session, viewer=member, now=now)


@router.get("/incoming-swipes")
async def list_incoming_swipes(
    cursor: Annotated[IncomingSwipeCursor, Query()],
    member: CurrentMember,
    session: SessionDep,
    now: NowDep,
) -> IncomingSwipePage:
    """List the senders, newest first. Requires an active entitlement."""
    return await incoming_swipes.get_incoming_swipe_page(
        session, viewer=member, cursor=cursor, now=now
    )
