"""A clock that tests and the development server can set."""

from datetime import UTC, datetime, timedelta


class FakeClock:
    """Follows the system time until it is set, then stands still."""

    def __init__(self, time: datetime | None = None) -> None:
        self._time = time

    def get_time(self) -> datetime:
        return self._time or datetime.now(UTC)

    def set_time(self, time: datetime | None) -> None:
        self._time = time

    def advance_time(self, duration: timedelta) -> None:
        self._time = self.get_time() + duration


class OffsetClock:
    """Keeps running after it is set, as the browser's clock does in an end-to-end test."""

    def __init__(self) -> None:
        self._offset = timedelta(0)

    def get_time(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def set_time(self, time: datetime) -> None:
        self._offset = time - datetime.now(UTC)
