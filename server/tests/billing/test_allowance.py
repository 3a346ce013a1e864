import asyncio
from datetime import date, datetime

import pytest

from ippuku.billing.allowance import charge_matcha
from ippuku.billing.entitlements import grant_entitlement
from ippuku.billing.errors import AllowanceExhaustedError
from ippuku.billing.models import Allowance, EntitlementKind
from tests.billing.api import fetch_allowance

TODAY = date(2027, 1, 11)
LAST_SECOND_OF_TODAY = datetime.fromisoformat("2027-01-11T23:59:59+09:00")
MIDNIGHT = datetime.fromisoformat("2027-01-12T00:00:00+09:00")


@pytest.fixture
def set_allowance(factory, member):
    return lambda **values: factory.insert_row(Allowance(user_id=member.id, date=TODAY, **values))


async def fetch_counts(client):
    allowance = await fetch_allowance(client)
    return allowance["remainingToday"], allowance["bonusBalance"]


async def test_new_member_has_ten_matchas_until_japan_midnight(client):
    assert await fetch_allowance(client) == {
        "dailyLimit": 10,
        "remainingToday": 10,
        "bonusBalance": 0,
        "resetsAt": "2027-01-11T15:00:00Z",
        "access": None,
    }


async def test_charge_uses_daily_matchas_before_bonus(client, set_allowance, run_service):
    await set_allowance(used=9, bonus_balance=5)

    await run_service(charge_matcha)

    assert await fetch_counts(client) == (0, 5)


async def test_charge_at_daily_limit_uses_bonus(client, set_allowance, run_service):
    await set_allowance(used=10, bonus_balance=5)

    await run_service(charge_matcha)

    assert await fetch_counts(client) == (0, 4)


async def test_charge_with_entitlement_is_free(client, set_allowance, run_service):
    await set_allowance(used=3, bonus_balance=5)
    await run_service(grant_entitlement, kind=EntitlementKind.INVITE_TRIAL)

    await run_service(charge_matcha)

    assert await fetch_counts(client) == (7, 5)


async def test_charge_is_refused_one_second_before_midnight(clock, set_allowance, run_service):
    await set_allowance(used=10)
    clock.set_time(LAST_SECOND_OF_TODAY)

    with pytest.raises(AllowanceExhaustedError):
        await run_service(charge_matcha)


async def test_midnight_resets_daily_count_and_keeps_bonus(client, clock, set_allowance):
    await set_allowance(used=10, bonus_balance=5)

    clock.set_time(MIDNIGHT)

    assert await fetch_counts(client) == (10, 5)


async def test_charge_at_midnight_uses_new_day(client, clock, set_allowance, run_service):
    await set_allowance(used=10, bonus_balance=5)
    clock.set_time(MIDNIGHT)

    await run_service(charge_matcha)

    assert await fetch_counts(client) == (9, 5)


async def test_late_charge_from_previous_day_keeps_new_count(client, clock, run_service):
    clock.set_time(MIDNIGHT)
    await run_service(charge_matcha)

    clock.set_time(LAST_SECOND_OF_TODAY)
    await run_service(charge_matcha)

    clock.set_time(MIDNIGHT)
    assert await fetch_counts(client) == (8, 0)


@pytest.mark.parametrize(
    ("allowance", "expected_count"),
    [(None, 10), ({"used": 9}, 1), ({"used": 8, "bonus_balance": 3}, 5)],
)
async def test_concurrent_charges_never_overspend(
    set_allowance, run_service, allowance, expected_count
):
    if allowance:
        await set_allowance(**allowance)

    results = await asyncio.gather(
        *(run_service(charge_matcha) for _ in range(20)), return_exceptions=True
    )

    refusals = [result for result in results if isinstance(result, AllowanceExhaustedError)]
    assert (results.count(None), len(refusals)) == (expected_count, 20 - expected_count)
