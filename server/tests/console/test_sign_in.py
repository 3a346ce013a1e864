from datetime import timedelta

import pytest

from ippuku.console.dependencies import SESSION_COOKIE
from ippuku.moderation.staff import remove_staff_member
from tests.auth.email_sign_in import get_wrong_code, read_latest_code, request_code
from tests.safety.factories import reload_row


async def request_staff_code(client, smtp_sink, email):
    await client.post("/console/sign-in", data={"email": email})
    return read_latest_code(smtp_sink, email)


async def submit_staff_code(client, email, code):
    return await client.post("/console/sign-in/code", data={"email": email, "code": code})


async def is_signed_in(client):
    return (await client.get("/console/reports")).status_code == 200


async def test_code_signs_staff_in(anonymous_client, smtp_sink, staff):
    code = await request_staff_code(anonymous_client, smtp_sink, staff.email)

    await submit_staff_code(anonymous_client, staff.email, code)

    assert await is_signed_in(anonymous_client)


async def test_session_cookie_is_restricted(anonymous_client, smtp_sink, staff):
    code = await request_staff_code(anonymous_client, smtp_sink, staff.email)

    response = await submit_staff_code(anonymous_client, staff.email, code)

    attributes = set(response.headers["Set-Cookie"].split("; ")[1:])
    assert attributes == {"HttpOnly", "Path=/console", "SameSite=lax", "Secure"}


async def test_address_outside_staff_list_gets_no_session(anonymous_client, smtp_sink):
    code = await request_staff_code(anonymous_client, smtp_sink, "visitor@example.com")

    await submit_staff_code(anonymous_client, "visitor@example.com", code)

    assert not await is_signed_in(anonymous_client)


async def test_member_code_does_not_sign_staff_in(anonymous_client, smtp_sink, staff):
    await request_code(anonymous_client, staff.email)

    await submit_staff_code(anonymous_client, staff.email, read_latest_code(smtp_sink, staff.email))

    assert not await is_signed_in(anonymous_client)


async def test_right_code_is_refused_after_five_wrong_ones(anonymous_client, smtp_sink, staff):
    code = await request_staff_code(anonymous_client, smtp_sink, staff.email)
    for _ in range(5):
        await submit_staff_code(anonymous_client, staff.email, get_wrong_code(code))

    response = await submit_staff_code(anonymous_client, staff.email, code)

    assert "wrong or has expired" in response.text


async def test_invalid_email_stays_in_form(anonymous_client):
    response = await anonymous_client.post("/console/sign-in", data={"email": "mika.example"})

    assert response.status_code == 422
    assert 'value="mika.example"' in response.text


async def test_cross_site_sign_in_is_refused(anonymous_client, staff):
    response = await anonymous_client.post(
        "/console/sign-in", data={"email": staff.email}, headers={"Sec-Fetch-Site": "cross-site"}
    )

    assert response.status_code == 400


async def test_sign_out_revokes_session(staff_client):
    token = staff_client.cookies[SESSION_COOKIE]

    await staff_client.post_form("/console/sign-out")

    staff_client.cookies.set(SESSION_COOKIE, token)
    assert not await is_signed_in(staff_client)


async def test_session_expires(staff_client, clock):
    clock.advance_time(timedelta(hours=12))

    assert not await is_signed_in(staff_client)


async def test_removal_ends_session(staff_client, factory, clock, staff):
    async with factory.session_factory.begin() as session:
        await remove_staff_member(session, email=staff.email, now=clock.get_time())

    assert not await is_signed_in(staff_client)


@pytest.mark.parametrize("csrf_token", ["", "0" * 64, "抹茶"])
async def test_wrong_csrf_token_changes_nothing(staff_client, factory, report, csrf_token):
    response = await staff_client.post_form(
        f"/console/reports/{report.id}", decision="ban", note="Spam", csrf_token=csrf_token
    )

    assert response.json()["code"] == "invalid_csrf_token"
    assert (await reload_row(factory, report)).state == "open"


async def test_csrf_token_belongs_to_one_session(staff_client, other_staff_client):
    staff_client.cookies.set(SESSION_COOKIE, other_staff_client.cookies[SESSION_COOKIE])

    response = await staff_client.post_form("/console/sign-out")

    assert response.status_code == 400
