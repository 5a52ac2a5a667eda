import asyncio
from datetime import datetime, timedelta

import pytest

from tests.support.factories import build_queued_payload
from wardiya.core.clock import get_now
from wardiya.fares.models import Fare
from wardiya.shifts.models import ShiftStatus, VehicleChange


def build_fare_payload(trip, **fields):
    defaults = {"tripId": str(trip.id), "method": "cash", "amount": "5.00"}
    return build_queued_payload(**defaults | fields)


@pytest.mark.parametrize(
    ("method", "expected_status"), [("cash", "paid"), ("card", "paid"), ("postpaid", "pending")]
)
async def test_fare_status_follows_the_method(driver_client, running_trip, method, expected_status):
    payload = build_fare_payload(running_trip, method=method, accountRef="AC-1")

    response = await driver_client.post("/fares", json=payload)

    assert response.json()["status"] == expected_status


@pytest.mark.parametrize("account_ref", [None, "", " - "])
async def test_postpaid_fare_requires_an_account(driver_client, running_trip, account_ref):
    payload = build_fare_payload(running_trip, method="postpaid", accountRef=account_ref)

    response = await driver_client.post("/fares", json=payload)

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "accountRef")


@pytest.mark.parametrize("amount", ["0", "-1", "1.005", "10000.01", "NaN", "1,000", "five"])
async def test_invalid_amount_gets_a_field_error(driver_client, running_trip, amount):
    payload = build_fare_payload(running_trip, amount=amount)

    response = await driver_client.post("/fares", json=payload)

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "amount")


async def test_spellings_of_an_account_share_one_key(driver_client, running_trip, factory):
    for account_ref in ("ac-102", "AC 102", "AC-١٠٢"):
        payload = build_fare_payload(running_trip, method="postpaid", accountRef=account_ref)
        await driver_client.post("/fares", json=payload)

    assert [fare.account_key for fare in await factory.fetch_rows(Fare)] == ["AC102"] * 3


async def test_concurrent_repeats_return_one_record(driver_client, running_trip):
    payload = build_fare_payload(running_trip)

    responses = await asyncio.gather(
        *(driver_client.post("/fares", json=payload) for _ in range(20))
    )

    assert len({response.json()["id"] for response in responses}) == 1


@pytest.mark.parametrize(
    ("offset_minutes", "expected_minutes"), [(-10, -10), (180, 0), (-180, -30)]
)
async def test_created_at_is_clamped_between_the_start_window_and_now(
    driver_client, running_trip, offset_minutes, expected_minutes
):
    recorded_at = get_now() + timedelta(minutes=offset_minutes)

    response = await driver_client.post(
        "/fares", json=build_fare_payload(running_trip, recorded_at=recorded_at)
    )

    created_at = datetime.fromisoformat(response.json()["createdAt"])
    assert created_at == get_now() + timedelta(minutes=expected_minutes)


async def test_fare_keeps_the_vehicle_that_the_shift_had_at_the_ride(
    driver_client, running_trip, factory, clock
):
    shift = running_trip.shift
    payload = build_fare_payload(running_trip, recorded_at=get_now())
    clock.shift(timedelta(minutes=5))
    replacement = await factory.create_vehicle()
    await factory.insert_row(
        VehicleChange(shift_id=shift.id, previous_vehicle_id=shift.vehicle_id, changed_at=get_now())
    )
    await factory.update_row(shift, vehicle_id=replacement.id, vehicle_changed_at=get_now())

    response = await driver_client.post("/fares", json=payload)

    assert response.json()["vehicleId"] == str(shift.vehicle_id)


async def test_fare_on_a_cancelled_shift_is_stored_and_flags_it(driver_client, factory, driver):
    trip, _ = await factory.create_trips(driver=driver, status=ShiftStatus.CANCELLED)

    response = await driver_client.post("/fares", json=build_fare_payload(trip))

    assert response.status_code == 201
    assert (await factory.reload_row(trip.shift)).is_flagged


async def test_driver_cannot_add_a_fare_to_another_drivers_trip(other_driver_client, running_trip):
    response = await other_driver_client.post("/fares", json=build_fare_payload(running_trip))

    assert response.status_code == 403


async def test_pages_list_each_fare_once(driver_client, running_trip, factory):
    fares = [await factory.create_fare(running_trip) for _ in range(3)]
    path = f"/shifts/{running_trip.shift_id}/fares"

    first_page = (await driver_client.get(path, params={"limit": 2})).json()
    last_page = (await driver_client.get(path, params={"cursor": first_page["nextCursor"]})).json()

    listed_ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert sorted(listed_ids) == sorted(str(fare.id) for fare in fares)


async def test_malformed_cursor_gets_a_field_error(driver_client, running_trip):
    response = await driver_client.get(f"/trips/{running_trip.id}/fares?cursor=abc")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_cursor")
