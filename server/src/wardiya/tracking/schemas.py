from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from wardiya.core.realtime import ClientEvent, ServerEvent
from wardiya.core.schemas import ApiModel, Latitude, Longitude, Timestamp
from wardiya.trips.events import TripPrediction

_Measurement = Annotated[float, Field(ge=0, le=10_000_000)]


class LocationUpdateEvent(ClientEvent):
    event_name = "location:update"

    trip_id: UUID
    """The running trip. In a layover, the next scheduled trip or else the last one."""
    lat: Latitude
    lng: Longitude
    recorded_at: Timestamp | None = None
    route_distance_m: _Measurement | None = None
    heading: Annotated[float, Field(ge=0, le=360)] | None = None
    speed_mps: _Measurement | None = None
    accuracy_m: _Measurement | None = None


class BoardPosition(ApiModel):
    shift_id: UUID
    trip_id: UUID
    lat: float
    lng: float
    recorded_at: datetime
    route_distance_m: float | None
    delay_sec: int | None
    """None unless the trip is running."""


class BoardUpdatedEvent(ServerEvent):
    """The newest position of each bus that reported since the previous event."""

    event_name = "board:updated"

    positions: list[BoardPosition]


class TripEstimate(ApiModel):
    trip_id: UUID
    estimated_start: datetime
    estimated_end: datetime


class ShiftEstimatesResponse(ApiModel):
    trips: list[TripEstimate]
    """The running trip and the scheduled trips, in order."""
    prediction: TripPrediction | None
    """The stops ahead of the running trip."""
