from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from wardiya.api.dependencies import AnyUser, Committer, Driver, Paging, Session
from wardiya.api.queued_write import QueuedTripWrite, QueuedWrite
from wardiya.core.pagination import Page
from wardiya.fares.models import Fare
from wardiya.fares.schemas import FareCreate, FareResponse, FareVoidCreate, FareVoidResponse
from wardiya.fares.service import list_fares
from wardiya.shifts.access import load_accessible_shift
from wardiya.trips.access import load_accessible_trip
from wardiya.trips.models import Trip
from wardiya.trips.writes import TripWrite
from wardiya.workflows.fares import void_fare

router = APIRouter(tags=["fares"])


@router.post("/fares", status_code=201)
async def create_fare(committer: Committer, principal: Driver, body: FareCreate) -> FareResponse:
    fare = await committer.commit_write(TripWrite(principal, body.trip_id, body))
    return FareResponse.model_validate(fare)


@router.post("/fare-voids", status_code=201)
async def create_fare_void(
    session: Session, principal: AnyUser, body: FareVoidCreate
) -> FareVoidResponse:
    return FareVoidResponse.model_validate(await void_fare(session, principal, body))


@router.get("/trips/{trip_id}/fares")
async def list_trip_fares(
    session: Session, principal: AnyUser, trip_id: UUID, page: Paging
) -> Page[FareResponse]:
    await load_accessible_trip(session, principal, trip_id)
    return await list_fares(session, Fare.trip_id == trip_id, page)


@router.get("/shifts/{shift_id}/fares")
async def list_shift_fares(
    session: Session, principal: AnyUser, shift_id: UUID, page: Paging
) -> Page[FareResponse]:
    await load_accessible_shift(session, principal, shift_id)
    trip_ids = select(Trip.id).where(Trip.shift_id == shift_id)
    return await list_fares(session, Fare.trip_id.in_(trip_ids), page)


QUEUED_WRITES: dict[str, QueuedWrite | QueuedTripWrite] = {
    "fare.create": QueuedTripWrite(FareCreate, FareResponse),
    "fare.void": QueuedWrite(create_fare_void, FareVoidCreate),
}
