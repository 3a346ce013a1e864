"""Test logins, which the app's dev entry point lists on Sign-in."""

from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from ippuku.auth.sessions import create_user_session
from ippuku.core.clock import NowDep
from ippuku.core.database import SessionDep
from ippuku.core.errors import NotFoundError
from ippuku.core.schemas import Schema
from ippuku.users.models import User


class Login(Schema):
    email: str
    first_name: str
    description: str


class SessionRequest(Schema):
    email: str


class SessionResponse(Schema):
    token: str
    user_id: UUID


STAFF_EMAIL = "staff@example.com"
LOGINS = [
    Login(email="tom@example.com", first_name="Tom", description="Tokyo · free · has a treat"),
    Login(email="amara@example.com", first_name="Amara", description="Tokyo · chats with Tom"),
    Login(email="isla@example.com", first_name="Isla", description="Osaka · week unlimited"),
    Login(email="elodie@example.com", first_name="Elodie", description="Kyoto · one matcha left"),
]

router = APIRouter()


@router.get("/logins")
async def list_logins(session: SessionDep) -> list[Login]:
    """Omit a login whose account has been deleted."""
    emails = [login.email for login in LOGINS]
    existing_emails = set(await session.scalars(select(User.email).where(User.email.in_(emails))))
    return [login for login in LOGINS if login.email in existing_emails]


@router.post("/sessions")
async def create_session(body: SessionRequest, session: SessionDep, now: NowDep) -> SessionResponse:
    user_id = await session.scalar(select(User.id).where(User.email == body.email))
    if user_id is None:
        raise NotFoundError(f"No account has email={body.email}")
    token = create_user_session(session, user_id=user_id, now=now)
    return SessionResponse(token=token, user_id=user_id)
