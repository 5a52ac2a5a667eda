"""The state of the whole fleet, in a fixed number of queries."""

from datetime import timedelta

from sqlalchemy import bindparam, case, exists, select, true
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.clock import get_now
from wardiya.core.rules import START_WINDOW_MINUTES
from wardiya.reports.models import Report, ReportStatus
from wardiya.routes.models import Route, RouteVersion, Stop
from wardiya.shifts.models import Shift, ShiftStatus
from wardiya.tracking.models import LatestPosition
from wardiya.trips.models import Trip, TripStatus
from wardiya.trips.queries import TRIP_LOAD
from wardiya.users.models import Role, User
from wardiya.vehicles.models import Vehicle
from wardiya.workflows.board_schemas import BoardSnapshot

FLAGGED_SHIFT_MAX_AGE = timedelta(hours=48)
MAX_FLAGGED_SHIFT_COUNT = 50

_IS_TRIP_OPEN = Trip.status.in_([TripStatus.RUNNING, TripStatus.SCHEDULED])
_CURRENT_TRIP = (
    select(Trip.id)
    .where(Trip.shift_id == Shift.id)
    .order_by(case((_IS_TRIP_OPEN, Trip.seq)).nulls_last(), Trip.seq.desc())
    .limit(1)
    .correlate(Shift)
    .lateral()
)
_OPEN_REPORTS = (
    select(Report.shift_id, Report.id, Report.category, Report.created_at)
    .where(Report.status == ReportStatus.OPEN)
    .ext(distinct_on(Report.shift_id))
    .order_by(Report.shift_id, Report.is_urgent.desc(), Report.created_at.desc())
    .subquery()
)
_SELECT_VEHICLES = (
    select(
        Shift.id.label("shift_id"),
        Shift.status.label("shift_status"),
        Shift.actual_start.label("started_at"),
        User.name.label("driver_name"),
        User.staff_id,
        Vehicle.fleet_no,
        Vehicle.plate,
        Vehicle.capacity,
        Trip.route_id,
        Trip.id.label("trip_id"),
        Trip.status.label("trip_status"),
        Trip.planned_start.label("trip_planned_start"),
        Trip.delay_sec,
        TRIP_LOAD.label("load"),
        LatestPosition.lat,
        LatestPosition.lng,
        LatestPosition.recorded_at,
        case((LatestPosition.trip_id == Trip.id, LatestPosition.route_distance_m)).label(
            "route_distance_m"
        ),
        _OPEN_REPORTS.c.id.label("report_id"),
        _OPEN_REPORTS.c.category.label("report_category"),
        _OPEN_REPORTS.c.created_at.label("reported_at"),
    )
    .select_from(Shift)
    .join(Shift.driver)
    .join(Shift.vehicle)
    .join(_CURRENT_TRIP, true())
    .join(Trip, Trip.id == _CURRENT_TRIP.c.id)
    .outerjoin(LatestPosition, LatestPosition.shift_id == Shift.id)
    .outerjoin(_OPEN_REPORTS, _OPEN_REPORTS.c.shift_id == Shift.id)
    .where(
        (Shift.status == ShiftStatus.ACTIVE)
        | ((Shift.status == ShiftStatus.ASSIGNED) & (Shift.planned_start <= bindparam("due_by")))
    )
)

_LAST_STOP = (
    select(Stop.name, Stop.name_ar)
    .where(Stop.route_version_id == RouteVersion.id)
    .order_by(Stop.seq.desc())
    .limit(1)
    .lateral()
)
_SELECT_ROUTES = (
    select(
        Route.id,
        Route.code,
        Route.name,
        Route.name_ar,
        Route.color,
        RouteVersion.length_m,
        RouteVersion.run_time_sec,
        _LAST_STOP.c.name.label("destination_name"),
        _LAST_STOP.c.name_ar.label("destination_name_ar"),
    )
    .select_from(Route)
    .join(Route.current_version)
    .join(_LAST_STOP, true())
    .order_by(Route.code, Route.name)
)

_SELECT_FLAGGED_SHIFTS = (
    select(
        Shift.id.label("shift_id"),
        User.name.label("driver_name"),
        Vehicle.fleet_no,
        Shift.planned_start,
    )
    .join(Shift.driver)
    .join(Shift.vehicle)
    .where(Shift.is_flagged, Shift.planned_start >= bindparam("planned_since"))
    .order_by(Shift.planned_start.desc())
    .limit(MAX_FLAGGED_SHIFT_COUNT)
)

_SELECT_SETUP = select(
    exists().where(Route.archived_at.is_(None)).label("has_route"),
    exists().where(Vehicle.active).label("has_vehicle"),
    exists().where(User.role == Role.DRIVER, User.active).label("has_driver"),
    select(Shift.id).exists().label("has_shift"),
)


async def fetch_board(session: AsyncSession) -> BoardSnapshot:
    now = get_now()
    connection = await session.connection()
    due_by = now + timedelta(minutes=START_WINDOW_MINUTES)
    vehicles = (await connection.execute(_SELECT_VEHICLES, {"due_by": due_by})).all()
    route_ids = {vehicle.route_id for vehicle in vehicles}
    routes = await connection.execute(_SELECT_ROUTES.where(Route.id.in_(route_ids)))
    flagged_shifts = await connection.execute(
        _SELECT_FLAGGED_SHIFTS, {"planned_since": now - FLAGGED_SHIFT_MAX_AGE}
    )
    return BoardSnapshot.model_validate(
        {
            "vehicles": [vehicle._asdict() for vehicle in vehicles],
            "routes": routes.all(),
            "flagged_shifts": flagged_shifts.all(),
            "setup": (await connection.execute(_SELECT_SETUP)).one(),
        }
    )
