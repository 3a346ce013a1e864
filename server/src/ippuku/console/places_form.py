"""The form with which staff add or edit a place."""

from pydantic import BaseModel, ValidationError

from ippuku.console.forms import get_field_errors
from ippuku.core.errors import InvalidFieldError
from ippuku.locations.models import PlaceKind
from ippuku.locations.place_queries import SUGGESTION_RADIUS_KM
from ippuku.locations.place_schemas import MAX_NAME_LENGTH

ERROR_TEXTS = {
    "name": f"Enter a name of up to {MAX_NAME_LENGTH} characters.",
    "name_ja": f"Use up to {MAX_NAME_LENGTH} characters.",
    "kind": "Choose a kind.",
    "coordinates": "Enter the latitude, then the longitude, such as 35.6595, 139.7005.",
}
NO_STATION_TEXT = f"No station that Ippuku covers is within {SUGGESTION_RADIUS_KM} km of there."


class PlaceFormValues(BaseModel):
    """The fields as typed, so that a refused form can be shown again."""

    name: str = ""
    name_ja: str = ""
    kind: str = PlaceKind.CAFE
    coordinates: str = ""


def get_place_errors(error: ValidationError | InvalidFieldError) -> dict[str, str]:
    if isinstance(error, InvalidFieldError):
        return {"coordinates": NO_STATION_TEXT}
    return get_field_errors(error, ERROR_TEXTS)
