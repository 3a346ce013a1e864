from functools import partial

from fastapi import APIRouter, status

from ippuku.auth.dependencies import CurrentMember
from ippuku.billing import allowance
from ippuku.billing.purchases import claim_transaction, record_transaction
from ippuku.billing.schemas import (
    AllowanceStatus,
    AppStoreNotification,
    PurchaseReceipt,
    PurchaseVerification,
)
from ippuku.billing.stores import StoresDep
from ippuku.core.clock import NowDep
from ippuku.core.database import SessionDep, run_after_commit
from ippuku.core.rate_limits import RateLimit, RateLimiterDep
from ippuku.notifications.events import AccountUpdateEvent
from ippuku.notifications.notifier import NotifierDep

# Each Google Play receipt costs a lookup from the app's daily quota.
RECEIPT_LIMIT = RateLimit("purchase_receipts", "100/hour")

router = APIRouter(tags=["billing"])


@router.get("/allowance")
async def get_allowance(member: CurrentMember, session: SessionDep, now: NowDep) -> AllowanceStatus:
    return await allowance.get_allowance(session, user_id=member.id, now=now)


@router.post("/purchases")
async def verify_purchase(
    receipt: PurchaseReceipt,
    member: CurrentMember,
    session: SessionDep,
    stores: StoresDep,
    notifier: NotifierDep,
    rate_limiter: RateLimiterDep,
    now: NowDep,
) -> PurchaseVerification:
    """Grant a new or restored purchase. Submitting a receipt again grants nothing more."""
    await rate_limiter.enforce_limit(RECEIPT_LIMIT, key=member.id)
    verifier = stores.get_verifier(receipt.store)
    transaction = await verifier.verify_receipt(
        token=receipt.token, product_id=receipt.product_id, now=now
    )
    is_active = await claim_transaction(
        session, transaction=transaction, user_id=member.id, now=now
    )
    notifier.emit_to_user(member.id, AccountUpdateEvent())
    # A store neither redelivers nor refunds a finished purchase, so the grant is committed first.
    # If finishing fails, `ippuku billing sync` repeats it.
    if not transaction.is_finished:
        run_after_commit(session, partial(verifier.finish_transaction, transaction))
    allowance_status = await allowance.get_allowance(session, user_id=member.id, now=now)
    return PurchaseVerification(is_active=is_active, allowance=allowance_status)


# Only Apple calls this, so the app's generated client omits it.
@router.post(
    "/app-store/notifications", status_code=status.HTTP_204_NO_CONTENT, include_in_schema=False
)
async def receive_app_store_notification(
    notification: AppStoreNotification,
    session: SessionDep,
    stores: StoresDep,
    notifier: NotifierDep,
    now: NowDep,
) -> None:
    """Store the state that Apple reports. A repeated or late notification changes nothing."""
    transaction = await stores.get_app_store().verify_notification(notification.signed_payload)
    if transaction is None:
        return
    if purchase := await record_transaction(session, transaction=transaction, now=now):
        notifier.emit_to_user(purchase.user_id, AccountUpdateEvent())
