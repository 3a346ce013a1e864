"""The OpenAPI document, from which the app's client and socket types are generated."""

from collections.abc import Iterator
from typing import Any

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from pydantic.json_schema import models_json_schema

from ippuku.core.schemas import ErrorBody, SocketEvent, SocketPayload

ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorBody, "description": "The request is refused"},
    503: {"model": ErrorBody, "description": "The database, SMTP or a store is unavailable"},
}


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def find_socket_payloads(base: type[SocketPayload]) -> Iterator[type[SocketPayload]]:
    for subclass in base.__subclasses__():
        if subclass is not SocketEvent:
            yield subclass
        yield from find_socket_payloads(subclass)


def build_openapi_document(app: FastAPI) -> dict[str, Any]:
    """Return the HTTP routes, with the socket payloads added to the components."""
    _, socket_schema = models_json_schema(
        [(payload, "serialization") for payload in find_socket_payloads(SocketPayload)],
        ref_template="#/components/schemas/{model}",
    )
    document = app.openapi()
    schemas = socket_schema["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document
