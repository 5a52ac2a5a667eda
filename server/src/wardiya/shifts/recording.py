"""Rules for a driver's records, which may reach the server long after they were made."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.clock import clamp_to_now
from wardiya.core.rules import START_WINDOW_MINUTES
from wardiya.shifts.events import emit_shift_updated
from wardiya.shifts.models import OPEN_STATUSES, Shift, ShiftEndSource, VehicleChange


def get_window_start(shift: Shift) -> datetime:
    return shift.planned_start - timedelta(minutes=START_WINDOW_MINUTES)


def clamp_recorded_at(shift: Shift, recorded_at: datetime | None) -> datetime:
    return max(clamp_to_now(recorded_at), get_window_start(shift))


def flag_if_closed(session: AsyncSession, shift: Shift) -> None:
    """Flag a shift that receives a driver's record after a dispatcher or a job closed it."""
    is_open = shift.status in OPEN_STATUSES
    if not (is_open or shift.is_flagged or shift.end_source is ShiftEndSource.DRIVER):
        shift.is_flagged = True
        emit_shift_updated(session, shift)


async def find_vehicle_id_at(session: AsyncSession, shift: Shift, recorded_at: datetime) -> UUID:
    if shift.vehicle_changed_at is None or recorded_at >= shift.vehicle_changed_at:
        return shift.vehicle_id
    statement = (
        select(VehicleChange.previous_vehicle_id)
        .where(VehicleChange.shift_id == shift.id, VehicleChange.changed_at > recorded_at)
        .order_by(VehicleChange.changed_at)
        .limit(1)
    )
    return (await session.scalars(statement)).one()
