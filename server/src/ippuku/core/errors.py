"""Errors that become a response. A feature subclasses them to give each refusal its own code."""

from ippuku.core.schemas import ErrorBody


class ApiError(Exception):
    status_code: int
    code: str

    def __init__(
        self,
        message: str,
        *,
        fields: dict[str, str] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.body = ErrorBody(code=self.code, message=message, fields=fields)
        self.headers = headers


class BadRequestError(ApiError):
    status_code = 400
    code = "bad_request"


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"


class PaymentRequiredError(ApiError):
    status_code = 402


class ForbiddenError(ApiError):
    """Only for a suspended, banned or underage account: the app signs out on any 403."""

    status_code = 403


class NotFoundError(ApiError):
    """Missing, blocked, hidden or someone else's. `message` must not reveal which."""

    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class InvalidFieldError(ApiError):
    status_code = 422
    code = "invalid_input"

    def __init__(self, message: str, *, field: str, reason: str) -> None:
        super().__init__(message, fields={field: reason})


class RateLimitError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, message: str, *, retry_after_seconds: int) -> None:
        super().__init__(message, headers={"Retry-After": str(retry_after_seconds)})
        self.retry_after_seconds = retry_after_seconds


class InternalServerError(ApiError):
    status_code = 500
    code = "internal_error"


class ServiceUnavailableError(ApiError):
    """`message` is logged for the operator, so it must contain no personal data."""

    status_code = 503
    code = "service_unavailable"
