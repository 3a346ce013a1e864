from uuid import UUID

from fastapi import APIRouter

from ippuku.auth.dependencies import CurrentMember
from ippuku.core.clock import NowDep
from ippuku.core.database import SessionDep
from ippuku.core.rate_limits import RateLimit, RateLimiterDep
from ippuku.notifications.notifier import NotifierDep
from ippuku.plans import proposals, queries, service
from ippuku.plans.models import PlanState
from ippuku.plans.schemas import PlanAgenda, PlanDetails, PlanPage, PlanProposal, build_plan_details
from ippuku.plans.suggestions_router import router as suggestions_router
from ippuku.users.match_access import get_readable_match

PLAN_PAGE_SIZE = 20
# Each proposal can email the other member.
PROPOSAL_LIMIT = RateLimit("plan_proposal", "20/hour")

router = APIRouter(tags=["plans"])
router.include_router(suggestions_router)


@router.get("/matches/{match_id}/plans")
async def list_plans(
    match_id: UUID,
    user: CurrentMember,
    session: SessionDep,
    now: NowDep,
    before: UUID | None = None,
) -> PlanPage:
    await get_readable_match(session, match_id=match_id, user_id=user.id)
    plans = await queries.get_match_plans(
        session, match_id=match_id, before_plan_id=before, limit=PLAN_PAGE_SIZE + 1
    )
    return PlanPage(
        plans=[build_plan_details(plan, now) for plan in plans[:PLAN_PAGE_SIZE]],
        has_more=len(plans) > PLAN_PAGE_SIZE,
    )


@router.post("/matches/{match_id}/plans", status_code=201)
async def propose_plan(
    match_id: UUID,
    proposal: PlanProposal,
    user: CurrentMember,
    session: SessionDep,
    notifier: NotifierDep,
    rate_limiter: RateLimiterDep,
    now: NowDep,
) -> PlanDetails:
    await rate_limiter.enforce_limit(PROPOSAL_LIMIT, key=f"{user.id}:{match_id}")
    plan = await proposals.propose_plan(
        session, notifier=notifier, match_id=match_id, user=user, proposal=proposal, now=now
    )
    return build_plan_details(plan, now)


@router.post("/plans/{plan_id}/accept")
async def accept_plan(
    plan_id: UUID, user: CurrentMember, session: SessionDep, notifier: NotifierDep, now: NowDep
) -> PlanDetails:
    plan = await service.answer_plan(
        session, notifier=notifier, plan_id=plan_id, user=user, answer=PlanState.ACCEPTED, now=now
    )
    return build_plan_details(plan, now)


@router.post("/plans/{plan_id}/decline")
async def decline_plan(
    plan_id: UUID, user: CurrentMember, session: SessionDep, notifier: NotifierDep, now: NowDep
) -> PlanDetails:
    plan = await service.answer_plan(
        session, notifier=notifier, plan_id=plan_id, user=user, answer=PlanState.DECLINED, now=now
    )
    return build_plan_details(plan, now)


@router.post("/plans/{plan_id}/cancel")
async def cancel_plan(
    plan_id: UUID, user: CurrentMember, session: SessionDep, notifier: NotifierDep, now: NowDep
) -> PlanDetails:
    plan = await service.cancel_plan(
        session, notifier=notifier, plan_id=plan_id, user=user, now=now
    )
    return build_plan_details(plan, now)


@router.get("/plan-agenda")
async def get_plan_agenda(user: CurrentMember, session: SessionDep, now: NowDep) -> PlanAgenda:
    return PlanAgenda(
        upcoming_plans=await queries.get_upcoming_plans(session, user_id=user.id, now=now),
        notices=await queries.get_plan_notices(session, user_id=user.id, now=now),
    )


@router.delete("/plan-notices/{plan_id}", status_code=204)
async def dismiss_plan_notice(plan_id: UUID, user: CurrentMember, session: SessionDep) -> None:
    await service.dismiss_plan_notice(session, plan_id=plan_id, user_id=user.id)
