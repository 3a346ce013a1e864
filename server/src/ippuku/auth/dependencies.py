"""The client address, and the three levels of access that a member route can require."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from ippuku.auth.errors import ProfileIncompleteError
from ippuku.auth.models import UserSession
from ippuku.auth.sessions import authenticate_token, require_active_status
from ippuku.core.clock import NowDep
from ippuku.core.database import SessionDep
from ippuku.core.errors import UnauthenticatedError
from ippuku.users.models import User

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_client_address(request: Request) -> str:
    # A connection over a Unix socket has no address.
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]


async def get_current_session(
    credentials: BearerCredentials, session: SessionDep, now: NowDep
) -> UserSession:
    if credentials is None:
        raise UnauthenticatedError("The Authorization header has no bearer token")
    return await authenticate_token(session, token=credentials.credentials, now=now)


CurrentSession = Annotated[UserSession, Depends(get_current_session)]
"""Signed in, even if sanctioned. For sign-out and deletion."""


async def get_current_user(user_session: CurrentSession) -> User:
    require_active_status(user_session.user)
    return user_session.user


CurrentUser = Annotated[User, Depends(get_current_user)]
"""Signed in and active, with or without a profile."""


async def get_current_member(user: CurrentUser) -> User:
    if not user.profile_complete:
        raise ProfileIncompleteError(f"user_id={user.id} has profile_complete=false")
    return user


CurrentMember = Annotated[User, Depends(get_current_member)]
"""Signed in and active, with a complete profile."""
