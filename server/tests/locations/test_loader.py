from sqlalchemy import func, select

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


def test_second_load_changes_nothing(migrated_engine):
    with migrated_engine.connect() as connection:
        expected_rows = read_locations(connection)

        load_locations(connection)

        assert read_locations(connection) == expected_rows
