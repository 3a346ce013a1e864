"""ASGI middleware that applies to every HTTP request."""

import time
from collections.abc import Callable
from dataclasses import dataclass

import structlog
from starlette.datastructures import Headers
from starlette.requests import Request
from starlette.responses import Response
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from ippuku.core.error_handlers import build_error_response
from ippuku.core.errors import InternalServerError, PayloadTooLargeError

ErrorFormatter = Callable[[Request, Response], Response]
"""Receives a JSON error response, and returns the response to send for that request."""

logger = structlog.get_logger()


@dataclass
class RequestLogMiddleware:
    """Logs each request, and answers an unhandled exception with a 500.

    The entry names the route function, because a path or query string can hold personal data.
    """

    app: ASGIApp
    format_error: ErrorFormatter

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        status_code = None
        start_time = time.perf_counter()

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        except Exception:
            if status_code is not None:
                raise
            logger.exception("request_failed")
            error = InternalServerError("The request failed unexpectedly")
            response = self.format_error(Request(scope), build_error_response(error))
            await response(scope, receive, send_and_record_status)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                route=getattr(scope.get("route"), "name", None),
                status=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )


@dataclass
class BodyLimitErrorMiddleware:
    """Replaces the plain-text 413 of a route's `max_body_size` with the app's own error."""

    app: ASGIApp
    format_error: ErrorFormatter

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_too_large = False

        async def send_unless_too_large(message: Message) -> None:
            nonlocal is_too_large
            if message["type"] == "http.response.start":
                content_type = Headers(scope=message).get("content-type", "")
                is_too_large = message["status"] == 413 and content_type.startswith("text/plain")
            if not is_too_large:
                await send(message)

        await self.app(scope, receive, send_unless_too_large)
        if is_too_large:
            error = PayloadTooLargeError("The request body exceeds the limit of this route")
            response = self.format_error(Request(scope), build_error_response(error))
            await response(scope, receive, send)
