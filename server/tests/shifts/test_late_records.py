"""Records of a driver who was offline while a dispatcher or a job closed the shift."""

from datetime import timedelta

import pytest

from tests.support.factories import build_queued_payload
from tests.support.shifts import (
    fetch_shift,
    get_time,
    get_trip_statuses,
    parse_time,
    post_write,
    run_named_job,
)


def build_shift_items(trip):
    """A shift with one driven trip, recorded from 5 minutes before its planned start."""
    stop_id = str(trip.route_version.stops[1].id)
    writes = [
        ("shift.start", trip.shift_id, -5, {}),
        ("trip.start", trip.id, 1, {}),
        ("trip.arrival", trip.id, 6, {"stopId": stop_id}),
        ("trip.count", trip.id, 7, {"stopId": stop_id, "boarded": 4, "alighted": 0}),
        ("trip.end", trip.id, 12, {}),
        ("shift.end", trip.shift_id, 15, {}),
    ]
    return [
        {
            "kind": kind,
            "targetId": str(target_id),
            "body": build_queued_payload(trip.planned_start + timedelta(minutes=minutes), **fields),
        }
        for kind, target_id, minutes, fields in writes
    ]


async def sync_items(client, items):
    results = (await client.post("/sync", json={"items": items})).json()["results"]
    assert [result["error"] for result in results] == [None] * len(items)


def get_recorded_minutes(shift):
    trip = shift["trips"][0]
    times = [
        shift["actualStart"],
        trip["actualStart"],
        trip["stopEvents"][1]["arrivedAt"],
        *(count["recordedAt"] for count in trip["counts"]),
        trip["actualEnd"],
        shift["actualEnd"],
    ]
    start = parse_time(shift["plannedStart"])
    return [(parse_time(time) - start) / timedelta(minutes=1) for time in times]


@pytest.fixture
async def trip(factory, driver):
    """The first trip of an assigned shift that was planned from 4 to 3 hours ago."""
    trip, _ = await factory.create_trips(driver=driver, planned_start=get_time(-240))
    return trip


@pytest.fixture
async def missed_trip(context, trip):
    await run_named_job(context, "mark-missed-shifts")
    return trip


async def test_repeated_sync_stores_the_shift_once_with_its_original_times(driver_client, trip):
    items = build_shift_items(trip)

    await sync_items(driver_client, items + items)

    shift = await fetch_shift(driver_client, trip.shift_id)
    assert get_recorded_minutes(shift) == [-5, 1, 6, 7, 12, 15]


async def test_timely_start_overrides_missed(driver_client, missed_trip):
    await sync_items(driver_client, build_shift_items(missed_trip)[:2])

    shift = await fetch_shift(driver_client, missed_trip.shift_id)
    assert (shift["status"], shift["isFlagged"]) == ("active", False)
    assert get_trip_statuses(shift) == ["running", "scheduled"]


async def test_late_start_leaves_the_shift_missed_and_flags_it(driver_client, missed_trip):
    path = f"/shifts/{missed_trip.shift_id}/start"

    shift = (await post_write(driver_client, path, get_time(-179))).json()

    assert (shift["status"], shift["isFlagged"]) == ("missed", True)


@pytest.mark.parametrize("column", ["driver_id", "vehicle_id"])
@pytest.mark.parametrize("status", ["active", "completed"])
async def test_shift_stays_missed_when_another_took_its_driver_or_vehicle(
    driver_client, missed_trip, factory, column, status
):
    taken = {column: getattr(missed_trip.shift, column)}
    await factory.create_trips(planned_start=get_time(-200), status=status, **taken)

    await sync_items(driver_client, build_shift_items(missed_trip))

    shift = await fetch_shift(driver_client, missed_trip.shift_id)
    assert (shift["status"], shift["isFlagged"]) == ("missed", True)


async def test_work_on_a_cancelled_shift_is_stored_without_reopening_it(
    driver_client, dispatcher_client, trip
):
    await dispatcher_client.post(f"/shifts/{trip.shift_id}/cancel")

    await sync_items(driver_client, build_shift_items(trip))

    shift = await fetch_shift(driver_client, trip.shift_id)
    assert (shift["status"], shift["isFlagged"]) == ("cancelled", True)
    assert get_recorded_minutes(shift) == [-5, 1, 6, 7, 12, 15]


async def test_trip_of_a_cancelled_shift_never_runs(driver_client, dispatcher_client, trip):
    await dispatcher_client.post(f"/shifts/{trip.shift_id}/cancel")

    await sync_items(driver_client, build_shift_items(trip)[:3])

    assert get_trip_statuses(await fetch_shift(driver_client, trip.shift_id)) == ["cancelled"] * 2


async def test_drivers_end_times_replace_the_jobs(context, driver_client, trip):
    items = build_shift_items(trip)
    await sync_items(driver_client, items[:2])
    await run_named_job(context, "end-idle-shifts")

    await sync_items(driver_client, items[2:])

    shift = await fetch_shift(driver_client, trip.shift_id)
    assert get_recorded_minutes(shift) == [-5, 1, 6, 7, 12, 15]


async def test_drivers_shift_end_also_moves_the_end_of_the_trip_that_the_job_ended(
    context, driver_client, trip
):
    items = build_shift_items(trip)
    await sync_items(driver_client, items[:4])
    await run_named_job(context, "end-idle-shifts")

    await sync_items(driver_client, items[5:])

    shift = await fetch_shift(driver_client, trip.shift_id)
    assert get_recorded_minutes(shift)[-2:] == [15, 15]


async def test_dispatchers_end_time_is_kept(driver_client, dispatcher_client, trip):
    items = build_shift_items(trip)
    await sync_items(driver_client, items[:1])
    await post_write(dispatcher_client, f"/shifts/{trip.shift_id}/end")

    await sync_items(driver_client, items[1:])

    shift = await fetch_shift(driver_client, trip.shift_id)
    assert (shift["isFlagged"], get_recorded_minutes(shift)) == (True, [-5, 1, 6, 7, 12, 240])
