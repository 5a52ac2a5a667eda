"""Road paths, junction maneuvers and street names from the Valhalla engine."""

import re
from collections.abc import Callable, Sequence
from functools import cached_property
from typing import Any

import polyline
import structlog

from wardiya.routing.geometry import GEOD, Line, Point, match_points
from wardiya.routing.maneuvers import build_maneuver, derive_maneuvers
from wardiya.routing.schemas import Maneuver, ManeuverType

logger = structlog.get_logger()

EngineObject = dict[str, Any]

_SHAPE_PRECISION = 6
# A stop can be nearer to the opposite carriageway or to a service road than to its own.
_SNAP_OPTIONS = {"radius": 30, "search_cutoff": 150}
_MAX_LENGTH_DIFFERENCE = 0.1
_NAME_LOOKAHEAD_M = 50
_ARABIC_LETTER = re.compile("[\u0600-\u06ff]")

_ROUNDABOUT_EXIT = 27
# Valhalla's maneuver types. Ramps, exits and forks count as slight turns.
_MANEUVER_TYPES = {
    **dict.fromkeys((9, 18, 20, 23), ManeuverType.SLIGHT_RIGHT),
    10: ManeuverType.RIGHT,
    11: ManeuverType.SHARP_RIGHT,
    **dict.fromkeys((12, 13), ManeuverType.U_TURN),
    14: ManeuverType.SHARP_LEFT,
    15: ManeuverType.LEFT,
    **dict.fromkeys((16, 19, 21, 24), ManeuverType.SLIGHT_LEFT),
    26: ManeuverType.ROUNDABOUT,
}


def _decode_shape(leg: EngineObject) -> list[Point]:
    return [Point(*point) for point in polyline.decode(leg["shape"], _SHAPE_PRECISION)]


def _assign_street_names(maneuver: Maneuver, names: Sequence[str]) -> None:
    arabic_names = [name for name in names if _ARABIC_LETTER.search(name)]
    maneuver.street_name = next((name for name in names if name not in arabic_names), None)
    maneuver.street_name_ar = next(iter(arabic_names), None)


def _convert_maneuvers(line: Line, leg: EngineObject) -> list[Maneuver]:
    shape, steps = _decode_shape(leg), leg["maneuvers"]
    positions = match_points(line, [shape[step["begin_shape_index"]] for step in steps])
    maneuvers = []
    # The last step is the arrival.
    for step, next_step, position in zip(steps, steps[1:], positions, strict=False):
        if (maneuver_type := _MANEUVER_TYPES.get(step["type"])) is None:
            continue
        exit_step = next_step if next_step["type"] == _ROUNDABOUT_EXIT else step
        angle = (exit_step["bearing_after"] - step["bearing_before"] + 180) % 360 - 180
        maneuver = build_maneuver(line, maneuver_type, position.distance_m, angle)
        maneuver.exit_number = step.get("roundabout_exit_count")
        _assign_street_names(maneuver, exit_step.get("street_names", []))
        maneuvers.append(maneuver)
    return maneuvers


class ValhallaRoutingProvider:
    """Falls back to the line's own geometry. Use an instance from one thread at a time."""

    def __init__(self, open_engine: Callable[[], Any]) -> None:
        self._open_engine = open_engine

    @cached_property
    def _engine(self) -> Any | None:
        try:
            return self._open_engine()
        # The routing extra or the tiles are missing, or the tiles are unreadable.
        except (ImportError, OSError, RuntimeError) as error:
            logger.warning("routing_engine_failed", action="open", error=str(error))
            return None

    def _call_engine(self, action: str, request: EngineObject) -> Any | None:
        if self._engine is None:
            return None
        try:
            return getattr(self._engine, action)({"costing": "bus", **request})
        except RuntimeError as error:
            logger.warning("routing_engine_failed", action=action, error=str(error))
            return None

    def find_road_path(self, points: Sequence[Point]) -> list[Point] | None:
        locations = [
            {"lat": lat, "lon": lng, "type": "through", **_SNAP_OPTIONS} for lat, lng in points
        ]
        response = self._call_engine("route", {"locations": locations, "directions_type": "none"})
        return None if response is None else _decode_shape(response["trip"]["legs"][0])

    def find_maneuvers(self, line: Line) -> list[Maneuver]:
        shape = [{"lat": lat, "lon": lng} for lat, lng in line.points.tolist()]
        response = self._call_engine("trace_route", {"shape": shape, "shape_match": "map_snap"})
        # The engine returns the pieces of a line that leaves its roads as alternates.
        if response and "alternates" not in response:
            leg = response["trip"]["legs"][0]
            if abs(leg["summary"]["length"] * 1000 / line.length_m - 1) <= _MAX_LENGTH_DIFFERENCE:
                return _convert_maneuvers(line, leg)
        maneuvers = derive_maneuvers(line)
        if response:
            for maneuver in maneuvers:
                names = self._find_street_names(line, maneuver.distance_m + _NAME_LOOKAHEAD_M)
                _assign_street_names(maneuver, names)
        return maneuvers

    def _find_street_names(self, line: Line, distance_m: float) -> list[str]:
        point, ahead = line.interpolate_point(distance_m), line.interpolate_point(distance_m + 10)
        heading = round(GEOD.inv(point.lng, point.lat, ahead.lng, ahead.lat)[0]) % 360
        location = {"lat": point.lat, "lon": point.lng, "heading": heading, "search_cutoff": 20}
        response = self._call_engine("locate", {"locations": [location], "verbose": True})
        edges = response and response[0]["edges"]
        return list(edges[0]["edge_info"]["names"]) if edges else []
