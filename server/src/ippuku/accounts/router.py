from fastapi import APIRouter

from ippuku.auth.dependencies import CurrentUser
from ippuku.core.clock import NowDep, get_japan_date
from ippuku.users.me import Me, build_me

router = APIRouter(tags=["me"])


@router.get("/me")
async def get_me(user: CurrentUser, now: NowDep) -> Me:
    return build_me(user, today=get_japan_date(now))
