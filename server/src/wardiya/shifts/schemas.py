from datetime import datetime
from uuid import UUID

from wardiya.core.schemas import ApiModel
from wardiya.routes.schemas import RouteLabel
from wardiya.shifts.models import ShiftStatus
from wardiya.users.schemas import UserResponse
from wardiya.vehicles.schemas import VehicleResponse


class ShiftResponse(ApiModel):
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
    is_flagged: bool
    driver: UserResponse
    vehicle: VehicleResponse
    route: RouteLabel
