from typing import Annotated
from uuid import UUID

from pydantic import Field

from wardiya.core.errors import ErrorResponse
from wardiya.core.schemas import ApiModel, Timestamp
from wardiya.shifts.schemas import HeadwayMinutes, ShiftResponse, ShiftStateResponse

MAX_PERIOD_COUNT = 7


class ShiftPeriod(ApiModel):
    planned_start: Timestamp
    planned_end: Timestamp


ShiftPeriods = Annotated[list[ShiftPeriod], Field(min_length=1, max_length=MAX_PERIOD_COUNT)]


class ShiftSeriesCreate(ApiModel):
    driver_id: UUID
    vehicle_id: UUID
    route_id: UUID
    periods: ShiftPeriods
    headway_minutes: HeadwayMinutes


class ShiftSeriesResponse(ApiModel):
    shifts: list[ShiftStateResponse]


class ShiftPreviewRequest(ApiModel):
    driver_id: UUID | None = None
    vehicle_id: UUID | None = None
    route_id: UUID
    periods: ShiftPeriods
    headway_minutes: HeadwayMinutes | None = Field(
        default=None, description="Defaults to the run time plus a short layover."
    )


class TripPreview(ApiModel):
    route_id: UUID
    planned_start: Timestamp


class ShiftPreviewResponse(ApiModel):
    headway_minutes: int
    min_headway_minutes: int
    has_return_route: bool
    trips: list[TripPreview] = Field(description="Of the first period. Empty on a refusal.")
    refusal: ErrorResponse | None = Field(description="What saving would answer for these times.")
    conflicts: list[ShiftResponse] = Field(description="They hold the driver or the vehicle.")
    is_start_overdue: bool = Field(description="A shift would be marked missed once saved.")


class ShiftCountsResponse(ApiModel):
    assigned: int = 0
    active: int = 0
    completed: int = 0
    cancelled: int = 0
    missed: int = 0
    flagged: int = Field(description="Of any date.")
