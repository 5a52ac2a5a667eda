import asyncio
from datetime import timedelta
from decimal import Decimal

import pytest

from tests.support.dues import (
    create_due,
    fetch_field,
    fetch_notifications,
    mark_read,
    post_due,
    put_pause,
    run_reminder_job,
)
from wardiya.core.clock import get_now
from wardiya.core.context import create_context
from wardiya.dues import digests, jobs
from wardiya.notifications.models import Notification


@pytest.mark.parametrize(
    ("age", "expected_count"),
    [
        (timedelta(hours=23, minutes=59, seconds=59), 0),
        (timedelta(hours=24), 0),
        (timedelta(hours=24, seconds=1), 1),
    ],
)
async def test_due_is_notified_only_once_older_than_24_hours(
    context, factory, past_trip, driver_client, age, expected_count
):
    await create_due(factory, past_trip, age)

    await run_reminder_job(context)

    assert len(await fetch_notifications(driver_client)) == expected_count


async def test_age_runs_from_the_ride_not_the_sync(context, past_trip, driver_client):
    await post_due(driver_client, past_trip, recorded_at=get_now() - timedelta(hours=25))

    await run_reminder_job(context)

    assert len(await fetch_notifications(driver_client)) == 1


async def test_notification_has_count_total_and_bus_but_no_account(
    context, factory, past_trip, driver_client
):
    await create_due(factory, past_trip, account_ref="SECRET")
    await create_due(factory, past_trip, amount=Decimal("7.50"))

    await run_reminder_job(context)

    [item] = await fetch_notifications(driver_client)
    assert (item["fareCount"], item["totalAmount"], item["fleetNo"]) == (2, "12.50", "2140")
    assert "SECRET" not in str(item)


async def test_100_runs_on_two_workers_notify_each_recipient_once(
    context, factory, past_trip, user_clients
):
    await create_due(factory, past_trip)
    second_worker = create_context(context.settings)

    await asyncio.gather(*(run_reminder_job(worker) for worker in [context, second_worker] * 50))

    await second_worker.database.engine.dispose()
    notifications = await factory.fetch_rows(Notification)
    assert [(item.revision, item.fare_count) for item in notifications] == [(1, 1)] * 3


async def test_recorder_who_also_drives_the_bus_is_told_once(
    context, factory, running_trip, driver_client
):
    await create_due(factory, running_trip)

    await run_reminder_job(context)

    assert await fetch_field(driver_client, "/notifications", "fareCount") == [1]


async def test_driver_whose_shift_on_the_bus_has_not_started_is_not_told(
    context, clients, factory, past_trip, bus, bus_driver
):
    await factory.create_trips(driver=bus_driver, vehicle=bus)
    await create_due(factory, past_trip)

    await run_reminder_job(context)

    assert await fetch_notifications(await clients.create_http_client(bus_driver)) == []


async def test_deactivated_users_are_not_told(context, factory, past_trip, driver, dispatcher):
    await create_due(factory, past_trip)
    await factory.update_row(driver, active=False)
    await factory.update_row(dispatcher, active=False)

    await run_reminder_job(context)

    assert await factory.fetch_rows(Notification) == []


async def test_newly_overdue_fare_joins_the_unread_digest(
    context, factory, past_trip, driver_client
):
    await create_due(factory, past_trip)
    await run_reminder_job(context)
    await create_due(factory, past_trip)

    await run_reminder_job(context)

    [item] = await fetch_notifications(driver_client)
    assert (item["revision"], item["fareCount"], item["totalAmount"]) == (2, 2, "10.00")


async def test_newly_overdue_fare_starts_a_new_digest_after_a_read(
    context, factory, past_trip, driver_client
):
    await create_due(factory, past_trip)
    await run_reminder_job(context)
    await mark_read(driver_client, (await fetch_notifications(driver_client))[0])
    await create_due(factory, past_trip)

    await run_reminder_job(context)

    assert await fetch_field(driver_client, "/notifications", "fareCount") == [1, 1]


async def test_backlog_of_several_batches_is_notified_in_one_run(
    context, factory, past_trip, driver_client, monkeypatch
):
    monkeypatch.setattr(digests, "BATCH_SIZE", 2)
    monkeypatch.setattr(jobs, "BATCH_SIZE", 2)
    for _ in range(5):
        await create_due(factory, past_trip)

    await run_reminder_job(context)

    assert await fetch_field(driver_client, "/notifications", "fareCount") == [5]


@pytest.mark.parametrize(("role", "expected_level"), [("recorder", 1), ("dispatcher", 7)])
async def test_only_the_highest_level_is_sent_after_downtime(
    context, factory, past_trip, user_clients, role, expected_level
):
    await create_due(factory, past_trip, timedelta(days=8))

    await run_reminder_job(context)

    assert await fetch_field(user_clients[role], "/notifications", "ageDays") == [expected_level]


async def test_next_run_emits_what_a_dead_run_had_stored(
    context, clients, factory, past_trip, driver, monkeypatch
):
    async def fail_to_emit(*_):
        raise ConnectionError

    await create_due(factory, past_trip)
    socket = await clients.connect_socket(driver)
    with monkeypatch.context() as patch:
        patch.setattr(context.realtime, "emit_event", fail_to_emit)
        with pytest.raises(ConnectionError):
            await run_reminder_job(context)
    [stored] = await factory.fetch_rows(Notification)

    await run_reminder_job(context)

    notification = (await socket.wait_for_event("due:pending"))["notification"]
    assert (notification["id"], notification["revision"]) == (str(stored.id), 1)


async def test_emitted_revision_is_not_emitted_again(context, clients, factory, past_trip, driver):
    await create_due(factory, past_trip)
    socket = await clients.connect_socket(driver)
    await run_reminder_job(context)

    await run_reminder_job(context)

    driver_client = await clients.create_http_client(driver)
    await mark_read(driver_client, (await fetch_notifications(driver_client))[0])
    await socket.wait_for_event("notification:updated")
    assert len(socket.events["due:pending"]) == 1


async def test_paused_account_still_gets_its_24_hour_notification(
    context, factory, past_trip, dispatcher_client
):
    await create_due(factory, past_trip, timedelta(days=4))
    await put_pause(dispatcher_client)

    await run_reminder_job(context)

    assert await fetch_field(dispatcher_client, "/notifications", "ageDays") == [1]


@pytest.mark.parametrize(
    ("elapsed", "expected_levels"),
    [(timedelta(hours=14, minutes=59), []), (timedelta(hours=15), [3])],
)
async def test_escalation_waits_for_the_last_day_of_a_pause_to_end(
    context, clock, factory, past_trip, dispatcher_client, elapsed, expected_levels
):
    await create_due(factory, past_trip, timedelta(days=4), notified_age_days=1)
    await put_pause(dispatcher_client, "2027-01-12")
    clock.shift(elapsed)

    await run_reminder_job(context)

    assert await fetch_field(dispatcher_client, "/notifications", "ageDays") == expected_levels


@pytest.mark.parametrize(("elapsed_minutes", "expected_is_stale"), [(4, False), (6, True)])
async def test_summary_reports_a_stale_job(
    context, clock, dispatcher_client, elapsed_minutes, expected_is_stale
):
    await run_reminder_job(context)
    clock.shift(timedelta(minutes=elapsed_minutes))

    summary = (await dispatcher_client.get("/dues/summary")).json()

    assert summary["remindersCheckedAt"] == "2027-01-12T05:00:00Z"
    assert summary["isReminderJobStale"] is expected_is_stale
