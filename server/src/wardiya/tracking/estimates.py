"""Estimated times of a shift's remaining trips."""

from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.clock import get_now
from wardiya.eta.forecasts import RouteForecast, load_route_models
from wardiya.routes.models import Stop
from wardiya.tracking.models import LatestPosition
from wardiya.tracking.schemas import ShiftEstimatesResponse, TripEstimate
from wardiya.trips.models import StopEvent, Trip, TripStatus


async def _find_progress(session: AsyncSession, trip: Trip) -> tuple[float | None, datetime]:
    """Return the newest known distance of a running trip, and the time at which it was there."""
    arrival = select(Stop.distance_m, StopEvent.arrived_at).join(StopEvent)
    arrival = arrival.where(StopEvent.trip_id == trip.id, StopEvent.arrived_at.is_not(None))
    position = select(LatestPosition.route_distance_m, LatestPosition.recorded_at).where(
        LatestPosition.shift_id == trip.shift_id,
        LatestPosition.trip_id == trip.id,
        LatestPosition.route_distance_m.is_not(None),
    )
    sightings = arrival.union_all(position).subquery()
    statement = select(sightings).order_by(sightings.c.arrived_at.desc()).limit(1)
    row = (await session.execute(statement)).first()
    return (row.distance_m, row.arrived_at) if row else (None, trip.actual_start or get_now())


async def estimate_shift(
    session: AsyncSession, shift_id: UUID, time_zone: ZoneInfo
) -> ShiftEstimatesResponse:
    """A trip starts at its planned time, or when the trip before it ends if that is later."""
    statement = (
        select(Trip)
        .where(Trip.shift_id == shift_id)
        .where(Trip.status.in_([TripStatus.RUNNING, TripStatus.SCHEDULED]))
        .order_by(Trip.seq)
    )
    trips = (await session.scalars(statement)).all()
    routes = await load_route_models(session, {trip.route_version_id for trip in trips})
    response = ShiftEstimatesResponse(trips=[], prediction=None)
    available_at = get_now()
    for trip in trips:
        is_running = trip.status is TripStatus.RUNNING
        start = trip.actual_start or max(trip.planned_start, available_at)
        distance_m, time = await _find_progress(session, trip) if is_running else (None, start)
        forecast = RouteForecast(routes[trip.route_version_id], time.astimezone(time_zone))
        prediction = forecast.predict_trip(trip.planned_start, distance_m, time)
        available_at = max([available_at, *(stop.estimated_at for stop in prediction.stops)])
        response.trips.append(
            TripEstimate(trip_id=trip.id, estimated_start=start, estimated_end=available_at)
        )
        if is_running:
            response.prediction = prediction
    return response
