import pytest

from tests.support.shifts import fetch_shift, get_error, get_trip_statuses, post_write


@pytest.fixture
async def scheduled_trip(factory, driver):
    trip, _ = await factory.create_trips(driver=driver)
    return trip


async def post_reassign(client, trip, driver):
    return await client.post(f"/shifts/{trip.shift_id}/reassign", json={"driverId": str(driver.id)})


async def post_vehicle_change(client, trip, vehicle_id):
    path = f"/shifts/{trip.shift_id}/change-vehicle"
    return await client.post(path, json={"vehicleId": str(vehicle_id)})


async def test_cancel_also_cancels_the_trips(dispatcher_client, scheduled_trip):
    await dispatcher_client.post(f"/shifts/{scheduled_trip.shift_id}/cancel")

    shift = await fetch_shift(dispatcher_client, scheduled_trip.shift_id)
    assert (shift["status"], get_trip_statuses(shift)) == ("cancelled", ["cancelled"] * 2)


async def test_active_shift_cannot_be_cancelled(dispatcher_client, running_trip):
    response = await dispatcher_client.post(f"/shifts/{running_trip.shift_id}/cancel")

    assert get_error(response) == (409, "shift_not_assigned")


async def test_reassign_copies_the_trips_to_a_new_shift(dispatcher_client, scheduled_trip, factory):
    await factory.update_row(scheduled_trip, external_trip_id="T-1")
    new_driver = await factory.create_user()

    shift = (await post_reassign(dispatcher_client, scheduled_trip, new_driver)).json()

    assert shift["driverId"] == str(new_driver.id)
    assert [trip["externalTripId"] for trip in shift["trips"]] == ["T-1", None]


async def test_reassign_tells_the_old_driver_of_the_cancellation(
    dispatcher_client, scheduled_trip, factory, clients, driver
):
    socket = await clients.connect_socket(driver)

    await post_reassign(dispatcher_client, scheduled_trip, await factory.create_user())

    event = await socket.wait_for_event("shift:updated")
    assert event == {"shiftId": str(scheduled_trip.shift_id), "status": "cancelled"}


async def test_refused_reassign_leaves_the_shift_assigned(
    dispatcher_client, scheduled_trip, factory
):
    busy_driver = await factory.create_user()
    await factory.create_trips(driver=busy_driver)

    response = await post_reassign(dispatcher_client, scheduled_trip, busy_driver)

    assert get_error(response) == (409, "driver_shift_overlap")
    assert (await fetch_shift(dispatcher_client, scheduled_trip.shift_id))["status"] == "assigned"


async def test_vehicle_of_an_active_shift_can_change(dispatcher_client, running_trip, factory):
    vehicle = await factory.create_vehicle()

    await post_vehicle_change(dispatcher_client, running_trip, vehicle.id)

    shift = await fetch_shift(dispatcher_client, running_trip.shift_id)
    assert shift["vehicle"]["fleetNo"] == vehicle.fleet_no


async def test_vehicle_on_another_shift_is_refused(dispatcher_client, running_trip, factory):
    busy_vehicle_id = (await factory.create_running_trip()).shift.vehicle_id

    response = await post_vehicle_change(dispatcher_client, running_trip, busy_vehicle_id)

    assert get_error(response) == (409, "vehicle_shift_overlap")


async def test_dispatcher_cannot_end_an_assigned_shift(dispatcher_client, scheduled_trip):
    response = await post_write(dispatcher_client, f"/shifts/{scheduled_trip.shift_id}/end")

    assert get_error(response) == (409, "shift_not_active")


@pytest.mark.parametrize("action", ["cancel", "reassign", "change-vehicle"])
async def test_driver_cannot_make_a_dispatchers_change(driver_client, scheduled_trip, action):
    response = await driver_client.post(f"/shifts/{scheduled_trip.shift_id}/{action}", json={})

    assert response.status_code == 403
