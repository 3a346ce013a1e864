import pytest


@pytest.mark.parametrize(
    "change",
    [
        {"genderFilter": "same"},
        {"isVisibleToSameGenderOnly": True},
        {"isPaused": True},
        {"planEmailsEnabled": False},
    ],
)
async def test_update_stores_only_the_given_preference(client, change):
    original = (await client.get("/api/me")).json()

    await client.patch("/api/me/preferences", json=change)

    assert (await client.get("/api/me")).json() == original | change


async def test_null_keeps_a_preference(client):
    response = await client.patch("/api/me/preferences", json={"planEmailsEnabled": None})

    assert response.json()["planEmailsEnabled"] is True


async def test_update_ignores_other_columns(client):
    response = await client.patch("/api/me/preferences", json={"email": "other@example.com"})

    assert response.json()["email"] != "other@example.com"


async def test_config_needs_no_session(anonymous_client, settings):
    response = await anonymous_client.get("/api/config")

    assert response.json() == {
        "operatorName": settings.operator_name,
        "supportEmail": settings.support_email,
    }
