"""A person deletes an Apple or email account, and joins by the other method with its address."""

from functools import partial

import pytest
from sqlalchemy import func, select

from ippuku.users.models import User, UserStatus
from tests.accounts.established_member import complete_setup
from tests.auth.apple_sign_in import sign_in_with_apple
from tests.auth.email_sign_in import EMAIL, sign_in


@pytest.fixture(params=[("apple", "email"), ("email", "apple")], ids="-then-".join)
def sign_in_functions(request, anonymous_client, apple, smtp_sink):
    """Return the functions that sign in to the first account and to the second."""
    functions = {
        "apple": partial(sign_in_with_apple, anonymous_client, apple, email=EMAIL),
        "email": partial(sign_in, anonymous_client, smtp_sink),
    }
    return [functions[name] for name in request.param]


@pytest.fixture
async def first_user(factory, sign_in_functions):
    await sign_in_functions[0]()
    return await factory.fetch_one(select(User))


@pytest.fixture
def rejoin(anonymous_client, sign_in_functions):
    async def delete_and_sign_in():
        await anonymous_client.delete("/api/me")
        return await sign_in_functions[1]()

    return delete_and_sign_in


@pytest.mark.parametrize("status", [UserStatus.SUSPENDED, UserStatus.BANNED, UserStatus.UNDERAGE])
async def test_sanction_still_applies(factory, first_user, rejoin, status):
    await factory.update_row(first_user, status=status)

    response = await rejoin()

    assert (response.status_code, response.json()["code"]) == (403, f"account_{status}")


async def test_refusal_creates_no_account(factory, first_user, rejoin):
    await factory.update_row(first_user, status=UserStatus.BANNED)

    await rejoin()

    assert await factory.fetch_one(select(func.count(User.id))) == 1


async def test_ban_applies_without_a_deletion(factory, first_user, sign_in_functions):
    await factory.update_row(first_user, status=UserStatus.BANNED)

    response = await sign_in_functions[1]()

    assert response.json()["code"] == "account_banned"


async def test_reinstatement_ends_the_refusal(factory, first_user, rejoin, sign_in_functions):
    await factory.update_row(first_user, status=UserStatus.BANNED)
    await rejoin()
    await factory.update_row(first_user, retained_status=UserStatus.ACTIVE)

    response = await sign_in_functions[1]()

    assert response.status_code == 200


async def test_block_still_applies(anonymous_client, factory, first_user, rejoin):
    blocker = await factory.create_member()
    await factory.create_block(blocker=blocker, blocked=first_user)
    await rejoin()
    (await complete_setup(anonymous_client)).raise_for_status()

    response = await anonymous_client.get(f"/api/profiles/{blocker.id}")

    assert response.status_code == 404
