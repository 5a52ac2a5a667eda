import pytest

from tests.support.factories import build_queued_payload
from tests.support.messages import (
    fetch_items,
    fetch_receipts,
    post_ack,
    post_message,
    send_instruction,
    send_message,
)
from wardiya.messages.models import Message


@pytest.fixture
async def other_driver(factory):
    return await factory.create_user()


@pytest.fixture
async def foreign_instruction(dispatcher_client, other_driver):
    return await send_instruction(dispatcher_client, toDriverId=str(other_driver.id))


async def test_thread_omits_the_messages_of_another_driver(driver_client, foreign_instruction):
    assert await fetch_items(driver_client, "/messages") == []


async def test_pending_messages_omit_those_of_another_driver(driver_client, foreign_instruction):
    assert (await driver_client.get("/messages/pending")).json()["messages"] == []


@pytest.mark.parametrize(
    "path",
    [
        "/messages?driverId={toDriverId}",
        "/messages/{id}/receipts",
        "/threads",
        "/threads/{toDriverId}",
        "/broadcasts",
        "/broadcasts/{id}",
        "/broadcasts/audience",
    ],
)
async def test_driver_cannot_read_the_views_of_dispatch(driver_client, foreign_instruction, path):
    response = await driver_client.get(path.format(**foreign_instruction))

    assert response.status_code == 403


async def test_driver_cannot_mark_another_thread_as_read(driver_client, foreign_instruction):
    body = {"driverId": foreign_instruction["toDriverId"], "lastSeq": foreign_instruction["seq"]}

    assert (await driver_client.post("/messages/read", json=body)).status_code == 403


async def test_driver_cannot_acknowledge_for_another_over_http(driver_client, foreign_instruction):
    assert (await post_ack(driver_client, foreign_instruction)).status_code == 403


async def test_driver_cannot_acknowledge_for_another_over_the_socket(
    clients, driver, dispatcher_client, foreign_instruction
):
    socket = await clients.connect_socket(driver)

    payload = build_queued_payload(messageId=foreign_instruction["id"])
    answer = await socket.call("message:ack", payload)

    [receipt] = await fetch_receipts(dispatcher_client, foreign_instruction)
    assert (answer["error"]["code"], receipt["ackAt"]) == ("access_denied", None)


async def test_socket_carries_no_message_of_another_driver(
    clients, driver, dispatcher_client, other_driver_client, factory
):
    socket = await clients.connect_socket(driver)
    other_trip = await factory.create_running_trip()
    await send_message(other_driver_client)
    await send_message(dispatcher_client, toDriverId=str(other_trip.shift.driver_id))
    await send_message(dispatcher_client, toRouteId=str(other_trip.route_id))

    # A socket keeps order, so an earlier event would arrive before this one.
    own_message = await send_message(dispatcher_client, toDriverId=str(driver.id))

    await socket.wait_for_event("message:new")
    assert [event["id"] for event in socket.events["message:new"]] == [own_message["id"]]


@pytest.mark.parametrize("field", ["kind", "toDriverId", "toRouteId"])
async def test_driver_cannot_broadcast_over_http(driver_client, other_driver, running_trip, field):
    values = {
        "kind": "instruction",
        "toDriverId": str(other_driver.id),
        "toRouteId": str(running_trip.route_id),
    }

    response = await post_message(driver_client, **{field: values[field]})

    assert response.status_code == 403


async def test_driver_cannot_broadcast_through_sync(driver_client, running_trip):
    body = build_queued_payload(body="Stop", toRouteId=str(running_trip.route_id))

    response = await driver_client.post(
        "/sync", json={"items": [{"kind": "message.send", "body": body}]}
    )

    assert response.json()["results"][0]["status"] == 403


async def test_driver_cannot_broadcast_over_the_socket(clients, driver, other_driver, factory):
    socket = await clients.connect_socket(driver)

    await socket.emit("message:new", build_queued_payload(kind="instruction", body="Stop"))
    # The answer to a later event shows that the server has processed the first.
    await socket.call("message:ack", {})

    assert await factory.fetch_rows(Message) == []


async def test_unaddressed_message_of_a_driver_reaches_no_other_driver(
    driver_client, other_driver_client
):
    await send_message(driver_client)

    assert await fetch_items(other_driver_client, "/messages") == []
