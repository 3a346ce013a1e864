import asyncio
from datetime import timedelta

import pytest

from tests.codes.factories import create_code
from tests.conftest import START_TIME


@pytest.fixture
async def holder(factory, newcomer):
    """The client of a member who joined with MATCHA5, which expires after a day."""
    await create_code(factory, expires_at=START_TIME + timedelta(days=1))
    await newcomer.complete_profile(code="MATCHA5")
    return newcomer.client


async def claim_coupon(client, code="MATCHA5"):
    return await client.post("/api/coupons/claim", json={"code": code})


async def get_bonus_balance(client):
    return (await client.get("/api/allowance")).json()["bonusBalance"]


async def test_member_without_code_has_no_coupon(client):
    assert (await client.get("/api/coupons")).json() == {"coupons": []}


async def test_entry_lists_a_claimable_coupon_and_adds_no_matchas(holder):
    [coupon] = (await holder.get("/api/coupons")).json()["coupons"]

    assert coupon["isClaimable"]
    assert await get_bonus_balance(holder) == 0


async def test_claim_adds_matchas_to_bonus_balance(holder):
    await claim_coupon(holder, "matcha 5")

    assert await get_bonus_balance(holder) == 5


async def test_entered_code_stays_claimable_after_it_expires(holder, clock):
    clock.set_time(START_TIME + timedelta(days=2))

    assert (await claim_coupon(holder)).status_code == 200


async def test_concurrent_claims_add_matchas_once(holder):
    responses = await asyncio.gather(*(claim_coupon(holder) for _ in range(10)))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 9
    assert await get_bonus_balance(holder) == 5


async def test_other_code_cannot_be_claimed(factory, holder):
    await create_code(factory, code="OTHER")

    response = await claim_coupon(holder, "OTHER")

    assert response.json()["fields"] == {"code": "code_setup_only"}
