from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.shifts.models import OPEN_STATUSES, Shift, ShiftStatus
from wardiya.shifts.queries import select_current_shifts


async def list_vehicle_shifts(session: AsyncSession, vehicle_ids: Collection[UUID]) -> list[Shift]:
    """Return the shifts on `vehicle_ids` that are their driver's current one, active ones first."""
    driver_ids = select(Shift.driver_id).where(
        Shift.vehicle_id.in_(vehicle_ids),
        Shift.status.in_(OPEN_STATUSES),
    )
    shifts = await session.scalars(select_current_shifts().where(Shift.driver_id.in_(driver_ids)))
    return sorted(
        (shift for shift in shifts if shift.vehicle_id in vehicle_ids),
        key=lambda shift: (shift.status is not ShiftStatus.ACTIVE, shift.planned_start),
    )
