import pytest

from tests.accounts.newcomers import create_newcomer


@pytest.fixture
async def newcomer(factory, create_client):
    return await create_newcomer(factory, create_client)


@pytest.fixture
async def newcomers(factory, create_client):
    return [await create_newcomer(factory, create_client) for _ in range(8)]


@pytest.fixture
async def invite_code(client):
    """The invite code of `member`."""
    return (await client.get("/api/invite")).json()["code"]
