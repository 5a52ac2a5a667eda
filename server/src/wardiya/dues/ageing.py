"""The age of a due, which runs from the ride."""

import enum
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, and_, true

from wardiya.core.rules import OVERDUE_AFTER_HOURS
from wardiya.fares.models import Fare

OVERDUE_LEVEL = OVERDUE_AFTER_HOURS // 24
REMINDER_LEVELS = (OVERDUE_LEVEL, 3, 7, 30)
"""Ages in days. The first makes a due overdue and the others escalate it."""


class AgeBucket(enum.StrEnum):
    UNDER_24_HOURS = "under_24_hours"
    DAYS_1_TO_3 = "days_1_to_3"
    DAYS_3_TO_7 = "days_3_to_7"
    DAYS_7_TO_30 = "days_7_to_30"
    OLDER = "older"


_BUCKET_BOUNDS = dict(
    zip(
        AgeBucket,
        zip((None, *REMINDER_LEVELS), (*REMINDER_LEVELS, None), strict=True),
        strict=True,
    )
)


def is_older_than(age_days: int, now: datetime) -> ColumnElement[bool]:
    return Fare.created_at < now - timedelta(days=age_days)


def is_overdue(now: datetime) -> ColumnElement[bool]:
    return is_older_than(OVERDUE_LEVEL, now)


def is_in_bucket(bucket: AgeBucket, now: datetime) -> ColumnElement[bool]:
    min_days, max_days = _BUCKET_BOUNDS[bucket]
    return and_(
        true() if min_days is None else is_older_than(min_days, now),
        true() if max_days is None else ~is_older_than(max_days, now),
    )


def find_reached_level(created_at: datetime, now: datetime) -> int:
    """Return the highest reminder level that a due has passed, or 0."""
    age = now - created_at
    return max((level for level in REMINDER_LEVELS if age > timedelta(days=level)), default=0)
