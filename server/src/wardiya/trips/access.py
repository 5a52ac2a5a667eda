from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from wardiya.core.errors import NotFoundError
from wardiya.shifts.access import check_shift_access
from wardiya.trips.models import Trip
from wardiya.users.models import Principal

_SELECT_TRIP = (
    select(Trip)
    .options(joinedload(Trip.shift, innerjoin=True))
    .where(Trip.id == bindparam("trip_id"))
)


async def load_accessible_trip(session: AsyncSession, principal: Principal, trip_id: UUID) -> Trip:
    """Return the trip with `trip.shift` loaded."""
    trip = await session.scalar(_SELECT_TRIP, {"trip_id": trip_id})
    if trip is None:
        raise NotFoundError("Trip", trip_id)
    check_shift_access(principal, trip.shift)
    return trip
