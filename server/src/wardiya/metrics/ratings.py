"""Ratings of trips, by the system and by passengers."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.clock import get_now
from wardiya.core.database import load_entity
from wardiya.core.errors import ConflictError
from wardiya.core.idempotency import claim_local_id
from wardiya.core.pagination import Page, PageRequest, fetch_page
from wardiya.metrics.arrivals import ARRIVAL_COUNT, ON_TIME_COUNT
from wardiya.metrics.models import IS_SYSTEM_RATING, Rating, RatingSource
from wardiya.metrics.schemas import DriverRatingResponse, RatingCreate, RatingResponse, ScoreBand
from wardiya.routes.models import Route
from wardiya.routes.schemas import RouteLabel
from wardiya.shifts.models import Shift
from wardiya.trips.models import StopEvent, Trip, TripStatus

SCORE_BANDS = [
    ScoreBand(score=5, min_on_time_percent=90),
    ScoreBand(score=4, min_on_time_percent=75),
    ScoreBand(score=3, min_on_time_percent=60),
    ScoreBand(score=2, min_on_time_percent=40),
    ScoreBand(score=1, min_on_time_percent=0),
]


def calculate_system_score(on_time_count: int, arrival_count: int) -> int:
    return next(
        band.score
        for band in SCORE_BANDS
        if on_time_count * 100 >= band.min_on_time_percent * arrival_count
    )


async def rate_completed_trip(session: AsyncSession, trip: Trip) -> None:
    """Store the trip's system rating, or update it after an arrival that synced late.

    Does nothing for a trip that is not completed or has no arrival.
    """
    if trip.status is not TripStatus.COMPLETED:
        return
    statement = select(ON_TIME_COUNT, ARRIVAL_COUNT).where(StopEvent.trip_id == trip.id)
    on_time_count, arrival_count = (await session.execute(statement)).one()
    if arrival_count == 0:
        return
    values = {
        "score": calculate_system_score(on_time_count, arrival_count),
        "created_at": trip.actual_end or get_now(),
    }
    driver_id = select(Shift.driver_id).where(Shift.id == trip.shift_id).scalar_subquery()
    await session.execute(
        insert(Rating)
        .values(driver_id=driver_id, trip_id=trip.id, source=RatingSource.SYSTEM, **values)
        .on_conflict_do_update(
            index_elements=[Rating.trip_id], index_where=IS_SYSTEM_RATING, set_=values
        )
    )


async def record_passenger_rating(
    session: AsyncSession, api_key_id: UUID, body: RatingCreate
) -> Rating:
    claim = await claim_local_id(session, api_key_id, body.local_id, "rating.create")
    if claim.is_repeat:
        return await session.get_one(Rating, claim.record_id)
    trip = await load_entity(session, Trip, body.trip_id)
    if trip.status not in (TripStatus.RUNNING, TripStatus.COMPLETED):
        raise ConflictError("trip_not_driven", f"trip_id={trip.id} has status={trip.status}")
    shift = await session.get_one(Shift, trip.shift_id)
    rating = Rating(
        id=claim.record_id,
        driver_id=shift.driver_id,
        trip_id=trip.id,
        score=body.score,
        source=RatingSource.PASSENGER,
        created_at=get_now(),
    )
    session.add(rating)
    return rating


async def list_ratings(
    session: AsyncSession, driver_id: UUID, page: PageRequest
) -> Page[DriverRatingResponse]:
    statement = (
        select(Rating, Trip.shift_id, Trip.seq, Route)
        .join(Trip, Trip.id == Rating.trip_id)
        .join(Route, Route.id == Trip.route_id)
        .where(Rating.driver_id == driver_id)
    )
    rows, next_cursor = await fetch_page(
        session, statement, [Rating.created_at, Rating.id], page, descending=True
    )
    items = [
        DriverRatingResponse(
            **dict(RatingResponse.model_validate(row.Rating)),
            shift_id=row.shift_id,
            trip_seq=row.seq,
            route=RouteLabel.model_validate(row.Route),
        )
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)
