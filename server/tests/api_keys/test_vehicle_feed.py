from datetime import timedelta

import pytest
from google.transit.gtfs_realtime_pb2 import FeedMessage, VehiclePosition

from tests.support.profile import create_platform_client, create_positions
from tests.support.shifts import post_count
from wardiya.trips.models import TripStatus


@pytest.fixture
async def fetch_feed(clients, factory, running_trip):
    await create_positions(factory, running_trip)
    client = await create_platform_client(clients)

    async def fetch_feed():
        response = await client.get("/gtfs-realtime/vehicle-positions")
        return FeedMessage.FromString(response.content)

    return fetch_feed


async def test_official_bindings_parse_the_position(fetch_feed, running_trip):
    feed = await fetch_feed()

    (entity,) = feed.entity
    position = entity.vehicle.position
    assert (feed.IsInitialized(), entity.id) == (True, str(running_trip.id))
    assert (position.latitude, position.longitude) == pytest.approx((25.105, 55.2))


async def test_trip_is_described_in_the_agencys_terms(fetch_feed, factory, running_trip):
    await factory.update_row(running_trip, external_trip_id="T-77")

    trip = (await fetch_feed()).entity[0].vehicle.trip

    assert (trip.trip_id, trip.start_date, trip.start_time) == ("T-77", "20270112", "09:00:00")


async def test_imported_route_keeps_the_agencys_ids(fetch_feed, factory, running_trip):
    route = running_trip.route_version.route
    await factory.update_row(route, gtfs_route_id="1009", gtfs_direction_id=1)

    trip = (await fetch_feed()).entity[0].vehicle.trip

    assert (trip.route_id, trip.direction_id) == ("1009", 1)


@pytest.mark.parametrize(
    ("load", "expected_percentage", "expected_status"),
    [
        (0, 0, "EMPTY"),
        (1, 2, "MANY_SEATS_AVAILABLE"),
        (36, 60, "STANDING_ROOM_ONLY"),
        (66, 110, "FULL"),
    ],
)
async def test_occupancy_follows_the_load(
    fetch_feed, driver_client, running_trip, load, expected_percentage, expected_status
):
    await post_count(driver_client, running_trip, boarded=load)

    vehicle = (await fetch_feed()).entity[0].vehicle

    status = VehiclePosition.OccupancyStatus.Name(vehicle.occupancy_status)
    assert (vehicle.occupancy_percentage, status) == (expected_percentage, expected_status)


async def test_feed_does_not_identify_the_driver(fetch_feed, driver, running_trip):
    feed_text = str(await fetch_feed())

    identifiers = (driver.name, driver.staff_id, str(driver.id), str(running_trip.shift_id))
    assert [value for value in identifiers if value in feed_text] == []


async def test_feed_omits_a_stale_position(fetch_feed, clock):
    clock.shift(timedelta(minutes=5, seconds=1))

    assert len((await fetch_feed()).entity) == 0


async def test_feed_omits_a_bus_between_trips(fetch_feed, factory, running_trip):
    await factory.update_row(running_trip, status=TripStatus.COMPLETED)

    assert len((await fetch_feed()).entity) == 0
