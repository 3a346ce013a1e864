from contextlib import asynccontextmanager

import pytest
from sqlalchemy import select

from ippuku.core.database import open_transaction
from ippuku.matches import service
from ippuku.matches.events import MatchClosedEvent, MatchNewEvent
from ippuku.matches.models import Match, MatchState
from ippuku.notifications.notifier import Notifier
from ippuku.notifications.sockets import get_user_room
from ippuku.plans.models import Plan, PlanState
from ippuku.users.models import UserStatus
from tests.plans.factories import create_plan


@asynccontextmanager
async def open_service_context(app):
    channels = app.state.notification_channels
    async with open_transaction(app.state.session_factory) as session:
        yield session, Notifier(session, channels)
    await channels.task_runner.wait_for_tasks()


def get_events(emitted_events, user):
    return [event for room, event in emitted_events if room == get_user_room(user.id)]


async def test_create_match_tells_both_members(
    app, member, partner, clock, emitted_events, push_sender
):
    async with open_service_context(app) as (session, notifier):
        match = await service.create_match(
            session, notifier=notifier, first_user=member, second_user=partner, now=clock.get_time()
        )

    for user in (member, partner):
        assert get_events(emitted_events, user) == [MatchNewEvent(match_id=match.id)]
        assert [payload.kind for payload in push_sender.get_payloads(user.id)] == ["match"]


async def test_unmatch_closes_the_chat_for_both(client, create_client, match, partner):
    await client.post(f"/api/matches/{match.id}/close")

    for each_client in (client, await create_client(partner)):
        assert (await each_client.get(f"/api/matches/{match.id}")).status_code == 404


async def test_unmatch_tells_both_members(client, match, member, partner, emitted_events):
    await client.post(f"/api/matches/{match.id}/close")

    for user in (member, partner):
        assert get_events(emitted_events, user) == [MatchClosedEvent(match_id=match.id)]


async def test_unmatch_cancels_a_future_plan(client, factory, match, member):
    await create_plan(factory, match, member)

    await client.post(f"/api/matches/{match.id}/close")

    assert await factory.fetch_one(select(Plan.state)) == PlanState.CANCELLED


async def test_unmatch_refuses_a_stranger(create_client, factory, match):
    stranger_client = await create_client(await factory.create_member())

    response = await stranger_client.post(f"/api/matches/{match.id}/close")

    assert response.status_code == 404
    assert await factory.fetch_one(select(Match.state)) == MatchState.ACTIVE


async def test_close_user_matches_leaves_other_matches_active(
    app, factory, match, member, partner, clock
):
    other_match = await factory.create_match(partner, await factory.create_member())

    async with open_service_context(app) as (session, notifier):
        await service.close_user_matches(
            session, notifier=notifier, user_id=member.id, now=clock.get_time()
        )

    active_ids = await factory.fetch_all(select(Match.id).filter_by(state=MatchState.ACTIVE))
    assert active_ids == [other_match.id]


@pytest.mark.parametrize(
    ("status", "expected_event_class"),
    [(UserStatus.SUSPENDED, MatchClosedEvent), (UserStatus.ACTIVE, MatchNewEvent)],
)
async def test_notify_match_partners_follows_the_new_status(
    app, factory, match, member, partner, emitted_events, status, expected_event_class
):
    await factory.update_row(member, status=status)

    async with open_service_context(app) as (session, notifier):
        await service.notify_match_partners(session, notifier=notifier, user_id=member.id)

    assert get_events(emitted_events, partner) == [expected_event_class(match_id=match.id)]
