import html
import re
from datetime import timedelta

import pytest
from sqlalchemy import select

from ippuku.chat.models import Message
from ippuku.core.cursors import PAGE_SIZE
from ippuku.moderation.report_queries import MAX_PINNED_REPORTS
from ippuku.safety.models import Report, ReportReason, ReportState
from ippuku.users.models import UserStatus
from tests.chat.factories import create_messages
from tests.console.staff import decide_report
from tests.plans.factories import create_plan
from tests.safety.factories import create_report, post_report

MARKUP = '<img src="x"><b>bold</b>'


def get_listed_report_ids(response):
    return re.findall(r"/console/reports/([0-9a-f-]{36})", response.text.partition("<tbody>")[2])


def get_listed_sequences(response):
    return [int(sequence) for sequence in re.findall(r">Message (\d+)<", response.text)]


async def test_queue_pages_oldest_first(staff_client, factory, clock, member, target):
    expected_ids = []
    for _ in range(PAGE_SIZE + 1):
        expected_ids.append(str((await create_report(factory, reporter=member, target=target)).id))
        clock.advance_time(timedelta(seconds=1))

    first_page = await staff_client.get("/console/reports")
    next_query = re.search(r'href="(\?after=[^"]+)"', first_page.text).group(1)
    second_page = await staff_client.get(f"/console/reports{next_query}")

    assert get_listed_report_ids(first_page) + get_listed_report_ids(second_page) == expected_ids


@pytest.mark.parametrize(
    ("query", "values"),
    [
        ("state=open&reason=fake", {"reason": ReportReason.FAKE}),
        ("state=dismissed&reason=", {"state": ReportState.DISMISSED}),
    ],
)
@pytest.mark.usefixtures("report")
async def test_queue_applies_filter(staff_client, factory, member, target, query, values):
    expected_report = await create_report(factory, reporter=member, target=target, **values)

    response = await staff_client.get(f"/console/reports?{query}")

    assert get_listed_report_ids(response) == [str(expected_report.id)]


@pytest.mark.usefixtures("report")
async def test_queue_shows_waiting_time(staff_client, clock):
    clock.advance_time(timedelta(hours=3, minutes=20))

    assert "3 h 20 min" in (await staff_client.get("/console/reports")).text


@pytest.mark.parametrize(("reason", "is_pinned"), [("underage", True), ("spam", False)])
async def test_queue_pins_only_suspended_members(staff_client, client, target, reason, is_pinned):
    await post_report(client, target, reason)

    response = await staff_client.get("/console/reports")

    assert ("Suspended while they wait" in response.text) == is_pinned


async def test_repeated_reports_do_not_displace_pinned_member(staff_client, factory, clock, member):
    first_target = await factory.create_member(status=UserStatus.SUSPENDED)
    last_target = await factory.create_member(status=UserStatus.SUSPENDED)
    for _ in range(MAX_PINNED_REPORTS):
        reporter = await factory.create_member()
        await create_report(factory, reporter=reporter, target=first_target, reason="underage")
    clock.advance_time(timedelta(minutes=1))
    await create_report(factory, reporter=member, target=last_target, reason="underage")

    response = await staff_client.get("/console/reports")

    assert response.text.count("Locked out for") == 2


@pytest.mark.usefixtures("report")
async def test_detail_links_back_to_filtered_queue(staff_client):
    queue = await staff_client.get("/console/reports?state=open&reason=spam")
    report_url = re.search(r'class="member-link row-link" href="([^"]+)"', queue.text).group(1)

    response = await staff_client.get(html.unescape(report_url))

    assert 'href="/console/reports?state=open&amp;reason=spam"' in response.text


async def test_detail_offers_no_lesser_sanction_for_banned_member(
    staff_client, factory, target, report
):
    await factory.update_row(target, status=UserStatus.BANNED)

    response = await staff_client.get(f"/console/reports/{report.id}")

    assert re.findall(r'name="decision" value="(\w+)"', response.text) == ["dismiss", "ban"]


async def test_detail_marks_only_messages_sent_after_report(
    staff_client, factory, clock, target, reported_match, report
):
    await create_messages(factory, reported_match, sender=target, count=2)
    clock.advance_time(timedelta(minutes=1))
    await create_messages(factory, reported_match, sender=target)

    response = await staff_client.get(f"/console/reports/{report.id}")

    assert response.text.count("after the report") == 1


