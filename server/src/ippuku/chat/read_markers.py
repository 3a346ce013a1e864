"""How far each member has read a chat."""

from uuid import UUID

from sqlalchemy import func, update
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.matches.models import Match
from ippuku.users.match_access import get_readable_match


async def advance_read_marker(
    session: AsyncSession, *, match_id: UUID, user_id: UUID, sequence: int
) -> None:
    """Move the marker to `sequence`, but never backwards or past the latest message."""
    match = (await get_readable_match(session, match_id=match_id, user_id=user_id)).match
    marker = (
        Match.user_a_read_sequence if user_id == match.user_a_id else Match.user_b_read_sequence
    )
    await session.execute(
        update(Match)
        .where(Match.id == match_id, marker < sequence)
        .values({marker: func.least(sequence, Match.last_sequence)})
        .execution_options(synchronize_session=False)
    )
