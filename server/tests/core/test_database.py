from unittest.mock import AsyncMock

import pytest

from ippuku.core.database import open_transaction, run_after_commit


async def test_commit_runs_callback(app):
    callback = AsyncMock()

    async with open_transaction(app.state.session_factory) as session:
        run_after_commit(session, callback)

    callback.assert_awaited_once()


async def test_rollback_discards_callback(app):
    callback = AsyncMock()

    async def fail_transaction():
        async with open_transaction(app.state.session_factory) as session:
            run_after_commit(session, callback)
            raise ValueError("rollback")

    with pytest.raises(ValueError, match="rollback"):
        await fail_transaction()

    callback.assert_not_awaited()


async def test_failed_callback_does_not_skip_later_callbacks(app):
    callback = AsyncMock()

    async with open_transaction(app.state.session_factory) as session:
        run_after_commit(session, AsyncMock(side_effect=OSError))
        run_after_commit(session, callback)

    callback.assert_awaited_once()
