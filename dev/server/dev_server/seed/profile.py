from datetime import timedelta
from random import Random

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev_server.seed.logins import SeedUsers, ensure_user
from wardiya.core.clock import get_now
from wardiya.core.context import AppContext
from wardiya.deletion.models import DeletionRequest
from wardiya.metrics.models import Rating, RatingSource
from wardiya.metrics.ratings import rate_completed_trip
from wardiya.shifts.models import Shift
from wardiya.trips.models import Trip, TripStatus
from wardiya.users.models import Role, User


async def _seed_ratings(session: AsyncSession, driver: User) -> None:
    statement = (
        select(Trip)
        .join(Shift)
        .where(
            Shift.driver_id == driver.id,
            Trip.status == TripStatus.COMPLETED,
            ~exists().where(Rating.trip_id == Trip.id, Rating.source == RatingSource.PASSENGER),
        )
    )
    for trip in (await session.scalars(statement)).all():
        await rate_completed_trip(session, trip)
        # Seeded by the trip, so that a later run makes the same choice.
        random = Random(trip.id.int)
        if random.random() < 0.4:
            (score,) = random.choices([5, 4, 3], weights=[7, 2, 1])
            rating = Rating(
                driver_id=driver.id,
                trip_id=trip.id,
                score=score,
                source=RatingSource.PASSENGER,
                created_at=trip.actual_end,
            )
            session.add(rating)


async def _seed_deletion_request(session: AsyncSession) -> None:
    if await session.scalar(select(DeletionRequest.id).limit(1)) is None:
        user = await ensure_user(session, "D-19874", "Karim Mansour", Role.DRIVER)
        session.add(DeletionRequest(user=user, requested_at=get_now() - timedelta(days=2)))


async def seed_profile(context: AppContext, users: SeedUsers) -> None:
    async with context.database.begin_transaction() as session:
        for driver in (users.driver, users.second_driver):
            await _seed_ratings(session, driver)
        await _seed_deletion_request(session)
