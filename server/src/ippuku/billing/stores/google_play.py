"""Google Play purchases. The pack, the week and the month are consumable products."""

from collections.abc import AsyncIterator
from datetime import datetime, timedelta

import httpx

from ippuku.billing.errors import PurchasePendingError, ReceiptRejectedError, StoreUnavailableError
from ippuku.billing.models import ProductId, StoreName
from ippuku.billing.stores.google_play_api import GooglePlayApi, parse_response
from ippuku.billing.stores.google_play_schemas import (
    ProductPurchase,
    PurchaseState,
    SubscriptionPurchase,
    VoidedPurchasePage,
)
from ippuku.billing.stores.settings import GooglePlaySettings
from ippuku.billing.stores.transactions import StoreTransaction, SubscriptionPeriod

PENDING_STATE = "SUBSCRIPTION_STATE_PENDING"
GRACE_PERIOD_STATE = "SUBSCRIPTION_STATE_IN_GRACE_PERIOD"
ENTITLING_STATES = {"SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_CANCELED", GRACE_PERIOD_STATE}
ACKNOWLEDGED_STATE = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
# Google reports when a subscription began, but not when its current period did.
MAX_PERIOD_DURATION = timedelta(days=31)


class GooglePlay:
    def __init__(self, settings: GooglePlaySettings) -> None:
        self._api = GooglePlayApi(settings)

    async def verify_receipt(
        self, *, token: str, product_id: ProductId, now: datetime
    ) -> StoreTransaction:
        if product_id == ProductId.MONTHLY_SUB:
            response = await self._fetch_purchase(f"subscriptionsv2/tokens/{token}")
            subscription = parse_response(response, SubscriptionPurchase)
            return build_subscription_transaction(subscription, token=token, now=now)
        response = await self._fetch_purchase(f"products/{product_id}/tokens/{token}")
        purchase = parse_response(response, ProductPurchase)
        return build_product_transaction(purchase, token=token, product_id=product_id, now=now)

    async def finish_transaction(self, transaction: StoreTransaction) -> None:
        """Acknowledge or consume `transaction`, which Google otherwise refunds after 3 days."""
        token, product_id = transaction.original_id, transaction.product_id
        response = await self._api.send_request(
            "POST",
            f"subscriptions/{product_id}/tokens/{token}:acknowledge"
            if product_id == ProductId.MONTHLY_SUB
            else f"products/{product_id}/tokens/{token}:consume",
        )
        if response.is_success:
            return
        # Google also refuses when another request has just finished the purchase.
        current = await self.verify_receipt(
            token=token, product_id=product_id, now=transaction.purchased_at
        )
        if not current.is_finished:
            raise StoreUnavailableError(
                f"Google Play refused to finish the purchase with status={response.status_code}"
            )

    async def list_voided_transaction_ids(self) -> AsyncIterator[str]:
        """Yield the refunds and chargebacks of the last 30 days."""
        # Without type=1, Google omits subscriptions.
        params = {"type": "1"}
        while True:
            response = await self._api.send_request("GET", "voidedpurchases", params)
            if not response.is_success:
                raise StoreUnavailableError(
                    f"Google Play refused to list voided purchases: status={response.status_code}"
                )
            page = parse_response(response, VoidedPurchasePage)
            for voided in page.voided_purchases:
                yield voided.order_id or voided.purchase_token
            if not page.token_pagination.next_page_token:
                return
            params["token"] = page.token_pagination.next_page_token

    async def _fetch_purchase(self, path: str) -> httpx.Response:
        response = await self._api.send_request("GET", path)
        if not response.is_success:
            raise ReceiptRejectedError(
                f"Google Play refused the purchase token with status={response.status_code}"
            )
        return response


def build_product_transaction(
    purchase: ProductPurchase, *, token: str, product_id: ProductId, now: datetime
) -> StoreTransaction:
    if purchase.product_id not in {None, product_id}:
        raise ReceiptRejectedError(f"The purchase token is not for product_id={product_id}")
    if purchase.purchase_state == PurchaseState.PENDING:
        raise PurchasePendingError("The purchase has purchaseState=2")
    is_canceled = purchase.purchase_state == PurchaseState.CANCELED
    return StoreTransaction(
        store=StoreName.GOOGLE_PLAY,
        transaction_id=purchase.order_id or token,
        original_id=token,
        product_id=product_id,
        quantity=purchase.quantity,
        account_id=purchase.obfuscated_external_account_id,
        purchased_at=purchase.purchase_time_millis,
        reported_at=now,
        # A voided purchase can still read as purchased, so that state does not undo a refund.
        is_refunded=True if is_canceled else None,
        is_finished=is_canceled or purchase.consumption_state,
    )


def build_subscription_transaction(
    subscription: SubscriptionPurchase, *, token: str, now: datetime
) -> StoreTransaction:
    state = subscription.subscription_state
    if state == PENDING_STATE:
        raise PurchasePendingError(f"The subscription has subscriptionState={state}")
    item = next(
        (item for item in subscription.line_items if item.product_id == ProductId.MONTHLY_SUB), None
    )
    if not (
        item and item.expiry_time and item.latest_successful_order_id and subscription.start_time
    ):
        raise ReceiptRejectedError(
            f"The subscription has no paid period of product_id={ProductId.MONTHLY_SUB}"
        )
    is_entitling = state in ENTITLING_STATES
    return StoreTransaction(
        store=StoreName.GOOGLE_PLAY,
        transaction_id=item.latest_successful_order_id,
        original_id=token,
        product_id=ProductId.MONTHLY_SUB,
        account_id=subscription.external_account_identifiers.obfuscated_external_account_id,
        purchased_at=max(subscription.start_time, item.expiry_time - MAX_PERIOD_DURATION),
        reported_at=now,
        period=SubscriptionPeriod(
            expires_at=item.expiry_time if is_entitling else min(item.expiry_time, now),
            will_renew=item.auto_renewing_plan.auto_renew_enabled,
            is_in_grace_period=state == GRACE_PERIOD_STATE,
        ),
        replaced_original_id=subscription.linked_purchase_token,
        is_finished=not is_entitling or subscription.acknowledgement_state == ACKNOWLEDGED_STATE,
    )
