"""The application with its fakes, test logins and mailbox."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

from fastapi import FastAPI
from sqlalchemy import URL

from dev import logins, mailbox
from dev.fakes import Fakes
from dev.stores import create_fake_stores
from ippuku.adapters import Adapters
from ippuku.app import create_app
from ippuku.core.settings import Settings
from ippuku.photos.storage import DirectoryPhotoStorage


def create_development_settings(
    *, database_url: URL, photo_directory: Path, origins: list[str], smtp_port: int
) -> Settings:
    """The first of `origins` is the one that links in mail and invites use."""
    return Settings(
        database_url=database_url.render_as_string(hide_password=False),
        secret_key="a-secret-key-for-development-and-tests",
        public_url=origins[0],
        extra_origins=origins[1:],
        redis_url=None,
        photo_directory=photo_directory,
        smtp_host="127.0.0.1",
        smtp_port=smtp_port,
        smtp_security="none",
        smtp_username=None,
        smtp_password=None,
        mail_from="Ippuku <hello@example.com>",
        operator_name="Example Operator Ltd",
        support_email="support@example.com",
    )


@asynccontextmanager
async def open_development_app(
    *, database_url: URL, photo_directory: Path, origins: list[str]
) -> AsyncIterator[FastAPI]:
    fakes = Fakes()
    async with fakes.smtp_sink.run_server():
        settings = create_development_settings(
            database_url=database_url,
            photo_directory=photo_directory,
            origins=origins,
            smtp_port=fakes.smtp_sink.port,
        )
        adapters = Adapters(
            clock=fakes.clock,
            photo_storage=DirectoryPhotoStorage(photo_directory),
            push_sender=fakes.push_sender,
            stores=create_fake_stores(),
        )
        app = create_app(settings, adapters)
        app.state.fakes = fakes
        app.include_router(logins.router, prefix="/dev")
        app.include_router(mailbox.router, prefix="/dev")
        yield app
