"""Previewing and saving the same shift on several days."""

import math
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.clock import get_now
from wardiya.core.errors import InvalidFieldError
from wardiya.routes.models import RouteVersion
from wardiya.shifts.assignment import find_overlapping_shifts
from wardiya.shifts.models import Shift
from wardiya.shifts.queries import SHIFT_RESPONSE_OPTIONS
from wardiya.shifts.schemas import ShiftCreate, ShiftResponse
from wardiya.shifts.transitions import MISSED_AFTER
from wardiya.trips.generation import (
    PlannedTrip,
    calculate_min_headway_minutes,
    generate_trips,
    load_route_cycle,
)
from wardiya.workflows.planner_schemas import (
    ShiftPeriod,
    ShiftPreviewRequest,
    ShiftPreviewResponse,
    ShiftSeriesCreate,
    TripPreview,
)
from wardiya.workflows.shift_planning import check_not_ended, plan_shift

MIN_LAYOVER_MINUTES = 5
HEADWAY_STEP_MINUTES = 5


async def plan_shift_series(session: AsyncSession, body: ShiftSeriesCreate) -> list[Shift]:
    """One refused period rolls back the request's transaction, and so every other period."""
    shared_fields = body.model_dump(exclude={"periods"})
    return [
        await plan_shift(session, ShiftCreate.model_validate(shared_fields | period.model_dump()))
        for period in body.periods
    ]


def _suggest_headway_minutes(min_headway_minutes: int) -> int:
    step_count = math.ceil((min_headway_minutes + MIN_LAYOVER_MINUTES) / HEADWAY_STEP_MINUTES)
    return step_count * HEADWAY_STEP_MINUTES


def _generate_period_trips(
    route_cycle: Sequence[RouteVersion], period: ShiftPeriod, headway_minutes: int
) -> list[PlannedTrip]:
    trips = generate_trips(route_cycle, period.planned_start, period.planned_end, headway_minutes)
    check_not_ended(period.planned_end)
    return trips


async def _find_conflicts(session: AsyncSession, body: ShiftPreviewRequest) -> list[ShiftResponse]:
    shift_ids = {
        shift.id
        for period in body.periods
        for shift in await find_overlapping_shifts(
            session, body.driver_id, body.vehicle_id, period.planned_start, period.planned_end
        )
    }
    shifts = await session.scalars(
        select(Shift)
        .options(*SHIFT_RESPONSE_OPTIONS)
        .where(Shift.id.in_(shift_ids))
        .order_by(Shift.planned_start, Shift.id)
    )
    return [ShiftResponse.model_validate(shift) for shift in shifts]


async def build_shift_preview(
    session: AsyncSession, body: ShiftPreviewRequest
) -> ShiftPreviewResponse:
    route_cycle = await load_route_cycle(session, body.route_id)
    min_headway_minutes = calculate_min_headway_minutes(route_cycle)
    headway_minutes = body.headway_minutes or _suggest_headway_minutes(min_headway_minutes)
    refusal = None
    try:
        trips_by_period = [
            _generate_period_trips(route_cycle, period, headway_minutes) for period in body.periods
        ]
    except InvalidFieldError as error:
        trips, conflicts, refusal = [], [], error.response
    else:
        trips, conflicts = trips_by_period[0], await _find_conflicts(session, body)
    earliest_start = min(period.planned_start for period in body.periods)
    return ShiftPreviewResponse(
        headway_minutes=headway_minutes,
        min_headway_minutes=min_headway_minutes,
        has_return_route=len(route_cycle) > 1,
        trips=[TripPreview.model_validate(trip) for trip in trips],
        refusal=refusal,
        conflicts=conflicts,
        is_start_overdue=earliest_start <= get_now() - MISSED_AFTER,
    )
