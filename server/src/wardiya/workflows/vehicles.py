"""Vehicle edits and their effects on shifts."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.database import load_entity
from wardiya.core.errors import ConflictError
from wardiya.shifts.events import emit_shift_updated
from wardiya.shifts.models import OPEN_STATUSES, Shift
from wardiya.vehicles.models import Vehicle
from wardiya.vehicles.schemas import VehicleUpdate
from wardiya.vehicles.service import update_vehicle


async def edit_vehicle(session: AsyncSession, vehicle_id: UUID, body: VehicleUpdate) -> Vehicle:
    vehicle = await load_entity(session, Vehicle, vehicle_id, for_update=True)
    statement = select(Shift).where(Shift.vehicle_id == vehicle_id, Shift.status.in_(OPEN_STATUSES))
    open_shifts = (await session.scalars(statement)).all()
    if body.active is False and open_shifts:
        raise ConflictError(
            "vehicle_has_shifts",
            f"vehicle_id={vehicle_id} has {len(open_shifts)} assigned or active shifts",
            {"count": len(open_shifts)},
        )
    await update_vehicle(session, vehicle, body)
    # A cached shift holds the fleet number and the capacity.
    for shift in open_shifts:
        emit_shift_updated(session, shift)
    return vehicle
