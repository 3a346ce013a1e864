"""Renders the HTML pages of the console and the public site."""

from collections.abc import Mapping
from datetime import datetime

from fastapi import Request
from fastapi.responses import HTMLResponse
from jinja2 import ChoiceLoader, Environment, PackageLoader, StrictUndefined

from ippuku.core.clock import JAPAN_TIME_ZONE

CONTENT_SECURITY_POLICY = (
    "default-src 'self'; script-src 'none'; object-src 'none'; base-uri 'none';"
    " form-action 'self'; frame-ancestors 'none'"
)
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}


def format_japan_date(moment: datetime) -> str:
    local_time = moment.astimezone(JAPAN_TIME_ZONE)
    return f"{local_time.day} {local_time:%b %Y}"


def format_japan_time(moment: datetime) -> str:
    return f"{format_japan_date(moment)}, {moment.astimezone(JAPAN_TIME_ZONE):%H:%M}"


def format_label(value: str) -> str:
    """Turn an enum `value` such as "working_holiday" into "Working holiday"."""
    return value.replace("_", " ").capitalize()


class PageRenderer:
    """Loads templates from the `templates` directory of `package`, then the shared `web/` ones."""

    def __init__(self, package: str) -> None:
        self.environment = Environment(
            loader=ChoiceLoader([PackageLoader(package), PackageLoader("ippuku.web")]),
            autoescape=True,
            undefined=StrictUndefined,
            auto_reload=False,
            trim_blocks=True,
            lstrip_blocks=True,
        )
        self.environment.filters.update(
            japan_date=format_japan_date, japan_time=format_japan_time, label=format_label
        )

    def render_page(
        self,
        request: Request,
        template_name: str,
        context: Mapping[str, object] | None = None,
        *,
        status_code: int = 200,
    ) -> HTMLResponse:
        """Render `template_name` with `context`, `request` and `settings`."""
        template = self.environment.get_template(template_name)
        html = template.render(context or {}, request=request, settings=request.app.state.settings)
        return HTMLResponse(html, status_code, PAGE_HEADERS)
