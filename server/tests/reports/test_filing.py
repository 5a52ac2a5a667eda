from datetime import datetime, timedelta

import pytest

from tests.support.factories import build_queued_payload
from tests.support.messages import fetch_items, file_report
from wardiya.core.clock import get_now


async def test_report_needs_only_its_category(driver_client):
    report = await file_report(driver_client, category="passenger_incident")

    assert (report["status"], report["text"], report["lat"]) == ("open", "", None)


async def test_trip_attaches_its_bus_and_route(driver_client, running_trip):
    report = await file_report(driver_client, tripId=str(running_trip.id))

    expected_ids = (str(running_trip.shift.vehicle_id), str(running_trip.route_id))
    assert (report["vehicle"]["id"], report["route"]["id"]) == expected_ids


async def test_shift_attaches_its_bus_between_trips(driver_client, running_trip):
    report = await file_report(driver_client, shiftId=str(running_trip.shift_id))

    assert (report["vehicle"]["id"], report["trip"]) == (str(running_trip.shift.vehicle_id), None)


async def test_offline_report_keeps_its_recorded_time(driver_client):
    recorded_at = get_now() - timedelta(hours=1)

    report = await file_report(driver_client, recorded_at)

    assert datetime.fromisoformat(report["createdAt"]) == recorded_at


async def test_repeated_sync_stores_one_report(driver_client):
    item = {"kind": "report.create", "body": build_queued_payload(category="delay")}

    await driver_client.post("/sync", json={"items": [item, item]})

    assert len(await fetch_items(driver_client, "/reports")) == 1


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"text": "x" * 1001}, "text"),
        ({"category": "flood"}, "category"),
        ({"lat": 25.2}, "lng"),
        ({"lat": 91, "lng": 55}, "lat"),
    ],
)
async def test_invalid_report_gets_a_field_error(driver_client, fields, expected_field):
    payload = build_queued_payload(**{"category": "delay"} | fields)

    response = await driver_client.post("/reports", json=payload)

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, expected_field)


@pytest.mark.parametrize("field", ["tripId", "shiftId"])
async def test_driver_cannot_attach_the_work_of_another(other_driver_client, running_trip, field):
    ids = {"tripId": str(running_trip.id), "shiftId": str(running_trip.shift_id)}
    payload = build_queued_payload(category="delay", **{field: ids[field]})

    assert (await other_driver_client.post("/reports", json=payload)).status_code == 403


async def test_driver_lists_only_their_own_reports(driver_client, other_driver_client):
    await file_report(other_driver_client)

    assert await fetch_items(driver_client, "/reports") == []


async def test_driver_cannot_read_the_report_of_another(driver_client, other_driver_client):
    report = await file_report(other_driver_client)

    assert (await driver_client.get(f"/reports/{report['id']}")).status_code == 403
