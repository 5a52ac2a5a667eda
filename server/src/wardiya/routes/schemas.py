from uuid import UUID

from wardiya.core.schemas import ApiModel
from wardiya.routing.schemas import Maneuver


class RouteLabel(ApiModel):
    """What a list row or a badge shows of a route."""

    id: UUID
    code: str
    name: str
    name_ar: str | None
    color: str


class StopResponse(ApiModel):
    id: UUID
    route_id: UUID
    seq: int
    name: str
    name_ar: str | None
    lat: float
    lng: float
    instruction: str | None
    dwell_sec: int
    distance_m: float
    planned_offset_sec: int


class RouteVersionResponse(ApiModel):
    id: UUID
    route: RouteLabel
    polyline: str
    is_line_approximate: bool
    length_m: float
    run_time_sec: int
    maneuvers: list[Maneuver]
    stops: list[StopResponse]
