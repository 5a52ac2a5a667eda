from uuid import uuid4

import pytest

from tests.support.routes import build_polyline, build_stop, create_route, post_route


def get_field_errors(response):
    return [(error["field"], error["code"]) for error in response.json()["fields"]]


def get_offsets(route):
    return [stop["plannedOffsetSec"] for stop in route["stops"]]


async def test_created_route_is_returned_by_id(dispatcher_client):
    route = await create_route(dispatcher_client)

    response = await dispatcher_client.get(f"/routes/{route['id']}")

    assert response.json() == route


async def test_stops_are_numbered_from_one(dispatcher_client):
    route = await create_route(dispatcher_client)

    assert [stop["seq"] for stop in route["stops"]] == [1, 2, 3]


async def test_offsets_add_dwell_to_the_driving_time(dispatcher_client):
    stops = [build_stop(0, 0), build_stop(0, 1000, dwellSec=60), build_stop(0, 2000)]

    route = await create_route(dispatcher_client, stops=stops)

    assert get_offsets(route) == [0, 144, 348]


async def test_offsets_are_interpolated_between_fixed_offsets(dispatcher_client):
    stops = [
        build_stop(0, 0),
        build_stop(0, 1000, dwellSec=0),
        build_stop(0, 4000, plannedOffsetSec=400),
    ]

    route = await create_route(dispatcher_client, stops=stops)

    assert get_offsets(route) == [0, 100, 400]


async def test_offsets_continue_from_the_last_fixed_offset(dispatcher_client):
    stops = [
        build_stop(0, 0),
        build_stop(0, 1000, dwellSec=0, plannedOffsetSec=600),
        build_stop(0, 2000),
    ]

    route = await create_route(dispatcher_client, stops=stops)

    assert get_offsets(route) == [0, 600, 744]


async def test_decreasing_offset_gets_a_field_error(dispatcher_client):
    stops = [
        build_stop(0, 0),
        build_stop(0, 1000, plannedOffsetSec=600),
        build_stop(0, 2000, plannedOffsetSec=300),
    ]

    response = await post_route(dispatcher_client, stops=stops)

    assert get_field_errors(response) == [("stops.2.plannedOffsetSec", "offset_out_of_order")]


@pytest.mark.parametrize("stop_index", [0, 1, 2])
async def test_swapped_coordinates_get_a_field_error(dispatcher_client, stop_index):
    stops = [build_stop(0, 0), build_stop(0, 1000), build_stop(0, 2000)]
    stop = stops[stop_index]
    stop["lat"], stop["lng"] = stop["lng"], stop["lat"]

    response = await post_route(dispatcher_client, stops=stops)

    assert get_field_errors(response) == [(f"stops.{stop_index}.lat", "stop_too_far")]


async def test_intercity_route_is_accepted(dispatcher_client):
    stops = [build_stop(0, 0), build_stop(0, 500), build_stop(-90_000, -90_000)]

    response = await post_route(dispatcher_client, stops=stops)

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"stops": [build_stop(0, 0)]}, "stops"),
        ({"stops": [build_stop(0, 0), build_stop(0, 0)]}, "stops"),
        ({"color": "purple"}, "color"),
        ({"code": " "}, "code"),
        ({"polyline": "_p~iF~ps|U_"}, "polyline"),
        ({"polyline": "~" * 400 + "??"}, "polyline"),
        ({"polyline": "خط"}, "polyline"),
        ({"polyline": build_polyline([(5000, 0), (5000, 900)])}, "polyline"),
        ({"returnRouteId": str(uuid4())}, "returnRouteId"),
    ],
    ids=range(9),
)
async def test_invalid_input_names_its_field(dispatcher_client, fields, expected_field):
    response = await post_route(dispatcher_client, **fields)

    assert [field for field, _ in get_field_errors(response)] == [expected_field]


async def test_return_route_is_linked_in_both_directions(dispatcher_client):
    outbound = await create_route(dispatcher_client)

    inbound = await create_route(dispatcher_client, returnRouteId=outbound["id"])

    response = await dispatcher_client.get(f"/routes/{outbound['id']}")
    assert response.json()["returnRouteId"] == inbound["id"]


async def test_linking_a_return_route_unlinks_its_previous_pair(dispatcher_client):
    outbound = await create_route(dispatcher_client)
    previous_inbound = await create_route(dispatcher_client, returnRouteId=outbound["id"])

    await create_route(dispatcher_client, returnRouteId=outbound["id"])

    response = await dispatcher_client.get(f"/routes/{previous_inbound['id']}")
    assert response.json()["returnRouteId"] is None


async def test_driver_cannot_create_a_route(driver_client):
    response = await post_route(driver_client)

    assert response.status_code == 403
