"""Stores a message in two statements, which are built once because this is the hottest path."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Update, and_, bindparam, case, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, aliased, load_only

from ippuku.auth.models import UserSession
from ippuku.auth.sessions import require_active_status
from ippuku.chat.events import MessageNewEvent, MessageSendRequest
from ippuku.chat.models import Message
from ippuku.chat.schemas import ChatMessage
from ippuku.core.errors import UnauthenticatedError
from ippuku.core.rate_limits import RateLimit
from ippuku.matches.models import Match
from ippuku.notifications.notifier import Notifier
from ippuku.notifications.push import PushPayload
from ippuku.users.match_access import (
    MatchNotFoundError,
    is_other_participant,
    is_readable_by,
    require_writable_match,
)
from ippuku.users.models import User

MESSAGE_RATE_LIMIT = RateLimit("messages", "120/minute")

Sender = aliased(User)

# After waiting for the lock, PostgreSQL rechecks the conditions on the match's committed row.
LOCK_MATCH = (
    select(Match.last_sequence, User.id, User.status, Sender, UserSession.id)
    .join_from(Match, User, is_other_participant(bindparam("sender_id")))
    .join(Sender, Sender.id == bindparam("sender_id"))
    .outerjoin(UserSession, UserSession.id == bindparam("session_id"))
    .options(load_only(Sender.status, Sender.first_name))
    .where(Match.id == bindparam("match_id"), is_readable_by(bindparam("sender_id")))
    .with_for_update(of=Match, key_share=True)
)


def build_store_statement() -> Update:
    """Insert a message unless its `client_id` is stored, and update the match if it was new."""
    inserted = (
        insert(Message)
        .values({name: bindparam(f"new_{name}") for name in ChatMessage.model_fields})
        .on_conflict_do_nothing(index_elements=["match_id", "sender_id", "client_id"])
        .returning(Message.match_id, Message.sender_id, Message.sequence, Message.sent_at)
        .cte()
    )

    def select_next_marker(user_id: Mapped[UUID], marker: Mapped[int]) -> ColumnElement[int]:
        # A message from the outbox can follow messages that its sender has not seen yet.
        has_read_all = and_(user_id == inserted.c.sender_id, marker == Match.last_sequence)
        return case((has_read_all, inserted.c.sequence), else_=marker)

    return (
        update(Match)
        .where(Match.id == inserted.c.match_id)
        .values(
            last_sequence=inserted.c.sequence,
            last_activity_at=inserted.c.sent_at,
            user_a_read_sequence=select_next_marker(Match.user_a_id, Match.user_a_read_sequence),
            user_b_read_sequence=select_next_marker(Match.user_b_id, Match.user_b_read_sequence),
        )
        .returning(Match.id)
    )


STORE_MESSAGE = build_store_statement()


async def send_message(
    session: AsyncSession,
    *,
    notifier: Notifier,
    sender_id: UUID,
    session_id: UUID,
    request: MessageSendRequest,
    now: datetime,
) -> ChatMessage:
    """Recheck the session, both members and the match, then store and deliver the message."""
    match_id = request.match_id
    parameters = {"match_id": match_id, "sender_id": sender_id, "session_id": session_id}
    row = (await session.execute(LOCK_MATCH, parameters)).one_or_none()
    if row is None:
        raise MatchNotFoundError(match_id)
    last_sequence, recipient_id, recipient_status, sender, stored_session_id = row
    require_active_status(sender)
    if stored_session_id is None:
        raise UnauthenticatedError(f"session_id={session_id} is revoked")
    require_writable_match(match_id=match_id, other_user_status=recipient_status)

    message = ChatMessage(
        id=uuid4(),
        match_id=match_id,
        sequence=last_sequence + 1,
        sender_id=sender_id,
        client_id=request.client_id,
        body=request.body,
        sent_at=now,
    )
    if await store_message(session, message=message):
        payload = PushPayload("message", sender.first_name or "", message.body, match_id)
        notifier.send_push(recipient_id, payload)
    else:
        message = await get_stored_message(session, duplicate=message)
    # Also emitted for a resend: the process that stored the message may have stopped before this.
    notifier.emit_to_match(match_id, MessageNewEvent(message=message))
    return message


async def store_message(session: AsyncSession, *, message: ChatMessage) -> bool:
    """Return False if the sender already used the `client_id` in this match."""
    connection = await session.connection()
    parameters = {f"new_{name}": value for name, value in message}
    return await connection.scalar(STORE_MESSAGE, parameters) is not None


async def get_stored_message(session: AsyncSession, *, duplicate: ChatMessage) -> ChatMessage:
    messages = await session.scalars(
        select(Message).filter_by(
            match_id=duplicate.match_id,
            sender_id=duplicate.sender_id,
            client_id=duplicate.client_id,
        )
    )
    return ChatMessage.model_validate(messages.one())
