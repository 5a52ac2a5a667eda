from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from wardiya.core.schemas import ApiModel, Latitude, Longitude, Name, Text
from wardiya.routing.schemas import Maneuver

MAX_CODE_LENGTH = 16
MAX_STOP_COUNT = 300
MAX_POLYLINE_LENGTH = 100_000
MAX_DWELL_SEC = 3600
MAX_OFFSET_SEC = 24 * 3600
DEFAULT_DWELL_SEC = 20

Code = Annotated[Text, StringConstraints(min_length=1, max_length=MAX_CODE_LENGTH)]
Color = Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$", to_upper=True)]
Instruction = Annotated[Text, StringConstraints(max_length=300)]
Polyline = Annotated[str, StringConstraints(pattern=r"^[?-~]*$", max_length=MAX_POLYLINE_LENGTH)]


class Waypoint(ApiModel):
    lat: Latitude
    lng: Longitude


class StopLayout(Waypoint):
    dwell_sec: int = Field(default=DEFAULT_DWELL_SEC, ge=0, le=MAX_DWELL_SEC)
    planned_offset_sec: int | None = Field(default=None, ge=0, le=MAX_OFFSET_SEC)
    """Calculated from the distance along the line when omitted."""
    waypoints: list[Waypoint] = Field(default=[], max_length=50)
    """The points that the line passes between the previous stop and this one."""


class StopCreate(StopLayout):
    name: Name
    name_ar: Name | None = None
    instruction: Instruction | None = None


class RouteCreate(ApiModel):
    code: Code
    name: Name
    name_ar: Name | None = None
    color: Color
    return_route_id: UUID | None = None
    polyline: Polyline | None = None
    stops: list[StopCreate] = Field(min_length=2, max_length=MAX_STOP_COUNT)


class RouteUpdate(RouteCreate):
    base_version_id: UUID | None = None
    """The edit is refused when this is no longer the route's current version."""


class RoutePreviewRequest(ApiModel):
    polyline: Polyline | None = None
    stops: list[StopLayout] = Field(min_length=2, max_length=MAX_STOP_COUNT)


class RoutePreviewResponse(ApiModel):
    polyline: str
    is_line_approximate: bool
    length_m: float
    planned_offsets_sec: list[int]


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


class RouteSummary(RouteLabel):
    return_route_id: UUID | None
    stop_count: int
    length_m: float
    run_time_sec: int
    is_line_approximate: bool


class EditableStopResponse(StopResponse):
    is_offset_fixed: bool
    waypoints: list[Waypoint]


class RouteResponse(RouteSummary):
    """A route with its current version."""

    version_id: UUID
    archived_at: datetime | None
    polyline: str
    source_polyline: str | None
    maneuvers: list[Maneuver]
    stops: list[EditableStopResponse]


class RouteDeletionResponse(ApiModel):
    is_archived: bool
    """The route has history, so it was archived instead of deleted."""
