"""The figures on a driver's profile."""

from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Date, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.clock import get_now
from wardiya.metrics.arrivals import ARRIVAL_COUNT, ON_TIME_COUNT, calculate_percent
from wardiya.metrics.models import Rating
from wardiya.metrics.ratings import SCORE_BANDS
from wardiya.metrics.schemas import DailyPunctuality, MetricRules, MetricsResponse
from wardiya.shifts.models import Shift
from wardiya.trips.models import StopEvent, Trip, TripStatus

RULES = MetricRules(
    on_time_window_days=30, rating_window_days=90, min_rating_count=5, score_bands=SCORE_BANDS
)
CHART_DAY_COUNT = 7

# Bounds the shifts to scan: an idle shift is ended 2 hours after its planned end.
_MAX_SHIFT_OVERRUN = timedelta(days=1)


async def _count_arrivals_by_day(
    session: AsyncSession, driver_id: UUID, time_zone: ZoneInfo, since: datetime
) -> dict[date, tuple[int, int]]:
    """Map each agency day to its on-time count and its arrival count."""
    day = cast(func.timezone(time_zone.key, StopEvent.arrived_at), Date).label("day")
    rows = await session.execute(
        select(day, ON_TIME_COUNT, ARRIVAL_COUNT)
        .select_from(Shift)
        .join(Trip)
        .join(StopEvent)
        .where(
            Shift.driver_id == driver_id,
            func.greatest(Shift.planned_end, Shift.actual_end) >= since - _MAX_SHIFT_OVERRUN,
            StopEvent.arrived_at >= since,
        )
        .group_by(day)
    )
    return {row[0]: (row[1], row[2]) for row in rows}


async def calculate_metrics(
    session: AsyncSession, driver_id: UUID, time_zone: ZoneInfo
) -> MetricsResponse:
    now = get_now()
    counts_by_day = await _count_arrivals_by_day(
        session, driver_id, time_zone, now - timedelta(days=RULES.on_time_window_days)
    )
    on_time_count = sum(counts[0] for counts in counts_by_day.values())
    arrival_count = sum(counts[1] for counts in counts_by_day.values())

    today = now.astimezone(time_zone).date()
    days = []
    for offset in reversed(range(CHART_DAY_COUNT)):
        day = today - timedelta(days=offset)
        counts = counts_by_day.get(day, (0, 0))
        days.append(
            DailyPunctuality(
                date=day, arrival_count=counts[1], on_time_percent=calculate_percent(*counts)
            )
        )

    trip_count_query = (
        select(func.count())
        .select_from(Trip)
        .join(Shift)
        .where(Shift.driver_id == driver_id, Trip.status == TripStatus.COMPLETED)
    )
    shift_duration_sec = func.extract("epoch", Shift.actual_end - Shift.actual_start)
    duration_query = select(func.sum(shift_duration_sec)).where(Shift.driver_id == driver_id)
    totals_query = select(
        func.count(),
        func.avg(Rating.score),
        trip_count_query.scalar_subquery(),
        duration_query.scalar_subquery(),
    ).where(
        Rating.driver_id == driver_id,
        Rating.created_at >= now - timedelta(days=RULES.rating_window_days),
    )
    rating_count, mean_score, trip_count, total_sec = (await session.execute(totals_query)).one()
    return MetricsResponse(
        on_time_percent=calculate_percent(on_time_count, arrival_count),
        arrival_count=arrival_count,
        on_time_arrival_count=on_time_count,
        completed_trip_count=trip_count,
        shift_hours=round((total_sec or 0) / 3600, 2),
        average_rating=round(mean_score, 2) if rating_count >= RULES.min_rating_count else None,
        rating_count=rating_count,
        days=days,
        rules=RULES,
    )
