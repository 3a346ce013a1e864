"""A loopback server on a temporary database, which each Playwright worker starts.

It prints its origin, then serves until its standard input closes. The database is therefore
dropped even if the worker is killed.
"""

import asyncio
import logging
import sys
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import typer
from sqlalchemy import URL
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send

from dev import control
from dev.application import open_development_app
from dev.databases import create_temporary_database, disable_synchronous_commit
from dev.reset_barrier import ResetBarrierMiddleware
from dev.serving import create_listener, get_origin, serve_app
from ippuku.core.logging import configure_logging
from ippuku.migrations.runner import migrate_database


@dataclass
class PreviewPageMiddleware:
    """Serves the app to the tabs of `openApp`, whose paths overlap those of the public pages."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        headers = Headers(raw=scope.get("headers", []))
        if "X-Preview" in headers and headers.get("Accept", "").startswith("text/html"):
            scope = {**scope, "path": "/index.html"}
        await self.app(scope, receive, send)


async def serve_until_input_ends(
    database_url: URL, *, photo_directory: Path, preview_directory: Path
) -> None:
    listener = create_listener()
    origin = get_origin(listener)
    async with open_development_app(
        database_url=database_url, photo_directory=photo_directory, origins=[origin]
    ) as app:
        app.include_router(control.router, prefix="/dev")
        app.frontend("/", directory=preview_directory, fallback=None)
        app.add_middleware(PreviewPageMiddleware)
        app.add_middleware(ResetBarrierMiddleware)
        async with serve_app(app, listener):
            print(origin, flush=True)
            await asyncio.to_thread(sys.stdin.read)


def run_server(preview_directory: Path) -> None:
    configure_logging(level=logging.WARNING)
    with create_temporary_database() as database_url, TemporaryDirectory() as photo_directory:
        disable_synchronous_commit(database_url)
        migrate_database(database_url)
        asyncio.run(
            serve_until_input_ends(
                database_url,
                photo_directory=Path(photo_directory),
                preview_directory=preview_directory,
            )
        )


if __name__ == "__main__":
    typer.run(run_server)
