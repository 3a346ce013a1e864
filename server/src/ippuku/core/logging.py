"""JSON logs on standard output, one object a line, without personal data."""

import logging
import sys
import traceback

import structlog
from asgi_correlation_id import correlation_id
from structlog.typing import EventDict, ExcInfo, Processor, WrappedLogger


def add_request_id(_logger: WrappedLogger, _level: str, event: EventDict) -> EventDict:
    if request_id := correlation_id.get():
        event["request_id"] = request_id
    return event


def format_exception(exc_info: ExcInfo) -> str:
    """Return the types and stack traces of an exception and its causes, without their messages.

    A message can quote a member's input, as PostgreSQL's "Key (email)=(…) already exists" does.
    """
    sections = []
    error: BaseException | None = exc_info[1]
    while error is not None:
        sections.append(
            f"{type(error).__name__}\n{''.join(traceback.format_tb(error.__traceback__))}"
        )
        error = error.__cause__
    return "Caused by ".join(sections)


SHARED_PROCESSORS: list[Processor] = [
    structlog.processors.add_log_level,
    structlog.processors.TimeStamper(fmt="iso"),
    add_request_id,
    structlog.processors.ExceptionRenderer(format_exception),
]


def configure_logging(*, level: int = logging.INFO) -> None:
    """`level` applies to the server's own entries. Libraries log from WARNING up."""
    structlog.configure(
        processors=[*SHARED_PROCESSORS, structlog.processors.JSONRenderer()],
        wrapper_class=structlog.make_filtering_bound_logger(level),
    )

    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[structlog.stdlib.add_logger_name, *SHARED_PROCESSORS],
            processor=structlog.processors.JSONRenderer(),
        )
    )
    # At INFO, uvicorn logs client addresses and httpx logs URLs that contain purchase tokens.
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
