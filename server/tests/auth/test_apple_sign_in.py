import asyncio
from datetime import timedelta

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from sqlalchemy import select

from dev.mocks.apple_sign_in import RELAY_EMAIL
from ippuku.auth.apple import create_apple_client
from ippuku.auth.apple_credentials import retry_apple_revocations
from ippuku.auth.models import AppleRevocation
from tests.auth.apple_sign_in import SESSION_URL, create_credential, sign_in_with_apple
from tests.auth.email_sign_in import sign_in

OUTAGE = (503, "Service Unavailable")


async def test_valid_credential_starts_a_session(anonymous_client, apple):
    await sign_in_with_apple(anonymous_client, apple)

    response = await anonymous_client.get("/api/me")

    assert response.json()["email"] == RELAY_EMAIL


async def test_account_is_keyed_by_subject(anonymous_client, apple):
    first_response = await sign_in_with_apple(anonymous_client, apple)

    second_response = await sign_in_with_apple(anonymous_client, apple, email="new@example.com")

    assert second_response.json()["me"]["id"] == first_response.json()["me"]["id"]


async def test_account_is_not_merged_with_an_email_account(anonymous_client, apple, smtp_sink):
    email_response = await sign_in(anonymous_client, smtp_sink, RELAY_EMAIL)

    apple_response = await sign_in_with_apple(anonymous_client, apple)

    assert apple_response.json()["me"]["id"] != email_response.json()["me"]["id"]


async def test_concurrent_first_sign_ins_create_one_account(anonymous_client, apple):
    responses = await asyncio.gather(
        *[sign_in_with_apple(anonymous_client, apple) for _ in range(4)]
    )

    assert len({response.json()["me"]["id"] for response in responses}) == 1


@pytest.mark.parametrize(
    "claims", [{"email_verified": "false"}, {"email_verified": False}, {"email": None}]
)
async def test_unverified_or_absent_email_is_not_stored(anonymous_client, apple, claims):
    response = await sign_in_with_apple(anonymous_client, apple, **claims)

    assert response.json()["me"]["email"] is None


@pytest.mark.parametrize(
    "token_arguments",
    [
        {"aud": "host.exp.Exponent"},
        {"iss": "https://example.com"},
        {"exp": 1},
        {"exp": None},
        {"nonce": "not-issued"},
        {"nonce": None},
        {"key_id": "unknown-key"},
        {"signing_key": rsa.generate_private_key(public_exponent=65537, key_size=2048)},
        {"sub": "not-the-subject-of-the-code"},
    ],
)
async def test_invalid_identity_token_is_refused(anonymous_client, apple, token_arguments):
    response = await sign_in_with_apple(anonymous_client, apple, **token_arguments)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_apple_credential")


async def test_malformed_identity_token_is_refused(anonymous_client, apple):
    body = {"identityToken": "トークン", "authorizationCode": "code"}

    response = await anonymous_client.post(SESSION_URL, json=body)

    assert response.status_code == 400


async def test_nonce_is_single_use(anonymous_client, apple):
    credential = await create_credential(anonymous_client, apple)
    await anonymous_client.post(SESSION_URL, json=credential)

    response = await anonymous_client.post(
        SESSION_URL, json=credential | {"authorizationCode": apple.issue_code()}
    )

    assert response.status_code == 400


async def test_nonce_expires_after_ten_minutes(anonymous_client, apple, clock):
    credential = await create_credential(anonymous_client, apple)
    clock.advance_time(timedelta(minutes=10))

    response = await anonymous_client.post(SESSION_URL, json=credential)

    assert response.status_code == 400


async def test_unknown_authorization_code_is_refused(anonymous_client, apple):
    credential = await create_credential(anonymous_client, apple)

    response = await anonymous_client.post(
        SESSION_URL, json=credential | {"authorizationCode": "unknown"}
    )

    assert response.status_code == 400


@pytest.mark.parametrize("path", ["/auth/keys", "/auth/token"])
@pytest.mark.parametrize("failure", [OUTAGE, (200, "<html>"), (200, "{}")], ids=str)
async def test_outage_is_retryable(anonymous_client, apple, path, failure):
    credential = await create_credential(anonymous_client, apple)
    apple.failures_by_path[path] = failure
    first_response = await anonymous_client.post(SESSION_URL, json=credential)
    apple.failures_by_path.clear()

    second_response = await anonymous_client.post(SESSION_URL, json=credential)

    assert (first_response.status_code, second_response.status_code) == (503, 200)


async def test_refused_client_secret_is_named(anonymous_client, apple):
    apple.failures_by_path["/auth/token"] = (400, '{"error": "invalid_client"}')

    response = await sign_in_with_apple(anonymous_client, apple)

    assert response.status_code == 503
    assert "error=invalid_client" in response.json()["message"]


async def test_deletion_revokes_the_refresh_token(anonymous_client, apple):
    await sign_in_with_apple(anonymous_client, apple)

    await anonymous_client.delete("/api/me")

    assert apple.revoked_tokens == [apple.issued_tokens[0]]


async def test_outage_does_not_prevent_deletion(anonymous_client, apple):
    await sign_in_with_apple(anonymous_client, apple)
    apple.failures_by_path["/auth/revoke"] = OUTAGE

    response = await anonymous_client.delete("/api/me")

    assert response.status_code == 204


async def test_revocation_is_retried_after_an_outage(app, anonymous_client, apple, factory):
    await sign_in_with_apple(anonymous_client, apple)
    apple.failures_by_path["/auth/revoke"] = OUTAGE
    await anonymous_client.delete("/api/me")
    apple.failures_by_path.clear()

    async with factory.session_factory.begin() as session:
        await retry_apple_revocations(session, apple_client=app.state.apple_client)

    assert apple.revoked_tokens == [apple.issued_tokens[0]]
    assert await factory.fetch_all(select(AppleRevocation)) == []


async def test_sign_in_is_unavailable_without_apple_settings(app, anonymous_client, apple):
    app.state.apple_client = create_apple_client()

    response = await sign_in_with_apple(anonymous_client, apple)

    assert response.status_code == 503
