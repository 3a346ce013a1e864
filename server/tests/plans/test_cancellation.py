from datetime import timedelta

import pytest
from sqlalchemy import select

from ippuku.core.database import open_transaction
from ippuku.notifications.notifier import Notifier
from ippuku.plans.cancellation import cancel_future_plans
from ippuku.plans.models import Plan, PlanNotice, PlanState
from ippuku.users.models import UserStatus


@pytest.fixture
def cancel_match_plans(app, clock, match):
    async def cancel():
        channels = app.state.notification_channels
        async with open_transaction(app.state.session_factory) as session:
            await cancel_future_plans(
                session,
                notifier=Notifier(session, channels),
                match_ids=[match.id],
                now=clock.get_time(),
            )
        await channels.task_runner.wait_for_tasks()

    return cancel


async def get_notices(client):
    return (await client.get("/api/plan-agenda")).json()["notices"]


@pytest.mark.usefixtures("accepted_plan", "proposed_plan")
async def test_future_plans_are_cancelled(cancel_match_plans, factory):
    await cancel_match_plans()

    assert await factory.fetch_all(select(Plan.state)) == [PlanState.CANCELLED] * 2


async def test_started_plan_is_kept(cancel_match_plans, clock, factory, accepted_plan):
    clock.set_time(accepted_plan.starts_at)

    await cancel_match_plans()

    assert await factory.fetch_one(select(Plan.state)) == PlanState.ACCEPTED


async def test_accepted_plan_leaves_a_neutral_notice(
    cancel_match_plans, client, invitee_client, accepted_plan
):
    await cancel_match_plans()

    expected_notices = [{"planId": str(accepted_plan.id), "startsAt": "2027-01-12T03:00:00Z"}]
    assert await get_notices(client) == await get_notices(invitee_client) == expected_notices


@pytest.mark.usefixtures("proposed_plan")
async def test_proposal_leaves_no_notice(cancel_match_plans, client):
    await cancel_match_plans()

    assert await get_notices(client) == []


@pytest.mark.usefixtures("accepted_plan")
async def test_deleted_member_gets_no_notice(cancel_match_plans, factory, member, invitee):
    await factory.update_row(invitee, status=UserStatus.DELETED)

    await cancel_match_plans()

    assert await factory.fetch_all(select(PlanNotice.user_id)) == [member.id]


@pytest.mark.usefixtures("accepted_plan")
async def test_mail_does_not_name_the_other_member(cancel_match_plans, smtp_sink, invitee):
    await cancel_match_plans()

    [mail] = smtp_sink.get_mails(invitee.email)
    assert mail.subject == "Your plan on Tue 12 Jan at 12:00 is off"
    assert "Tom" not in mail.body


async def test_dismissal_removes_only_the_own_notice(
    cancel_match_plans, client, invitee_client, accepted_plan
):
    await cancel_match_plans()

    await client.delete(f"/api/plan-notices/{accepted_plan.id}")

    assert await get_notices(client) == []
    assert len(await get_notices(invitee_client)) == 1


async def test_notice_ends_an_hour_after_the_start(
    cancel_match_plans, client, clock, accepted_plan
):
    await cancel_match_plans()

    clock.set_time(accepted_plan.starts_at + timedelta(hours=1))

    assert await get_notices(client) == []
