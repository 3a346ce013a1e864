import asyncio
from datetime import timedelta

import pytest
from typer.testing import CliRunner

from dev.processes import format_settings
from ippuku.billing.models import StoreName
from ippuku.billing.sync import sync_google_play
from ippuku.cli import cli
from tests.billing.api import fetch_access, fetch_access_end, fetch_bonus_balance, submit_receipt
from tests.conftest import START_TIME

PERIOD_END = START_TIME + timedelta(days=31)


@pytest.fixture
def run_sync(app, clock, google_play):
    return lambda: sync_google_play(
        app.state.session_factory,
        google_play=app.state.stores.get_verifier(StoreName.GOOGLE_PLAY),
        now=clock.get_time(),
    )


@pytest.fixture
def run_command(settings, google_play, tmp_path):
    google_play_settings = google_play.create_settings(tmp_path)
    environment = format_settings(settings) | format_settings(
        google_play_settings, prefix="GOOGLE_PLAY__"
    )
    # The command starts its own event loop, while this one serves the mock.
    return lambda: asyncio.to_thread(CliRunner().invoke, cli, ["billing", "sync"], env=environment)


@pytest.fixture
async def subscription(client, member, google_play):
    receipt = google_play.buy_subscription(member.id)
    await submit_receipt(client, receipt)
    return receipt


async def test_sync_extends_renewed_subscription(
    client, clock, google_play, subscription, run_sync
):
    next_end = PERIOD_END + timedelta(days=28)
    google_play.update_subscription(
        subscription, "ACTIVE", expiryTime=next_end.isoformat(), latestSuccessfulOrderId="GPA.1..0"
    )
    clock.set_time(PERIOD_END)

    await run_sync()

    assert await fetch_access_end(client) == next_end


async def test_sync_records_grace_period(client, clock, google_play, subscription, run_sync):
    grace_end = PERIOD_END + timedelta(days=7)
    google_play.update_subscription(
        subscription, "IN_GRACE_PERIOD", expiryTime=grace_end.isoformat()
    )
    clock.set_time(PERIOD_END)

    await run_sync()

    assert await fetch_access_end(client) == grace_end
    assert (await fetch_access(client))["subscription"]["isInGracePeriod"] is True


async def test_sync_ends_expired_subscription(client, clock, google_play, subscription, run_sync):
    google_play.update_subscription(subscription, "EXPIRED")
    clock.advance_time(timedelta(days=1))

    await run_sync()

    assert await fetch_access(client) is None


async def test_sync_skips_recently_checked_subscription(google_play, subscription, run_sync):
    await run_sync()
    google_play.lookup_count = 0

    await run_sync()

    assert google_play.lookup_count == 0


async def test_sync_consumes_product_after_outage(client, member, google_play, run_sync):
    receipt = google_play.buy_product(member.id, "matcha_pack")
    google_play.failure_statuses_by_method["POST"] = 503
    await submit_receipt(client, receipt)
    google_play.failure_statuses_by_method.clear()

    await run_sync()

    assert google_play.get_purchase(receipt)["consumptionState"] == 1
    assert await fetch_bonus_balance(client) == 20


async def test_sync_continues_after_unknown_token(clock, google_play, subscription, run_sync):
    google_play.purchases_by_token.clear()
    clock.advance_time(timedelta(days=1))

    summary = await run_sync()

    assert summary.subscription_count == 0


async def test_voided_subscription_stays_withdrawn(client, google_play, subscription, run_sync):
    google_play.voided_order_ids = ["GPA.1"]

    await run_sync()
    await submit_receipt(client, subscription)

    assert await fetch_access(client) is None


async def test_command_withdraws_each_voided_pack_once(client, member, google_play, run_command):
    for _ in range(3):
        await submit_receipt(client, google_play.buy_product(member.id, "matcha_pack"))
    google_play.voided_order_ids = ["GPA.1", "GPA.unknown", "GPA.3"]

    outputs = [(await run_command()).output for _ in range(2)]

    assert outputs == ["subscriptions=0 refunds=2\n", "subscriptions=0 refunds=0\n"]
    assert await fetch_bonus_balance(client) == 20


async def test_command_fails_during_outage(google_play, run_command):
    google_play.failure_statuses_by_method["GET"] = 503

    result = await run_command()

    assert (result.exit_code, result.output) == (1, "Google Play answered status=503\n")
