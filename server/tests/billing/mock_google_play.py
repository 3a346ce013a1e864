"""Google's token endpoint and purchases resources, served on loopback."""

import json
from contextlib import asynccontextmanager
from datetime import timedelta
from itertools import count

import jwt
from aiohttp import web
from aiohttp.test_utils import TestServer
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

PACKAGE_NAME = "test.ippuku.app"
CLIENT_EMAIL = "billing@ippuku.test"
ACCESS_TOKEN = "mock-access-token"
BASE_PATH = f"/androidpublisher/v3/applications/{PACKAGE_NAME}/purchases"
SUBSCRIPTION_DURATION = timedelta(days=31)


class MockGooglePlay:
    def __init__(self, private_key, clock):
        self.purchases_by_token = {}
        self.voided_order_ids = []
        self.failure_statuses_by_method = {}
        self.token_request_count = 0
        self.lookup_count = 0
        self._private_key = private_key
        self._clock = clock
        self._order_numbers = count(1)

    @asynccontextmanager
    async def run_server(self):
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

    def write_service_account_file(self, path):
        pem = self._private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
        key = {
            "client_email": CLIENT_EMAIL,
            "private_key": pem.decode(),
            "token_uri": f"{self.url}/token",
        }
        path.write_text(json.dumps(key))
        return path

    def buy_product(self, user, product_id, **fields):
        purchase = {
            "orderId": f"GPA.{next(self._order_numbers)}",
            "productId": product_id,
            "purchaseState": 0,
            "consumptionState": 0,
            "purchaseTimeMillis": str(round(self._clock.get_time().timestamp() * 1000)),
            "obfuscatedExternalAccountId": str(user.id),
        }
        return self._store_purchase(product_id, purchase | fields)

    def buy_subscription(self, user, **fields):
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
            "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(user.id)},
        }
        return self._store_purchase("monthly_subscription", purchase | fields)

    def get_purchase(self, receipt):
        return self.purchases_by_token[receipt["token"]]

    def update_subscription(self, receipt, state, **line_item_fields):
        purchase = self.get_purchase(receipt)
        purchase["subscriptionState"] = f"SUBSCRIPTION_STATE_{state}"
        purchase["lineItems"][0].update(line_item_fields)

    def _store_purchase(self, product_id, purchase):
        token = f"token-{len(self.purchases_by_token)}.AO-J1Oy"
        self.purchases_by_token[token] = purchase
        return {"store": "google_play", "productId": product_id, "token": token}

    @web.middleware
    async def _check_request(self, request, handler):
        if request.path == "/token":
            return await handler(request)
        if request.headers.get("Authorization") != f"Bearer {ACCESS_TOKEN}":
            raise web.HTTPUnauthorized
        if status := self.failure_statuses_by_method.get(request.method):
            return web.Response(status=status)
        return await handler(request)

    async def _create_access_token(self, request):
        self.token_request_count += 1
        form = await request.post()
        claims = jwt.decode(
            form["assertion"],
            jwt.Key.load(self._private_key.public_key(), "RS256"),
            ["RS256"],
            audience=f"{self.url}/token",
            issuer=CLIENT_EMAIL,
        )
        assert form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
        assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
        return web.json_response({"access_token": ACCESS_TOKEN, "expires_in": 3599})

    def _find_purchase(self, request):
        if purchase := self.purchases_by_token.get(request.match_info["token"]):
            return purchase
        raise web.HTTPNotFound

    async def _get_purchase(self, request):
        self.lookup_count += 1
        return web.json_response(self._find_purchase(request))

    async def _consume(self, request):
        purchase = self._find_purchase(request)
        if purchase["consumptionState"] == 1:
            raise web.HTTPBadRequest
        purchase["consumptionState"] = 1
        return web.Response(status=204)

    async def _acknowledge(self, request):
        self._find_purchase(request)["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        return web.Response(status=204)

    async def _list_voided_purchases(self, request):
        """Return one order on each page."""
        assert request.query["type"] == "1"
        index = int(request.query.get("token", 0))
        page = {
            "voidedPurchases": [
                {"orderId": order_id, "purchaseToken": "voided-token"}
                for order_id in self.voided_order_ids[index : index + 1]
            ]
        }
        if index + 1 < len(self.voided_order_ids):
            page["tokenPagination"] = {"nextPageToken": str(index + 1)}
        return web.json_response(page)
