"""Apple's key, token and revocation endpoints on loopback, signing with keys made here."""

import secrets
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import jwt
from aiohttp import web
from aiohttp.test_utils import TestServer
from aiohttp.typedefs import Handler
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from ippuku.auth.apple import AppleSettings

ISSUER = "https://appleid.apple.com"
BUNDLE_ID = "app.ippuku"
TEAM_ID = "TEAM123456"
DEVELOPER_KEY_ID = "KEY1234567"
SIGNING_KEY_ID = "apple-key"
SUBJECT = "001234.abcdef.0456"
RELAY_EMAIL = "k7x2@privaterelay.appleid.com"

SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
DEVELOPER_KEY = ec.generate_private_key(ec.SECP256R1())

APPLE_SETTINGS = AppleSettings(
    apple_sign_in_bundle_id=BUNDLE_ID,
    apple_sign_in_team_id=TEAM_ID,
    apple_sign_in_key_id=DEVELOPER_KEY_ID,
    apple_sign_in_private_key=DEVELOPER_KEY.private_bytes(
        Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()
    ).decode(),
)


def create_identity_token(
    *, signing_key: rsa.RSAPrivateKey = SIGNING_KEY, key_id: str = SIGNING_KEY_ID, **claims: object
) -> str:
    """A claim that is passed as None is omitted."""
    defaults = {
        "iss": ISSUER,
        "aud": BUNDLE_ID,
        "sub": SUBJECT,
        "iat": int(time.time()),
        "exp": int(time.time()) + 600,
        "email": RELAY_EMAIL,
        "email_verified": "true",
    }
    payload = {name: value for name, value in (defaults | claims).items() if value is not None}
    return jwt.encode(payload, jwt.Key.load(signing_key, "RS256"), headers={"kid": key_id})


class MockAppleSignIn:
    def __init__(self) -> None:
        self.failures_by_path: dict[str, tuple[int, str]] = {}
        """The status and body that replace the response at each path."""
        self.issued_tokens: list[str] = []
        self.revoked_tokens: list[str] = []
        self._subjects_by_code: dict[str, str] = {}

    @asynccontextmanager
    async def run_server(self) -> AsyncIterator[None]:
        app = web.Application(middlewares=[self._simulate_failure])
        app.router.add_get("/auth/keys", self._list_keys)
        app.router.add_post("/auth/token", self._exchange_code)
        app.router.add_post("/auth/revoke", self._revoke_token)
        async with TestServer(app, host="127.0.0.1") as server:
            self.url = f"http://127.0.0.1:{server.port}"
            yield

    def issue_code(self, subject: str = SUBJECT) -> str:
        code = secrets.token_hex(8)
        self._subjects_by_code[code] = subject
        return code

    @web.middleware
    async def _simulate_failure(self, request: web.Request, handler: Handler) -> web.StreamResponse:
        if request.path in self.failures_by_path:
            status, body = self.failures_by_path[request.path]
            return web.Response(status=status, text=body)
        return await handler(request)

    async def _list_keys(self, _request: web.Request) -> web.Response:
        key = jwt.algorithms.RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
        return web.json_response({"keys": [key | {"kid": SIGNING_KEY_ID, "use": "sig"}]})

    async def _exchange_code(self, request: web.Request) -> web.Response:
        form = await read_authenticated_form(request)
        subject = self._subjects_by_code.pop(form["code"], None)
        if subject is None or form["grant_type"] != "authorization_code":
            return web.json_response({"error": "invalid_grant"}, status=400)
        self.issued_tokens.append(secrets.token_hex(16))
        id_token = create_identity_token(sub=subject)
        return web.json_response({"id_token": id_token, "refresh_token": self.issued_tokens[-1]})

    async def _revoke_token(self, request: web.Request) -> web.Response:
        form = await read_authenticated_form(request)
        self.revoked_tokens.append(form["token"])
        return web.Response()


async def read_authenticated_form(request: web.Request) -> dict[str, str]:
    form = {name: str(value) for name, value in (await request.post()).items()}
    client_secret = jwt.decode_complete(
        form["client_secret"],
        jwt.Key.load(DEVELOPER_KEY.public_key(), "ES256"),
        audience=ISSUER,
        issuer=TEAM_ID,
        subject=form["client_id"],
        options={"require": ["iat", "exp", "sub"]},
    )
    assert client_secret["header"]["kid"] == DEVELOPER_KEY_ID
    assert form["client_id"] == BUNDLE_ID
    return form
