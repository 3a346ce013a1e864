"""Where photo files are kept."""

from collections.abc import AsyncIterator
from datetime import datetime
from pathlib import Path
from typing import Annotated, Protocol
from uuid import UUID

import anyio
from fastapi import Depends, Request

from ippuku.photos.schemas import PhotoSize

LIST_BATCH_SIZE = 1000


class PhotoStorage(Protocol):
    async def write_file(self, photo_id: UUID, size: PhotoSize, content: bytes) -> None: ...

    async def read_file(self, photo_id: UUID, size: PhotoSize) -> bytes:
        """Raise `FileNotFoundError` if the file does not exist."""

    async def delete_files(self, photo_id: UUID) -> None: ...

    def list_photo_ids(self, *, written_before: datetime) -> AsyncIterator[set[UUID]]:
        """Yield the ids of the stored photos in batches of at most `LIST_BATCH_SIZE`."""


class DirectoryPhotoStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = anyio.Path(directory)

    async def write_file(self, photo_id: UUID, size: PhotoSize, content: bytes) -> None:
        path = self._get_path(photo_id, size)
        await path.parent.mkdir(parents=True, exist_ok=True)
        await path.write_bytes(content)

    async def read_file(self, photo_id: UUID, size: PhotoSize) -> bytes:
        return await self._get_path(photo_id, size).read_bytes()

    async def delete_files(self, photo_id: UUID) -> None:
        for size in PhotoSize:
            await self._get_path(photo_id, size).unlink(missing_ok=True)

    async def list_photo_ids(self, *, written_before: datetime) -> AsyncIterator[set[UUID]]:
        photo_ids: set[UUID] = set()
        async for path in self._directory.glob("??/*.webp"):
            if (await path.stat()).st_mtime < written_before.timestamp():
                photo_ids.add(UUID(path.name.partition(".")[0]))
            if len(photo_ids) == LIST_BATCH_SIZE:
                yield photo_ids
                photo_ids = set()
        yield photo_ids

    def _get_path(self, photo_id: UUID, size: PhotoSize) -> anyio.Path:
        # The two-character prefix spreads the files over 256 directories.
        return self._directory / photo_id.hex[:2] / f"{photo_id}.{size}.webp"


async def get_photo_storage(request: Request) -> PhotoStorage:
    photo_storage: PhotoStorage = request.app.state.photo_storage
    return photo_storage


PhotoStorageDep = Annotated[PhotoStorage, Depends(get_photo_storage)]
