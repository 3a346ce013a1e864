import socket
from unittest.mock import AsyncMock

import pytest
from pydantic import SecretStr
from redis.asyncio import Redis

from ippuku.core.errors import ServiceUnavailableError
from ippuku.core.rate_limits import RateLimit, RateLimiter


async def test_unresponsive_redis_is_reported_as_unavailable():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        rate_limiter = RateLimiter(SecretStr(f"redis://127.0.0.1:{listener.getsockname()[1]}"))

        with pytest.raises(ServiceUnavailableError):
            await rate_limiter.enforce_limit(RateLimit("swipes", "1/minute"), key="member")


async def test_write_to_a_closed_uvloop_connection_is_reported_as_unavailable(
    monkeypatch, unused_tcp_port
):
    error = RuntimeError("unable to perform operation on <TCPTransport>; the handler is closed")
    monkeypatch.setattr(Redis, "execute_command", AsyncMock(side_effect=error))
    rate_limiter = RateLimiter(SecretStr(f"redis://127.0.0.1:{unused_tcp_port}"))

    with pytest.raises(ServiceUnavailableError):
        await rate_limiter.enforce_limit(RateLimit("swipes", "1/minute"), key="member")
