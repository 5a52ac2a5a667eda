"""Shifts and trips as the app reads them, in a fixed number of statements."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from wardiya.routes.models import RouteVersion
from wardiya.routes.schemas import RouteVersionResponse
from wardiya.shifts.models import Shift, ShiftStatus
from wardiya.shifts.queries import SHIFT_RESPONSE_OPTIONS, find_closed_shift, find_current_shift
from wardiya.shifts.schemas import ShiftResponse
from wardiya.trips.models import PassengerCount, StopEvent, Trip
from wardiya.trips.queries import IS_COUNT_EFFECTIVE, SHIFT_TRIP_COUNT, TRIP_LOAD
from wardiya.trips.schemas import (
    PassengerCountResponse,
    ShiftDetailResponse,
    StopEventResponse,
    TodayResponse,
    TripResponse,
    TripStateResponse,
    UpcomingShiftResponse,
)

MAX_UPCOMING_SHIFT_COUNT = 20


async def fetch_trips(session: AsyncSession, condition: ColumnElement[bool]) -> list[TripResponse]:
    trip_rows = await session.execute(select(Trip, TRIP_LOAD).where(condition).order_by(Trip.seq))
    # Plain rows instead of entities: a shift has up to thousands of events and counts.
    event_rows = await session.execute(
        select(StopEvent.__table__).join(Trip).where(condition).order_by(StopEvent.seq)
    )
    count_rows = await session.execute(
        select(PassengerCount.__table__)
        .join(Trip)
        .where(condition, IS_COUNT_EFFECTIVE)
        .order_by(PassengerCount.recorded_at)
    )
    events: defaultdict[UUID, list[StopEventResponse]] = defaultdict(list)
    for row in event_rows.mappings():
        events[row["trip_id"]].append(StopEventResponse.model_validate(dict(row)))
    counts: defaultdict[UUID, list[PassengerCountResponse]] = defaultdict(list)
    for row in count_rows.mappings():
        counts[row["trip_id"]].append(PassengerCountResponse.model_validate(dict(row)))
    return [
        TripResponse(
            **dict(TripStateResponse.model_validate(trip)),
            load=load,
            stop_events=events[trip.id],
            counts=counts[trip.id],
        )
        for trip, load in trip_rows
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
