"""SQL about trips that several features share."""

from datetime import timedelta

from sqlalchemy import func, select

from wardiya.core.rules import ON_TIME_EARLY_SEC, ON_TIME_LATE_SEC
from wardiya.shifts.models import Shift
from wardiya.trips.models import StopEvent, Trip

SHIFT_TRIP_COUNT = (
    select(func.count()).where(Trip.shift_id == Shift.id).correlate(Shift).scalar_subquery()
)
"""Column for a query on Shift."""

IS_ARRIVAL_ON_TIME = StopEvent.arrived_at.between(
    StopEvent.planned_at - timedelta(seconds=ON_TIME_EARLY_SEC),
    StopEvent.planned_at + timedelta(seconds=ON_TIME_LATE_SEC),
)
"""Condition on StopEvent. It is NULL for a stop without an arrival."""
