"""Creates the signed transactions and notifications that the App Store would."""

from datetime import datetime, timedelta
from itertools import count
from typing import Any
from uuid import UUID, uuid4

from dev.mocks.certificates import CertificateChain
from ippuku.billing.stores.settings import AppStoreSettings
from ippuku.core.clock import Clock

BUNDLE_ID = "test.ippuku.app"
APP_APPLE_ID = 1234567890
SUBSCRIPTION_DURATION = timedelta(days=31)
APP_STORE_SETTINGS = AppStoreSettings(bundle_id=BUNDLE_ID, app_apple_id=APP_APPLE_ID)

Fields = dict[str, Any]


class MockAppStore:
    def __init__(self, chain: CertificateChain, clock: Clock) -> None:
        self.chain = chain
        self._clock = clock
        self._transaction_ids = count(2_000_000_000)

    def create_transaction(self, user_id: UUID, product_id: str, **fields: object) -> Fields:
        now = self._clock.get_time()
        transaction_id = str(next(self._transaction_ids))
        transaction: Fields = {
            "transactionId": transaction_id,
            "originalTransactionId": transaction_id,
            "bundleId": BUNDLE_ID,
            "productId": product_id,
            "quantity": 1,
            "appAccountToken": str(user_id),
            "purchaseDate": now,
            "environment": "Production",
        }
        if product_id == "monthly_subscription":
            transaction["expiresDate"] = now + SUBSCRIPTION_DURATION
        return transaction | fields

    def create_renewal(self, transaction: Fields) -> Fields:
        return transaction | {
            "transactionId": str(next(self._transaction_ids)),
            "purchaseDate": transaction["expiresDate"],
            "expiresDate": transaction["expiresDate"] + SUBSCRIPTION_DURATION,
        }

    def create_receipt(self, transaction: Fields) -> dict[str, str]:
        token = self.sign_fields(transaction)
        return {"store": "app_store", "productId": transaction["productId"], "token": token}

    def create_notification(
        self, notification_type: str, transaction: Fields, **renewal_fields: object
    ) -> dict[str, str]:
        environment = transaction["environment"]
        data = {
            "bundleId": BUNDLE_ID,
            "environment": environment,
            "signedTransactionInfo": self.sign_fields(transaction),
        }
        if environment == "Production":
            data["appAppleId"] = APP_APPLE_ID
        if "expiresDate" in transaction:
            renewal = {"environment": environment, "autoRenewStatus": 1} | renewal_fields
            data["signedRenewalInfo"] = self.sign_fields(renewal)
        payload = {
            "notificationType": notification_type,
            "notificationUUID": str(uuid4()),
            "data": data,
        }
        return {"signedPayload": self.sign_fields(payload)}

    def sign_fields(self, fields: Fields) -> str:
        payload = {
            name: round(value.timestamp() * 1000) if isinstance(value, datetime) else value
            for name, value in (fields | {"signedDate": self._clock.get_time()}).items()
        }
        return self.chain.sign_payload(payload)
