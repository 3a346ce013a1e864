"""Creates the signed transactions and notifications that the App Store would."""

from datetime import datetime, timedelta
from itertools import count
from uuid import uuid4

BUNDLE_ID = "test.ippuku.app"
APP_APPLE_ID = 1234567890
SUBSCRIPTION_DURATION = timedelta(days=31)


class MockAppStore:
    def __init__(self, chain, clock, notification_client):
        self.chain = chain
        self._clock = clock
        self._notification_client = notification_client
        self._transaction_ids = count(2_000_000_000)

    def create_transaction(self, user, product_id, **fields):
        now = self._clock.get_time()
        transaction_id = str(next(self._transaction_ids))
        transaction = {
            "transactionId": transaction_id,
            "originalTransactionId": transaction_id,
            "bundleId": BUNDLE_ID,
            "productId": product_id,
            "quantity": 1,
            "appAccountToken": str(user.id),
            "purchaseDate": now,
            "environment": "Production",
        }
        if product_id == "monthly_subscription":
            transaction["expiresDate"] = now + SUBSCRIPTION_DURATION
        return transaction | fields

    def create_renewal(self, transaction):
        return transaction | {
            "transactionId": str(next(self._transaction_ids)),
            "purchaseDate": transaction["expiresDate"],
            "expiresDate": transaction["expiresDate"] + SUBSCRIPTION_DURATION,
        }

    def create_receipt(self, transaction):
        token = self.sign_fields(transaction)
        return {"store": "app_store", "productId": transaction["productId"], "token": token}

    def create_notification(self, notification_type, transaction, **renewal_fields):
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

    async def post_notification(self, notification):
        return await self._notification_client.post(
            "/api/app-store/notifications", json=notification
        )

    async def send_notification(self, notification_type, transaction, **renewal_fields):
        notification = self.create_notification(notification_type, transaction, **renewal_fields)
        (await self.post_notification(notification)).raise_for_status()

    async def send_refund(self, transaction):
        revocation = {"revocationDate": self._clock.get_time()}
        await self.send_notification("REFUND", transaction | revocation)

    def sign_fields(self, fields):
        payload = {
            name: round(value.timestamp() * 1000) if isinstance(value, datetime) else value
            for name, value in (fields | {"signedDate": self._clock.get_time()}).items()
        }
        return self.chain.sign_payload(payload)
