"""Google's token endpoint and purchases resources, served on loopback."""

import json
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from itertools import count
from pathlib import Path
from typing import Any
from uuid import UUID

import jwt
from aiohttp import web
from aiohttp.test_utils import TestServer
from aiohttp.typedefs import Handler
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from ippuku.billing.stores.settings import GooglePlaySettings
from ippuku.core.clock import Clock

PACKAGE_NAME = "test.ippuku.app"
CLIENT_EMAIL = "billing@ippuku.test"
ACCESS_TOKEN = "mock-access-token"
BASE_PATH = f"/androidpublisher/v3/applications/{PACKAGE_NAME}/purchases"
SUBSCRIPTION_DURATION = timedelta(days=31)
SERVICE_ACCOUNT_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)

Fields = dict[str, Any]
Receipt = dict[str, str]


class MockGooglePlay:
    def __init__(self, clock: Clock) -> None:
        self.purchases_by_token: dict[str, Fields] = {}
        self.voided_order_ids: list[str] = []
        self.failure_statuses_by_method: dict[str, int] = {}
        self.token_request_count = 0
        self.lookup_count = 0
        self._clock = clock
        self._order_numbers = count(1)

    @asynccontextmanager
    async def run_server(self) -> AsyncIterator[None]:
        app = web.Application(middlewares=[self._check_request])
        app.add_routes(
            [
                web.post("/token", self._create_access_token),
                web.get(f"{BASE_PATH}/products/{{product}}/tokens/{{token}}", self._get_purchase),
                web.get(f"{BASE_PATH}/subscriptionsv2/tokens/{{token}}", self._get_purchase),
                web.post(
                    f"{BASE_PATH}/products/{{product}}/tokens/{{token}}:consume", self._consume
                ),
                web.post(
                    f"{BASE_PATH}/subscriptions/{{product}}/tokens/{{token}}:acknowledge",
                    self._acknowledge,
                ),
                web.get(f"{BASE_PATH}/voidedpurchases", self._list_voided_purchases),
            ]
        )
        async with TestServer(app, host="127.0.0.1") as self.server:
            self.url = f"http://127.0.0.1:{self.server.port}"
            yield

    def create_settings(self, directory: Path) -> GooglePlaySettings:
        """Write a service account file to `directory`, and return settings for this mock."""
        pem = SERVICE_ACCOUNT_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
        key = {
            "client_email": CLIENT_EMAIL,
            "private_key": pem.decode(),
            "token_uri": f"{self.url}/token",
        }
        path = directory / "service-account.json"
        path.write_text(json.dumps(key))
        return GooglePlaySettings(
            package_name=PACKAGE_NAME, service_account_file=path, api_url=self.url
        )

    def buy_product(self, user_id: UUID, product_id: str, **fields: object) -> Receipt:
        purchase = {
            "orderId": f"GPA.{next(self._order_numbers)}",
            "productId": product_id,
            "purchaseState": 0,
            "consumptionState": 0,
            "purchaseTimeMillis": str(round(self._clock.get_time().timestamp() * 1000)),
            "obfuscatedExternalAccountId": str(user_id),
        }
        return self._store_purchase(product_id, purchase | fields)

    def buy_subscription(self, user_id: UUID, **fields: object) -> Receipt:
        now = self._clock.get_time()
        line_item = {
            "productId": "monthly_subscription",
            "expiryTime": (now + SUBSCRIPTION_DURATION).isoformat(),
            "latestSuccessfulOrderId": f"GPA.{next(self._order_numbers)}",
            "autoRenewingPlan": {"autoRenewEnabled": True},
        }
        purchase = {
            "subscriptionState": "SUBSCRIPTION_STATE_ACTIVE",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "startTime": now.isoformat(),
            "lineItems": [line_item],
            "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(user_id)},
        }
        return self._store_purchase("monthly_subscription", purchase | fields)

    def get_purchase(self, receipt: Receipt) -> Fields:
        return self.purchases_by_token[receipt["token"]]

    def update_subscription(self, receipt: Receipt, state: str, **line_item_fields: object) -> None:
        purchase = self.get_purchase(receipt)
        purchase["subscriptionState"] = f"SUBSCRIPTION_STATE_{state}"
        purchase["lineItems"][0].update(line_item_fields)

    def _store_purchase(self, product_id: str, purchase: Fields) -> Receipt:
        token = f"token-{len(self.purchases_by_token)}.AO-J1Oy"
        self.purchases_by_token[token] = purchase
        return {"store": "google_play", "productId": product_id, "token": token}

    @web.middleware
    async def _check_request(self, request: web.Request, handler: Handler) -> web.StreamResponse:
        if request.path == "/token":
            return await handler(request)
        if request.headers.get("Authorization") != f"Bearer {ACCESS_TOKEN}":
            raise web.HTTPUnauthorized
        if status := self.failure_statuses_by_method.get(request.method):
            return web.Response(status=status)
        return await handler(request)

    async def _create_access_token(self, request: web.Request) -> web.Response:
        self.token_request_count += 1
        form = await request.post()
        claims = jwt.decode(
            str(form["assertion"]),
            jwt.Key.load(SERVICE_ACCOUNT_KEY.public_key(), "RS256"),
            ["RS256"],
            audience=f"{self.url}/token",
            issuer=CLIENT_EMAIL,
        )
        assert form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
        assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
        return web.json_response({"access_token": ACCESS_TOKEN, "expires_in": 3599})

    def _find_purchase(self, request: web.Request) -> Fields:
        if purchase := self.purchases_by_token.get(request.match_info["token"]):
            return purchase
        raise web.HTTPNotFound

    async def _get_purchase(self, request: web.Request) -> web.Response:
        self.lookup_count += 1
        return web.json_response(self._find_purchase(request))

    async def _consume(self, request: web.Request) -> web.Response:
        purchase = self._find_purchase(request)
        if purchase["consumptionState"] == 1:
            raise web.HTTPBadRequest
        purchase["consumptionState"] = 1
        return web.Response(status=204)

    async def _acknowledge(self, request: web.Request) -> web.Response:
        self._find_purchase(request)["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        return web.Response(status=204)

    async def _list_voided_purchases(self, request: web.Request) -> web.Response:
        """Return one order on each page."""
        assert request.query["type"] == "1"
        index = int(request.query.get("token", 0))
        page: Fields = {
            "voidedPurchases": [
                {"orderId": order_id, "purchaseToken": "voided-token"}
                for order_id in self.voided_order_ids[index : index + 1]
            ]
        }
        if index + 1 < len(self.voided_order_ids):
            page["tokenPagination"] = {"nextPageToken": str(index + 1)}
        return web.json_response(page)
