"""The shifts of a day, and the flagged shifts that wait for a dispatcher's review."""

from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.database import load_entity
from wardiya.core.pagination import Page, PageRequest, fetch_page
from wardiya.core.text import normalize_identifier
from wardiya.routes.models import Route
from wardiya.shifts.events import emit_shift_updated
from wardiya.shifts.models import Shift
from wardiya.shifts.queries import SHIFT_RESPONSE_OPTIONS
from wardiya.shifts.schemas import MAX_SHIFT_MINUTES, ShiftResponse
from wardiya.users.service import match_user
from wardiya.vehicles.service import match_vehicle
from wardiya.workflows.planner_schemas import ShiftCountsResponse


def match_day(day: date, time_zone: ZoneInfo) -> ColumnElement[bool]:
    """Match the shifts planned for any part of `day`: one across midnight is on two days."""
    day_start = datetime.combine(day, time.min, time_zone)
    return and_(
        # The lower bound lets the index on planned_start skip the history.
        Shift.planned_start > day_start - timedelta(minutes=MAX_SHIFT_MINUTES, hours=1),
        Shift.planned_start < day_start + timedelta(days=1),
        Shift.planned_end > day_start,
    )


def match_search(search: str) -> list[ColumnElement[bool]]:
    return [
        or_(
            Shift.driver.has(match_user(word)),
            Shift.vehicle.has(match_vehicle(word)),
            Shift.route.has(Route.code.icontains(normalize_identifier(word), autoescape=True)),
        )
        for word in search.split()
    ]


async def fetch_shift_page(
    session: AsyncSession, page: PageRequest, *conditions: ColumnElement[bool]
) -> Page[ShiftResponse]:
    statement = select(Shift).options(*SHIFT_RESPONSE_OPTIONS).where(*conditions)
    rows, next_cursor = await fetch_page(session, statement, [Shift.planned_start, Shift.id], page)
    items = [ShiftResponse.model_validate(row.Shift) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def fetch_shift_counts(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> ShiftCountsResponse:
    rows = await session.execute(
        select(Shift.status, func.count()).where(*conditions).group_by(Shift.status)
    )
    counts = {status.value: count for status, count in rows}
    flagged_count = await session.scalar(select(func.count()).where(Shift.is_flagged))
    return ShiftCountsResponse.model_validate(counts | {"flagged": flagged_count})


async def clear_flag(session: AsyncSession, shift_id: UUID) -> Shift:
    shift = await load_entity(session, Shift, shift_id, for_update=True)
    shift.is_flagged = False
    emit_shift_updated(session, shift)
    return shift
