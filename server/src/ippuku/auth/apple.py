"""Calls to Apple: identity token verification, the code exchange and revocation."""

import json
import os
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import partial
from typing import Annotated, Protocol

import httpx
import jwt
from anyio import to_thread
from fastapi import Depends, Request
from pydantic import AfterValidator, BaseModel, SecretStr, ValidationError
from pydantic_settings import BaseSettings

from ippuku.auth.errors import InvalidAppleCredentialError
from ippuku.core.errors import ServiceUnavailableError
from ippuku.core.http_client import create_http_client
from ippuku.core.settings import require_signing_key
from ippuku.core.text import fold_text

APPLE_ORIGIN = "https://appleid.apple.com"
TIMEOUT_SECONDS = 5
CLOCK_SKEW_LEEWAY = timedelta(minutes=1)
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)
# PyJWKClient does not wrap a connection reset or a response that is not JSON.
KEY_FETCH_ERRORS = (
    jwt.PyJWKClientConnectionError,
    jwt.PyJWKSetError,
    ConnectionError,
    json.JSONDecodeError,
)


class AppleSettings(BaseSettings, env_ignore_empty=True, hide_input_in_errors=True):
    apple_sign_in_bundle_id: str
    """The only accepted audience, so a token that was issued to Expo Go is refused."""
    apple_sign_in_team_id: str
    apple_sign_in_key_id: str
    apple_sign_in_private_key: Annotated[
        SecretStr, AfterValidator(partial(require_signing_key, algorithm="ES256"))
    ]
    """The text of the `.p8` file."""


@dataclass(frozen=True)
class AppleIdentity:
    subject: str
    nonce: str
    email: str | None
    """None unless Apple has verified the address."""


class AppleClient(Protocol):
    """Each method raises `ServiceUnavailableError` if Apple cannot answer."""

    async def verify_identity_token(self, identity_token: str) -> AppleIdentity: ...

    async def exchange_code(self, authorization_code: str, *, subject: str) -> str:
        """Return the refresh token for `subject`, which revocation needs."""

    async def revoke_token(self, refresh_token: str) -> None: ...


class IdentityClaims(BaseModel):
    sub: str
    nonce: str = ""
    email: str | None = None
    # Apple sends a boolean or the string "true" or "false", all of which Pydantic parses.
    email_verified: bool = False


class TokenResponse(BaseModel):
    id_token: str
    refresh_token: str


class ErrorResponse(BaseModel):
    error: str


class HttpAppleClient:
    def __init__(self, settings: AppleSettings, *, origin: str = APPLE_ORIGIN) -> None:
        self._settings = settings
        self._origin = origin
        self._private_key = jwt.Key.load(
            settings.apple_sign_in_private_key.get_secret_value(), "ES256"
        )
        self._key_client = jwt.PyJWKClient(f"{origin}/auth/keys", timeout=TIMEOUT_SECONDS)

    async def verify_identity_token(self, identity_token: str) -> AppleIdentity:
        try:
            # PyJWKClient blocks while it fetches Apple's keys.
            key = await to_thread.run_sync(
                self._key_client.get_signing_key_from_jwt, identity_token
            )
            payload = jwt.decode(
                identity_token,
                key,
                algorithms=["RS256"],
                audience=self._settings.apple_sign_in_bundle_id,
                issuer=APPLE_ORIGIN,
                leeway=CLOCK_SKEW_LEEWAY,
                options={"require": ["exp", "iat", "sub"]},
            )
        except KEY_FETCH_ERRORS as error:
            raise ServiceUnavailableError("Apple's signing keys are unavailable") from error
        except jwt.PyJWTError as error:
            raise InvalidAppleCredentialError(
                f"identity_token failed with {type(error).__name__}"
            ) from error
        claims = IdentityClaims.model_validate(payload)
        email = fold_text(claims.email) if claims.email and claims.email_verified else None
        return AppleIdentity(subject=claims.sub, nonce=claims.nonce, email=email)

    async def exchange_code(self, authorization_code: str, *, subject: str) -> str:
        response = await self._post_form(
            "/auth/token", {"code": authorization_code, "grant_type": "authorization_code"}
        )
        if get_error_code(response) == "invalid_grant":
            raise InvalidAppleCredentialError("authorization_code is used or expired")
        require_success(response)
        try:
            tokens = TokenResponse.model_validate_json(response.content)
        except ValidationError:
            raise ServiceUnavailableError("Apple's response is not a valid TokenResponse") from None
        if (await self.verify_identity_token(tokens.id_token)).subject != subject:
            raise InvalidAppleCredentialError("authorization_code belongs to another subject")
        return tokens.refresh_token

    async def revoke_token(self, refresh_token: str) -> None:
        form = {"token": refresh_token, "token_type_hint": "refresh_token"}
        require_success(await self._post_form("/auth/revoke", form))

    async def _post_form(self, path: str, form: dict[str, str]) -> httpx.Response:
        credentials = {
            "client_id": self._settings.apple_sign_in_bundle_id,
            "client_secret": self._create_client_secret(),
        }
        try:
            async with create_http_client(timeout_seconds=TIMEOUT_SECONDS) as client:
                return await client.post(f"{self._origin}{path}", data=credentials | form)
        except httpx.TransportError as error:
            raise ServiceUnavailableError(f"Apple did not answer at path={path}") from error

    def _create_client_secret(self) -> str:
        settings = self._settings
        # Apple checks these times against its own clock, so they are always the system's.
        now = datetime.now(UTC)
        claims = {
            "iss": settings.apple_sign_in_team_id,
            "sub": settings.apple_sign_in_bundle_id,
            "aud": APPLE_ORIGIN,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode(claims, self._private_key, headers={"kid": settings.apple_sign_in_key_id})


def get_error_code(response: httpx.Response) -> str | None:
    """Return the OAuth error code. A wrong team id, key id or key gives `invalid_client`."""
    try:
        return ErrorResponse.model_validate_json(response.content).error
    except ValidationError:
        return None


def require_success(response: httpx.Response) -> None:
    if not response.is_success:
        raise ServiceUnavailableError(
            f"Apple answered path={response.url.path} with status={response.status_code}"
            f" and error={get_error_code(response)}"
        )


def create_apple_client() -> AppleClient | None:
    """Return None if no `APPLE_SIGN_IN_*` variable is set. An incomplete set is an error."""
    if not any(os.environ.get(name.upper()) for name in AppleSettings.model_fields):
        return None
    return HttpAppleClient(AppleSettings())


async def get_apple_client(request: Request) -> AppleClient | None:
    apple_client: AppleClient | None = request.app.state.apple_client
    return apple_client


AppleClientDep = Annotated[AppleClient | None, Depends(get_apple_client)]
