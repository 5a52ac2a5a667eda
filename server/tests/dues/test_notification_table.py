"""Who is told of each event: one parametrized case per cell of the table in docs/dues.md."""

from datetime import timedelta

import pytest

from tests.support.dues import (
    create_due,
    fetch_notifications,
    post_due,
    post_settlement,
    post_void,
    run_email_job,
    run_reminder_job,
)
from tests.support.factories import build_queued_payload
from wardiya.shifts.models import ShiftStatus

ROLES = ["recorder", "bus_driver", "dispatcher"]


async def fetch_kinds(client):
    return [(item["kind"], item["ageDays"]) for item in await fetch_notifications(client)]


@pytest.mark.parametrize("role", ROLES)
@pytest.mark.parametrize("change", ["record", "settle", "void"])
async def test_fare_change_updates_lists_silently(
    clients, factory, past_trip, users, user_clients, role, change
):
    fare = await create_due(factory, past_trip, timedelta(hours=1))
    socket = await clients.connect_socket(users[role])
    send_request = {
        "record": lambda: post_due(user_clients["recorder"], past_trip),
        "settle": lambda: post_settlement(user_clients["dispatcher"], fare),
        "void": lambda: post_void(user_clients["dispatcher"], fare),
    }[change]

    await send_request()

    await socket.wait_for_event("dues:updated")
    assert (socket.events["due:pending"], await fetch_kinds(user_clients[role])) == ([], [])


@pytest.mark.parametrize("role", ROLES)
async def test_passing_24_hours_notifies(
    context, clients, factory, past_trip, users, user_clients, role
):
    await create_due(factory, past_trip)
    socket = await clients.connect_socket(users[role])

    await run_reminder_job(context)

    notification = (await socket.wait_for_event("due:pending"))["notification"]
    assert notification["kind"] == "overdue"
    assert await fetch_notifications(user_clients[role]) == [notification]


@pytest.mark.parametrize(
    ("role", "expected_kinds"),
    [("recorder", []), ("bus_driver", [("shift_start", None)]), ("dispatcher", [])],
)
async def test_start_shift_reminds_only_its_driver(
    clients, factory, past_trip, bus, users, role, expected_kinds
):
    await create_due(factory, past_trip)
    trips = await factory.create_trips(driver=users["bus_driver"], vehicle=bus)
    client = await clients.create_http_client(users["bus_driver"])

    response = await client.post(f"/shifts/{trips[0].shift_id}/start", json=build_queued_payload())

    assert response.json()["status"] == ShiftStatus.ACTIVE
    assert await fetch_kinds(await clients.create_http_client(users[role])) == expected_kinds


@pytest.mark.parametrize("role", ROLES)
@pytest.mark.parametrize(("previous_level", "level"), [(1, 3), (3, 7), (7, 30)])
async def test_escalation_reaches_only_dispatchers(
    context, factory, past_trip, user_clients, role, previous_level, level
):
    age = timedelta(days=level, seconds=1)
    await create_due(factory, past_trip, age, notified_age_days=previous_level)

    await run_reminder_job(context)

    expected_kinds = [("escalation", level)] if role == "dispatcher" else []
    assert await fetch_kinds(user_clients[role]) == expected_kinds


@pytest.mark.parametrize("role", ROLES)
async def test_daily_email_goes_to_operations_and_raises_no_notification(
    context, factory, past_trip, user_clients, role
):
    await create_due(factory, past_trip)

    await run_email_job(context)

    [message] = context.mail_sender.messages
    assert [recipient.email for recipient in message.recipients] == ["operations@example.com"]
    assert await fetch_kinds(user_clients[role]) == []
