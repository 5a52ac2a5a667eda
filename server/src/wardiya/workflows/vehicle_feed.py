"""The GTFS-Realtime feed of vehicle positions. It holds nothing that identifies a driver."""

import math
from datetime import timedelta
from zoneinfo import ZoneInfo

from google.transit.gtfs_realtime_pb2 import FeedHeader, FeedMessage, VehiclePosition
from sqlalchemy import RowMapping, Text, cast, select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.clock import get_now
from wardiya.routes.models import Route
from wardiya.shifts.models import Shift, ShiftStatus
from wardiya.tracking.models import LatestPosition
from wardiya.trips.models import Trip, TripStatus
from wardiya.vehicles.models import Vehicle

MAX_POSITION_AGE = timedelta(minutes=5)

# The lowest percentage of capacity for each status. Capacity includes standing passengers.
_OCCUPANCY_BANDS = (
    (100, VehiclePosition.FULL),
    (90, VehiclePosition.CRUSHED_STANDING_ROOM_ONLY),
    (60, VehiclePosition.STANDING_ROOM_ONLY),
    (40, VehiclePosition.FEW_SEATS_AVAILABLE),
    (1, VehiclePosition.MANY_SEATS_AVAILABLE),
    (0, VehiclePosition.EMPTY),
)

# Ids are read as text, because building and formatting UUID objects dominates a large feed.
_SELECT_RUNNING_TRIPS = (
    select(
        cast(Trip.id, Text),
        Trip.external_trip_id,
        Trip.planned_start,
        Trip.load,
        cast(Trip.route_id, Text),
        Route.gtfs_route_id,
        Route.gtfs_direction_id,
        cast(Shift.vehicle_id, Text),
        Vehicle.fleet_no,
        Vehicle.plate,
        Vehicle.capacity,
        LatestPosition.lat,
        LatestPosition.lng,
        LatestPosition.heading,
        LatestPosition.speed_mps,
        LatestPosition.recorded_at,
    )
    .select_from(Shift)
    .join(LatestPosition, LatestPosition.shift_id == Shift.id)
    .join(Trip, Trip.id == LatestPosition.trip_id)
    .join(Route, Route.id == Trip.route_id)
    .join(Vehicle, Vehicle.id == Shift.vehicle_id)
    .where(Shift.status == ShiftStatus.ACTIVE, Trip.status == TripStatus.RUNNING)
)


def _describe_trip(row: RowMapping, time_zone: ZoneInfo) -> dict[str, object]:
    start = row["planned_start"].astimezone(time_zone)
    return {
        "trip_id": row["external_trip_id"] or row["id"],
        "route_id": row["gtfs_route_id"] or row["route_id"],
        "direction_id": row["gtfs_direction_id"],
        "start_date": start.date().isoformat().replace("-", ""),
        "start_time": start.time().isoformat("seconds"),
    }


def _describe_vehicle(row: RowMapping, time_zone: ZoneInfo) -> dict[str, object]:
    # Rounded up, so that only a bus without passengers is empty.
    percentage = math.ceil(100 * row["load"] / row["capacity"])
    return {
        "trip": _describe_trip(row, time_zone),
        "vehicle": {
            "id": row["vehicle_id"],
            "label": row["fleet_no"],
            "license_plate": row["plate"],
        },
        "position": {
            "latitude": row["lat"],
            "longitude": row["lng"],
            "bearing": row["heading"],
            "speed": row["speed_mps"],
        },
        "timestamp": int(row["recorded_at"].timestamp()),
        "occupancy_percentage": percentage,
        "occupancy_status": next(status for low, status in _OCCUPANCY_BANDS if percentage >= low),
    }


async def build_vehicle_feed(session: AsyncSession, time_zone: ZoneInfo) -> bytes:
    now = get_now()
    rows = await session.execute(
        _SELECT_RUNNING_TRIPS.where(LatestPosition.recorded_at >= now - MAX_POSITION_AGE)
    )
    feed = FeedMessage(
        header=FeedHeader(
            gtfs_realtime_version="2.0",
            incrementality=FeedHeader.FULL_DATASET,
            timestamp=int(now.timestamp()),
        ),
        entity=[
            {"id": row["id"], "vehicle": _describe_vehicle(row, time_zone)}
            for row in rows.mappings()
        ],
    )
    return bytes(feed.SerializeToString())
