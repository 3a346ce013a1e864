from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response
from fastapi.responses import RedirectResponse

from ippuku.console.audit_router import router as audit_router
from ippuku.console.codes_router import router as codes_router
from ippuku.console.dependencies import CurrentStaff
from ippuku.console.members_router import router as members_router
from ippuku.console.places_router import router as places_router
from ippuku.console.reports_router import router as reports_router
from ippuku.console.sign_in_router import router as sign_in_router
from ippuku.photos.responses import build_photo_response
from ippuku.photos.schemas import PhotoSize
from ippuku.photos.storage import PhotoStorageDep

router = APIRouter()
router.include_router(sign_in_router)
router.include_router(reports_router)
router.include_router(members_router)
router.include_router(codes_router)
router.include_router(places_router)
router.include_router(audit_router)


@router.get("/console")
async def open_console(_: CurrentStaff) -> Response:
    return RedirectResponse(reports_router.prefix, HTTPStatus.SEE_OTHER)


@router.get("/console/photos/{photo_id}/{size}")
async def get_staff_photo(
    photo_id: UUID, size: PhotoSize, _: CurrentStaff, storage: PhotoStorageDep
) -> Response:
    """Unlike the public route, serve also the photos that only an open report retains."""
    return await build_photo_response(
        storage, photo_id=photo_id, size=size, cache_control="no-store"
    )
