from datetime import timedelta

from tests.support.profile import create_completed_trip
from wardiya.core.clock import get_now
from wardiya.shifts.models import ShiftStatus


async def list_history(client, **parameters):
    return (await client.get("/me/shifts", params=parameters)).json()


async def test_history_pages_from_the_newest_shift(driver_client, factory, driver):
    trips = [
        await create_completed_trip(factory, driver, start=get_now() - timedelta(days=age_days))
        for age_days in (1, 2, 3)
    ]
    first_page = await list_history(driver_client, limit=2)

    second_page = await list_history(driver_client, cursor=first_page["nextCursor"])

    shift_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert shift_ids == [str(trip.shift_id) for trip in trips]


async def test_past_shift_has_its_trip_count_and_on_time_share(driver_client, factory, driver):
    await create_completed_trip(factory, driver, [0, 0, 0, 301])

    (item,) = (await list_history(driver_client))["items"]

    assert (item["completedTripCount"], item["onTimePercent"]) == (1, 75)


async def test_history_lists_a_missed_shift(driver_client, factory, driver):
    planned_start = get_now() - timedelta(days=1)
    await factory.create_trips(driver, planned_start=planned_start, status=ShiftStatus.MISSED)

    (item,) = (await list_history(driver_client))["items"]

    assert (item["status"], item["onTimePercent"]) == ("missed", None)


async def test_history_omits_current_and_future_shifts(
    driver_client, factory, driver, running_trip
):
    planned_start = get_now() + timedelta(days=1)
    await factory.create_trips(driver, planned_start=planned_start, status=ShiftStatus.CANCELLED)

    assert (await list_history(driver_client))["items"] == []


async def test_history_omits_other_drivers_shifts(other_driver_client, factory, driver):
    await create_completed_trip(factory, driver)

    assert (await list_history(other_driver_client))["items"] == []
