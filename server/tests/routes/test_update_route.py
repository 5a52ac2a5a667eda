import asyncio
from datetime import timedelta

import pytest

from tests.support.routes import build_route_payload, build_stop, create_route
from wardiya.core.clock import get_now
from wardiya.trips.models import StopEvent

EDITED_STOPS = [build_stop(0, 0), build_stop(0, 3000, plannedOffsetSec=720)]


async def put_route(client, route_id, **fields):
    return await client.put(f"/routes/{route_id}", json=build_route_payload(**fields))


@pytest.fixture
async def route(dispatcher_client):
    return await create_route(dispatcher_client)


async def test_edit_replaces_the_stops(dispatcher_client, route):
    await put_route(dispatcher_client, route["id"], stops=EDITED_STOPS)

    response = await dispatcher_client.get(f"/routes/{route['id']}")
    assert [stop["name"] for stop in response.json()["stops"]] == ["Stop 0,0", "Stop 0,3000"]


async def test_renaming_keeps_the_version(dispatcher_client, route):
    response = await put_route(dispatcher_client, route["id"], name="Creek")

    assert response.json() == route | {"name": "Creek"}


async def test_edit_replans_a_scheduled_trip_under_its_id(dispatcher_client, factory):
    trip, _ = await factory.create_trips()

    await put_route(dispatcher_client, trip.route_id, stops=EDITED_STOPS)

    events = await factory.fetch_rows(StopEvent, StopEvent.trip_id == trip.id)
    offsets = sorted(event.planned_at - trip.planned_start for event in events)
    assert offsets == [timedelta(0), timedelta(seconds=720)]


async def test_running_trip_keeps_its_version(dispatcher_client, factory, running_trip):
    await put_route(dispatcher_client, running_trip.route_id, stops=EDITED_STOPS)

    trip = await factory.reload_row(running_trip)
    assert trip.route_version_id == running_trip.route_version_id


async def test_edit_of_a_superseded_version_is_refused(dispatcher_client, route):
    await put_route(dispatcher_client, route["id"], stops=EDITED_STOPS)

    response = await put_route(dispatcher_client, route["id"], baseVersionId=route["versionId"])

    assert response.json()["code"] == "route_changed"


async def test_repeated_edit_succeeds(dispatcher_client, route):
    fields = {"stops": EDITED_STOPS, "baseVersionId": route["versionId"]}
    first_response = await put_route(dispatcher_client, route["id"], **fields)

    second_response = await put_route(dispatcher_client, route["id"], **fields)

    assert second_response.json() == first_response.json()


async def test_parallel_edits_all_succeed(dispatcher_client, route):
    responses = await asyncio.gather(
        *(
            put_route(
                dispatcher_client, route["id"], stops=[build_stop(0, 0), build_stop(0, north_m)]
            )
            for north_m in (500, 600, 700, 800)
        )
    )

    assert {response.status_code for response in responses} == {200}


async def test_route_cannot_be_its_own_return_route(dispatcher_client, route):
    response = await put_route(dispatcher_client, route["id"], returnRouteId=route["id"])

    assert response.json()["code"] == "invalid_return_route"


async def test_clearing_the_return_route_unlinks_both(dispatcher_client, route):
    inbound = await create_route(dispatcher_client, returnRouteId=route["id"])

    await put_route(dispatcher_client, inbound["id"], returnRouteId=None)

    response = await dispatcher_client.get("/routes")
    assert [item["returnRouteId"] for item in response.json()["items"]] == [None, None]


async def test_archived_route_cannot_be_edited(dispatcher_client, factory):
    version = await factory.create_route_version(archived_at=get_now())

    response = await put_route(dispatcher_client, version.route_id)

    assert response.json()["code"] == "route_archived"
