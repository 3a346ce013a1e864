"""The current time, and calendar dates in Japan."""

from datetime import UTC, date, datetime, time, timedelta, timezone
from typing import Annotated, Protocol

from fastapi import Depends, Request

# Japan has had no daylight saving time since 1951.
JAPAN_TIME_ZONE = timezone(timedelta(hours=9))


class Clock(Protocol):
    def get_time(self) -> datetime: ...


class SystemClock:
    def get_time(self) -> datetime:
        return datetime.now(UTC)


def get_japan_date(moment: datetime) -> date:
    return moment.astimezone(JAPAN_TIME_ZONE).date()


def get_next_japan_midnight(moment: datetime) -> datetime:
    next_date = get_japan_date(moment) + timedelta(days=1)
    return datetime.combine(next_date, time.min, JAPAN_TIME_ZONE).astimezone(UTC)


async def get_request_time(request: Request) -> datetime:
    clock: Clock = request.app.state.clock
    return clock.get_time()


NowDep = Annotated[datetime, Depends(get_request_time)]
