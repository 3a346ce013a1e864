"""What the application needs for its HTML pages: static files and error pages."""

from collections.abc import Awaitable, Callable
from functools import partial
from typing import cast

from fastapi import FastAPI, Request, Response
from fastapi.staticfiles import StaticFiles

from ippuku.web.rendering import PageRenderer

JsonErrorHandler = Callable[[Request, Exception], Awaitable[Response]]

renderer = PageRenderer("ippuku.web")


def register_web_pages(app: FastAPI) -> None:
    """Call after `register_error_handlers`, whose handlers decide each error's status."""
    app.mount("/static", StaticFiles(packages=[("ippuku.web", "static")]))
    for error_class, handler in list(app.exception_handlers.items()):
        # Starlette's type also allows synchronous handlers, of which the app has none.
        json_handler = cast(JsonErrorHandler, handler)
        app.add_exception_handler(error_class, partial(handle_error, json_handler))


async def handle_error(
    json_handler: JsonErrorHandler, request: Request, error: Exception
) -> Response:
    return format_error_response(request, await json_handler(request, error))


def format_error_response(request: Request, response: Response) -> Response:
    """Replace a JSON error `response` with the error page if `request` is for a page."""
    if not is_page_request(request) or response.status_code < 400:
        return response
    status_code = response.status_code
    page = renderer.render_page(
        request, "web/error.html", {"status_code": status_code}, status_code=status_code
    )
    if retry_after := response.headers.get("Retry-After"):
        page.headers["Retry-After"] = retry_after
    return page


def is_page_request(request: Request) -> bool:
    accepts_html = "text/html" in request.headers.get("Accept", "")
    return accepts_html and not request.url.path.startswith("/api/")
