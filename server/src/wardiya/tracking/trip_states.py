"""What a position update needs to know about its trip."""

from collections.abc import Collection
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.routes.models import Stop
from wardiya.shifts.models import Shift, ShiftStatus
from wardiya.trips.models import StopEvent, Trip, TripStatus


class TripState(NamedTuple):
    trip_id: UUID
    shift_id: UUID
    driver_id: UUID
    route_version_id: UUID
    shift_status: ShiftStatus
    status: TripStatus
    planned_start: datetime
    delay_sec: int
    last_stop_distance_m: float | None
    """Distance along the route of the furthest stop with an arrival."""


_LAST_STOP_DISTANCE_M = (
    select(func.max(Stop.distance_m))
    .join(StopEvent)
    .where(StopEvent.trip_id == Trip.id, StopEvent.arrived_at.is_not(None))
    .scalar_subquery()
)
_SELECT_STATES = (
    select(
        Trip.id,
        Trip.shift_id,
        Shift.driver_id,
        Trip.route_version_id,
        Shift.status,
        Trip.status,
        Trip.planned_start,
        Trip.delay_sec,
        _LAST_STOP_DISTANCE_M,
    )
    .join(Trip.shift)
    .where(Trip.id == any_(bindparam("trip_ids", type_=ARRAY(Uuid))))
)


async def load_trip_states(
    session: AsyncSession, trip_ids: Collection[UUID]
) -> dict[UUID, TripState]:
    connection = await session.connection()
    rows = await connection.execute(_SELECT_STATES, {"trip_ids": list(trip_ids)})
    return {row[0]: TripState(*row) for row in rows}
