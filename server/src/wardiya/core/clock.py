"""The server's clock. Queries take the time from here, not from SQL, so tests can control it."""

from datetime import UTC, datetime


def get_now() -> datetime:
    return datetime.now(UTC)


def clamp_to_now(recorded_at: datetime | None) -> datetime:
    now = get_now()
    return now if recorded_at is None else min(recorded_at, now)
