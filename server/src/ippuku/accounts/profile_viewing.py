"""Another member's profile, with what the viewer can do about it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ScalarSelect, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from ippuku.accounts.profile_schemas import ProfileView
from ippuku.billing.entitlements import has_active_entitlement
from ippuku.core.clock import get_japan_date
from ippuku.core.errors import NotFoundError
from ippuku.deck.models import Swipe, SwipeKind
from ippuku.matches.models import Match, MatchState
from ippuku.users.models import User
from ippuku.users.profiles import build_profile
from ippuku.users.visibility import is_visible_to, is_visible_to_match


async def get_profile_view(
    session: AsyncSession, *, viewer: User, user_id: UUID, now: datetime
) -> ProfileView:
    user_a_id, user_b_id = sorted([viewer.id, user_id])
    result = await session.execute(
        select(
            User,
            Match.id,
            select_request_kind(from_id=viewer.id, to_id=user_id),
            select_request_kind(from_id=user_id, to_id=viewer.id),
        )
        .outerjoin_from(
            User, Match, (Match.user_a_id == user_a_id) & (Match.user_b_id == user_b_id)
        )
        .options(joinedload(User.station))
        .where(
            User.id == user_id,
            # A closed match hides the profile, or else an unmatch would differ from a block.
            or_(
                and_(Match.id.is_(None), is_visible_to(viewer)),
                and_(Match.state == MatchState.ACTIVE, is_visible_to_match(viewer)),
            ),
        )
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"user_id={user_id} does not exist")

    user, match_id, outgoing_kind, incoming_kind = row
    can_swipe = match_id is None and outgoing_kind is None
    # Queried for every profile, so that the response time does not reveal an incoming matcha.
    is_paid = await has_active_entitlement(session, user_id=viewer.id, now=now)
    is_incoming_revealed = can_swipe and (is_paid or incoming_kind == SwipeKind.TREAT)
    return ProfileView(
        profile=build_profile(user, viewer=viewer, today=get_japan_date(now)),
        can_swipe=can_swipe,
        incoming_swipe_kind=incoming_kind if is_incoming_revealed else None,
    )


def select_request_kind(*, from_id: UUID, to_id: UUID) -> ScalarSelect[SwipeKind]:
    """Select the kind of a matcha or treat. It is null for a pass or no swipe."""
    return (
        select(Swipe.kind)
        .where(Swipe.from_id == from_id, Swipe.to_id == to_id, Swipe.kind != SwipeKind.PASS)
        .scalar_subquery()
    )
