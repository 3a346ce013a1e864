from uuid import UUID

from fastapi import Response

from ippuku.core.errors import NotFoundError
from ippuku.photos.schemas import PhotoSize
from ippuku.photos.storage import PhotoStorage


async def build_photo_response(
    storage: PhotoStorage, *, photo_id: UUID, size: PhotoSize, cache_control: str
) -> Response:
    """The caller has checked that the requester may see `photo_id`."""
    try:
        content = await storage.read_file(photo_id, size)
    except FileNotFoundError as error:
        raise NotFoundError(f"photo_id={photo_id} does not exist") from error
    headers = {"Cache-Control": cache_control, "X-Robots-Tag": "noindex"}
    return Response(content, media_type="image/webp", headers=headers)
