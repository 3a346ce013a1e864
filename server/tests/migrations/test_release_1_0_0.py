"""The current server opens what release 1.0.0 stored: its rows, keyed hashes and photo files."""

from pathlib import Path

import pytest
from alembic import command
from pydantic import SecretStr
from sqlalchemy import NullPool, create_engine, select

from dev.databases import create_temporary_database
from ippuku.app import create_app
from ippuku.migrations.runner import create_alembic_config, migrate_database
from ippuku.safety.models import Report
from tests.auth.apple_sign_in import sign_in_with_apple
from tests.auth.email_sign_in import sign_in
from tests.billing.api import fetch_allowance
from tests.console.staff import create_staff, sign_in_staff

REVISION = "0002"
DUMP_PATH = Path(__file__).with_name("releases") / "1.0.0.sql"

SECRET_KEY = SecretStr("a-secret-key-that-only-the-tests-use")
SESSION_TOKEN = "released-session-token"
MEMBER_ID = "e082175c-155c-4ec2-89ee-0e00ee5c1e67"
APPLE_USER_ID = "ea3640d3-09ce-4841-858f-3498b62a64b7"
MATCH_ID = "fd296794-592c-4283-b874-a47a802ba33c"
PHOTO_PATH = "ef/ef7a828e-ac8b-40be-bd2e-c0068ee5c319.card.webp"


@pytest.fixture(scope="module")
def database_url():
    with create_temporary_database() as url:
        command.upgrade(create_alembic_config(url), REVISION)
        with create_engine(url, poolclass=NullPool).begin() as connection:
            script = DUMP_PATH.read_text(encoding="utf-8")
            connection.execution_options(no_parameters=True).exec_driver_sql(script)
        migrate_database(url)
        yield url


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"secret_key": SECRET_KEY})


@pytest.fixture
async def app(settings, adapters):
    app = create_app(settings, adapters)
    yield app
    await app.state.engine.dispose()


@pytest.fixture
async def client(create_client):
    client = await create_client()
    client.headers["Authorization"] = f"Bearer {SESSION_TOKEN}"
    return client


async def test_session_token_opens_the_profile(client):
    me = (await client.get("/api/me")).json()

    assert (me["id"], me["profile"]["firstName"]) == (MEMBER_ID, "Wilhelmina")


async def test_email_signs_in_to_the_same_account(anonymous_client, smtp_sink):
    response = await sign_in(anonymous_client, smtp_sink, "mina@example.com")

    assert response.json()["me"]["id"] == MEMBER_ID


async def test_apple_subject_signs_in_to_the_same_account(anonymous_client, apple):
    response = await sign_in_with_apple(anonymous_client, apple)

    assert response.json()["me"]["id"] == APPLE_USER_ID


async def test_ban_of_a_deleted_account_still_applies(anonymous_client, smtp_sink):
    response = await sign_in(anonymous_client, smtp_sink, "banned@example.com")

    assert response.json()["code"] == "account_banned"


async def test_photo_file_is_served(client, settings):
    path = settings.photo_directory / PHOTO_PATH
    path.parent.mkdir(parents=True)
    path.write_bytes(b"image")
    [photo] = (await client.get("/api/me")).json()["profile"]["photos"]

    response = await client.get(photo["cardUrl"])

    assert response.content == b"image"


async def test_chat_keeps_its_messages(client):
    page = (await client.get(f"/api/matches/{MATCH_ID}/messages")).json()

    assert {message["body"] for message in page["messages"]} == {"Hello from me", "Hello from them"}


async def test_chat_keeps_its_plan(client):
    response = await client.get(f"/api/matches/{MATCH_ID}/plans")

    assert "The east exit" in response.text


async def test_purchases_keep_their_matchas_and_access(client):
    allowance = await fetch_allowance(client)

    assert allowance["bonusBalance"] == 25
    assert allowance["access"]["endsAt"] == "2027-02-18T03:00:00Z"


async def test_console_shows_the_report_with_its_profile_snapshot(
    anonymous_client, factory, settings
):
    staff = await create_staff(factory)
    staff_client = await sign_in_staff(
        anonymous_client, factory=factory, settings=settings, staff=staff
    )
    report_id = await factory.fetch_one(select(Report.id))

    response = await staff_client.get(f"/console/reports/{report_id}")

    assert "Sells rail passes" in response.text
    assert "Builds kites" in response.text
