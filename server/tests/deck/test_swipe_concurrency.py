import asyncio
from collections import Counter

from sqlalchemy import select

from ippuku.matches.events import MatchNewEvent
from ippuku.matches.models import Match, MatchState
from ippuku.notifications.sockets import get_user_room
from tests.deck.helpers import (
    get_remaining_matchas,
    insert_allowance,
    insert_swipe,
    list_swipe_kinds,
    send_swipe,
)

# One round can miss a race, so the tests that depend on timing run several.
ROUND_COUNT = 10


async def test_simultaneous_mutual_swipes_create_one_match_and_notify_both(
    client, member, create_client, factory, emitted_events
):
    others = [await factory.create_member() for _ in range(ROUND_COUNT)]

    for other in others:
        other_client = await create_client(other)
        await asyncio.gather(
            send_swipe(client, other, "matcha"), send_swipe(other_client, member, "matcha")
        )

    event_counts_by_room = Counter(
        room for room, event in emitted_events if isinstance(event, MatchNewEvent)
    )
    assert len(await factory.fetch_all(select(Match))) == ROUND_COUNT
    assert event_counts_by_room == {
        get_user_room(member.id): ROUND_COUNT,
        **{get_user_room(other.id): 1 for other in others},
    }


async def test_20_concurrent_swipes_with_one_matcha_left_store_one(client, member, factory):
    await insert_allowance(factory, member, used=9)
    others = [await factory.create_member() for _ in range(20)]

    responses = await asyncio.gather(*(send_swipe(client, other, "matcha") for other in others))

    assert Counter(response.status_code for response in responses) == {200: 1, 402: 19}
    assert await list_swipe_kinds(factory, member) == ["matcha"]


async def test_concurrent_repeats_of_one_swipe_are_charged_once(client, target):
    await asyncio.gather(*(send_swipe(client, target, "matcha") for _ in range(10)))

    assert await get_remaining_matchas(client) == 9


async def test_block_during_matching_swipe_leaves_no_active_match(
    client, member, create_client, factory
):
    for _ in range(ROUND_COUNT):
        other = await factory.create_member()
        other_client = await create_client(other)
        await insert_swipe(factory, member, other, "matcha")
        _, block_response = await asyncio.gather(
            send_swipe(other_client, member, "matcha"), client.put(f"/api/blocks/{other.id}")
        )
        block_response.raise_for_status()

    assert await factory.fetch_all(select(Match).where(Match.state == MatchState.ACTIVE)) == []
