"""What a simulated bus has done by a given time. It depends only on the shift and the clock."""

import random
from collections.abc import Iterator
from datetime import datetime, timedelta
from uuid import UUID

import numpy as np

from dev_server.simulator.roster import SimulatedBus
from wardiya.api.sync import SyncItem
from wardiya.routes.schemas import RouteVersionResponse
from wardiya.routing.geometry import Line
from wardiya.tracking.schemas import LocationUpdateEvent
from wardiya.trips.schemas import ShiftDetailResponse, TripResponse

JAM_SEC = 90
SIGN_ON_TIME = timedelta(minutes=10)
ALIGHTING_TIME = timedelta(seconds=20)


def _find_version(shift: ShiftDetailResponse, trip: TripResponse) -> RouteVersionResponse:
    return next(item for item in shift.route_versions if item.id == trip.route_version_id)


def _list_arrival_times(bus: SimulatedBus, trip: TripResponse) -> list[datetime]:
    # One segment of each route is jammed. It changes hourly, so it is not learned as usual.
    jammed_seq = 3 + trip.planned_start.hour % 4
    return [
        event.planned_at + timedelta(seconds=bus.delay_sec + JAM_SEC * (event.seq >= jammed_seq))
        for event in trip.stop_events
    ]


def _build_write(
    kind: str, target_id: UUID, time: datetime, **fields: object
) -> tuple[datetime, SyncItem]:
    local_id = f"{kind}:{fields.get('stopId', '')}:{target_id}"
    body = {"localId": local_id, "recordedAt": time, **fields}
    return time, SyncItem(kind=kind, target_id=target_id, body=body)


def _list_trip_writes(bus: SimulatedBus, trip: TripResponse) -> Iterator[tuple[datetime, SyncItem]]:
    times = _list_arrival_times(bus, trip)
    if trip.actual_start is None:
        yield _build_write("trip.start", trip.id, times[0])
    generator, load = random.Random(trip.id.int), 0
    for event, time in zip(trip.stop_events, times, strict=True):
        boarded, alighted = generator.randint(1, 5), generator.randint(0, min(load, 4))
        if event is trip.stop_events[0]:
            boarded = bus.first_stop_boarded
        elif event is trip.stop_events[-1]:
            boarded, alighted = 0, load
        load += boarded - alighted
        if event.arrived_at is None:
            counts = {"boarded": boarded, "alighted": alighted}
            yield _build_write("trip.arrival", trip.id, time, stopId=event.stop_id)
            yield _build_write("trip.count", trip.id, time, stopId=event.stop_id, **counts)
    yield _build_write("trip.end", trip.id, times[-1] + ALIGHTING_TIME)


def list_due_writes(bus: SimulatedBus, shift: ShiftDetailResponse, now: datetime) -> list[SyncItem]:
    """Return the writes up to `now` that `shift` does not show yet, in order."""
    writes = []
    if shift.actual_start is None:
        writes.append(_build_write("shift.start", shift.id, shift.planned_start - SIGN_ON_TIME))
    for trip in shift.trips:
        if trip.actual_end is None:
            writes.extend(_list_trip_writes(bus, trip))
    last_arrival_time = _list_arrival_times(bus, shift.trips[-1])[-1]
    writes.append(_build_write("shift.end", shift.id, last_arrival_time + SIGN_ON_TIME))
    return [item for time, item in writes if time <= now]


def locate_bus(bus: SimulatedBus, shift: ShiftDetailResponse, now: datetime) -> LocationUpdateEvent:
    trip = next(
        (trip for trip in shift.trips if now < _list_arrival_times(bus, trip)[-1] + ALIGHTING_TIME),
        shift.trips[-1],
    )
    version, times = _find_version(shift, trip), _list_arrival_times(bus, trip)
    timestamps = [time.timestamp() for time in times]
    stop_distances_m = [stop.distance_m for stop in version.stops]
    distance_m = float(np.interp(now.timestamp(), timestamps, stop_distances_m))
    lat, lng = Line.decode(version.polyline).interpolate_point(distance_m)
    is_running = times[0] <= now < times[-1] + ALIGHTING_TIME
    return LocationUpdateEvent(
        trip_id=trip.id,
        lat=lat,
        lng=lng,
        recorded_at=now,
        route_distance_m=distance_m if is_running else None,
    )
