from datetime import timedelta

import pytest

from tests.support.factories import build_queued_payload
from tests.support.tracking import build_position
from wardiya.core.clock import get_now
from wardiya.shifts.models import ShiftStatus
from wardiya.trips.models import TripStatus
from wardiya.workflows.board_schemas import BoardSnapshot


@pytest.fixture
def fetch_board(dispatcher_client):
    async def fetch():
        return (await dispatcher_client.get("/board")).json()

    return fetch


async def test_running_trip_has_its_delay_load_and_position(
    fetch_board, factory, running_trip, driver_client
):
    stop_id = str(running_trip.stop_events[0].stop_id)
    payload = build_queued_payload(stopId=stop_id, boarded=5, alighted=2)
    await driver_client.post(f"/trips/{running_trip.id}/counts", json=payload)
    await factory.update_row(running_trip, delay_sec=420)
    await factory.insert_row(build_position(running_trip, route_distance_m=300))

    (vehicle,) = (await fetch_board())["vehicles"]

    assert (vehicle["delaySec"], vehicle["load"], vehicle["routeDistanceM"]) == (420, 3, 300)


async def test_bus_in_a_layover_shows_its_next_trip_without_a_distance(fetch_board, factory):
    trips = await factory.create_trips(status=ShiftStatus.ACTIVE, trip_count=3)
    await factory.update_row(trips[0], status=TripStatus.COMPLETED)
    await factory.insert_row(build_position(trips[0], route_distance_m=2200))

    (vehicle,) = (await fetch_board())["vehicles"]

    assert (vehicle["tripId"], vehicle["routeDistanceM"]) == (str(trips[1].id), None)


async def test_bus_that_has_finished_shows_its_last_trip(fetch_board, factory):
    trips = await factory.create_trips(status=ShiftStatus.ACTIVE)
    for trip in trips:
        await factory.update_row(trip, status=TripStatus.COMPLETED)

    (vehicle,) = (await fetch_board())["vehicles"]

    assert vehicle["tripId"] == str(trips[-1].id)


@pytest.mark.parametrize(
    ("status", "start_minutes", "expected_count"),
    [
        (ShiftStatus.ASSIGNED, -10, 1),
        (ShiftStatus.ASSIGNED, 30, 1),
        (ShiftStatus.ASSIGNED, 31, 0),
        (ShiftStatus.COMPLETED, -10, 0),
        (ShiftStatus.CANCELLED, -10, 0),
    ],
)
async def test_board_lists_only_shifts_that_are_active_or_due(
    fetch_board, factory, status, start_minutes, expected_count
):
    planned_start = get_now() + timedelta(minutes=start_minutes)
    await factory.create_trips(status=status, planned_start=planned_start)

    assert len((await fetch_board())["vehicles"]) == expected_count


async def test_route_is_named_by_its_last_stop(fetch_board, running_trip):
    (route,) = (await fetch_board())["routes"]

    assert route["destinationName"] == "Stop 3"


async def test_breakdown_outranks_a_newer_report(fetch_board, running_trip, driver_client, clock):
    for category in ("breakdown", "delay"):
        payload = build_queued_payload(category=category, tripId=str(running_trip.id))
        await driver_client.post("/reports", json=payload)
        clock.shift(timedelta(minutes=1))

    (vehicle,) = (await fetch_board())["vehicles"]

    assert vehicle["reportCategory"] == "breakdown"


async def test_flagged_shifts_are_counted(fetch_board, factory):
    await factory.create_trips(status=ShiftStatus.CANCELLED, is_flagged=True)
    await factory.create_trips(status=ShiftStatus.CANCELLED)

    assert (await fetch_board())["flaggedShiftCount"] == 1


async def test_setup_names_what_is_missing(fetch_board, factory):
    await factory.create_vehicle()

    assert (await fetch_board())["setup"] == {
        "hasRoute": False,
        "hasVehicle": True,
        "hasDriver": False,
        "hasShift": False,
    }


async def test_response_has_exactly_the_fields_of_its_schema(fetch_board, factory):
    await factory.create_running_trip()

    board = await fetch_board()

    expected_board = BoardSnapshot.model_validate(board).model_dump(mode="json")
    for key in ("vehicles", "routes"):
        assert board[key][0].keys() == expected_board[key][0].keys()


async def test_driver_is_denied(driver_client):
    assert (await driver_client.get("/board")).status_code == 403
