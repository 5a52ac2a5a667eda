"""Three users around one bus: `driver` recorded its dues, and `bus_driver` drives it now."""

from datetime import timedelta

import pytest

from wardiya.core.clock import get_now
from wardiya.shifts.models import ShiftEndSource, ShiftStatus


@pytest.fixture
async def bus(factory):
    return await factory.create_vehicle(fleet_no="2140")


@pytest.fixture
async def past_trip(factory, driver, bus):
    trips = await factory.create_trips(
        driver=driver,
        vehicle=bus,
        route_version=await factory.create_route_version(code="C09"),
        trip_count=1,
        planned_start=get_now() - timedelta(days=60),
        status=ShiftStatus.COMPLETED,
        end_source=ShiftEndSource.DRIVER,
    )
    return trips[0]


@pytest.fixture
async def bus_driver(factory):
    return await factory.create_user(name="Salma Nasser")


@pytest.fixture
async def bus_driver_client(clients, factory, bus_driver, bus):
    await factory.create_running_trip(driver=bus_driver, vehicle=bus)
    return await clients.create_http_client(bus_driver)


@pytest.fixture
def users(driver, bus_driver, dispatcher):
    return {"recorder": driver, "bus_driver": bus_driver, "dispatcher": dispatcher}


@pytest.fixture
def user_clients(driver_client, bus_driver_client, dispatcher_client):
    return {
        "recorder": driver_client,
        "bus_driver": bus_driver_client,
        "dispatcher": dispatcher_client,
    }
