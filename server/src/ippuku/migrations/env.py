from alembic import context
from sqlalchemy import NullPool, create_engine

from ippuku.core.database_url import parse_database_url
from ippuku.core.settings import DatabaseSettings
from ippuku.migrations.metadata import metadata

# The `alembic` command passes no attributes, and reads DATABASE_URL instead.
database_url = context.config.attributes.get("database_url") or parse_database_url(
    DatabaseSettings().database_url.get_secret_value()
)

with create_engine(database_url, poolclass=NullPool).begin() as connection:
    context.configure(connection=connection, target_metadata=metadata, compare_server_default=True)
    context.run_migrations()
