from datetime import timedelta

import pytest

from tests.support.dues import (
    create_due,
    fetch_field,
    fetch_history,
    fetch_notifications,
    put_pause,
)
from tests.support.factories import build_queued_payload
from wardiya.dues.reminders import remind_on_shift_start


@pytest.fixture
async def active_shift(factory, bus, driver):
    return (await factory.create_running_trip(driver=driver, vehicle=bus)).shift


async def send_start_reminder(context, shift):
    async with context.database.begin_transaction() as session:
        await remind_on_shift_start(session, shift)


async def post_reminder(client, vehicle, **fields):
    payload = build_queued_payload(vehicleId=str(vehicle.id), **fields)
    return await client.post("/dues/reminders", json=payload)


async def test_shift_gets_one_start_reminder(
    context, factory, past_trip, active_shift, driver_client
):
    await create_due(factory, past_trip)
    await send_start_reminder(context, active_shift)

    await send_start_reminder(context, active_shift)

    assert await fetch_field(driver_client, "/notifications", "kind") == ["shift_start"]


async def test_start_reminder_ignores_dues_under_24_hours(
    context, factory, past_trip, active_shift, driver_client
):
    await create_due(factory, past_trip, timedelta(hours=23))

    await send_start_reminder(context, active_shift)

    assert await fetch_notifications(driver_client) == []


async def test_start_reminder_ignores_paused_accounts(
    context, factory, past_trip, active_shift, driver_client, dispatcher_client
):
    await create_due(factory, past_trip)
    await put_pause(dispatcher_client)

    await send_start_reminder(context, active_shift)

    assert await fetch_notifications(driver_client) == []


async def test_manual_reminder_reaches_the_driver_on_the_bus(
    clients, factory, past_trip, bus, bus_driver, bus_driver_client, dispatcher_client
):
    await create_due(factory, past_trip)
    socket = await clients.connect_socket(bus_driver)

    response = await post_reminder(dispatcher_client, bus)

    assert response.json()["driverName"] == "Salma Nasser"
    assert (await socket.wait_for_event("due:pending"))["notification"]["kind"] == "manual"


async def test_manual_reminder_falls_to_the_next_driver_of_an_idle_bus(
    factory, past_trip, bus, bus_driver, dispatcher_client
):
    await create_due(factory, past_trip)
    await factory.create_trips(driver=bus_driver, vehicle=bus)

    response = await post_reminder(dispatcher_client, bus)

    assert response.json()["driverName"] == "Salma Nasser"


async def test_manual_reminder_is_sent_once_for_a_repeated_local_id(
    factory, past_trip, bus, bus_driver_client, dispatcher_client
):
    await create_due(factory, past_trip)
    await post_reminder(dispatcher_client, bus, localId="reminder-1")

    await post_reminder(dispatcher_client, bus, localId="reminder-1")

    assert len(await fetch_notifications(bus_driver_client)) == 1


async def test_manual_reminder_can_cover_one_account(
    factory, past_trip, bus, bus_driver_client, dispatcher_client
):
    await create_due(factory, past_trip)
    await create_due(factory, past_trip, account_ref="AC-7")

    await post_reminder(dispatcher_client, bus, accountKey="AC102")

    assert await fetch_field(bus_driver_client, "/notifications", "fareCount") == [1]


async def test_manual_reminder_records_its_sender(
    factory, past_trip, bus, bus_driver_client, dispatcher, dispatcher_client
):
    await create_due(factory, past_trip)

    await post_reminder(dispatcher_client, bus)

    [event] = await fetch_history(dispatcher_client)
    assert (event["kind"], event["userName"]) == ("driver_notified", dispatcher.name)


async def test_manual_reminder_returns_409_without_a_driver(
    factory, past_trip, bus, dispatcher_client
):
    await create_due(factory, past_trip)

    response = await post_reminder(dispatcher_client, bus)

    assert (response.status_code, response.json()["code"]) == (409, "vehicle_has_no_driver")


async def test_manual_reminder_returns_409_without_dues(bus, bus_driver_client, dispatcher_client):
    response = await post_reminder(dispatcher_client, bus)

    assert (response.status_code, response.json()["code"]) == (409, "no_dues_to_remind")
