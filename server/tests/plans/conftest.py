import pytest

from ippuku.plans.models import PlanState
from tests.plans.factories import create_plan


@pytest.fixture
async def invitee(factory):
    return await factory.create_member(first_name="Amara", station_id="tokyo-ikebukuro")


@pytest.fixture
async def invitee_client(create_client, invitee):
    return await create_client(invitee)


@pytest.fixture
async def match(factory, member, invitee):
    return await factory.create_match(member, invitee)


@pytest.fixture
async def proposed_plan(factory, match, member):
    """A plan that `member` proposed for noon on Tuesday 12 January."""
    return await create_plan(factory, match, member)


@pytest.fixture
async def accepted_plan(factory, match, member):
    return await create_plan(factory, match, member, state=PlanState.ACCEPTED)
