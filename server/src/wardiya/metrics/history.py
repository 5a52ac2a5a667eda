"""A driver's past shifts."""

from uuid import UUID

from sqlalchemy import distinct, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from wardiya.core.clock import get_now
from wardiya.core.pagination import Page, PageRequest, fetch_page
from wardiya.metrics.arrivals import ARRIVAL_COUNT, ON_TIME_COUNT, calculate_percent
from wardiya.metrics.schemas import PastShiftResponse
from wardiya.routes.schemas import RouteLabel
from wardiya.shifts.models import Shift, ShiftStatus
from wardiya.trips.models import StopEvent, Trip, TripStatus

_COMPLETED_TRIP_COUNT = func.count(distinct(Trip.id)).filter(Trip.status == TripStatus.COMPLETED)


async def list_past_shifts(
    session: AsyncSession, driver_id: UUID, page: PageRequest
) -> Page[PastShiftResponse]:
    statement = (
        select(Shift)
        .options(joinedload(Shift.route, innerjoin=True))
        .where(
            Shift.driver_id == driver_id,
            Shift.status.not_in((ShiftStatus.ASSIGNED, ShiftStatus.ACTIVE)),
            # A cancelled shift becomes history on the day that it was planned for.
            or_(Shift.actual_start.is_not(None), Shift.planned_start <= get_now()),
        )
    )
    rows, next_cursor = await fetch_page(
        session, statement, [Shift.planned_start, Shift.id], page, descending=True
    )
    shifts: list[Shift] = [row.Shift for row in rows]
    count_rows = await session.execute(
        select(Trip.shift_id, _COMPLETED_TRIP_COUNT, ON_TIME_COUNT, ARRIVAL_COUNT)
        .outerjoin(StopEvent)
        .where(Trip.shift_id.in_([shift.id for shift in shifts]))
        .group_by(Trip.shift_id)
    )
    counts_by_shift = {shift_id: counts for shift_id, *counts in count_rows}
    items = []
    for shift in shifts:
        trip_count, on_time_count, arrival_count = counts_by_shift.get(shift.id, (0, 0, 0))
        items.append(
            PastShiftResponse(
                id=shift.id,
                status=shift.status,
                planned_start=shift.planned_start,
                planned_end=shift.planned_end,
                actual_start=shift.actual_start,
                actual_end=shift.actual_end,
                route=RouteLabel.model_validate(shift.route),
                completed_trip_count=trip_count,
                on_time_percent=calculate_percent(on_time_count, arrival_count),
            )
        )
    return Page(items=items, next_cursor=next_cursor)
