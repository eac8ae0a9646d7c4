import math
from random import Random

from apps.orders.trails import MAX_TRAIL_POINTS, select_trail_indexes

POINT_COUNT = 50_000


def build_noise(*, start, step, seed):
    random = Random(seed)
    return [start + index * step + random.uniform(-0.001, 0.001) for index in range(POINT_COUNT)]


def test_short_trail_keeps_every_point():
    assert select_trail_indexes([1, 2, 3], [1, 2, 3]) == [0, 1, 2]


def test_long_trail_is_limited():
    lats, lngs = build_noise(start=10, step=0, seed=1), build_noise(start=20, step=0.001, seed=2)

    assert len(select_trail_indexes(lats, lngs)) == MAX_TRAIL_POINTS


def test_long_trail_keeps_ends_and_single_point_detour():
    lats, lngs = build_noise(start=10, step=0, seed=1), build_noise(start=20, step=0.001, seed=2)
    lats[12_345] = 10.5

    assert {0, 12_345, POINT_COUNT - 1} <= set(select_trail_indexes(lats, lngs))


def test_stationary_trail_keeps_only_its_ends():
    assert select_trail_indexes([10.0] * 1000, [20.0] * 1000) == [0, 999]


def test_trail_keeps_turning_point_of_round_trip():
    lngs = [float(-abs(index - 640)) / 8 for index in range(1000)]

    assert select_trail_indexes([10.0] * 1000, lngs) == [0, 640, 999]


def test_straight_trail_across_antimeridian_has_no_corner():
    lngs = [math.remainder(179 + index / 512, 360) for index in range(1025)]

    assert select_trail_indexes([10.0] * 1025, lngs) == [0, 1024]
