"""Reading and erasing stored positions."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Row, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.shifts.models import Shift, ShiftStatus
from wardiya.tracking.models import LatestPosition, Position
from wardiya.trips.models import Trip, TripStatus
from wardiya.vehicles.models import Vehicle


async def list_running_trip_positions(
    session: AsyncSession,
) -> Sequence[Row[LatestPosition, Trip, Vehicle]]:
    """Return the newest position of each running trip that has reported one."""
    statement = (
        select(LatestPosition, Trip, Vehicle)
        .join(Shift, Shift.id == LatestPosition.shift_id)
        .join(Trip, Trip.id == LatestPosition.trip_id)
        .join(Vehicle, Vehicle.id == Shift.vehicle_id)
        .where(Shift.status == ShiftStatus.ACTIVE, Trip.status == TripStatus.RUNNING)
    )
    return (await session.execute(statement)).all()


async def delete_driver_positions(session: AsyncSession, driver_id: UUID) -> None:
    shift_ids = select(Shift.id).where(Shift.driver_id == driver_id)
    for model in (Position, LatestPosition):
        await session.execute(delete(model).where(model.shift_id.in_(shift_ids)))
