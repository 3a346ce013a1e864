from fastapi import APIRouter, Response

from ippuku.accounts.age_gate import record_birth_date
from ippuku.accounts.schemas import BirthDateUpdate, PreferencesUpdate, PublicConfig
from ippuku.accounts.sign_in_router import router as sign_in_router
from ippuku.auth.dependencies import CurrentUser
from ippuku.auth.sessions import get_status_error
from ippuku.core.clock import NowDep, get_japan_date
from ippuku.core.database import SessionDep
from ippuku.core.error_handlers import build_error_response
from ippuku.core.settings import SettingsDep
from ippuku.users.me import Me, build_me

router = APIRouter()
router.include_router(sign_in_router)


@router.get("/config", tags=["config"])
async def get_config(settings: SettingsDep) -> PublicConfig:
    return PublicConfig.model_validate(settings)


@router.get("/me", tags=["me"])
async def get_me(user: CurrentUser, now: NowDep) -> Me:
    return build_me(user, today=get_japan_date(now))


@router.put("/me/birth-date", tags=["me"], response_model=Me)
async def set_birth_date(
    body: BirthDateUpdate, user: CurrentUser, session: SessionDep, now: NowDep
) -> Me | Response:
    today = get_japan_date(now)
    await record_birth_date(session, user=user, birth_date=body.birth_date, today=today)
    if error := get_status_error(user):
        return build_error_response(error)
    return build_me(user, today=today)


@router.patch("/me/preferences", tags=["me"])
async def update_preferences(body: PreferencesUpdate, user: CurrentUser, now: NowDep) -> Me:
    for name, value in body.model_dump(by_alias=False, exclude_none=True).items():
        setattr(user, name, value)
    return build_me(user, today=get_japan_date(now))
