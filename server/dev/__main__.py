"""The development server, which `npm run dev` starts beside Expo."""

import asyncio
import logging
import socket
import sys
from pathlib import Path

import psutil
import typer
import uvicorn
from fastapi import FastAPI
from sqlalchemy import URL, select
from sqlalchemy.exc import DBAPIError

from dev.application import open_development_app
from dev.databases import create_database_if_missing, get_development_database_url
from dev.logins import STAFF_EMAIL
from dev.seed.context import SeedContext
from dev.seed.demo import seed_demo_data
from ippuku.core.database import describe_database_error, open_transaction
from ippuku.core.logging import configure_logging
from ippuku.core.uvicorn_options import UVICORN_OPTIONS
from ippuku.migrations.runner import migrate_database
from ippuku.notifications.notifier import Notifier
from ippuku.users.models import User

PHOTO_ROOT_DIRECTORY = Path(__file__).parents[1] / "var" / "photos"


def list_hosts(listening_host: str) -> list[str]:
    """Return the names by which a phone or browser can reach `listening_host`, a phone's first."""
    if listening_host != "0.0.0.0":
        return [listening_host, "localhost"]
    network_addresses = [
        address.address
        for addresses in psutil.net_if_addrs().values()
        for address in addresses
        if address.family == socket.AF_INET and not address.address.startswith("127.")
    ]
    return [*network_addresses, "localhost", "127.0.0.1"]


async def seed_if_empty(app: FastAPI) -> None:
    state = app.state
    async with open_transaction(state.session_factory) as session:
        if not await session.scalar(select(User.id).limit(1)):
            notifier = Notifier(session, state.notification_channels)
            now = state.clock.get_time()
            await seed_demo_data(
                SeedContext(session, state.photo_storage, notifier, state.settings, now)
            )


async def serve_app(database_url: URL, *, host: str, port: int, preview_port: int) -> None:
    async with open_development_app(
        database_url=database_url,
        photo_directory=PHOTO_ROOT_DIRECTORY / str(database_url.database),
        origins=[
            f"http://{name}:{number}"
            for number in (port, preview_port)
            for name in list_hosts(host)
        ],
    ) as app:
        await seed_if_empty(app)
        print(
            f"Preview  http://localhost:{preview_port}\n"
            f"Console  http://localhost:{port}/console (sign in as {STAFF_EMAIL})\n"
            f"Mailbox  http://localhost:{port}/dev/mailbox",
            flush=True,
        )
        await uvicorn.Server(uvicorn.Config(app, host, port, **UVICORN_OPTIONS)).serve()


def run_server(host: str = "0.0.0.0", port: int = 8000, preview_port: int = 8081) -> None:
    """Create, migrate and seed the database at DATABASE_URL as needed, then serve it.

    The default host lets phones on the local network connect.
    """
    configure_logging(level=logging.WARNING)
    try:
        database_url = get_development_database_url()
    except ValueError as error:
        sys.exit(f"DATABASE_URL {error}")
    try:
        create_database_if_missing(database_url)
        migrate_database(database_url)
    except DBAPIError as error:
        sys.exit(describe_database_error(error))
    asyncio.run(serve_app(database_url, host=host, port=port, preview_port=preview_port))


if __name__ == "__main__":
    typer.run(run_server)
