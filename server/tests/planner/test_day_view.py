from datetime import datetime
from uuid import uuid4

import pytest

from tests.support.shifts import get_time
from wardiya.shifts.models import ShiftStatus


def parse_dubai_time(text):
    return datetime.fromisoformat(f"{text}+04:00")


@pytest.fixture
def fetch_ids(dispatcher_client):
    async def fetch(path, **params):
        response = await dispatcher_client.get(path, params=params)
        return [item["id"] for item in response.json()["items"]]

    return fetch


async def test_list_defaults_to_today_in_start_order(fetch_ids, create_shift):
    later_shift = await create_shift(planned_start=get_time(120))
    earlier_shift = await create_shift(planned_start=get_time(60))
    await create_shift(planned_start=get_time(24 * 60))

    assert await fetch_ids("/shifts") == [str(earlier_shift.id), str(later_shift.id)]


@pytest.mark.parametrize(
    ("start", "expected_days"),
    [
        ("2027-01-13T00:00", [13]),
        ("2027-01-13T23:00", [13]),
        ("2027-01-13T23:30", [13, 14]),
    ],
)
async def test_shift_is_listed_on_the_agency_days_that_it_covers(
    fetch_ids, create_shift, start, expected_days
):
    await create_shift(planned_start=parse_dubai_time(start))

    days = [day for day in (12, 13, 14) if await fetch_ids("/shifts", date=f"2027-01-{day}")]

    assert days == expected_days


async def test_list_filters_by_status(fetch_ids, create_shift):
    await create_shift()
    missed_shift = await create_shift(status=ShiftStatus.MISSED)

    assert await fetch_ids("/shifts", status="missed") == [str(missed_shift.id)]


@pytest.mark.parametrize("search", ["haddad", "x٧٧", "c09", "omar C09"])
async def test_list_searches_driver_vehicle_and_route(fetch_ids, create_shift, factory, search):
    await create_shift()
    shift = await create_shift(
        driver=await factory.create_user(name="Omar Haddad"),
        vehicle=await factory.create_vehicle(fleet_no="X77"),
        route_version=await factory.create_route_version(code="C09"),
    )

    assert await fetch_ids("/shifts", search=search) == [str(shift.id)]


@pytest.mark.parametrize("date", ["0001-01-01", "9999-12-31", "tomorrow"])
async def test_list_refuses_an_unusable_date(dispatcher_client, date):
    assert (await dispatcher_client.get("/shifts", params={"date": date})).status_code == 422


async def test_counts_group_the_day_by_status(dispatcher_client, create_shift):
    for status in (ShiftStatus.ASSIGNED, ShiftStatus.ASSIGNED, ShiftStatus.MISSED):
        await create_shift(status=status)
    await create_shift(planned_start=get_time(24 * 60))

    counts = (await dispatcher_client.get("/shift-counts")).json()

    assert (counts["assigned"], counts["missed"], counts["active"]) == (2, 1, 0)


async def test_flagged_shifts_of_earlier_days_are_counted_and_listed(
    dispatcher_client, fetch_ids, create_shift
):
    await create_shift()
    shift = await create_shift(planned_start=get_time(-3 * 24 * 60), is_flagged=True)

    assert (await dispatcher_client.get("/shift-counts")).json()["flagged"] == 1
    assert await fetch_ids("/flagged-shifts") == [str(shift.id)]


async def test_reviewed_shift_leaves_the_flagged_list(dispatcher_client, fetch_ids, create_shift):
    shift = await create_shift(is_flagged=True)

    await dispatcher_client.post(f"/shifts/{shift.id}/clear-flag")

    assert await fetch_ids("/flagged-shifts") == []


@pytest.mark.parametrize(
    ("path", "id_name"), [("/drivers", "driver_id"), ("/vehicles", "vehicle_id")]
)
async def test_free_filter_omits_what_has_a_shift_in_the_period(
    fetch_ids, create_shift, path, id_name
):
    await create_shift(planned_start=get_time(30))
    earlier_shift = await create_shift(planned_start=get_time(0))

    ids = await fetch_ids(
        path, freeFrom=get_time(60).isoformat(), freeUntil=get_time(120).isoformat()
    )

    assert ids == [str(getattr(earlier_shift, id_name))]


async def test_free_filter_requires_both_bounds(dispatcher_client):
    params = {"freeFrom": get_time(0).isoformat()}

    response = await dispatcher_client.get("/vehicles", params=params)

    assert response.json()["fields"][0]["field"] == "freeUntil"


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/shifts"),
        ("GET", "/shift-counts"),
        ("GET", "/flagged-shifts"),
        ("POST", "/shift-previews"),
        ("POST", "/shift-series"),
        ("POST", "/shifts/{id}/clear-flag"),
    ],
)
async def test_planner_calls_refuse_a_driver(driver_client, method, path):
    response = await driver_client.request(method, path.format(id=uuid4()))

    assert response.status_code == 403
