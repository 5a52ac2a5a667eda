"""Positions that wait to be stored, and the statement that stores them."""

from collections import deque

import structlog
from pydantic_core import to_json
from sqlalchemy import text

from wardiya.core.database import TRANSIENT_ERRORS, Database
from wardiya.tracking.schemas import BoardPosition

logger = structlog.get_logger()

MAX_BUFFERED_COUNT = 100_000
BATCH_SIZE = 2000

# The join repeats the check for an active shift, which the cache may have answered from an old
# entry. Rows are locked in order of shift_id, and a locked trip is skipped, to rule out deadlocks.
_STORE_POSITIONS = text("""
    WITH batch AS (
        SELECT "shiftId" AS shift_id, "tripId" AS trip_id, lat, lng, "recordedAt" AS recorded_at,
               "routeDistanceM" AS route_distance_m, heading, "speedMps" AS speed_mps,
               "accuracyM" AS accuracy_m, "delaySec" AS delay_sec, ordinality
        FROM ROWS FROM (json_to_recordset(CAST(:positions AS json)) AS (
            "shiftId" uuid, "tripId" uuid, lat float8, lng float8, "recordedAt" timestamptz,
            "routeDistanceM" float8, heading float8, "speedMps" float8, "accuracyM" float8,
            "delaySec" bigint
        )) WITH ORDINALITY
        JOIN shifts ON shifts.id = "shiftId"
        WHERE shifts.status = 'active' OR "recordedAt" < shifts.actual_end
    ), newest AS (
        SELECT DISTINCT ON (shift_id) * FROM batch
        ORDER BY shift_id, recorded_at DESC, ordinality DESC
    ), history AS (
        INSERT INTO positions (shift_id, trip_id, lat, lng, recorded_at, route_distance_m, heading,
                               speed_mps, accuracy_m)
        SELECT shift_id, trip_id, lat, lng, recorded_at, route_distance_m, heading, speed_mps,
               accuracy_m
        FROM batch ON CONFLICT DO NOTHING
    ), advanced AS (
        INSERT INTO latest_positions AS stored (shift_id, trip_id, lat, lng, recorded_at,
                                                route_distance_m, heading, speed_mps, accuracy_m)
        SELECT shift_id, trip_id, lat, lng, recorded_at, route_distance_m, heading, speed_mps,
               accuracy_m
        FROM newest
        ON CONFLICT (shift_id) DO UPDATE SET
            trip_id = excluded.trip_id, lat = excluded.lat, lng = excluded.lng,
            recorded_at = excluded.recorded_at, route_distance_m = excluded.route_distance_m,
            heading = excluded.heading, speed_mps = excluded.speed_mps,
            accuracy_m = excluded.accuracy_m
        WHERE stored.recorded_at <= excluded.recorded_at
        RETURNING shift_id
    ), delayed AS (
        SELECT trips.id, newest.delay_sec
        FROM newest JOIN advanced USING (shift_id) JOIN trips ON trips.id = newest.trip_id
        WHERE trips.status = 'running' AND trips.delay_sec <> newest.delay_sec
        FOR NO KEY UPDATE OF trips SKIP LOCKED
    )
    UPDATE trips SET delay_sec = delayed.delay_sec FROM delayed WHERE trips.id = delayed.id
""")


class BufferedPosition(BoardPosition):
    heading: float | None
    speed_mps: float | None
    accuracy_m: float | None


class PositionBuffer:
    """Drops its oldest positions when the database has been down long enough to fill it."""

    def __init__(self, database: Database, max_count: int = MAX_BUFFERED_COUNT) -> None:
        self._database = database
        # JSON takes a quarter of the memory of the models.
        self._positions: deque[bytes] = deque(maxlen=max_count)

    def add_position(self, position: BufferedPosition) -> None:
        self._positions.append(to_json(position))

    async def flush_positions(self) -> None:
        """Store the buffered positions, newest first, and keep those that could not be stored."""
        for _ in range(0, len(self._positions), BATCH_SIZE):
            batch = [self._positions.pop() for _ in range(min(len(self._positions), BATCH_SIZE))]
            batch.reverse()
            try:
                async with self._database.begin_transaction() as session:
                    parameters = {"positions": f"[{b','.join(batch).decode()}]"}
                    await session.execute(_STORE_POSITIONS, parameters)
            except TRANSIENT_ERRORS as error:
                self._positions.extend(batch)
                logger.warning(
                    "position_flush_failed",
                    position_count=len(self._positions),
                    error_type=type(error).__name__,
                )
                return
