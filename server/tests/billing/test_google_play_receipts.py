from datetime import timedelta

import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from tests.billing.api import fetch_access_end, fetch_bonus_balance, submit_receipt
from tests.conftest import START_TIME


@pytest.fixture
def pack_receipt(member, google_play):
    return google_play.buy_product(member.id, "matcha_pack")


async def test_product_is_granted_and_consumed(client, member, google_play):
    receipt = google_play.buy_product(member.id, "week_unlimited")

    await submit_receipt(client, receipt)

    assert await fetch_access_end(client) == START_TIME + timedelta(days=7)
    assert google_play.get_purchase(receipt)["consumptionState"] == 1


async def test_subscription_is_granted_and_acknowledged(client, member, google_play):
    receipt = google_play.buy_subscription(member.id)

    await submit_receipt(client, receipt)

    assert await fetch_access_end(client) == START_TIME + timedelta(days=31)
    assert google_play.get_purchase(receipt)["acknowledgementState"].endswith("ACKNOWLEDGED")


@pytest.mark.parametrize(
    ("state", "expected"),
    [
        ("ACTIVE", True),
        ("IN_GRACE_PERIOD", True),
        ("CANCELED", True),
        ("ON_HOLD", False),
        ("PAUSED", False),
        ("EXPIRED", False),
        ("PENDING_PURCHASE_CANCELED", False),
    ],
)
async def test_subscription_state_decides_access(client, member, google_play, state, expected):
    receipt = google_play.buy_subscription(member.id)
    google_play.update_subscription(receipt, state)

    response = await submit_receipt(client, receipt)

    assert response.json()["isActive"] is expected


async def test_pending_product_is_not_granted_yet(client, member, google_play):
    receipt = google_play.buy_product(member.id, "matcha_pack", purchaseState=2)

    response = await submit_receipt(client, receipt)

    assert (response.json()["code"], await fetch_bonus_balance(client)) == ("purchase_pending", 0)


async def test_canceled_product_grants_nothing(client, member, google_play):
    receipt = google_play.buy_product(member.id, "matcha_pack", purchaseState=1)

    response = await submit_receipt(client, receipt)

    assert (response.json()["isActive"], await fetch_bonus_balance(client)) == (False, 0)


@pytest.mark.parametrize("fields", [{"token": "unknown"}, {"productId": "month_unlimited"}])
async def test_receipt_that_google_does_not_confirm_is_rejected(client, pack_receipt, fields):
    response = await submit_receipt(client, pack_receipt | fields)

    assert response.json()["code"] == "receipt_rejected"


@pytest.mark.parametrize("token", ["a/b", "..", "a?b", ""])
async def test_token_that_is_not_one_path_segment_is_invalid(client, pack_receipt, token):
    response = await submit_receipt(client, pack_receipt | {"token": token})

    assert "token" in response.json()["fields"]


@pytest.mark.parametrize("status", [401, 429, 503])
async def test_lookup_failure_is_503_and_changes_nothing(client, google_play, pack_receipt, status):
    google_play.failure_statuses_by_method["GET"] = status

    response = await submit_receipt(client, pack_receipt)

    assert (response.status_code, await fetch_bonus_balance(client)) == (503, 0)


@pytest.mark.parametrize("status", [409, 500])
async def test_consume_failure_keeps_grant(client, google_play, pack_receipt, status):
    google_play.failure_statuses_by_method["POST"] = status

    response = await submit_receipt(client, pack_receipt)

    assert (response.status_code, await fetch_bonus_balance(client)) == (200, 20)


async def test_product_is_not_consumed_if_commit_fails(client, google_play, pack_receipt):
    def fail_commit(session):
        raise OperationalError("COMMIT", None, ConnectionResetError("connection lost"))

    event.listen(Session, "before_commit", fail_commit)
    try:
        response = await submit_receipt(client, pack_receipt)
    finally:
        event.remove(Session, "before_commit", fail_commit)

    assert response.status_code == 503
    assert google_play.get_purchase(pack_receipt)["consumptionState"] == 0


async def test_unreachable_store_is_503(client, google_play, pack_receipt):
    await google_play.server.close()

    response = await submit_receipt(client, pack_receipt)

    assert response.json()["code"] == "store_unavailable"


async def test_malformed_store_response_is_503(client, google_play, pack_receipt):
    del google_play.get_purchase(pack_receipt)["purchaseState"]

    response = await submit_receipt(client, pack_receipt)

    assert response.json()["code"] == "store_unavailable"


@pytest.mark.parametrize("method", ["GET", "POST"])
async def test_receipt_is_granted_once_after_outage(client, google_play, pack_receipt, method):
    google_play.failure_statuses_by_method[method] = 503
    await submit_receipt(client, pack_receipt)
    google_play.failure_statuses_by_method.clear()

    await submit_receipt(client, pack_receipt)

    assert await fetch_bonus_balance(client) == 20


async def test_access_token_is_reused(client, google_play, pack_receipt):
    await submit_receipt(client, pack_receipt)
    await submit_receipt(client, pack_receipt)

    assert google_play.token_request_count == 1


async def test_linked_subscription_ends_replaced_one_permanently(
    client, member, factory, create_client, google_play
):
    old_receipt = google_play.buy_subscription(member.id)
    await submit_receipt(client, old_receipt)
    other_member = await factory.create_member()
    receipt = google_play.buy_subscription(
        other_member.id, linkedPurchaseToken=old_receipt["token"]
    )

    await submit_receipt(await create_client(other_member), receipt)
    await submit_receipt(client, old_receipt)

    assert await fetch_access_end(client) is None
