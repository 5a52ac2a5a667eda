"""Arrivals and passenger counts."""

from collections.abc import Mapping, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import BigInteger, Integer, Uuid, any_, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm.attributes import set_committed_value

from wardiya.core.errors import InvalidFieldError
from wardiya.core.parameters import bind_array, bind_rows
from wardiya.routes.models import Stop
from wardiya.shifts.recording import clamp_recorded_at, flag_if_closed
from wardiya.trips.events import emit_trip_updated
from wardiya.trips.loads import update_trip_loads
from wardiya.trips.models import PassengerCount, StopEvent, Trip
from wardiya.trips.schemas import ArrivalCreate, PassengerCountCreate
from wardiya.trips.transitions import check_trip_started
from wardiya.trips.writes import TripWrite, load_written_trips

ArrivalWrite = TripWrite[ArrivalCreate]
CountWrite = TripWrite[PassengerCountCreate]

_SELECT_STOP_ROUTES = select(Stop.id, Stop.route_id).where(
    Stop.id == any_(bind_array("stop_ids", Uuid))
)
_TRIP_STOPS = bind_rows(trip_id=Uuid, stop_id=Uuid)
_LOCK_STOP_EVENTS = (
    select(StopEvent)
    .join(
        _TRIP_STOPS,
        (_TRIP_STOPS.c.trip_id == StopEvent.trip_id) & (_TRIP_STOPS.c.stop_id == StopEvent.stop_id),
    )
    .with_for_update(of=StopEvent, key_share=True)
)
_DELAYS = bind_rows(trip_id=Uuid, stop_seq=Integer, new_delay=BigInteger)
# The furthest stop sets the delay, so marking a skipped stop afterwards does not change it.
_UPDATE_DELAYS = (
    update(Trip)
    .where(
        Trip.id == _DELAYS.c.trip_id,
        ~exists().where(
            StopEvent.trip_id == Trip.id,
            StopEvent.seq > _DELAYS.c.stop_seq,
            StopEvent.arrived_at.is_not(None),
        ),
    )
    .values(delay_sec=_DELAYS.c.new_delay)
    .returning(Trip.id, Trip.delay_sec)
)


async def _check_stops_on_routes(
    session: AsyncSession, trips: Mapping[UUID, Trip], writes: Sequence[ArrivalWrite | CountWrite]
) -> None:
    """A stop of any version of the trip's route passes."""
    parameters = {"stop_ids": list({write.body.stop_id for write in writes})}
    rows = await session.execute(_SELECT_STOP_ROUTES, parameters)
    route_ids = {row.id: row.route_id for row in rows}
    for write in writes:
        stop_id, route_id = write.body.stop_id, trips[write.trip_id].route_id
        if route_ids.get(stop_id) != route_id:
            raise InvalidFieldError(
                "stopId", "stop_not_on_route", f"stop_id={stop_id} is not on route_id={route_id}"
            )


async def _insert_stop_event(session: AsyncSession, trip: Trip, stop_id: UUID) -> None:
    stop = await session.get_one(Stop, stop_id)
    planned_at = trip.planned_start + timedelta(seconds=stop.planned_offset_sec)
    await session.execute(
        insert(StopEvent)
        .values(trip_id=trip.id, stop_id=stop_id, seq=stop.seq, planned_at=planned_at)
        .on_conflict_do_nothing()
    )


async def _lock_existing_events(
    session: AsyncSession, writes: Sequence[ArrivalWrite]
) -> dict[ArrivalWrite, StopEvent]:
    parameters = {
        "trip_ids": [write.trip_id for write in writes],
        "stop_ids": [write.body.stop_id for write in writes],
    }
    rows = await session.scalars(_LOCK_STOP_EVENTS, parameters)
    events = {(event.trip_id, event.stop_id): event for event in rows}
    return {
        write: event
        for write in writes
        if (event := events.get((write.trip_id, write.body.stop_id)))
    }


async def lock_stop_events(
    session: AsyncSession, trips: Mapping[UUID, Trip], writes: Sequence[ArrivalWrite]
) -> dict[ArrivalWrite, StopEvent]:
    """Return each write's event. A stop of another version of the route gets an additional one."""
    events = await _lock_existing_events(session, writes)
    if unmatched_writes := [write for write in writes if write not in events]:
        await _check_stops_on_routes(session, trips, unmatched_writes)
        for write in unmatched_writes:
            await _insert_stop_event(session, trips[write.trip_id], write.body.stop_id)
        events = await _lock_existing_events(session, writes)
    return events


async def mark_arrivals(
    session: AsyncSession, trips: Mapping[UUID, Trip], events: Mapping[ArrivalWrite, StopEvent]
) -> set[Trip]:
    """Return the trips that have a new arrival. The first arrival at a stop wins."""
    delays_sec: dict[StopEvent, int] = {}
    for write, event in events.items():
        if event.arrived_at is None:
            trip = trips[write.trip_id]
            check_trip_started(trip)
            flag_if_closed(session, trip.shift)
            event.arrived_at = clamp_recorded_at(trip.shift, write.body.recorded_at)
            delays_sec[event] = round((event.arrived_at - event.planned_at).total_seconds())
    await session.flush()
    parameters = {
        "trip_ids": [event.trip_id for event in delays_sec],
        "stop_seqs": [event.seq for event in delays_sec],
        "new_delays": list(delays_sec.values()),
    }
    connection = await session.connection()
    for trip_id, delay_sec in await connection.execute(_UPDATE_DELAYS, parameters):
        set_committed_value(trips[trip_id], "delay_sec", delay_sec)
        emit_trip_updated(session, trips[trip_id], trips[trip_id].shift.driver_id)
    return {trips[event.trip_id] for event in delays_sec}


async def create_passenger_counts(
    session: AsyncSession, writes: Sequence[CountWrite]
) -> dict[CountWrite, PassengerCount]:
    trips = await load_written_trips(session, writes)
    await _check_stops_on_routes(session, trips, writes)
    counts = {}
    for write in writes:
        body, shift = write.body, trips[write.trip_id].shift
        if body.replaces_local_id == body.local_id:
            message = f"replaces_local_id is local_id={body.local_id}"
            raise InvalidFieldError("replacesLocalId", "replaces_itself", message)
        counts[write] = PassengerCount(
            id=write.record_id,
            trip_id=write.trip_id,
            stop_id=body.stop_id,
            boarded=body.boarded,
            alighted=body.alighted,
            recorded_at=clamp_recorded_at(shift, body.recorded_at),
            local_id=body.local_id,
            replaces_local_id=body.replaces_local_id,
        )
        flag_if_closed(session, shift)
    session.add_all(counts.values())
    await session.flush()
    await update_trip_loads(session, trips)
    return counts
