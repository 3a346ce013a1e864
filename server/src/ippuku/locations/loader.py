"""Loads the bundled stations and places. Loading the same files again changes nothing."""

import csv
from collections.abc import Iterable
from importlib.resources import files
from typing import Any

from sqlalchemy import ColumnElement, Connection, true
from sqlalchemy.dialects.postgresql import insert

from ippuku.locations.distance import KM_PER_DEGREE, Point, compute_distance_km
from ippuku.locations.models import Place, Station

DATA_DIRECTORY = files("ippuku.locations") / "data"
# Every bundled place is within 2 km of a station, and so within this many degrees of latitude.
MAX_STATION_OFFSET_DEGREES = 2.1 / KM_PER_DEGREE

Row = dict[str, Any]


def load_locations(connection: Connection) -> None:
    aliases_by_station_id = read_station_aliases()
    stations = [
        row
        | {"lines": row["lines"].split("|"), "aliases": aliases_by_station_id.get(row["id"], [])}
        for row in read_located_rows("stations.csv")
    ]
    points_by_city = group_points_by_city(stations)
    places = [
        row
        | {
            "name_ja": row["name_ja"] or None,
            "station_id": find_nearest_id(
                Point(row["lat"], row["lng"]), points_by_city[row["city"]]
            ),
        }
        for row in read_located_rows("places.csv")
    ]
    upsert_rows(connection, Station, stations, is_replaceable=true())
    upsert_rows(connection, Place, places, is_replaceable=Place.edited_at.is_(None))


def read_rows(file_name: str) -> list[Row]:
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8") as file:
        return list(csv.DictReader(file))


def read_located_rows(file_name: str) -> list[Row]:
    return [
        row | {"lat": float(row["lat"]), "lng": float(row["lng"])} for row in read_rows(file_name)
    ]


def read_station_aliases() -> dict[str, list[str]]:
    """Return the model-labelled neighbourhood names of each station id."""
    aliases_by_station_id: dict[str, list[str]] = {}
    for row in read_rows("station_aliases.csv"):
        aliases_by_station_id.setdefault(row["station_id"], []).append(row["alias"])
    return aliases_by_station_id


def group_points_by_city(stations: Iterable[Row]) -> dict[str, dict[str, Point]]:
    points_by_city: dict[str, dict[str, Point]] = {}
    for station in stations:
        city_points = points_by_city.setdefault(station["city"], {})
        city_points[station["id"]] = Point(station["lat"], station["lng"])
    return points_by_city


def find_nearest_id(origin: Point, points_by_id: dict[str, Point]) -> str:
    distances_by_id = {
        point_id: compute_distance_km(origin, point)
        for point_id, point in points_by_id.items()
        if abs(point.lat - origin.lat) <= MAX_STATION_OFFSET_DEGREES
    }
    return min(distances_by_id, key=lambda point_id: distances_by_id[point_id])


def upsert_rows(
    connection: Connection,
    model: type[Station | Place],
    rows: list[Row],
    *,
    is_replaceable: ColumnElement[bool],
) -> None:
    statement = insert(model)
    new_values = {name: statement.excluded[name] for name in rows[0]}
    connection.execute(
        statement.on_conflict_do_update(
            index_elements=["id"], set_=new_values, where=is_replaceable
        ),
        rows,
    )
