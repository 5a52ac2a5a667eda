"""Route payloads on a plane whose coordinates are meters east and north of ORIGIN."""

import math

import polyline

from wardiya.routing.geometry import GEOD, Line, Point

ORIGIN = Point(25.1, 55.2)


def build_point(east_m, north_m):
    azimuth = math.degrees(math.atan2(east_m, north_m))
    lng, lat, _ = GEOD.fwd(ORIGIN.lng, ORIGIN.lat, azimuth, math.hypot(east_m, north_m))
    return Point(lat, lng)


def build_line(positions):
    return Line([build_point(*position) for position in positions])


def build_polyline(positions):
    return polyline.encode([build_point(*position) for position in positions])


def build_waypoint(east_m, north_m):
    return build_point(east_m, north_m)._asdict()


def build_stop(east_m, north_m, **fields):
    return {"name": f"Stop {east_m},{north_m}", **build_waypoint(east_m, north_m), **fields}


def build_route_payload(**fields):
    stops = [build_stop(0, 0), build_stop(0, 1000), build_stop(1000, 1000)]
    return {"code": "C09", "name": "Harbor – Market", "color": "#7C3AED", "stops": stops} | fields


async def post_route(client, **fields):
    return await client.post("/routes", json=build_route_payload(**fields))


async def create_route(client, **fields):
    return (await post_route(client, **fields)).raise_for_status().json()
