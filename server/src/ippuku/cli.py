"""The `ippuku` command."""

import typer

from ippuku.billing.commands import billing_commands
from ippuku.core.database import parse_database_url
from ippuku.core.settings import DatabaseSettings
from ippuku.migrations.runner import migrate_database
from ippuku.moderation.commands import staff_commands

cli = typer.Typer(help="Operate the Ippuku server.", no_args_is_help=True)
cli.add_typer(staff_commands, name="staff")
cli.add_typer(billing_commands, name="billing")


@cli.command("migrate")
def run_migrations() -> None:
    """Upgrade the database schema, then load the bundled stations and places."""
    migrate_database(parse_database_url(DatabaseSettings().database_url.get_secret_value()))
