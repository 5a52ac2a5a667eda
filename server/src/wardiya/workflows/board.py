"""The state of the whole fleet, in one query."""

from datetime import timedelta
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    ColumnElement,
    FromClause,
    Subquery,
    Text,
    bindparam,
    case,
    cast,
    exists,
    func,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from wardiya.core.clock import get_now
from wardiya.core.rules import START_WINDOW_MINUTES
from wardiya.reports.models import Report, ReportStatus
from wardiya.routes.models import Route, RouteVersion, Stop
from wardiya.shifts.models import Shift, ShiftStatus
from wardiya.tracking.models import LatestPosition
from wardiya.trips.models import Trip, TripStatus
from wardiya.users.models import Role, User
from wardiya.vehicles.models import Vehicle

_ShiftTrip = aliased(Trip)
_SHIFT_TRIP_ID = (
    select(_ShiftTrip.id).where(_ShiftTrip.shift_id == Shift.id).limit(1).correlate(Shift)
)
_CURRENT_TRIP_ID = func.coalesce(
    _SHIFT_TRIP_ID.where(_ShiftTrip.status.in_([TripStatus.RUNNING, TripStatus.SCHEDULED]))
    .order_by(_ShiftTrip.seq)
    .scalar_subquery(),
    _SHIFT_TRIP_ID.order_by(_ShiftTrip.seq.desc()).scalar_subquery(),
)
# LIMIT keeps the planner from hashing the whole history of trips.
_CURRENT_TRIP = (
    select(
        Trip.route_id,
        Trip.id.label("trip_id"),
        Trip.status.label("trip_status"),
        Trip.planned_start.label("trip_planned_start"),
        Trip.delay_sec,
        Trip.load,
    )
    .where(Trip.id == _CURRENT_TRIP_ID)
    .limit(1)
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
        *_CURRENT_TRIP.c,
        LatestPosition.lat,
        LatestPosition.lng,
        LatestPosition.recorded_at,
        case(
            (LatestPosition.trip_id == _CURRENT_TRIP.c.trip_id, LatestPosition.route_distance_m)
        ).label("route_distance_m"),
        _OPEN_REPORTS.c.id.label("report_id"),
        _OPEN_REPORTS.c.category.label("report_category"),
        _OPEN_REPORTS.c.created_at.label("reported_at"),
    )
    .select_from(Shift)
    .join(Shift.driver)
    .join(Shift.vehicle)
    .join(_CURRENT_TRIP, true())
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


_SELECT_SETUP = select(
    exists().where(Route.archived_at.is_(None)).label("has_route"),
    exists().where(Vehicle.active).label("has_vehicle"),
    exists().where(User.role == Role.DRIVER, User.active).label("has_driver"),
    select(Shift.id).exists().label("has_shift"),
)


def _label_in_camel_case(rows: FromClause) -> Subquery:
    return select(*(column.label(to_camel(column.name)) for column in rows.c)).subquery()


def _aggregate_json(rows: FromClause) -> ColumnElement[Any]:
    array = select(func.array_agg(_label_in_camel_case(rows).table_valued())).scalar_subquery()
    return func.coalesce(func.to_json(array), func.json_build_array())


_VEHICLES = _SELECT_VEHICLES.cte("board_vehicles")
_ROUTES = _SELECT_ROUTES.where(Route.id.in_(select(_VEHICLES.c.route_id))).subquery()
_SETUP = _label_in_camel_case(_SELECT_SETUP.subquery())
_SNAPSHOT = select(
    _aggregate_json(_VEHICLES).label("vehicles"),
    _aggregate_json(_ROUTES).label("routes"),
    select(func.count()).where(Shift.is_flagged).label("flaggedShiftCount"),
    _SETUP.table_valued().label("setup"),
).subquery()
_SELECT_SNAPSHOT_JSON = select(cast(func.to_json(_SNAPSHOT.table_valued()), Text))


async def fetch_board_json(session: AsyncSession) -> str:
    """Return a BoardSnapshot.

    PostgreSQL encodes it, because building a model per bus would block the event loop that also
    serves the position updates.
    """
    parameters = {"due_by": get_now() + timedelta(minutes=START_WINDOW_MINUTES)}
    connection = await session.connection()
    return (await connection.scalars(_SELECT_SNAPSHOT_JSON, parameters)).one()
