import codecs
import csv

import pytest

from tests.support.dues import create_due, post_settlement


async def fetch_csv_rows(client, **params):
    response = await client.get("/dues/export.csv", params=params)
    return list(csv.DictReader(response.content.decode("utf-8-sig").splitlines()))


async def test_csv_starts_with_a_byte_order_mark(dispatcher_client):
    response = await dispatcher_client.get("/dues/export.csv")

    assert response.content.startswith(codecs.BOM_UTF8)


async def test_csv_row_has_arabic_text_and_agency_time(
    factory, past_trip, driver, dispatcher_client
):
    due = await create_due(factory, past_trip, account_ref='شركة "النور", 7')

    assert await fetch_csv_rows(dispatcher_client) == [
        {
            "Account": 'شركة "النور", 7',
            "Amount (AED)": "5.00",
            "Ride time": "2027-01-11 08:59",
            "Age (days)": "1",
            "Status": "overdue",
            "Route": "C09",
            "Bus": "2140",
            "Driver": driver.name,
            "Reminders paused until": "",
            "Pause note": "",
            "Fare ID": str(due.id),
        }
    ]


@pytest.mark.parametrize("text", ["=1+1", "+1+1", "-1+1", "@SUM(A1)"])
async def test_csv_keeps_a_formula_as_text(factory, past_trip, driver, dispatcher_client, text):
    await factory.update_row(driver, name=text)
    await create_due(factory, past_trip, account_ref=text)

    [row] = await fetch_csv_rows(dispatcher_client)

    assert (row["Account"], row["Driver"]) == (f"'{text}", f"'{text}")


async def test_csv_omits_settled_fares(factory, past_trip, dispatcher_client):
    await post_settlement(dispatcher_client, await create_due(factory, past_trip))

    assert await fetch_csv_rows(dispatcher_client) == []


async def test_csv_takes_the_list_filters(factory, past_trip, dispatcher_client):
    await create_due(factory, past_trip)
    await create_due(factory, past_trip, account_ref="ZZ-7")

    rows = await fetch_csv_rows(dispatcher_client, search="zz")

    assert [row["Account"] for row in rows] == ["ZZ-7"]
