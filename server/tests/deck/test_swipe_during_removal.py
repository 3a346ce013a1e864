"""A matching swipe overlaps the ban or deletion of one of its two members."""

import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from ippuku.accounts import deletion
from ippuku.deck import swipes
from ippuku.deck.models import Swipe
from ippuku.matches.models import Match, MatchState
from ippuku.users.locks import lock_member, lock_pair
from tests.console.staff import create_staff, decide_report, sign_in_staff
from tests.deck.helpers import insert_swipe, send_swipe
from tests.locks import wait_until_blocked
from tests.safety.factories import create_report


@pytest.fixture(autouse=True)
async def incoming_matcha(factory, member, target):
    await insert_swipe(factory, target, member, "matcha")


@pytest.fixture(params=["swiper", "target"])
def removed_member(request, member, target):
    return member if request.param == "swiper" else target


@pytest.fixture
async def ban_member(create_client, factory, settings, removed_member):
    staff_client = await sign_in_staff(
        await create_client(), factory=factory, settings=settings, staff=await create_staff(factory)
    )
    reporter = await factory.create_member()
    report = await create_report(factory, reporter=reporter, target=removed_member)
    return lambda: decide_report(staff_client, report, "ban")


@pytest.fixture
async def delete_member(create_client, removed_member):
    removed_client = await create_client(removed_member)
    return lambda: removed_client.delete("/api/me")


@pytest.fixture
def interrupt_swipe(client, target, monkeypatch):
    """Return a function that swipes, and starts a request between the checks and the insert."""
    store_swipe = swipes.store_swipe

    async def interrupt(send_request):
        async with asyncio.TaskGroup() as task_group:

            async def store_after_request(session, **values):
                await wait_until_blocked(session, task_group.create_task(send_request()))
                await store_swipe(session, **values)

            monkeypatch.setattr(swipes, "store_swipe", store_after_request)
            (await send_swipe(client, target, "matcha")).raise_for_status()

    return interrupt


@pytest.fixture
def delay_swipe(client, factory, member, target):
    """Return a function that completes a request while an authenticated swipe awaits its lock."""

    async def delay(send_request):
        async with factory.session_factory.begin() as session:
            await lock_pair(session, member.id, target.id)
            swipe_task = asyncio.create_task(send_swipe(client, target, "matcha"))
            await wait_until_blocked(session, swipe_task)
            await send_request()
        await swipe_task

    return delay


async def test_ban_closes_match_of_swipe_in_progress(interrupt_swipe, ban_member, factory):
    await interrupt_swipe(ban_member)

    assert await factory.fetch_all(select(Match.state)) == [MatchState.CLOSED]


async def test_deletion_removes_swipe_in_progress(interrupt_swipe, delete_member, factory):
    await interrupt_swipe(delete_member)

    assert await factory.fetch_all(select(Swipe)) == []


async def test_waiting_swipe_makes_no_match_after_ban(delay_swipe, ban_member, factory):
    await delay_swipe(ban_member)

    assert await factory.fetch_all(select(Match)) == []


async def test_waiting_swipe_is_not_stored_after_deletion(delay_swipe, delete_member, factory):
    await delay_swipe(delete_member)

    assert await factory.fetch_all(select(Swipe)) == []


@pytest.mark.parametrize("idle_duration", [timedelta(hours=2), timedelta(days=1)])
async def test_swipe_that_records_activity_does_not_deadlock_with_deletion(
    client, create_client, member, target, clock, monkeypatch, idle_duration
):
    """After `idle_duration`, authentication updates the session row, or the user row as well."""
    clock.set_time(clock.get_time() + idle_duration)
    other_client = await create_client(member)
    swipe_tasks = []

    async def lock_and_start_swipe(session, **values):
        await lock_member(session, **values)
        swipe_tasks.append(asyncio.create_task(send_swipe(client, target, "matcha")))
        await wait_until_blocked(session, swipe_tasks[0])

    monkeypatch.setattr(deletion, "lock_member", lock_and_start_swipe)

    deletion_response = await other_client.delete("/api/me")

    assert (deletion_response.status_code, (await swipe_tasks[0]).status_code) == (204, 404)
