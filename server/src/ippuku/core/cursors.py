"""Keyset paging of lists that are ordered by a time and then an id."""

from collections.abc import Callable, Sequence
from datetime import UTC, datetime
from typing import Annotated, NamedTuple, TypeVar
from uuid import UUID

from fastapi import Depends, Query

from ippuku.core.errors import InvalidFieldError

PAGE_SIZE = 25
TIME_FORMAT = "%Y%m%dT%H%M%S.%f"

Item = TypeVar("Item")


class Cursor(NamedTuple):
    time: datetime
    id: UUID


async def parse_cursor(after: Annotated[str | None, Query(max_length=80)] = None) -> Cursor | None:
    if after is None:
        return None
    time_text, _, id_text = after.partition("_")
    try:
        return Cursor(datetime.strptime(time_text, TIME_FORMAT).replace(tzinfo=UTC), UUID(id_text))
    except ValueError:
        raise InvalidFieldError("after is not a cursor", field="after", reason="invalid") from None


CursorDep = Annotated[Cursor | None, Depends(parse_cursor)]


def split_page(
    rows: Sequence[Item], get_cursor: Callable[[Item], Cursor], page_size: int = PAGE_SIZE
) -> tuple[Sequence[Item], str | None]:
    """Split `rows`, fetched with a limit of `page_size + 1`, into a page and the next cursor."""
    if len(rows) <= page_size:
        return rows, None
    cursor = get_cursor(rows[page_size - 1])
    return rows[:page_size], f"{cursor.time.astimezone(UTC):{TIME_FORMAT}}_{cursor.id}"
