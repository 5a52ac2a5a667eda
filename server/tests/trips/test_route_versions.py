from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.shifts import (
    fetch_shift,
    fetch_trip,
    get_error,
    get_time,
    parse_time,
    post_arrival,
    post_count,
    post_write,
)
from wardiya.routes.models import RouteVersion
from wardiya.shifts.models import ShiftStatus
from wardiya.trips.planning import replan_scheduled_trips


@pytest.fixture
def edit_route(context, factory):
    """Replace the route's 3 stops with 4 new ones."""

    async def edit(old_version):
        version_id = (await factory.create_route_version(stop_count=4)).id
        await factory.update_row(old_version, is_current=False)
        async with context.database.begin_transaction() as session:
            version = await session.get_one(RouteVersion, version_id)
            version.route_id = old_version.route_id
            await replan_scheduled_trips(session, version)

    return edit


@pytest.fixture
async def replanned_trip(factory, driver, edit_route):
    """`route_version` on the result is the version from before the edit."""
    trip, _ = await factory.create_trips(driver=driver, status=ShiftStatus.ACTIVE)
    await edit_route(trip.route_version)
    return trip


async def test_edit_replans_only_scheduled_trips(driver_client, running_trip, edit_route):
    await edit_route(running_trip.route_version)

    trips = (await fetch_shift(driver_client, running_trip.shift_id))["trips"]
    assert [len(trip["stopEvents"]) for trip in trips] == [3, 4]


async def test_edit_moves_the_planned_end(driver_client, replanned_trip):
    trip = await fetch_trip(driver_client, replanned_trip)

    assert parse_time(trip["plannedEnd"]) == replanned_trip.planned_start + timedelta(minutes=15)


async def test_edit_tells_the_driver(running_trip, edit_route, clients, driver):
    socket = await clients.connect_socket(driver)

    await edit_route(running_trip.route_version)

    assert (await socket.wait_for_event("shift:updated"))["shiftId"] == str(running_trip.shift_id)


async def test_trip_started_on_a_cached_version_keeps_it(driver_client, replanned_trip):
    version = replanned_trip.route_version

    await post_write(
        driver_client, f"/trips/{replanned_trip.id}/start", routeVersionId=str(version.id)
    )

    events = (await fetch_trip(driver_client, replanned_trip))["stopEvents"]
    assert [event["stopId"] for event in events] == [str(stop.id) for stop in version.stops]


async def test_start_on_an_unknown_version_is_refused(driver_client, replanned_trip):
    path = f"/trips/{replanned_trip.id}/start"

    response = await post_write(driver_client, path, routeVersionId=str(uuid4()))

    assert get_error(response) == (422, "route_unavailable")


async def test_arrival_at_a_stop_of_an_earlier_version_is_stored(driver_client, replanned_trip):
    await post_write(driver_client, f"/trips/{replanned_trip.id}/start")

    event = (await post_arrival(driver_client, replanned_trip, 1)).json()

    assert [parse_time(event[key]) for key in ("plannedAt", "arrivedAt")] == [
        get_time(5),
        get_time(0),
    ]


async def test_count_at_a_stop_of_an_earlier_version_is_stored(driver_client, replanned_trip):
    await post_count(driver_client, replanned_trip, boarded=3)

    assert (await fetch_trip(driver_client, replanned_trip))["load"] == 3
