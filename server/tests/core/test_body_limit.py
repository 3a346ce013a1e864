import pytest

from ippuku.routes import MAX_BODY_BYTES

PATH = "/api/auth/email/code"
JSON_HEADERS = {"Content-Type": "application/json"}


async def test_declared_length_over_limit_is_refused(client):
    response = await client.post(PATH, content=b" " * (MAX_BODY_BYTES + 1), headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


async def test_chunked_body_over_limit_is_refused_before_its_end(client):
    async def stream_chunks():
        yield b" " * (MAX_BODY_BYTES + 1)
        pytest.fail("The server read past the limit")

    response = await client.post(PATH, content=stream_chunks(), headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


async def test_body_at_limit_reaches_validation(client):
    response = await client.post(PATH, content=b"{}".ljust(MAX_BODY_BYTES), headers=JSON_HEADERS)

    assert response.status_code == 422
