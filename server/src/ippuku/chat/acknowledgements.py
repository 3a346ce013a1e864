"""Turns every outcome of a socket event into an acknowledgement, since an exception sends none."""

from collections.abc import Awaitable

import structlog
from pydantic import ValidationError

from ippuku.chat.events import SocketErrorAck
from ippuku.core.error_handlers import DATABASE_OUTAGE_ERRORS, build_validation_error_body
from ippuku.core.errors import ApiError, RateLimitError, ServiceUnavailableError
from ippuku.core.schemas import ErrorBody, SocketPayload

logger = structlog.get_logger()


async def build_ack(outcome: Awaitable[SocketPayload]) -> dict[str, object]:
    try:
        ack = await outcome
    except Exception as error:
        ack = build_error_ack(error)
    return ack.model_dump(mode="json", exclude_none=True)


def build_error_ack(error: Exception) -> SocketErrorAck:
    if isinstance(error, RateLimitError):
        return SocketErrorAck(error=error.body, retry_after_seconds=error.retry_after_seconds)
    if isinstance(error, ApiError):
        return SocketErrorAck(error=error.body)
    if isinstance(error, ValidationError):
        return SocketErrorAck(error=build_validation_error_body(error.errors()))
    if isinstance(error, DATABASE_OUTAGE_ERRORS):
        logger.error("database_unavailable", error_type=type(error).__name__)
        return SocketErrorAck(error=ServiceUnavailableError("The database is unavailable").body)
    logger.error("socket_event_failed", exc_info=error)
    return SocketErrorAck(error=ErrorBody(code="internal_error", message="The event failed"))
