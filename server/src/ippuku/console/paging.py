from collections.abc import Callable, Sequence
from typing import TypeVar

Row = TypeVar("Row")
Key = TypeVar("Key")


def split_page_by_key(
    rows: Sequence[Row], get_key: Callable[[Row], Key], page_size: int
) -> tuple[Sequence[Row], Key | None]:
    """Split `rows`, fetched with a limit of `page_size + 1`, into a page and the next `after`."""
    return rows[:page_size], get_key(rows[page_size - 1]) if len(rows) > page_size else None
