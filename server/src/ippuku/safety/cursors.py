"""Keyset paging of lists that are ordered by a time and then an id."""

from collections.abc import Callable, Sequence
from datetime import datetime
from typing import Annotated, NamedTuple, TypeVar
from uuid import UUID

from fastapi import Depends, Query

from ippuku.core.errors import InvalidFieldError

PAGE_SIZE = 25

Item = TypeVar("Item")


class Cursor(NamedTuple):
    time: datetime
    id: UUID


async def parse_cursor(after: Annotated[str | None, Query(max_length=80)] = None) -> Cursor | None:
    if after is None:
        return None
    time_text, _, id_text = after.partition("_")
    try:
        return Cursor(datetime.strptime(time_text, "%Y%m%dT%H%M%S.%f%z"), UUID(id_text))
    except ValueError:
        raise InvalidFieldError("after is not a cursor", field="after", reason="invalid") from None


CursorDep = Annotated[Cursor | None, Depends(parse_cursor)]


def split_page(
    rows: Sequence[Item], get_cursor: Callable[[Item], Cursor]
) -> tuple[Sequence[Item], str | None]:
    """Split `rows`, fetched with a limit of `PAGE_SIZE + 1`, into a page and the next cursor."""
    if len(rows) <= PAGE_SIZE:
        return rows, None
    cursor = get_cursor(rows[PAGE_SIZE - 1])
    return rows[:PAGE_SIZE], f"{cursor.time:%Y%m%dT%H%M%S.%f%z}_{cursor.id}"
