"""Seeds allowances, entitlements and codes."""

from dev.seed.context import SeedContext
from dev.seed.specs import AllowanceSpec, CodeSpec, EntitlementSpec, RedemptionSpec
from ippuku.billing.entitlements import grant_entitlement
from ippuku.billing.models import Allowance
from ippuku.codes.models import Code, Redemption
from ippuku.codes.staff_codes import create_staff_code
from ippuku.core.clock import get_japan_date


async def seed_allowance(context: SeedContext, spec: AllowanceSpec) -> None:
    await context.session.merge(
        Allowance(
            user_id=spec.member_id,
            date=get_japan_date(context.now),
            used=spec.used,
            bonus_balance=spec.bonus_balance,
        )
    )


async def seed_entitlement(context: SeedContext, spec: EntitlementSpec) -> None:
    await grant_entitlement(
        context.session, user_id=spec.member_id, kind=spec.kind, now=context.now
    )


async def seed_code(context: SeedContext, spec: CodeSpec) -> None:
    await create_staff_code(context.session, now=context.now, **dict(spec))


async def seed_redemption(context: SeedContext, spec: RedemptionSpec) -> None:
    """Record that the member joined with the code. It is unclaimed, and grants no trial."""
    code = await context.session.get_one(Code, spec.code)
    code.entered_count += 1
    context.session.add(
        Redemption(
            user_id=spec.member_id,
            code=code.code,
            entered_at=context.now,
            rewarded_at=context.now if code.owner_id else None,
        )
    )
