from datetime import datetime
from uuid import UUID

from wardiya.core.schemas import ApiModel
from wardiya.reports.models import ReportCategory
from wardiya.routes.schemas import RouteLabel
from wardiya.shifts.models import ShiftStatus
from wardiya.trips.models import TripStatus


class BoardVehicle(ApiModel):
    """A shift that is active or due, with its running trip, else its next, else its last."""

    shift_id: UUID
    shift_status: ShiftStatus
    started_at: datetime | None
    driver_name: str
    staff_id: str
    fleet_no: str
    plate: str
    capacity: int
    route_id: UUID
    trip_id: UUID
    trip_status: TripStatus
    trip_planned_start: datetime
    delay_sec: int
    load: int
    lat: float | None
    lng: float | None
    recorded_at: datetime | None
    route_distance_m: float | None
    report_id: UUID | None
    """The shift's most urgent open report."""
    report_category: ReportCategory | None
    reported_at: datetime | None


class BoardRoute(RouteLabel):
    length_m: float
    run_time_sec: int
    destination_name: str
    destination_name_ar: str | None


class SetupProgress(ApiModel):
    has_route: bool
    has_vehicle: bool
    has_driver: bool
    has_shift: bool


class BoardSnapshot(ApiModel):
    vehicles: list[BoardVehicle]
    routes: list[BoardRoute]
    flagged_shift_count: int
    setup: SetupProgress
