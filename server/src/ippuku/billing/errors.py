from ippuku.core.errors import (
    BadRequestError,
    ConflictError,
    PaymentRequiredError,
    ServiceUnavailableError,
)


class AllowanceExhaustedError(PaymentRequiredError):
    code = "allowance_exhausted"


class EntitlementRequiredError(PaymentRequiredError):
    code = "entitlement_required"


class ReceiptRejectedError(BadRequestError):
    code = "receipt_rejected"


class StoreNotConfiguredError(BadRequestError):
    code = "store_not_configured"


class PurchasePendingError(ConflictError):
    """The store has not collected the payment yet, so the app keeps the receipt."""

    code = "purchase_pending"


class PurchaseOwnerError(ConflictError):
    code = "purchase_owned_by_other_account"


class StoreUnavailableError(ServiceUnavailableError):
    code = "store_unavailable"
