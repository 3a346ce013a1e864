from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from ippuku.codes.redemptions import INVITE_TRIAL_DAYS
from ippuku.codes.schemas import WellFormedCode
from ippuku.site.rendering import renderer

router = APIRouter()


@router.get("/invite/{code}")
async def show_invite(request: Request, code: WellFormedCode) -> HTMLResponse:
    """Never looks `code` up, so that the page cannot be used to test guesses without a limit."""
    return renderer.render_page(
        request, "invite.html", {"code": code, "trial_days": INVITE_TRIAL_DAYS}
    )
