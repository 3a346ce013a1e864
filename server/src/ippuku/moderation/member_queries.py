"""Member lookup for the console."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from ippuku.core.errors import NotFoundError
from ippuku.core.text import fold_text
from ippuku.users.models import User


def build_search_condition(query: str) -> ColumnElement[bool]:
    """Match a whole id, email address or first name. No `query` matches the sanctioned."""
    if not query:
        # PostgreSQL uses the partial index in a prepared plan only if the statuses are literals.
        return User.status.in_([literal_column("'suspended'"), literal_column("'banned'")])
    folded_query = fold_text(query)
    if "@" in folded_query:
        return User.email == folded_query
    try:
        return User.id == UUID(folded_query)
    except ValueError:
        return func.lower(User.first_name) == func.lower(query)


async def search_members(
    session: AsyncSession, *, query: str, after_id: UUID | None, limit: int
) -> Sequence[User]:
    statement = (
        select(User)
        .options(joinedload(User.station))
        .where(build_search_condition(query))
        .order_by(User.id)
        .limit(limit)
    )
    if after_id:
        statement = statement.where(User.id > after_id)
    return (await session.scalars(statement)).all()


async def get_member(session: AsyncSession, *, user_id: UUID) -> User:
    user = await session.get(User, user_id, options=[joinedload(User.station)])
    if user is None:
        raise NotFoundError(f"user_id={user_id} does not exist")
    return user
