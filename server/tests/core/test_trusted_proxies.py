import httpx
import pytest
from fastapi import Request

from ippuku.core.settings import Settings


@pytest.fixture
def settings(settings):
    return Settings(**dict(settings) | {"trusted_proxies": "192.0.2.0/28, 192.0.2.100"})


@pytest.mark.parametrize(
    ("peer_address", "forwarded_for", "expected_address"),
    [
        pytest.param("192.0.2.5", "203.0.113.7", "203.0.113.7", id="trusted network"),
        pytest.param("192.0.2.100", "203.0.113.7", "203.0.113.7", id="trusted address"),
        pytest.param("192.0.2.99", "203.0.113.7", "192.0.2.99", id="untrusted peer"),
        pytest.param("127.0.0.1", "203.0.113.7", "127.0.0.1", id="unlisted loopback"),
        pytest.param("192.0.2.5", "198.51.100.1, 203.0.113.7", "203.0.113.7", id="client's entry"),
    ],
)
async def test_client_address(app, peer_address, forwarded_for, expected_address):
    @app.get("/api/address")
    async def get_address(request: Request):
        return request.client.host

    transport = httpx.ASGITransport(app, client=(peer_address, 50000))

    async with httpx.AsyncClient(transport=transport, base_url="https://ippuku.test") as client:
        response = await client.get("/api/address", headers={"X-Forwarded-For": forwarded_for})

    assert response.json() == expected_address
