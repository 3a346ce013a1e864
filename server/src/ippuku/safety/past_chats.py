"""The matches that have left a member's Chats, so that they can still report the other person."""

from uuid import UUID

from sqlalchemy import select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.core.cursors import PAGE_SIZE, Cursor, split_page
from ippuku.matches.models import Match
from ippuku.safety.schemas import PastChat, PastChatPage
from ippuku.users.match_access import has_participant, is_other_participant, is_readable_by
from ippuku.users.models import User


async def get_past_chat_page(
    session: AsyncSession, *, user_id: UUID, cursor: Cursor | None
) -> PastChatPage:
    statement = (
        select(User.id.label("user_id"), User.first_name, Match.created_at.label("matched_at"))
        .join_from(Match, User, is_other_participant(user_id))
        .where(has_participant(user_id), ~is_readable_by(user_id))
        .order_by(Match.created_at.desc(), User.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if cursor:
        statement = statement.where(tuple_(Match.created_at, User.id) < cursor)
    rows = [PastChat.model_validate(row) for row in await session.execute(statement)]
    items, next_cursor = split_page(rows, lambda row: Cursor(row.matched_at, row.user_id))
    return PastChatPage(items=items, next_cursor=next_cursor)
