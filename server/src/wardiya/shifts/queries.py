"""SQL about shifts that several features share."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, and_, exists, func, or_, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, joinedload

from wardiya.core.clock import get_now
from wardiya.shifts.models import OPEN_STATUSES, Shift, ShiftStatus

CURRENT_SHIFT_HORIZON_HOURS = 24
CLOSED_SHIFT_RETENTION = timedelta(hours=6)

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


async def find_closed_shift(session: AsyncSession, driver_id: UUID) -> Shift | None:
    """Return the shift that Today explains: just ended or missed, or cancelled while due."""
    now = get_now()
    replacement = aliased(Shift)
    is_replaced = exists().where(
        Shift.status == ShiftStatus.CANCELLED,
        replacement.driver_id == driver_id,
        replacement.status != ShiftStatus.CANCELLED,
        replacement.planned_start < Shift.planned_end,
        replacement.planned_end > Shift.planned_start,
    )
    return await session.scalar(
        select(Shift)
        .options(*SHIFT_RESPONSE_OPTIONS)
        .where(
            Shift.driver_id == driver_id,
            Shift.status.not_in(OPEN_STATUSES),
            Shift.planned_start <= now + timedelta(hours=CURRENT_SHIFT_HORIZON_HOURS),
            func.coalesce(Shift.actual_end, Shift.planned_end) > now - CLOSED_SHIFT_RETENTION,
            ~is_replaced,
        )
        .order_by(func.coalesce(Shift.actual_end, Shift.planned_start).desc())
        .limit(1)
    )


async def find_active_shift(session: AsyncSession, driver_id: UUID) -> Shift | None:
    return await session.scalar(
        select(Shift).where(Shift.driver_id == driver_id, Shift.status == ShiftStatus.ACTIVE)
    )
