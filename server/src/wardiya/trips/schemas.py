from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from wardiya.core.schemas import ApiModel, LocalId, QueuedBody
from wardiya.routes.schemas import RouteVersionResponse
from wardiya.shifts.schemas import ShiftResponse
from wardiya.trips.models import TripStatus

MAX_PASSENGERS_PER_COUNT = 999

PassengerTotal = Annotated[int, Field(ge=0, le=MAX_PASSENGERS_PER_COUNT)]


class TripStart(QueuedBody):
    route_version_id: UUID | None = Field(
        default=None, description="The version that the phone drives, if it has one cached."
    )


class ArrivalCreate(QueuedBody):
    stop_id: UUID


class PassengerCountCreate(QueuedBody):
    stop_id: UUID
    boarded: PassengerTotal
    alighted: PassengerTotal
    replaces_local_id: LocalId | None = None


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


class TripStateResponse(ApiModel):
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


class TripResponse(TripStateResponse):
    load: int
    stop_events: list[StopEventResponse]
    counts: list[PassengerCountResponse] = Field(description="Replaced counts are left out.")


class ShiftDetailResponse(ShiftResponse):
    """Everything that the phone needs to drive the shift offline."""

    trips: list[TripResponse]
    route_versions: list[RouteVersionResponse]


class UpcomingShiftResponse(ShiftResponse):
    trip_count: int


class TodayResponse(ApiModel):
    shift: ShiftDetailResponse | None
    upcoming_shifts: list[UpcomingShiftResponse]
    closed_shift: ShiftResponse | None = Field(
        description="The latest shift around now that was completed, cancelled or missed."
    )
