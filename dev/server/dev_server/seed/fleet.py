"""A fleet in service: each simulated bus is part of the way through the first trip of a shift."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev_server.seed.logins import SeedUsers, ensure_user
from dev_server.seed.shift_history import insert_completed_shifts
from dev_server.seed.shifts import MAIN_ROUTE_CODE, build_duty, ensure_vehicle
from dev_server.simulator.roster import ROSTER, SimulatedBus
from dev_server.simulator.timeline import list_due_writes, locate_bus
from wardiya.api.sync import SyncRequest, sync_writes
from wardiya.core.clock import get_now
from wardiya.core.context import AppContext
from wardiya.core.group_commit import GroupCommitter
from wardiya.routes.models import Route, RouteVersion
from wardiya.shifts.assignment import find_overlapping_shifts
from wardiya.shifts.models import Shift, ShiftEndSource, ShiftStatus
from wardiya.shifts.queries import find_current_shift
from wardiya.tracking.tracker import Tracker
from wardiya.trips.details import fetch_shift_detail
from wardiya.trips.schemas import ShiftDetailResponse
from wardiya.users.models import Principal, Role
from wardiya.workflows.shift_driving import end_active_shift
from wardiya.workflows.shift_planning import plan_shift
from wardiya.workflows.trip_records import record_trip_writes

# The simulator catches up with a shift younger than this. An older one is replaced.
MAX_SHIFT_AGE = timedelta(minutes=45)
SIGNAL_AGE = timedelta(minutes=6)
# These have no shift, so that a broken-down bus can be replaced.
SPARE_FLEET_NUMBERS = ("2405", "2406")


async def _plan_bus_shift(
    session: AsyncSession, bus: SimulatedBus, versions: Sequence[RouteVersion]
) -> Shift | None:
    """Return None if the bus needs no new shift, or a dispatcher's changes prevent one."""
    now = get_now()
    driver = await ensure_user(session, bus.staff_id, bus.driver_name, Role.DRIVER)
    vehicle = await ensure_vehicle(session, bus.fleet_no, f"L 5{bus.fleet_no}")
    shift = await find_current_shift(session, driver.id)
    if shift and shift.status is ShiftStatus.ACTIVE and shift.planned_start < now - MAX_SHIFT_AGE:
        await end_active_shift(session, shift, now, ShiftEndSource.JOB)
    version = versions[bus.route_index % len(versions)]
    duty = await build_duty(session, driver.id, vehicle.id, version.route_id)
    elapsed = timedelta(seconds=bus.delay_sec + bus.progress * version.run_time_sec)
    start = now - elapsed - (timedelta() if bus.has_signal else SIGNAL_AGE)
    plan = duty.build_plan(start.replace(second=0, microsecond=0))
    if not (driver.active and vehicle.active) or await find_overlapping_shifts(
        session, driver.id, vehicle.id, plan.planned_start, plan.planned_end
    ):
        return None
    return await plan_shift(session, plan)


async def _add_travel_history(session: AsyncSession, shifts: list[ShiftDetailResponse]) -> None:
    """One completed shift per route at this hour yesterday, for the ETA to learn from."""
    plans = []
    for shift in {shift.route_id: shift for shift in shifts}.values():
        duty = await build_duty(session, shift.driver_id, shift.vehicle_id, shift.route_id)
        plan = duty.build_plan(shift.planned_start - timedelta(days=1))
        if not await find_overlapping_shifts(
            session,
            duty.driver_id,
            duty.vehicle_id,
            plan.planned_start,
            plan.planned_end,
            list(ShiftStatus),
        ):
            plans.append(plan)
    await insert_completed_shifts(session, plans)


async def _drive_until_now(
    context: AppContext, tracker: Tracker, bus: SimulatedBus, shift: ShiftDetailResponse
) -> None:
    time = get_now() if bus.has_signal else get_now() - SIGNAL_AGE
    driver = Principal(shift.driver_id, Role.DRIVER, session_id=uuid4())
    committer = GroupCommitter(context.database, record_trip_writes)
    body = SyncRequest(items=list_due_writes(bus, shift, time))
    await sync_writes(context, committer, driver, body)
    await tracker.record_position(driver, locate_bus(bus, shift, time))


async def seed_fleet(context: AppContext, users: SeedUsers) -> None:
    new_shifts: dict[SimulatedBus, ShiftDetailResponse] = {}
    async with context.database.begin_transaction() as session:
        statement = (
            select(RouteVersion)
            .join(Route)
            .where(RouteVersion.is_current, Route.archived_at.is_(None))
            .order_by(Route.code != MAIN_ROUTE_CODE, Route.return_route_id.is_(None), Route.code)
            .order_by(Route.name.desc())
        )
        versions = (await session.scalars(statement)).all()
        for bus in ROSTER:
            if shift := await _plan_bus_shift(session, bus, versions):
                new_shifts[bus] = await fetch_shift_detail(session, shift.id)
        for fleet_no in SPARE_FLEET_NUMBERS:
            await ensure_vehicle(session, fleet_no, f"L 5{fleet_no}")
        await _add_travel_history(session, list(new_shifts.values()))
    tracker = Tracker(context)
    for bus, shift_detail in new_shifts.items():
        if bus.has_started:
            await _drive_until_now(context, tracker, bus, shift_detail)
    await tracker.store_positions()
