"""The app verifies purchases with its real store adapters, against the mocks in this package."""

from dataclasses import replace

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from ippuku.billing.models import StoreName
from ippuku.billing.stores import Stores
from ippuku.billing.stores.app_store import AppStore
from ippuku.billing.stores.google_play import GooglePlay
from ippuku.billing.stores.settings import AppStoreSettings, GooglePlaySettings
from tests.billing.certificate_authority import CertificateChain, create_root_certificate
from tests.billing.mock_app_store import APP_APPLE_ID, BUNDLE_ID, MockAppStore
from tests.billing.mock_google_play import PACKAGE_NAME, MockGooglePlay


@pytest.fixture(scope="session")
def root_certificate():
    return create_root_certificate()


@pytest.fixture(scope="session")
def service_account_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


@pytest.fixture
def app_store(root_certificate, clock, anonymous_client):
    return MockAppStore(CertificateChain(root_certificate), clock, anonymous_client)


@pytest.fixture
async def google_play(service_account_key, clock):
    mock = MockGooglePlay(service_account_key, clock)
    async with mock.run_server():
        yield mock


@pytest.fixture
def google_play_settings(google_play, tmp_path):
    return GooglePlaySettings(
        package_name=PACKAGE_NAME,
        service_account_file=google_play.write_service_account_file(tmp_path / "key.json"),
        api_url=google_play.url,
    )


@pytest.fixture
def adapters(adapters, root_certificate, google_play_settings):
    app_store_settings = AppStoreSettings(bundle_id=BUNDLE_ID, app_apple_id=APP_APPLE_ID)
    verifiers = {
        StoreName.APP_STORE: AppStore(app_store_settings, root_certificate.der),
        StoreName.GOOGLE_PLAY: GooglePlay(google_play_settings),
    }
    return replace(adapters, stores=Stores(verifiers))


@pytest.fixture
def buy_product(client, member, app_store):
    """Return a function that buys in the App Store as `member`, and returns the transaction."""

    async def buy(product_id):
        transaction = app_store.create_transaction(member, product_id)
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
