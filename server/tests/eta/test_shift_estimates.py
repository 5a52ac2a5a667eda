from datetime import datetime, timedelta

import pytest

from tests.support.tracking import build_position
from wardiya.core.clock import get_now


async def fetch_estimates(client, trip):
    return (await client.get(f"/shifts/{trip.shift_id}/estimates")).json()


def get_start(estimate):
    return datetime.fromisoformat(estimate["estimatedStart"])


async def test_trips_of_a_future_shift_start_as_planned(driver_client, factory, driver):
    trips = await factory.create_trips(driver=driver, planned_start=get_now() + timedelta(hours=2))

    estimates = await fetch_estimates(driver_client, trips[0])

    assert [get_start(item) for item in estimates["trips"]] == [t.planned_start for t in trips]


async def test_layover_absorbs_a_small_delay(driver_client, factory, running_trip, clock):
    clock.shift(timedelta(minutes=8))
    await factory.insert_row(build_position(running_trip, route_distance_m=100))

    estimates = await fetch_estimates(driver_client, running_trip)

    assert get_start(estimates["trips"][1]) == running_trip.planned_start + timedelta(minutes=30)


async def test_large_delay_moves_the_next_trip(driver_client, factory, running_trip, clock):
    clock.shift(timedelta(minutes=28))
    await factory.insert_row(build_position(running_trip, route_distance_m=100))

    current_trip, next_trip = (await fetch_estimates(driver_client, running_trip))["trips"]

    assert next_trip["estimatedStart"] == current_trip["estimatedEnd"]
    assert get_start(next_trip) > get_now() + timedelta(minutes=8)


async def test_manual_arrival_gives_an_estimate_without_positions(
    driver_client, factory, running_trip, clock
):
    clock.shift(timedelta(minutes=15))
    await factory.update_row(running_trip.stop_events[1], arrived_at=get_now())

    (stop,) = (await fetch_estimates(driver_client, running_trip))["prediction"]["stops"]

    assert stop["delaySec"] == pytest.approx(600, abs=30)


async def test_another_driver_is_denied(other_driver_client, running_trip):
    response = await other_driver_client.get(f"/shifts/{running_trip.shift_id}/estimates")

    assert response.status_code == 403
