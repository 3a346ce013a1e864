import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from ippuku.matches.models import MatchState
from ippuku.plans.models import PlanState
from ippuku.safety.models import Block, Report
from ippuku.users.locks import lock_pair
from ippuku.users.models import User, UserStatus
from tests.locks import wait_until_blocked
from tests.plans.factories import create_plan
from tests.safety.factories import create_report, get_status, post_report, reload_row


async def test_report_keeps_profile_as_it_was(client, factory, target):
    await post_report(client, target)

    await factory.update_row(target, bio="Nothing to see here")

    report = await factory.fetch_one(select(Report))
    assert report.profile_snapshot["bio"] == "Here for the record shops"


async def test_report_refers_to_closed_match(client, factory, target, match):
    await factory.update_row(match, state=MatchState.CLOSED)

    await post_report(client, target)

    assert await factory.fetch_one(select(Report.match_id)) == match.id


async def test_report_is_accepted_after_target_blocks(client, factory, member, target):
    await factory.create_block(blocker=target, blocked=member)

    assert (await post_report(client, target)).status_code == 204


async def test_report_is_accepted_after_target_deletes_account(client, target, target_client):
    await target_client.delete("/api/me")

    assert (await post_report(client, target)).status_code == 204


async def test_report_rejects_own_id(client, member):
    assert (await post_report(client, member)).status_code == 404


@pytest.mark.parametrize(("should_block", "expected_count"), [(True, 1), (False, 0)])
async def test_report_blocks_only_on_request(client, factory, target, should_block, expected_count):
    await post_report(client, target, shouldBlock=should_block)

    assert len(await factory.fetch_all(select(Block))) == expected_count


@pytest.mark.parametrize(("length", "expected_status"), [(500, 204), (501, 422)])
async def test_note_length_counts_code_points(client, target, length, expected_status):
    response = await post_report(client, target, note="🍵" * length)

    assert response.status_code == expected_status


async def test_twenty_first_report_of_a_day_is_refused(client, factory, clock, member, target):
    for _ in range(20):
        await create_report(factory, reporter=member, target=target)
    clock.advance_time(timedelta(hours=23))

    response = await post_report(client, target)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "3600")


async def test_report_limit_ends_after_a_day(client, factory, clock, member, target):
    for _ in range(20):
        await create_report(factory, reporter=member, target=target)
    clock.advance_time(timedelta(days=1))

    assert (await post_report(client, target)).status_code == 204


async def test_spam_report_leaves_target_active(client, factory, target):
    await post_report(client, target, "spam")

    assert await get_status(factory, target) == UserStatus.ACTIVE


async def test_underage_report_refuses_earlier_token(client, target, target_client):
    await post_report(client, target, "underage")

    assert (await target_client.get("/api/me")).json()["code"] == "account_suspended"


async def test_underage_report_mails_target_without_naming_reporter(client, target, smtp_sink):
    await post_report(client, target, "underage")

    [mail] = smtp_sink.get_mails(target.email)
    assert "suspended" in mail.subject
    assert "Tom" not in mail.body


async def test_underage_report_cancels_plan_and_keeps_match(client, factory, target, match):
    plan = await create_plan(factory, match, target)

    await post_report(client, target, "underage")

    assert (await reload_row(factory, plan)).state == PlanState.CANCELLED
    assert (await reload_row(factory, match)).state == MatchState.ACTIVE


async def test_underage_report_leaves_ban_in_place(client, factory, target):
    await factory.update_row(target, status=UserStatus.BANNED)

    await post_report(client, target, "underage")

    assert await get_status(factory, target) == UserStatus.BANNED


async def test_underage_report_suspends_tombstone(client, factory, target, target_client):
    await target_client.delete("/api/me")

    await post_report(client, target, "underage")

    tombstone = await reload_row(factory, target)
    assert (tombstone.status, tombstone.retained_status) == ("deleted", "suspended")


async def test_underage_report_is_accepted_once_per_target(client, clock, target):
    await post_report(client, target, "underage")
    clock.advance_time(timedelta(days=2))

    response = await post_report(client, target, "underage")

    assert response.json()["code"] == "underage_already_reported"


async def test_concurrent_underage_reports_stop_at_three(client, factory):
    targets = [await factory.create_member() for _ in range(6)]

    responses = await asyncio.gather(*(post_report(client, user, "underage") for user in targets))

    assert sorted(response.status_code for response in responses) == [204] * 3 + [429] * 3


@pytest.mark.usefixtures("match")
async def test_simultaneous_mutual_reports_are_both_stored(
    client, target_client, factory, member, target
):
    await asyncio.gather(
        post_report(client, target, shouldBlock=True),
        post_report(target_client, member, shouldBlock=True),
    )

    assert len(await factory.fetch_all(select(Report))) == 2


async def test_report_does_not_deadlock_with_first_swipe_of_targets_day(
    client, factory, member, target
):
    async with factory.session_factory.begin() as session:
        # The update of `last_active_date` locks the swiper's row before the pair.
        await session.get(User, target.id, with_for_update={"key_share": True})
        report_task = asyncio.create_task(post_report(client, target))
        await wait_until_blocked(session, report_task)
        await lock_pair(session, member.id, target.id)

    assert (await report_task).status_code == 204
