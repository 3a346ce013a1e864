"""Production entry point."""

from fastapi import FastAPI

from ippuku.adapters import Adapters
from ippuku.app import create_app
from ippuku.core.clock import SystemClock
from ippuku.core.settings import Settings
from ippuku.photos.storage import DirectoryPhotoStorage


def create_production_app() -> FastAPI:
    settings = Settings()
    adapters = Adapters(
        clock=SystemClock(),
        photo_storage=DirectoryPhotoStorage(settings.photo_directory),
    )
    return create_app(settings, adapters)
