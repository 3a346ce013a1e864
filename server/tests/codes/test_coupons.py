import asyncio
from datetime import timedelta

import pytest

from tests.billing.api import fetch_bonus_balance
from tests.codes.factories import create_code
from tests.conftest import START_TIME


@pytest.fixture
async def coupon_client(factory, newcomer):
    """The client of a member who joined with MATCHA5, which expires after a day."""
    await create_code(factory, expires_at=START_TIME + timedelta(days=1))
    await newcomer.complete_profile(code="MATCHA5")
    return newcomer.client


async def claim_coupon(client, code="MATCHA5"):
    return await client.post("/api/coupons/claim", json={"code": code})


async def test_member_without_code_has_no_coupon(client):
    assert (await client.get("/api/coupons")).json() == {"coupons": []}


async def test_entry_lists_a_claimable_coupon_and_adds_no_matchas(coupon_client):
    [coupon] = (await coupon_client.get("/api/coupons")).json()["coupons"]

    assert coupon["isClaimable"]
    assert await fetch_bonus_balance(coupon_client) == 0


async def test_claim_adds_matchas_to_bonus_balance(coupon_client):
    await claim_coupon(coupon_client, "matcha 5")

    assert await fetch_bonus_balance(coupon_client) == 5


async def test_entered_code_stays_claimable_after_it_expires(coupon_client, clock):
    clock.set_time(START_TIME + timedelta(days=2))

    assert (await claim_coupon(coupon_client)).status_code == 200


async def test_concurrent_claims_add_matchas_once(coupon_client):
    responses = await asyncio.gather(*(claim_coupon(coupon_client) for _ in range(10)))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 9
    assert await fetch_bonus_balance(coupon_client) == 5


async def test_other_code_cannot_be_claimed(factory, coupon_client):
    await create_code(factory, code="OTHER")

    response = await claim_coupon(coupon_client, "OTHER")

    assert response.json()["fields"] == {"code": "code_setup_only"}
