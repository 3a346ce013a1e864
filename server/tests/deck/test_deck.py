from datetime import date, timedelta
from uuid import uuid4

import pytest

from ippuku.deck.schemas import MAX_EXCLUDED_IDS
from ippuku.matches.models import MatchState
from ippuku.users.models import Gender, GenderFilter
from tests.deck.helpers import (
    HIDDEN_MEMBER_VALUES,
    get_deck_cards,
    get_deck_names,
    insert_swipe,
    send_swipe,
)


async def test_deck_orders_members_by_station_distance(client, factory):
    for station_id in ["osaka-namba", "tokyo-ueno", "kyoto-kyoto", "tokyo-shibuya", "tokyo-ebisu"]:
        await factory.create_member(first_name=station_id, station_id=station_id)

    names = await get_deck_names(client)

    assert names == ["tokyo-shibuya", "tokyo-ebisu", "tokyo-ueno", "kyoto-kyoto", "osaka-namba"]


async def test_deck_puts_own_city_before_nearer_station_of_other_city(create_client, factory):
    viewer = await factory.create_member(station_id="osaka-nagao")
    await factory.create_member(first_name="Near", station_id="kyoto-matsuiyamate")
    await factory.create_member(first_name="Far", station_id="osaka-namba")

    names = await get_deck_names(await create_client(viewer))

    assert names == ["Far", "Near"]


async def test_deck_orders_one_station_by_last_active_date(client, factory):
    for day in [3, 9, 5]:
        await factory.create_member(first_name=str(day), last_active_date=date(2027, 1, day))

    assert await get_deck_names(client) == ["9", "5", "3"]


async def test_deck_puts_treats_first_and_newest_first(client, member, factory, clock):
    await factory.create_member(first_name="Neighbour")
    for name, station_id in [("Older", "tokyo-ueno"), ("Newer", "osaka-namba")]:
        sender = await factory.create_member(first_name=name, station_id=station_id)
        await insert_swipe(factory, sender, member, "treat")
        clock.advance_time(timedelta(minutes=1))

    cards = await get_deck_cards(client)

    assert [(card["profile"]["firstName"], card["isTreat"]) for card in cards] == [
        ("Newer", True),
        ("Older", True),
        ("Neighbour", False),
    ]


async def test_deck_does_not_reveal_incoming_matcha(client, member, target, factory):
    await factory.create_member(station_id="tokyo-ueno")
    expected_cards = await get_deck_cards(client)

    await insert_swipe(factory, target, member, "matcha")

    assert await get_deck_cards(client) == expected_cards


@pytest.mark.parametrize("values", HIDDEN_MEMBER_VALUES.values(), ids=HIDDEN_MEMBER_VALUES)
async def test_deck_omits_hidden_member_despite_treat(client, member, factory, values):
    await insert_swipe(factory, await factory.create_member(**values), member, "treat")

    assert await get_deck_names(client) == []


async def test_deck_shows_same_gender_only_member_to_own_gender(client, factory):
    await factory.create_member(first_name="Lena", is_visible_to_same_gender_only=True)

    assert await get_deck_names(client) == ["Lena"]


async def test_block_hides_both_members_despite_treat(
    client, member, target, target_client, factory
):
    await insert_swipe(factory, target, member, "treat")
    await factory.create_block(blocker=member, blocked=target)

    assert await get_deck_names(client) == []
    assert await get_deck_names(target_client) == []


async def test_same_gender_filter_omits_other_genders_despite_treat(client, member, factory):
    await factory.update_row(member, gender_filter=GenderFilter.SAME)
    await factory.create_member(first_name="Lena", gender=Gender.WOMAN)
    await factory.create_member(gender=Gender.NONBINARY)
    await insert_swipe(factory, await factory.create_member(gender=Gender.MAN), member, "treat")

    assert await get_deck_names(client) == ["Lena"]


async def test_same_gender_filter_does_not_hide_its_owner(client, factory):
    await factory.create_member(
        first_name="Noah", gender=Gender.MAN, gender_filter=GenderFilter.SAME
    )

    assert await get_deck_names(client) == ["Noah"]


@pytest.mark.parametrize(
    ("kind", "elapsed", "expected_names"),
    [
        ("pass", timedelta(days=30, seconds=-1), []),
        ("pass", timedelta(days=30), ["Amara"]),
        ("matcha", timedelta(days=60), []),
        ("treat", timedelta(days=60), []),
    ],
)
async def test_only_pass_expires(client, target, clock, kind, elapsed, expected_names):
    await send_swipe(client, target, kind)

    clock.advance_time(elapsed)

    assert await get_deck_names(client) == expected_names


async def test_second_pass_excludes_member_for_another_30_days(client, target, clock):
    await send_swipe(client, target, "pass")
    clock.advance_time(timedelta(days=31))

    await send_swipe(client, target, "pass")

    assert await get_deck_names(client) == []


async def test_treat_after_pass_shows_sender_again(client, member, target, target_client):
    await send_swipe(client, target, "pass")

    await send_swipe(target_client, member, "treat")

    assert [card["isTreat"] for card in await get_deck_cards(client)] == [True]


async def test_matcha_after_pass_does_not_show_sender_again(client, member, target, target_client):
    await send_swipe(client, target, "pass")

    await send_swipe(target_client, member, "matcha")

    assert await get_deck_names(client) == []


async def test_pass_after_treat_survives_repeated_treat(client, member, target, target_client):
    await send_swipe(target_client, member, "treat")
    await send_swipe(client, target, "pass")

    await send_swipe(target_client, member, "treat")

    assert await get_deck_names(client) == []


async def test_closed_match_does_not_return_to_deck(client, member, target, target_client, factory):
    await factory.create_match(member, target, state=MatchState.CLOSED)

    assert await get_deck_names(client) == []
    assert await get_deck_names(target_client) == []


async def test_45_members_at_one_station_each_appear_once_while_swiping(client, factory):
    members = [await factory.create_member() for _ in range(45)]
    held_ids, swiped_ids = [], []

    for _ in members:
        if len(held_ids) <= 5:
            held_ids += [card["profile"]["id"] for card in await get_deck_cards(client, held_ids)]
        swiped_ids.append(held_ids.pop(0))
        await client.post("/api/swipes", json={"targetId": swiped_ids[-1], "kind": "pass"})

    assert swiped_ids == sorted(str(other.id) for other in members)
    assert held_ids == []


async def test_deck_rejects_too_many_excluded_ids(client):
    excluded_ids = [str(uuid4()) for _ in range(MAX_EXCLUDED_IDS + 1)]

    response = await client.post("/api/deck", json={"excludedIds": excluded_ids})

    assert response.status_code == 422


async def test_deck_statement_count_does_not_grow(client, member, factory, record_statements):
    with record_statements() as empty_deck_statements:
        await get_deck_cards(client)
    for station_id in ["tokyo-ueno", "tokyo-ebisu", "osaka-namba"]:
        await factory.create_member(station_id=station_id)
        sender = await factory.create_member(station_id=station_id)
        await insert_swipe(factory, sender, member, "treat")

    with record_statements() as statements:
        await get_deck_cards(client)

    assert len(statements) == len(empty_deck_statements)
