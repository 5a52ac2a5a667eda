"""The corners of a line, and measurements of runs of corners."""

import cmath
import math
from dataclasses import dataclass
from itertools import groupby

import numpy as np

from wardiya.routing.geometry import ComplexArray, FloatArray, Line

# Above the 1.1 m grid of an encoded polyline, and below a lane's width.
_TOLERANCE_M = 1.5
_MIN_ANGLE = 8


@dataclass(frozen=True)
class Corner:
    position: complex
    distance_m: float
    heading_before: float
    angle: float
    """Degrees, positive to the right."""


@dataclass(frozen=True)
class Arc:
    """Consecutive corners."""

    corners: list[Corner]

    @property
    def angle(self) -> float:
        return sum(corner.angle for corner in self.corners)

    @property
    def middle_m(self) -> float:
        weights = [abs(corner.angle) for corner in self.corners]
        return float(np.average([corner.distance_m for corner in self.corners], weights=weights))

    @property
    def radius_m(self) -> float:
        """The radius of the circle that corners to one side approximate; 0 for a single corner."""
        count = len(self.corners)
        chord_m = (self.corners[-1].distance_m - self.corners[0].distance_m) / max(count - 1, 1)
        return chord_m * count / math.radians(abs(self.angle))

    @property
    def width_m(self) -> float:
        """The largest sideways displacement from the course on which the arc is entered."""
        first = self.corners[0]
        rotation = cmath.rect(1, -math.radians(first.heading_before))
        return max(abs(((each.position - first.position) * rotation).imag) for each in self.corners)

    def split_by_side(self) -> list["Arc"]:
        sides = groupby(self.corners, lambda corner: corner.angle > 0)
        return [Arc(list(corners)) for _, corners in sides]

    def split_at_gaps(self, max_gap_m: float) -> list["Arc"]:
        groups: list[list[Corner]] = []
        for corner in self.corners:
            if not groups or corner.distance_m - groups[-1][-1].distance_m > max_gap_m:
                groups.append([])
            groups[-1].append(corner)
        return [Arc(corners) for corners in groups]


def _simplify_line(vertices: ComplexArray) -> list[int]:
    """Return the indexes of the vertices that the Douglas-Peucker algorithm keeps."""
    indexes = [0]
    pending_indexes = [len(vertices) - 1]
    while pending_indexes:
        start, end = indexes[-1], pending_indexes[-1]
        if end - start > 1:
            relative = vertices[start + 1 : end] - vertices[start]
            chord = vertices[end] - vertices[start]
            fractions = (relative / chord).real.clip(0, 1) if chord else 0
            offsets: FloatArray = np.abs(relative - fractions * chord)
            if offsets.max() > _TOLERANCE_M:
                pending_indexes.append(start + 1 + int(offsets.argmax()))
                continue
        indexes.append(pending_indexes.pop())
    return indexes


def find_corners(line: Line) -> list[Corner]:
    all_vertices = line.project_points(line.points)
    indexes = _simplify_line(all_vertices)
    vertices, distances_m = all_vertices[indexes], line.distances_m[indexes].tolist()
    headings = np.degrees(np.unwrap(np.angle(np.diff(vertices))))
    return [
        Corner(vertices[index], distances_m[index], headings[index - 1], angle)
        for index, angle in enumerate(np.diff(headings).tolist(), start=1)
        if abs(angle) >= _MIN_ANGLE
    ]
