"""The records of a feed's files, except stop_times.txt."""

from collections.abc import Collection
from dataclasses import dataclass
from typing import TypeVar

from wardiya.gtfs import values
from wardiya.gtfs.table import Parser, TableReader
from wardiya.routing.geometry import Point

RecordT = TypeVar("RecordT")

# Bus and trolleybus, then the extended types of coach, bus and trolleybus services.
_BUS_ROUTE_TYPES = {3, 11, *range(200, 210), *range(700, 717), 800}


@dataclass(frozen=True)
class FeedRoute:
    route_id: str
    agency_name: str
    short_name: str
    long_name: str
    long_name_ar: str | None
    color: str | None
    is_bus: bool


@dataclass(frozen=True)
class FeedTrip:
    route: FeedRoute
    direction: int
    shape_id: str


@dataclass(frozen=True)
class FeedStop:
    name: str
    name_ar: str | None
    point: Point


class ArabicNames:
    """translations.txt, which names its subject by record id or by the original text."""

    def __init__(self, reader: TableReader) -> None:
        columns = ("field_name", "language", "translation", "record_id", "field_value")
        parsers = dict.fromkeys(columns, values.parse_text)
        self._translations = {
            (field_name, record_id, "" if record_id else text): translation
            for field_name, language, translation, record_id, text in reader.read_rows(
                "translations.txt", parsers, optional=columns
            )
            if language.lower().partition("-")[0] == "ar"
        }

    def find_name(self, field_name: str, record_id: str, text: str) -> str | None:
        by_id = self._translations.get((field_name, record_id, ""))
        return by_id or self._translations.get((field_name, "", text)) or None


def _add_record(
    reader: TableReader, records: dict[str, RecordT], column: str, record_id: str, record: RecordT
) -> None:
    """Published feeds repeat whole rows, so only a conflicting repeat is an error."""
    if records.setdefault(record_id, record) != record:
        raise reader.build_error(column, record_id, "gtfs_duplicate_value")


def read_routes(reader: TableReader, arabic_names: ArabicNames) -> dict[str, FeedRoute]:
    agency_parsers = dict.fromkeys(("agency_id", "agency_name"), values.parse_text)
    agency_names = dict(reader.read_rows("agency.txt", agency_parsers, optional=["agency_id"]))
    default_agency_name = next(iter(agency_names.values()), "")
    optional: dict[str, Parser] = {
        "agency_id": values.parse_text,
        "route_short_name": values.parse_text,
        "route_long_name": values.parse_text,
        "route_color": values.parse_color,
    }
    parsers = {"route_id": values.parse_id, "route_type": values.parse_integer, **optional}
    routes: dict[str, FeedRoute] = {}
    for route_id, route_type, agency_id, short_name, long_name, color in reader.read_rows(
        "routes.txt", parsers, optional
    ):
        route = FeedRoute(
            route_id=route_id,
            agency_name=agency_names.get(agency_id, default_agency_name),
            short_name=short_name,
            long_name=long_name,
            long_name_ar=arabic_names.find_name("route_long_name", route_id, long_name),
            color=color,
            is_bus=route_type in _BUS_ROUTE_TYPES,
        )
        _add_record(reader, routes, "route_id", route_id, route)
    return routes


def read_trips(reader: TableReader, routes: dict[str, FeedRoute]) -> dict[str, FeedTrip]:
    optional: dict[str, Parser] = {"direction_id": values.parse_direction, "shape_id": str}
    parsers = {"trip_id": values.parse_id, "route_id": routes.__getitem__, **optional}
    trips: dict[str, FeedTrip] = {}
    for trip_id, route, direction, shape_id in reader.read_rows("trips.txt", parsers, optional):
        _add_record(reader, trips, "trip_id", trip_id, FeedTrip(route, direction, shape_id))
    return trips


def read_stops(reader: TableReader, arabic_names: ArabicNames) -> dict[str, FeedStop]:
    parsers: dict[str, Parser] = {
        "stop_id": values.parse_id,
        "stop_name": values.parse_text,
        "stop_lat": lambda text: values.parse_latitude(text) if text else None,
        "stop_lon": lambda text: values.parse_longitude(text) if text else None,
        "location_type": str,
    }
    stops: dict[str, FeedStop] = {}
    for stop_id, name, lat, lng, location_type in reader.read_rows(
        "stops.txt", parsers, optional=["location_type"]
    ):
        if lat is not None and lng is not None:
            name_ar = arabic_names.find_name("stop_name", stop_id, name)
            stop = FeedStop(name or stop_id, name_ar, Point(lat, lng))
            _add_record(reader, stops, "stop_id", stop_id, stop)
        # Only generic nodes and boarding areas may omit their coordinates.
        elif location_type not in ("3", "4"):
            raise reader.build_error("stop_lat" if lat is None else "stop_lon", "")
    return stops


def read_shapes(reader: TableReader, shape_ids: Collection[str]) -> dict[str, list[Point]]:
    parsers: dict[str, Parser] = {
        "shape_id": values.parse_id,
        "shape_pt_sequence": values.parse_sequence,
        "shape_pt_lat": values.parse_latitude,
        "shape_pt_lon": values.parse_longitude,
    }
    shapes: dict[str, dict[int, Point]] = {}
    for shape_id, sequence, lat, lng in reader.read_rows("shapes.txt", parsers):
        if shape_id in shape_ids:
            shapes.setdefault(shape_id, {})[sequence] = Point(lat, lng)
    return {
        shape_id: [points[sequence] for sequence in sorted(points)]
        for shape_id, points in shapes.items()
    }
