import asyncio
from datetime import timedelta

import pytest

from tests.support.clients import wait_until
from tests.support.shifts import (
    fetch_shift,
    get_time,
    get_trip_statuses,
    parse_time,
    post_arrival,
    run_named_job,
)


@pytest.mark.parametrize(("minutes", "expected_status"), [(59, "assigned"), (60, "missed")])
async def test_shift_is_missed_60_minutes_after_its_planned_start(
    context, factory, minutes, expected_status
):
    trip, _ = await factory.create_trips(planned_start=get_time(-minutes))

    await run_named_job(context, "mark-missed-shifts")

    assert (await factory.reload_row(trip.shift)).status == expected_status


async def test_started_shift_is_never_missed(context, factory):
    trip = await factory.create_running_trip(planned_start=get_time(-90))

    await run_named_job(context, "mark-missed-shifts")

    assert (await factory.reload_row(trip.shift)).status == "active"


async def test_parallel_runs_announce_a_missed_shift_once(
    context, factory, clients, driver, dispatcher_client
):
    await factory.create_trips(driver=driver, planned_start=get_time(-60))
    later_trip, _ = await factory.create_trips(driver=driver, planned_start=get_time(60))
    socket = await clients.connect_socket(driver)

    await asyncio.gather(*(run_named_job(context, "mark-missed-shifts") for _ in range(5)))

    # Events arrive in order, so the cancellation follows every event of the job.
    await dispatcher_client.post(f"/shifts/{later_trip.shift_id}/cancel")
    events = socket.events["shift:updated"]
    await wait_until(lambda: events and events[-1]["status"] == "cancelled")
    assert [event["status"] for event in events] == ["missed", "cancelled"]


@pytest.mark.parametrize(("minutes", "expected_status"), [(179, "active"), (180, "completed")])
async def test_idle_shift_ends_2_hours_after_its_planned_end(
    context, factory, minutes, expected_status
):
    trip = await factory.create_running_trip(planned_start=get_time(-minutes))

    await run_named_job(context, "end-idle-shifts")

    assert (await factory.reload_row(trip.shift)).status == expected_status


async def test_recent_fare_keeps_an_overrunning_shift_active(context, factory):
    trip = await factory.create_running_trip(planned_start=get_time(-300))
    await factory.create_fare(trip, created_at=get_time(-119))

    await run_named_job(context, "end-idle-shifts")

    assert (await factory.reload_row(trip.shift)).status == "active"


async def test_idle_shift_ends_at_its_last_record(context, running_trip, driver_client, clock):
    clock.shift(timedelta(minutes=75))
    await post_arrival(driver_client, running_trip, 1)
    clock.shift(timedelta(hours=3))

    await run_named_job(context, "end-idle-shifts")

    shift = await fetch_shift(driver_client, running_trip.shift_id)
    assert parse_time(shift["actualEnd"]) == get_time(-180)
    assert get_trip_statuses(shift) == ["completed", "cancelled"]
