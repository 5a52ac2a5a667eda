"""State changes of trips. The caller holds the row lock of their shift.

A trip of a closed shift never runs: its start is stored as history, and its end completes it.
"""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.errors import ConflictError, InvalidFieldError
from wardiya.routes.models import RouteVersion
from wardiya.shifts.models import Shift, ShiftEndSource, ShiftStatus
from wardiya.shifts.recording import flag_if_closed
from wardiya.shifts.transitions import check_shift_started
from wardiya.trips.events import emit_trip_updated
from wardiya.trips.models import Trip, TripStatus
from wardiya.trips.planning import assign_route_version


def check_trip_started(trip: Trip) -> None:
    if trip.status is TripStatus.SCHEDULED:
        raise ConflictError("trip_not_started", f"trip_id={trip.id} has status=scheduled")


async def _check_can_start(
    session: AsyncSession, shift: Shift, trip: Trip, started_at: datetime
) -> None:
    check_shift_started(shift)
    if trip.actual_start is not None:
        raise ConflictError(
            "trip_already_started", f"trip_id={trip.id} has actual_start={trip.actual_start}"
        )
    if shift.driver_ended_at is not None and started_at >= shift.driver_ended_at:
        raise ConflictError(
            "shift_ended",
            f"recorded_at={started_at} is not before driver_ended_at={shift.driver_ended_at}",
        )
    is_previous_trip_open = exists().where(
        Trip.shift_id == shift.id,
        Trip.seq < trip.seq,
        Trip.status.in_([TripStatus.SCHEDULED, TripStatus.RUNNING]),
    )
    if await session.scalar(select(is_previous_trip_open)):
        raise ConflictError(
            "previous_trip_not_completed", f"A trip before seq={trip.seq} is not completed"
        )


async def _restore_route_version(session: AsyncSession, trip: Trip, version_id: UUID) -> None:
    version = await session.get(RouteVersion, version_id)
    if version is None or version.route_id != trip.route_id:
        raise InvalidFieldError(
            "routeVersionId",
            "route_unavailable",
            f"route_version_id={version_id} is not a version of route_id={trip.route_id}",
        )
    await assign_route_version(session, version, Trip.id == trip.id)
    await session.refresh(trip)


async def apply_trip_start(
    session: AsyncSession,
    shift: Shift,
    trip: Trip,
    started_at: datetime,
    route_version_id: UUID | None,
) -> None:
    await _check_can_start(session, shift, trip, started_at)
    # The route was edited while the phone was offline; the trip keeps what the driver saw.
    if route_version_id is not None and route_version_id != trip.route_version_id:
        await _restore_route_version(session, trip, route_version_id)
    trip.actual_start = started_at
    trip.delay_sec = round((started_at - trip.planned_start).total_seconds())
    if shift.status is ShiftStatus.ACTIVE:
        trip.status = TripStatus.RUNNING
    flag_if_closed(session, shift)
    emit_trip_updated(session, trip, shift.driver_id)


def _complete_trip(session: AsyncSession, shift: Shift, trip: Trip, ended_at: datetime) -> None:
    trip.status = TripStatus.COMPLETED
    trip.actual_end = max(ended_at, trip.actual_start or ended_at)
    emit_trip_updated(session, trip, shift.driver_id)


def apply_trip_end(session: AsyncSession, shift: Shift, trip: Trip, ended_at: datetime) -> None:
    """The driver's time replaces one that a dispatcher or the job set by ending the shift."""
    check_trip_started(trip)
    is_closed_by_another = shift.end_source in (ShiftEndSource.DISPATCHER, ShiftEndSource.JOB)
    if trip.status is TripStatus.COMPLETED and not is_closed_by_another:
        raise ConflictError("trip_ended", f"trip_id={trip.id} has actual_end={trip.actual_end}")
    flag_if_closed(session, shift)
    _complete_trip(session, shift, trip, ended_at)


async def change_trip_statuses(
    session: AsyncSession, shift_ids: Sequence[UUID], old_status: TripStatus, new_status: TripStatus
) -> None:
    await session.execute(
        update(Trip)
        .where(Trip.shift_id.in_(shift_ids), Trip.status == old_status)
        .values(status=new_status)
    )


async def close_trips(
    session: AsyncSession, shift: Shift, ended_at: datetime, previous_end: datetime | None = None
) -> list[Trip]:
    """Complete the trip in progress and cancel the scheduled ones. Return the completed trips.

    A trip that ended at `previous_end` was cut short by an earlier end of the shift.
    """
    await change_trip_statuses(session, [shift.id], TripStatus.SCHEDULED, TripStatus.CANCELLED)
    started_trips = await session.scalars(
        select(Trip).where(Trip.shift_id == shift.id, Trip.actual_start.is_not(None))
    )
    trips = [trip for trip in started_trips if trip.actual_end in (None, previous_end)]
    for trip in trips:
        _complete_trip(session, shift, trip, ended_at)
    return trips
