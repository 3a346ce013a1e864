"""Every HTTP route of the server."""

from fastapi import FastAPI

from ippuku.accounts.profile_router import router as profile_router
from ippuku.accounts.router import router as accounts_router
from ippuku.accounts.sign_in_router import router as sign_in_router
from ippuku.auth.router import router as auth_router
from ippuku.billing.router import router as billing_router
from ippuku.chat.router import router as chat_router
from ippuku.codes.router import router as codes_router
from ippuku.console.router import router as console_router
from ippuku.core.health import router as health_router
from ippuku.core.openapi import ERROR_RESPONSES
from ippuku.deck.router import router as deck_router
from ippuku.locations.router import router as locations_router
from ippuku.matches.router import router as matches_router
from ippuku.photos.router import router as photos_router
from ippuku.plans.router import router as plans_router
from ippuku.safety.router import router as safety_router
from ippuku.site.router import router as site_router

# A route that accepts more, such as the photo upload, sets its own `max_body_size`.
MAX_BODY_BYTES = 64 * 1024

API_ROUTERS = [
    auth_router,
    sign_in_router,
    accounts_router,
    profile_router,
    locations_router,
    deck_router,
    matches_router,
    chat_router,
    plans_router,
    billing_router,
    codes_router,
    safety_router,
]
# These serve HTML, files and probes, so the app's generated client omits them.
BROWSER_ROUTERS = [health_router, photos_router, console_router, site_router]


def register_routes(app: FastAPI) -> None:
    for router in API_ROUTERS:
        app.include_router(
            router, prefix="/api", responses=ERROR_RESPONSES, max_body_size=MAX_BODY_BYTES
        )
    for router in BROWSER_ROUTERS:
        app.include_router(router, include_in_schema=False, max_body_size=MAX_BODY_BYTES)
