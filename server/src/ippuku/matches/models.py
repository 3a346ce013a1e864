from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from ippuku.core.models import Base, UuidPrimaryKey


class MatchState(StrEnum):
    ACTIVE = "active"
    CLOSED = "closed"


class Match(Base):
    __tablename__ = "matches"
    __table_args__ = (
        CheckConstraint("user_a_id < user_b_id", name="ordered_users"),
        UniqueConstraint("user_a_id", "user_b_id"),
    )

    id: Mapped[UuidPrimaryKey]
    user_a_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    user_b_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    state: Mapped[MatchState] = mapped_column(default=MatchState.ACTIVE)
    created_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]
    last_activity_at: Mapped[datetime]
    """Time of the match, its latest message or its latest plan change. Chats sorts by it."""
    last_sequence: Mapped[int] = mapped_column(default=0)
    """Sequence number of the latest message."""
    user_a_read_sequence: Mapped[int] = mapped_column(default=0)
    user_b_read_sequence: Mapped[int] = mapped_column(default=0)

    def get_other_user_id(self, user_id: UUID) -> UUID:
        return self.user_b_id if user_id == self.user_a_id else self.user_a_id
