from datetime import timedelta

import pytest
from sqlalchemy import select

from ippuku.auth.models import UserSession
from ippuku.cleanup import delete_expired_data
from ippuku.core.database import open_transaction
from ippuku.moderation.models import StaffSession
from ippuku.moderation.staff import STAFF_SESSION_LIFETIME, add_staff_member, create_staff_session


@pytest.fixture
def run_cleanup(app, adapters):
    async def run():
        async with open_transaction(app.state.session_factory) as session:
            return await delete_expired_data(session, adapters=adapters)

    return run


@pytest.mark.parametrize(
    ("age", "expected_count"),
    [(STAFF_SESSION_LIFETIME - timedelta(seconds=1), 1), (STAFF_SESSION_LIFETIME, 0)],
)
async def test_staff_session_is_kept_until_expiry(factory, clock, run_cleanup, age, expected_count):
    async with factory.session_factory.begin() as session:
        staff = await add_staff_member(session, email="staff@example.com", now=clock.get_time())
        create_staff_session(session, staff_id=staff.id, now=clock.get_time())
    clock.advance_time(age)

    await run_cleanup()

    assert len(await factory.fetch_all(select(StaffSession))) == expected_count


async def test_expired_member_session_is_deleted(factory, member, clock, run_cleanup):
    await factory.create_token(member)
    clock.advance_time(timedelta(days=91))

    await run_cleanup()

    assert await factory.fetch_all(select(UserSession)) == []


async def test_push_token_of_expired_session_is_unregistered(
    client, clock, push_sender, run_cleanup
):
    (await client.put("/api/auth/push-token", json={"token": "phone-token"})).raise_for_status()
    clock.advance_time(timedelta(days=91))

    await run_cleanup()

    assert push_sender.user_ids_by_token == {}


async def test_photo_outside_any_profile_is_deleted(factory, member, clock, run_cleanup):
    await factory.update_row(member, photos=[])
    clock.advance_time(timedelta(days=8))

    counts = await run_cleanup()

    assert counts["orphaned photos"] == 1
