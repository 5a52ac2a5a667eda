from datetime import timedelta

import pytest

from tests.support.factories import build_queued_payload
from wardiya.core.clock import get_now
from wardiya.fares.models import FareStatus
from wardiya.shifts.models import ShiftStatus


async def post_void(client, **fields):
    return await client.post("/fare-voids", json=build_queued_payload(reason="Mistake", **fields))


@pytest.fixture
async def fare_of_ended_shift(factory, running_trip, clock):
    fare = await factory.create_fare(running_trip)
    await factory.update_row(
        running_trip.shift,
        status=ShiftStatus.COMPLETED,
        driver_ended_at=get_now() + timedelta(minutes=10),
    )
    clock.shift(timedelta(minutes=20))
    return fare


async def test_voided_fare_stays_listed_with_its_reason(driver_client, factory, running_trip):
    fare = await factory.create_fare(running_trip)

    await post_void(driver_client, fareLocalId=fare.local_id)

    response = await driver_client.get(f"/trips/{running_trip.id}/fares")
    assert [item["voidReason"] for item in response.json()["items"]] == ["Mistake"]


async def test_void_applies_to_a_fare_that_syncs_later(driver_client, running_trip):
    payload = build_queued_payload(tripId=str(running_trip.id), method="cash", amount="3")
    await post_void(driver_client, fareLocalId=payload["localId"])

    response = await driver_client.post("/fares", json=payload)

    assert response.json()["voidedAt"] is not None


async def test_settled_fare_cannot_be_voided(dispatcher_client, factory, running_trip):
    fare = await factory.create_fare(running_trip, "AC-1", status=FareStatus.SETTLED)

    response = await post_void(dispatcher_client, fareId=str(fare.id))

    assert (response.status_code, response.json()["code"]) == (409, "fare_settled")


async def test_driver_cannot_void_after_ending_the_shift(driver_client, fare_of_ended_shift):
    response = await post_void(driver_client, fareId=str(fare_of_ended_shift.id))

    assert (response.status_code, response.json()["code"]) == (409, "shift_ended")


async def test_void_recorded_before_the_shift_ended_is_accepted(driver_client, fare_of_ended_shift):
    fare = fare_of_ended_shift

    response = await post_void(driver_client, fareId=str(fare.id), recorded_at=fare.created_at)

    assert response.status_code == 201


async def test_dispatcher_can_void_after_the_shift_ended(dispatcher_client, fare_of_ended_shift):
    response = await post_void(dispatcher_client, fareId=str(fare_of_ended_shift.id))

    assert response.status_code == 201


async def test_driver_cannot_void_another_drivers_fare(other_driver_client, factory, running_trip):
    fare = await factory.create_fare(running_trip)

    response = await post_void(other_driver_client, fareId=str(fare.id))

    assert response.status_code == 403
