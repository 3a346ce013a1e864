from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, and_, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ippuku.chat.models import Message
from ippuku.chat.schemas import ChatMessage, MessagePage
from ippuku.matches.models import Match
from ippuku.users.match_access import is_other_participant, is_readable_by
from ippuku.users.models import User

# The app shows "99+", so counting further would only cost time.
MAX_UNREAD_COUNT = 100

MESSAGE_COLUMNS = Message.__table__.columns


async def get_message_page(
    session: AsyncSession,
    *,
    match_id: UUID,
    before_sequence: int | None,
    after_sequence: int | None,
    limit: int,
) -> MessagePage:
    """Return the oldest messages after `after_sequence` if it is given, else the newest."""
    statement = select(*MESSAGE_COLUMNS).where(Message.match_id == match_id).limit(limit + 1)
    if before_sequence is not None:
        statement = statement.where(Message.sequence < before_sequence)
    if after_sequence is None:
        statement = statement.order_by(Message.sequence.desc())
    else:
        statement = statement.where(Message.sequence > after_sequence).order_by(Message.sequence)
    rows = (await session.execute(statement)).all()
    messages = [ChatMessage.model_validate(row) for row in rows[:limit]]
    return MessagePage(
        messages=sorted(messages, key=lambda message: message.sequence), has_more=len(rows) > limit
    )


async def get_last_messages(
    session: AsyncSession, *, match_ids: Collection[UUID]
) -> dict[UUID, ChatMessage]:
    """Return the latest message of each match that has one, by match id."""
    rows = await session.execute(
        select(*MESSAGE_COLUMNS)
        .join(Match, and_(Match.id == Message.match_id, Match.last_sequence == Message.sequence))
        .where(Match.id.in_(match_ids))
    )
    return {row.match_id: ChatMessage.model_validate(row) for row in rows}


def select_read_sequence(user_id: UUID) -> ColumnElement[int]:
    return case(
        (Match.user_a_id == user_id, Match.user_a_read_sequence), else_=Match.user_b_read_sequence
    )


def select_unread_count(user_id: UUID) -> ScalarSelect[int]:
    """Count the other member's unread messages in the `Match` of the enclosing query."""
    unread_messages = (
        select(Message.sequence)
        .where(
            Message.match_id == Match.id,
            Message.sequence > select_read_sequence(user_id),
            Message.sender_id != user_id,
        )
        .order_by(Message.sequence)
        .limit(MAX_UNREAD_COUNT)
        .correlate(Match)
        .subquery()
    )
    return select(func.count()).select_from(unread_messages).scalar_subquery()


async def count_unread_messages(session: AsyncSession, *, user_id: UUID) -> int:
    total = await session.scalar(
        select(func.sum(select_unread_count(user_id)))
        .join_from(Match, User, is_other_participant(user_id))
        .where(is_readable_by(user_id), Match.last_sequence > select_read_sequence(user_id))
    )
    return min(int(total or 0), MAX_UNREAD_COUNT)
