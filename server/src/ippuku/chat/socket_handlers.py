from ippuku.chat import events as chat_events  # noqa: F401
from ippuku.core.clock import Clock
from ippuku.core.database import SessionFactory
from ippuku.core.rate_limits import RateLimiter
from ippuku.notifications import events  # noqa: F401
from ippuku.notifications.notifier import NotificationChannels


def register_socket_handlers(
    *,
    session_factory: SessionFactory,
    channels: NotificationChannels,
    rate_limiter: RateLimiter,
    clock: Clock,
) -> None:
    channels.socket_hub.server.on("connect", lambda *_: False)
