"""Which matches a member may read and write. Chat and plans share these rules."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, and_, case, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from ippuku.core.errors import ConflictError, NotFoundError
from ippuku.matches.models import Match, MatchState
from ippuku.users.models import User, UserStatus

# A bind parameter lets a frequent statement be built once, at import.
UserId = UUID | BindParameter[UUID]


class MatchNotFoundError(NotFoundError):
    def __init__(self, match_id: UUID) -> None:
        super().__init__(f"match_id={match_id} does not exist")


class MatchReadOnlyError(ConflictError):
    code = "match_read_only"


@dataclass(frozen=True)
class MatchAccess:
    match: Match
    other_user: User
    """Has `station` loaded. A tombstone if that member deleted their account."""


def has_participant(user_id: UserId) -> ColumnElement[bool]:
    return or_(Match.user_a_id == user_id, Match.user_b_id == user_id)


def is_active_match_of(user_id: UserId) -> ColumnElement[bool]:
    return and_(has_participant(user_id), Match.state == MatchState.ACTIVE)


def is_other_participant(user_id: UserId) -> ColumnElement[bool]:
    """Return the condition that joins `Match` to the `User` who is not `user_id`."""
    return User.id == case((Match.user_a_id == user_id, Match.user_b_id), else_=Match.user_a_id)


def is_readable_by(user_id: UserId) -> ColumnElement[bool]:
    """Select from `Match` joined on `is_other_participant`.

    A block, unmatch or ban closes a match, a suspension hides it and a deletion leaves it readable.
    """
    return and_(
        is_active_match_of(user_id),
        or_(User.status == UserStatus.ACTIVE, User.status == UserStatus.DELETED),
    )


async def get_readable_match(
    session: AsyncSession, *, match_id: UUID, user_id: UUID
) -> MatchAccess:
    row = (
        await session.execute(
            select(Match, User)
            .join_from(Match, User, is_other_participant(user_id))
            .options(joinedload(User.station))
            .where(Match.id == match_id, is_readable_by(user_id))
            .execution_options(populate_existing=True)
        )
    ).one_or_none()
    if row is None:
        raise MatchNotFoundError(match_id)
    return MatchAccess(*row)


async def lock_writable_match(
    session: AsyncSession, *, match_id: UUID, user_id: UUID
) -> MatchAccess:
    """Lock the match row until the transaction ends, for a message or a plan change."""
    # The read is a second statement so that it sees what was committed while the lock was awaited.
    await session.execute(
        select(Match.id)
        .where(Match.id == match_id, has_participant(user_id))
        .with_for_update(key_share=True)
    )
    access = await get_readable_match(session, match_id=match_id, user_id=user_id)
    require_writable_match(match_id=match_id, other_user_status=access.other_user.status)
    return access


def require_writable_match(*, match_id: UUID, other_user_status: UserStatus) -> None:
    if other_user_status == UserStatus.DELETED:
        raise MatchReadOnlyError(f"The other member of match_id={match_id} is deleted")
