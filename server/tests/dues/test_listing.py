from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

import pytest

from tests.support.dues import create_due, fetch_field, fetch_items, post_due, post_settlement


@pytest.fixture
async def other_trip(factory):
    return await factory.create_running_trip(
        vehicle=await factory.create_vehicle(fleet_no="1877"),
        route_version=await factory.create_route_version(code="F55"),
    )


async def test_postpaid_fare_is_listed_for_dispatchers(
    running_trip, driver_client, dispatcher_client
):
    fare = (await post_due(driver_client, running_trip)).json()

    assert await fetch_field(dispatcher_client, "/dues", "id") == [fare["id"]]


async def test_spellings_of_a_reference_are_one_account(
    running_trip, driver_client, dispatcher_client
):
    for account_ref in ("ac-102", "AC 102", "AC-١٠٢"):
        await post_due(driver_client, running_trip, account_ref)

    [account] = await fetch_items(dispatcher_client, "/dues/accounts")

    assert (account["accountRef"], account["amount"]) == ("AC-102", "15.00")


async def test_accounts_are_paged_oldest_first(factory, past_trip, dispatcher_client):
    for account_ref, age_days in (("A", 1), ("B", 9), ("C", 5), ("A", 2), ("B", 0)):
        await create_due(factory, past_trip, timedelta(days=age_days), account_ref)
    first_page = (await dispatcher_client.get("/dues/accounts", params={"limit": 2})).json()

    rest = await fetch_items(dispatcher_client, "/dues/accounts", cursor=first_page["nextCursor"])

    assert [item["accountKey"] for item in first_page["items"] + rest] == ["B", "C", "A"]


async def test_account_counts_its_buses(factory, past_trip, other_trip, dispatcher_client):
    for trip in (past_trip, past_trip, other_trip):
        await create_due(factory, trip)

    [account] = await fetch_items(dispatcher_client, "/dues/accounts")

    assert (account["fareCount"], account["vehicleCount"], account["fleetNo"]) == (3, 2, None)


@pytest.mark.parametrize(
    ("age", "expected_bucket"),
    [
        (timedelta(hours=23, minutes=59, seconds=59), "under_24_hours"),
        (timedelta(hours=24, seconds=1), "days_1_to_3"),
        (timedelta(days=3), "days_1_to_3"),
        (timedelta(days=3, seconds=1), "days_3_to_7"),
        (timedelta(days=7, seconds=1), "days_7_to_30"),
        (timedelta(days=30, seconds=1), "older"),
    ],
)
async def test_due_falls_in_one_bucket(factory, past_trip, dispatcher_client, age, expected_bucket):
    await create_due(factory, past_trip, age)

    summary = (await dispatcher_client.get("/dues/summary")).json()

    assert [item["bucket"] for item in summary["buckets"] if item["fareCount"]] == [expected_bucket]


async def test_summary_separates_overdue_from_outstanding(factory, past_trip, dispatcher_client):
    await create_due(factory, past_trip, amount=Decimal("7.50"))
    await create_due(factory, past_trip, timedelta(hours=1), "AC-7")

    summary = (await dispatcher_client.get("/dues/summary")).json()

    assert (summary["outstanding"]["amount"], summary["accountCount"]) == ("12.50", 2)
    assert (summary["overdue"]["amount"], summary["overdueAccountCount"]) == ("7.50", 1)


async def test_bucket_filter_totals_only_that_bucket(factory, past_trip, dispatcher_client):
    await create_due(factory, past_trip, timedelta(days=4), amount=Decimal(3))
    await create_due(factory, past_trip, timedelta(days=8))

    amounts = await fetch_field(dispatcher_client, "/dues/accounts", "amount", bucket="days_3_to_7")

    assert amounts == ["3.00"]


@pytest.mark.parametrize(
    ("search", "expected_keys"),
    [
        ("c-١٠", ["AC102"]),
        ("02", ["AC102"]),
        ("214", ["AC102"]),
        ("f55", ["شركة7"]),
        ("شركة", ["شركة7"]),
        ("%", []),
        ("_", []),
        ("\\", []),
    ],
)
async def test_search_matches_account_bus_or_route_as_plain_text(
    factory, past_trip, other_trip, dispatcher_client, search, expected_keys
):
    await create_due(factory, past_trip)
    await create_due(factory, other_trip, account_ref="شركة 7")

    keys = await fetch_field(dispatcher_client, "/dues/accounts", "accountKey", search=search)

    assert keys == expected_keys


@pytest.mark.parametrize(
    "params", [{"search": "a\0"}, {"accountKey": "a\0"}, {"search": "a" * 101}, {"bucket": "x"}]
)
async def test_invalid_filter_returns_422(dispatcher_client, params):
    response = await dispatcher_client.get("/dues", params=params)

    assert response.status_code == 422


async def test_recent_accounts_are_the_drivers_own_even_when_settled(
    factory, past_trip, other_trip, driver_client, dispatcher_client
):
    await create_due(factory, past_trip, timedelta(hours=3), "AC-1")
    await create_due(factory, past_trip, timedelta(hours=2), "AC-1")
    await create_due(factory, other_trip, timedelta(hours=2), "AC-9")
    newest_due = await create_due(factory, past_trip, timedelta(hours=1), "AC-2")
    await post_settlement(dispatcher_client, newest_due)

    response = await driver_client.get("/dues/recent-accounts")

    assert response.json() == {"accountRefs": ["AC-2", "AC-1"]}


async def test_driver_sees_own_dues_without_a_shift(factory, past_trip, driver_client):
    due = await create_due(factory, past_trip)

    assert await fetch_field(driver_client, "/dues", "localId") == [due.local_id]


async def test_driver_sees_dues_of_the_bus_without_their_recorder(
    factory, past_trip, bus_driver_client
):
    await create_due(factory, past_trip)

    [due] = await fetch_items(bus_driver_client, "/dues")

    assert (due["accountRef"], due["amount"], due["routeCode"]) == ("AC-102", "5.00", "C09")
    assert (due["driverName"], due["tripId"], due["localId"]) == (None, None, None)


async def test_driver_sees_no_dues_of_another_vehicle(factory, other_trip, bus_driver_client):
    await create_due(factory, other_trip)

    assert await fetch_items(bus_driver_client, "/dues", accountKey="AC102") == []


async def test_driver_is_denied_the_dues_of_another_vehicle(other_trip, bus_driver_client):
    params = {"vehicleId": str(other_trip.shift.vehicle_id)}

    response = await bus_driver_client.get("/dues", params=params)

    assert response.status_code == 403


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/settlements"),
        ("GET", "/settlements"),
        ("POST", f"/settlements/{uuid4()}/reversal"),
        ("GET", "/dues/summary"),
        ("GET", "/dues/export.csv"),
        ("POST", "/dues/emails"),
        ("POST", "/dues/reminders"),
        ("POST", "/dues/account-corrections"),
        ("GET", "/dues/accounts"),
        ("GET", "/dues/accounts/AC102"),
        ("GET", "/dues/accounts/AC102/history"),
        ("PUT", "/dues/accounts/AC102/pause"),
        ("DELETE", "/dues/accounts/AC102/pause"),
    ],
    ids=lambda value: value.split("/")[-1],
)
async def test_driver_is_denied_dispatcher_endpoints(driver_client, method, path):
    response = await driver_client.request(method, path, json={})

    assert response.status_code == 403
