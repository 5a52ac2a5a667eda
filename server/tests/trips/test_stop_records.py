import asyncio

import pytest

from tests.support.shifts import (
    fetch_trip,
    get_error,
    get_time,
    parse_time,
    post_arrival,
    post_count,
    post_write,
)
from wardiya.trips.models import PassengerCount


@pytest.fixture
async def trip(factory, driver):
    """Its stops were planned for 20, 15 and 10 minutes ago."""
    return await factory.create_running_trip(driver=driver, planned_start=get_time(-20))


async def test_arrival_sets_the_delay_against_the_plan(driver_client, trip):
    await post_arrival(driver_client, trip, 1, get_time(-13))

    assert (await fetch_trip(driver_client, trip))["delaySec"] == 120


async def test_first_arrival_at_a_stop_wins(driver_client, trip):
    await post_arrival(driver_client, trip, 1, get_time(-13))

    response = await post_arrival(driver_client, trip, 1, get_time(-12))

    assert parse_time(response.json()["arrivedAt"]) == get_time(-13)


async def test_parallel_arrivals_agree_on_one_time(driver_client, trip):
    responses = await asyncio.gather(
        *(post_arrival(driver_client, trip, 1, get_time(-index)) for index in range(8))
    )

    assert len({response.json()["arrivedAt"] for response in responses}) == 1


async def test_skipped_stop_has_no_arrival(driver_client, trip):
    await post_arrival(driver_client, trip, 1)

    events = (await fetch_trip(driver_client, trip))["stopEvents"]
    assert [event["arrivedAt"] is not None for event in events] == [False, True, False]


async def test_arrival_at_an_earlier_stop_keeps_the_delay(driver_client, trip):
    await post_arrival(driver_client, trip, 1, get_time(-13))

    await post_arrival(driver_client, trip, 0)

    assert (await fetch_trip(driver_client, trip))["delaySec"] == 120


async def test_arrival_tells_the_driver_the_new_delay(driver_client, trip, clients, driver):
    socket = await clients.connect_socket(driver)

    await post_arrival(driver_client, trip, 1, get_time(-16))

    assert (await socket.wait_for_event("trip:updated"))["delaySec"] == -60


async def test_arrival_before_the_trip_starts_is_refused(driver_client, factory, driver):
    trip, _ = await factory.create_trips(driver=driver)

    assert get_error(await post_arrival(driver_client, trip, 0)) == (409, "trip_not_started")


@pytest.mark.parametrize("resource", ["arrivals", "counts"])
async def test_stop_of_another_route_is_refused(driver_client, trip, factory, resource):
    stop_id = str((await factory.create_route_version()).stops[0].id)

    response = await post_write(
        driver_client, f"/trips/{trip.id}/{resource}", stopId=stop_id, boarded=1, alighted=0
    )

    assert get_error(response) == (422, "stop_not_on_route")


@pytest.mark.parametrize("post_record", [post_arrival, post_count])
async def test_driver_cannot_write_to_another_drivers_trip(other_driver_client, trip, post_record):
    assert (await post_record(other_driver_client, trip, 0)).status_code == 403


@pytest.mark.parametrize(("alighted", "expected_load"), [(2, 3), (7, 0)])
async def test_load_is_boarded_minus_alighted_and_never_negative(
    driver_client, trip, alighted, expected_load
):
    await post_count(driver_client, trip, 0, boarded=5)
    await post_count(driver_client, trip, 1, alighted=alighted)

    assert (await fetch_trip(driver_client, trip))["load"] == expected_load


async def test_count_above_the_capacity_is_saved(driver_client, trip):
    await post_count(driver_client, trip, boarded=75)

    assert (await fetch_trip(driver_client, trip))["load"] == 75


@pytest.mark.parametrize("order", [(0, 1, 2), (2, 1, 0)])
async def test_only_the_last_correction_counts_in_any_sync_order(driver_client, trip, order):
    counts = [
        {"localId": "first", "boarded": 5},
        {"localId": "second", "boarded": 6, "replacesLocalId": "first"},
        {"localId": "third", "boarded": 4, "replacesLocalId": "second"},
    ]
    for index in order:
        await post_count(driver_client, trip, **counts[index])

    result = await fetch_trip(driver_client, trip)
    assert (result["load"], [count["localId"] for count in result["counts"]]) == (4, ["third"])


async def test_count_cannot_replace_itself(driver_client, trip):
    response = await post_count(driver_client, trip, localId="same", replacesLocalId="same")

    assert get_error(response) == (422, "replaces_itself")


@pytest.mark.parametrize("boarded", [-1, 1000, 1.5])
async def test_invalid_count_gets_a_field_error(driver_client, trip, boarded):
    response = await post_count(driver_client, trip, boarded=boarded)

    assert response.json()["fields"][0]["field"] == "boarded"


async def test_repeated_count_is_stored_once(driver_client, trip, factory):
    await asyncio.gather(*(post_count(driver_client, trip, localId="same") for _ in range(5)))

    assert len(await factory.fetch_rows(PassengerCount)) == 1
