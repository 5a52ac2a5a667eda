"""Geodesic measurements of a line, and the position of ordered points along it."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple, Self

import numpy as np
import polyline
from numpy.typing import NDArray
from pyproj import Geod

FloatArray = NDArray[np.float64]
ComplexArray = NDArray[np.complex128]

GEOD = Geod(ellps="WGS84")
MAX_LINE_OFFSET_M = 150
"""A point farther than this from a line is not on it."""

# Where a line runs both ways along one street, a stop belongs to the pass that has it on the right.
_LEFT_SIDE_COST_M = 2
_TIE_BREAK_WEIGHT = 0.01
_MIN_SEGMENT_LENGTH_M = 0.01


class Point(NamedTuple):
    lat: float
    lng: float


def measure_distances(origin: Point, points: Sequence[Point] | FloatArray) -> FloatArray:
    return _measure_polar(origin, np.asarray(points))[1]


def _measure_polar(origin: Point, points: FloatArray) -> tuple[FloatArray, FloatArray]:
    origins = np.full_like(points, origin)
    azimuths, _, distances = GEOD.inv(origins[:, 1], origins[:, 0], points[:, 1], points[:, 0])
    return np.radians(azimuths), distances


class Line:
    """A path without repeated consecutive points, at the precision of an encoded polyline."""

    def __init__(self, points: Sequence[tuple[float, float]]) -> None:
        rounded = np.round(np.array(points, dtype=np.float64).reshape(-1, 2), 5)
        if np.any(np.abs(rounded) > (90, 180)):
            raise ValueError("a point of the line is outside the range of latitude or longitude")
        lengths_m = np.asarray(GEOD.line_lengths(rounded[:, 1], rounded[:, 0]))
        if not np.any(is_distinct := lengths_m > _MIN_SEGMENT_LENGTH_M):
            raise ValueError("a line needs at least 2 distinct points")
        self.points = rounded[np.append(True, is_distinct)]
        self.distances_m: FloatArray = np.append(0.0, np.cumsum(lengths_m[is_distinct]))
        self.length_m = float(self.distances_m[-1])

    @classmethod
    def decode(cls, encoded: str) -> Self:
        try:
            return cls(polyline.decode(encoded))
        except (IndexError, OverflowError):
            raise ValueError("the text is not an encoded polyline") from None

    def encode(self) -> str:
        return str(polyline.encode(self.points.tolist()))

    def interpolate_points(self, distances_m: FloatArray) -> FloatArray:
        return np.column_stack(
            [np.interp(distances_m, self.distances_m, axis) for axis in self.points.T]
        )

    def interpolate_point(self, distance_m: float) -> Point:
        return Point(*self.interpolate_points(np.array([distance_m]))[0].tolist())

    def slice_points(self, start_m: float, end_m: float) -> list[Point]:
        inner = self.points[(self.distances_m > start_m) & (self.distances_m < end_m)]
        inner_points = [Point(*point) for point in inner.tolist()]
        return [self.interpolate_point(start_m), *inner_points, self.interpolate_point(end_m)]

    def project_points(self, points: FloatArray) -> ComplexArray:
        """Return meters from the line's first point as north + i·east, so angles are headings."""
        azimuths, distances = _measure_polar(Point(*self.points[0]), points)
        return np.asarray(distances * np.exp(1j * azimuths))


@dataclass(frozen=True)
class LinePosition:
    distance_m: float
    is_on_line: bool


def _project_on_segments(
    vertices: ComplexArray, distances_m: FloatArray, position: complex
) -> tuple[FloatArray, FloatArray]:
    """Return, per segment, the distance along the line of the nearest point and its offset."""
    vectors = vertices[1:] - vertices[:-1]
    # The real part runs along the segment, and the imaginary part to its right.
    relative = (position - vertices[:-1]) / vectors
    fractions = relative.real.clip(0, 1)
    offsets = np.abs((relative - fractions) * vectors) + (relative.imag < 0) * _LEFT_SIDE_COST_M
    return distances_m[:-1] + fractions * (distances_m[1:] - distances_m[:-1]), offsets


def _calculate_cost(offsets: FloatArray) -> FloatArray:
    # The cap keeps a point that is off the line from displacing its neighbors.
    return np.minimum(offsets, MAX_LINE_OFFSET_M) + _TIE_BREAK_WEIGHT * offsets


def match_points(line: Line, points: Sequence[Point]) -> list[LinePosition]:
    """Assign `points` to positions along `line`, in order, with the least total offset.

    The nearest segment is not enough: a loop or a figure-eight passes one location twice.
    """
    vertices = line.project_points(line.points)
    positions = line.project_points(np.array(points))
    indexes = np.arange(len(vertices) - 1)

    previous_distances, offsets = _project_on_segments(vertices, line.distances_m, positions[0])
    costs = _calculate_cost(offsets) + _TIE_BREAK_WEIGHT * previous_distances
    predecessors = []
    for position in positions[1:]:
        distances, offsets = _project_on_segments(vertices, line.distances_m, position)
        least_costs = np.minimum.accumulate(costs)
        least_indexes = np.maximum.accumulate(np.where(costs == least_costs, indexes, 0))
        advance_costs = np.append(np.inf, least_costs[:-1]) + _calculate_cost(offsets)
        reversals = np.maximum(previous_distances - distances, 0)
        same_segment_costs = costs + _calculate_cost(offsets + reversals)
        is_advance = advance_costs < same_segment_costs
        predecessors.append(np.where(is_advance, np.append(0, least_indexes[:-1]), indexes))
        costs, previous_distances = np.minimum(advance_costs, same_segment_costs), distances

    segment_indexes = [int(np.argmin(costs - _TIE_BREAK_WEIGHT * previous_distances))]
    for predecessor in reversed(predecessors):
        segment_indexes.insert(0, int(predecessor[segment_indexes[0]]))

    matches = []
    reached_m = 0.0
    for position, index in zip(positions, segment_indexes, strict=True):
        ends = slice(index, index + 2)
        [distance], [offset] = _project_on_segments(
            vertices[ends], line.distances_m[ends], position
        )
        is_on_line = offset + max(reached_m - distance, 0) <= MAX_LINE_OFFSET_M
        if is_on_line:
            reached_m = max(reached_m, float(distance))
        matches.append(LinePosition(reached_m, bool(is_on_line)))
    return matches
