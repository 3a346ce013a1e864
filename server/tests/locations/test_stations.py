from ippuku.locations.loader import read_rows, read_station_aliases


async def list_stations(client, city):
    return (await client.get("/api/stations", params={"city": city})).json()["stations"]


def test_each_alias_names_a_bundled_station():
    station_ids = {row["id"] for row in read_rows("stations.csv")}

    assert read_station_aliases().keys() - station_ids == set()


async def test_list_has_exactly_the_stations_of_the_city(client):
    expected_ids = {row["id"] for row in read_rows("stations.csv") if row["city"] == "kyoto"}

    stations = await list_stations(client, "kyoto")

    assert {station["id"] for station in stations} == expected_ids


async def test_station_carries_its_neighbourhoods(client):
    stations = await list_stations(client, "osaka")

    names = [station["name"] for station in stations if "Dotonbori" in station["aliases"]]
    assert names == ["Namba"]


async def test_list_takes_one_statement(client, record_statements):
    with record_statements() as statements:
        await list_stations(client, "tokyo")

    assert len(statements) == 1
