import re
from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from ippuku.codes.models import Code
from ippuku.console.codes_form import ERROR_TEXTS
from ippuku.console.codes_router import PAGE_SIZE
from ippuku.moderation.models import AuditAction, AuditEntry
from tests.accounts.newcomers import create_newcomer
from tests.codes.factories import create_code


async def submit_code_form(staff_client, **values):
    defaults = {"issuer_name": "Uplight", "code": "up-light 10", "kind": "coupon", "matchas": "10"}
    return await staff_client.post_form("/console/codes/new", **defaults | values)


def find_listed_codes(page):
    return re.findall(r"<strong>(\w+)</strong>", page.text)


async def test_code_is_stored_normalised_and_expires_after_its_last_day(staff_client, factory):
    await submit_code_form(staff_client, last_date="2027-01-31")

    code = await factory.fetch_one(select(Code))

    assert (code.code, code.expires_at) == ("UPLIGHT10", datetime(2027, 1, 31, 15, tzinfo=UTC))


async def test_empty_code_is_generated(staff_client, factory):
    await submit_code_form(staff_client, code=" ", max_uses="", last_date="")

    assert len(await factory.fetch_one(select(Code.code))) == 8


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("issuer_name", " "),
        ("code", "no!"),
        ("matchas", "0"),
        ("max_uses", "many"),
        ("last_date", "2027-01-10"),
        ("last_date", "9999-12-31"),
    ],
)
async def test_invalid_value_shows_its_error(staff_client, field, value):
    response = await submit_code_form(staff_client, **{field: value})

    assert ERROR_TEXTS[field] in response.text


async def test_taken_code_keeps_the_typed_values(staff_client, factory):
    await create_code(factory, code="UPLIGHT10")

    response = await submit_code_form(staff_client)

    assert "That code is taken." in response.text
    assert 'value="up-light 10"' in response.text


async def test_creation_and_disabling_are_audited(staff_client, factory):
    await submit_code_form(staff_client)
    await staff_client.post_form("/console/codes/UPLIGHT10/disable")

    entries = await factory.fetch_all(select(AuditEntry).order_by(AuditEntry.id))

    assert [(entry.action, entry.subject_id) for entry in entries] == [
        (AuditAction.CREATE_CODE, "UPLIGHT10"),
        (AuditAction.DISABLE_CODE, "UPLIGHT10"),
    ]


async def test_invite_code_of_a_member_cannot_be_disabled(staff_client, factory, member):
    await create_code(factory, owner_id=member.id)

    response = await staff_client.post_form("/console/codes/MATCHA5/disable")

    assert response.status_code == 409


async def test_list_shows_entered_and_claimed_counts(staff_client, factory, create_client):
    await create_code(factory, max_uses=50)
    for _ in range(2):
        newcomer = await create_newcomer(factory, create_client)
        await newcomer.complete_profile(code="MATCHA5")
    await newcomer.client.post("/api/coupons/claim", json={"code": "MATCHA5"})

    page = await staff_client.get("/console/codes")

    assert re.search(r"2 of 50</td>\s*<td[^>]*>1</td>", page.text)


async def test_list_shows_last_day_as_entered(staff_client):
    await submit_code_form(staff_client, last_date="2027-01-31")

    assert "31 Jan 2027" in (await staff_client.get("/console/codes")).text


async def test_pages_list_each_code_once(staff_client, factory):
    expected_codes = [f"CODE{index:02}" for index in range(PAGE_SIZE + 1, 0, -1)]
    for code in expected_codes:
        await create_code(factory, code=code)

    first_page = await staff_client.get("/console/codes")
    next_query = re.search(r'href="(\?after=\w+)"', first_page.text)[1]
    second_page = await staff_client.get(f"/console/codes{next_query}")

    assert find_listed_codes(first_page) + find_listed_codes(second_page) == expected_codes


async def test_list_statement_count_does_not_grow(staff_client, factory, record_statements):
    with record_statements() as expected_statements:
        await staff_client.get("/console/codes")
    for index in range(5):
        await create_code(factory, code=f"CODE{index}")

    with record_statements() as statements:
        await staff_client.get("/console/codes")

    assert len(statements) == len(expected_statements)
