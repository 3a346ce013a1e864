"""Creation of a plan."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.core.errors import InvalidFieldError
from ippuku.locations.place_queries import find_meeting_place
from ippuku.notifications.notifier import Notifier
from ippuku.plans.errors import PlanAlreadyOpenError
from ippuku.plans.events import PlanNewEvent
from ippuku.plans.models import Plan, PlanState
from ippuku.plans.notifications import notify_plan_change
from ippuku.plans.schemas import PlanProposal, build_place_columns, build_plan_details
from ippuku.users.match_access import lock_writable_match
from ippuku.users.models import User

MIN_LEAD_TIME = timedelta(minutes=30)
MAX_LEAD_TIME = timedelta(days=60)


async def propose_plan(
    session: AsyncSession,
    *,
    notifier: Notifier,
    match_id: UUID,
    user: User,
    proposal: PlanProposal,
    now: datetime,
) -> Plan:
    """Store `proposal`. Repeating it, as after a lost response, returns the stored plan."""
    access = await lock_writable_match(session, match_id=match_id, user_id=user.id)
    validate_start_time(proposal.starts_at, now=now)
    plan = Plan(
        match_id=match_id,
        proposer_id=user.id,
        after_sequence=access.match.last_sequence,
        starts_at=proposal.starts_at.astimezone(UTC),
        drink=proposal.drink,
        created_at=now,
        **await resolve_place_columns(session, proposal=proposal),
    )
    if open_plan := await find_open_proposal(session, match_id=match_id, now=now):
        if is_same_proposal(open_plan, plan):
            return open_plan
        raise PlanAlreadyOpenError(f"match_id={match_id} has the open plan_id={open_plan.id}")

    session.add(plan)
    access.match.last_activity_at = now
    await session.flush()
    event = PlanNewEvent(plan=build_plan_details(plan, now))
    notifier.emit_to_user(user.id, event)
    notifier.emit_to_user(access.other_user.id, event)
    notify_plan_change(notifier, plan=plan, actor=user, recipient=access.other_user)
    return plan


def validate_start_time(starts_at: datetime, *, now: datetime) -> None:
    if starts_at < now + MIN_LEAD_TIME:
        raise InvalidFieldError(
            f"startsAt is less than {MIN_LEAD_TIME} ahead", field="startsAt", reason="too_soon"
        )
    if starts_at > now + MAX_LEAD_TIME:
        raise InvalidFieldError(
            f"startsAt is more than {MAX_LEAD_TIME} ahead", field="startsAt", reason="too_far"
        )


async def resolve_place_columns(
    session: AsyncSession, *, proposal: PlanProposal
) -> dict[str, object]:
    if (proposal.place_id is None) == (proposal.place_text is None):
        raise InvalidFieldError(
            "Exactly one of placeId and placeText is required",
            field="placeId",
            reason="exactly_one_required",
        )
    if proposal.place_id is None:
        return {"place_name": proposal.place_text}
    place = await find_meeting_place(
        session, place_id=proposal.place_id, station_id=proposal.station_id
    )
    if place is None:
        raise InvalidFieldError(
            "placeId is unknown or hidden", field="placeId", reason="place_unavailable"
        )
    return build_place_columns(place)


async def find_open_proposal(
    session: AsyncSession, *, match_id: UUID, now: datetime
) -> Plan | None:
    """Store the expiry of a proposal that has started, which releases the unique index."""
    plan = await session.scalar(
        select(Plan).where(Plan.match_id == match_id, Plan.state == PlanState.PROPOSED)
    )
    if plan is None or plan.get_state(now) == PlanState.PROPOSED:
        return plan
    plan.state = PlanState.EXPIRED
    await session.flush()
    return None


def is_same_proposal(first: Plan, second: Plan) -> bool:
    return (
        first.proposer_id == second.proposer_id
        and first.place_id == second.place_id
        and first.place_name == second.place_name
        and first.starts_at == second.starts_at
        and first.drink == second.drink
    )
