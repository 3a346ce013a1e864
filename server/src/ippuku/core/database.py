"""The engine, and one transaction for each request, socket event or command."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from typing import Annotated

import structlog
from fastapi import Depends, Request
from sqlalchemy import AdaptedConnection, event
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

from ippuku.core.database_url import parse_database_url
from ippuku.core.settings import DatabaseSettings

SessionFactory = async_sessionmaker[AsyncSession]
AfterCommitCallback = Callable[[], Awaitable[object]]

AFTER_COMMIT_KEY = "after_commit_callbacks"
PREPARED_STATEMENT_COUNT = 500

logger = structlog.get_logger()


def describe_database_error(error: DBAPIError) -> str:
    reason = str(error.orig).splitlines()[0]
    return f"Cannot use PostgreSQL at DATABASE_URL: {reason}"


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    statement_timeout_ms = round(settings.database_statement_timeout_seconds * 1000)
    session_options = [
        f"statement_timeout={statement_timeout_ms}",
        "timezone=UTC",
        "jit=off",
        # The default of 4 suits spinning disks, and makes the match list a sequential scan.
        "random_page_cost=1.1",
    ]
    engine = create_async_engine(
        parse_database_url(settings.database_url.get_secret_value()),
        pool_size=settings.database_pool_size,
        pool_timeout=settings.database_pool_timeout_seconds,
        # After a database restart, a request gets a new connection instead of an error.
        pool_pre_ping=True,
        # Bound parameters hold personal data, which must stay out of logged exceptions.
        hide_parameters=True,
        connect_args={
            "connect_timeout": 5,
            "options": " ".join(f"-c {option}" for option in session_options),
        },
    )
    event.listen(engine.sync_engine, "connect", enlarge_statement_cache)
    return engine


def enlarge_statement_cache(connection: AdaptedConnection, _record: object) -> None:
    """psycopg keeps 100 prepared statements by default, which is fewer than the server has."""
    connection.driver_connection.prepared_max = PREPARED_STATEMENT_COUNT


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


def run_after_commit(session: AsyncSession, callback: AfterCommitCallback) -> None:
    """Schedule `callback` for after the commit of `open_transaction`. A rollback discards it."""
    session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


@asynccontextmanager
async def open_transaction(session_factory: SessionFactory) -> AsyncIterator[AsyncSession]:
    """Commit on success, roll back on an exception, then run the after-commit callbacks."""
    async with session_factory.begin() as session:
        yield session
    for callback in session.info.pop(AFTER_COMMIT_KEY, []):
        try:
            await callback()
        except Exception:
            # The change is committed, so the caller must still receive a success response.
            logger.exception("after_commit_callback_failed")


@asynccontextmanager
async def open_command_transaction(settings: DatabaseSettings) -> AsyncIterator[AsyncSession]:
    """Open one transaction on a temporary engine, for code that runs outside the server."""
    engine = create_database_engine(settings)
    try:
        async with open_transaction(create_session_factory(engine)) as session:
            yield session
    finally:
        await engine.dispose()


async def get_session(request: Request) -> AsyncIterator[AsyncSession]:
    async with open_transaction(request.app.state.session_factory) as session:
        yield session


# The function scope commits before the response is sent.
SessionDep = Annotated[AsyncSession, Depends(get_session, scope="function")]
