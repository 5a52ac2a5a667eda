"""A driver's writes on a trip."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.database import load_entity
from wardiya.core.idempotency import claim_local_id
from wardiya.core.schemas import QueuedBody
from wardiya.metrics.ratings import rate_completed_trip
from wardiya.shifts.access import load_accessible_shift
from wardiya.shifts.models import Shift
from wardiya.shifts.recording import clamp_recorded_at
from wardiya.trips.access import load_accessible_trip
from wardiya.trips.models import PassengerCount, StopEvent, Trip
from wardiya.trips.schemas import ArrivalCreate, PassengerCountCreate, TripStart
from wardiya.trips.stop_records import create_passenger_count, lock_stop_event, mark_arrival
from wardiya.trips.transitions import apply_trip_end, apply_trip_start
from wardiya.users.models import Principal


async def _lock_shift_and_trip(
    session: AsyncSession, driver: Principal, trip_id: UUID
) -> tuple[Shift, Trip]:
    """Lock the shift first, as every other state change does."""
    shift_id = (await load_entity(session, Trip, trip_id)).shift_id
    shift = await load_accessible_shift(session, driver, shift_id, for_update=True)
    return shift, await load_entity(session, Trip, trip_id, for_update=True)


async def record_trip_start(
    session: AsyncSession, driver: Principal, trip_id: UUID, body: TripStart
) -> Trip:
    claim = await claim_local_id(session, driver.id, body.local_id, "trip.start", trip_id)
    if claim.is_repeat:
        return await session.get_one(Trip, claim.record_id)
    shift, trip = await _lock_shift_and_trip(session, driver, trip_id)
    started_at = clamp_recorded_at(shift, body.recorded_at)
    await apply_trip_start(session, shift, trip, started_at, body.route_version_id)
    return trip


async def record_trip_end(
    session: AsyncSession, driver: Principal, trip_id: UUID, body: QueuedBody
) -> Trip:
    claim = await claim_local_id(session, driver.id, body.local_id, "trip.end", trip_id)
    if claim.is_repeat:
        return await session.get_one(Trip, claim.record_id)
    shift, trip = await _lock_shift_and_trip(session, driver, trip_id)
    apply_trip_end(session, shift, trip, clamp_recorded_at(shift, body.recorded_at))
    await rate_completed_trip(session, trip)
    return trip


async def record_arrival(
    session: AsyncSession, driver: Principal, trip_id: UUID, body: ArrivalCreate
) -> StopEvent:
    trip = await load_accessible_trip(session, driver, trip_id)
    event = await lock_stop_event(session, trip, body.stop_id)
    claim = await claim_local_id(session, driver.id, body.local_id, "trip.arrival", event.id)
    if claim.is_repeat:
        return await session.get_one(StopEvent, claim.record_id)
    if event.arrived_at is None:
        await mark_arrival(session, trip, event, body.recorded_at)
        await rate_completed_trip(session, trip)
    return event


async def record_passenger_count(
    session: AsyncSession, driver: Principal, trip_id: UUID, body: PassengerCountCreate
) -> PassengerCount:
    claim = await claim_local_id(session, driver.id, body.local_id, "trip.count")
    if claim.is_repeat:
        return await session.get_one(PassengerCount, claim.record_id)
    trip = await load_accessible_trip(session, driver, trip_id)
    return await create_passenger_count(session, trip, claim.record_id, body)
