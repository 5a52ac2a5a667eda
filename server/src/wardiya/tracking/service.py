from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.shifts.models import Shift
from wardiya.tracking.models import LatestPosition, Position


async def delete_driver_positions(session: AsyncSession, driver_id: UUID) -> None:
    shift_ids = select(Shift.id).where(Shift.driver_id == driver_id)
    for model in (Position, LatestPosition):
        await session.execute(delete(model).where(model.shift_id.in_(shift_ids)))
