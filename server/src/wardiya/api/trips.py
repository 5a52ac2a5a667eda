from uuid import UUID

from fastapi import APIRouter

from wardiya.api.dependencies import AnyUser, Committer, Driver, Session
from wardiya.api.queued_write import QueuedTripWrite, QueuedWrite
from wardiya.core.schemas import QueuedBody
from wardiya.trips.access import load_accessible_trip
from wardiya.trips.details import fetch_trips
from wardiya.trips.models import Trip
from wardiya.trips.schemas import (
    ArrivalCreate,
    PassengerCountCreate,
    PassengerCountResponse,
    StopEventResponse,
    TripResponse,
    TripStart,
    TripStateResponse,
)
from wardiya.trips.writes import TripWrite
from wardiya.workflows.trip_driving import record_trip_end, record_trip_start

router = APIRouter(tags=["trips"])


@router.get("/trips/{trip_id}")
async def get_trip(session: Session, principal: AnyUser, trip_id: UUID) -> TripResponse:
    await load_accessible_trip(session, principal, trip_id)
    return (await fetch_trips(session, Trip.id == trip_id))[0]


@router.post("/trips/{trip_id}/start")
async def start_trip(
    session: Session, principal: Driver, trip_id: UUID, body: TripStart
) -> TripStateResponse:
    trip = await record_trip_start(session, principal, trip_id, body)
    return TripStateResponse.model_validate(trip)


@router.post("/trips/{trip_id}/end")
async def end_trip(
    session: Session, principal: Driver, trip_id: UUID, body: QueuedBody
) -> TripStateResponse:
    trip = await record_trip_end(session, principal, trip_id, body)
    return TripStateResponse.model_validate(trip)


@router.post("/trips/{trip_id}/arrivals")
async def create_arrival(
    committer: Committer, principal: Driver, trip_id: UUID, body: ArrivalCreate
) -> StopEventResponse:
    """The first arrival at a stop wins; a later one returns the stop event unchanged."""
    event = await committer.commit_write(TripWrite(principal, trip_id, body))
    return StopEventResponse.model_validate(event)


@router.post("/trips/{trip_id}/counts", status_code=201)
async def create_passenger_count(
    committer: Committer, principal: Driver, trip_id: UUID, body: PassengerCountCreate
) -> PassengerCountResponse:
    count = await committer.commit_write(TripWrite(principal, trip_id, body))
    return PassengerCountResponse.model_validate(count)


QUEUED_WRITES: dict[str, QueuedWrite | QueuedTripWrite] = {
    "trip.start": QueuedWrite(start_trip, TripStart, "trip_id"),
    "trip.end": QueuedWrite(end_trip, QueuedBody, "trip_id"),
    "trip.arrival": QueuedTripWrite(ArrivalCreate, StopEventResponse, "trip_id"),
    "trip.count": QueuedTripWrite(PassengerCountCreate, PassengerCountResponse, "trip_id"),
}
