"""Reduces a shipment's positions to a trail that a phone can draw."""

import heapq
import math
from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple

MAX_TRAIL_POINTS = 500
CHUNK_COUNT = 500


class Fix(NamedTuple):
    lat: float
    lng: float
    at: datetime


def select_trail_indexes(lats: Sequence[float], lngs: Sequence[float]) -> list[int]:
    """Return the ascending indexes of at most MAX_TRAIL_POINTS points that keep the shape."""
    if len(lats) <= MAX_TRAIL_POINTS:
        return list(range(len(lats)))
    lngs = unwrap_longitudes(lngs)
    candidates = sorted({0, len(lats) - 1, *find_chunk_extremes(lats), *find_chunk_extremes(lngs)})
    points = [complex(lngs[index], lats[index]) for index in candidates]
    return [candidates[index] for index in simplify_polyline(points)]


def unwrap_longitudes(lngs: Sequence[float]) -> Sequence[float]:
    """Return continuous longitudes: 179, -179 becomes 179, 181."""
    if max(lngs) - min(lngs) <= 180:
        return lngs
    unwrapped = [lngs[0]]
    for lng in lngs[1:]:
        unwrapped.append(unwrapped[-1] + math.remainder(lng - unwrapped[-1], 360))
    return unwrapped


def find_chunk_extremes(values: Sequence[float]) -> list[int]:
    """Return the indexes of each chunk's minimum and maximum.

    This bounds the input of `simplify_polyline`, and unlike sampling it misses no detour.
    """
    chunk_size = math.ceil(len(values) / CHUNK_COUNT)
    indexes = []
    for start in range(0, len(values), chunk_size):
        chunk = values[start : start + chunk_size]
        indexes += [start + chunk.index(min(chunk)), start + chunk.index(max(chunk))]
    return indexes


def simplify_polyline(points: Sequence[complex]) -> list[int]:
    """Run Douglas-Peucker, largest deviation first, until MAX_TRAIL_POINTS indexes are kept."""
    kept_indexes = [0, len(points) - 1]
    splits: list[tuple[float, int, int, int]] = []

    def queue_split(start: int, end: int) -> None:
        if end - start > 1:
            distances = measure_distances(points[start + 1 : end], points[start], points[end])
            deviation = max(distances)
            if deviation > 0:
                farthest = start + 1 + distances.index(deviation)
                heapq.heappush(splits, (-deviation, start, farthest, end))

    queue_split(0, len(points) - 1)
    while splits and len(kept_indexes) < MAX_TRAIL_POINTS:
        _, start, farthest, end = heapq.heappop(splits)
        kept_indexes.append(farthest)
        queue_split(start, farthest)
        queue_split(farthest, end)
    return sorted(kept_indexes)


def measure_distances(points: Sequence[complex], start: complex, end: complex) -> list[float]:
    """Return each point's distance from the segment between `start` and `end`."""
    length = abs(end - start)
    direction = (end - start) / length if length else 1
    # Rotated so that the segment runs from 0 to `length` on the real axis.
    offsets = [(point - start) / direction for point in points]
    return [abs(offset - min(max(offset.real, 0), length)) for offset in offsets]
