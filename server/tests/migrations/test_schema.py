from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import Enum, inspect

from ippuku.migrations.metadata import metadata


def test_migrations_produce_the_schema_of_the_models(migrated_engine):
    with migrated_engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, metadata) == []


def test_migrations_produce_the_enum_values_of_the_models(migrated_engine):
    """Alembic's comparison ignores enum values."""
    stored_values = {
        enum["name"]: set(enum["labels"]) for enum in inspect(migrated_engine).get_enums()
    }

    model_values = {
        column.type.name: set(column.type.enums)
        for table in metadata.sorted_tables
        for column in table.columns
        if isinstance(column.type, Enum)
    }

    assert model_values == stored_values
