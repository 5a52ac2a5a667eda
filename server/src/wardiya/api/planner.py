from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query
from sqlalchemy import ColumnElement

from wardiya.api.dependencies import Context, Dispatcher, Paging, Session
from wardiya.core.clock import get_now
from wardiya.core.pagination import Page
from wardiya.core.schemas import Text
from wardiya.shifts.models import Shift, ShiftStatus
from wardiya.shifts.schemas import ShiftResponse, ShiftStateResponse
from wardiya.workflows import planner_listing
from wardiya.workflows.planner_schemas import (
    ShiftCountsResponse,
    ShiftPreviewRequest,
    ShiftPreviewResponse,
    ShiftSeriesCreate,
    ShiftSeriesResponse,
)
from wardiya.workflows.planner_series import build_shift_preview, plan_shift_series

router = APIRouter(tags=["planner"])

# The bounds keep date arithmetic from overflowing.
Day = Annotated[date | None, Query(alias="date", gt=date(1900, 1, 1), lt=date(3000, 1, 1))]


async def build_day_conditions(
    context: Context, day: Day = None, search: Annotated[Text, Query(max_length=120)] = ""
) -> list[ColumnElement[bool]]:
    time_zone = context.settings.agency_time_zone
    day = day or get_now().astimezone(time_zone).date()
    return [planner_listing.match_day(day, time_zone), *planner_listing.match_search(search)]


DayConditions = Annotated[list[ColumnElement[bool]], Depends(build_day_conditions)]


@router.get("/shifts")
async def list_shifts(
    session: Session,
    _: Dispatcher,
    page: Paging,
    conditions: DayConditions,
    status: ShiftStatus | None = None,
) -> Page[ShiftResponse]:
    """The shifts of `date` (default: today) in the agency's time zone, by planned start."""
    status_conditions = [Shift.status == status] if status else []
    return await planner_listing.fetch_shift_page(session, page, *conditions, *status_conditions)


@router.get("/shift-counts")
async def count_shifts(
    session: Session, _: Dispatcher, conditions: DayConditions
) -> ShiftCountsResponse:
    return await planner_listing.fetch_shift_counts(session, *conditions)


@router.get("/flagged-shifts")
async def list_flagged_shifts(session: Session, _: Dispatcher, page: Paging) -> Page[ShiftResponse]:
    return await planner_listing.fetch_shift_page(session, page, Shift.is_flagged.expression)


@router.post("/shifts/{shift_id}/clear-flag")
async def clear_shift_flag(session: Session, _: Dispatcher, shift_id: UUID) -> ShiftStateResponse:
    """Mark the late records as reviewed. Another late record flags the shift again."""
    return ShiftStateResponse.model_validate(await planner_listing.clear_flag(session, shift_id))


@router.post("/shift-previews")
async def preview_shifts(
    session: Session, _: Dispatcher, body: ShiftPreviewRequest
) -> ShiftPreviewResponse:
    """The trips and conflicts of a plan. Stores nothing."""
    return await build_shift_preview(session, body)


@router.post("/shift-series", status_code=201)
async def create_shift_series(
    session: Session, _: Dispatcher, body: ShiftSeriesCreate
) -> ShiftSeriesResponse:
    """Plan a shift for every period, or none."""
    return ShiftSeriesResponse.model_validate({"shifts": await plan_shift_series(session, body)})
