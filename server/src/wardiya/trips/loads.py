"""The number of passengers on board, which is stored with the trip."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Uuid, any_, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from wardiya.core.parameters import bind_array
from wardiya.trips.models import PassengerCount, Trip

_replacement = aliased(PassengerCount)

IS_COUNT_EFFECTIVE = ~exists().where(
    _replacement.trip_id == PassengerCount.trip_id,
    _replacement.replaces_local_id == PassengerCount.local_id,
)
"""Condition on PassengerCount: no other record replaces it."""

# GREATEST ignores NULL, so a trip without counts has 0.
_LOAD = (
    select(func.greatest(func.sum(PassengerCount.boarded - PassengerCount.alighted), 0))
    .where(PassengerCount.trip_id == Trip.id, IS_COUNT_EFFECTIVE)
    .scalar_subquery()
)
_IS_LISTED = Trip.id == any_(bind_array("trip_ids", Uuid))
_LOCK_TRIPS = select(Trip.id).where(_IS_LISTED).with_for_update(key_share=True)
_UPDATE_LOADS = update(Trip).where(_IS_LISTED).values(load=_LOAD)


async def update_trip_loads(session: AsyncSession, trip_ids: Collection[UUID]) -> None:
    """Call after new counts of the trips have been flushed."""
    parameters = {"trip_ids": list(trip_ids)}
    connection = await session.connection()
    # The sum's snapshot must be taken after the lock, to include a concurrent transaction's count.
    await connection.execute(_LOCK_TRIPS, parameters)
    await connection.execute(_UPDATE_LOADS, parameters)
