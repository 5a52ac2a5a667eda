"""SQL about trips that several features share."""

from datetime import timedelta

from sqlalchemy import exists, func, select
from sqlalchemy.orm import aliased

from wardiya.core.rules import ON_TIME_EARLY_SEC, ON_TIME_LATE_SEC
from wardiya.shifts.models import Shift
from wardiya.trips.models import PassengerCount, StopEvent, Trip

_replacement = aliased(PassengerCount)

IS_COUNT_EFFECTIVE = ~exists().where(
    _replacement.trip_id == PassengerCount.trip_id,
    _replacement.replaces_local_id == PassengerCount.local_id,
)
"""Condition on PassengerCount: no other record replaces it."""

TRIP_LOAD = (
    select(func.greatest(func.sum(PassengerCount.boarded - PassengerCount.alighted), 0))
    .where(PassengerCount.trip_id == Trip.id, IS_COUNT_EFFECTIVE)
    .correlate(Trip)
    .scalar_subquery()
)
"""Column for a query on Trip. GREATEST ignores NULL, so a trip without counts has 0."""

SHIFT_TRIP_COUNT = (
    select(func.count()).where(Trip.shift_id == Shift.id).correlate(Shift).scalar_subquery()
)
"""Column for a query on Shift."""

IS_ARRIVAL_ON_TIME = StopEvent.arrived_at.between(
    StopEvent.planned_at - timedelta(seconds=ON_TIME_EARLY_SEC),
    StopEvent.planned_at + timedelta(seconds=ON_TIME_LATE_SEC),
)
"""Condition on StopEvent. It is NULL for a stop without an arrival."""
