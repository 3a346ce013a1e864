"""Suspensions and bans from a member's page, without a report."""

import re

import pytest
from sqlalchemy import select

from ippuku.matches.models import MatchState
from ippuku.moderation.models import AuditEntry
from ippuku.users.models import UserStatus
from tests.console.staff import decide_report
from tests.safety.factories import get_status, reload_row


async def sanction_member(staff_client, user, decision, note="Police request 114"):
    return await staff_client.post_form(
        f"/console/members/{user.id}/sanction", decision=decision, note=note
    )


@pytest.mark.parametrize(
    ("decision", "expected_status"), [("suspend", "suspended"), ("ban", "banned")]
)
async def test_sanction_needs_no_report(staff_client, factory, target, decision, expected_status):
    await sanction_member(staff_client, target, decision)

    assert await get_status(factory, target) == expected_status


async def test_sanction_is_audited(staff_client, factory, staff, target):
    await sanction_member(staff_client, target, "suspend")

    entry = await factory.fetch_one(select(AuditEntry))
    assert (entry.staff_id, entry.action, entry.subject_id) == (staff.id, "suspend", str(target.id))


@pytest.mark.parametrize("decision", ["suspend", "ban"])
async def test_sanction_mail_mentions_no_report(staff_client, smtp_sink, target, decision):
    await sanction_member(staff_client, target, decision)

    [mail] = smtp_sink.get_mails(target.email)
    assert "report" not in mail.body


async def test_sanction_needs_note(staff_client, factory, target):
    response = await sanction_member(staff_client, target, "ban", note=" ")

    assert "Add a note" in response.text
    assert await get_status(factory, target) == UserStatus.ACTIVE


async def test_ban_closes_matches(staff_client, factory, target, reported_match):
    await sanction_member(staff_client, target, "ban")

    assert (await reload_row(factory, reported_match)).state == MatchState.CLOSED


async def test_ban_resolves_open_reports(staff_client, factory, target, report):
    await sanction_member(staff_client, target, "ban")

    assert (await reload_row(factory, report)).action == "ban"


async def test_dismissal_of_report_keeps_suspension(staff_client, factory, target, report):
    await sanction_member(staff_client, target, "suspend")

    await decide_report(staff_client, report, "dismiss")

    assert await get_status(factory, target) == UserStatus.SUSPENDED


@pytest.mark.parametrize(
    ("first_decision", "second_decision"),
    [("suspend", "suspend"), ("ban", "suspend"), ("ban", "ban")],
)
async def test_sanction_without_effect_is_refused(
    staff_client, factory, target, first_decision, second_decision
):
    await sanction_member(staff_client, target, first_decision)

    response = await sanction_member(staff_client, target, second_decision)

    assert "already locked out" in response.text
    assert await factory.fetch_all(select(AuditEntry.action)) == [first_decision]


@pytest.mark.parametrize(
    ("values", "expected_decisions"),
    [
        ({}, ["suspend", "ban"]),
        ({"status": UserStatus.SUSPENDED, "is_suspended_by_moderator": True}, ["reinstate", "ban"]),
        ({"status": UserStatus.BANNED}, ["reinstate"]),
        ({"status": UserStatus.UNDERAGE}, []),
    ],
)
async def test_page_offers_decisions_that_fit_status(
    staff_client, factory, values, expected_decisions
):
    user = await factory.create_user(**values)

    response = await staff_client.get(f"/console/members/{user.id}")

    assert re.findall(r'name="decision" value="(\w+)"', response.text) == expected_decisions
