import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from ippuku.auth.models import EmailCode
from ippuku.users.models import User, UserStatus
from tests.auth.email_sign_in import (
    EMAIL,
    get_wrong_code,
    read_latest_code,
    request_code,
    sign_in,
    submit_code,
)


@pytest.fixture
async def code(anonymous_client, smtp_sink):
    await request_code(anonymous_client)
    return read_latest_code(smtp_sink)


async def test_mailed_code_starts_a_session(anonymous_client, smtp_sink):
    await sign_in(anonymous_client, smtp_sink)

    response = await anonymous_client.get("/api/me")

    assert (response.json()["email"], response.json()["birthDate"]) == (EMAIL, None)


async def test_second_sign_in_returns_the_same_account(anonymous_client, smtp_sink):
    first_response = await sign_in(anonymous_client, smtp_sink)

    second_response = await sign_in(anonymous_client, smtp_sink)

    assert second_response.json()["me"]["id"] == first_response.json()["me"]["id"]


async def test_sign_in_records_that_the_tutorial_was_seen(anonymous_client, factory, code):
    await submit_code(anonymous_client, code, tutorialSeen=True)

    assert await factory.fetch_one(select(User.tutorial_seen))


@pytest.mark.parametrize("email", [" Mina@Example.COM ", "ｍｉｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ"])
async def test_email_ignores_case_spaces_and_full_width_forms(anonymous_client, code, email):
    response = await submit_code(anonymous_client, code, email)

    assert response.json()["me"]["email"] == EMAIL


async def test_code_ignores_separators_and_full_width_digits(anonymous_client, code):
    full_width_code = code.translate(str.maketrans("0123456789", "０１２３４５６７８９"))

    response = await submit_code(anonymous_client, f" {full_width_code[:3]} -{code[3:]}\n")

    assert response.status_code == 200


@pytest.mark.parametrize("email", ["", "mina", "mina@example.com\r\nBcc: a@example.com", "\x00"])
async def test_invalid_email_is_refused_by_field(anonymous_client, email):
    response = await request_code(anonymous_client, email)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["email"])


async def test_wrong_code_is_refused(anonymous_client, code):
    response = await submit_code(anonymous_client, get_wrong_code(code))

    assert (response.status_code, response.json()["code"]) == (400, "invalid_email_code")


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 400)])
async def test_right_code_is_refused_after_five_wrong_codes(
    anonymous_client, code, wrong_count, expected_status
):
    for _ in range(wrong_count):
        await submit_code(anonymous_client, get_wrong_code(code))

    response = await submit_code(anonymous_client, code)

    assert response.status_code == expected_status


async def test_concurrent_guesses_count_at_most_five_attempts(anonymous_client, factory, code):
    await asyncio.gather(*[submit_code(anonymous_client, get_wrong_code(code)) for _ in range(12)])

    assert await factory.fetch_one(select(EmailCode.attempt_count)) == 5


async def test_code_is_single_use_under_concurrency(anonymous_client, code):
    responses = await asyncio.gather(*[submit_code(anonymous_client, code) for _ in range(4)])

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 200), (600, 400)])
async def test_code_expires_after_ten_minutes(
    anonymous_client, clock, code, elapsed_seconds, expected_status
):
    clock.advance_time(timedelta(seconds=elapsed_seconds))

    response = await submit_code(anonymous_client, code)

    assert response.status_code == expected_status


async def test_new_code_works_after_the_attempts_are_used_up(anonymous_client, smtp_sink, code):
    for _ in range(5):
        await submit_code(anonymous_client, get_wrong_code(code))

    response = await sign_in(anonymous_client, smtp_sink)

    assert response.status_code == 200


async def test_code_does_not_work_for_another_email(anonymous_client, code):
    response = await submit_code(anonymous_client, code, "other@example.com")

    assert response.status_code == 400


async def test_deletion_code_does_not_sign_in(anonymous_client, smtp_sink):
    await anonymous_client.post("/delete-account/code", data={"email": EMAIL})

    response = await submit_code(anonymous_client, read_latest_code(smtp_sink))

    assert response.status_code == 400


async def test_code_request_does_not_reveal_an_account(anonymous_client, member):
    known_response = await request_code(anonymous_client, member.email)
    unknown_response = await request_code(anonymous_client)

    assert (known_response.status_code, unknown_response.status_code) == (204, 204)


async def test_sixth_code_in_an_hour_for_one_email_is_refused(anonymous_client, smtp_sink):
    for _ in range(5):
        await request_code(anonymous_client)

    response = await request_code(anonymous_client, EMAIL.upper())

    assert (response.status_code, len(smtp_sink.mails)) == (429, 5)


async def test_101st_code_in_an_hour_from_one_address_is_refused(anonymous_client, smtp_sink):
    for index in range(100):
        await request_code(anonymous_client, f"guest{index}@example.com")

    response = await request_code(anonymous_client)

    assert (response.status_code, len(smtp_sink.mails)) == (429, 100)


async def test_smtp_outage_is_reported(anonymous_client, settings, unused_tcp_port):
    settings.smtp_port = unused_tcp_port

    response = await request_code(anonymous_client)

    assert response.status_code == 503


@pytest.mark.parametrize("status", [UserStatus.SUSPENDED, UserStatus.BANNED, UserStatus.UNDERAGE])
async def test_sanctioned_account_gets_no_session(anonymous_client, factory, smtp_sink, status):
    await sign_in(anonymous_client, smtp_sink)
    await factory.update_row(await factory.fetch_one(select(User)), status=status)

    response = await sign_in(anonymous_client, smtp_sink)

    assert (response.status_code, response.json()["code"]) == (403, f"account_{status}")
