"""A value in every column of a released revision survives the upgrade to the last revision."""

from datetime import UTC, date, datetime, timedelta
from uuid import UUID

import pytest
from alembic import command
from sqlalchemy import Enum, MetaData, NullPool, create_engine, select
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Session

from dev.databases import create_temporary_database
from ippuku.core.models import Base
from ippuku.migrations.runner import create_alembic_config

# Add the last revision of each release.
RELEASED_REVISIONS = ["0002"]
VALUES_BY_TYPE = {
    bool: True,
    int: 1,
    float: 35.5,
    date: date(2027, 1, 11),
    datetime: datetime(2027, 1, 11, 3, tzinfo=UTC),
    timedelta: timedelta(days=1),
}


def build_value(column, row_index):
    if isinstance(column.type, Enum):
        return column.type.enums[0]
    if isinstance(column.type, ARRAY | JSONB):
        return []
    unique_values = {
        UUID: UUID(int=row_index + 1),
        str: f"抹茶 {row_index}",
        bytes: bytes([row_index]),
    }
    return (VALUES_BY_TYPE | unique_values)[column.type.python_type]


def build_row(table, row_index):
    """Fill every column. A row's first two references to `users` go to different members."""
    row = {}
    user_reference_count = 0
    for column in table.columns:
        if column.computed:
            continue
        referenced_tables = {key.column.table.name for key in column.foreign_keys}
        if "users" in referenced_tables:
            row[column.name] = build_value(column, user_reference_count % 2)
            user_reference_count += 1
        else:
            row[column.name] = build_value(column, 0 if referenced_tables else row_index)
    return row


@pytest.fixture(params=RELEASED_REVISIONS)
def engine(request):
    with create_temporary_database() as url:
        command.upgrade(create_alembic_config(url), request.param)
        yield create_engine(url, poolclass=NullPool)


@pytest.fixture
def inserted_rows(engine):
    """Rows for every table of the released revision, by table name."""
    released_metadata = MetaData()
    released_metadata.reflect(engine, only=lambda name, _: name != "alembic_version")
    rows_by_table = {}
    with engine.begin() as connection:
        for table in released_metadata.sorted_tables:
            row_count = 2 if table.name == "users" else 1
            rows_by_table[table.name] = [build_row(table, index) for index in range(row_count)]
            connection.execute(table.insert(), rows_by_table[table.name])
    return rows_by_table


def test_rows_of_released_revision_are_read_whole_at_last_revision(engine, inserted_rows):
    command.upgrade(create_alembic_config(engine.url), "head")

    mappers_by_table = {mapper.local_table.name: mapper for mapper in Base.registry.mappers}
    with Session(engine) as session:
        for table_name, expected_rows in inserted_rows.items():
            mapper = mappers_by_table[table_name]
            instances = session.scalars(select(mapper).order_by(*mapper.primary_key))
            rows = [{name: getattr(item, name) for name in expected_rows[0]} for item in instances]
            assert rows == expected_rows
