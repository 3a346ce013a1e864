from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.mocks.app_store import APP_APPLE_ID, BUNDLE_ID
from dev.mocks.certificates import CertificateChain, create_root_certificate
from ippuku.billing.models import Allowance
from tests.billing.api import fetch_access, fetch_access_end, fetch_bonus_balance, submit_receipt
from tests.conftest import START_TIME


@pytest.fixture
async def subscription(buy_product):
    return await buy_product("monthly_subscription")


@pytest.fixture
async def grace_ends_at(clock, app_store, subscription):
    """Put `subscription` into a grace period."""
    clock.set_time(subscription["expiresDate"])
    ends_at = subscription["expiresDate"] + timedelta(days=16)
    await app_store.send_notification(
        "DID_FAIL_TO_RENEW", subscription, gracePeriodExpiresDate=ends_at
    )
    return ends_at


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
async def test_notification_grants_without_receipt(client, member, app_store, environment):
    transaction = app_store.create_transaction(member.id, "matcha_pack", environment=environment)

    await app_store.send_notification("ONE_TIME_CHARGE", transaction)

    assert await fetch_bonus_balance(client) == 20


async def test_renewal_extends_access(client, clock, app_store, subscription):
    renewal = app_store.create_renewal(subscription)
    clock.set_time(subscription["expiresDate"] - timedelta(hours=8))

    await app_store.send_notification("DID_RENEW", renewal)

    assert (await fetch_access(client))["subscription"]["periodEndsAt"] == "2027-03-14T03:00:00Z"


async def test_cancellation_keeps_access_until_period_ends(client, app_store, subscription):
    await app_store.send_notification("DID_CHANGE_RENEWAL_STATUS", subscription, autoRenewStatus=0)

    access = await fetch_access(client)
    assert (access["endsAt"], access["subscription"]["willRenew"]) == (
        "2027-02-11T03:00:00Z",
        False,
    )


async def test_grace_period_keeps_access(client, grace_ends_at):
    assert await fetch_access_end(client) == grace_ends_at
    assert (await fetch_access(client))["subscription"]["isInGracePeriod"] is True


async def test_restore_does_not_end_grace_period(client, app_store, subscription, grace_ends_at):
    await submit_receipt(client, app_store.create_receipt(subscription))

    assert await fetch_access_end(client) == grace_ends_at


async def test_failed_renewal_without_grace_ends_access(client, clock, app_store, subscription):
    clock.set_time(subscription["expiresDate"])

    await app_store.send_notification("DID_FAIL_TO_RENEW", subscription)

    assert await fetch_access(client) is None


@pytest.mark.parametrize("notification_type", ["EXPIRED", "GRACE_PERIOD_EXPIRED"])
async def test_expiry_ends_access(
    client, app_store, subscription, grace_ends_at, notification_type
):
    await app_store.send_notification(
        notification_type, subscription, gracePeriodExpiresDate=grace_ends_at
    )

    assert await fetch_access(client) is None


async def test_refund_of_earlier_period_keeps_current_one(client, clock, app_store, subscription):
    renewal = app_store.create_renewal(subscription)
    clock.set_time(renewal["purchaseDate"])
    await app_store.send_notification("DID_RENEW", renewal)

    await app_store.send_refund(subscription)

    assert await fetch_access_end(client) == renewal["expiresDate"]


@pytest.mark.parametrize(("balance", "expected_balance"), [(25, 5), (12, 0)])
async def test_pack_refund_removes_up_to_20_matchas(
    client, factory, buy_product, app_store, balance, expected_balance
):
    pack = await buy_product("matcha_pack")
    await factory.update_row(await factory.fetch_one(select(Allowance)), bonus_balance=balance)

    await app_store.send_refund(pack)

    assert await fetch_bonus_balance(client) == expected_balance


async def test_repeated_refund_removes_matchas_once(client, buy_product, app_store):
    await buy_product("matcha_pack")
    pack = await buy_product("matcha_pack")

    await app_store.send_refund(pack)
    await app_store.send_refund(pack)

    assert await fetch_bonus_balance(client) == 20


async def test_receipt_submitted_after_its_refund_grants_nothing(client, member, app_store):
    transaction = app_store.create_transaction(member.id, "week_unlimited")
    receipt = app_store.create_receipt(transaction)
    await app_store.send_refund(transaction)

    await submit_receipt(client, receipt)

    assert await fetch_access(client) is None


async def test_reversal_returns_only_removed_matchas(client, factory, buy_product, app_store):
    pack = await buy_product("matcha_pack")
    await factory.update_row(await factory.fetch_one(select(Allowance)), bonus_balance=12)
    await app_store.send_refund(pack)

    await app_store.send_notification("REFUND_REVERSED", pack)

    assert await fetch_bonus_balance(client) == 12


async def test_reversal_returns_unused_days(client, clock, buy_product, app_store):
    week = await buy_product("week_unlimited")
    clock.advance_time(timedelta(days=2))
    await app_store.send_refund(week)
    clock.advance_time(timedelta(days=10))

    await app_store.send_notification("REFUND_REVERSED", week)

    assert await fetch_access_end(client) == START_TIME + timedelta(days=12 + 5)


async def test_late_notification_does_not_undo_refund(client, clock, app_store, subscription):
    late_notification = app_store.create_notification("SUBSCRIBED", subscription)
    clock.advance_time(timedelta(hours=1))
    await app_store.send_refund(subscription)

    await app_store.post_notification(late_notification)

    assert await fetch_access(client) is None


async def test_notification_from_another_root_is_rejected(member, app_store):
    app_store.chain = CertificateChain(create_root_certificate())
    transaction = app_store.create_transaction(member.id, "matcha_pack")

    response = await app_store.post_notification(
        app_store.create_notification("ONE_TIME_CHARGE", transaction)
    )

    assert response.status_code == 400


async def test_notification_without_transaction_is_acknowledged(app_store):
    data = {"bundleId": BUNDLE_ID, "appAppleId": APP_APPLE_ID, "environment": "Production"}
    signed_payload = app_store.sign_fields({"notificationType": "TEST", "data": data})

    response = await app_store.post_notification({"signedPayload": signed_payload})

    assert response.status_code == 204
