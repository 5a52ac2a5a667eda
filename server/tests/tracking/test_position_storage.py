import asyncio
from contextlib import contextmanager
from datetime import timedelta

import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from tests.support.clients import wait_until
from tests.support.tracking import build_location_payload, build_position
from wardiya.core.clock import get_now
from wardiya.core.errors import ConflictError, UnavailableError
from wardiya.shifts.models import ShiftStatus
from wardiya.tracking.jobs import delete_expired_positions
from wardiya.tracking.models import LatestPosition, Position
from wardiya.tracking.position_buffer import BufferedPosition, PositionBuffer
from wardiya.tracking.schemas import LocationUpdateEvent
from wardiya.tracking.tracker import TRIP_MAX_AGE, Tracker


@pytest.fixture
def record_position(tracker, principal, running_trip):
    async def record(distance_m=0, worker=tracker, **fields):
        payload = build_location_payload(running_trip, distance_m, **fields)
        return await worker.record_position(principal, LocationUpdateEvent.model_validate(payload))

    return record


@pytest.fixture
def fetch_distances(factory, running_trip):
    async def fetch(model):
        rows = await factory.fetch_rows(model, model.shift_id == running_trip.shift_id)
        return sorted(row.route_distance_m for row in rows)

    return fetch


@contextmanager
def fail_statements(context):
    def raise_error(*_):
        raise OperationalError("", {}, ConnectionRefusedError())

    engine = context.database.engine.sync_engine
    event.listen(engine, "before_cursor_execute", raise_error)
    try:
        yield
    finally:
        event.remove(engine, "before_cursor_execute", raise_error)


async def test_history_holds_every_position_of_a_batch(record_position, tracker, fetch_distances):
    await record_position(100, age_sec=10)
    await record_position(200)

    await tracker.store_positions()

    assert await fetch_distances(Position) == [100, 200]
    assert await fetch_distances(LatestPosition) == [200]


async def test_stored_delay_follows_the_estimate(
    record_position, tracker, factory, running_trip, clock
):
    clock.shift(timedelta(minutes=10))
    reply = await record_position(500)

    await tracker.store_positions()

    assert (await factory.reload_row(running_trip)).delay_sec == reply.delay_sec > 300


async def test_older_position_is_ignored(record_position):
    await record_position(200)

    assert await record_position(100, age_sec=10) is None


async def test_older_position_on_another_worker_does_not_move_the_bus(
    record_position, tracker, context, fetch_distances
):
    other_tracker = Tracker(context)
    await record_position(200)
    await tracker.store_positions()
    await record_position(100, worker=other_tracker, age_sec=10)

    await other_tracker.store_positions()

    assert await fetch_distances(LatestPosition) == [200]


async def test_future_position_does_not_block_later_ones(record_position, clock):
    await record_position(100, age_sec=-3 * 3600)
    clock.shift(timedelta(seconds=10))

    assert await record_position(200) is not None


async def test_dispatchers_get_only_the_newest_position_of_a_bus(
    record_position, tracker, clients, dispatcher, running_trip
):
    socket = await clients.connect_socket(dispatcher)
    await record_position(100, age_sec=10)
    await record_position(200)

    await tracker.publish_positions()

    def list_distances():
        return [
            position["routeDistanceM"]
            for update in socket.events["board:updated"]
            for position in update["positions"]
            if position["tripId"] == str(running_trip.id)
        ]

    await wait_until(list_distances)
    assert list_distances() == [200]


async def test_shutdown_stores_buffered_positions(record_position, tracker, fetch_distances):
    async with tracker.run_background_tasks():
        await record_position(100)

    assert await fetch_distances(Position) == [100]


async def test_cached_trip_is_predicted_while_the_database_is_down(record_position, context, clock):
    await record_position(100)
    clock.shift(2 * TRIP_MAX_AGE)

    with fail_statements(context):
        reply = await record_position(200)

    assert len(reply.prediction.stops) == 2


async def test_uncached_trip_is_unavailable_while_the_database_is_down(record_position, context):
    with fail_statements(context), pytest.raises(UnavailableError):
        await record_position(100)


async def test_positions_are_stored_after_a_database_outage(
    record_position, tracker, context, fetch_distances
):
    await record_position(100)
    with fail_statements(context):
        await tracker.store_positions()

    await tracker.store_positions()

    assert await fetch_distances(Position) == [100]


async def test_full_buffer_drops_its_oldest_positions(context, running_trip, fetch_distances):
    buffer = PositionBuffer(context.database, max_count=2)
    for index in range(3):
        payload = build_location_payload(running_trip, index, age_sec=10 - index)
        fields = dict.fromkeys(("heading", "speedMps", "accuracyM", "delaySec"))
        buffer.add_position(BufferedPosition(shiftId=running_trip.shift_id, **payload, **fields))

    await buffer.flush_positions()

    assert await fetch_distances(Position) == [1, 2]


async def test_position_after_the_shift_ended_is_not_stored(
    record_position, tracker, factory, running_trip, fetch_distances
):
    await record_position(100, age_sec=20)
    ended_at = get_now() - timedelta(seconds=10)
    await factory.update_row(running_trip.shift, status=ShiftStatus.COMPLETED, actual_end=ended_at)
    await record_position(200)

    await tracker.store_positions()

    assert await fetch_distances(Position) == [100]


async def test_stale_cache_entry_is_reloaded_in_the_background(
    record_position, tracker, factory, running_trip, clock
):
    await record_position(100)
    await factory.update_row(running_trip.shift, status=ShiftStatus.COMPLETED)
    clock.shift(2 * TRIP_MAX_AGE)

    async def record_until_refused():
        async with asyncio.timeout(10):
            while await record_position(200):
                await tracker.store_positions()

    with pytest.raises(ConflictError):
        await record_until_refused()


async def test_expiry_job_deletes_positions_older_than_30_days(
    context, factory, running_trip, fetch_distances
):
    for age_days in (29, 31):
        recorded_at = get_now() - timedelta(days=age_days)
        await factory.insert_row(
            build_position(
                running_trip, Position, recorded_at=recorded_at, route_distance_m=age_days
            )
        )

    await delete_expired_positions(context)

    assert await fetch_distances(Position) == [29]
