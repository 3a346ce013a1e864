from datetime import timedelta

import pytest

from ippuku.matches.models import MatchState
from ippuku.plans.models import PlanState
from ippuku.plans.queries import get_latest_plans
from tests.plans.factories import create_plan


async def get_upcoming_plans(client):
    return (await client.get("/api/plan-agenda")).json()["upcomingPlans"]


@pytest.mark.usefixtures("accepted_plan")
async def test_upcoming_plan_shows_the_other_member(client, invitee):
    [upcoming_plan] = await get_upcoming_plans(client)

    assert upcoming_plan["otherFirstName"] == "Amara"
    assert upcoming_plan["otherPhoto"]["id"] == invitee.photos[0]["id"]


async def test_upcoming_plans_are_soonest_first(client, factory, match, member, accepted_plan):
    earlier_start = accepted_plan.starts_at - timedelta(hours=1)
    earlier_plan = await create_plan(
        factory, match, member, state=PlanState.ACCEPTED, starts_at=earlier_start
    )

    plan_ids = [item["plan"]["id"] for item in await get_upcoming_plans(client)]

    assert plan_ids == [str(earlier_plan.id), str(accepted_plan.id)]


@pytest.mark.usefixtures("proposed_plan")
async def test_proposal_is_not_upcoming(client):
    assert await get_upcoming_plans(client) == []


@pytest.mark.parametrize(("minutes_after_start", "expected_count"), [(59, 1), (60, 0)])
async def test_plan_stays_upcoming_for_an_hour(
    client, clock, accepted_plan, minutes_after_start, expected_count
):
    clock.set_time(accepted_plan.starts_at + timedelta(minutes=minutes_after_start))

    assert len(await get_upcoming_plans(client)) == expected_count


@pytest.mark.usefixtures("accepted_plan")
async def test_plan_of_a_closed_match_is_not_upcoming(client, factory, match):
    await factory.update_row(match, state=MatchState.CLOSED)

    assert await get_upcoming_plans(client) == []


@pytest.mark.usefixtures("accepted_plan")
async def test_plan_of_other_members_is_not_upcoming(create_client, factory):
    stranger_client = await create_client(await factory.create_member())

    assert await get_upcoming_plans(stranger_client) == []


async def test_get_latest_plans_returns_the_newest(factory, match, accepted_plan, proposed_plan):
    async with factory.session_factory() as session:
        plans = await get_latest_plans(session, match_ids=[match.id])

    assert plans[match.id].id == proposed_plan.id


@pytest.mark.usefixtures("accepted_plan")
@pytest.mark.parametrize("url_template", ["/api/plan-agenda", "/api/matches/{match_id}/plans"])
async def test_statement_count_does_not_grow_with_the_list(
    client, factory, record_statements, match, member, url_template
):
    url = url_template.format(match_id=match.id)
    with record_statements() as short_list_statements:
        await client.get(url)
    for _ in range(5):
        await create_plan(factory, match, member, state=PlanState.ACCEPTED)

    with record_statements() as long_list_statements:
        await client.get(url)

    assert len(long_list_statements) == len(short_list_statements)
