from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from ippuku.core.models import Base, UuidPrimaryKey


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("match_id", "sequence"),
        UniqueConstraint("match_id", "sender_id", "client_id"),
    )

    id: Mapped[UuidPrimaryKey]
    match_id: Mapped[UUID] = mapped_column(ForeignKey("matches.id"))
    sequence: Mapped[int]
    """Counts from 1 within the match, without gaps."""
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[str]
    body: Mapped[str]
    sent_at: Mapped[datetime]
