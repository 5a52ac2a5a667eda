"""Conversion of a feed to routes. It blocks and uses no database, so run it in a thread."""

import zlib
from collections.abc import Callable
from dataclasses import dataclass, field

import polyline
from pydantic import ValidationError

from wardiya.core.errors import InvalidFieldError
from wardiya.gtfs.archive import FeedSource, open_feed
from wardiya.gtfs.patterns import Pattern, read_patterns
from wardiya.gtfs.records import (
    ArabicNames,
    FeedRoute,
    read_routes,
    read_shapes,
    read_stops,
    read_trips,
)
from wardiya.gtfs.schemas import SkippedRoute, SkipReason
from wardiya.gtfs.table import TableReader
from wardiya.routes.models import RouteVersion
from wardiya.routes.schemas import MAX_CODE_LENGTH, MAX_DWELL_SEC, RouteCreate, StopCreate
from wardiya.routes.versions import build_version
from wardiya.routing.geometry import Point
from wardiya.routing.provider import RoutingProvider

_MAX_NAME_LENGTH = 120
_DEFAULT_COLORS = ("#7C3AED", "#0F766E", "#C2410C", "#1D4ED8", "#BE185D", "#4D7C0F")
_READING_SHARE = 0.7


@dataclass(frozen=True)
class ImportedRoute:
    agency_name: str
    route_id: str
    direction_id: int
    body: RouteCreate
    version: RouteVersion
    has_feed_color: bool


@dataclass
class Feed:
    bus_lines: list[list[ImportedRoute]] = field(default_factory=list)
    """Each entry holds the one or two directions of a GTFS route."""
    skipped: list[SkippedRoute] = field(default_factory=list)


def _truncate_name(name: str | None) -> str | None:
    return name and name[:_MAX_NAME_LENGTH]


def _build_names(route: FeedRoute, pattern: Pattern, is_pair: bool) -> tuple[str, str | None]:
    """Two directions share the feed's name, so each is named after its first and last stops."""
    first, last = pattern.stops[0], pattern.stops[-1]
    is_loop = first.name == last.name
    if is_loop or (route.long_name and not is_pair):
        suffix = f" ({pattern.direction + 1})" if is_pair else ""
        name_ar = route.long_name_ar if route.long_name else first.name_ar
        return (route.long_name or first.name) + suffix, name_ar and name_ar + suffix
    name_ar = first.name_ar and last.name_ar and f"{first.name_ar} – {last.name_ar}"
    return f"{first.name} – {last.name}", name_ar


def _get_code(route: FeedRoute) -> str:
    return (route.short_name or route.route_id)[:MAX_CODE_LENGTH]


def _build_body(
    route: FeedRoute, pattern: Pattern, shape: list[Point] | None, is_pair: bool
) -> RouteCreate:
    name, name_ar = _build_names(route, pattern, is_pair)
    # A timetable that gives every stop the same time says nothing about the run time.
    has_times = any(pattern.offsets_sec)
    stops = [
        StopCreate(
            name=stop.name[:_MAX_NAME_LENGTH],
            name_ar=_truncate_name(stop.name_ar),
            lat=round(stop.point.lat, 6),
            lng=round(stop.point.lng, 6),
            dwell_sec=min(dwell_sec, MAX_DWELL_SEC),
            planned_offset_sec=offset_sec if has_times else None,
        )
        for stop, offset_sec, dwell_sec in zip(
            pattern.stops, pattern.offsets_sec, pattern.dwells_sec, strict=True
        )
    ]
    color_index = zlib.crc32(route.route_id.encode()) % len(_DEFAULT_COLORS)
    return RouteCreate(
        code=_get_code(route),
        name=name[:_MAX_NAME_LENGTH],
        name_ar=_truncate_name(name_ar),
        color=route.color or _DEFAULT_COLORS[color_index],
        polyline=polyline.encode([*shape]) if shape else None,
        stops=stops,
    )


def _convert_pattern(
    route: FeedRoute, direction: int, body: RouteCreate, provider: RoutingProvider
) -> ImportedRoute:
    try:
        version = build_version(body, provider)
    except InvalidFieldError as error:
        if error.response.fields[0].field != "polyline":
            raise
        version = build_version(body.model_copy(update={"polyline": None}), provider)
    return ImportedRoute(
        agency_name=route.agency_name[:_MAX_NAME_LENGTH],
        route_id=route.route_id,
        direction_id=direction,
        body=body,
        version=version,
        has_feed_color=route.color is not None,
    )


def _convert_route(
    route: FeedRoute,
    patterns: list[Pattern],
    shapes: dict[str, list[Point]],
    provider: RoutingProvider,
) -> list[ImportedRoute] | SkipReason:
    if not patterns:
        return SkipReason.NO_TRIPS if route.is_bus else SkipReason.NOT_BUS
    directions = []
    try:
        for pattern in patterns:
            body = _build_body(route, pattern, shapes.get(pattern.shape_id), len(patterns) == 2)
            directions.append(_convert_pattern(route, pattern.direction, body, provider))
    except InvalidFieldError as error:
        is_too_far = error.response.code == "stop_too_far"
        return SkipReason.STOP_TOO_FAR if is_too_far else SkipReason.OUT_OF_LIMITS
    except ValidationError:
        return SkipReason.OUT_OF_LIMITS
    return directions


def read_feed(
    source: FeedSource, provider: RoutingProvider, report_progress: Callable[[float], None]
) -> Feed:
    """Raise FeedError for a broken feed. `report_progress` receives values from 0 to 1."""
    with open_feed(source) as files:
        reader = TableReader(files, lambda fraction: report_progress(fraction * _READING_SHARE))
        arabic_names = ArabicNames(reader)
        routes = read_routes(reader, arabic_names)
        patterns = read_patterns(
            reader, read_trips(reader, routes), read_stops(reader, arabic_names)
        )
        shape_ids = {pattern.shape_id for group in patterns.values() for pattern in group}
        shapes = read_shapes(reader, shape_ids)
    feed = Feed()
    for index, route in enumerate(routes.values()):
        outcome = _convert_route(route, patterns.get(route, []), shapes, provider)
        if isinstance(outcome, SkipReason):
            name = route.long_name[:_MAX_NAME_LENGTH]
            feed.skipped.append(SkippedRoute(code=_get_code(route), name=name, reason=outcome))
        else:
            feed.bus_lines.append(outcome)
        report_progress(_READING_SHARE + (1 - _READING_SHARE) * (index + 1) / len(routes))
    return feed
