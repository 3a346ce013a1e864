import asyncio

import typer

from ippuku.billing.errors import StoreUnavailableError
from ippuku.billing.stores.google_play import GooglePlay
from ippuku.billing.stores.settings import StoreSettings
from ippuku.billing.sync import SyncSummary, sync_google_play
from ippuku.core.clock import SystemClock
from ippuku.core.database import create_database_engine, create_session_factory
from ippuku.core.settings import DatabaseSettings

billing_commands = typer.Typer(help="Synchronise purchases with the stores.", no_args_is_help=True)


@billing_commands.command("sync")
def sync_purchases() -> None:
    """Fetch Google Play renewals and refunds, and finish purchases. Run it every 10 minutes."""
    settings = StoreSettings().google_play
    if settings is None:
        raise SystemExit("Set GOOGLE_PLAY__PACKAGE_NAME and GOOGLE_PLAY__SERVICE_ACCOUNT_FILE")
    try:
        summary = asyncio.run(run_sync(GooglePlay(settings)))
    except StoreUnavailableError as error:
        raise SystemExit(str(error)) from error
    typer.echo(f"subscriptions={summary.subscription_count} refunds={summary.refund_count}")


async def run_sync(google_play: GooglePlay) -> SyncSummary:
    engine = create_database_engine(DatabaseSettings())
    try:
        return await sync_google_play(
            create_session_factory(engine), google_play=google_play, now=SystemClock().get_time()
        )
    finally:
        await engine.dispose()
