import asyncio
from datetime import timedelta

from sqlalchemy import select

from ippuku.billing.models import Entitlement
from ippuku.codes.models import CodeKind
from tests.codes.factories import create_code
from tests.conftest import START_TIME


async def list_end_times(factory, user):
    return await factory.fetch_all(
        select(Entitlement.ends_at)
        .where(Entitlement.user_id == user.id)
        .order_by(Entitlement.ends_at)
    )


async def test_concurrent_requests_return_one_invite_code(client):
    responses = await asyncio.gather(*(client.get("/api/invite") for _ in range(5)))

    assert len({response.json()["code"] for response in responses}) == 1


async def test_invite_url_is_a_page_that_opens_the_app(client, anonymous_client):
    invite = (await client.get("/api/invite")).json()

    page = await anonymous_client.get(invite["url"])

    assert f'href="ippuku://invite/{invite["code"]}"' in page.text


async def test_invite_page_refuses_markup_as_a_code(anonymous_client):
    response = await anonymous_client.get("/invite/<b>CODE")

    assert response.status_code == 422


async def test_completed_profile_gives_both_members_7_days(factory, member, invite_code, newcomer):
    await newcomer.complete_profile(code=invite_code)

    for user in (member, newcomer.user):
        assert await list_end_times(factory, user) == [START_TIME + timedelta(days=7)]


async def test_concurrent_completions_reward_once(factory, member, invite_code, newcomer):
    await asyncio.gather(*(newcomer.complete_profile(code=invite_code) for _ in range(8)))

    for user in (member, newcomer.user):
        assert len(await list_end_times(factory, user)) == 1


async def test_concurrent_invitees_each_extend_the_trial(factory, member, invite_code, newcomers):
    await asyncio.gather(*(newcomer.complete_profile(code=invite_code) for newcomer in newcomers))

    assert (await list_end_times(factory, member))[-1] == START_TIME + timedelta(days=7 * 8)


async def test_summary_counts_only_completed_invitees(client, invite_code, newcomers):
    await newcomers[0].complete_profile(code=invite_code)
    await newcomers[1].client.post("/api/codes/check", json={"code": invite_code})

    assert (await client.get("/api/invite")).json()["completedInviteeCount"] == 1


async def test_used_invite_code_has_nothing_to_claim(invite_code, newcomer):
    await newcomer.complete_profile(code=invite_code)

    [coupon] = (await newcomer.client.get("/api/coupons")).json()["coupons"]

    assert (coupon["trialDays"], coupon["isClaimable"]) == (7, False)


async def test_staff_referral_code_grants_no_trial(factory, newcomer):
    await create_code(factory, kind=CodeKind.REFERRAL)

    response = await newcomer.complete_profile(code="MATCHA5")

    assert response.status_code == 200
    assert await list_end_times(factory, newcomer.user) == []
