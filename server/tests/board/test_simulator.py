from datetime import timedelta

import pytest

from dev_server.seed import fleet
from dev_server.seed.logins import seed_logins
from dev_server.simulator.phone import SimulatedPhone
from dev_server.simulator.roster import SimulatedBus
from wardiya.core.clock import get_now
from wardiya.shifts.models import Shift, ShiftStatus
from wardiya.trips.models import Trip

LATE_BUS = SimulatedBus("1904", "Rashid Al Mansoori", route_index=0, progress=0.3, delay_sec=420)


@pytest.fixture
async def run_seed(context, factory, monkeypatch):
    monkeypatch.setattr(fleet, "ROSTER", [LATE_BUS])
    await factory.create_route_version()
    async with context.database.begin_transaction() as session:
        users = await seed_logins(session)
    return lambda: fleet.seed_fleet(context, users)


async def test_seed_puts_a_late_bus_on_the_board(run_seed, dispatcher_client):
    await run_seed()

    (vehicle,) = (await dispatcher_client.get("/board")).json()["vehicles"]
    assert vehicle["tripStatus"] == "running"
    assert vehicle["delaySec"] == pytest.approx(LATE_BUS.delay_sec, abs=60)


async def test_seed_on_a_later_day_replaces_the_shift(run_seed, factory, clock):
    await run_seed()
    clock.shift(timedelta(days=3))

    await run_seed()

    (shift,) = await factory.fetch_rows(Shift, Shift.status == ShiftStatus.ACTIVE)
    assert get_now() - shift.planned_start < timedelta(hours=1)


async def test_phone_drives_into_the_next_trip(run_seed, anonymous_client, factory, clock):
    await run_seed()
    clock.shift(timedelta(minutes=15))
    phone = SimulatedPhone(anonymous_client, LATE_BUS)
    await phone.sign_in()

    await phone.report_progress(get_now())
    await phone.disconnect()

    (running_trip,) = await factory.fetch_rows(Trip, Trip.status == "running")
    assert running_trip.seq == 2
