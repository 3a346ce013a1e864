"""The public pages."""

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from ippuku.locations.place_download import router as place_download_router
from ippuku.site.deletion_router import router as deletion_router
from ippuku.site.export_router import router as export_router
from ippuku.site.invite_router import router as invite_router
from ippuku.site.rendering import renderer

router = APIRouter()
router.include_router(deletion_router)
router.include_router(export_router)
router.include_router(invite_router)
router.include_router(place_download_router)


@router.get("/")
async def show_home(request: Request) -> HTMLResponse:
    return renderer.render_page(request, "home.html")


@router.get("/terms")
async def show_terms(request: Request) -> HTMLResponse:
    return renderer.render_page(request, "terms.html")


@router.get("/privacy")
async def show_privacy(request: Request) -> HTMLResponse:
    return renderer.render_page(request, "privacy.html")


@router.get("/community")
async def show_community(request: Request) -> HTMLResponse:
    return renderer.render_page(request, "community.html")
