"""Jobs that close the shifts that their drivers never started or never ended."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.clock import get_now
from wardiya.core.context import AppContext
from wardiya.core.jobs import Job
from wardiya.fares.models import Fare
from wardiya.shifts.events import emit_shift_updated
from wardiya.shifts.models import Shift, ShiftEndSource, ShiftStatus
from wardiya.shifts.transitions import MISSED_AFTER
from wardiya.trips.models import PassengerCount, StopEvent, Trip, TripStatus
from wardiya.trips.transitions import change_trip_statuses
from wardiya.workflows.shift_driving import end_active_shift

IDLE_TIMEOUT = timedelta(hours=2)


async def _claim_shifts(session: AsyncSession, *conditions: ColumnElement[bool]) -> list[Shift]:
    statement = select(Shift).where(*conditions).with_for_update(key_share=True, skip_locked=True)
    return list(await session.scalars(statement))


async def mark_missed_shifts(context: AppContext) -> None:
    async with context.database.begin_transaction() as session:
        shifts = await _claim_shifts(
            session,
            Shift.status == ShiftStatus.ASSIGNED,
            Shift.planned_start <= get_now() - MISSED_AFTER,
        )
        for shift in shifts:
            shift.status = ShiftStatus.MISSED
            emit_shift_updated(session, shift)
        shift_ids = [shift.id for shift in shifts]
        await change_trip_statuses(session, shift_ids, TripStatus.SCHEDULED, TripStatus.CANCELLED)


async def _find_idle_start(session: AsyncSession, shift: Shift) -> datetime:
    """Return the later of `planned_end` and the driver's last record.

    Positions do not count: a phone keeps sending them after its driver has gone home.
    """
    trip_ids = select(Trip.id).where(Trip.shift_id == shift.id)
    last_record_times = [
        select(func.max(time_column)).where(trip_id_column.in_(trip_ids)).scalar_subquery()
        for trip_id_column, time_column in (
            (Trip.id, func.greatest(Trip.actual_start, Trip.actual_end)),
            (StopEvent.trip_id, StopEvent.arrived_at),
            (PassengerCount.trip_id, PassengerCount.recorded_at),
            (Fare.trip_id, Fare.created_at),
        )
    ]
    row = (await session.execute(select(*last_record_times))).one()
    return max(time for time in (shift.planned_end, shift.actual_start, *row) if time is not None)


async def end_idle_shifts(context: AppContext) -> None:
    idle_limit = get_now() - IDLE_TIMEOUT
    async with context.database.begin_transaction() as session:
        for shift in await _claim_shifts(
            session, Shift.status == ShiftStatus.ACTIVE, Shift.planned_end <= idle_limit
        ):
            idle_start = await _find_idle_start(session, shift)
            if idle_start <= idle_limit:
                await end_active_shift(session, shift, idle_start, ShiftEndSource.JOB)


JOBS = [
    Job("mark-missed-shifts", timedelta(minutes=1), mark_missed_shifts),
    Job("end-idle-shifts", timedelta(minutes=5), end_idle_shifts),
]
