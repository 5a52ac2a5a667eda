import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.messages import (
    fetch_items,
    fetch_receipts,
    post_ack,
    post_message,
    send_instruction,
    send_message,
)
from wardiya.core.clock import get_now
from wardiya.messages.models import Message


async def fetch_recipient_ids(client, **address):
    message = await send_message(client, **address)
    return {receipt["driverId"] for receipt in await fetch_receipts(client, message)}


async def test_all_drivers_means_the_active_ones(dispatcher_client, driver, factory):
    await factory.create_user(active=False)

    assert await fetch_recipient_ids(dispatcher_client) == {str(driver.id)}


async def test_route_reaches_only_its_drivers(dispatcher_client, driver, running_trip, factory):
    await factory.create_running_trip()

    recipient_ids = await fetch_recipient_ids(
        dispatcher_client, toRouteId=str(running_trip.route_id)
    )

    assert recipient_ids == {str(driver.id)}


@pytest.mark.parametrize("addressed_index", [0, 1])
async def test_route_includes_its_return_route(dispatcher_client, factory, addressed_index):
    outbound = await factory.create_route_version()
    versions = [outbound, await factory.create_route_version(return_route_id=outbound.route_id)]
    trips = [await factory.create_running_trip(route_version=version) for version in versions]

    recipient_ids = await fetch_recipient_ids(
        dispatcher_client, toRouteId=str(versions[addressed_index].route_id)
    )

    assert recipient_ids == {str(trip.shift.driver_id) for trip in trips}


@pytest.mark.parametrize(("hours_ahead", "expected_count"), [(23, 1), (25, 0)])
async def test_route_counts_a_shift_that_starts_within_a_day(
    dispatcher_client, factory, hours_ahead, expected_count
):
    trips = await factory.create_trips(planned_start=get_now() + timedelta(hours=hours_ahead))

    response = await dispatcher_client.get(
        "/broadcasts/audience", params={"toRouteId": str(trips[0].route_id)}
    )

    assert response.json() == {"recipientCount": expected_count}


async def test_route_excludes_a_driver_who_is_active_on_another_route(
    dispatcher_client, driver, running_trip, factory
):
    trips = await factory.create_trips(driver, planned_start=get_now() + timedelta(hours=5))

    response = await post_message(dispatcher_client, toRouteId=str(trips[0].route_id))

    assert (response.status_code, response.json()["code"]) == (409, "empty_audience")


async def test_empty_audience_stores_nothing(dispatcher_client, factory):
    await post_message(dispatcher_client)

    assert await factory.fetch_rows(Message) == []


async def test_two_addressees_get_a_field_error(dispatcher_client, driver, running_trip):
    response = await post_message(
        dispatcher_client, toDriverId=str(driver.id), toRouteId=str(running_trip.route_id)
    )

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "toRouteId")


@pytest.mark.parametrize("field", ["toDriverId", "toRouteId"])
async def test_unknown_addressee_gets_404(dispatcher_client, field):
    response = await post_message(dispatcher_client, **{field: str(uuid4())})

    assert response.status_code == 404


async def test_parallel_repeats_send_one_message(dispatcher_client, driver_client):
    await asyncio.gather(*(send_message(dispatcher_client, localId="same") for _ in range(5)))

    assert len(await fetch_items(driver_client, "/messages")) == 1


async def test_broadcast_reaches_a_connected_driver(dispatcher_client, driver, clients):
    socket = await clients.connect_socket(driver)

    message = await send_instruction(dispatcher_client, body="Fog ahead")

    event = await socket.wait_for_event("message:new")
    assert (event["id"], event["body"]) == (message["id"], "Fog ahead")


async def test_broadcast_counts_acknowledgements(
    dispatcher_client, driver_client, other_driver_client
):
    await post_ack(driver_client, await send_instruction(dispatcher_client))

    [broadcast] = await fetch_items(dispatcher_client, "/broadcasts")

    assert (broadcast["ackCount"], broadcast["recipientCount"]) == (1, 2)


async def test_receipts_name_who_has_not_acknowledged(
    dispatcher_client, driver, other_driver_client
):
    message = await send_instruction(dispatcher_client)
    await post_ack(other_driver_client, message)

    receipts = await fetch_receipts(dispatcher_client, message, isConfirmed=False)

    assert [receipt["driver"]["name"] for receipt in receipts] == [driver.name]


async def test_chat_with_one_driver_is_not_listed_as_a_broadcast(dispatcher_client, driver):
    await send_message(dispatcher_client, toDriverId=str(driver.id))

    assert await fetch_items(dispatcher_client, "/broadcasts") == []


async def test_instruction_to_one_driver_names_that_driver(dispatcher_client, driver):
    message = await send_instruction(dispatcher_client, toDriverId=str(driver.id))

    response = await dispatcher_client.get(f"/broadcasts/{message['id']}")

    assert response.json()["toDriver"]["name"] == driver.name
