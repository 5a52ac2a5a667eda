import asyncio

import pytest

from tests.support.factories import build_queued_payload
from tests.support.profile import create_completed_trip, create_platform_client, create_ratings
from tests.support.shifts import post_arrival, post_write
from wardiya.metrics.models import Rating
from wardiya.metrics.ratings import calculate_system_score, rate_completed_trip


@pytest.fixture
async def platform_client(clients):
    return await create_platform_client(clients)


async def rate_trip(context, trip):
    async with context.database.begin_transaction() as session:
        await rate_completed_trip(session, trip)


async def list_scores(client):
    items = (await client.get("/me/ratings")).json()["items"]
    return [(item["source"], item["score"]) for item in items]


@pytest.mark.parametrize(
    ("on_time_count", "expected_score"),
    [(90, 5), (89, 4), (75, 4), (74, 3), (60, 3), (59, 2), (40, 2), (39, 1), (0, 1)],
)
def test_system_score_follows_the_on_time_share(on_time_count, expected_score):
    assert calculate_system_score(on_time_count, 100) == expected_score


@pytest.mark.parametrize("path", ["/trips/{trip.id}/end", "/shifts/{trip.shift_id}/end"])
async def test_completing_a_trip_rates_it(driver_client, running_trip, path):
    await post_arrival(driver_client, running_trip, 0)

    await post_write(driver_client, path.format(trip=running_trip))

    assert await list_scores(driver_client) == [("system", 5)]


async def test_trip_without_arrivals_is_not_rated(context, driver_client, factory, driver):
    await rate_trip(context, await create_completed_trip(factory, driver, [None, None]))

    assert await list_scores(driver_client) == []


async def test_rating_again_updates_the_one_system_rating(context, driver_client, factory, driver):
    trip = await create_completed_trip(factory, driver, [900, None])
    await rate_trip(context, trip)
    await factory.update_row(trip.stop_events[1], arrived_at=trip.stop_events[1].planned_at)

    await rate_trip(context, trip)

    assert await list_scores(driver_client) == [("system", 2)]


async def test_passenger_rating_reaches_the_driver(platform_client, driver_client, running_trip):
    payload = build_queued_payload(tripId=str(running_trip.id), score=4)

    await platform_client.post("/ratings", json=payload)

    assert await list_scores(driver_client) == [("passenger", 4)]


async def test_repeated_passenger_rating_is_stored_once(platform_client, factory, running_trip):
    payload = build_queued_payload(tripId=str(running_trip.id), score=4)

    await asyncio.gather(*(platform_client.post("/ratings", json=payload) for _ in range(5)))

    assert len(await factory.fetch_rows(Rating)) == 1


async def test_scheduled_trip_cannot_be_rated(platform_client, factory):
    trips = await factory.create_trips()
    payload = build_queued_payload(tripId=str(trips[0].id), score=4)

    response = await platform_client.post("/ratings", json=payload)

    assert (response.status_code, response.json()["code"]) == (409, "trip_not_driven")


@pytest.mark.parametrize("score", [0, 6, 4.5, True])
async def test_score_must_be_an_integer_from_1_to_5(platform_client, running_trip, score):
    payload = build_queued_payload(tripId=str(running_trip.id), score=score)

    response = await platform_client.post("/ratings", json=payload)

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "score")


async def test_driver_does_not_see_other_drivers_ratings(
    other_driver_client, factory, running_trip
):
    await create_ratings(factory, running_trip, [5])

    assert await list_scores(other_driver_client) == []
