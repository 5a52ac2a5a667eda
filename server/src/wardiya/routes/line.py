"""The line of a route. A leg is the part between two consecutive stops."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from itertools import groupby, pairwise

import numpy as np

from wardiya.core.errors import InvalidFieldError
from wardiya.routes.schemas import StopLayout, Waypoint
from wardiya.routing.geometry import Line, LinePosition, Point, match_points, measure_distances
from wardiya.routing.provider import RoutingProvider
from wardiya.routing.schemas import Maneuver

_MAX_SPREAD_M = 200_000
_MAX_LENGTH_M = 2_000_000
_CORNER_RADIUS_M = 40


@dataclass(frozen=True)
class RouteLine:
    line: Line
    stop_distances_m: list[float]
    is_approximate: bool = False
    straight_legs: list[list[Point]] = field(default_factory=list)
    """The stops and waypoints of each leg that has no road data."""


def _get_point(waypoint: Waypoint) -> Point:
    return Point(waypoint.lat, waypoint.lng)


def _check_spread(stops: Sequence[StopLayout]) -> None:
    """Refuse a point far from the other stops, which is how swapped coordinates show."""
    points = [_get_point(stop) for stop in stops]
    center = min(points, key=lambda point: round(measure_distances(point, points).sum()))
    limit_m = max(
        _MAX_SPREAD_M, 5 * np.quantile(measure_distances(center, points), 0.5, method="lower")
    )
    for index, stop in enumerate(stops):
        distances_m = measure_distances(center, [points[index], *map(_get_point, stop.waypoints)])
        if distances_m.max() > limit_m:
            field_name = f"stops.{index}.{'lat' if distances_m[0] > limit_m else 'waypoints'}"
            message = f"{field_name} is {distances_m.max() / 1000:.0f} km from the other stops"
            raise InvalidFieldError(field_name, "stop_too_far", message)


def _decode_source(source_polyline: str) -> Line:
    try:
        return Line.decode(source_polyline)
    except ValueError as error:
        raise InvalidFieldError("polyline", "invalid_polyline", str(error)) from None


def _join_legs(
    stops: Sequence[StopLayout],
    source: Line | None,
    positions: Sequence[LinePosition],
    is_on_source: Sequence[bool],
    provider: RoutingProvider,
) -> RouteLine:
    points: list[Point] = []
    straight_legs = []
    # Consecutive legs are routed together, so that the bus keeps its heading through a stop.
    for follows_source, group in groupby(range(len(stops) - 1), is_on_source.__getitem__):
        leg_indexes = list(group)
        first_index, last_index = leg_indexes[0], leg_indexes[-1] + 1
        if source and follows_source:
            start, end = positions[first_index], positions[last_index]
            points += source.slice_points(start.distance_m, end.distance_m)
            continue
        legs = [
            [_get_point(point) for point in (previous, *stop.waypoints, stop)]
            for previous, stop in pairwise(stops[first_index : last_index + 1])
        ]
        run = [legs[0][0], *(point for leg in legs for point in leg[1:])]
        if len(legs) > 1 and (road_path := provider.find_road_path(run)):
            points += road_path
            continue
        # One leg without a road path must not cost the others theirs.
        for leg in legs:
            road_path = provider.find_road_path(leg)
            points += road_path or leg
            if road_path is None:
                straight_legs.append(leg)
    try:
        line = Line(points)
    except ValueError:
        raise InvalidFieldError("stops", "stops_coincide", "All stops are at one point") from None
    stop_points = [_get_point(stop) for stop in stops]
    distances_m = [position.distance_m for position in match_points(line, stop_points)]
    is_approximate = straight_legs == [list(pair) for pair in pairwise(stop_points)]
    return RouteLine(line, distances_m, is_approximate, straight_legs)


def build_route_line(
    stops: Sequence[StopLayout], source_polyline: str | None, provider: RoutingProvider
) -> RouteLine:
    """Follow `source_polyline` on each leg that has both stops on it and no waypoints.

    Other legs follow the provider's roads, or else straight segments.
    """
    _check_spread(stops)
    source = _decode_source(source_polyline) if source_polyline else None
    positions = match_points(source, [_get_point(stop) for stop in stops]) if source else []
    if source and not any(position.is_on_line for position in positions):
        raise InvalidFieldError(
            "polyline", "line_misses_stops", "polyline passes none of the stops"
        )
    is_on_source = [
        bool(source)
        and positions[index].is_on_line
        and positions[index + 1].is_on_line
        and not stop.waypoints
        for index, stop in enumerate(stops[1:])
    ]
    if source and all(is_on_source):
        route_line = RouteLine(source, [position.distance_m for position in positions])
    else:
        route_line = _join_legs(stops, source, positions, is_on_source, provider)
    if route_line.line.length_m > _MAX_LENGTH_M:
        message = f"length_m={route_line.line.length_m:.0f} exceeds {_MAX_LENGTH_M}"
        raise InvalidFieldError("stops", "route_too_long", message)
    return route_line


def find_route_maneuvers(
    route_line: RouteLine, stops: Sequence[StopLayout], provider: RoutingProvider
) -> list[Maneuver]:
    """Return the line's maneuvers, without the corners that straight segments form at stops."""
    if route_line.is_approximate:
        return []
    maneuvers = provider.find_maneuvers(route_line.line)
    corners = [point for leg in route_line.straight_legs for point in leg]
    if not corners:
        return maneuvers
    stop_points = {_get_point(stop) for stop in stops}

    def is_at_stop(maneuver: Maneuver) -> bool:
        distances_m = measure_distances(Point(maneuver.lat, maneuver.lng), corners)
        return distances_m.min() < _CORNER_RADIUS_M and corners[distances_m.argmin()] in stop_points

    return [maneuver for maneuver in maneuvers if not is_at_stop(maneuver)]
