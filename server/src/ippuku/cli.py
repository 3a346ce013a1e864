"""The `ippuku` command."""

import sys
from typing import Annotated

import structlog
import typer
import uvicorn
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from ippuku.billing.commands import billing_commands
from ippuku.core.database import describe_connection_error, parse_database_url
from ippuku.core.logging import configure_logging
from ippuku.core.settings import DatabaseSettings, Settings, describe_settings_error
from ippuku.core.uvicorn_options import UVICORN_OPTIONS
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


def main() -> None:
    """Run the command, and report bad settings or an unavailable database in one line."""
    try:
        cli()
    except ValidationError as error:
        sys.exit(describe_settings_error(error))
    except OperationalError as error:
        sys.exit(describe_connection_error(error))
