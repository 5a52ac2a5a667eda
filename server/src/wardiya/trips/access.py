from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Uuid, any_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from wardiya.core.errors import NotFoundError
from wardiya.core.parameters import bind_array
from wardiya.shifts.access import check_shift_access
from wardiya.trips.models import Trip
from wardiya.users.models import Principal

_SELECT_TRIPS = (
    select(Trip)
    .options(joinedload(Trip.shift, innerjoin=True))
    .where(Trip.id == any_(bind_array("trip_ids", Uuid)))
)


async def load_accessible_trips(
    session: AsyncSession, requests: Collection[tuple[Principal, UUID]]
) -> dict[UUID, Trip]:
    """Check each `(principal, trip_id)`, and return the trips with `trip.shift` loaded."""
    parameters = {"trip_ids": list({trip_id for _, trip_id in requests})}
    trips = {trip.id: trip for trip in await session.scalars(_SELECT_TRIPS, parameters)}
    for principal, trip_id in requests:
        if trip_id not in trips:
            raise NotFoundError("Trip", trip_id)
        check_shift_access(principal, trips[trip_id].shift)
    return trips


async def load_accessible_trip(session: AsyncSession, principal: Principal, trip_id: UUID) -> Trip:
    return (await load_accessible_trips(session, [(principal, trip_id)]))[trip_id]
