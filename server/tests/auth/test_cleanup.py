from datetime import timedelta

import pytest

from ippuku.auth.cleanup import delete_expired_credentials
from tests.auth.email_sign_in import request_code


@pytest.mark.parametrize(
    ("elapsed_time", "expected_count"),
    [(timedelta(minutes=9), 0), (timedelta(minutes=10), 2), (timedelta(days=90), 3)],
)
async def test_cleanup_deletes_only_expired_codes_nonces_and_sessions(
    client, clock, factory, elapsed_time, expected_count
):
    await request_code(client)
    await client.post("/api/auth/apple/nonce")

    async with factory.session_factory.begin() as session:
        count = await delete_expired_credentials(
            session, push_sender=None, now=clock.get_time() + elapsed_time
        )

    assert count == expected_count
