"""Production entry point."""

from fastapi import FastAPI

from ippuku.adapters import Adapters
from ippuku.app import create_app
from ippuku.auth.apple import create_apple_client
from ippuku.billing.stores import create_stores
from ippuku.core.clock import SystemClock
from ippuku.core.garbage_collection import configure_garbage_collector
from ippuku.core.logging import configure_logging
from ippuku.core.settings import Settings
from ippuku.photos.storage import DirectoryPhotoStorage


def create_production_adapters(settings: Settings) -> Adapters:
    return Adapters(
        clock=SystemClock(),
        photo_storage=DirectoryPhotoStorage(settings.photo_directory),
        apple_client=create_apple_client(),
        stores=create_stores(),
    )


def create_production_app() -> FastAPI:
    configure_logging()
    settings = Settings()
    app = create_app(settings, create_production_adapters(settings))
    configure_garbage_collector()
    return app
