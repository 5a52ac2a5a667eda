from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from wardiya.core.schemas import ApiModel, Name, Timestamp
from wardiya.routes.schemas import RouteLabel
from wardiya.shifts.models import ShiftEndSource, ShiftStatus
from wardiya.users.schemas import UserResponse
from wardiya.vehicles.schemas import VehicleResponse

MAX_SHIFT_MINUTES = 24 * 60

HeadwayMinutes = Annotated[int, Field(ge=1, le=MAX_SHIFT_MINUTES)]


class ShiftCreate(ApiModel):
    driver_id: UUID
    vehicle_id: UUID
    route_id: UUID
    planned_start: Timestamp
    planned_end: Timestamp
    headway_minutes: HeadwayMinutes
    external_trip_ids: list[Name | None] = Field(
        default=[],
        max_length=MAX_SHIFT_MINUTES,
        description="Ids of the generated trips in the wider platform, in trip order.",
    )


class ShiftReassign(ApiModel):
    driver_id: UUID
    vehicle_id: UUID | None = Field(default=None, description="Defaults to the shift's vehicle.")


class ShiftVehicleChange(ApiModel):
    vehicle_id: UUID


class ShiftStateResponse(ApiModel):
    id: UUID
    driver_id: UUID
    vehicle_id: UUID
    route_id: UUID
    planned_start: datetime
    planned_end: datetime
    headway_minutes: int
    actual_start: datetime | None
    actual_end: datetime | None
    status: ShiftStatus
    end_source: ShiftEndSource | None
    is_flagged: bool


class ShiftResponse(ShiftStateResponse):
    driver: UserResponse
    vehicle: VehicleResponse
    route: RouteLabel
