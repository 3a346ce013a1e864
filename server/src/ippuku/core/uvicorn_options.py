"""The uvicorn options of every entry point."""

from typing import Any

UVICORN_OPTIONS: dict[str, Any] = {
    # These two options cut the memory of an idle socket to about a third.
    "ws": "websockets-sansio",
    "ws_per_message_deflate": False,
    # Socket.IO sends its own pings and applies a lower packet limit.
    "ws_ping_interval": None,
    "ws_max_size": 64 * 1024,
    # The app logs requests and reads proxy headers itself.
    "log_config": None,
    "access_log": False,
    "proxy_headers": False,
    "server_header": False,
    # Longer than the 60 s for which common proxies keep an idle upstream connection.
    "timeout_keep_alive": 75,
    "timeout_graceful_shutdown": 20,
}
