from uuid import UUID

from fastapi import APIRouter, Response

from ippuku.core.database import SessionDep
from ippuku.core.errors import NotFoundError
from ippuku.photos.responses import build_photo_response
from ippuku.photos.schemas import PhotoSize
from ippuku.photos.service import is_photo_public
from ippuku.photos.storage import PhotoStorageDep

# `private` keeps a shared cache from serving a photo after its removal.
CACHE_CONTROL = "private, max-age=31536000, immutable"

router = APIRouter()


@router.get("/photos/{photo_id}/{size}")
async def get_photo(
    photo_id: UUID, size: PhotoSize, session: SessionDep, storage: PhotoStorageDep
) -> Response:
    """Needs no session: the random `photo_id` reaches only those who may see the profile."""
    if not await is_photo_public(session, photo_id=photo_id):
        raise NotFoundError(f"photo_id={photo_id} does not exist")
    return await build_photo_response(
        storage, photo_id=photo_id, size=size, cache_control=CACHE_CONTROL
    )
