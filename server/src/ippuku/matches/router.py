from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ippuku.auth.dependencies import CurrentMember
from ippuku.core.clock import NowDep
from ippuku.core.cursors import CursorDep
from ippuku.core.database import SessionDep
from ippuku.matches.queries import get_match_details, get_match_page
from ippuku.matches.schemas import MatchDetails, MatchPage, MatchStage
from ippuku.matches.service import unmatch_user
from ippuku.notifications.notifier import NotifierDep

router = APIRouter(tags=["matches"])


@router.get("/matches")
async def list_matches(
    user: CurrentMember,
    session: SessionDep,
    now: NowDep,
    cursor: CursorDep,
    stage: MatchStage | None = None,
    limit: Annotated[int, Query(ge=1, le=50)] = 20,
) -> MatchPage:
    return await get_match_page(
        session, user=user, stage=stage, cursor=cursor, limit=limit, now=now
    )


@router.get("/matches/{match_id}")
async def get_match(
    match_id: UUID, user: CurrentMember, session: SessionDep, now: NowDep
) -> MatchDetails:
    return await get_match_details(session, match_id=match_id, user=user, now=now)


@router.post("/matches/{match_id}/close", status_code=204)
async def close_match(
    match_id: UUID, user: CurrentMember, session: SessionDep, notifier: NotifierDep, now: NowDep
) -> None:
    """Unmatch. The match never reopens."""
    await unmatch_user(session, notifier=notifier, match_id=match_id, user=user, now=now)
