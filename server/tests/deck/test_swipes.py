from uuid import uuid4

import pytest
from sqlalchemy import select

from ippuku.codes.models import Redemption
from ippuku.matches.models import Match, MatchState
from ippuku.notifications.events import DeckUpdateEvent
from ippuku.notifications.sockets import get_user_room
from ippuku.users.models import Gender, GenderFilter
from tests.codes.factories import create_code
from tests.deck.helpers import (
    HIDDEN_MEMBER_VALUES,
    get_deck_names,
    get_remaining_matchas,
    insert_allowance,
    insert_swipe,
    list_swipe_kinds,
    send_swipe,
)


@pytest.mark.parametrize(("kind", "expected_count"), [("pass", 10), ("matcha", 9), ("treat", 9)])
async def test_swipe_returns_remaining_allowance(client, target, kind, expected_count):
    response = await send_swipe(client, target, kind)

    assert response.json()["allowance"]["remainingToday"] == expected_count


@pytest.mark.parametrize("second_kind", ["pass", "matcha", "treat"])
async def test_matcha_is_final_and_charged_once(client, member, target, factory, second_kind):
    await send_swipe(client, target, "matcha")

    response = await send_swipe(client, target, second_kind)

    assert response.json()["allowance"]["remainingToday"] == 9
    assert await list_swipe_kinds(factory, member) == ["matcha"]


async def test_matcha_replaces_earlier_pass(client, member, target, factory):
    await send_swipe(client, target, "pass")

    await send_swipe(client, target, "matcha")

    assert await list_swipe_kinds(factory, member) == ["matcha"]


async def test_matcha_past_limit_is_refused_and_not_stored(client, member, target, factory):
    await insert_allowance(factory, member, used=10)

    response = await send_swipe(client, target, "matcha")

    assert (response.status_code, response.json()["code"]) == (402, "allowance_exhausted")
    assert await list_swipe_kinds(factory, member) == []


async def test_pass_is_stored_past_limit(client, member, target, factory):
    await insert_allowance(factory, member, used=10)

    await send_swipe(client, target, "pass")

    assert await list_swipe_kinds(factory, member) == ["pass"]


async def test_refused_matcha_is_charged_once_after_coupon_claim(
    client, member, target, factory, clock
):
    coupon = await create_code(factory, matchas=5)
    await factory.insert_row(
        Redemption(user_id=member.id, code=coupon.code, entered_at=clock.get_time())
    )
    await insert_allowance(factory, member, used=10)
    assert (await send_swipe(client, target, "matcha")).status_code == 402
    (await client.post("/api/coupons/claim", json={"code": coupon.code})).raise_for_status()

    response = await send_swipe(client, target, "matcha")

    assert response.json()["allowance"]["bonusBalance"] == 4
    assert await list_swipe_kinds(factory, member) == ["matcha"]


@pytest.mark.parametrize("values", HIDDEN_MEMBER_VALUES.values(), ids=HIDDEN_MEMBER_VALUES)
async def test_swipe_on_hidden_member_costs_nothing(client, factory, values):
    hidden_member = await factory.create_member(**values)

    response = await send_swipe(client, hidden_member, "matcha")

    assert response.status_code == 404
    assert await get_remaining_matchas(client) == 10


async def test_swipe_on_blocker_is_indistinguishable_from_missing_member(client, member, factory):
    blocker_id = uuid4()
    body = {"targetId": str(blocker_id), "kind": "matcha"}
    missing_response = await client.post("/api/swipes", json=body)
    await factory.create_block(blocker=await factory.create_member(id=blocker_id), blocked=member)

    response = await client.post("/api/swipes", json=body)

    assert (response.status_code, response.json()) == (404, missing_response.json())


async def test_swipe_on_self_is_refused(client, member):
    assert (await send_swipe(client, member, "matcha")).status_code == 404


@pytest.mark.parametrize("first_kind", ["matcha", "treat"])
@pytest.mark.parametrize("second_kind", ["matcha", "treat"])
async def test_mutual_swipes_create_match(client, member, target, factory, first_kind, second_kind):
    await insert_swipe(factory, target, member, first_kind)

    response = await send_swipe(client, target, second_kind)

    assert response.json()["matchId"] == str(await factory.fetch_one(select(Match.id)))


@pytest.mark.parametrize(("first_kind", "second_kind"), [("pass", "matcha"), ("matcha", "pass")])
async def test_pass_on_either_side_creates_no_match(
    client, member, target, factory, first_kind, second_kind
):
    await insert_swipe(factory, target, member, first_kind)

    response = await send_swipe(client, target, second_kind)

    assert response.json()["matchId"] is None


async def test_repeated_matching_swipe_returns_same_result(client, member, target, factory):
    await insert_swipe(factory, target, member, "matcha")
    first_response = await send_swipe(client, target, "matcha")

    response = await send_swipe(client, target, "matcha")

    assert response.json() == first_response.json()


async def test_swipe_does_not_reopen_closed_match(client, member, target, factory):
    await insert_swipe(factory, target, member, "matcha")
    await factory.create_match(member, target, state=MatchState.CLOSED)

    response = await send_swipe(client, target, "matcha")

    assert response.status_code == 404
    assert await factory.fetch_one(select(Match.state)) == MatchState.CLOSED


async def test_treat_notifies_recipient_once(client, target, emitted_events, push_sender):
    await send_swipe(client, target, "treat")
    await send_swipe(client, target, "treat")

    assert emitted_events == [(get_user_room(target.id), DeckUpdateEvent())]
    assert [payload.kind for payload in push_sender.get_payloads(target.id)] == ["treat"]


async def test_matcha_notifies_nobody(client, target, emitted_events, push_sender):
    await send_swipe(client, target, "matcha")

    assert (emitted_events, push_sender.sent_pushes) == ([], [])


async def test_treat_does_not_notify_recipient_who_filters_sender_out(client, factory, push_sender):
    recipient = await factory.create_member(gender=Gender.MAN, gender_filter=GenderFilter.SAME)

    await send_swipe(client, recipient, "treat")

    assert push_sender.sent_pushes == []


async def test_swipes_are_limited_to_120_a_minute(client, target):
    responses = [await send_swipe(client, target, "pass") for _ in range(121)]

    assert [response.status_code for response in responses[-2:]] == [200, 429]


async def test_undo_returns_passed_member_to_deck(client, target):
    await send_swipe(client, target, "pass")

    await client.delete(f"/api/swipes/{target.id}")

    assert await get_deck_names(client) == ["Amara"]


async def test_repeated_undo_succeeds(client, target):
    await send_swipe(client, target, "pass")
    await client.delete(f"/api/swipes/{target.id}")

    response = await client.delete(f"/api/swipes/{target.id}")

    assert response.status_code == 204


async def test_undo_refuses_matcha(client, member, target, factory):
    await send_swipe(client, target, "matcha")

    response = await client.delete(f"/api/swipes/{target.id}")

    assert response.json()["code"] == "swipe_final"
    assert await list_swipe_kinds(factory, member) == ["matcha"]
