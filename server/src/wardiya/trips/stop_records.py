"""Arrivals and passenger counts."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm.attributes import set_committed_value

from wardiya.core.errors import InvalidFieldError
from wardiya.routes.models import Stop
from wardiya.shifts.recording import clamp_recorded_at, flag_if_closed
from wardiya.trips.events import emit_trip_updated
from wardiya.trips.models import PassengerCount, StopEvent, Trip
from wardiya.trips.schemas import PassengerCountCreate
from wardiya.trips.transitions import check_trip_started

_SELECT_STOP_OFFSET = select(Stop.seq, Stop.planned_offset_sec).where(
    Stop.id == bindparam("stop_id"), Stop.route_id == bindparam("route_id")
)
_LOCK_STOP_EVENT = (
    select(StopEvent)
    .where(StopEvent.trip_id == bindparam("trip_id"), StopEvent.stop_id == bindparam("stop_id"))
    .with_for_update(key_share=True)
)
# The furthest stop sets the delay, so marking a skipped stop afterwards does not change it.
_UPDATE_DELAY = (
    update(Trip)
    .where(
        Trip.id == bindparam("trip_id"),
        ~exists().where(
            StopEvent.trip_id == Trip.id,
            StopEvent.seq > bindparam("stop_seq"),
            StopEvent.arrived_at.is_not(None),
        ),
    )
    .values(delay_sec=bindparam("new_delay_sec"))
    .returning(Trip.id)
)


async def _load_stop_offset(session: AsyncSession, trip: Trip, stop_id: UUID) -> tuple[int, int]:
    """Return `(seq, planned_offset_sec)` of a stop on any version of the trip's route."""
    parameters = {"stop_id": stop_id, "route_id": trip.route_id}
    row = (await session.execute(_SELECT_STOP_OFFSET, parameters)).first()
    if row is None:
        raise InvalidFieldError(
            "stopId", "stop_not_on_route", f"stop_id={stop_id} is not on route_id={trip.route_id}"
        )
    return row.seq, row.planned_offset_sec


async def lock_stop_event(session: AsyncSession, trip: Trip, stop_id: UUID) -> StopEvent:
    """Return the stop's event. A stop of another version of the route gets an additional one."""
    key = {"trip_id": trip.id, "stop_id": stop_id}
    if event := await session.scalar(_LOCK_STOP_EVENT, key):
        return event
    seq, offset_sec = await _load_stop_offset(session, trip, stop_id)
    planned_at = trip.planned_start + timedelta(seconds=offset_sec)
    await session.execute(
        insert(StopEvent).values(**key, seq=seq, planned_at=planned_at).on_conflict_do_nothing()
    )
    return (await session.scalars(_LOCK_STOP_EVENT, key)).one()


async def mark_arrival(
    session: AsyncSession, trip: Trip, event: StopEvent, recorded_at: datetime | None
) -> None:
    check_trip_started(trip)
    shift = trip.shift
    flag_if_closed(session, shift)
    event.arrived_at = clamp_recorded_at(shift, recorded_at)
    delay_sec = round((event.arrived_at - event.planned_at).total_seconds())
    await session.flush()
    parameters = {"trip_id": trip.id, "stop_seq": event.seq, "new_delay_sec": delay_sec}
    connection = await session.connection()
    if await connection.scalar(_UPDATE_DELAY, parameters):
        set_committed_value(trip, "delay_sec", delay_sec)
        emit_trip_updated(session, trip, shift.driver_id)


async def create_passenger_count(
    session: AsyncSession, trip: Trip, count_id: UUID, body: PassengerCountCreate
) -> PassengerCount:
    if body.replaces_local_id == body.local_id:
        raise InvalidFieldError(
            "replacesLocalId", "replaces_itself", f"replaces_local_id is local_id={body.local_id}"
        )
    await _load_stop_offset(session, trip, body.stop_id)
    count = PassengerCount(
        id=count_id,
        trip_id=trip.id,
        stop_id=body.stop_id,
        boarded=body.boarded,
        alighted=body.alighted,
        recorded_at=clamp_recorded_at(trip.shift, body.recorded_at),
        local_id=body.local_id,
        replaces_local_id=body.replaces_local_id,
    )
    flag_if_closed(session, trip.shift)
    session.add(count)
    await session.flush()
    return count
