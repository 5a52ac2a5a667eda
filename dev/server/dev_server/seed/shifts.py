"""The test drivers' buses, a shift that can start now, upcoming shifts and 30 days of history."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, time, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev_server.seed.logins import SeedUsers
from dev_server.seed.shift_history import insert_completed_shifts
from wardiya.core.clock import get_now
from wardiya.core.context import AppContext
from wardiya.routes.models import Route
from wardiya.shifts.assignment import find_overlapping_shifts
from wardiya.shifts.models import OPEN_STATUSES, Shift, ShiftEndSource, ShiftStatus
from wardiya.shifts.queries import find_current_shift
from wardiya.shifts.recording import get_window_start
from wardiya.shifts.schemas import ShiftCreate
from wardiya.trips.generation import calculate_min_headway_minutes, load_route_cycle
from wardiya.vehicles.models import Vehicle
from wardiya.workflows.shift_driving import end_active_shift
from wardiya.workflows.shift_jobs import mark_missed_shifts
from wardiya.workflows.shift_planning import cancel_shift, plan_shift

MAIN_ROUTE_CODE = "C09"
TRIP_COUNT = 10
MAX_DURATION_MINUTES = 8 * 60
HISTORY_DAY_COUNT = 30
UPCOMING_DAY_COUNT = 3
REST_WEEKDAY = 4
MORNING_START = time(6, 30)
AFTERNOON_START = time(15, 0)


@dataclass(frozen=True)
class Duty:
    """A driver on a bus and a route, without a date."""

    driver_id: UUID
    vehicle_id: UUID
    route_id: UUID
    headway_minutes: int

    def build_plan(self, planned_start: datetime) -> ShiftCreate:
        minutes = min(self.headway_minutes * TRIP_COUNT, MAX_DURATION_MINUTES)
        return ShiftCreate(
            **vars(self),
            planned_start=planned_start,
            planned_end=planned_start + timedelta(minutes=minutes),
        )


async def ensure_vehicle(session: AsyncSession, fleet_no: str, plate: str) -> Vehicle:
    vehicle = await session.scalar(select(Vehicle).where(Vehicle.fleet_no == fleet_no))
    if vehicle is None:
        vehicle = Vehicle(fleet_no=fleet_no, plate=plate, capacity=60)
        session.add(vehicle)
        await session.flush()
    return vehicle


async def build_duty(
    session: AsyncSession, driver_id: UUID, vehicle_id: UUID, route_id: UUID
) -> Duty:
    """The headway is a multiple of 5 minutes that leaves at least 5 minutes of layover."""
    run_time_minutes = calculate_min_headway_minutes(await load_route_cycle(session, route_id))
    return Duty(driver_id, vehicle_id, route_id, (run_time_minutes + 9) // 5 * 5)


async def _find_conflicts(
    session: AsyncSession, plan: ShiftCreate, statuses: Sequence[ShiftStatus] = OPEN_STATUSES
) -> Sequence[Shift]:
    return await find_overlapping_shifts(
        session, plan.driver_id, plan.vehicle_id, plan.planned_start, plan.planned_end, statuses
    )


async def _ensure_startable_shift(session: AsyncSession, duty: Duty) -> None:
    now = get_now()
    shift = await find_current_shift(session, duty.driver_id)
    if shift is not None and shift.status is ShiftStatus.ACTIVE:
        if now < shift.planned_end:
            return
        await end_active_shift(session, shift, now, ShiftEndSource.JOB)
    elif shift is not None and get_window_start(shift) <= now:
        if now <= shift.planned_start:
            return
        await cancel_shift(session, shift.id)
    start_minute = now.replace(second=0, microsecond=0)
    plan = duty.build_plan(start_minute + timedelta(minutes=5 - now.minute % 5))
    for conflict in await _find_conflicts(session, plan):
        if conflict.status is ShiftStatus.ACTIVE:
            await end_active_shift(session, conflict, now, ShiftEndSource.JOB)
        else:
            await cancel_shift(session, conflict.id)
    await plan_shift(session, plan)


async def _fill_roster(
    session: AsyncSession, duties: Sequence[Duty], todays_start: datetime
) -> None:
    """Add a shift on every free working day, rotating through `duties` by date."""
    past_plans = []
    for day_offset in [*range(-HISTORY_DAY_COUNT, 0), *range(1, UPCOMING_DAY_COUNT + 1)]:
        start = todays_start + timedelta(days=day_offset)
        plan = duties[start.toordinal() % len(duties)].build_plan(start)
        statuses = (*OPEN_STATUSES, ShiftStatus.COMPLETED, ShiftStatus.MISSED)
        if start.weekday() == REST_WEEKDAY or await _find_conflicts(session, plan, statuses):
            continue
        if day_offset < 0:
            past_plans.append(plan)
        else:
            await plan_shift(session, plan)
    await insert_completed_shifts(session, past_plans)


async def seed_shifts(context: AppContext, users: SeedUsers) -> None:
    await mark_missed_shifts(context)
    time_zone = context.settings.agency_time_zone
    today = get_now().astimezone(time_zone).date()
    async with context.database.begin_transaction() as session:
        routes = select(Route.id).where(Route.archived_at.is_(None))
        route_ids = (
            await session.scalars(
                routes.order_by(Route.code != MAIN_ROUTE_CODE, Route.code, Route.name.desc())
            )
        ).all()
        first_bus = await ensure_vehicle(session, "2140", "K 48213")
        second_bus = await ensure_vehicle(session, "1877", "M 30562")
        # The drivers share both buses, so each of them meets the other's dues.
        for driver, buses, start_time in (
            (users.driver, (first_bus, first_bus, second_bus), MORNING_START),
            (users.second_driver, (second_bus, first_bus), AFTERNOON_START),
        ):
            duties = [
                await build_duty(
                    session, driver.id, bus.id, route_ids[0 if bus is first_bus else -1]
                )
                for bus in buses
            ]
            await _ensure_startable_shift(session, duties[0])
            await _fill_roster(session, duties, datetime.combine(today, start_time, time_zone))
