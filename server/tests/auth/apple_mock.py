"""Apple's key, token and revocation endpoints on loopback, signing with keys made here."""

import secrets
import time
from contextlib import asynccontextmanager

import jwt
from aiohttp import web
from aiohttp.test_utils import TestServer
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa

from ippuku.auth.apple import AppleSettings, HttpAppleClient

ISSUER = "https://appleid.apple.com"
SUBJECT = "001234.abcdef.0456"
RELAY_EMAIL = "k7x2@privaterelay.appleid.com"

SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
DEVELOPER_KEY = ec.generate_private_key(ec.SECP256R1())

APPLE_SETTINGS = AppleSettings(
    bundle_id="app.ippuku",
    team_id="TEAM123456",
    key_id="KEY1234567",
    private_key=DEVELOPER_KEY.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode(),
)


def create_identity_token(*, signing_key=SIGNING_KEY, key_id="apple-key", **claims):
    """A claim that is passed as None is omitted."""
    defaults = {
        "iss": ISSUER,
        "aud": APPLE_SETTINGS.bundle_id,
        "sub": SUBJECT,
        "iat": int(time.time()),
        "exp": int(time.time()) + 600,
        "email": RELAY_EMAIL,
        "email_verified": "true",
    }
    payload = {name: value for name, value in (defaults | claims).items() if value is not None}
    return jwt.encode(payload, jwt.Key.load(signing_key, "RS256"), headers={"kid": key_id})


class AppleMock:
    def __init__(self):
        self.client = None
        self.failing_paths = set()
        self.subjects_by_code = {}
        self.issued_tokens = []
        self.revoked_tokens = []

    @asynccontextmanager
    async def run_server(self):
        app = web.Application(middlewares=[self.simulate_outage])
        app.router.add_get("/auth/keys", self.list_keys)
        app.router.add_post("/auth/token", self.exchange_code)
        app.router.add_post("/auth/revoke", self.revoke_token)
        async with TestServer(app, host="127.0.0.1") as server:
            self.client = HttpAppleClient(APPLE_SETTINGS, origin=f"http://127.0.0.1:{server.port}")
            yield self

    def issue_code(self, subject=SUBJECT):
        code = secrets.token_hex(8)
        self.subjects_by_code[code] = subject
        return code

    async def create_credential(self, client, **token_arguments):
        """Return the request body that the app sends after Apple's sheet."""
        nonce = (await client.post("/api/auth/apple/nonce")).json()["nonce"]
        return {
            "identityToken": create_identity_token(**{"nonce": nonce} | token_arguments),
            "authorizationCode": self.issue_code(),
        }

    async def sign_in(self, client, **token_arguments):
        credential = await self.create_credential(client, **token_arguments)
        response = await client.post("/api/auth/apple/session", json=credential)
        if response.is_success:
            client.headers["Authorization"] = f"Bearer {response.json()['token']}"
        return response

    @web.middleware
    async def simulate_outage(self, request, handler):
        if request.path in self.failing_paths:
            return web.Response(status=503)
        return await handler(request)

    async def list_keys(self, _request):
        key = jwt.algorithms.RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
        return web.json_response({"keys": [key | {"kid": "apple-key", "use": "sig"}]})

    async def exchange_code(self, request):
        form = await read_authenticated_form(request)
        subject = self.subjects_by_code.pop(form["code"], None)
        if subject is None or form["grant_type"] != "authorization_code":
            return web.json_response({"error": "invalid_grant"}, status=400)
        self.issued_tokens.append(secrets.token_hex(16))
        id_token = create_identity_token(sub=subject)
        return web.json_response({"id_token": id_token, "refresh_token": self.issued_tokens[-1]})

    async def revoke_token(self, request):
        form = await read_authenticated_form(request)
        self.revoked_tokens.append(form["token"])
        return web.Response()


async def read_authenticated_form(request):
    form = await request.post()
    client_secret = jwt.decode_complete(
        form["client_secret"],
        jwt.Key.load(DEVELOPER_KEY.public_key(), "ES256"),
        audience=ISSUER,
        issuer=APPLE_SETTINGS.team_id,
        subject=form["client_id"],
        options={"require": ["iat", "exp", "sub"]},
    )
    assert client_secret["header"]["kid"] == APPLE_SETTINGS.key_id
    assert form["client_id"] == APPLE_SETTINGS.bundle_id
    return form
