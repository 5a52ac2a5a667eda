import asyncio

import pytest

from tests.support.shifts import (
    fetch_shift,
    get_error,
    get_time,
    get_trip_statuses,
    parse_time,
    post_write,
)


async def create_shift_path(factory, driver, start_minutes=0):
    trips = await factory.create_trips(driver=driver, planned_start=get_time(start_minutes))
    return f"/shifts/{trips[0].shift_id}"


async def test_shift_starts_from_30_minutes_before_the_plan(driver_client, factory, driver):
    path = await create_shift_path(factory, driver, 30)

    assert (await post_write(driver_client, f"{path}/start")).json()["status"] == "active"


async def test_early_start_is_refused_naming_the_earliest_time(driver_client, factory, driver):
    path = await create_shift_path(factory, driver, 45)

    response = await post_write(driver_client, f"{path}/start")

    assert get_error(response) == (409, "shift_start_too_early")
    assert parse_time(response.json()["details"]["earliestStart"]) == get_time(15)


@pytest.mark.parametrize(("start_minutes", "recorded_minutes"), [(0, -31), (45, 180)])
async def test_start_window_is_judged_by_the_clamped_recorded_time(
    driver_client, factory, driver, start_minutes, recorded_minutes
):
    path = await create_shift_path(factory, driver, start_minutes)

    response = await post_write(driver_client, f"{path}/start", get_time(recorded_minutes))

    assert get_error(response) == (409, "shift_start_too_early")


async def test_repeated_start_returns_the_original_time(driver_client, factory, driver):
    path = await create_shift_path(factory, driver)
    await post_write(driver_client, f"{path}/start", get_time(-10), localId="same")

    response = await post_write(driver_client, f"{path}/start", localId="same")

    assert parse_time(response.json()["actualStart"]) == get_time(-10)


async def test_one_of_20_parallel_starts_succeeds(driver_client, factory, driver):
    paths = [await create_shift_path(factory, driver, minutes) for minutes in (-40, 20)]

    responses = await asyncio.gather(
        *(post_write(driver_client, f"{path}/start") for path in paths * 10)
    )

    assert sorted(response.status_code for response in responses) == [200] + [409] * 19


async def test_dispatchers_are_told_of_a_start(driver_client, factory, driver, clients, dispatcher):
    path = await create_shift_path(factory, driver)
    socket = await clients.connect_socket(dispatcher)

    await post_write(driver_client, f"{path}/start")

    assert (await socket.wait_for_event("shift:updated"))["status"] == "active"


@pytest.mark.parametrize("action", ["start", "end"])
async def test_driver_cannot_change_another_drivers_shift(
    other_driver_client, running_trip, action
):
    response = await post_write(other_driver_client, f"/shifts/{running_trip.shift_id}/{action}")

    assert response.status_code == 403


@pytest.mark.parametrize("is_dispatcher", [False, True])
async def test_end_completes_the_running_trip_and_cancels_the_rest(
    driver_client, dispatcher_client, running_trip, is_dispatcher
):
    client = dispatcher_client if is_dispatcher else driver_client

    await post_write(client, f"/shifts/{running_trip.shift_id}/end")

    shift = await fetch_shift(client, running_trip.shift_id)
    assert (shift["status"], get_trip_statuses(shift)) == ("completed", ["completed", "cancelled"])


async def test_end_is_never_before_the_start(driver_client, running_trip):
    path = f"/shifts/{running_trip.shift_id}/end"

    shift = (await post_write(driver_client, path, get_time(-10))).json()

    assert shift["actualEnd"] == shift["actualStart"]


async def test_end_before_the_start_is_refused(driver_client, factory, driver):
    path = await create_shift_path(factory, driver)

    assert get_error(await post_write(driver_client, f"{path}/end")) == (409, "shift_not_started")


async def test_second_end_is_refused(driver_client, running_trip):
    path = f"/shifts/{running_trip.shift_id}/end"
    await post_write(driver_client, path)

    assert get_error(await post_write(driver_client, path)) == (409, "shift_ended")
