"""The fields in use of Google Play's responses. Google omits a field that has its default value."""

from enum import IntEnum
from uuid import UUID

from pydantic import AwareDatetime

from ippuku.core.schemas import Schema


class PurchaseState(IntEnum):
    PURCHASED = 0
    CANCELED = 1
    PENDING = 2


class ProductPurchase(Schema):
    order_id: str | None = None
    """Absent for a purchase with a promo code."""
    product_id: str | None = None
    purchase_state: PurchaseState
    consumption_state: bool = False
    purchase_time_millis: AwareDatetime
    quantity: int = 1
    obfuscated_external_account_id: UUID | None = None


class AutoRenewingPlan(Schema):
    auto_renew_enabled: bool = False


class SubscriptionLineItem(Schema):
    product_id: str
    expiry_time: AwareDatetime | None = None
    latest_successful_order_id: str | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()


class ExternalAccountIdentifiers(Schema):
    obfuscated_external_account_id: UUID | None = None


class SubscriptionPurchase(Schema):
    subscription_state: str
    acknowledgement_state: str
    start_time: AwareDatetime | None = None
    line_items: list[SubscriptionLineItem]
    linked_purchase_token: str | None = None
    external_account_identifiers: ExternalAccountIdentifiers = ExternalAccountIdentifiers()


class VoidedPurchase(Schema):
    purchase_token: str
    order_id: str | None = None


class TokenPagination(Schema):
    next_page_token: str | None = None


class VoidedPurchasePage(Schema):
    voided_purchases: list[VoidedPurchase] = []  # noqa: RUF012
    token_pagination: TokenPagination = TokenPagination()
