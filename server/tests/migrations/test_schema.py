from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from ippuku.migrations.metadata import metadata


def test_migrations_produce_the_schema_of_the_models(migrated_engine):
    with migrated_engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, metadata) == []
