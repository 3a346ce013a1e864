"""The HTTP client for calls to outside services."""

import ssl
from functools import cache

import httpx


@cache
def get_ssl_context() -> ssl.SSLContext:
    """Cached, because loading the CA certificates blocks the event loop for 25 ms."""
    return httpx.create_ssl_context()


def create_http_client(*, timeout_seconds: float) -> httpx.AsyncClient:
    return httpx.AsyncClient(verify=get_ssl_context(), timeout=timeout_seconds)
