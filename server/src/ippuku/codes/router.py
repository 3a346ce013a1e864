from fastapi import APIRouter

from ippuku.auth.dependencies import CurrentMember, CurrentUser
from ippuku.codes.invite_codes import count_completed_invitees, get_or_create_invite_code
from ippuku.codes.redemptions import (
    CODE_LOOKUP_LIMIT,
    INVITE_TRIAL_DAYS,
    build_code_offer,
    claim_matchas,
    find_coupon,
    lock_enterable_code,
)
from ippuku.codes.schemas import CodeInput, CodeOffer, Coupon, CouponList, InviteSummary
from ippuku.core.clock import NowDep
from ippuku.core.database import SessionDep
from ippuku.core.rate_limits import RateLimiterDep
from ippuku.core.settings import SettingsDep

router = APIRouter(tags=["codes"])


@router.post("/codes/check")
async def check_code(
    body: CodeInput,
    user: CurrentUser,
    session: SessionDep,
    rate_limiter: RateLimiterDep,
    now: NowDep,
) -> CodeOffer:
    """Return what the code would give. It is entered when the profile is completed with it."""
    await rate_limiter.enforce_limit(CODE_LOOKUP_LIMIT, key=user.id)
    code = await lock_enterable_code(session, user=user, typed_code=body.code, now=now)
    return build_code_offer(code)


@router.get("/coupons")
async def list_coupons(member: CurrentMember, session: SessionDep) -> CouponList:
    coupon = await find_coupon(session, user_id=member.id)
    return CouponList(coupons=[coupon] if coupon else [])


@router.post("/coupons/claim")
async def claim_coupon(
    body: CodeInput,
    member: CurrentMember,
    session: SessionDep,
    rate_limiter: RateLimiterDep,
    now: NowDep,
) -> Coupon:
    await rate_limiter.enforce_limit(CODE_LOOKUP_LIMIT, key=member.id)
    return await claim_matchas(session, user_id=member.id, typed_code=body.code, now=now)


@router.get("/invite")
async def get_invite(
    member: CurrentMember, session: SessionDep, settings: SettingsDep, now: NowDep
) -> InviteSummary:
    code = await get_or_create_invite_code(session, user_id=member.id, now=now)
    return InviteSummary(
        code=code,
        url=f"{settings.public_url}/invite/{code}",
        completed_invitee_count=await count_completed_invitees(session, code=code),
        trial_days=INVITE_TRIAL_DAYS,
    )
