import pytest

from tests.console.staff import create_staff, sign_in_staff


@pytest.fixture
async def staff(factory):
    return await create_staff(factory)


@pytest.fixture
async def staff_client(create_client, factory, settings, staff):
    """A client that is signed in as `staff`. Its `post_form` adds the CSRF token."""
    return await sign_in_staff(
        await create_client(), factory=factory, settings=settings, staff=staff
    )
