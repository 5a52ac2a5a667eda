from datetime import datetime, timedelta

import pytest

from tests.support.messages import fetch_items, post_message, send_instruction, send_message
from wardiya.core.clock import get_now
from wardiya.messages import threads


async def test_offline_driver_gets_every_message_once_in_order(
    dispatcher_client, driver, driver_client, running_trip
):
    addresses = [{}, {"toDriverId": str(driver.id)}, {"toRouteId": str(running_trip.route_id)}]
    expected_ids = [
        (await send_message(dispatcher_client, **address))["id"] for address in addresses * 2
    ]

    first_page = (await driver_client.get("/messages", params={"limit": 4})).json()
    older_items = await fetch_items(driver_client, "/messages", cursor=first_page["nextCursor"])

    assert [item["id"] for item in reversed(first_page["items"] + older_items)] == expected_ids


async def test_offline_message_keeps_its_recorded_time(driver_client):
    recorded_at = get_now() - timedelta(hours=2)

    message = await send_message(driver_client, recorded_at)

    assert datetime.fromisoformat(message["sentAt"]) == recorded_at


async def test_offline_message_is_ordered_by_arrival(driver_client, dispatcher_client):
    await send_message(dispatcher_client, body="first")
    await send_message(driver_client, get_now() - timedelta(hours=2), body="second")

    items = await fetch_items(driver_client, "/messages")

    assert [item["body"] for item in items] == ["second", "first"]


@pytest.mark.parametrize("body", ["", "   ", "x" * 1001, "a\x00b"])
async def test_invalid_body_gets_a_field_error(driver_client, body):
    response = await post_message(driver_client, body=body)

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "body")


async def test_message_of_a_driver_reaches_dispatch_live(clients, dispatcher, driver_client):
    socket = await clients.connect_socket(dispatcher)

    await send_message(driver_client, body="الحافلة 2140 ممتلئة")

    assert (await socket.wait_for_event("message:new"))["body"] == "الحافلة 2140 ممتلئة"


async def test_driver_sees_when_dispatch_read_a_message(driver, driver_client, dispatcher_client):
    message = await send_message(driver_client)

    body = {"driverId": str(driver.id), "lastSeq": message["seq"]}
    await dispatcher_client.post("/messages/read", json=body)

    [item] = await fetch_items(driver_client, "/messages")
    assert datetime.fromisoformat(item["readAt"]) == get_now()


async def test_driver_does_not_mark_their_own_message_as_read(driver_client, dispatcher_client):
    message = await send_message(driver_client)

    await driver_client.post("/messages/read", json={"lastSeq": message["seq"]})

    assert (await dispatcher_client.get("/messages/pending")).json()["unreadCount"] == 1


async def test_read_mark_leaves_a_later_message_unread(driver_client, dispatcher_client):
    seen_message = await send_message(dispatcher_client)
    await send_message(dispatcher_client, body="later")

    await driver_client.post("/messages/read", json={"lastSeq": seen_message["seq"]})

    pending = (await driver_client.get("/messages/pending")).json()
    assert [message["body"] for message in pending["messages"]] == ["later"]


async def test_queued_read_mark_clears_the_unread_count(driver_client, dispatcher_client):
    message = await send_message(dispatcher_client)

    item = {"kind": "message.read", "body": {"localId": "read", "lastSeq": message["seq"]}}
    await driver_client.post("/sync", json={"items": [item]})

    assert (await driver_client.get("/messages/pending")).json()["unreadCount"] == 0


async def test_newer_chat_does_not_displace_a_pending_instruction(
    driver_client, dispatcher_client, monkeypatch
):
    monkeypatch.setattr(threads, "MAX_PENDING_MESSAGE_COUNT", 2)
    await send_instruction(dispatcher_client, body="instruction")
    await send_message(dispatcher_client, body="older chat")
    await send_message(dispatcher_client, body="newer chat")

    pending = (await driver_client.get("/messages/pending")).json()

    assert [message["body"] for message in pending["messages"]] == ["instruction", "newer chat"]


async def test_threads_list_the_newest_first_with_unread_counts(
    driver_client, other_driver_client, dispatcher_client
):
    await send_message(driver_client)
    await send_message(other_driver_client, body="older")
    await send_message(driver_client, body="newer")

    items = await fetch_items(dispatcher_client, "/threads")

    summaries = [(item["lastMessage"]["body"], item["unreadCount"]) for item in items]
    assert summaries == [("newer", 2), ("older", 1)]


async def test_broadcast_starts_no_thread(driver, dispatcher_client):
    await send_message(dispatcher_client)

    assert await fetch_items(dispatcher_client, "/threads") == []


async def test_thread_without_messages_names_its_driver(driver, dispatcher_client):
    thread = (await dispatcher_client.get(f"/threads/{driver.id}")).json()

    assert (thread["driver"]["name"], thread["lastMessage"]) == (driver.name, None)
