import pytest


@pytest.fixture
async def target(factory):
    return await factory.create_member(first_name="Amara", bio="Here for the record shops")


@pytest.fixture
async def target_client(create_client, target):
    return await create_client(target)


@pytest.fixture
async def match(factory, member, target):
    return await factory.create_match(member, target)
