"""Creates and drops databases on the PostgreSQL server at DATABASE_URL."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import URL, Connection, NullPool, create_engine, delete, select, text

from ippuku.core.database_url import parse_database_url
from ippuku.locations.loader import load_locations
from ippuku.locations.models import Place
from ippuku.locations.place_editing import STAFF_SOURCE
from ippuku.migrations.metadata import metadata
from ippuku.moderation.models import AuditEntry

DEFAULT_DATABASE_URL = "postgresql://localhost/ippuku_dev"
DELETE_STATEMENTS = "; ".join(
    f"DELETE FROM {table.name}"
    for table in reversed(metadata.sorted_tables)
    if table.name not in {"audit_entries", "stations", "places"}
)


def get_development_database_url() -> URL:
    return parse_database_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))


def connect_to_server(url: URL) -> Connection:
    engine = create_engine(
        url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    return engine.connect()


def create_database_if_missing(url: URL) -> None:
    with connect_to_server(url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": url.database}):
            name = connection.dialect.identifier_preparer.quote(str(url.database))
            connection.exec_driver_sql(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0")


def terminate_connections(url: URL) -> None:
    query = text(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        " WHERE datname = :name AND usename = current_user"
    )
    with connect_to_server(url) as connection:
        connection.execute(query, {"name": url.database})


@contextmanager
def create_temporary_database() -> Iterator[URL]:
    url = get_development_database_url().set(database=f"ippuku_test_{secrets.token_hex(6)}")
    create_database_if_missing(url)
    try:
        yield url
    finally:
        # DROP DATABASE WITH (FORCE) fails for a non-superuser while autovacuum is connected.
        terminate_connections(url)
        with connect_to_server(url) as connection:
            connection.exec_driver_sql(f"DROP DATABASE {url.database}")


def disable_synchronous_commit(url: URL) -> None:
    """Let commits return before they reach the disk. For tests, but not for the benchmark."""
    with connect_to_server(url) as connection:
        connection.exec_driver_sql(f"ALTER DATABASE {url.database} SET synchronous_commit = off")


def delete_member_data(connection: Connection) -> None:
    """Empty every table except `stations` and `places`, and undo staff's changes to places."""
    # TRUNCATE writes new files and is much slower than DELETE, which the audit log rejects.
    if connection.scalar(select(AuditEntry.id).limit(1)) is not None:
        connection.execute(text("TRUNCATE audit_entries"))
    connection.exec_driver_sql(DELETE_STATEMENTS)
    edited_sources = connection.scalars(
        delete(Place).where(Place.edited_at.is_not(None)).returning(Place.source)
    )
    if set(edited_sources) - {STAFF_SOURCE}:
        load_locations(connection)
