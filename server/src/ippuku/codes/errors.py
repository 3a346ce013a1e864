from enum import StrEnum

from ippuku.core.errors import ConflictError, InvalidFieldError


class CodeRejection(StrEnum):
    UNKNOWN = "code_unknown"
    EXPIRED = "code_expired"
    USED_UP = "code_used_up"
    OWN = "code_own"
    ALREADY_REDEEMED = "code_already_redeemed"
    SETUP_ONLY = "code_setup_only"


class CodeRejectedError(InvalidFieldError):
    def __init__(self, rejection: CodeRejection) -> None:
        super().__init__(
            f"code is rejected with reason={rejection}", field="code", reason=rejection
        )


class CouponAlreadyClaimedError(ConflictError):
    code = "coupon_already_claimed"


class CodeTakenError(ConflictError):
    code = "code_taken"
