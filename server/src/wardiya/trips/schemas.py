from datetime import datetime
from uuid import UUID

from wardiya.core.schemas import ApiModel
from wardiya.routes.schemas import RouteVersionResponse
from wardiya.shifts.schemas import ShiftResponse
from wardiya.trips.models import TripStatus


class StopEventResponse(ApiModel):
    id: UUID
    stop_id: UUID
    seq: int
    planned_at: datetime
    arrived_at: datetime | None


class PassengerCountResponse(ApiModel):
    id: UUID
    trip_id: UUID
    stop_id: UUID
    boarded: int
    alighted: int
    recorded_at: datetime
    local_id: str
    replaces_local_id: str | None


class TripResponse(ApiModel):
    id: UUID
    shift_id: UUID
    route_id: UUID
    route_version_id: UUID
    external_trip_id: str | None
    seq: int
    planned_start: datetime
    planned_end: datetime
    actual_start: datetime | None
    actual_end: datetime | None
    delay_sec: int
    status: TripStatus
    load: int
    stop_events: list[StopEventResponse]
    counts: list[PassengerCountResponse]


class ShiftDetailResponse(ShiftResponse):
    """Everything that the phone needs to drive the shift offline."""

    trips: list[TripResponse]
    route_versions: list[RouteVersionResponse]
