"""The `ippuku` command."""

import asyncio
import sys
from typing import Annotated

import structlog
import typer
import uvicorn
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from ippuku.billing.commands import billing_commands
from ippuku.cleanup import delete_expired_data
from ippuku.core.database import (
    describe_database_error,
    open_command_transaction,
)
from ippuku.core.database_url import parse_database_url
from ippuku.core.logging import configure_logging
from ippuku.core.settings import DatabaseSettings, Settings, describe_settings_error
from ippuku.core.uvicorn_options import UVICORN_OPTIONS
from ippuku.main import create_production_adapters
from ippuku.migrations.runner import migrate_database
from ippuku.moderation.commands import staff_commands

cli = typer.Typer(
    help="Operate the Ippuku server.", no_args_is_help=True, pretty_exceptions_enable=False
)
cli.add_typer(staff_commands, name="staff")
cli.add_typer(billing_commands, name="billing")


@cli.command("migrate")
def run_migrations() -> None:
    """Upgrade the database schema, then load the bundled stations and places."""
    migrate_database(parse_database_url(DatabaseSettings().database_url.get_secret_value()))


@cli.command("serve")
def run_server(
    host: Annotated[str, typer.Option(help="Address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="More than 1 needs REDIS_URL.")] = 1,
) -> None:
    """Serve the API, sockets, console and public pages until SIGTERM or SIGINT."""
    settings = Settings()
    if workers > 1 and settings.redis_url is None:
        sys.exit(f"--workers={workers} needs REDIS_URL, through which the processes share sockets")
    # Checked here as well as in each worker, so that a bad Apple or store setting is one line.
    create_production_adapters(settings)
    configure_logging()
    structlog.get_logger().info("server_starting", host=host, port=port, workers=workers)
    uvicorn.run(
        "ippuku.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        **UVICORN_OPTIONS,
    )


@cli.command("cleanup")
def run_cleanup() -> None:
    """Delete expired codes, sessions and orphaned photos, and retry Apple token revocations."""
    settings = Settings()

    async def run_transaction() -> dict[str, int]:
        async with open_command_transaction(settings) as session:
            return await delete_expired_data(session, adapters=create_production_adapters(settings))

    for kind, count in asyncio.run(run_transaction()).items():
        typer.echo(f"{kind}: {count}")


def main() -> None:
    """Run the command, and report bad settings or an unavailable database in one line."""
    try:
        cli()
    except ValidationError as error:
        sys.exit(describe_settings_error(error))
    except DBAPIError as error:
        sys.exit(describe_database_error(error))
