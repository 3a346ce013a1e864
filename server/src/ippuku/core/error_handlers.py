"""Conversion of exceptions to `{code, message, fields?}` responses."""

from collections.abc import Sequence
from http import HTTPStatus
from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from ippuku.core.errors import (
    ApiError,
    InvalidFieldError,
    PayloadTooLargeError,
    ServiceUnavailableError,
)
from ippuku.core.schemas import ErrorBody

DATABASE_OUTAGE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)

logger = structlog.get_logger()


def build_error_response(error: ApiError) -> JSONResponse:
    """Use directly for a refusal whose changes must be committed, since raising rolls back."""
    return JSONResponse(error.body.model_dump(exclude_none=True), error.status_code, error.headers)


def build_validation_error_body(errors: Sequence[Any]) -> ErrorBody:
    """Summarise Pydantic `errors` without repeating the submitted values."""
    errors_by_field = {get_field_name(error["loc"]): error for error in errors}
    return ErrorBody(
        code=InvalidFieldError.code,
        message="; ".join(f"{field}: {error['msg']}" for field, error in errors_by_field.items()),
        fields={field: error["type"] for field, error in errors_by_field.items()},
    )


def get_field_name(location: Sequence[str | int]) -> str:
    return next((part for part in reversed(location) if isinstance(part, str)), "body")


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        if isinstance(error, ServiceUnavailableError):
            logger.error("service_unavailable", reason=str(error))
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        body = build_validation_error_body(error.errors())
        return JSONResponse(body.model_dump(), InvalidFieldError.status_code)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == PayloadTooLargeError.status_code:
            return build_error_response(PayloadTooLargeError(error.detail))
        body = ErrorBody(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        return JSONResponse(body.model_dump(exclude_none=True), error.status_code, error.headers)

    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", error_type=type(error).__name__)
        return build_error_response(ServiceUnavailableError("The database is unavailable"))

    for error_class in DATABASE_OUTAGE_ERRORS:
        app.add_exception_handler(error_class, handle_database_outage)
