"""The form with which staff create a code."""

from datetime import date, datetime, time, timedelta
from typing import Annotated

from pydantic import BaseModel, Field, StringConstraints, ValidationInfo, field_validator

from ippuku.codes.models import CodeKind
from ippuku.codes.schemas import MAX_CODE_LENGTH, WellFormedCode
from ippuku.core.clock import JAPAN_TIME_ZONE
from ippuku.core.text import NormalizedText

MAX_ISSUER_NAME_LENGTH = 80
MAX_MATCHA_COUNT = 100
MAX_USE_COUNT = 1_000_000
MAX_VALIDITY_YEARS = 5

ERROR_TEXTS = {
    "issuer_name": f"Enter a name of up to {MAX_ISSUER_NAME_LENGTH} characters.",
    "code": f"Use 4 to {MAX_CODE_LENGTH} letters and digits.",
    "kind": "Choose a kind.",
    "matchas": f"Enter a whole number from 1 to {MAX_MATCHA_COUNT}.",
    "max_uses": f"Enter a whole number from 1 to {MAX_USE_COUNT:,}.",
    "last_date": f"Choose a day from today to {MAX_VALIDITY_YEARS} years ahead.",
}


class CodeForm(BaseModel):
    """Validate with today's date in Japan as the context."""

    issuer_name: Annotated[
        str, StringConstraints(min_length=1, max_length=MAX_ISSUER_NAME_LENGTH), NormalizedText
    ]
    code: WellFormedCode | None = None
    kind: CodeKind
    matchas: Annotated[int, Field(ge=1, le=MAX_MATCHA_COUNT)]
    max_uses: Annotated[int, Field(ge=1, le=MAX_USE_COUNT)] | None = None
    last_date: date | None = None

    @field_validator("last_date")
    @classmethod
    def validate_last_date(cls, last_date: date, info: ValidationInfo[date]) -> date:
        if not 0 <= (last_date - info.context).days <= MAX_VALIDITY_YEARS * 366:
            raise ValueError(f"last_date is not within {MAX_VALIDITY_YEARS} years from today")
        return last_date

    def compute_expiry_time(self) -> datetime | None:
        """Return the midnight in Japan that ends `last_date`."""
        if self.last_date is None:
            return None
        return datetime.combine(self.last_date + timedelta(days=1), time.min, JAPAN_TIME_ZONE)
