import pytest

from dev.__main__ import seed_if_empty
from dev.application import open_development_app
from dev.logins import LOGINS
from dev.seed.personas import PERSONAS


@pytest.fixture
async def app(database_url, settings):
    async with open_development_app(
        database_url=database_url,
        photo_directory=settings.photo_directory,
        origins=[settings.public_url],
    ) as app:
        await seed_if_empty(app)
        yield app
        await app.state.notification_channels.task_runner.wait_for_tasks()
        await app.state.engine.dispose()


async def sign_in(client, email):
    response = await client.post("/dev/sessions", json={"email": email})
    client.headers["Authorization"] = f"Bearer {response.json()['token']}"


def test_personas_have_distinct_bios():
    assert len({persona.bio for persona in PERSONAS}) == len(PERSONAS)


async def test_every_login_is_listed_after_a_second_start(app, anonymous_client):
    await seed_if_empty(app)

    response = await anonymous_client.get("/dev/logins")

    assert [login["email"] for login in response.json()] == [login.email for login in LOGINS]


async def test_first_swipe_of_a_login_makes_a_match(anonymous_client):
    await sign_in(anonymous_client, "tom@example.com")
    deck = await anonymous_client.post("/api/deck", json={"excludedIds": []})
    first_card = deck.json()["cards"][0]

    response = await anonymous_client.post(
        "/api/swipes", json={"targetId": first_card["profile"]["id"], "kind": "matcha"}
    )

    assert response.json()["matchId"] is not None


async def test_mailbox_shows_sign_in_code(anonymous_client):
    await anonymous_client.post("/api/auth/email/code", json={"email": "new@example.com"})

    response = await anonymous_client.get("/dev/mailbox")

    assert "is your Ippuku code" in response.text
