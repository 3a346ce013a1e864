"""Puts two transactions in a known order, for tests of races."""

import asyncio

from sqlalchemy import text

IS_LOCK_AWAITED = text(
    "SELECT EXISTS (SELECT FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid)))"
)


async def wait_until_blocked(session, task):
    """Return once `task` has finished or waits for a lock that `session` holds."""
    while not task.done() and not await session.scalar(IS_LOCK_AWAITED):
        await asyncio.wait([task], timeout=0.01)
