from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request
from starlette.requests import ClientDisconnect

from ippuku.accounts.profile_editing import complete_setup, edit_profile
from ippuku.accounts.profile_schemas import ProfileInput, ProfileSetupInput, ProfileView
from ippuku.accounts.profile_viewing import get_profile_view
from ippuku.auth.dependencies import (
    BearerCredentials,
    CurrentMember,
    CurrentUser,
    get_current_session,
    get_current_user,
)
from ippuku.codes.redemptions import CODE_LOOKUP_LIMIT
from ippuku.core.clock import NowDep, get_japan_date
from ippuku.core.database import SessionDep, open_transaction
from ippuku.core.errors import BadRequestError
from ippuku.core.rate_limits import RateLimit, RateLimiterDep
from ippuku.notifications.notifier import NotifierDep
from ippuku.photos.encoding import MAX_PHOTO_BYTES
from ippuku.photos.schemas import ProfilePhoto, build_profile_photo
from ippuku.photos.service import store_photo
from ippuku.photos.storage import PhotoStorageDep
from ippuku.users.me import Me, build_me

PHOTO_UPLOAD_LIMIT = RateLimit("photo_uploads", "60/hour")

# The route reads the body itself, after authentication, so FastAPI cannot infer this.
PHOTO_REQUEST_BODY = {
    "required": True,
    "content": {
        media_type: {"schema": {"type": "string", "format": "binary"}}
        for media_type in ("image/jpeg", "image/png", "image/webp")
    },
}

router = APIRouter(tags=["profile"])


async def authenticate_uploader(
    request: Request, credentials: BearerCredentials, now: NowDep
) -> UUID:
    """Use a transaction of its own, so that an upload in progress holds no connection."""
    async with open_transaction(request.app.state.session_factory) as session:
        user = await get_current_user(await get_current_session(credentials, session, now))
    return user.id


@router.post(
    "/photos",
    status_code=HTTPStatus.CREATED,
    max_body_size=MAX_PHOTO_BYTES,
    openapi_extra={"requestBody": PHOTO_REQUEST_BODY},
)
async def upload_photo(
    request: Request,
    user_id: Annotated[UUID, Depends(authenticate_uploader)],
    session: SessionDep,
    storage: PhotoStorageDep,
    rate_limiter: RateLimiterDep,
    now: NowDep,
) -> ProfilePhoto:
    """Store the image in the body. Others see it once a saved profile lists its id."""
    await rate_limiter.enforce_limit(PHOTO_UPLOAD_LIMIT, key=user_id)
    try:
        photo = await store_photo(
            session, storage=storage, owner_id=user_id, chunks=request.stream(), now=now
        )
    except ClientDisconnect as error:
        raise BadRequestError("The connection closed before the body ended") from error
    return build_profile_photo(photo.build_reference())


@router.post("/me/profile")
async def complete_profile(
    body: ProfileSetupInput,
    user: CurrentUser,
    session: SessionDep,
    notifier: NotifierDep,
    rate_limiter: RateLimiterDep,
    now: NowDep,
) -> Me:
    if body.code:
        await rate_limiter.enforce_limit(CODE_LOOKUP_LIMIT, key=user.id)
    await complete_setup(session, notifier=notifier, user=user, body=body, now=now)
    return build_me(user, today=get_japan_date(now))


@router.put("/me/profile")
async def update_profile(
    body: ProfileInput,
    member: CurrentMember,
    session: SessionDep,
    storage: PhotoStorageDep,
    now: NowDep,
) -> Me:
    await edit_profile(session, storage=storage, user=member, body=body, now=now)
    return build_me(member, today=get_japan_date(now))


@router.get("/profiles/{user_id}")
async def get_profile(
    user_id: UUID, member: CurrentMember, session: SessionDep, now: NowDep
) -> ProfileView:
    return await get_profile_view(session, viewer=member, user_id=user_id, now=now)
