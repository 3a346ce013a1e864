import pytest

from tests.console.staff import create_staff, sign_in_staff
from tests.safety.factories import create_report


@pytest.fixture
async def staff(factory):
    return await create_staff(factory)


@pytest.fixture
async def staff_client(create_client, factory, settings, staff):
    """A client that is signed in as `staff`. Its `post_form` adds the CSRF token."""
    return await sign_in_staff(
        await create_client(), factory=factory, settings=settings, staff=staff
    )


@pytest.fixture
async def other_staff_client(create_client, factory, settings):
    other_staff = await create_staff(factory, "ren@ippuku.example")
    return await sign_in_staff(
        await create_client(), factory=factory, settings=settings, staff=other_staff
    )


@pytest.fixture
async def target(factory):
    return await factory.create_member(first_name="Amara")


@pytest.fixture
async def reported_match(factory, member, target):
    return await factory.create_match(member, target)


@pytest.fixture
async def report(factory, member, target, reported_match):
    """An open spam report by `member` about `target`."""
    return await create_report(factory, reporter=member, target=target, match_id=reported_match.id)
