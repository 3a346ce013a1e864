from sqlalchemy import func, select, update

from ippuku.locations.distance import build_distance_km
from ippuku.locations.loader import load_locations
from ippuku.locations.models import Place, Station


def read_locations(connection):
    return [
        connection.execute(select(model).order_by(model.id)).all() for model in (Station, Place)
    ]


def test_migration_loads_every_bundled_row(migrated_engine):
    with migrated_engine.connect() as connection:
        row_counts = [connection.scalar(select(func.count(model.id))) for model in (Station, Place)]

    assert row_counts == [1265, 6803]


def test_every_place_is_within_2_km_of_its_station(migrated_engine):
    distance_km = build_distance_km(Station, Place.lat, Place.lng)

    with migrated_engine.connect() as connection:
        max_distance_km = connection.scalar(select(func.max(distance_km)).join_from(Place, Station))

    assert round(max_distance_km, 1) <= 2


def test_second_load_changes_nothing(migrated_engine):
    with migrated_engine.connect() as connection:
        expected_rows = read_locations(connection)

        load_locations(connection)

        assert read_locations(connection) == expected_rows


def rename_first_place(connection, **values):
    place_id = connection.scalar(select(func.min(Place.id)))
    connection.execute(update(Place).where(Place.id == place_id).values(name="Renamed", **values))
    return place_id


def test_reload_keeps_staff_edit(migrated_engine):
    with migrated_engine.connect() as connection:
        place_id = rename_first_place(connection, edited_at=func.now())

        load_locations(connection)

        assert connection.scalar(select(Place.name).where(Place.id == place_id)) == "Renamed"


def test_reload_replaces_place_that_staff_did_not_edit(migrated_engine):
    with migrated_engine.connect() as connection:
        place_id = rename_first_place(connection)

        load_locations(connection)

        assert connection.scalar(select(Place.name).where(Place.id == place_id)) != "Renamed"
