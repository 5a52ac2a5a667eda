from datetime import UTC, datetime, timedelta

import pytest

from tests.support.profile import create_completed_trip, create_ratings
from wardiya.core.clock import get_now


async def get_metrics(client):
    return (await client.get("/me/metrics")).json()


async def test_new_driver_has_no_percentage_or_rating(driver_client):
    metrics = await get_metrics(driver_client)

    names = ("onTimePercent", "completedTripCount", "shiftHours", "averageRating")
    assert [metrics[name] for name in names] == [None, 0, 0, None]


@pytest.mark.parametrize(
    ("delay_sec", "expected_percent"), [(-61, 0), (-60, 100), (300, 100), (301, 0)]
)
async def test_on_time_bounds_are_inclusive(
    driver_client, factory, driver, delay_sec, expected_percent
):
    await create_completed_trip(factory, driver, [delay_sec, None])

    assert (await get_metrics(driver_client))["onTimePercent"] == expected_percent


async def test_skipped_stops_are_not_counted(driver_client, factory, driver):
    await create_completed_trip(factory, driver, [0, None, 900])

    assert (await get_metrics(driver_client))["onTimePercent"] == 50


@pytest.mark.parametrize(("extra_age_sec", "expected_count"), [(0, 1), (1, 0)])
async def test_arrivals_count_for_30_days(
    driver_client, factory, driver, extra_age_sec, expected_count
):
    start = get_now() - timedelta(days=30, seconds=extra_age_sec)
    await create_completed_trip(factory, driver, [0, None], start)

    assert (await get_metrics(driver_client))["arrivalCount"] == expected_count


async def test_trips_and_hours_are_all_time_totals(driver_client, factory, driver):
    for age_days in (1, 200, 400):
        await create_completed_trip(factory, driver, start=get_now() - timedelta(days=age_days))

    metrics = await get_metrics(driver_client)

    assert (metrics["completedTripCount"], metrics["shiftHours"]) == (3, 1.5)


async def test_other_drivers_work_is_not_counted(other_driver_client, factory, driver):
    await create_ratings(factory, await create_completed_trip(factory, driver), [5])

    metrics = await get_metrics(other_driver_client)

    names = ("arrivalCount", "completedTripCount", "shiftHours", "ratingCount")
    assert [metrics[name] for name in names] == [0, 0, 0, 0]


@pytest.mark.parametrize(
    ("scores", "expected_average"), [([5, 4, 4, 3], None), ([5, 4, 4, 3, 5], 4.2)]
)
async def test_average_rating_needs_five_ratings(
    driver_client, factory, running_trip, scores, expected_average
):
    await create_ratings(factory, running_trip, scores)

    assert (await get_metrics(driver_client))["averageRating"] == expected_average


@pytest.mark.parametrize(("extra_age_sec", "expected_count"), [(0, 1), (1, 0)])
async def test_ratings_count_for_90_days(
    driver_client, factory, running_trip, extra_age_sec, expected_count
):
    created_at = get_now() - timedelta(days=90, seconds=extra_age_sec)
    await create_ratings(factory, running_trip, [5], created_at)

    assert (await get_metrics(driver_client))["ratingCount"] == expected_count


async def test_arrivals_split_at_the_agencys_midnight(driver_client, factory, driver):
    # The stops are reached at 23:55 and 00:00 in Asia/Dubai.
    await create_completed_trip(factory, driver, [0, 0], datetime(2027, 1, 10, 19, 55, tzinfo=UTC))

    days = (await get_metrics(driver_client))["days"]

    counts = {day["date"]: day["arrivalCount"] for day in days if day["arrivalCount"]}
    assert counts == {"2027-01-10": 1, "2027-01-11": 1}


async def test_week_ends_on_the_agencys_today(driver_client, clock):
    clock.move_to(datetime(2027, 1, 12, 20, 0, tzinfo=UTC))

    days = (await get_metrics(driver_client))["days"]

    assert (days[0]["date"], days[-1]["date"]) == ("2027-01-07", "2027-01-13")
