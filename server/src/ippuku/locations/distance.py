"""Straight-line distance, in Python and in SQL.

Both forms use the equirectangular projection at the mean latitude, which is within 0.1% of the
great-circle distance anywhere between Tokyo and Osaka.
"""

import math
from typing import NamedTuple, Protocol

from sqlalchemy import BindParameter, ColumnElement, Float, SQLColumnExpression, func

from ippuku.locations.models import Station

KM_PER_DEGREE = 111.195


class Coordinates(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lng(self) -> float: ...


class Point(NamedTuple):
    lat: float
    lng: float


class PointParameters(NamedTuple):
    """A point whose coordinates are supplied when the statement is executed."""

    lat: BindParameter[float]
    lng: BindParameter[float]


def compute_distance_km(origin: Coordinates, destination: Coordinates) -> float:
    longitude_scale = math.cos(math.radians((origin.lat + destination.lat) / 2))
    return KM_PER_DEGREE * math.hypot(
        destination.lat - origin.lat, (destination.lng - origin.lng) * longitude_scale
    )


def build_distance_km(
    origin: Coordinates | PointParameters | type[Station],
    lat: SQLColumnExpression[float],
    lng: SQLColumnExpression[float],
) -> ColumnElement[float]:
    """Return the SQL form of `compute_distance_km`, from `origin` to the columns `lat`, `lng`."""
    north = lat - origin.lat
    east = (lng - origin.lng) * func.cos(func.radians((lat + origin.lat) * 0.5))
    return func.sqrt(north * north + east * east, type_=Float) * KM_PER_DEGREE