async def test_detail_shows_snapshot_beside_changed_profile(staff_client, factory, member, target):
    await factory.update_row(target, bio="Cheap tickets for sale")
    report = await create_report(factory, reporter=member, target=target)
    await factory.update_row(target, bio="I like tea")

    response = await staff_client.get(f"/console/reports/{report.id}")

    assert "Cheap tickets for sale" in response.text
    assert "I like tea" in response.text


async def test_detail_omits_chats_with_other_members(staff_client, factory, target, report):
    other_match = await factory.create_match(target, await factory.create_member())
    await create_messages(factory, other_match, sender=target)

    assert get_listed_sequences(await staff_client.get(f"/console/reports/{report.id}")) == []


@pytest.mark.parametrize(
    ("query", "expected_range"), [("", range(11, 61)), ("?through=10", range(1, 11))]
)
async def test_detail_pages_chat(
    staff_client, factory, target, reported_match, report, query, expected_range
):
    await create_messages(factory, reported_match, sender=target, count=60)

    response = await staff_client.get(f"/console/reports/{report.id}{query}")

    assert get_listed_sequences(response) == list(expected_range)


async def test_detail_orders_plan_within_chat(
    staff_client, factory, target, reported_match, report
):
    await create_messages(factory, reported_match, sender=target)
    await create_plan(factory, reported_match, target, after_sequence=1)
    await create_messages(factory, reported_match, sender=target)

    response = await staff_client.get(f"/console/reports/{report.id}")

    entries = re.findall(r"Message \d|Hachiko statue", response.text)
    assert entries == ["Message 1", "Hachiko statue", "Message 2"]


async def test_detail_attributes_messages_after_target_joins_again(
    staff_client, factory, target, reported_match, report
):
    await create_messages(factory, reported_match, sender=target)
    successor = await factory.create_member()
    await factory.update_row(target, successor_id=successor.id)
    await factory.update_row(report, target_id=successor.id)

    response = await staff_client.get(f"/console/reports/{report.id}")

    assert 'class="from-target"' in response.text


async def test_detail_links_related_reports(staff_client, factory, member, target, report):
    stranger = await factory.create_member()
    about_target = await create_report(factory, reporter=stranger, target=target)
    by_reporter = await create_report(factory, reporter=member, target=stranger)

    response = await staff_client.get(f"/console/reports/{report.id}")

    assert str(about_target.id) in response.text
    assert str(by_reporter.id) in response.text


@pytest.mark.parametrize(
    "path",
    [
        "/console/reports?state=actioned",
        "/console/reports/{report.id}",
        "/console/members",
        "/console/members/{report.target_id}",
        "/console/audit",
    ],
)
async def test_markup_is_shown_as_text(staff_client, client, factory, target, reported_match, path):
    await factory.update_row(target, first_name=MARKUP, bio=MARKUP)
    await create_messages(factory, reported_match, sender=target)
    await factory.update_row(await factory.fetch_one(select(Message)), body=MARKUP)
    await create_plan(factory, reported_match, target, place_name=MARKUP)
    await post_report(client, target, note=MARKUP)
    report = await factory.fetch_one(select(Report))
    await decide_report(staff_client, report, "suspend", note=MARKUP)

    response = await staff_client.get(path.format(report=report))

    assert "<b>" not in response.text
    assert MARKUP in html.unescape(response.text)


@pytest.mark.parametrize(
    "path",
    [
        "/console/reports",
        "/console/reports/{report.id}",
        "/console/members?query=amara",
        "/console/members/{report.target_id}",
        "/console/audit",
    ],
)
async def test_statement_count_does_not_grow(
    staff_client, factory, member, target, reported_match, report, record_statements, path
):
    with record_statements() as initial_statements:
        await staff_client.get(path.format(report=report))
    await create_messages(factory, reported_match, sender=target, count=5)
    for _ in range(3):
        stranger = await factory.create_member()
        await create_report(factory, reporter=member, target=stranger)
        other_report = await create_report(factory, reporter=stranger, target=target)
        await decide_report(staff_client, other_report, "warn")

    with record_statements() as statements:
        await staff_client.get(path.format(report=report))

    assert len(statements) == len(initial_statements)
