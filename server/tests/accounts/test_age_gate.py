import asyncio

import pytest
from sqlalchemy import select

from ippuku.users.models import User

# The test clock stands at 11 January 2027 in Japan.
EIGHTEEN_TODAY = "2009-01-11"
EIGHTEEN_TOMORROW = "2009-01-12"


@pytest.fixture
async def client(create_client, factory):
    return await create_client(await factory.create_user())


async def submit_birth_date(client, birth_date):
    return await client.put("/api/me/birth-date", json={"birthDate": birth_date})


async def test_eighteenth_birthday_is_old_enough(client):
    response = await submit_birth_date(client, EIGHTEEN_TODAY)

    assert response.json()["birthDate"] == EIGHTEEN_TODAY


async def test_day_before_eighteenth_birthday_is_refused(client):
    response = await submit_birth_date(client, EIGHTEEN_TOMORROW)

    assert (response.status_code, response.json()["code"]) == (403, "account_underage")


async def test_age_follows_the_date_in_japan(client, clock):
    clock.set_time(clock.get_time().replace(hour=15))

    response = await submit_birth_date(client, EIGHTEEN_TOMORROW)

    assert response.status_code == 200


async def test_underage_account_cannot_try_another_date(client):
    await submit_birth_date(client, EIGHTEEN_TOMORROW)

    response = await submit_birth_date(client, "1990-01-01")

    assert response.json()["code"] == "account_underage"


async def test_underage_birth_date_is_not_stored(client, factory):
    await submit_birth_date(client, EIGHTEEN_TOMORROW)

    assert await factory.fetch_one(select(User.birth_date)) is None


async def test_birth_date_cannot_be_changed(client):
    await submit_birth_date(client, "1990-01-01")

    response = await submit_birth_date(client, "1995-01-01")

    assert (response.status_code, response.json()["code"]) == (409, "birth_date_locked")


async def test_only_one_of_two_concurrent_dates_is_stored(client):
    responses = await asyncio.gather(
        submit_birth_date(client, "1990-01-01"), submit_birth_date(client, "1995-01-01")
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_repeating_the_same_date_succeeds(client):
    await submit_birth_date(client, "1990-01-01")

    response = await submit_birth_date(client, "1990-01-01")

    assert response.status_code == 200


@pytest.mark.parametrize("birth_date", ["2027-01-12", "1890-01-01", "2001-02-29"])
async def test_impossible_date_is_a_field_error(client, birth_date):
    response = await submit_birth_date(client, birth_date)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["birthDate"])
