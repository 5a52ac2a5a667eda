"""Maneuvers derived from the shape of a line."""

from wardiya.routing.geometry import Line
from wardiya.routing.schemas import Maneuver, ManeuverType


def derive_maneuvers(line: Line) -> list[Maneuver]:
    import numpy as np

    vectors = np.diff(line.project_points(line.points), axis=0)
    angles = np.diff(np.degrees(np.unwrap(np.arctan2(*vectors.T))))
    return [
        Maneuver(
            type=ManeuverType.RIGHT if angle > 0 else ManeuverType.LEFT,
            distance_m=distance_m,
            lat=lat,
            lng=lng,
            turn_angle=angle,
        )
        for angle, distance_m, (lat, lng) in zip(
            angles, line.distances_m[1:-1], line.points[1:-1], strict=True
        )
        if abs(angle) >= 45
    ]
