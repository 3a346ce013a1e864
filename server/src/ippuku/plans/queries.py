from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from ippuku.matches.models import Match
from ippuku.photos.schemas import build_profile_photo
from ippuku.plans.models import Plan, PlanNotice, PlanState
from ippuku.plans.schemas import PlanNoticeDetails, UpcomingPlan, build_plan_details
from ippuku.users.match_access import is_other_participant, is_readable_by
from ippuku.users.models import User, UserStatus

# Someone who is running late still needs the directions, or the notice.
AGENDA_GRACE_PERIOD = timedelta(hours=1)
# The app schedules a reminder for each plan, and iOS keeps at most 64.
MAX_AGENDA_ITEM_COUNT = 50


async def get_latest_plans(
    session: AsyncSession, *, match_ids: Collection[UUID]
) -> dict[UUID, Plan]:
    """Return the newest plan of each match that has one, by match id."""
    latest_plan = (
        select(Plan)
        .where(Plan.match_id == Match.id)
        .order_by(Plan.serial_number.desc())
        .limit(1)
        .lateral()
    )
    plans = await session.scalars(
        select(aliased(Plan, latest_plan))
        .join_from(Match, latest_plan, true())
        .where(Match.id.in_(match_ids))
    )
    return {plan.match_id: plan for plan in plans}


async def get_match_plans(
    session: AsyncSession, *, match_id: UUID, before_plan_id: UUID | None, limit: int
) -> Sequence[Plan]:
    """Return the plans that are older than `before_plan_id`, newest first."""
    statement = select(Plan).where(Plan.match_id == match_id)
    if before_plan_id is not None:
        cursor = select(Plan.serial_number).where(
            Plan.id == before_plan_id, Plan.match_id == match_id
        )
        statement = statement.where(Plan.serial_number < cursor.correlate(None).scalar_subquery())
    return (await session.scalars(statement.order_by(Plan.serial_number.desc()).limit(limit))).all()


async def get_upcoming_plans(
    session: AsyncSession, *, user_id: UUID, now: datetime
) -> list[UpcomingPlan]:
    rows = await session.execute(
        select(Plan, User.first_name, User.photos)
        .join_from(Plan, Match)
        .join(User, is_other_participant(user_id))
        .where(
            is_readable_by(user_id),
            User.status == UserStatus.ACTIVE,
            Plan.state == PlanState.ACCEPTED,
            Plan.starts_at > now - AGENDA_GRACE_PERIOD,
        )
        .order_by(Plan.starts_at, Plan.id)
        .limit(MAX_AGENDA_ITEM_COUNT)
    )
    return [
        UpcomingPlan(
            plan=build_plan_details(plan, now),
            other_first_name=first_name,
            other_photo=build_profile_photo(photos[0]) if photos else None,
        )
        for plan, first_name, photos in rows
    ]


async def get_plan_notices(
    session: AsyncSession, *, user_id: UUID, now: datetime
) -> list[PlanNoticeDetails]:
    rows = await session.execute(
        select(PlanNotice.plan_id, Plan.starts_at)
        .join_from(PlanNotice, Plan)
        .where(PlanNotice.user_id == user_id, Plan.starts_at > now - AGENDA_GRACE_PERIOD)
        .order_by(Plan.starts_at, Plan.id)
        .limit(MAX_AGENDA_ITEM_COUNT)
    )
    return [PlanNoticeDetails.model_validate(row) for row in rows]
