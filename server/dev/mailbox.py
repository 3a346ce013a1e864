"""A page that shows what the SMTP sink has received."""

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from dev.fakes import FakesDep
from dev.logins import STAFF_EMAIL
from ippuku.web.rendering import PageRenderer

router = APIRouter()
renderer = PageRenderer("dev")


@router.get("/mailbox")
async def show_mailbox(request: Request, fakes: FakesDep) -> HTMLResponse:
    context = {"mails": fakes.smtp_sink.mails[::-1], "staff_email": STAFF_EMAIL}
    return renderer.render_page(request, "mailbox.html", context)
