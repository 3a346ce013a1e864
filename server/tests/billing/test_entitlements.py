import asyncio
from datetime import timedelta

import pytest

from ippuku.billing.entitlements import grant_entitlement, has_active_entitlement
from ippuku.billing.models import EntitlementKind
from tests.billing.api import fetch_access, fetch_access_end
from tests.conftest import START_TIME


@pytest.mark.parametrize(
    ("kind", "day_count"),
    [(EntitlementKind.WEEK, 7), (EntitlementKind.MONTH, 30), (EntitlementKind.INVITE_TRIAL, 7)],
)
async def test_entitlement_lasts_its_number_of_days(client, run_service, kind, day_count):
    await run_service(grant_entitlement, kind=kind)

    assert await fetch_access_end(client) == START_TIME + timedelta(days=day_count)


@pytest.mark.parametrize(("offset_seconds", "expected"), [(-1, True), (0, False)])
async def test_entitlement_is_active_until_its_end(clock, run_service, offset_seconds, expected):
    await run_service(grant_entitlement, kind=EntitlementKind.WEEK)

    clock.advance_time(timedelta(days=7, seconds=offset_seconds))

    assert await run_service(has_active_entitlement) is expected


async def test_entitlement_queues_behind_current_access(client, clock, run_service):
    await run_service(grant_entitlement, kind=EntitlementKind.WEEK)
    clock.advance_time(timedelta(days=2))

    await run_service(grant_entitlement, kind=EntitlementKind.MONTH)

    assert await fetch_access(client) == {
        "kind": "week",
        "endsAt": "2027-02-17T03:00:00Z",
        "subscription": None,
        "queuedPeriods": [
            {"kind": "month", "startsAt": "2027-01-18T03:00:00Z", "endsAt": "2027-02-17T03:00:00Z"}
        ],
    }


async def test_entitlement_starts_now_after_access_has_ended(client, clock, run_service):
    await run_service(grant_entitlement, kind=EntitlementKind.WEEK)
    clock.advance_time(timedelta(days=10))

    await run_service(grant_entitlement, kind=EntitlementKind.WEEK)

    assert await fetch_access_end(client) == START_TIME + timedelta(days=17)


async def test_concurrent_grants_stack_without_overlap(client, run_service):
    await asyncio.gather(
        *(run_service(grant_entitlement, kind=EntitlementKind.INVITE_TRIAL) for _ in range(8))
    )

    assert await fetch_access_end(client) == START_TIME + timedelta(weeks=8)


async def test_subscription_moves_unused_days_behind_it(client, clock, buy_product):
    await buy_product("week_unlimited")
    clock.advance_time(timedelta(days=2))

    await buy_product("monthly_subscription")

    assert await fetch_access_end(client) == START_TIME + timedelta(days=31 + 7)


@pytest.mark.parametrize("delay_days", [-1, 0, 3, 10])
async def test_renewal_keeps_every_queued_day(client, clock, buy_product, app_store, delay_days):
    subscription = await buy_product("monthly_subscription")
    await buy_product("week_unlimited")
    clock.set_time(subscription["expiresDate"] + timedelta(days=delay_days))

    await app_store.send_notification("DID_RENEW", app_store.create_renewal(subscription))

    assert await fetch_access_end(client) == START_TIME + timedelta(days=31 + 31 + 7)


@pytest.mark.parametrize("product_id", ["month_unlimited", "monthly_subscription"])
async def test_refund_starts_queued_days_at_once(client, clock, buy_product, app_store, product_id):
    transaction = await buy_product(product_id)
    await buy_product("week_unlimited")
    clock.advance_time(timedelta(days=2))

    await app_store.send_refund(transaction)

    assert await fetch_access_end(client) == START_TIME + timedelta(days=2 + 7)


async def test_refund_of_queued_period_closes_gap(client, buy_product, app_store):
    await buy_product("week_unlimited")
    month = await buy_product("month_unlimited")
    await buy_product("week_unlimited")

    await app_store.send_refund(month)

    assert await fetch_access_end(client) == START_TIME + timedelta(days=14)


async def test_allowance_statement_count_does_not_grow(client, buy_product, record_statements):
    await buy_product("monthly_subscription")
    with record_statements() as first_statements:
        await fetch_access(client)
    for _ in range(3):
        await buy_product("week_unlimited")

    with record_statements() as second_statements:
        await fetch_access(client)

    assert len(second_statements) == len(first_statements)
