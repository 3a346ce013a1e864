from datetime import datetime
from typing import Annotated

from pydantic import BeforeValidator, StringConstraints

from ippuku.codes.models import CodeKind
from ippuku.core.schemas import Schema
from ippuku.core.text import fold_identifier, normalize_text

MAX_CODE_LENGTH = 20


def normalize_code(value: object) -> object:
    text = normalize_text(value)
    return fold_identifier(text).upper() if isinstance(text, str) else text


NormalizedCode = BeforeValidator(normalize_code)

TypedCode = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_CODE_LENGTH), NormalizedCode
]
"""Whatever a member typed, in the form in which codes are stored."""

WellFormedCode = Annotated[
    str, StringConstraints(pattern=rf"^[A-Z0-9]{{4,{MAX_CODE_LENGTH}}}$"), NormalizedCode
]


class CodeInput(Schema):
    code: TypedCode


class CodeOffer(Schema):
    code: str
    kind: CodeKind
    matchas: int
    trial_days: int
    """Days of unlimited access. Only a member's invite code has any."""


class Coupon(CodeOffer):
    is_claimable: bool
    entered_at: datetime
    claimed_at: datetime | None


class CouponList(Schema):
    coupons: list[Coupon]


class InviteSummary(Schema):
    code: str
    url: str
    """The public page that shows `code` and opens the app."""
    completed_invitee_count: int
    trial_days: int
