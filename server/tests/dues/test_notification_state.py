import pytest

from tests.support.dues import (
    create_due,
    fetch_field,
    fetch_history,
    fetch_items,
    fetch_notifications,
    mark_read,
    post_reversal,
    post_settlement,
    post_void,
    run_reminder_job,
)


@pytest.fixture
async def fares(context, factory, past_trip, dispatcher):
    """Two dues of AED 5 in one digest."""
    fares = [await create_due(factory, past_trip) for _ in range(2)]
    await run_reminder_job(context)
    return fares


async def test_read_notification_leaves_the_unread_list(fares, driver_client):
    [notification] = await fetch_notifications(driver_client)

    await mark_read(driver_client, notification)

    assert await fetch_items(driver_client, "/notifications", isUnread=True) == []


async def test_queued_read_mark_empties_the_unread_list(fares, driver_client):
    [notification] = await fetch_notifications(driver_client)
    revision = {"id": notification["id"], "revision": notification["revision"]}

    item = {"kind": "notification.read", "body": {"localId": "read", "notifications": [revision]}}
    await driver_client.post("/sync", json={"items": [item]})

    assert await fetch_items(driver_client, "/notifications", isUnread=True) == []


async def test_reading_an_earlier_revision_leaves_the_digest_unread(
    context, factory, past_trip, fares, driver_client
):
    [first_revision] = await fetch_notifications(driver_client)
    await create_due(factory, past_trip)
    await run_reminder_job(context)

    await mark_read(driver_client, first_revision)

    assert await fetch_field(driver_client, "/notifications", "readAt") == [None]


async def test_user_cannot_mark_another_users_notification(
    fares, driver_client, other_driver_client
):
    [notification] = await fetch_notifications(driver_client)

    await mark_read(other_driver_client, notification)

    assert await fetch_field(driver_client, "/notifications", "readAt") == [None]


@pytest.mark.parametrize("post_change", [post_settlement, post_void])
async def test_resolving_one_fare_lowers_the_totals_without_a_new_revision(
    fares, driver_client, dispatcher_client, post_change
):
    await post_change(dispatcher_client, fares[0])

    [item] = await fetch_notifications(driver_client)
    assert (item["fareCount"], item["totalAmount"], item["revision"]) == (1, "5.00", 1)


async def test_second_void_of_a_fare_changes_no_total(fares, driver_client, dispatcher_client):
    await post_void(dispatcher_client, fares[0])

    await post_void(dispatcher_client, fares[0])

    assert await fetch_field(driver_client, "/notifications", "totalAmount") == ["5.00"]


async def test_settling_every_fare_withdraws_the_notification(
    clients, fares, driver, driver_client, dispatcher_client
):
    socket = await clients.connect_socket(driver)

    await post_settlement(dispatcher_client, *fares)

    event = await socket.wait_for_event("notification:updated")
    assert event["notification"]["withdrawnAt"] is not None
    assert await fetch_notifications(driver_client) == []


async def test_undo_repeats_no_reminder(context, fares, driver_client, dispatcher_client):
    settlement = (await post_settlement(dispatcher_client, *fares)).json()
    await post_reversal(dispatcher_client, settlement["id"])

    await run_reminder_job(context)

    assert await fetch_notifications(driver_client) == []


async def test_undo_restores_the_totals_of_a_standing_notification(
    fares, driver_client, dispatcher_client
):
    settlement = (await post_settlement(dispatcher_client, fares[0])).json()

    await post_reversal(dispatcher_client, settlement["id"])

    [item] = await fetch_notifications(driver_client)
    assert (item["totalAmount"], item["revision"]) == ("10.00", 1)


async def test_notification_filter_returns_its_dues(factory, past_trip, fares, driver_client):
    await create_due(factory, past_trip)
    [notification] = await fetch_notifications(driver_client)

    fare_ids = await fetch_field(driver_client, "/dues", "id", notificationId=notification["id"])

    assert set(fare_ids) == {str(fare.id) for fare in fares}


async def test_history_shows_who_was_notified_and_who_saw_it(
    fares, driver, dispatcher, driver_client, dispatcher_client
):
    await mark_read(driver_client, (await fetch_notifications(driver_client))[0])

    history = await fetch_history(dispatcher_client)

    assert {
        (event["kind"], recipient["name"], recipient["readAt"])
        for event in history
        for recipient in event["recipients"]
    } == {
        ("driver_notified", driver.name, "2027-01-12T05:00:00Z"),
        ("dispatch_notified", dispatcher.name, None),
    }
