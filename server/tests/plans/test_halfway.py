import random

from sqlalchemy import select

from ippuku.locations.distance import Point, compute_distance_km
from ippuku.locations.models import City, Place, Station
from ippuku.locations.place_queries import find_halfway_station


def has_place(station, points):
    # A plain tuple keeps these millions of comparisons quick.
    origin = Point(station.lat, station.lng)
    return any(compute_distance_km(origin, point) <= 2 for point in points)


def find_expected_station(first_station, second_station, *, stations_with_places):
    if compute_distance_km(first_station, second_station) > 60:
        return None
    longer_km = {
        station: max(
            compute_distance_km(first_station, station),
            compute_distance_km(second_station, station),
        )
        for station in stations_with_places
    }
    limit_km = min(longer_km.values()) + 0.5
    return min(
        (station for station in stations_with_places if longer_km[station] <= limit_km),
        key=lambda station: (-len(station.lines), longer_km[station], station.id),
    )


def sample_station_pairs(stations, *, pair_count):
    """Pair stations of one region, since Tokyo and Kansai are always too far apart."""
    generator = random.Random(0)
    regions = [
        [station for station in stations if station.city == City.TOKYO],
        [station for station in stations if station.city != City.TOKYO],
    ]
    return [generator.choices(generator.choice(regions), k=2) for _ in range(pair_count)]


async def test_halfway_equals_brute_force_on_500_station_pairs(factory):
    async with factory.session_factory() as session:
        stations = (await session.scalars(select(Station).order_by(Station.id))).all()
        points = [Point(*row) for row in await session.execute(select(Place.lat, Place.lng))]
        stations_with_places = [station for station in stations if has_place(station, points)]
        pairs = sample_station_pairs(stations, pair_count=500)

        actual_stations = [
            await find_halfway_station(session, first_station=first, second_station=second)
            for first, second in pairs
        ]

    assert actual_stations == [
        find_expected_station(*pair, stations_with_places=stations_with_places) for pair in pairs
    ]
