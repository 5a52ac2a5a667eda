from datetime import UTC, datetime, timedelta

import pytest

from tests.support.shifts import get_time
from wardiya.shifts.models import ShiftStatus


async def fetch_today_ids(client):
    today = (await client.get("/shifts/today")).json()
    return today["shift"] and today["shift"]["id"], [item["id"] for item in today["upcomingShifts"]]


async def create_shift_id(factory, driver, start_minutes, **columns):
    trips = await factory.create_trips(
        driver=driver, planned_start=get_time(start_minutes), **columns
    )
    return str(trips[0].shift_id)


async def test_next_assigned_shift_is_current_and_later_ones_follow(driver_client, factory, driver):
    last_id = await create_shift_id(factory, driver, 3000)
    first_id = await create_shift_id(factory, driver, 60)
    second_id = await create_shift_id(factory, driver, 600)

    assert await fetch_today_ids(driver_client) == (first_id, [second_id, last_id])


async def test_active_shift_precedes_an_earlier_assigned_one(driver_client, factory, driver):
    assigned_id = await create_shift_id(factory, driver, -50)
    active_id = await create_shift_id(factory, driver, 20, status=ShiftStatus.ACTIVE)

    assert await fetch_today_ids(driver_client) == (active_id, [assigned_id])


async def test_shift_more_than_24_hours_ahead_is_only_upcoming(driver_client, factory, driver):
    shift_id = await create_shift_id(factory, driver, 24 * 60 + 1)

    assert await fetch_today_ids(driver_client) == (None, [shift_id])


@pytest.mark.parametrize(
    "status", [ShiftStatus.COMPLETED, ShiftStatus.CANCELLED, ShiftStatus.MISSED]
)
async def test_closed_shift_is_not_listed(driver_client, factory, driver, status):
    await create_shift_id(factory, driver, 0, status=status)

    assert await fetch_today_ids(driver_client) == (None, [])


@pytest.mark.parametrize(
    ("start_minutes", "is_reported"), [(-420, False), (-419, True), (1440, True), (1441, False)]
)
async def test_cancelled_shift_is_reported_only_around_now(
    driver_client, factory, driver, start_minutes, is_reported
):
    await create_shift_id(factory, driver, start_minutes, status=ShiftStatus.CANCELLED)

    today = (await driver_client.get("/shifts/today")).json()

    assert (today["closedShift"] is not None) == is_reported


async def test_cancelled_shift_that_another_replaces_is_not_reported(
    driver_client, factory, driver
):
    await create_shift_id(factory, driver, 0, status=ShiftStatus.CANCELLED)
    await create_shift_id(factory, driver, 10)

    assert (await driver_client.get("/shifts/today")).json()["closedShift"] is None


async def test_another_drivers_shift_is_not_listed(other_driver_client, running_trip):
    assert await fetch_today_ids(other_driver_client) == (None, [])


@pytest.mark.parametrize("elapsed", [timedelta(hours=3.5), timedelta(hours=6, minutes=31)])
async def test_night_shift_stays_current_past_local_and_utc_midnight(
    driver_client, factory, driver, clock, elapsed
):
    dubai_2130 = datetime(2027, 1, 12, 17, 30, tzinfo=UTC)
    trip = await factory.create_running_trip(driver=driver, planned_start=dubai_2130, trip_count=16)
    clock.move_to(dubai_2130 + elapsed)

    assert await fetch_today_ids(driver_client) == (str(trip.shift_id), [])


async def test_current_shift_has_the_stops_needed_offline(driver_client, running_trip):
    shift = (await driver_client.get("/shifts/today")).json()["shift"]

    stop_ids = [stop["id"] for stop in shift["routeVersions"][0]["stops"]]
    assert [event["stopId"] for event in shift["trips"][1]["stopEvents"]] == stop_ids


async def test_upcoming_shift_has_its_trip_count(driver_client, factory, driver):
    await create_shift_id(factory, driver, 3000, trip_count=3)

    today = (await driver_client.get("/shifts/today")).json()

    assert today["upcomingShifts"][0]["tripCount"] == 3


@pytest.mark.parametrize("path", ["/shifts/{trip.shift_id}", "/trips/{trip.id}"])
async def test_driver_cannot_read_another_drivers_work(other_driver_client, running_trip, path):
    response = await other_driver_client.get(path.format(trip=running_trip))

    assert response.status_code == 403
