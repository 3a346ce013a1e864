"""Assembles the ASGI application from settings and adapters."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import socketio
from asgi_correlation_id import CorrelationIdMiddleware
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from ippuku.adapters import Adapters
from ippuku.chat.socket_handlers import register_socket_handlers
from ippuku.core.background import BackgroundTaskRunner
from ippuku.core.database import create_database_engine, create_session_factory
from ippuku.core.error_handlers import register_error_handlers
from ippuku.core.middleware import BodyLimitErrorMiddleware, RequestLogMiddleware
from ippuku.core.openapi import get_operation_id
from ippuku.core.rate_limits import RateLimiter
from ippuku.core.settings import Settings
from ippuku.notifications.mail import Mailer
from ippuku.notifications.notifier import NotificationChannels
from ippuku.notifications.sockets import SocketHub
from ippuku.routes import register_routes
from ippuku.web.setup import format_error_response, register_web_pages


def create_http_app() -> FastAPI:
    """Create the routes without any state, which is enough to describe the API."""
    app = FastAPI(
        title="Ippuku API",
        version=version("ippuku"),
        generate_unique_id_function=get_operation_id,
        separate_input_output_schemas=False,
        openapi_url=None,
        lifespan=manage_resources,
    )
    register_routes(app)
    register_error_handlers(app)
    register_web_pages(app)
    return app


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    engine = create_database_engine(settings)
    session_factory = create_session_factory(engine)
    rate_limiter = RateLimiter(settings.redis_url)
    channels = NotificationChannels(
        socket_hub=SocketHub(settings),
        mailer=Mailer(settings),
        push_sender=adapters.push_sender,
        task_runner=BackgroundTaskRunner(),
    )
    register_socket_handlers(
        session_factory=session_factory,
        channels=channels,
        rate_limiter=rate_limiter,
        clock=adapters.clock,
    )

    app = create_http_app()
    app.state.settings = settings
    app.state.engine = engine
    app.state.session_factory = session_factory
    app.state.rate_limiter = rate_limiter
    app.state.notification_channels = channels
    app.state.mailer = channels.mailer
    app.state.clock = adapters.clock
    app.state.photo_storage = adapters.photo_storage
    app.state.apple_client = adapters.apple_client
    app.state.stores = adapters.stores

    app.mount("/socket.io", socketio.ASGIApp(channels.socket_hub.server))
    add_middleware(app, settings)
    return app


def add_middleware(app: FastAPI, settings: Settings) -> None:
    """Each middleware wraps those added before it."""
    app.add_middleware(BodyLimitErrorMiddleware, format_error=format_error_response)
    app.add_middleware(RequestLogMiddleware, format_error=format_error_response)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.allowed_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    app.add_middleware(CorrelationIdMiddleware)
    app.add_middleware(
        ProxyHeadersMiddleware, trusted_hosts=[str(proxy) for proxy in settings.trusted_proxies]
    )


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    channels: NotificationChannels = app.state.notification_channels
    async with channels.socket_hub.run_server():
        yield
        await channels.task_runner.wait_for_tasks()
    await app.state.engine.dispose()
