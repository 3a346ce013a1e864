from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ippuku.core.models import Base, UuidPrimaryKey
from ippuku.users.models import User


class EmailCodePurpose(StrEnum):
    MEMBER_SIGN_IN = "member_sign_in"
    STAFF_SIGN_IN = "staff_sign_in"
    ACCOUNT_DELETION = "account_deletion"


class EmailCode(Base):
    """The current one-time code for an email address and purpose."""

    __tablename__ = "email_codes"

    email_hash: Mapped[bytes] = mapped_column(primary_key=True)
    purpose: Mapped[EmailCodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class AppleNonce(Base):
    __tablename__ = "apple_nonces"

    nonce_hash: Mapped[bytes] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]


class AppleRevocation(Base):
    """The refresh token of a deleted account, kept until Apple has confirmed its revocation."""

    __tablename__ = "apple_revocations"

    id: Mapped[UuidPrimaryKey]
    refresh_token: Mapped[str]


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    token_hash: Mapped[bytes] = mapped_column(unique=True)
    push_token: Mapped[str | None] = mapped_column(index=True)
    last_used_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="raise")
