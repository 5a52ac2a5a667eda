import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.shifts import get_error, get_time, parse_time
from wardiya.core.clock import get_now
from wardiya.shifts.models import ShiftStatus


@pytest.fixture
async def route_version(factory):
    """Its run time is 10 minutes."""
    return await factory.create_route_version()


@pytest.fixture
async def vehicle(factory):
    return await factory.create_vehicle()


@pytest.fixture
def post_shift(dispatcher_client, driver, vehicle, route_version):
    async def post(start_minutes=60, end_minutes=120, **fields):
        defaults = {
            "driverId": str(driver.id),
            "vehicleId": str(vehicle.id),
            "routeId": str(route_version.route_id),
            "plannedStart": get_time(start_minutes).isoformat(),
            "plannedEnd": get_time(end_minutes).isoformat(),
            "headwayMinutes": 30,
        }
        return await dispatcher_client.post("/shifts", json=defaults | fields)

    return post


@pytest.mark.parametrize(
    ("end_minutes", "expected_minutes"), [(129, [60, 90]), (130, [60, 90, 120])]
)
async def test_trips_depart_every_headway_while_they_end_in_time(
    post_shift, end_minutes, expected_minutes
):
    trips = (await post_shift(end_minutes=end_minutes)).json()["trips"]

    assert [parse_time(trip["plannedStart"]) for trip in trips] == [
        get_time(minutes) for minutes in expected_minutes
    ]


async def test_stop_events_follow_the_planned_offsets(post_shift):
    second_trip = (await post_shift()).json()["trips"][1]

    planned_times = [parse_time(event["plannedAt"]) for event in second_trip["stopEvents"]]
    assert planned_times == [get_time(90), get_time(95), get_time(100)]


async def test_trips_alternate_with_the_return_route(post_shift, factory, route_version):
    return_version = await factory.create_route_version()
    await factory.update_row(route_version.route, return_route_id=return_version.route_id)

    trips = (await post_shift(end_minutes=130)).json()["trips"]

    expected_ids = [route_version.route_id, return_version.route_id, route_version.route_id]
    assert [trip["routeId"] for trip in trips] == [str(route_id) for route_id in expected_ids]


async def test_external_trip_ids_are_assigned_in_order(post_shift):
    trips = (await post_shift(externalTripIds=["T-1"])).json()["trips"]

    assert [trip["externalTripId"] for trip in trips] == ["T-1", None]


async def test_short_headway_is_refused_naming_the_minimum(post_shift):
    error = (await post_shift(headwayMinutes=9)).json()

    assert (error["code"], error["details"]) == ("headway_too_short", {"minMinutes": 10})


@pytest.mark.parametrize(
    ("arguments", "expected_code"),
    [
        ({"start_minutes": -120, "end_minutes": -1}, "shift_in_past"),
        ({"end_minutes": 60}, "end_before_start"),
        ({"end_minutes": 69}, "shift_too_short"),
        ({"end_minutes": 1501}, "shift_too_long"),
        ({"externalTripIds": ["1", "2", "3"]}, "too_long"),
        ({"driverId": str(uuid4())}, "driver_unavailable"),
        ({"vehicleId": str(uuid4())}, "vehicle_unavailable"),
        ({"routeId": str(uuid4())}, "route_unavailable"),
    ],
)
async def test_invalid_plan_gets_a_field_error(post_shift, arguments, expected_code):
    assert get_error(await post_shift(**arguments)) == (422, expected_code)


async def test_dispatcher_cannot_be_the_driver(post_shift, dispatcher):
    assert get_error(await post_shift(driverId=str(dispatcher.id))) == (422, "driver_unavailable")


async def test_inactive_vehicle_is_refused(post_shift, factory, vehicle):
    await factory.update_row(vehicle, active=False)

    assert get_error(await post_shift()) == (422, "vehicle_unavailable")


async def test_archived_route_is_refused(post_shift, factory, route_version):
    await factory.update_row(route_version.route, archived_at=get_now() - timedelta(days=1))

    assert get_error(await post_shift()) == (422, "route_unavailable")


async def test_overlap_of_the_driver_is_refused(post_shift, factory, driver):
    await factory.create_trips(driver=driver, planned_start=get_time(119))

    assert get_error(await post_shift()) == (409, "driver_shift_overlap")


async def test_overlap_of_the_vehicle_is_refused(post_shift, factory, vehicle):
    await factory.create_trips(vehicle=vehicle, planned_start=get_time(1))

    assert get_error(await post_shift()) == (409, "vehicle_shift_overlap")


async def test_shift_can_start_when_the_previous_one_ends(post_shift, factory, driver, vehicle):
    await factory.create_trips(driver=driver, vehicle=vehicle)

    assert (await post_shift()).status_code == 201


async def test_cancelled_shift_frees_its_driver(post_shift, factory, driver):
    await factory.create_trips(
        driver=driver, planned_start=get_time(60), status=ShiftStatus.CANCELLED
    )

    assert (await post_shift()).status_code == 201


async def test_one_of_20_parallel_overlapping_plans_succeeds(post_shift):
    responses = await asyncio.gather(*(post_shift(60 + index) for index in range(20)))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 19


async def test_driver_is_told_of_a_new_shift(post_shift, clients, driver):
    socket = await clients.connect_socket(driver)

    shift = (await post_shift()).json()

    event = await socket.wait_for_event("shift:updated")
    assert event == {"shiftId": shift["id"], "status": "assigned"}


async def test_driver_cannot_plan_a_shift(driver_client):
    assert (await driver_client.post("/shifts", json={})).status_code == 403
