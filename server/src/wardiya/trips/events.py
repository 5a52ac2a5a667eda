from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.database import emit_after_commit
from wardiya.core.realtime import ServerEvent, get_user_room
from wardiya.core.schemas import ApiModel
from wardiya.trips.models import Trip, TripStatus


class StopPrediction(ApiModel):
    stop_id: UUID
    estimated_at: datetime
    delay_sec: int
    is_slow: bool
    """The segment that leads to this stop is markedly slower than usual."""


class TripPrediction(ApiModel):
    predicted_at: datetime
    stops: list[StopPrediction]
    """Every stop ahead, in order."""
    traffic_delay_sec: int | None
    """None when the road ahead has no recent observations."""


class TripUpdatedEvent(ServerEvent):
    event_name = "trip:updated"

    trip_id: UUID
    shift_id: UUID
    status: TripStatus
    delay_sec: int
    prediction: TripPrediction | None = None
    """Set in the reply to `location:update`. None means that the stored trip has changed."""


def emit_trip_updated(session: AsyncSession, trip: Trip, driver_id: UUID) -> None:
    event = TripUpdatedEvent(
        trip_id=trip.id, shift_id=trip.shift_id, status=trip.status, delay_sec=trip.delay_sec
    )
    emit_after_commit(session, event, [get_user_room(driver_id)])
