"""Shifts and trips as the app reads them, in a fixed number of statements."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, SQLColumnExpression, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from wardiya.routes.models import RouteVersion
from wardiya.routes.schemas import RouteVersionResponse
from wardiya.shifts.models import Shift, ShiftStatus
from wardiya.shifts.queries import SHIFT_RESPONSE_OPTIONS, find_closed_shift, find_current_shift
from wardiya.shifts.schemas import ShiftResponse
from wardiya.trips.loads import IS_COUNT_EFFECTIVE
from wardiya.trips.models import PassengerCount, StopEvent, Trip
from wardiya.trips.queries import SHIFT_TRIP_COUNT
from wardiya.trips.schemas import (
    ShiftDetailResponse,
    TodayResponse,
    TripResponse,
    TripStateResponse,
    UpcomingShiftResponse,
)

MAX_UPCOMING_SHIFT_COUNT = 20


def _select_trip_children(
    model: type[StopEvent | PassengerCount],
    sort_key: SQLColumnExpression[Any],
    *conditions: ColumnElement[bool],
) -> ScalarSelect[Any]:
    table = model.metadata.tables[model.__tablename__]
    rows = func.json_agg(aggregate_order_by(table.table_valued(), sort_key))
    statement = select(rows).where(model.trip_id == Trip.id, *conditions)
    return statement.correlate(Trip).scalar_subquery()


# A shift has hundreds of events and counts, and JSON arrays load faster than as many rows.
_SELECT_TRIPS = select(
    Trip,
    _select_trip_children(StopEvent, StopEvent.seq),
    _select_trip_children(PassengerCount, PassengerCount.recorded_at, IS_COUNT_EFFECTIVE),
).order_by(Trip.seq)


async def fetch_trips(session: AsyncSession, condition: ColumnElement[bool]) -> list[TripResponse]:
    rows = await session.execute(_SELECT_TRIPS.where(condition))
    return [
        TripResponse(
            **dict(TripStateResponse.model_validate(trip)),
            load=trip.load,
            stop_events=stop_events or [],
            counts=counts or [],
        )
        for trip, stop_events, counts in rows
    ]


async def fetch_shift_detail(session: AsyncSession, shift_id: UUID) -> ShiftDetailResponse:
    shift = await session.get_one(
        Shift, shift_id, options=SHIFT_RESPONSE_OPTIONS, populate_existing=True
    )
    trips = await fetch_trips(session, Trip.shift_id == shift_id)
    versions = await session.scalars(
        select(RouteVersion)
        .options(joinedload(RouteVersion.route), selectinload(RouteVersion.stops))
        .where(RouteVersion.id.in_({trip.route_version_id for trip in trips}))
        .order_by(RouteVersion.id)
    )
    return ShiftDetailResponse(
        **dict(ShiftResponse.model_validate(shift)),
        trips=trips,
        route_versions=[RouteVersionResponse.model_validate(version) for version in versions],
    )


async def fetch_today(session: AsyncSession, driver_id: UUID) -> TodayResponse:
    current_shift = await find_current_shift(session, driver_id)
    closed_shift = await find_closed_shift(session, driver_id)
    upcoming_rows = await session.execute(
        select(Shift, SHIFT_TRIP_COUNT)
        .options(*SHIFT_RESPONSE_OPTIONS)
        .where(Shift.driver_id == driver_id, Shift.status == ShiftStatus.ASSIGNED)
        .order_by(Shift.planned_start)
        .limit(MAX_UPCOMING_SHIFT_COUNT)
    )
    return TodayResponse(
        shift=await fetch_shift_detail(session, current_shift.id) if current_shift else None,
        upcoming_shifts=[
            UpcomingShiftResponse(**dict(ShiftResponse.model_validate(shift)), trip_count=count)
            for shift, count in upcoming_rows
            if shift is not current_shift
        ],
        closed_shift=ShiftResponse.model_validate(closed_shift) if closed_shift else None,
    )
