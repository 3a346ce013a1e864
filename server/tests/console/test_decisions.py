import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from ippuku.matches.models import MatchState
from ippuku.moderation.models import AuditEntry
from ippuku.safety.models import Report, ReportReason
from ippuku.users.models import UserStatus
from tests.chat.conftest import connect_socket  # noqa: F401
from tests.console.staff import decide_report
from tests.safety.factories import create_report, get_status, post_report, reload_row


@pytest.fixture
async def underage_report(client, factory, target):
    await post_report(client, target, "underage")
    return await factory.fetch_one(select(Report).where(Report.reason == ReportReason.UNDERAGE))


@pytest.mark.parametrize(
    ("decision", "expected_outcome"),
    [
        ("dismiss", ("dismissed", "none", "active")),
        ("warn", ("actioned", "warn", "active")),
        ("suspend", ("actioned", "suspend", "suspended")),
        ("ban", ("actioned", "ban", "banned")),
    ],
)
async def test_decision_sets_report_state_and_member_status(
    staff_client, factory, report, target, decision, expected_outcome
):
    await decide_report(staff_client, report, decision)

    report = await reload_row(factory, report)
    assert (report.state, report.action, await get_status(factory, target)) == expected_outcome


async def test_decision_is_audited(staff_client, factory, staff, report):
    await decide_report(staff_client, report, "warn", note=" Advertises\r\na bar ")

    entry = await factory.fetch_one(select(AuditEntry))
    assert (entry.staff_id, entry.action, entry.report_id) == (staff.id, "warn", report.id)
    assert entry.note == "Advertises\na bar"


@pytest.mark.parametrize(
    ("decision", "expected_subjects"),
    [
        ("dismiss", []),
        ("warn", ["A warning about your Ippuku account"]),
        ("suspend", ["Your Ippuku account is suspended"]),
        ("ban", ["Your Ippuku account is banned"]),
    ],
)
async def test_decision_mails_target(staff_client, report, smtp_sink, decision, expected_subjects):
    await decide_report(staff_client, report, decision)

    assert [mail.subject for mail in smtp_sink.mails] == expected_subjects


async def test_warning_reaches_target_without_reporter(staff_client, create_client, report, target):
    await decide_report(staff_client, report, "warn")

    [warning] = (await (await create_client(target)).get("/api/warnings")).json()
    assert warning.keys() == {"id", "reason", "createdAt"}


@pytest.mark.parametrize("decision", ["suspend", "ban"])
async def test_sanction_ends_open_socket(staff_client, connect_socket, report, target, decision):  # noqa: F811
    socket_client = await connect_socket(target)

    await decide_report(staff_client, report, decision)

    assert await socket_client.wait_for_event("disconnect") == "server disconnect"


async def test_ban_closes_matches(staff_client, factory, report, reported_match):
    await decide_report(staff_client, report, "ban")

    assert (await reload_row(factory, reported_match)).state == MatchState.CLOSED


async def test_ban_resolves_only_reports_about_target(
    staff_client, factory, member, target, report
):
    await create_report(factory, reporter=member, target=target)
    counter_report = await create_report(factory, reporter=target, target=member)

    await decide_report(staff_client, report, "ban")

    open_ids = await factory.fetch_all(select(Report.id).where(Report.state == "open"))
    assert open_ids == [counter_report.id]


async def test_ban_applies_to_tombstone(staff_client, create_client, factory, report, target):
    await (await create_client(target)).delete("/api/me")

    await decide_report(staff_client, report, "ban")

    tombstone = await reload_row(factory, target)
    assert (tombstone.status, tombstone.retained_status) == ("deleted", "banned")


@pytest.mark.parametrize("decision", ["dismiss", "warn"])
async def test_review_lifts_automatic_suspension(
    staff_client, factory, target, underage_report, smtp_sink, decision
):
    await decide_report(staff_client, underage_report, decision)

    assert await get_status(factory, target) == UserStatus.ACTIVE
    assert "Your Ippuku account is active again" in [mail.subject for mail in smtp_sink.mails]


async def test_dismissal_keeps_suspension_while_another_underage_report_is_open(
    staff_client, create_client, factory, target, underage_report
):
    await post_report(await create_client(await factory.create_member()), target, "underage")

    await decide_report(staff_client, underage_report, "dismiss")

    assert await get_status(factory, target) == UserStatus.SUSPENDED


async def test_dismissal_keeps_suspension_by_moderator(
    staff_client, factory, target, report, underage_report
):
    await decide_report(staff_client, report, "suspend")

    await decide_report(staff_client, underage_report, "dismiss")

    assert await get_status(factory, target) == UserStatus.SUSPENDED


async def test_one_of_two_simultaneous_decisions_wins(
    staff_client, other_staff_client, factory, report
):
    responses = await asyncio.gather(
        decide_report(staff_client, report, "ban"), decide_report(other_staff_client, report, "ban")
    )

    assert sorted(response.status_code for response in responses) == [303, 409]
    assert len(await factory.fetch_all(select(AuditEntry))) == 1


async def test_double_click_counts_as_one_decision(staff_client, report, smtp_sink):
    responses = await asyncio.gather(
        decide_report(staff_client, report, "warn"), decide_report(staff_client, report, "warn")
    )

    assert [response.status_code for response in responses] == [303, 303]
    assert len(smtp_sink.mails) == 1


async def test_changed_decision_of_same_moderator_is_refused(staff_client, report):
    await decide_report(staff_client, report, "dismiss")

    response = await decide_report(staff_client, report, "ban")

    assert "You’ve already reviewed this report" in response.text


async def test_second_moderator_is_told_and_keeps_note(
    staff_client, other_staff_client, factory, report, target
):
    await decide_report(other_staff_client, report, "dismiss")

    response = await decide_report(staff_client, report, "ban", note="Sells tickets")

    assert "Another moderator reviewed this report first" in response.text
    assert "Sells tickets" in response.text
    assert await get_status(factory, target) == UserStatus.ACTIVE


@pytest.mark.parametrize(("note", "expected_error"), [(" ", "Add a note"), ("x" * 1001, "1,001")])
async def test_invalid_note_leaves_report_open(staff_client, factory, report, note, expected_error):
    response = await decide_report(staff_client, report, "ban", note=note)

    assert expected_error in response.text
    assert (await reload_row(factory, report)).state == "open"


async def test_decision_leads_to_next_report(staff_client, factory, clock, member, target, report):
    clock.advance_time(timedelta(minutes=1))
    current_report = await create_report(factory, reporter=member, target=target)
    clock.advance_time(timedelta(minutes=1))
    next_report = await create_report(factory, reporter=member, target=target)

    response = await decide_report(staff_client, current_report, "dismiss")

    assert response.headers["Location"] == f"/console/reports/{next_report.id}"


async def test_last_decision_leads_to_queue_with_notice(staff_client, report):
    response = await decide_report(staff_client, report, "warn")

    page = await staff_client.get(response.headers["Location"])
    assert "Amara has been warned." in page.text
    assert "All caught up" in page.text


@pytest.mark.usefixtures("underage_report")
async def test_notice_says_that_dismissal_left_suspension(staff_client, report):
    response = await decide_report(staff_client, report, "dismiss")

    page = await staff_client.get(response.headers["Location"])
    assert "Their account is still suspended." in page.text
