"""Runs Alembic from the installed package."""

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, NullPool, create_engine

from ippuku.locations.loader import load_locations


def create_alembic_config(database_url: URL) -> Config:
    # The URL is an attribute, not an option, because options interpolate a "%" in the password.
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "ippuku:migrations")
    return config


def migrate_database(database_url: URL) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
    with create_engine(database_url, poolclass=NullPool).begin() as connection:
        load_locations(connection)
