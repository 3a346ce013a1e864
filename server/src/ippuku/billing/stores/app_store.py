"""App Store signed transactions and server notifications, verified offline by Apple's library."""

import asyncio
from collections.abc import Callable
from dataclasses import replace
from datetime import datetime
from importlib.resources import files
from typing import TypeVar
from uuid import UUID

from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.NotificationTypeV2 import NotificationTypeV2
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from pydantic import AwareDatetime, ValidationError

from ippuku.billing.errors import ReceiptRejectedError
from ippuku.billing.models import ProductId, StoreName
from ippuku.billing.stores.settings import AppStoreSettings
from ippuku.billing.stores.transactions import StoreTransaction, SubscriptionPeriod
from ippuku.core.schemas import Schema

APPLE_ROOT_CERTIFICATE = (files(__package__) / "AppleRootCA-G3.cer").read_bytes()
EXPIRY_NOTIFICATION_TYPES = {NotificationTypeV2.EXPIRED, NotificationTypeV2.GRACE_PERIOD_EXPIRED}

Decoded = TypeVar("Decoded")


class TransactionPayload(Schema):
    """The fields in use, which Apple's library leaves optional and in epoch milliseconds."""

    transaction_id: str
    original_transaction_id: str
    product_id: ProductId
    quantity: int
    app_account_token: UUID | None
    purchase_date: AwareDatetime
    signed_date: AwareDatetime
    expires_date: AwareDatetime | None
    revocation_date: AwareDatetime | None


class RenewalPayload(Schema):
    raw_auto_renew_status: bool
    grace_period_expires_date: AwareDatetime | None


class AppStore:
    def __init__(
        self, settings: AppStoreSettings, root_certificate: bytes = APPLE_ROOT_CERTIFICATE
    ) -> None:
        # App Review buys in the sandbox and verifies against the production server.
        self._production_verifier, self._sandbox_verifier = (
            SignedDataVerifier(
                root_certificates=[root_certificate],
                enable_online_checks=False,
                environment=environment,
                bundle_id=settings.bundle_id,
                app_apple_id=settings.app_apple_id,
            )
            for environment in (Environment.PRODUCTION, Environment.SANDBOX)
        )

    async def verify_receipt(
        self, *, token: str, product_id: ProductId, now: datetime
    ) -> StoreTransaction:
        transaction = await self._decode(lambda verifier: decode_receipt(verifier, token))
        if transaction.product_id != product_id:
            raise ReceiptRejectedError(f"The signed transaction is not for product_id={product_id}")
        return transaction

    async def finish_transaction(self, transaction: StoreTransaction) -> None:
        """Do nothing: the app finishes an App Store transaction through StoreKit."""

    async def verify_notification(self, signed_payload: str) -> StoreTransaction | None:
        """Return the transaction's reported state, or None for a notification without one."""
        return await self._decode(lambda verifier: decode_notification(verifier, signed_payload))

    async def _decode(self, decode: Callable[[SignedDataVerifier], Decoded]) -> Decoded:
        try:
            return await asyncio.to_thread(self._decode_in_either_environment, decode)
        except VerificationException as error:
            raise ReceiptRejectedError(
                f"App Store verification failed with status={error.status.name}"
            ) from error
        except ValidationError as error:
            raise ReceiptRejectedError(
                "The signed transaction has an unknown productId or a missing field"
            ) from error

    def _decode_in_either_environment(
        self, decode: Callable[[SignedDataVerifier], Decoded]
    ) -> Decoded:
        try:
            return decode(self._production_verifier)
        except VerificationException as error:
            # A sandbox notification has no appAppleId, which the library checks first.
            if error.status not in {
                VerificationStatus.INVALID_ENVIRONMENT,
                VerificationStatus.INVALID_APP_IDENTIFIER,
            }:
                raise
        return decode(self._sandbox_verifier)


def decode_transaction(verifier: SignedDataVerifier, signed_transaction: str) -> TransactionPayload:
    decoded = verifier.verify_and_decode_signed_transaction(signed_transaction)
    return TransactionPayload.model_validate(decoded)


def decode_receipt(verifier: SignedDataVerifier, signed_transaction: str) -> StoreTransaction:
    return build_transaction(decode_transaction(verifier, signed_transaction))


def decode_notification(
    verifier: SignedDataVerifier, signed_payload: str
) -> StoreTransaction | None:
    notification = verifier.verify_and_decode_notification(signed_payload)
    if notification.data is None or notification.data.signedTransactionInfo is None:
        return None
    payload = decode_transaction(verifier, notification.data.signedTransactionInfo)
    transaction = replace(build_transaction(payload), reported_at=payload.signed_date)
    if payload.expires_date is None or notification.data.signedRenewalInfo is None:
        return transaction

    renewal = RenewalPayload.model_validate(
        verifier.verify_and_decode_renewal_info(notification.data.signedRenewalInfo)
    )
    if notification.notificationType in EXPIRY_NOTIFICATION_TYPES:
        period = SubscriptionPeriod(min(payload.expires_date, payload.signed_date), False)
    else:
        grace_ends_at = renewal.grace_period_expires_date or payload.expires_date
        period = SubscriptionPeriod(
            expires_at=max(payload.expires_date, grace_ends_at),
            will_renew=renewal.raw_auto_renew_status,
            is_in_grace_period=grace_ends_at > payload.expires_date,
        )
    return replace(transaction, period=period)


def build_transaction(payload: TransactionPayload) -> StoreTransaction:
    is_refunded = payload.revocation_date is not None
    return StoreTransaction(
        store=StoreName.APP_STORE,
        transaction_id=payload.transaction_id,
        original_id=payload.original_transaction_id,
        product_id=payload.product_id,
        quantity=payload.quantity,
        account_id=payload.app_account_token,
        purchased_at=payload.purchase_date,
        # A phone can keep a signed transaction and present it after a cancellation or a refund.
        reported_at=payload.signed_date if is_refunded else None,
        period=(
            SubscriptionPeriod(payload.expires_date, will_renew=True)
            if payload.expires_date
            else None
        ),
        is_refunded=is_refunded,
    )
