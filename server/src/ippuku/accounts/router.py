from fastapi import APIRouter, Response

from ippuku.accounts.age_gate import record_birth_date
from ippuku.accounts.deletion import delete_user
from ippuku.accounts.export_links import create_export_url
from ippuku.accounts.schemas import BirthDateUpdate, DataExportLink, PreferencesUpdate, PublicConfig
from ippuku.auth.apple import AppleClientDep
from ippuku.auth.dependencies import CurrentSession, CurrentUser
from ippuku.auth.sessions import get_status_error, require_active_status
from ippuku.core.clock import NowDep, get_japan_date
from ippuku.core.database import SessionDep
from ippuku.core.error_handlers import build_error_response
from ippuku.core.settings import SettingsDep
from ippuku.notifications.notifier import NotifierDep
from ippuku.photos.storage import PhotoStorageDep
from ippuku.users.me import Me, build_me

router = APIRouter()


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
    if error := get_status_error(user.status):
        return build_error_response(error)
    return build_me(user, today=today)


@router.patch("/me/preferences", tags=["me"])
async def update_preferences(body: PreferencesUpdate, user: CurrentUser, now: NowDep) -> Me:
    for name, value in body.model_dump(by_alias=False, exclude_none=True).items():
        setattr(user, name, value)
    return build_me(user, today=get_japan_date(now))


@router.post("/me/data-export-link", tags=["account"])
async def create_data_export_link(
    user_session: CurrentSession, settings: SettingsDep, now: NowDep
) -> DataExportLink:
    require_active_status(user_session.user)
    return DataExportLink(
        url=create_export_url(session_id=user_session.id, secret_key=settings.secret_key, now=now)
    )


@router.delete("/me", tags=["account"], status_code=204)
async def delete_account(
    user_session: CurrentSession,
    session: SessionDep,
    notifier: NotifierDep,
    storage: PhotoStorageDep,
    apple_client: AppleClientDep,
    now: NowDep,
) -> None:
    await delete_user(
        session,
        user=user_session.user,
        notifier=notifier,
        storage=storage,
        apple_client=apple_client,
        now=now,
    )
