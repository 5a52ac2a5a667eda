import pytest

from tests.support.shifts import get_error, get_time, parse_time
from wardiya.shifts.models import Shift, ShiftStatus

DAY_MINUTES = 24 * 60


def build_periods(day_count=1, start_minutes=60, end_minutes=120):
    return [
        {
            "plannedStart": get_time(index * DAY_MINUTES + start_minutes).isoformat(),
            "plannedEnd": get_time(index * DAY_MINUTES + end_minutes).isoformat(),
        }
        for index in range(day_count)
    ]


@pytest.fixture
async def plan(factory, driver, vehicle):
    """The route's run time is 10 minutes."""
    return {
        "driverId": str(driver.id),
        "vehicleId": str(vehicle.id),
        "routeId": str((await factory.create_route_version()).route_id),
        "periods": build_periods(),
        "headwayMinutes": 30,
    }


@pytest.fixture
def fetch_preview(dispatcher_client, plan):
    async def fetch(**fields):
        return (await dispatcher_client.post("/shift-previews", json=plan | fields)).json()

    return fetch


@pytest.fixture
def post_series(dispatcher_client, plan):
    return lambda **fields: dispatcher_client.post("/shift-series", json=plan | fields)


async def test_preview_lists_the_trips_that_saving_creates(
    fetch_preview, post_series, driver_client
):
    preview = await fetch_preview()

    await post_series()

    saved_trips = (await driver_client.get("/shifts/today")).json()["shift"]["trips"]
    assert [trip["plannedStart"] for trip in preview["trips"]] == [
        trip["plannedStart"] for trip in saved_trips
    ]


async def test_preview_stores_nothing(fetch_preview, factory):
    await fetch_preview()

    assert await factory.fetch_rows(Shift) == []


async def test_preview_suggests_a_headway_with_a_layover(fetch_preview):
    preview = await fetch_preview(headwayMinutes=None)

    assert (preview["minHeadwayMinutes"], preview["headwayMinutes"]) == (10, 15)


@pytest.mark.parametrize(
    ("headway_minutes", "start_minutes", "end_minutes", "expected_code"),
    [
        (9, 60, 120, "headway_too_short"),
        (30, 60, 65, "shift_too_short"),
        (30, -40, -10, "shift_in_past"),
        (30, 60, 30, "end_before_start"),
    ],
)
async def test_preview_reports_the_refusal_of_saving(
    fetch_preview, post_series, headway_minutes, start_minutes, end_minutes, expected_code
):
    periods = build_periods(1, start_minutes, end_minutes)
    fields = {"headwayMinutes": headway_minutes, "periods": periods}

    preview = await fetch_preview(**fields)

    assert preview["refusal"]["code"] == expected_code
    assert get_error(await post_series(**fields)) == (422, expected_code)


@pytest.mark.parametrize(("start_minutes", "is_overdue"), [(-59, False), (-60, True)])
async def test_preview_warns_of_a_start_that_counts_as_missed(
    fetch_preview, start_minutes, is_overdue
):
    preview = await fetch_preview(periods=build_periods(start_minutes=start_minutes))

    assert preview["isStartOverdue"] is is_overdue


async def test_preview_names_the_conflicts_of_every_day(
    fetch_preview, create_shift, driver, vehicle
):
    await create_shift(driver=driver, planned_start=get_time(90))
    vehicle_shift = await create_shift(vehicle=vehicle, planned_start=get_time(DAY_MINUTES + 90))

    conflicts = (await fetch_preview(periods=build_periods(3)))["conflicts"]

    expected_ids = [str(driver.id), str(vehicle_shift.driver_id)]
    assert [shift["driver"]["id"] for shift in conflicts] == expected_ids


async def test_cancelled_and_adjacent_shifts_are_no_conflict(fetch_preview, create_shift, driver):
    await create_shift(driver=driver, planned_start=get_time(60), status=ShiftStatus.CANCELLED)
    await create_shift(driver=driver, planned_start=get_time(120))

    assert (await fetch_preview())["conflicts"] == []


async def test_series_plans_a_shift_for_each_period(post_series):
    shifts = (await post_series(periods=build_periods(3))).json()["shifts"]

    assert [parse_time(shift["plannedStart"]) for shift in shifts] == [
        get_time(index * DAY_MINUTES + 60) for index in range(3)
    ]


async def test_series_with_one_conflict_plans_nothing(post_series, create_shift, factory, vehicle):
    await create_shift(vehicle=vehicle, planned_start=get_time(2 * DAY_MINUTES + 90))

    response = await post_series(periods=build_periods(3))

    assert get_error(response) == (409, "vehicle_shift_overlap")
    assert len(await factory.fetch_rows(Shift)) == 1


async def test_series_refuses_periods_that_overlap_each_other(post_series):
    response = await post_series(periods=build_periods() * 2)

    assert get_error(response) == (409, "driver_shift_overlap")


async def test_series_notifies_the_driver(post_series, clients, driver):
    socket = await clients.connect_socket(driver)

    shift = (await post_series()).json()["shifts"][0]

    assert (await socket.wait_for_event("shift:updated"))["shiftId"] == shift["id"]


@pytest.mark.parametrize("day_count", [0, 8])
async def test_series_takes_one_to_seven_periods(post_series, day_count):
    response = await post_series(periods=build_periods(day_count))

    assert get_error(response) == (422, "validation_failed")
