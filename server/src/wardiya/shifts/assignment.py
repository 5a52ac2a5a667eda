"""Whether a driver and a vehicle are free for a shift.

Callers lock the driver, then the vehicle, before they look for conflicts. The exclusion
constraints would also stop an overlap, but concurrent inserts can deadlock on them.
"""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.errors import ConflictError, InvalidFieldError
from wardiya.shifts.models import OPEN_STATUSES, Shift, ShiftStatus
from wardiya.users.models import Role, User
from wardiya.vehicles.models import Vehicle


async def lock_available_driver(session: AsyncSession, driver_id: UUID) -> None:
    driver = await session.get(User, driver_id, with_for_update={"key_share": True})
    if driver is None or driver.role is not Role.DRIVER or not driver.active:
        raise InvalidFieldError(
            "driverId", "driver_unavailable", f"driver_id={driver_id} is not an active driver"
        )


async def lock_available_vehicle(session: AsyncSession, vehicle_id: UUID) -> None:
    vehicle = await session.get(Vehicle, vehicle_id, with_for_update={"key_share": True})
    if vehicle is None or not vehicle.active:
        raise InvalidFieldError(
            "vehicleId", "vehicle_unavailable", f"vehicle_id={vehicle_id} is not an active vehicle"
        )


async def find_overlapping_shifts(
    session: AsyncSession,
    driver_id: UUID | None,
    vehicle_id: UUID | None,
    planned_start: datetime,
    planned_end: datetime,
    statuses: Sequence[ShiftStatus] = OPEN_STATUSES,
) -> Sequence[Shift]:
    """Return the shifts that hold the driver or the vehicle during the period, earliest first."""
    statement = select(Shift).where(
        or_(Shift.driver_id == driver_id, Shift.vehicle_id == vehicle_id),
        Shift.status.in_(statuses),
        Shift.planned_start < planned_end,
        Shift.planned_end > planned_start,
    )
    return (await session.scalars(statement.order_by(Shift.planned_start))).all()


async def check_no_overlap(
    session: AsyncSession,
    driver_id: UUID | None,
    vehicle_id: UUID,
    planned_start: datetime,
    planned_end: datetime,
) -> None:
    shifts = await find_overlapping_shifts(
        session, driver_id, vehicle_id, planned_start, planned_end
    )
    if shifts:
        shift = shifts[0]
        raise ConflictError(
            "driver_shift_overlap" if shift.driver_id == driver_id else "vehicle_shift_overlap",
            f"planned_start={planned_start} to planned_end={planned_end} overlaps "
            f"shift_id={shift.id}",
            {
                "shiftId": str(shift.id),
                "plannedStart": shift.planned_start.isoformat(),
                "plannedEnd": shift.planned_end.isoformat(),
            },
        )
