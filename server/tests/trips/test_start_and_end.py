import asyncio

import pytest

from tests.support.shifts import get_error, get_time, post_write
from wardiya.shifts.models import ShiftStatus


@pytest.fixture
async def trips(factory, driver):
    """Scheduled trips of an active shift. The first was planned for 6 minutes ago."""
    return await factory.create_trips(
        driver=driver,
        planned_start=get_time(-6),
        status=ShiftStatus.ACTIVE,
        actual_start=get_time(-16),
    )


async def test_late_start_is_late_however_long_the_bus_waited(driver_client, trips):
    trip = (await post_write(driver_client, f"/trips/{trips[0].id}/start")).json()

    assert (trip["status"], trip["delaySec"]) == ("running", 360)


async def test_trip_cannot_start_before_its_shift(driver_client, factory, driver):
    trip, _ = await factory.create_trips(driver=driver)

    response = await post_write(driver_client, f"/trips/{trip.id}/start")

    assert get_error(response) == (409, "shift_not_started")


@pytest.mark.parametrize("first_trip_actions", [[], ["start"]])
async def test_trip_cannot_start_before_the_previous_one_is_completed(
    driver_client, trips, first_trip_actions
):
    for action in first_trip_actions:
        await post_write(driver_client, f"/trips/{trips[0].id}/{action}")

    response = await post_write(driver_client, f"/trips/{trips[1].id}/start")

    assert get_error(response) == (409, "previous_trip_not_completed")


async def test_trip_starts_after_the_previous_one_is_completed(driver_client, trips):
    for action in ("start", "end"):
        await post_write(driver_client, f"/trips/{trips[0].id}/{action}")

    response = await post_write(driver_client, f"/trips/{trips[1].id}/start")

    assert response.json()["status"] == "running"


async def test_one_of_20_parallel_trip_starts_succeeds(driver_client, trips):
    path = f"/trips/{trips[0].id}/start"

    responses = await asyncio.gather(*(post_write(driver_client, path) for _ in range(20)))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 19


async def test_trip_cannot_start_after_the_driver_ended_the_shift(driver_client, trips):
    await post_write(driver_client, f"/shifts/{trips[0].shift_id}/end")

    response = await post_write(driver_client, f"/trips/{trips[0].id}/start")

    assert get_error(response) == (409, "shift_ended")


async def test_scheduled_trip_cannot_end(driver_client, trips):
    response = await post_write(driver_client, f"/trips/{trips[0].id}/end")

    assert get_error(response) == (409, "trip_not_started")


async def test_completed_trip_cannot_end_again(driver_client, running_trip):
    await post_write(driver_client, f"/trips/{running_trip.id}/end")

    response = await post_write(driver_client, f"/trips/{running_trip.id}/end")

    assert get_error(response) == (409, "trip_ended")


@pytest.mark.parametrize("action", ["start", "end"])
async def test_driver_cannot_change_another_drivers_trip(other_driver_client, trips, action):
    response = await post_write(other_driver_client, f"/trips/{trips[0].id}/{action}")

    assert response.status_code == 403
