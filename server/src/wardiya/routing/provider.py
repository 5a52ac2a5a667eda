"""The source of a route's road geometry and maneuvers."""

from collections.abc import Sequence
from typing import Protocol

from wardiya.routing.geometry import Line, Point
from wardiya.routing.maneuvers import derive_maneuvers
from wardiya.routing.schemas import Maneuver


class RoutingProvider(Protocol):
    """Both methods block, and neither raises when an engine fails."""

    def find_road_path(self, points: Sequence[Point]) -> list[Point] | None:
        """Return a path along roads through `points`, or None when there is none."""

    def find_maneuvers(self, line: Line) -> list[Maneuver]: ...


class LineRoutingProvider:
    """The default provider, which has no road data."""

    def find_road_path(self, points: Sequence[Point]) -> list[Point] | None:
        return None

    def find_maneuvers(self, line: Line) -> list[Maneuver]:
        return derive_maneuvers(line)
