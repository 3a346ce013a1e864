"""The app verifies purchases with its real store adapters, against the mocks in `dev.mocks`."""

from dataclasses import replace

import pytest

from dev.mocks.app_store import APP_STORE_SETTINGS
from dev.mocks.certificates import CertificateChain, create_root_certificate
from dev.mocks.google_play import MockGooglePlay
from ippuku.billing.models import StoreName
from ippuku.billing.stores import Stores
from ippuku.billing.stores.app_store import AppStore
from ippuku.billing.stores.google_play import GooglePlay
from tests.billing.notifying_app_store import NotifyingAppStore


@pytest.fixture(scope="session")
def root_certificate():
    return create_root_certificate()


@pytest.fixture
def app_store(root_certificate, clock, anonymous_client):
    return NotifyingAppStore(CertificateChain(root_certificate), clock, anonymous_client)


@pytest.fixture
async def google_play(app, clock, tmp_path):
    mock = MockGooglePlay(clock)
    async with mock.run_server():
        verifier = GooglePlay(mock.create_settings(tmp_path))
        app.state.stores.verifiers[StoreName.GOOGLE_PLAY] = verifier
        yield mock


@pytest.fixture
def adapters(adapters, root_certificate):
    verifier = AppStore(APP_STORE_SETTINGS, root_certificate.der)
    return replace(adapters, stores=Stores({StoreName.APP_STORE: verifier}))


@pytest.fixture
def buy_product(client, member, app_store):
    """Return a function that buys in the App Store as `member`, and returns the transaction."""

    async def buy(product_id):
        transaction = app_store.create_transaction(member.id, product_id)
        response = await client.post("/api/purchases", json=app_store.create_receipt(transaction))
        response.raise_for_status()
        return transaction

    return buy


@pytest.fixture
def run_service(app, member, clock):
    """Return a function that calls a billing function for `member` in its own transaction."""

    async def run(function, **arguments):
        async with app.state.session_factory.begin() as session:
            return await function(session, user_id=member.id, now=clock.get_time(), **arguments)

    return run
