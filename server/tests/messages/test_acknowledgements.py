from datetime import datetime, timedelta

import pytest

from tests.support.factories import build_queued_payload
from tests.support.messages import fetch_receipts, post_ack, send_instruction, send_message
from wardiya.core.clock import get_now


@pytest.fixture
async def instruction(dispatcher_client, driver):
    return await send_instruction(dispatcher_client, toDriverId=str(driver.id))


async def fetch_ack_time(dispatcher_client, instruction):
    [receipt] = await fetch_receipts(dispatcher_client, instruction)
    return datetime.fromisoformat(receipt["ackAt"])


async def test_socket_acknowledgement_sets_ack_at(clients, driver, dispatcher_client, instruction):
    socket = await clients.connect_socket(driver)

    await socket.call("message:ack", build_queued_payload(messageId=instruction["id"]))

    assert await fetch_ack_time(dispatcher_client, instruction) == get_now()


async def test_queued_acknowledgement_keeps_its_recorded_time(
    clock, driver_client, dispatcher_client, instruction
):
    recorded_at = get_now() + timedelta(minutes=2)
    clock.shift(timedelta(hours=1))
    body = build_queued_payload(recorded_at)

    item = {"kind": "message.ack", "targetId": instruction["id"], "body": body}
    await driver_client.post("/sync", json={"items": [item]})

    assert await fetch_ack_time(dispatcher_client, instruction) == recorded_at


async def test_acknowledgement_never_predates_the_instruction(
    driver_client, dispatcher_client, instruction
):
    await post_ack(driver_client, instruction, get_now() - timedelta(hours=3))

    assert await fetch_ack_time(dispatcher_client, instruction) == get_now()


async def test_first_acknowledgement_wins(clock, driver_client, instruction):
    first_response = await post_ack(driver_client, instruction)
    clock.shift(timedelta(minutes=5))

    second_response = await post_ack(driver_client, instruction)

    assert second_response.json() == first_response.json()


async def test_queue_repeats_a_socket_acknowledgement_without_error(
    clients, driver, driver_client, instruction
):
    payload = build_queued_payload(messageId=instruction["id"])
    await (await clients.connect_socket(driver)).call("message:ack", payload)

    response = await driver_client.post(f"/messages/{instruction['id']}/ack", json=payload)

    assert response.status_code == 200


async def test_dispatch_is_told_of_an_acknowledgement(
    clients, dispatcher, driver, driver_client, instruction
):
    socket = await clients.connect_socket(dispatcher)

    await post_ack(driver_client, instruction)

    assert await socket.wait_for_event("receipt:updated") == {"driverId": str(driver.id)}


async def test_read_instruction_stays_pending(driver_client, instruction):
    await driver_client.post("/messages/read", json={"lastSeq": instruction["seq"]})

    pending = (await driver_client.get("/messages/pending")).json()

    assert (pending["unreadCount"], pending["unacknowledgedCount"]) == (0, 1)


async def test_acknowledged_instruction_is_no_longer_pending(driver_client, instruction):
    await post_ack(driver_client, instruction)

    assert (await driver_client.get("/messages/pending")).json()["messages"] == []


async def test_chat_cannot_be_acknowledged(driver_client, dispatcher_client):
    response = await post_ack(driver_client, await send_message(dispatcher_client))

    assert (response.status_code, response.json()["code"]) == (409, "not_an_instruction")
