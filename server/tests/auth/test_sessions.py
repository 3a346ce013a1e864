from datetime import timedelta

import pytest

from ippuku.users.models import UserStatus


async def test_request_without_token_is_unauthenticated(anonymous_client):
    response = await anonymous_client.get("/api/me")

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")


async def test_token_identifies_its_member(client, member):
    response = await client.get("/api/me")

    assert response.json()["id"] == str(member.id)


async def test_token_expires_90_days_after_last_use(client, clock):
    clock.advance_time(timedelta(days=90))

    response = await client.get("/api/me")

    assert response.status_code == 401


async def test_use_extends_token_lifetime(client, clock):
    clock.advance_time(timedelta(days=89))
    await client.get("/api/me")
    clock.advance_time(timedelta(days=89))

    response = await client.get("/api/me")

    assert response.status_code == 200


@pytest.mark.parametrize("status", [UserStatus.SUSPENDED, UserStatus.BANNED, UserStatus.UNDERAGE])
async def test_sanction_applies_to_earlier_token(client, factory, member, status):
    await factory.update_row(member, status=status)

    response = await client.get("/api/me")

    assert (response.status_code, response.json()["code"]) == (403, f"account_{status}")
