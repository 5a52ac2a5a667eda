"""A driver's start and end of a trip."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.database import load_entity
from wardiya.core.idempotency import claim_local_id
from wardiya.core.schemas import QueuedBody
from wardiya.metrics.ratings import rate_completed_trip
from wardiya.shifts.access import load_accessible_shift
from wardiya.shifts.models import Shift
from wardiya.shifts.recording import clamp_recorded_at
from wardiya.trips.models import Trip
from wardiya.trips.schemas import TripStart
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
