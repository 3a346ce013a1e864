import asyncio
from datetime import timedelta

import pytest

from ippuku.billing.stores import create_stores
from ippuku.notifications.events import AccountUpdateEvent
from ippuku.users.models import UserStatus
from tests.accounts.established_member import complete_setup, create_established_member
from tests.auth.email_sign_in import sign_in
from tests.billing.api import fetch_access_end, fetch_bonus_balance, submit_receipt
from tests.conftest import START_TIME


@pytest.fixture
async def other_client(factory, create_client):
    return await create_client(await factory.create_member())


@pytest.fixture
def delete_member(factory, member):
    return lambda: factory.update_row(member, status=UserStatus.DELETED)


@pytest.mark.parametrize("store", ["app_store", "google_play"])
async def test_pack_receipt_submitted_ten_times_concurrently_adds_20_once(
    client, member, app_store, google_play, store
):
    receipt = {
        "app_store": app_store.create_receipt(
            app_store.create_transaction(member.id, "matcha_pack")
        ),
        "google_play": google_play.buy_product(member.id, "matcha_pack"),
    }[store]

    responses = await asyncio.gather(*(submit_receipt(client, receipt) for _ in range(10)))

    assert {response.status_code for response in responses} == {200}
    assert await fetch_bonus_balance(client) == 20


async def test_receipt_and_notification_together_grant_once(client, member, app_store):
    transaction = app_store.create_transaction(member.id, "week_unlimited")

    await asyncio.gather(
        submit_receipt(client, app_store.create_receipt(transaction)),
        app_store.send_notification("ONE_TIME_CHARGE", transaction),
    )

    assert await fetch_access_end(client) == START_TIME + timedelta(days=7)


async def test_quantity_multiplies_pack(client, member, app_store):
    transaction = app_store.create_transaction(member.id, "matcha_pack", quantity=3)

    response = await submit_receipt(client, app_store.create_receipt(transaction))

    assert response.json()["allowance"]["bonusBalance"] == 60


async def test_purchase_notifies_members_devices(member, buy_product, emitted_events):
    await buy_product("week_unlimited")

    assert emitted_events == [(f"user:{member.id}", AccountUpdateEvent())]


async def test_receipt_of_another_account_is_refused(member, other_client, app_store):
    receipt = app_store.create_receipt(app_store.create_transaction(member.id, "week_unlimited"))

    response = await submit_receipt(other_client, receipt)

    assert response.json()["code"] == "purchase_owned_by_other_account"
    assert await fetch_access_end(other_client) is None


async def test_restore_of_finished_week_is_inactive(client, clock, buy_product, app_store):
    transaction = await buy_product("week_unlimited")
    clock.advance_time(timedelta(days=8))

    response = await submit_receipt(client, app_store.create_receipt(transaction))

    assert (response.json()["isActive"], response.json()["allowance"]["access"]) == (False, None)


@pytest.mark.parametrize(
    ("product_id", "day_count"), [("month_unlimited", 30), ("monthly_subscription", 31)]
)
async def test_restore_moves_live_access_off_deleted_account(
    clock, buy_product, app_store, delete_member, other_client, product_id, day_count
):
    transaction = await buy_product(product_id)
    await delete_member()
    clock.advance_time(timedelta(days=5))

    response = await submit_receipt(other_client, app_store.create_receipt(transaction))

    assert response.json()["isActive"] is True
    assert await fetch_access_end(other_client) == START_TIME + timedelta(days=day_count)


async def test_restore_does_not_grant_pack_again(
    buy_product, app_store, delete_member, other_client
):
    transaction = await buy_product("matcha_pack")
    await delete_member()

    response = await submit_receipt(other_client, app_store.create_receipt(transaction))

    assert (response.json()["isActive"], await fetch_bonus_balance(other_client)) == (False, 0)


async def test_pack_approved_after_deletion_is_granted_once_to_next_account(
    member, app_store, delete_member, other_client
):
    transaction = app_store.create_transaction(member.id, "matcha_pack")
    await delete_member()
    await app_store.send_notification("ONE_TIME_CHARGE", transaction)

    for _ in range(2):
        await submit_receipt(other_client, app_store.create_receipt(transaction))

    assert await fetch_bonus_balance(other_client) == 20


async def test_week_approved_after_deletion_starts_when_claimed(
    member, clock, app_store, delete_member, other_client
):
    transaction = app_store.create_transaction(member.id, "week_unlimited")
    await delete_member()
    await app_store.send_notification("ONE_TIME_CHARGE", transaction)
    clock.advance_time(timedelta(days=10))

    await submit_receipt(other_client, app_store.create_receipt(transaction))

    assert await fetch_access_end(other_client) == START_TIME + timedelta(days=10 + 7)


async def test_restore_does_not_grant_refunded_days(
    buy_product, app_store, delete_member, other_client
):
    transaction = await buy_product("week_unlimited")
    await delete_member()
    await app_store.send_refund(transaction)

    await submit_receipt(other_client, app_store.create_receipt(transaction))

    assert await fetch_access_end(other_client) is None


async def test_concurrent_restores_move_access_to_one_account(
    factory, create_client, buy_product, app_store, delete_member
):
    receipt = app_store.create_receipt(await buy_product("month_unlimited"))
    await delete_member()
    clients = [await create_client(await factory.create_member()) for _ in range(4)]

    responses = await asyncio.gather(*(submit_receipt(client, receipt) for client in clients))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


async def test_renewal_follows_restored_subscription(
    clock, buy_product, app_store, delete_member, other_client
):
    subscription = await buy_product("monthly_subscription")
    await delete_member()
    await submit_receipt(other_client, app_store.create_receipt(subscription))
    renewal = app_store.create_renewal(subscription)
    clock.set_time(renewal["purchaseDate"])

    await app_store.send_notification("DID_RENEW", renewal)

    assert await fetch_access_end(other_client) == renewal["expiresDate"]


@pytest.mark.parametrize(
    ("environment", "expected_code"),
    [
        ({}, "store_not_configured"),
        ({"APP_STORE__BUNDLE_ID": "a.b", "APP_STORE__APP_APPLE_ID": "1"}, "receipt_rejected"),
    ],
)
async def test_production_stores_reject_fake_receipt(
    app, client, member, monkeypatch, environment, expected_code
):
    for name, value in environment.items():
        monkeypatch.setenv(name, value)
    app.state.stores = create_stores()
    receipt = {"store": "app_store", "productId": "matcha_pack", "token": f"fake.1.{member.id}"}

    response = await submit_receipt(client, receipt)

    assert (response.status_code, response.json()["code"]) == (400, expected_code)


async def test_joining_again_returns_all_unused_paid_days(
    clock, factory, create_client, smtp_sink, google_play
):
    client = await create_client()
    buyer = await create_established_member(client, factory=factory, smtp_sink=smtp_sink)
    for _ in range(2):
        await submit_receipt(client, google_play.buy_product(buyer.user.id, "week_unlimited"))
    await client.delete("/api/me")
    clock.advance_time(timedelta(days=2))

    await sign_in(client, smtp_sink)
    await complete_setup(client)

    assert await fetch_access_end(client) == START_TIME + timedelta(days=14)
