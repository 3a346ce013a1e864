"""Calls to Apple: identity token verification, the code exchange and revocation."""

import os
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated, Protocol

import httpx
import jwt
from anyio import to_thread
from fastapi import Depends, Request
from pydantic import BaseModel, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from ippuku.auth.errors import InvalidAppleCredentialError
from ippuku.core.errors import ServiceUnavailableError
from ippuku.core.text import fold_text

APPLE_ORIGIN = "https://appleid.apple.com"
TIMEOUT_SECONDS = 5
CLOCK_SKEW_LEEWAY = timedelta(minutes=1)
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


class AppleSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="APPLE_SIGN_IN_")

    bundle_id: str
    """The only accepted audience, so a token that was issued to Expo Go is refused."""
    team_id: str
    key_id: str
    private_key: SecretStr
    """The PEM text of the `.p8` key that `key_id` names."""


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


class HttpAppleClient:
    def __init__(self, settings: AppleSettings, *, origin: str = APPLE_ORIGIN) -> None:
        self._settings = settings
        self._origin = origin
        self._private_key = jwt.Key.load(settings.private_key.get_secret_value(), "ES256")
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
                audience=self._settings.bundle_id,
                issuer=APPLE_ORIGIN,
                leeway=CLOCK_SKEW_LEEWAY,
                options={"require": ["exp", "iat", "sub"]},
            )
        except jwt.PyJWKClientConnectionError as error:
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
        if response.is_client_error and "invalid_grant" in response.text:
            raise InvalidAppleCredentialError("authorization_code is used or expired")
        require_success(response)
        tokens = TokenResponse.model_validate_json(response.content)
        if (await self.verify_identity_token(tokens.id_token)).subject != subject:
            raise InvalidAppleCredentialError("authorization_code belongs to another subject")
        return tokens.refresh_token

    async def revoke_token(self, refresh_token: str) -> None:
        form = {"token": refresh_token, "token_type_hint": "refresh_token"}
        require_success(await self._post_form("/auth/revoke", form))

    async def _post_form(self, path: str, form: dict[str, str]) -> httpx.Response:
        credentials = {
            "client_id": self._settings.bundle_id,
            "client_secret": self._create_client_secret(),
        }
        try:
            async with httpx.AsyncClient(base_url=self._origin, timeout=TIMEOUT_SECONDS) as client:
                return await client.post(path, data=credentials | form)
        except httpx.TransportError as error:
            raise ServiceUnavailableError(f"Apple did not answer at path={path}") from error

    def _create_client_secret(self) -> str:
        settings = self._settings
        # Apple checks these times against its own clock, so they are always the system's.
        now = datetime.now(UTC)
        claims = {
            "iss": settings.team_id,
            "sub": settings.bundle_id,
            "aud": APPLE_ORIGIN,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode(claims, self._private_key, headers={"kid": settings.key_id})


def require_success(response: httpx.Response) -> None:
    if not response.is_success:
        raise ServiceUnavailableError(
            f"Apple answered path={response.url.path} with status={response.status_code}"
        )


def create_apple_client() -> AppleClient | None:
    """Return None if no `APPLE_SIGN_IN_*` variable is set. An incomplete set is an error."""
    prefix = AppleSettings.model_config["env_prefix"]
    if not any(name.startswith(prefix) for name in os.environ):
        return None
    return HttpAppleClient(AppleSettings())


async def get_apple_client(request: Request) -> AppleClient | None:
    apple_client: AppleClient | None = request.app.state.apple_client
    return apple_client


AppleClientDep = Annotated[AppleClient | None, Depends(get_apple_client)]
