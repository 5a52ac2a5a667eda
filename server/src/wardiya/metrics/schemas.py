from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from wardiya.core.schemas import ApiModel, LocalId
from wardiya.metrics.models import RatingSource
from wardiya.routes.schemas import RouteLabel
from wardiya.shifts.models import ShiftStatus


class RatingCreate(ApiModel):
    local_id: LocalId
    trip_id: UUID
    score: Annotated[int, Field(ge=1, le=5, strict=True)]


class RatingResponse(ApiModel):
    id: UUID
    trip_id: UUID
    score: int
    source: RatingSource
    created_at: datetime


class DriverRatingResponse(RatingResponse):
    shift_id: UUID
    trip_seq: int
    route: RouteLabel


class ScoreBand(ApiModel):
    score: int
    min_on_time_percent: int


class MetricRules(ApiModel):
    """The parameters that the app names when it explains the figures."""

    on_time_window_days: int
    rating_window_days: int
    min_rating_count: int
    score_bands: list[ScoreBand]


class DailyPunctuality(ApiModel):
    date: date
    """In the agency's time zone."""
    arrival_count: int
    on_time_percent: float | None


class MetricsResponse(ApiModel):
    on_time_percent: float | None
    """None without an arrival in the window."""
    arrival_count: int
    on_time_arrival_count: int
    completed_trip_count: int
    shift_hours: float
    average_rating: float | None
    """None below `rules.min_rating_count` ratings."""
    rating_count: int
    days: list[DailyPunctuality]
    """The last seven days, ending today."""
    rules: MetricRules


class PastShiftResponse(ApiModel):
    id: UUID
    status: ShiftStatus
    planned_start: datetime
    planned_end: datetime
    actual_start: datetime | None
    actual_end: datetime | None
    route: RouteLabel
    completed_trip_count: int
    on_time_percent: float | None
