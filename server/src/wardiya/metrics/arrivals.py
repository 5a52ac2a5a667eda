"""Aggregates over StopEvent rows. A skipped stop has no arrival and counts toward neither."""

from sqlalchemy import func

from wardiya.trips.models import StopEvent
from wardiya.trips.queries import IS_ARRIVAL_ON_TIME

ARRIVAL_COUNT = func.count(StopEvent.arrived_at)
ON_TIME_COUNT = ARRIVAL_COUNT.filter(IS_ARRIVAL_ON_TIME)


def calculate_percent(on_time_count: int, arrival_count: int) -> float | None:
    return round(100 * on_time_count / arrival_count, 2) if arrival_count else None
