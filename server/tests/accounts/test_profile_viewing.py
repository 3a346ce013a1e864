from datetime import date, timedelta

import pytest

from ippuku.billing.models import Entitlement, EntitlementKind
from ippuku.deck.models import Swipe, SwipeKind
from ippuku.matches.models import MatchState
from ippuku.users.models import Gender, UserStatus


async def get_profile(client, user):
    return await client.get(f"/api/profiles/{user.id}")


async def create_swipe(factory, sender, recipient, kind):
    now = factory.clock.get_time()
    await factory.insert_row(
        Swipe(from_id=sender.id, to_id=recipient.id, kind=kind, created_at=now)
    )


async def test_profile_omits_private_values(client, factory):
    other = await factory.create_member(departure_date=date(2027, 6, 1))

    response = await get_profile(client, other)

    assert response.json()["profile"]["age"] == 26
    assert not any(value in response.text for value in (other.email, "2000-06-15", "2027-06-01"))


@pytest.mark.parametrize(
    "values",
    [
        {"status": UserStatus.SUSPENDED},
        {"status": UserStatus.BANNED},
        {"profile_complete": False},
        {"is_paused": True},
        {"is_visible_to_same_gender_only": True, "gender": Gender.MAN},
    ],
)
async def test_hidden_member_is_not_found(client, factory, values):
    other = await factory.create_member(**values)

    assert (await get_profile(client, other)).status_code == 404


async def test_blocker_is_not_found(client, factory, member):
    other = await factory.create_member()
    await factory.create_block(blocker=other, blocked=member)

    assert (await get_profile(client, other)).status_code == 404


async def test_unmatched_member_is_not_found_like_a_blocker(client, factory, member):
    other = await factory.create_member()
    await factory.create_match(member, other, state=MatchState.CLOSED)

    assert (await get_profile(client, other)).status_code == 404


async def test_match_sees_paused_profile(client, factory, member):
    other = await factory.create_member(is_paused=True)
    await factory.create_match(member, other)

    view = (await get_profile(client, other)).json()

    assert view["canSwipe"] is False


@pytest.mark.parametrize(("kind", "expected"), [(SwipeKind.PASS, True), (SwipeKind.MATCHA, False)])
async def test_only_a_pass_leaves_the_profile_open_to_a_swipe(
    client, factory, member, kind, expected
):
    other = await factory.create_member()
    await create_swipe(factory, member, other, kind)

    assert (await get_profile(client, other)).json()["canSwipe"] is expected


async def test_incoming_matcha_changes_nothing_for_free_member(client, factory, member):
    other = await factory.create_member()
    expected_view = (await get_profile(client, other)).json()

    await create_swipe(factory, other, member, SwipeKind.MATCHA)

    assert (await get_profile(client, other)).json() == expected_view


async def test_free_member_sees_incoming_treat(client, factory, member):
    other = await factory.create_member()
    await create_swipe(factory, other, member, SwipeKind.TREAT)

    assert (await get_profile(client, other)).json()["incomingSwipeKind"] == "treat"


@pytest.mark.parametrize(
    ("kind", "expected"), [(SwipeKind.MATCHA, "matcha"), (SwipeKind.PASS, None)]
)
async def test_paid_member_sees_incoming_matcha_but_no_pass(
    client, factory, member, clock, kind, expected
):
    other = await factory.create_member()
    await create_swipe(factory, other, member, kind)
    now = clock.get_time()
    await factory.insert_row(
        Entitlement(
            user_id=member.id, kind=EntitlementKind.WEEK, starts_at=now, ends_at=now + timedelta(7)
        )
    )

    assert (await get_profile(client, other)).json()["incomingSwipeKind"] == expected
