"""Cancels the plans of matches that are closed, hidden or left by a deleted member."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.matches.models import Match
from ippuku.notifications.notifier import Notifier
from ippuku.plans.events import PlanUpdateEvent
from ippuku.plans.models import Plan, PlanNotice, PlanState
from ippuku.plans.notifications import notify_plan_off
from ippuku.plans.schemas import build_plan_details
from ippuku.users.models import User, UserStatus


async def cancel_future_plans(
    session: AsyncSession, *, notifier: Notifier, match_ids: Collection[UUID], now: datetime
) -> None:
    """Cancel the proposed and accepted plans of `match_ids` that start after `now`.

    Each participant of an accepted plan gets a neutral notice, unless their status is deleted.
    """
    # A concurrent proposal or acceptance holds this lock, and must commit before the read below.
    await session.execute(
        select(Match.id)
        .where(Match.id.in_(match_ids))
        .order_by(Match.id)
        .with_for_update(key_share=True)
    )
    result = await session.execute(
        select(Plan, User, Plan.state == PlanState.ACCEPTED)
        .join_from(Plan, Match)
        .join(User, or_(User.id == Match.user_a_id, User.id == Match.user_b_id))
        .where(
            Plan.match_id.in_(match_ids),
            Plan.state.in_([PlanState.PROPOSED, PlanState.ACCEPTED]),
            Plan.starts_at > now,
        )
    )
    for plan, participant, was_accepted in result.all():
        plan.state = PlanState.CANCELLED
        notifier.emit_to_user(participant.id, PlanUpdateEvent(plan=build_plan_details(plan, now)))
        if was_accepted and participant.status != UserStatus.DELETED:
            session.add(PlanNotice(user_id=participant.id, plan_id=plan.id))
            notify_plan_off(notifier, plan=plan, recipient=participant)
