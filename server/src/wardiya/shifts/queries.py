"""SQL about shifts that several features share."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, and_, or_, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from wardiya.core.clock import get_now
from wardiya.shifts.models import Shift, ShiftStatus

CURRENT_SHIFT_HORIZON_HOURS = 24

# The relationships that ShiftResponse reads.
SHIFT_RESPONSE_OPTIONS = (
    joinedload(Shift.driver, innerjoin=True),
    joinedload(Shift.vehicle, innerjoin=True),
    joinedload(Shift.route, innerjoin=True),
)


def select_current_shifts() -> Select[Shift]:
    """One row per driver: the active shift, else the next assigned one within the horizon.

    Filter it by `driver_id` directly, and by any other column only through `.subquery()`.
    """
    horizon = get_now() + timedelta(hours=CURRENT_SHIFT_HORIZON_HOURS)
    is_active = Shift.status == ShiftStatus.ACTIVE
    is_due = and_(Shift.status == ShiftStatus.ASSIGNED, Shift.planned_start <= horizon)
    return (
        select(Shift)
        .ext(distinct_on(Shift.driver_id))
        .where(or_(is_active, is_due))
        .order_by(Shift.driver_id, is_active.desc(), Shift.planned_start)
    )


async def find_current_shift(session: AsyncSession, driver_id: UUID) -> Shift | None:
    return await session.scalar(select_current_shifts().where(Shift.driver_id == driver_id))


async def find_active_shift(session: AsyncSession, driver_id: UUID) -> Shift | None:
    return await session.scalar(
        select(Shift).where(Shift.driver_id == driver_id, Shift.status == ShiftStatus.ACTIVE)
    )
