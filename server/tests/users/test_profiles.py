from datetime import date, timedelta

import pytest

from ippuku.users.profiles import DistanceBand, compute_age, compute_days_left, get_distance_band

TODAY = date(2027, 1, 11)


@pytest.mark.parametrize(
    ("day_count", "expected"), [(-1, None), (0, None), (1, 1), (30, 30), (31, None)]
)
def test_days_left_covers_1_to_30_days(day_count, expected):
    assert compute_days_left(TODAY + timedelta(days=day_count), today=TODAY) == expected


@pytest.mark.parametrize(
    ("birth_date", "expected"), [(date(2009, 1, 11), 18), (date(2009, 1, 12), 17)]
)
def test_age_increases_on_birthday(birth_date, expected):
    assert compute_age(birth_date, today=TODAY) == expected


@pytest.mark.parametrize(
    ("distance_km", "expected"),
    [
        (1.999, DistanceBand.UNDER_2_KM),
        (2, DistanceBand.FROM_2_TO_5_KM),
        (5, DistanceBand.FROM_5_TO_10_KM),
        (10, DistanceBand.FARTHER),
    ],
)
def test_distance_band_includes_its_lower_bound(distance_km, expected):
    assert get_distance_band(distance_km) == expected
