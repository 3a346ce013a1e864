import pytest

from dev.databases import connect_to_server, terminate_connections


@pytest.fixture
def database_outage(database_url):
    with connect_to_server(database_url) as connection:
        statement = f"ALTER DATABASE {database_url.database} ALLOW_CONNECTIONS"
        connection.exec_driver_sql(f"{statement} false")
        terminate_connections(database_url)
        yield
        connection.exec_driver_sql(f"{statement} true")


async def test_readiness_succeeds_with_database(anonymous_client):
    response = await anonymous_client.get("/health/ready")

    assert response.status_code == 200


async def test_readiness_fails_without_database(anonymous_client, database_outage):
    response = await anonymous_client.get("/health/ready")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_liveness_succeeds_without_database(anonymous_client, database_outage):
    response = await anonymous_client.get("/health/live")

    assert response.status_code == 200


async def test_first_request_after_lost_connections_succeeds(client, database_url):
    await client.get("/api/me")
    terminate_connections(database_url)

    response = await client.get("/api/me")

    assert response.status_code == 200
