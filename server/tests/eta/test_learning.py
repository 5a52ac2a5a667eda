import asyncio
from datetime import timedelta

import pytest

from tests.support.factories import STOP_INTERVAL_SEC
from tests.support.tracking import send_location
from wardiya.core.clock import get_now
from wardiya.eta.jobs import learn_travel_times
from wardiya.eta.models import SEGMENT_MODEL_ADAPTER, SegmentStatistics


@pytest.fixture
def record_earlier_trip(factory):
    async def record(route_version, arrival_offsets_sec):
        planned_start = get_now() - timedelta(seconds=arrival_offsets_sec[-1])
        trip = await factory.create_running_trip(
            route_version=route_version, planned_start=planned_start
        )
        for event, offset_sec in zip(trip.stop_events, arrival_offsets_sec, strict=True):
            if offset_sec is not None:
                arrived_at = planned_start + timedelta(seconds=offset_sec)
                await factory.update_row(event, arrived_at=arrived_at)

    return record


@pytest.fixture
def fetch_prediction(context, clients, driver):
    async def fetch(trip):
        await learn_travel_times(context)
        socket = await clients.connect_socket(driver)
        await send_location(socket, trip, 0)
        return (await socket.wait_for_event("trip:updated"))["prediction"]

    return fetch


async def test_slow_bus_ahead_marks_its_segment_slow(
    running_trip, record_earlier_trip, fetch_prediction
):
    for _ in range(2):
        await record_earlier_trip(running_trip.route_version, [0, STOP_INTERVAL_SEC, 900])

    prediction = await fetch_prediction(running_trip)

    assert [stop["isSlow"] for stop in prediction["stops"]] == [False, True]
    assert prediction["trafficDelaySec"] > 60


async def test_new_route_version_keeps_what_is_known_of_its_unchanged_segments(
    running_trip, factory, record_earlier_trip, fetch_prediction
):
    shorter_version = await factory.create_route_version(stop_count=2)
    await record_earlier_trip(shorter_version, [0, 600])

    prediction = await fetch_prediction(running_trip)

    first_delay_sec, second_delay_sec = (stop["delaySec"] for stop in prediction["stops"])
    assert first_delay_sec == second_delay_sec > 100


async def test_skipped_stop_gives_no_observation(
    running_trip, record_earlier_trip, fetch_prediction
):
    await record_earlier_trip(running_trip.route_version, [0, None, 900])

    assert (await fetch_prediction(running_trip))["trafficDelaySec"] is None


async def test_concurrent_and_repeated_runs_learn_each_arrival_once(
    context, factory, record_earlier_trip
):
    await record_earlier_trip(await factory.create_route_version(stop_count=2), [0, 400])

    await asyncio.gather(*(learn_travel_times(context) for _ in range(4)))
    await learn_travel_times(context)

    (row,) = await factory.fetch_rows(SegmentStatistics)
    assert SEGMENT_MODEL_ADAPTER.validate_json(row.model_json).all_day.count == 1
