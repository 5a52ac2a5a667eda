import pytest

from tests.support.routes import (
    build_polyline,
    build_route_payload,
    build_stop,
    build_waypoint,
    create_route,
)

CORNER_POLYLINE = build_polyline([(0, 0), (0, 1000), (1000, 1000), (1000, 2000)])


def get_maneuver_types(route):
    return [maneuver["type"] for maneuver in route["maneuvers"]]


async def test_line_that_joins_the_stops_is_approximate_and_has_no_maneuvers(dispatcher_client):
    route = await create_route(dispatcher_client)

    assert (route["isLineApproximate"], route["maneuvers"]) == (True, [])


async def test_supplied_line_is_kept(dispatcher_client):
    route = await create_route(dispatcher_client, polyline=CORNER_POLYLINE)

    assert (route["polyline"], route["isLineApproximate"]) == (CORNER_POLYLINE, False)


async def test_stop_distance_follows_the_supplied_line(dispatcher_client):
    stops = [build_stop(0, 0), build_stop(500, 990)]

    route = await create_route(dispatcher_client, polyline=CORNER_POLYLINE, stops=stops)

    assert route["stops"][1]["distanceM"] == pytest.approx(1500, abs=3)


async def test_waypoint_becomes_a_turn(dispatcher_client):
    stops = [build_stop(0, 0), build_stop(500, 500, waypoints=[build_waypoint(0, 500)])]

    route = await create_route(dispatcher_client, stops=stops)

    assert get_maneuver_types(route) == ["right"]


async def test_corner_of_straight_segments_at_a_stop_is_not_a_turn(dispatcher_client):
    stops = [
        build_stop(0, 0),
        build_stop(500, 500, waypoints=[build_waypoint(0, 500)]),
        build_stop(500, 1500),
    ]

    route = await create_route(dispatcher_client, stops=stops)

    assert get_maneuver_types(route) == ["right"]


async def test_stop_off_the_supplied_line_replaces_only_its_legs(dispatcher_client):
    stops = [build_stop(0, 0), build_stop(500, 1000), build_stop(500, 2000), build_stop(1000, 2000)]

    route = await create_route(dispatcher_client, polyline=CORNER_POLYLINE, stops=stops)

    distances_m = [stop["distanceM"] for stop in route["stops"]]
    assert distances_m == pytest.approx([0, 1500, 2500, 3000], abs=3)


async def test_preview_equals_the_saved_route(dispatcher_client):
    route = await create_route(dispatcher_client)

    response = await dispatcher_client.post("/route-previews", json=build_route_payload())

    assert response.json() == {
        "polyline": route["polyline"],
        "isLineApproximate": True,
        "lengthM": route["lengthM"],
        "plannedOffsetsSec": [stop["plannedOffsetSec"] for stop in route["stops"]],
    }
