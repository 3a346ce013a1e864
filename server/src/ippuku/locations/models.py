from datetime import datetime
from enum import StrEnum

from sqlalchemy import Computed, ForeignKey, Index, Text, column, false
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ippuku.core.models import Base
from ippuku.locations.place_search_keys import build_search_key


class City(StrEnum):
    TOKYO = "tokyo"
    OSAKA = "osaka"
    KYOTO = "kyoto"


class PlaceKind(StrEnum):
    CAFE = "cafe"
    TEA_HOUSE = "tea_house"
    OTHER = "other"


class Station(Base):
    __tablename__ = "stations"

    id: Mapped[str] = mapped_column(primary_key=True)
    city: Mapped[City]
    name: Mapped[str]
    name_ja: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    lines: Mapped[list[str]] = mapped_column(ARRAY(Text))
    aliases: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    """Neighbourhoods and landmarks that people search for instead of `name`."""


class Place(Base):
    __tablename__ = "places"
    __table_args__ = (Index(None, "lat", "lng"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    station_id: Mapped[str] = mapped_column(ForeignKey("stations.id"))
    """The nearest station. Suggestions search by coordinates instead."""
    city: Mapped[City]
    name: Mapped[str]
    name_ja: Mapped[str | None]
    search_key: Mapped[str] = mapped_column(
        Computed(build_search_key(column("name")), persisted=True)
    )
    search_key_ja: Mapped[str | None] = mapped_column(
        Computed(build_search_key(column("name_ja")), persisted=True)
    )
    kind: Mapped[PlaceKind]
    lat: Mapped[float]
    lng: Mapped[float]
    source: Mapped[str]
    is_hidden: Mapped[bool] = mapped_column(server_default=false())
    edited_at: Mapped[datetime | None]
    """Set when staff add or change the row, after which the data loader skips it."""

    station: Mapped[Station] = relationship(lazy="raise")
