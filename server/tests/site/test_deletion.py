import pytest
from sqlalchemy import select

from ippuku.users.models import User, UserStatus
from tests.auth.email_sign_in import EMAIL, get_wrong_code, read_latest_code


async def request_code(client, email=EMAIL):
    return await client.post("/delete-account/code", data={"email": email})


async def submit_code(client, code):
    return await client.post("/delete-account", data={"email": EMAIL, "code": code})


@pytest.fixture
async def code(anonymous_client, smtp_sink):
    await request_code(anonymous_client, f" {EMAIL.upper()} ")
    return read_latest_code(smtp_sink)


@pytest.mark.parametrize("status", [UserStatus.ACTIVE, UserStatus.SUSPENDED, UserStatus.BANNED])
async def test_mailed_code_deletes_the_account(anonymous_client, code, factory, status):
    await factory.create_member(email=EMAIL, status=status)

    response = await submit_code(anonymous_client, code)

    assert "Your account is deleted" in response.text
    assert await factory.fetch_one(select(User.status)) == UserStatus.DELETED


async def test_only_accounts_with_the_address_are_deleted(anonymous_client, code, factory, member):
    await factory.create_member(email=EMAIL)
    await factory.create_member(email=EMAIL)

    await submit_code(anonymous_client, code)

    assert await factory.fetch_one(select(User.id).where(User.profile_complete)) == member.id


async def test_five_wrong_codes_keep_the_account(anonymous_client, code, factory):
    await factory.create_member(email=EMAIL)
    for _ in range(5):
        await submit_code(anonymous_client, get_wrong_code(code))

    response = await submit_code(anonymous_client, code)

    assert "That code is wrong or has expired" in response.text
    assert await factory.fetch_one(select(User.status)) == UserStatus.ACTIVE


async def test_code_step_does_not_reveal_an_account(anonymous_client, factory):
    unknown_response = await request_code(anonymous_client)
    await factory.create_member(email=EMAIL)

    known_response = await request_code(anonymous_client)

    assert known_response.text == unknown_response.text


async def test_verified_address_without_an_account_is_told(anonymous_client, code):
    response = await submit_code(anonymous_client, code)

    assert "No account uses that address" in response.text


async def test_invalid_email_is_kept_as_text_with_its_error(anonymous_client):
    response = await request_code(anonymous_client, "<b>mina")

    assert 'value="&lt;b&gt;mina"' in response.text
    assert "Enter an email address" in response.text


async def test_rate_limit_is_explained_beside_the_field(anonymous_client):
    responses = [await request_code(anonymous_client) for _ in range(6)]

    assert "Too many codes" in responses[-1].text
    assert "Retry-After" in responses[-1].headers
