from fastapi import APIRouter

from ippuku.auth.dependencies import CurrentMember
from ippuku.billing import allowance
from ippuku.billing.schemas import AllowanceStatus
from ippuku.core.clock import NowDep
from ippuku.core.database import SessionDep

router = APIRouter(tags=["billing"])


@router.get("/allowance")
async def get_allowance(member: CurrentMember, session: SessionDep, now: NowDep) -> AllowanceStatus:
    return await allowance.get_allowance(session, user_id=member.id, now=now)
