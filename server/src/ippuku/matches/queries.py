"""The chat list. A page takes three statements, whatever its length."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from ippuku.chat.queries import get_last_messages, select_unread_count
from ippuku.core.clock import get_japan_date
from ippuku.core.cursors import Cursor, split_page
from ippuku.matches.models import Match
from ippuku.matches.schemas import MatchDetails, MatchPage, MatchStage
from ippuku.plans.models import Plan
from ippuku.plans.queries import get_latest_plans
from ippuku.plans.schemas import build_plan_details
from ippuku.users.match_access import MatchNotFoundError, is_other_participant, is_readable_by
from ippuku.users.models import User, UserStatus
from ippuku.users.profiles import build_profile


async def get_match_page(
    session: AsyncSession,
    *,
    user: User,
    stage: MatchStage | None,
    cursor: Cursor | None,
    limit: int,
    now: datetime,
) -> MatchPage:
    conditions = []
    if stage is not None:
        conditions.append(is_new_match() if stage == MatchStage.NEW else ~is_new_match())
    if cursor is not None:
        conditions.append(tuple_(Match.last_activity_at, Match.id) < tuple(cursor))
    matches = await query_matches(
        session, user=user, conditions=conditions, limit=limit + 1, now=now
    )
    page, next_cursor = split_page(
        matches, lambda match: Cursor(match.last_activity_at, match.id), limit
    )
    return MatchPage(matches=list(page), next_cursor=next_cursor)


async def get_match_details(
    session: AsyncSession, *, match_id: UUID, user: User, now: datetime
) -> MatchDetails:
    matches = await query_matches(
        session, user=user, conditions=[Match.id == match_id], limit=1, now=now
    )
    if not matches:
        raise MatchNotFoundError(match_id)
    return matches[0]


def is_new_match() -> ColumnElement[bool]:
    # A scalar subquery probes the index for each match. EXISTS could be planned as a full scan.
    any_plan_id = select(Plan.id).where(Plan.match_id == Match.id).limit(1).scalar_subquery()
    return and_(Match.last_sequence == 0, any_plan_id.is_(None), User.status != UserStatus.DELETED)


async def query_matches(
    session: AsyncSession,
    *,
    user: User,
    conditions: Sequence[ColumnElement[bool]],
    limit: int,
    now: datetime,
) -> list[MatchDetails]:
    result = await session.execute(
        select(Match, User, select_unread_count(user.id))
        .join_from(Match, User, is_other_participant(user.id))
        .options(joinedload(User.station))
        .where(is_readable_by(user.id), *conditions)
        .order_by(Match.last_activity_at.desc(), Match.id.desc())
        .limit(limit)
    )
    rows = result.all()
    match_ids = [match.id for match, _, _ in rows]
    last_messages = await get_last_messages(session, match_ids=match_ids)
    latest_plans = {
        match_id: build_plan_details(plan, now)
        for match_id, plan in (await get_latest_plans(session, match_ids=match_ids)).items()
    }
    today = get_japan_date(now)
    return [
        MatchDetails(
            id=match.id,
            other_user_id=other_user.id,
            other_profile=(
                None
                if other_user.status == UserStatus.DELETED
                else build_profile(other_user, viewer=user, today=today)
            ),
            created_at=match.created_at,
            last_activity_at=match.last_activity_at,
            last_message=last_messages.get(match.id),
            unread_count=unread_count,
            latest_plan=latest_plans.get(match.id),
        )
        for match, other_user, unread_count in rows
    ]
