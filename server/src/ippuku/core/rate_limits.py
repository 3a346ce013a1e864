"""Rate limits, shared between processes when Redis is configured. A window starts at first use."""

import math
import time
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from limits import parse
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError
from pydantic import SecretStr

from ippuku.core.errors import RateLimitError, ServiceUnavailableError

# A request holds a database connection while it waits for Redis.
REDIS_TIMEOUT_SECONDS = 2


@dataclass(frozen=True)
class RateLimit:
    name: str
    rate: str
    """In the notation of the `limits` package, such as "20/hour"."""


class RateLimiter:
    def __init__(self, redis_url: SecretStr | None) -> None:
        storage = (
            RedisStorage(
                f"async+{redis_url.get_secret_value()}",
                implementation="redispy",
                wrap_exceptions=True,
                socket_timeout=REDIS_TIMEOUT_SECONDS,
            )
            if redis_url
            else MemoryStorage()
        )
        # In memory, a moving window starts a thread job for every key on each use, which stalls
        # the event loop once a few thousand members are active.
        self._strategy = FixedWindowRateLimiter(storage)

    async def enforce_limit(self, limit: RateLimit, *, key: object) -> None:
        """Count one use of `limit` by `key`, or raise `RateLimitError`."""
        item = parse(limit.rate)
        try:
            if await self._strategy.hit(item, limit.name, str(key)):
                return
            window = await self._strategy.get_window_stats(item, limit.name, str(key))
        # uvloop raises RuntimeError for a write to a closed connection, and redis-py passes it on.
        except (StorageError, RuntimeError) as error:
            raise ServiceUnavailableError("The rate limit storage is unavailable") from error
        raise RateLimitError(
            f"{limit.name} is limited to {limit.rate}",
            retry_after_seconds=max(1, math.ceil(window.reset_time - time.time())),
        )


async def get_rate_limiter(request: Request) -> RateLimiter:
    rate_limiter: RateLimiter = request.app.state.rate_limiter
    return rate_limiter


RateLimiterDep = Annotated[RateLimiter, Depends(get_rate_limiter)]
