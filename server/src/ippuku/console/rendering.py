"""Console pages, and the notice that one shows after a form was submitted."""

from collections.abc import Mapping
from datetime import datetime, timedelta
from http import HTTPStatus
from urllib.parse import quote, unquote

from fastapi import Request
from fastapi.responses import HTMLResponse, RedirectResponse

from ippuku.moderation.report_queries import MAX_RELATED_REPORTS
from ippuku.safety.sanctions import get_effective_status
from ippuku.web.rendering import PageRenderer, format_japan_date

CONSOLE_PATH = "/console"
NOTICE_COOKIE = "console_notice"


def format_duration(duration: timedelta) -> str:
    hours, minutes = divmod(max(duration // timedelta(minutes=1), 0), 60)
    days, hours = divmod(hours, 24)
    parts = [(days, "d"), (hours, "h")] if days else [(hours, "h"), (minutes, "min")]
    return " ".join(f"{count} {unit}" for count, unit in parts if count) or "under 1 min"


def format_last_day(expires_at: datetime) -> str:
    """`expires_at` is exclusive, so a midnight belongs to the day before it."""
    return format_japan_date(expires_at - timedelta(seconds=1))


renderer = PageRenderer("ippuku.console")
renderer.environment.filters.update(
    duration=format_duration, effective_status=get_effective_status, last_day=format_last_day
)
renderer.environment.globals.update(max_related_reports=MAX_RELATED_REPORTS)


def render_console_page(
    request: Request,
    template_name: str,
    context: Mapping[str, object] | None = None,
    *,
    status_code: int = 200,
) -> HTMLResponse:
    notice = unquote(request.cookies.get(NOTICE_COOKIE, ""))
    response = renderer.render_page(
        request, template_name, {"notice": notice, **(context or {})}, status_code=status_code
    )
    if notice:
        response.delete_cookie(NOTICE_COOKIE, path=CONSOLE_PATH)
    return response


def redirect_with_notice(url: str, notice: str) -> RedirectResponse:
    """Redirect to `url`, whose page shows `notice` once."""
    response = RedirectResponse(url, HTTPStatus.SEE_OTHER)
    response.set_cookie(NOTICE_COOKIE, quote(notice), path=CONSOLE_PATH, httponly=True)
    return response
