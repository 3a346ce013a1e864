import socket

import pytest
from pydantic import SecretStr

from ippuku.core.errors import ServiceUnavailableError
from ippuku.core.rate_limits import RateLimit, RateLimiter


async def test_unresponsive_redis_is_reported_as_unavailable():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        rate_limiter = RateLimiter(SecretStr(f"redis://127.0.0.1:{listener.getsockname()[1]}"))

        with pytest.raises(ServiceUnavailableError):
            await rate_limiter.enforce_limit(RateLimit("swipes", "1/minute"), key="member")
