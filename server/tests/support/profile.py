"""Arrangements for the tests of accounts, metrics and the platform API."""

from datetime import timedelta
from io import BytesIO

from PIL import Image

from tests.support.factories import PASSWORD
from wardiya.api_keys.service import issue_api_key
from wardiya.core.clock import get_now
from wardiya.metrics.models import Rating, RatingSource
from wardiya.shifts.models import ShiftStatus
from wardiya.tracking.models import LatestPosition, Position
from wardiya.trips.models import TripStatus


async def create_platform_client(clients, name="platform"):
    client = await clients.create_http_client()
    async with clients.context.database.begin_transaction() as session:
        client.headers["X-API-Key"] = await issue_api_key(session, name)
    return client


async def post_login(client, user, password=PASSWORD):
    return await client.post("/auth/login", json={"staffId": user.staff_id, "password": password})


def build_image(size=(40, 30), image_format="JPEG", **options):
    output = BytesIO()
    Image.new("RGB", size, "teal").save(output, image_format, **options)
    return output.getvalue()


async def put_photo(client, user, content):
    return await client.put(f"/drivers/{user.id}/photo", files={"file": ("photo.jpg", content)})


async def create_completed_trip(factory, driver, delays_sec=(0, 0), start=None):
    """The only trip of a completed 30-minute shift. A delay of None is a skipped stop."""
    start = start or get_now() - timedelta(hours=2)
    end = start + timedelta(minutes=30)
    (trip,) = await factory.create_trips(
        driver=driver,
        route_version=await factory.create_route_version(stop_count=len(delays_sec)),
        trip_count=1,
        planned_start=start,
        actual_start=start,
        actual_end=end,
        status=ShiftStatus.COMPLETED,
    )
    trip.status, trip.actual_start, trip.actual_end = TripStatus.COMPLETED, start, end
    for stop_event, delay_sec in zip(trip.stop_events, delays_sec, strict=True):
        if delay_sec is not None:
            stop_event.arrived_at = stop_event.planned_at + timedelta(seconds=delay_sec)
    return await factory.insert_row(trip)


async def create_ratings(factory, trip, scores, created_at=None):
    for score in scores:
        await factory.insert_row(
            Rating(
                driver_id=trip.shift.driver_id,
                trip_id=trip.id,
                score=score,
                source=RatingSource.PASSENGER,
                created_at=created_at or get_now(),
            )
        )


async def create_positions(factory, trip):
    for model in (Position, LatestPosition):
        await factory.insert_row(
            model(
                shift_id=trip.shift_id, trip_id=trip.id, lat=25.105, lng=55.2, recorded_at=get_now()
            )
        )
