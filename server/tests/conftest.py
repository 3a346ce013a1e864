"""Each test gets its own app on a migrated database that holds only stations and places."""

import os
from contextlib import AsyncExitStack, contextmanager
from datetime import UTC, datetime

import anyio.to_process
import httpx
import pytest
from sqlalchemy import create_engine, event

from dev.clock import FakeClock
from dev.databases import create_temporary_database, delete_member_data, disable_synchronous_commit
from dev.mocks.apple_sign_in import APPLE_SETTINGS, MockAppleSignIn
from dev.push import FakePushSender
from dev.serving import create_listener, get_origin, serve_app
from dev.smtp_sink import SmtpSink
from ippuku.adapters import Adapters
from ippuku.app import create_app
from ippuku.auth.apple import HttpAppleClient
from ippuku.core.database import create_database_engine
from ippuku.core.settings import DatabaseSettings, Settings
from ippuku.migrations.runner import migrate_database
from ippuku.photos.storage import DirectoryPhotoStorage
from tests.factories import Factory

# Noon on Monday 11 January 2027 in Japan.
START_TIME = datetime(2027, 1, 11, 3, 0, tzinfo=UTC)


@pytest.fixture(scope="session", autouse=True)
async def empty_process_pool():
    """Create AnyIO's process pool, which kills its workers when the task that created it ends.

    A test that created it would leave a dying worker to the next test's upload.
    """
    with pytest.raises(anyio.BrokenWorkerProcess):
        await anyio.to_process.run_sync(os._exit, 0)


@pytest.fixture(scope="session")
def migrated_engine():
    with create_temporary_database() as url:
        disable_synchronous_commit(url)
        migrate_database(url)
        engine = create_engine(url, pool_pre_ping=True)
        yield engine
        engine.dispose()


@pytest.fixture(scope="session")
async def app_engine(migrated_engine):
    """Shared by every test's app, which then reuses its connections and compiled statements."""
    database_url = migrated_engine.url.render_as_string(hide_password=False)
    # Production's timeouts can expire when other tests occupy every core.
    settings = DatabaseSettings(
        database_url=database_url,
        database_pool_timeout_seconds=60,
        database_statement_timeout_seconds=60,
    )
    engine = create_database_engine(settings)
    yield engine
    await engine.dispose()


@pytest.fixture
def database_url(migrated_engine):
    with migrated_engine.begin() as connection:
        delete_member_data(connection)
    return migrated_engine.url


@pytest.fixture
def clock():
    return FakeClock(START_TIME)


@pytest.fixture
def push_sender():
    return FakePushSender()


@pytest.fixture
async def smtp_sink():
    sink = SmtpSink()
    async with sink.run_server():
        yield sink


@pytest.fixture
def settings(database_url, smtp_sink, tmp_path):
    return Settings(
        database_url=database_url.render_as_string(hide_password=False),
        secret_key="a-secret-key-that-only-the-tests-use",
        public_url="https://ippuku.test",
        redis_url=None,
        photo_directory=tmp_path / "photos",
        smtp_host="127.0.0.1",
        smtp_port=smtp_sink.port,
        smtp_security="none",
        mail_from="Ippuku <hello@ippuku.test>",
        operator_name="Ippuku Test Operator",
        support_email="support@ippuku.test",
    )


@pytest.fixture
def photo_storage(settings):
    return DirectoryPhotoStorage(settings.photo_directory)


@pytest.fixture
def adapters(clock, photo_storage, push_sender):
    return Adapters(clock=clock, photo_storage=photo_storage, push_sender=push_sender)


@pytest.fixture
async def app(settings, adapters, app_engine, monkeypatch):
    monkeypatch.setattr("ippuku.app.create_database_engine", lambda _settings: app_engine)
    app = create_app(settings, adapters)
    yield app
    await app.state.notification_channels.task_runner.wait_for_tasks()


@pytest.fixture
async def server_url(app):
    """Serve `app` on a free loopback port."""
    with create_listener() as listener:
        async with serve_app(app, listener):
            yield get_origin(listener)


@pytest.fixture
async def apple(app):
    """Apple's sign-in endpoints, which `app` then calls through its real client."""
    mock = MockAppleSignIn()
    async with mock.run_server():
        app.state.apple_client = HttpAppleClient(APPLE_SETTINGS, origin=mock.url)
        yield mock


@pytest.fixture
def factory(app, clock):
    return Factory(app.state.session_factory, clock)


@pytest.fixture
async def create_client(app, settings, factory):
    """Return a function that creates an HTTP client, signed in as `user` if one is given.

    A request returns after its mail and pushes have been sent.
    """

    async def wait_for_background_tasks(_response):
        await app.state.notification_channels.task_runner.wait_for_tasks()

    async with AsyncExitStack() as stack:

        async def create(user=None):
            client = httpx.AsyncClient(
                transport=httpx.ASGITransport(app),
                base_url=settings.public_url,
                event_hooks={"response": [wait_for_background_tasks]},
            )
            if user:
                client.headers["Authorization"] = f"Bearer {await factory.create_token(user)}"
            return await stack.enter_async_context(client)

        yield create


@pytest.fixture
async def anonymous_client(create_client):
    return await create_client()


@pytest.fixture
async def member(factory):
    return await factory.create_member(first_name="Tom")


@pytest.fixture
async def client(create_client, member):
    """An HTTP client that is signed in as `member`."""
    return await create_client(member)


@pytest.fixture
def emitted_events(app, monkeypatch):
    """The `(room, event)` pairs that the server emits, in order."""
    events = []

    async def record_event(room, socket_event):
        events.append((room, socket_event))

    monkeypatch.setattr(app.state.notification_channels.socket_hub, "emit_event", record_event)
    return events


@pytest.fixture
def record_statements(app):
    """Return a context manager that yields the SQL statements executed inside it."""

    @contextmanager
    def record():
        statements = []

        def append_statement(_connection, _cursor, statement, *_):
            statements.append(statement)

        engine = app.state.engine.sync_engine
        event.listen(engine, "before_cursor_execute", append_statement)
        yield statements
        event.remove(engine, "before_cursor_execute", append_statement)

    return record
