from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.clients import wait_until
from tests.support.factories import STOP_SPACING_M
from tests.support.tracking import send_location
from wardiya.core.limits import SOCKET_EVENT_BURST_COUNT
from wardiya.shifts.models import ShiftStatus
from wardiya.trips.models import TripStatus


async def test_reply_predicts_each_stop_ahead_from_the_plan(driver_socket, running_trip, clock):
    clock.shift(timedelta(minutes=2))

    await send_location(driver_socket, running_trip, 0)

    reply = await driver_socket.wait_for_event("trip:updated")
    stops = reply["prediction"]["stops"]
    assert [stop["stopId"] for stop in stops] == [
        str(stop.id) for stop in running_trip.route_version.stops[1:]
    ]
    assert [stop["delaySec"] for stop in stops] == [120, 120]


async def test_reply_omits_the_stops_already_reached(driver_socket, running_trip):
    await send_location(driver_socket, running_trip, STOP_SPACING_M - 30)

    reply = await driver_socket.wait_for_event("trip:updated")
    assert len(reply["prediction"]["stops"]) == 1


async def test_reply_reports_no_traffic_data_without_observations(driver_socket, running_trip):
    await send_location(driver_socket, running_trip, 500)

    reply = await driver_socket.wait_for_event("trip:updated")
    assert reply["prediction"]["trafficDelaySec"] is None


async def test_reply_past_the_last_stop_keeps_the_stored_delay(
    driver_socket, running_trip, factory
):
    await factory.update_row(running_trip, delay_sec=90)

    await send_location(driver_socket, running_trip, 3 * STOP_SPACING_M)

    reply = await driver_socket.wait_for_event("trip:updated")
    assert (reply["delaySec"], reply["prediction"]["stops"]) == (90, [])


async def test_reply_without_distance_predicts_from_the_last_stop_reached(
    driver_socket, running_trip, factory
):
    event = running_trip.stop_events[1]
    await factory.update_row(event, arrived_at=event.planned_at)

    await send_location(driver_socket, running_trip, None)

    reply = await driver_socket.wait_for_event("trip:updated")
    assert len(reply["prediction"]["stops"]) == 1


async def test_layover_position_gets_no_prediction(driver_socket, factory, driver):
    trips = await factory.create_trips(driver=driver, status=ShiftStatus.ACTIVE)

    acknowledgement = await send_location(driver_socket, trips[0], None)

    assert acknowledgement == {"ok": True}
    assert driver_socket.events["trip:updated"] == []


async def test_trip_cached_in_a_layover_is_predicted_once_it_runs(driver_socket, factory, driver):
    trips = await factory.create_trips(driver=driver, status=ShiftStatus.ACTIVE)
    await send_location(driver_socket, trips[0], None)
    await factory.update_row(trips[0], status=TripStatus.RUNNING)

    await send_location(driver_socket, trips[0], 100)

    assert (await driver_socket.wait_for_event("trip:updated"))["status"] == "running"


async def test_dispatcher_receives_the_position(driver_socket, running_trip, clients, dispatcher):
    dispatcher_socket = await clients.connect_socket(dispatcher)

    await send_location(driver_socket, running_trip, 500, lat=25.105)

    def find_position():
        events = dispatcher_socket.events["board:updated"]
        positions = [position for event in events for position in event["positions"]]
        return [item for item in positions if item["tripId"] == str(running_trip.id)]

    await wait_until(find_position)
    assert find_position()[0]["lat"] == 25.105


async def test_another_driver_is_denied_a_cached_trip(
    driver_socket, running_trip, clients, factory
):
    await send_location(driver_socket, running_trip)
    other_socket = await clients.connect_socket(await factory.create_user())

    acknowledgement = await send_location(other_socket, running_trip)

    assert acknowledgement["error"]["code"] == "access_denied"


async def test_dispatcher_cannot_send_a_position(running_trip, clients, dispatcher):
    acknowledgement = await send_location(await clients.connect_socket(dispatcher), running_trip)

    assert acknowledgement["error"]["code"] == "access_denied"


async def test_unknown_trip_is_not_found(driver_socket, running_trip):
    acknowledgement = await send_location(driver_socket, running_trip, tripId=str(uuid4()))

    assert acknowledgement["error"]["code"] == "not_found"


async def test_position_outside_a_shift_is_refused(driver_socket, factory, driver):
    trips = await factory.create_trips(driver=driver)

    acknowledgement = await send_location(driver_socket, trips[0], None)

    assert acknowledgement["error"]["code"] == "shift_not_active"


@pytest.mark.parametrize(
    "fields", [{"lat": 91}, {"heading": -1}, {"routeDistanceM": 1e300}, {"recordedAt": "soon"}]
)
async def test_invalid_field_is_named(driver_socket, running_trip, fields):
    acknowledgement = await send_location(driver_socket, running_trip, **fields)

    assert [error["field"] for error in acknowledgement["error"]["fields"]] == list(fields)


async def test_update_past_the_burst_limit_is_refused(driver_socket, running_trip):
    for _ in range(SOCKET_EVENT_BURST_COUNT):
        await send_location(driver_socket, running_trip)

    acknowledgement = await send_location(driver_socket, running_trip)

    assert acknowledgement["error"]["code"] == "rate_limited"


async def test_rate_limit_recovers_with_time(driver_socket, running_trip, clock):
    for _ in range(SOCKET_EVENT_BURST_COUNT + 1):
        await send_location(driver_socket, running_trip)
    clock.shift(timedelta(seconds=1))

    assert await send_location(driver_socket, running_trip) == {"ok": True}
