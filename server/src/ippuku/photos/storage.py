"""Where photo files are kept."""

from pathlib import Path
from typing import Annotated, Protocol
from uuid import UUID

import anyio
from fastapi import Depends, Request

from ippuku.photos.schemas import PhotoSize


class PhotoStorage(Protocol):
    async def write_file(self, photo_id: UUID, size: PhotoSize, content: bytes) -> None: ...

    async def read_file(self, photo_id: UUID, size: PhotoSize) -> bytes:
        """Raise `FileNotFoundError` if the file does not exist."""

    async def delete_files(self, photo_id: UUID) -> None: ...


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

    def _get_path(self, photo_id: UUID, size: PhotoSize) -> anyio.Path:
        # The two-character prefix spreads the files over 256 directories.
        return self._directory / photo_id.hex[:2] / f"{photo_id}.{size}.webp"


async def get_photo_storage(request: Request) -> PhotoStorage:
    photo_storage: PhotoStorage = request.app.state.photo_storage
    return photo_storage


PhotoStorageDep = Annotated[PhotoStorage, Depends(get_photo_storage)]
