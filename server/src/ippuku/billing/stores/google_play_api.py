"""Authorised requests to the purchases resources of the Google Play Developer API."""

import time
from functools import partial
from http import HTTPStatus
from typing import Annotated, TypeVar

import httpx
import jwt
from pydantic import AfterValidator, BaseModel, SecretStr, ValidationError

from ippuku.billing.errors import StoreUnavailableError
from ippuku.billing.stores.settings import GooglePlaySettings
from ippuku.core.http_client import create_http_client
from ippuku.core.settings import require_signing_key

SCOPE = "https://www.googleapis.com/auth/androidpublisher"
GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME_SECONDS = 3600
TOKEN_EXPIRY_MARGIN_SECONDS = 60
# Short, because the request holds a database connection during the lookup.
REQUEST_TIMEOUT_SECONDS = 4

# Statuses that describe the purchase itself. Any other failure can be transient.
REFUSAL_STATUSES = {
    HTTPStatus.BAD_REQUEST,
    HTTPStatus.NOT_FOUND,
    HTTPStatus.CONFLICT,
    HTTPStatus.GONE,
}

Body = TypeVar("Body", bound=BaseModel)


class ServiceAccountKey(
    BaseModel, title="GOOGLE_PLAY__SERVICE_ACCOUNT_FILE", hide_input_in_errors=True
):
    client_email: str
    private_key: Annotated[
        SecretStr, AfterValidator(partial(require_signing_key, algorithm="RS256"))
    ]
    token_uri: str


class AccessToken(BaseModel):
    access_token: str
    expires_in: int


class GooglePlayApi:
    def __init__(self, settings: GooglePlaySettings) -> None:
        self._key = ServiceAccountKey.model_validate_json(
            settings.service_account_file.read_bytes()
        )
        self._signing_key = jwt.Key.load(self._key.private_key.get_secret_value(), "RS256")
        self._base_url = (
            f"{settings.api_url}/androidpublisher/v3/applications/{settings.package_name}/purchases"
        )
        self._access_token = ""
        self._token_expires_at = 0.0

    async def send_request(
        self, method: str, path: str, params: dict[str, str] | None = None
    ) -> httpx.Response:
        """Return a success or one of `REFUSAL_STATUSES`, or raise `StoreUnavailableError`."""
        try:
            async with create_http_client(timeout_seconds=REQUEST_TIMEOUT_SECONDS) as client:
                headers = {"Authorization": f"Bearer {await self._get_access_token(client)}"}
                response = await client.request(
                    method, f"{self._base_url}/{path}", params=params, headers=headers
                )
        except httpx.HTTPError as error:
            # The error's text would contain the URL, and with it the purchase token.
            raise StoreUnavailableError(
                f"The request to Google Play failed with {type(error).__name__}"
            ) from None
        if not response.is_success and response.status_code not in REFUSAL_STATUSES:
            raise StoreUnavailableError(f"Google Play answered status={response.status_code}")
        return response

    async def _get_access_token(self, client: httpx.AsyncClient) -> str:
        issued_at = int(time.time())
        if issued_at < self._token_expires_at:
            return self._access_token
        claims = {
            "iss": self._key.client_email,
            "scope": SCOPE,
            "aud": self._key.token_uri,
            "iat": issued_at,
            "exp": issued_at + ASSERTION_LIFETIME_SECONDS,
        }
        assertion = jwt.encode(claims, self._signing_key)
        response = await client.post(
            self._key.token_uri, data={"grant_type": GRANT_TYPE, "assertion": assertion}
        )
        token = parse_response(response.raise_for_status(), AccessToken)
        self._access_token = token.access_token
        self._token_expires_at = issued_at + token.expires_in - TOKEN_EXPIRY_MARGIN_SECONDS
        return self._access_token


def parse_response(response: httpx.Response, body_class: type[Body]) -> Body:
    try:
        return body_class.model_validate_json(response.content)
    except ValidationError:
        raise StoreUnavailableError(
            f"Google Play's response is not a valid {body_class.__name__}"
        ) from None
