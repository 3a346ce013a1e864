from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ippuku.core.models import Base


class SwipeKind(StrEnum):
    PASS = "pass"
    MATCHA = "matcha"
    TREAT = "treat"


class Swipe(Base):
    """The latest swipe of one member on another."""

    __tablename__ = "swipes"
    __table_args__ = (
        CheckConstraint("from_id <> to_id", name="different_users"),
        Index(None, "to_id", "kind", "created_at", "from_id"),
        Index(
            "ix_swipes_incoming",
            "to_id",
            "created_at",
            "from_id",
            postgresql_include=["kind"],
            postgresql_where=text("kind <> 'pass'"),
        ),
    )

    from_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    to_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    kind: Mapped[SwipeKind]
    created_at: Mapped[datetime]
