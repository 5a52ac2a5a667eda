"""Dues in every age bucket, a settlement and a paused account."""

from datetime import timedelta
from decimal import Decimal
from typing import NamedTuple
from uuid import uuid4

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev_server.seed.logins import SeedUsers, ensure_user
from dev_server.seed.shift_history import insert_completed_shifts
from dev_server.seed.shifts import build_duty, ensure_vehicle
from wardiya.core.clock import get_now
from wardiya.core.context import AppContext
from wardiya.core.jobs import run_job
from wardiya.dues.accounts import pause_reminders
from wardiya.dues.ageing import AgeBucket
from wardiya.dues.models import Settlement
from wardiya.dues.schemas import PauseUpdate, SettlementCreate
from wardiya.dues.settlements import settle_fares
from wardiya.dues.summary import REMINDER_JOB_NAME, summarize_dues
from wardiya.fares.models import Fare, FareMethod, FareStatus
from wardiya.fares.service import assign_account
from wardiya.routes.models import Route
from wardiya.scheduler import JOBS
from wardiya.shifts.models import Shift
from wardiya.trips.models import Trip, TripStatus
from wardiya.users.models import Principal, Role


class DemoDue(NamedTuple):
    account_ref: str
    amount: str
    age_hours: int
    fleet_no: str


PLATES = {"2140": "K 48213", "1877": "M 30562", "1562": "L 77140"}
DUES_BY_BUCKET = {
    AgeBucket.UNDER_24_HOURS: [
        DemoDue("AC-20915", "7.50", 3, "2140"),
        DemoDue("AC-10482", "5.00", 2, "2140"),
        DemoDue("AC-77204", "25.00", 9, "1562"),
        DemoDue("مدرسة النور 12", "22.50", 14, "1562"),
    ],
    AgeBucket.DAYS_1_TO_3: [
        DemoDue("AC-33107", "5.00", 36, "2140"),
        DemoDue("AC-10482", "5.00", 52, "2140"),
        DemoDue("AC-10482", "3.00", 60, "1562"),
        DemoDue("AC-58020", "15.00", 44, "1562"),
        DemoDue("AC-41266", "22.50", 56, "1562"),
    ],
    AgeBucket.DAYS_3_TO_7: [
        DemoDue("AC-10482", "7.50", 104, "2140"),
        DemoDue("AC-41266", "15.00", 120, "1562"),
        DemoDue("AC-00731", "12.00", 140, "1877"),
    ],
    AgeBucket.DAYS_7_TO_30: [
        DemoDue("AC-41266", "7.50", 296, "1877"),
        DemoDue("AC-00731", "15.00", 480, "1562"),
    ],
    AgeBucket.OLDER: [DemoDue("AC-00731", "10.00", 824, "1562")],
}
SETTLED_DUE = DemoDue("AC-10482", "10.00", 190, "2140")
PAUSED_ACCOUNT_KEY = "AC58020"
MAX_TRIP_DISTANCE = timedelta(hours=10)


async def _find_ride(session: AsyncSession, due: DemoDue) -> tuple[Trip, Shift]:
    """Return a trip near the due's age: a seeded one, or else a new one of a relief driver."""
    vehicle = await ensure_vehicle(session, due.fleet_no, PLATES[due.fleet_no])
    ride_time = get_now() - timedelta(hours=due.age_hours)
    distance = min(MAX_TRIP_DISTANCE, timedelta(hours=due.age_hours))
    statement = (
        select(Trip, Shift)
        .join(Trip.shift)
        .where(
            Shift.vehicle_id == vehicle.id,
            Trip.status == TripStatus.COMPLETED,
            Trip.planned_start.between(ride_time - distance, ride_time + distance),
        )
        .order_by(func.abs(func.extract("epoch", Trip.planned_start - ride_time)))
        .limit(1)
    )
    if not await session.scalar(select(statement.exists())):
        driver = await ensure_user(session, "D-20788", "Yusuf Karim", Role.DRIVER)
        route_ids = await session.scalars(select(Route.id).order_by(Route.code).limit(1))
        duty = await build_duty(session, driver.id, vehicle.id, route_ids.one())
        start = ride_time.replace(minute=0, second=0, microsecond=0)
        end = start + timedelta(minutes=duty.headway_minutes)
        plan = duty.build_plan(start).model_copy(update={"planned_end": end})
        await insert_completed_shifts(session, [plan])
    trip, shift = (await session.execute(statement)).one()
    return trip, shift


async def _add_due(session: AsyncSession, due: DemoDue) -> Fare:
    trip, shift = await _find_ride(session, due)
    fare = Fare(
        trip_id=trip.id,
        driver_id=shift.driver_id,
        vehicle_id=shift.vehicle_id,
        method=FareMethod.POSTPAID,
        amount=Decimal(due.amount),
        status=FareStatus.PENDING,
        created_at=trip.planned_start + timedelta(minutes=2 + due.age_hours % 11),
        local_id=str(uuid4()),
    )
    assign_account(fare, due.account_ref)
    session.add(fare)
    await session.flush()
    return fare


async def _add_dispatcher_actions(
    context: AppContext, session: AsyncSession, dispatcher: Principal
) -> None:
    fare = await _add_due(session, SETTLED_DUE)
    settlement = SettlementCreate(local_id=str(uuid4()), fare_ids=[fare.id], receipt_number="7731")
    await settle_fares(session, dispatcher, settlement)
    pause = PauseUpdate(
        paused_until=get_now().date() + timedelta(days=7), note="Promised to pay next week"
    )
    time_zone = context.settings.agency_time_zone
    await pause_reminders(session, dispatcher, PAUSED_ACCOUNT_KEY, pause, time_zone)


async def seed_dues(context: AppContext, users: SeedUsers) -> None:
    """Refill each bucket that has emptied since the last start."""
    async with context.database.begin_transaction() as session:
        for total in (await summarize_dues(session)).buckets:
            if total.fare_count == 0:
                for due in DUES_BY_BUCKET[total.bucket]:
                    await _add_due(session, due)
        if not await session.scalar(select(exists().select_from(Settlement))):
            dispatcher = Principal(users.dispatcher.id, Role.DISPATCHER, session_id=uuid4())
            await _add_dispatcher_actions(context, session, dispatcher)
    await run_job(context, JOBS[REMINDER_JOB_NAME])
