"""The one code that a member joins with: entry, the referral reward and the claim."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.billing.allowance import add_bonus_matchas
from ippuku.billing.entitlements import DURATIONS_BY_KIND, grant_entitlement
from ippuku.billing.models import EntitlementKind
from ippuku.codes.errors import CodeRejectedError, CodeRejection, CouponAlreadyClaimedError
from ippuku.codes.models import Code, Redemption
from ippuku.codes.schemas import CodeOffer, Coupon
from ippuku.core.rate_limits import RateLimit
from ippuku.notifications.events import AccountUpdateEvent
from ippuku.notifications.notifier import Notifier
from ippuku.users.models import User, UserStatus

CODE_LOOKUP_LIMIT = RateLimit("code_lookups", "20/hour")
INVITE_TRIAL_DAYS = DURATIONS_BY_KIND[EntitlementKind.INVITE_TRIAL].days


async def lock_enterable_code(
    session: AsyncSession, *, user: User, typed_code: str, now: datetime
) -> Code:
    """Lock the code, so that its `entered_count` stays accurate until the transaction ends."""
    if user.profile_complete:
        raise CodeRejectedError(CodeRejection.SETUP_ONLY)
    code = await session.get(Code, typed_code, with_for_update={"key_share": True})
    if code is None:
        raise CodeRejectedError(CodeRejection.UNKNOWN)
    if rejection := await find_rejection(session, code=code, user_id=user.id, now=now):
        raise CodeRejectedError(rejection)
    return code


async def find_rejection(
    session: AsyncSession, *, code: Code, user_id: UUID, now: datetime
) -> CodeRejection | None:
    if code.owner_id == user_id:
        return CodeRejection.OWN
    if await session.get(Redemption, user_id):
        return CodeRejection.ALREADY_REDEEMED
    if code.owner_id and not await is_active_user(session, user_id=code.owner_id):
        return CodeRejection.UNKNOWN
    return find_closure_reason(code, now=now)


def find_closure_reason(code: Code, *, now: datetime) -> CodeRejection | None:
    """Return why nobody can enter `code` any more, or None while it is open."""
    if code.disabled_at or (code.expires_at and code.expires_at <= now):
        return CodeRejection.EXPIRED
    if code.max_uses is not None and code.entered_count >= code.max_uses:
        return CodeRejection.USED_UP
    return None


async def is_active_user(session: AsyncSession, *, user_id: UUID) -> bool:
    status = await session.scalar(select(User.status).where(User.id == user_id))
    return status == UserStatus.ACTIVE


async def enter_code(
    session: AsyncSession, *, notifier: Notifier, user: User, typed_code: str, now: datetime
) -> None:
    """Call in the transaction that completes the profile: an invite code rewards both at once."""
    code = await lock_enterable_code(session, user=user, typed_code=typed_code, now=now)
    code.entered_count += 1
    redemption = Redemption(user_id=user.id, code=code.code, entered_at=now)
    if code.owner_id:
        for user_id in sorted([user.id, code.owner_id]):
            await grant_entitlement(
                session, user_id=user_id, kind=EntitlementKind.INVITE_TRIAL, now=now
            )
        redemption.rewarded_at = now
        notifier.emit_to_user(code.owner_id, AccountUpdateEvent())
    session.add(redemption)


async def find_coupon(session: AsyncSession, *, user_id: UUID) -> Coupon | None:
    result = await session.execute(
        select(Redemption, Code).join_from(Redemption, Code).where(Redemption.user_id == user_id)
    )
    row = result.one_or_none()
    return build_coupon(*row) if row else None


async def claim_matchas(
    session: AsyncSession, *, user_id: UUID, typed_code: str, now: datetime
) -> Coupon:
    redemption = await session.get(Redemption, user_id, with_for_update=True)
    if redemption is None or redemption.code != typed_code:
        raise CodeRejectedError(CodeRejection.SETUP_ONLY)
    code = await session.get_one(Code, redemption.code)
    if not is_claimable(redemption, code):
        raise CouponAlreadyClaimedError(f"code={code.code} has no unclaimed matchas")

    redemption.claimed_at = now
    await session.execute(
        update(Code).where(Code.code == code.code).values(claimed_count=Code.claimed_count + 1)
    )
    await add_bonus_matchas(session, user_id=user_id, count=code.matchas, now=now)
    return build_coupon(redemption, code)


def is_claimable(redemption: Redemption, code: Code) -> bool:
    return code.matchas > 0 and redemption.claimed_at is None


def build_code_offer(code: Code) -> CodeOffer:
    # Only a member's invite code carries no matchas.
    trial_days = INVITE_TRIAL_DAYS if code.matchas == 0 else 0
    return CodeOffer(code=code.code, kind=code.kind, matchas=code.matchas, trial_days=trial_days)


def build_coupon(redemption: Redemption, code: Code) -> Coupon:
    return Coupon(
        **dict(build_code_offer(code)),
        is_claimable=is_claimable(redemption, code),
        entered_at=redemption.entered_at,
        claimed_at=redemption.claimed_at,
    )
