import pytest


@pytest.fixture
async def target(factory):
    return await factory.create_member(first_name="Amara")


@pytest.fixture
async def target_client(create_client, target):
    return await create_client(target)
