"""Destinations, and the waypoints of the part of each route that is already travelled."""

from datetime import datetime
from itertools import accumulate, pairwise
from math import hypot, remainder
from typing import NamedTuple

from apps.orders.trails import Fix

Route = list[tuple[float, float]]


class Destination(NamedTuple):
    name: str
    lat: float
    lng: float


BUSAN_PLANT = Destination("Busan plant", 35.096, 128.855)
ICHEON_DAIRY = Destination("Icheon dairy", 37.272, 127.435)
YOKOHAMA_PLANT = Destination("Yokohama bottling plant", 35.463, 139.672)
LUCERNE_FACTORY = Destination("Lucerne factory", 47.078, 8.301)

# fmt: off
MANILA_TO_EAST_CHINA_SEA = [
    (14.59, 120.94), (14.45, 120.68), (14.33, 120.52), (14.5, 120.1), (15.3, 119.6),
    (16.4, 119.45), (18.6, 120.1), (20.0, 120.9), (21.3, 121.5), (22.2, 122.0), (24.3, 122.4),
    (26.0, 122.9), (28.0, 124.6), (29.8, 126.2),
]
LAEM_CHABANG_TO_SOUTH_CHINA_SEA = [
    (13.06, 100.87), (12.4, 100.6), (10.2, 102.3), (8.2, 104.4), (8.2, 106.9), (10.6, 109.6),
    (13.4, 111.2), (16.9, 114.1),
]
LONG_BEACH_TO_NORTH_PACIFIC = [
    (33.74, -118.21), (33.6, -118.5), (33.6, -120.5), (37.2, -129.0), (41.5, -142.0),
    (44.3, -157.0), (45.0, -171.0), (44.2, 177.0), (42.4, 166.5),
]
PYEONGTAEK_TO_DAEGU = [
    (36.99, 127.09), (36.99, 127.15), (36.82, 127.17), (36.75, 127.29), (36.62, 127.38),
    (36.45, 127.42), (36.36, 127.45), (36.31, 127.57), (36.28, 127.68), (36.25, 127.82),
    (36.21, 128.0), (36.14, 128.16), (36.16, 128.28), (36.11, 128.36), (35.98, 128.43),
    (35.91, 128.52), (35.92, 128.62),
]
PYEONGTAEK_TO_YONGIN = [
    (36.99, 127.09), (36.99, 127.15), (37.14, 127.09), (37.28, 127.1), (37.27, 127.21),
]
ROTTERDAM_TO_KARLSRUHE = [
    (51.88, 4.43), (51.81, 4.65), (51.56, 4.72), (51.41, 5.42), (51.35, 6.17), (51.13, 6.48),
    (50.88, 6.7), (50.56, 7.08), (50.32, 7.51), (49.93, 7.85), (49.62, 8.29), (49.31, 8.59),
    (49.0, 8.45),
]
# fmt: on


def build_fixes(route: Route, *, departed_at: datetime, last_fix_at: datetime) -> list[Fix]:
    """Return a fix per waypoint of `route`, timed for a constant speed."""
    leg_lengths = (
        hypot(end_lat - start_lat, remainder(end_lng - start_lng, 360))
        for (start_lat, start_lng), (end_lat, end_lng) in pairwise(route)
    )
    distances = list(accumulate(leg_lengths, initial=0.0))
    duration = last_fix_at - departed_at
    return [
        Fix(lat, lng, departed_at + duration * (distance / distances[-1]))
        for (lat, lng), distance in zip(route, distances, strict=True)
    ]
