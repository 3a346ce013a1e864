import pytest

from tests.accounts.established_member import create_established_member


@pytest.fixture
async def account(create_client, factory, smtp_sink):
    client = await create_client()
    return await create_established_member(client, factory=factory, smtp_sink=smtp_sink)
