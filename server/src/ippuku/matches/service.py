"""Creates and closes matches, and tells their members."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.matches.events import MatchClosedEvent, MatchNewEvent
from ippuku.matches.models import Match, MatchState
from ippuku.notifications.notifier import Notifier
from ippuku.notifications.push import PushPayload
from ippuku.plans.cancellation import cancel_future_plans
from ippuku.users.locks import lock_pair
from ippuku.users.match_access import get_readable_match, has_participant, is_active_match_of
from ippuku.users.models import User, UserStatus


async def create_match(
    session: AsyncSession, *, notifier: Notifier, first_user: User, second_user: User, now: datetime
) -> Match:
    """The caller holds the pair lock and has checked that the pair has no match."""
    user_a_id, user_b_id = sorted([first_user.id, second_user.id])
    match = Match(user_a_id=user_a_id, user_b_id=user_b_id, created_at=now, last_activity_at=now)
    session.add(match)
    await session.flush()
    for user, other_user in [(first_user, second_user), (second_user, first_user)]:
        notifier.emit_to_user(user.id, MatchNewEvent(match_id=match.id))
        notifier.send_push(
            user.id,
            PushPayload(
                kind="match",
                title="It’s a matcha!",
                body=f"You and {other_user.first_name} both want to meet.",
                match_id=match.id,
            ),
        )
    return match


async def find_match(
    session: AsyncSession, *, first_user_id: UUID, second_user_id: UUID
) -> Match | None:
    """Return the match of the pair, whether it is active or closed."""
    user_a_id, user_b_id = sorted([first_user_id, second_user_id])
    return await session.scalar(
        select(Match).where(Match.user_a_id == user_a_id, Match.user_b_id == user_b_id)
    )


async def close_match(
    session: AsyncSession, *, notifier: Notifier, match: Match, now: datetime
) -> None:
    """Close `match` unless it is closed already."""
    await close_matches(session, notifier=notifier, condition=Match.id == match.id, now=now)


async def close_user_matches(
    session: AsyncSession, *, notifier: Notifier, user_id: UUID, now: datetime
) -> None:
    await close_matches(session, notifier=notifier, condition=has_participant(user_id), now=now)


async def close_matches(
    session: AsyncSession, *, notifier: Notifier, condition: ColumnElement[bool], now: datetime
) -> None:
    matches = (
        await session.scalars(
            update(Match)
            .where(condition, Match.state == MatchState.ACTIVE)
            .values(state=MatchState.CLOSED, closed_at=now)
            .returning(Match)
        )
    ).all()
    await cancel_future_plans(
        session, notifier=notifier, match_ids=[match.id for match in matches], now=now
    )
    for match in matches:
        for user_id in (match.user_a_id, match.user_b_id):
            notifier.emit_to_user(user_id, MatchClosedEvent(match_id=match.id))
        notifier.close_match_room(match.id)


async def unmatch_user(
    session: AsyncSession, *, notifier: Notifier, match_id: UUID, user: User, now: datetime
) -> None:
    access = await get_readable_match(session, match_id=match_id, user_id=user.id)
    await lock_pair(session, user.id, access.other_user.id)
    await close_match(session, notifier=notifier, match=access.match, now=now)


async def get_active_matches(session: AsyncSession, *, user_id: UUID) -> Sequence[Match]:
    """Include the matches that a suspension hides or a deletion made read-only."""
    return (await session.scalars(select(Match).where(is_active_match_of(user_id)))).all()


async def notify_match_partners(
    session: AsyncSession, *, notifier: Notifier, user_id: UUID
) -> None:
    """Make the other members refetch their chat with `user_id`, whose new status is already set."""
    user = await session.get_one(User, user_id)
    event_class = MatchNewEvent if user.status == UserStatus.ACTIVE else MatchClosedEvent
    for match in await get_active_matches(session, user_id=user_id):
        notifier.emit_to_user(match.get_other_user_id(user_id), event_class(match_id=match.id))
