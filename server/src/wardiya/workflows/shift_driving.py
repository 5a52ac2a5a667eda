"""Starting and ending a shift, with the effects on its trips."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.clock import clamp_to_now
from wardiya.core.database import load_entity
from wardiya.core.idempotency import claim_local_id
from wardiya.core.schemas import QueuedBody
from wardiya.dues.reminders import remind_on_shift_start
from wardiya.metrics.ratings import rate_completed_trip
from wardiya.shifts.access import load_accessible_shift
from wardiya.shifts.models import Shift, ShiftEndSource, ShiftStatus
from wardiya.shifts.recording import clamp_recorded_at
from wardiya.shifts.transitions import (
    apply_driver_end,
    apply_driver_start,
    apply_end,
    check_shift_status,
)
from wardiya.trips.models import TripStatus
from wardiya.trips.transitions import change_trip_statuses, close_trips
from wardiya.users.models import Principal, User


async def record_shift_start(
    session: AsyncSession, driver: Principal, shift_id: UUID, body: QueuedBody
) -> Shift:
    claim = await claim_local_id(session, driver.id, body.local_id, "shift.start", shift_id)
    if claim.is_repeat:
        return await session.get_one(Shift, claim.record_id)
    # The driver's row lock serializes starts of different shifts.
    await load_entity(session, User, driver.id, for_update=True)
    shift = await load_accessible_shift(session, driver, shift_id, for_update=True)
    was_missed = shift.status is ShiftStatus.MISSED
    await apply_driver_start(session, shift, clamp_to_now(body.recorded_at))
    if was_missed and shift.status is ShiftStatus.ACTIVE:
        await change_trip_statuses(session, [shift.id], TripStatus.CANCELLED, TripStatus.SCHEDULED)
    await remind_on_shift_start(session, shift)
    return shift


async def _end_trips(
    session: AsyncSession, shift: Shift, ended_at: datetime, previous_end: datetime | None = None
) -> None:
    for trip in await close_trips(session, shift, ended_at, previous_end):
        await rate_completed_trip(session, trip)


async def end_active_shift(
    session: AsyncSession, shift: Shift, ended_at: datetime, end_source: ShiftEndSource
) -> None:
    """End a locked shift without its driver."""
    check_shift_status(shift, ShiftStatus.ACTIVE)
    apply_end(session, shift, ended_at, end_source)
    await _end_trips(session, shift, ended_at)


async def record_shift_end(
    session: AsyncSession, principal: Principal, shift_id: UUID, body: QueuedBody
) -> Shift:
    claim = await claim_local_id(session, principal.id, body.local_id, "shift.end", shift_id)
    if claim.is_repeat:
        return await session.get_one(Shift, claim.record_id)
    shift = await load_accessible_shift(session, principal, shift_id, for_update=True)
    recorded_at = clamp_recorded_at(shift, body.recorded_at)
    ended_at = max(recorded_at, shift.actual_start or recorded_at)
    if principal.is_dispatcher:
        await end_active_shift(session, shift, ended_at, ShiftEndSource.DISPATCHER)
    else:
        previous_end = shift.actual_end
        apply_driver_end(session, shift, ended_at)
        await _end_trips(session, shift, ended_at, previous_end)
    return shift
