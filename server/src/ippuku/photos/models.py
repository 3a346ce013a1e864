from datetime import datetime
from typing import TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ippuku.core.models import Base, UuidPrimaryKey


class PhotoReference(TypedDict):
    """What a profile or a report snapshot stores, so that showing a photo needs no join."""

    id: str
    blurhash: str


class Photo(Base):
    """An uploaded image. Its random id is the unguessable part of its URL."""

    __tablename__ = "photos"

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    blurhash: Mapped[str]
    blurred_preview: Mapped[bytes]
    """A tiny blurred JPEG, which is all that a free member sees of an incoming matcha."""
    created_at: Mapped[datetime]
    removed_at: Mapped[datetime | None]
    """Set while only an open report retains the photo. Only staff can load it then."""

    def build_reference(self) -> PhotoReference:
        return PhotoReference(id=str(self.id), blurhash=self.blurhash)
