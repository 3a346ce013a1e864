from fastapi import APIRouter, Request, Response

from ippuku.accounts.export import build_export_archive
from ippuku.accounts.export_links import EXPORT_PATH, find_export_owner
from ippuku.core.clock import NowDep, get_japan_date
from ippuku.core.database import SessionDep
from ippuku.core.rate_limits import RateLimit, RateLimiterDep
from ippuku.core.settings import SettingsDep
from ippuku.photos.storage import PhotoStorageDep
from ippuku.site.rendering import renderer

EXPORTS_PER_MEMBER = RateLimit("data_exports", "10/hour")

router = APIRouter()


@router.get(EXPORT_PATH)
async def download_data_export(
    request: Request,
    session: SessionDep,
    storage: PhotoStorageDep,
    rate_limiter: RateLimiterDep,
    settings: SettingsDep,
    now: NowDep,
    token: str = "",
) -> Response:
    user = await find_export_owner(session, token=token, secret_key=settings.secret_key, now=now)
    if user is None:
        return renderer.render_page(request, "export_expired.html", status_code=404)
    await rate_limiter.enforce_limit(EXPORTS_PER_MEMBER, key=user.id)
    return Response(
        await build_export_archive(session, storage=storage, user=user, now=now),
        media_type="application/zip",
        headers={
            "Cache-Control": "no-store",
            "Content-Disposition": f'attachment; filename="ippuku-data-{get_japan_date(now)}.zip"',
        },
    )
