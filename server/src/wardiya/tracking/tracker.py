"""The path of a position update. It reads cached trips and writes in batches."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Collection
from contextlib import asynccontextmanager, suppress
from datetime import datetime, timedelta
from uuid import UUID

import structlog

from wardiya.core.clock import get_now
from wardiya.core.context import AppContext
from wardiya.core.errors import ConflictError, ForbiddenError, NotFoundError
from wardiya.core.realtime import DISPATCHERS_ROOM
from wardiya.eta.forecasts import RouteForecast, load_route_models
from wardiya.shifts.models import ShiftStatus
from wardiya.tracking.batch_cache import BatchCache
from wardiya.tracking.position_buffer import BufferedPosition, PositionBuffer
from wardiya.tracking.schemas import BoardPosition, BoardUpdatedEvent, LocationUpdateEvent
from wardiya.tracking.trip_states import TripState, load_trip_states
from wardiya.trips.events import TripUpdatedEvent
from wardiya.trips.models import TripStatus
from wardiya.users.models import Principal

logger = structlog.get_logger()

FLUSH_INTERVAL_SEC = 1
EVICTION_INTERVAL_SEC = 60
TRIP_MAX_AGE = timedelta(seconds=60)
FORECAST_MAX_AGE = timedelta(seconds=30)
MAX_POSITION_AGE = timedelta(hours=12)


class Tracker:
    """One per server process."""

    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._trips = BatchCache(self._load_trips, TRIP_MAX_AGE, batch_size=500)
        self._forecasts = BatchCache(self._load_forecasts, FORECAST_MAX_AGE, batch_size=20)
        self._buffer = PositionBuffer(context.database)
        self._newest_times: dict[UUID, datetime] = {}
        self._unpublished_positions: dict[UUID, BoardPosition] = {}
        self._is_stopping = asyncio.Event()

    async def record_position(
        self, driver: Principal, update: LocationUpdateEvent
    ) -> TripUpdatedEvent | None:
        """Return the prediction for a running trip, or None in a layover or for an old position."""
        now = get_now()
        trip = await self._get_accessible_trip(driver, update, now)
        recorded_at = min(update.recorded_at or now, now)
        reply = None
        if trip.status is TripStatus.RUNNING:
            reply = await self._predict_trip(trip, update.route_distance_m, recorded_at, now)
        # No await may separate this comparison from the assignment below.
        if recorded_at < self._newest_times.get(trip.shift_id, now - MAX_POSITION_AGE):
            return None
        self._newest_times[trip.shift_id] = recorded_at
        position = BufferedPosition(
            shift_id=trip.shift_id,
            trip_id=trip.trip_id,
            lat=update.lat,
            lng=update.lng,
            recorded_at=recorded_at,
            route_distance_m=update.route_distance_m,
            delay_sec=reply.delay_sec if reply else None,
            heading=update.heading,
            speed_mps=update.speed_mps,
            accuracy_m=update.accuracy_m,
        )
        self._buffer.add_position(position)
        self._unpublished_positions[trip.shift_id] = position
        return reply

    async def _get_accessible_trip(
        self, driver: Principal, update: LocationUpdateEvent, now: datetime
    ) -> TripState:
        trip = self._trips.get_cached_value(update.trip_id, now)
        # A distance comes with a running trip, so a mismatch suggests that it started or ended.
        if (
            trip is None
            or trip.shift_status is not ShiftStatus.ACTIVE
            or (trip.status is TripStatus.RUNNING) == (update.route_distance_m is None)
        ):
            trip = await self._trips.load_value(update.trip_id)
        if trip is None:
            raise NotFoundError("Trip", update.trip_id)
        if trip.driver_id != driver.id:
            raise ForbiddenError(f"trip_id={trip.trip_id} is not assigned to user_id={driver.id}")
        if trip.shift_status is not ShiftStatus.ACTIVE:
            raise ConflictError(
                "shift_not_active", f"shift_id={trip.shift_id} has status={trip.shift_status}"
            )
        return trip

    async def _predict_trip(
        self, trip: TripState, distance_m: float | None, recorded_at: datetime, now: datetime
    ) -> TripUpdatedEvent:
        version_id = trip.route_version_id
        forecast = self._forecasts.get_cached_value(
            version_id, now
        ) or await self._forecasts.load_value(version_id)
        if forecast is None:
            raise NotFoundError("RouteVersion", version_id)
        prediction = forecast.predict_trip(
            trip.planned_start,
            trip.last_stop_distance_m if distance_m is None else distance_m,
            recorded_at,
        )
        return TripUpdatedEvent(
            trip_id=trip.trip_id,
            shift_id=trip.shift_id,
            status=trip.status,
            delay_sec=prediction.stops[0].delay_sec if prediction.stops else trip.delay_sec,
            prediction=prediction,
        )

    async def _load_trips(self, trip_ids: Collection[UUID]) -> dict[UUID, TripState]:
        async with self._context.database.begin_transaction() as session:
            return await load_trip_states(session, trip_ids)

    async def _load_forecasts(self, version_ids: Collection[UUID]) -> dict[UUID, RouteForecast]:
        async with self._context.database.begin_transaction() as session:
            routes = await load_route_models(session, version_ids)
        local_now = get_now().astimezone(self._context.settings.agency_time_zone)
        return {key: RouteForecast(route, local_now) for key, route in routes.items()}

    async def publish_positions(self) -> None:
        positions, self._unpublished_positions = self._unpublished_positions, {}
        if positions:
            event = BoardUpdatedEvent(positions=list(positions.values()))
            await self._context.realtime.emit_event(event, [DISPATCHERS_ROOM])

    async def store_positions(self) -> None:
        self._trips.refresh_entries()
        self._forecasts.refresh_entries()
        await self._buffer.flush_positions()

    async def _evict_idle_entries(self) -> None:
        self._trips.evict_idle_entries()
        self._forecasts.evict_idle_entries()
        cutoff = get_now() - MAX_POSITION_AGE
        self._newest_times = {
            key: time for key, time in self._newest_times.items() if time > cutoff
        }

    async def _repeat_action(
        self, action: Callable[[], Awaitable[None]], interval_sec: float
    ) -> None:
        is_last_run = False
        while not is_last_run:
            with suppress(TimeoutError):
                await asyncio.wait_for(self._is_stopping.wait(), interval_sec)
            is_last_run = self._is_stopping.is_set()
            try:
                await action()
            except Exception:
                logger.exception("tracker_action_failed", action=action.__name__)

    @asynccontextmanager
    async def run_background_tasks(self) -> AsyncIterator[None]:
        """Publish and store positions until the block ends, then once more."""
        # Separate tasks, so that the Board stays live while the database is slow.
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(self._repeat_action(self.publish_positions, FLUSH_INTERVAL_SEC))
            tasks.create_task(self._repeat_action(self.store_positions, FLUSH_INTERVAL_SEC))
            tasks.create_task(self._repeat_action(self._evict_idle_entries, EVICTION_INTERVAL_SEC))
            yield
            self._is_stopping.set()
