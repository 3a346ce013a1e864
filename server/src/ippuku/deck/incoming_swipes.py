"""“Wants a matcha with you”: the members who await an answer and are eligible for the deck."""

from base64 import b64encode
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import DateTime, Integer, Select, Uuid, bindparam, literal_column, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from ippuku.billing.entitlements import has_active_entitlement
from ippuku.billing.errors import EntitlementRequiredError
from ippuku.core.clock import get_japan_date
from ippuku.deck.eligibility import (
    VIEWER,
    build_eligibility_parameters,
    is_eligible,
    is_matcha_or_treat,
)
from ippuku.deck.models import Swipe, SwipeKind
from ippuku.deck.schemas import (
    IncomingSwipe,
    IncomingSwipeCursor,
    IncomingSwipePage,
    IncomingSwipeSummary,
)
from ippuku.photos.models import Photo
from ippuku.photos.schemas import PhotoSize, get_photo_url
from ippuku.users.models import GenderFilter, User
from ippuku.users.profiles import build_profile

MAX_INCOMING_COUNT = 99
PREVIEW_COUNT = 3
INCOMING_PAGE_SIZE = 20


def build_incoming_statement(
    gender_filter: GenderFilter, *, limit: int
) -> Select[User, SwipeKind, datetime]:
    """Select the newest senders, and one more than `limit` to tell whether others follow."""
    return (
        select(User, Swipe.kind, Swipe.created_at)
        .join_from(Swipe, User, User.id == Swipe.from_id)
        .where(Swipe.to_id == VIEWER.id, is_matcha_or_treat(), is_eligible(gender_filter))
        .order_by(Swipe.created_at.desc(), Swipe.from_id.desc())
        .limit(literal_column(str(limit + 1), Integer))
    )


@cache
def build_summary_statement(gender_filter: GenderFilter) -> Select[str]:
    first_photo_id = User.photos[0]["id"].as_string()
    return build_incoming_statement(gender_filter, limit=MAX_INCOMING_COUNT).with_only_columns(
        first_photo_id
    )


@cache
def build_page_statement(gender_filter: GenderFilter) -> Select[User, SwipeKind, datetime]:
    cursor = tuple_(
        bindparam("before_sent_at", type_=DateTime(timezone=True)),
        bindparam("before_id", type_=Uuid),
    )
    return (
        build_incoming_statement(gender_filter, limit=INCOMING_PAGE_SIZE)
        .options(joinedload(User.station))
        .where(tuple_(Swipe.created_at, Swipe.from_id) < cursor)
    )


async def get_incoming_swipe_summary(
    session: AsyncSession, *, viewer: User, now: datetime
) -> IncomingSwipeSummary:
    result = await session.scalars(
        build_summary_statement(viewer.gender_filter), build_eligibility_parameters(viewer, now=now)
    )
    first_photo_ids = result.all()
    preview_ids = [UUID(photo_id) for photo_id in first_photo_ids[:PREVIEW_COUNT]]
    is_unlocked = await has_active_entitlement(session, user_id=viewer.id, now=now)
    return IncomingSwipeSummary(
        count=min(len(first_photo_ids), MAX_INCOMING_COUNT),
        has_more=len(first_photo_ids) > MAX_INCOMING_COUNT,
        is_unlocked=is_unlocked,
        preview_urls=(
            [get_photo_url(photo_id, PhotoSize.THUMBNAIL) for photo_id in preview_ids]
            if is_unlocked
            else await list_blurred_previews(session, photo_ids=preview_ids)
        ),
    )


async def list_blurred_previews(session: AsyncSession, *, photo_ids: list[UUID]) -> list[str]:
    previews = await session.scalars(
        select(Photo.blurred_preview).where(Photo.id.in_(photo_ids)).order_by(Photo.id)
    )
    return [f"data:image/jpeg;base64,{b64encode(preview).decode()}" for preview in previews]


async def get_incoming_swipe_page(
    session: AsyncSession, *, viewer: User, cursor: IncomingSwipeCursor, now: datetime
) -> IncomingSwipePage:
    if not await has_active_entitlement(session, user_id=viewer.id, now=now):
        raise EntitlementRequiredError(f"user_id={viewer.id} has no active entitlement")
    result = await session.execute(
        build_page_statement(viewer.gender_filter),
        build_eligibility_parameters(viewer, now=now) | cursor.model_dump(by_alias=False),
    )
    rows = result.all()
    today = get_japan_date(now)
    return IncomingSwipePage(
        items=[
            IncomingSwipe(
                profile=build_profile(sender, viewer=viewer, today=today),
                is_treat=kind == SwipeKind.TREAT,
                sent_at=sent_at,
            )
            for sender, kind, sent_at in rows[:INCOMING_PAGE_SIZE]
        ],
        has_more=len(rows) > INCOMING_PAGE_SIZE,
    )
