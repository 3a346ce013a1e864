import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from ippuku.codes.models import CodeKind, Redemption
from ippuku.users.models import UserStatus
from tests.codes.factories import create_code
from tests.conftest import START_TIME


async def check_code(client, code):
    return await client.post("/api/codes/check", json={"code": code})


@pytest.mark.parametrize("typed_code", ["MATCHA5", " matcha 5 ", "Matcha-5", "ｍａｔｃｈａ－５"])
async def test_check_ignores_case_width_spaces_and_hyphens(factory, newcomer, typed_code):
    await create_code(factory)

    response = await check_code(newcomer.client, typed_code)

    assert response.json() == {"code": "MATCHA5", "kind": "coupon", "matchas": 5, "trialDays": 0}


@pytest.mark.parametrize(
    ("values", "expected_reason"),
    [
        ({"code": "OTHER"}, "code_unknown"),
        ({"expires_at": START_TIME}, "code_expired"),
        ({"disabled_at": START_TIME}, "code_expired"),
        ({"max_uses": 2, "entered_count": 2}, "code_used_up"),
    ],
)
async def test_check_names_the_reason_for_a_refusal(factory, newcomer, values, expected_reason):
    await create_code(factory, **values)

    response = await check_code(newcomer.client, "MATCHA5")

    assert response.json()["fields"] == {"code": expected_reason}


async def test_own_code_is_refused(factory, newcomer):
    await create_code(factory, kind=CodeKind.REFERRAL, matchas=0, owner_id=newcomer.user.id)

    response = await check_code(newcomer.client, "MATCHA5")

    assert response.json()["fields"] == {"code": "code_own"}


async def test_code_of_banned_member_is_unknown(factory, member, invite_code, newcomer):
    await factory.update_row(member, status=UserStatus.BANNED)

    response = await check_code(newcomer.client, invite_code)

    assert response.json()["fields"] == {"code": "code_unknown"}


async def test_member_who_redeemed_before_joining_again_is_refused(factory, newcomer):
    await create_code(factory)
    await factory.insert_row(
        Redemption(user_id=newcomer.user.id, code="MATCHA5", entered_at=START_TIME)
    )

    response = await check_code(newcomer.client, "MATCHA5")

    assert response.json()["fields"] == {"code": "code_already_redeemed"}


async def test_check_is_refused_after_setup(factory, client):
    await create_code(factory)

    response = await check_code(client, "MATCHA5")

    assert response.json()["fields"] == {"code": "code_setup_only"}


async def test_check_and_setup_share_20_lookups_an_hour(newcomer):
    for _ in range(20):
        await check_code(newcomer.client, "GUESS")

    response = await newcomer.complete_profile(code="GUESS")

    assert response.status_code == 429


async def test_refused_code_leaves_setup_incomplete(factory, newcomer):
    await create_code(factory, expires_at=START_TIME - timedelta(days=1))

    await newcomer.complete_profile(code="MATCHA5")

    assert (await newcomer.client.get("/api/me")).json()["profile"] is None


async def test_concurrent_entries_stop_at_max_uses(factory, newcomers):
    await create_code(factory, max_uses=3)

    responses = await asyncio.gather(
        *(newcomer.complete_profile(code="MATCHA5") for newcomer in newcomers)
    )

    assert sorted(response.status_code for response in responses) == [200] * 3 + [422] * 5
    assert len(await factory.fetch_all(select(Redemption))) == 3
