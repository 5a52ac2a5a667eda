"""Calculation of a route version. These functions block, so run them in a thread."""

from wardiya.routes.line import build_route_line, find_route_maneuvers
from wardiya.routes.models import RouteVersion, Stop
from wardiya.routes.offsets import calculate_offsets
from wardiya.routes.schemas import RouteCreate, RoutePreviewRequest, RoutePreviewResponse
from wardiya.routing.provider import RoutingProvider


def build_version(body: RouteCreate, provider: RoutingProvider) -> RouteVersion:
    """Return a version with its stops, not yet assigned to a route."""
    route_line = build_route_line(body.stops, body.polyline, provider)
    offsets_sec = calculate_offsets(body.stops, route_line.stop_distances_m)
    maneuvers = find_route_maneuvers(route_line, body.stops, provider)
    stops = [
        Stop(
            seq=index + 1,
            name=stop.name,
            name_ar=stop.name_ar,
            lat=stop.lat,
            lng=stop.lng,
            instruction=stop.instruction or None,
            dwell_sec=stop.dwell_sec,
            distance_m=round(route_line.stop_distances_m[index], 1),
            planned_offset_sec=offsets_sec[index],
            is_offset_fixed=stop.planned_offset_sec is not None,
            waypoints=[waypoint.model_dump() for waypoint in stop.waypoints] if index else [],
        )
        for index, stop in enumerate(body.stops)
    ]
    return RouteVersion(
        polyline=route_line.line.encode(),
        source_polyline=body.polyline or None,
        is_line_approximate=route_line.is_approximate,
        length_m=round(route_line.line.length_m, 1),
        run_time_sec=offsets_sec[-1],
        maneuvers=[maneuver.model_dump(mode="json") for maneuver in maneuvers],
        stops=stops,
    )


def build_preview(body: RoutePreviewRequest, provider: RoutingProvider) -> RoutePreviewResponse:
    route_line = build_route_line(body.stops, body.polyline, provider)
    return RoutePreviewResponse(
        polyline=route_line.line.encode(),
        is_line_approximate=route_line.is_approximate,
        length_m=round(route_line.line.length_m, 1),
        planned_offsets_sec=calculate_offsets(body.stops, route_line.stop_distances_m),
    )
