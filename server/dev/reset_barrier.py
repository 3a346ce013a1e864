import asyncio
from dataclasses import dataclass, field

from starlette.types import ASGIApp, Receive, Scope, Send

RESET_PATH = "/dev/reset"
# A client can leave a request open without sending its body.
TIMEOUT_SECONDS = 10


@dataclass
class ResetBarrierMiddleware:
    """Delays a reset until the previous test's requests, which may still write, have finished."""

    app: ASGIApp
    pending_requests: set[asyncio.Future[None]] = field(default_factory=set)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        if scope["path"] == RESET_PATH and self.pending_requests:
            await asyncio.wait(self.pending_requests, timeout=TIMEOUT_SECONDS)

        request = asyncio.ensure_future(self.app(scope, receive, send))
        self.pending_requests.add(request)
        request.add_done_callback(self.pending_requests.discard)
        await request
