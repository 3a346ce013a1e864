from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ippuku.auth.dependencies import CurrentMember, CurrentSession
from ippuku.chat import sending
from ippuku.chat.events import MessageSendRequest
from ippuku.chat.queries import count_unread_messages, get_message_page
from ippuku.chat.read_markers import advance_read_marker
from ippuku.chat.schemas import ChatMessage, MessagePage, ReadMarker, SequenceNumber, UnreadTotal
from ippuku.core.clock import NowDep
from ippuku.core.database import SessionDep
from ippuku.core.rate_limits import RateLimiterDep
from ippuku.notifications.notifier import NotifierDep
from ippuku.users.match_access import get_readable_match

router = APIRouter(tags=["chat"])


@router.get("/matches/{match_id}/messages")
async def list_messages(
    match_id: UUID,
    user: CurrentMember,
    session: SessionDep,
    before_sequence: Annotated[SequenceNumber | None, Query(alias="beforeSequence")] = None,
    after_sequence: Annotated[SequenceNumber | None, Query(alias="afterSequence")] = None,
    limit: Annotated[int, Query(ge=1, le=100)] = 50,
) -> MessagePage:
    """Page back through history with `beforeSequence`, or catch up with `afterSequence`."""
    await get_readable_match(session, match_id=match_id, user_id=user.id)
    return await get_message_page(
        session,
        match_id=match_id,
        before_sequence=before_sequence,
        after_sequence=after_sequence,
        limit=limit,
    )


@router.post("/messages")
async def send_message(
    request: MessageSendRequest,
    user: CurrentMember,
    user_session: CurrentSession,
    session: SessionDep,
    notifier: NotifierDep,
    rate_limiter: RateLimiterDep,
    now: NowDep,
) -> ChatMessage:
    """Do what `message:send` does, for a network that blocks WebSockets."""
    await rate_limiter.enforce_limit(sending.MESSAGE_RATE_LIMIT, key=user.id)
    return await sending.send_message(
        session,
        notifier=notifier,
        sender_id=user.id,
        session_id=user_session.id,
        request=request,
        now=now,
    )


@router.put("/matches/{match_id}/read-marker", status_code=204)
async def update_read_marker(
    match_id: UUID, marker: ReadMarker, user: CurrentMember, session: SessionDep
) -> None:
    await advance_read_marker(session, match_id=match_id, user_id=user.id, sequence=marker.sequence)


@router.get("/unread-total")
async def get_unread_total(user: CurrentMember, session: SessionDep) -> UnreadTotal:
    return UnreadTotal(unread_count=await count_unread_messages(session, user_id=user.id))
