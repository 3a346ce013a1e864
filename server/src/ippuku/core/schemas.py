"""Base classes for JSON payloads."""

from typing import ClassVar

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class Schema(BaseModel):
    """A payload that is snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


class SocketPayload(Schema):
    """A socket payload. Every subclass is published in the OpenAPI components."""


class SocketEvent(SocketPayload):
    """A payload that the server emits under `event_name`."""

    event_name: ClassVar[str]


class ErrorBody(Schema):
    code: str
    """Stable identifier, which the app maps to text for the member."""
    message: str
    fields: dict[str, str] | None = None
    """Reason code for each invalid field, by camelCase field name."""
