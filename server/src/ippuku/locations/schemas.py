from ippuku.core.schemas import Schema
from ippuku.locations.models import City


class StationOption(Schema):
    """A station with everything that the search on the phone matches and ranks by."""

    id: str
    city: City
    name: str
    name_ja: str
    lines: list[str]
    aliases: list[str]


class StationList(Schema):
    stations: list[StationOption]
