from uuid import UUID

from fastapi import APIRouter

from ippuku.auth.dependencies import CurrentMember, CurrentUser
from ippuku.core.clock import NowDep
from ippuku.core.cursors import CursorDep
from ippuku.core.database import SessionDep
from ippuku.core.settings import SettingsDep
from ippuku.notifications.notifier import NotifierDep
from ippuku.safety.blocks import create_block, delete_block, get_blocked_user_page
from ippuku.safety.past_chats import get_past_chat_page
from ippuku.safety.reports import file_report
from ippuku.safety.schemas import BlockedUserPage, PastChatPage, ReportCreate, WarningNotice
from ippuku.safety.warnings import get_unacknowledged_warnings, mark_warning_acknowledged

router = APIRouter(tags=["safety"])


@router.get("/blocks")
async def list_blocked_users(
    member: CurrentMember, cursor: CursorDep, session: SessionDep
) -> BlockedUserPage:
    return await get_blocked_user_page(session, blocker_id=member.id, cursor=cursor)


@router.put("/blocks/{user_id}", status_code=204)
async def block_user(
    user_id: UUID, member: CurrentMember, session: SessionDep, notifier: NotifierDep, now: NowDep
) -> None:
    await create_block(session, notifier=notifier, blocker=member, user_id=user_id, now=now)


@router.delete("/blocks/{user_id}", status_code=204)
async def unblock_user(user_id: UUID, member: CurrentMember, session: SessionDep) -> None:
    """A match that the block closed stays closed."""
    await delete_block(session, blocker_id=member.id, user_id=user_id)


@router.post("/reports", status_code=204)
async def create_report(
    submission: ReportCreate,
    member: CurrentMember,
    session: SessionDep,
    notifier: NotifierDep,
    settings: SettingsDep,
    now: NowDep,
) -> None:
    await file_report(
        session,
        notifier=notifier,
        reporter=member,
        submission=submission,
        support_email=settings.support_email,
        now=now,
    )


@router.get("/past-chats")
async def list_past_chats(
    member: CurrentMember, cursor: CursorDep, session: SessionDep
) -> PastChatPage:
    return await get_past_chat_page(session, user_id=member.id, cursor=cursor)


@router.get("/warnings")
async def list_warnings(user: CurrentUser, session: SessionDep) -> list[WarningNotice]:
    """Return the oldest warnings that the member has not acknowledged."""
    warnings = await get_unacknowledged_warnings(session, user_id=user.id)
    return [WarningNotice.model_validate(warning) for warning in warnings]


@router.post("/warnings/{warning_id}/acknowledge", status_code=204)
async def acknowledge_warning(
    warning_id: UUID, user: CurrentUser, session: SessionDep, notifier: NotifierDep, now: NowDep
) -> None:
    await mark_warning_acknowledged(
        session, notifier=notifier, warning_id=warning_id, user_id=user.id, now=now
    )
