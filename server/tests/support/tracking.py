from datetime import timedelta

from tests.support.factories import STOP_SPACING_M
from wardiya.core.clock import get_now
from wardiya.tracking.models import LatestPosition


def build_location_payload(trip, distance_m=0, age_sec=0, **fields):
    """A position on the line of `Factory.create_route_version`."""
    return {
        "tripId": str(trip.id),
        "lat": 25.1 + 0.01 * (distance_m or 0) / STOP_SPACING_M,
        "lng": 55.2,
        "recordedAt": (get_now() - timedelta(seconds=age_sec)).isoformat(),
        "routeDistanceM": distance_m,
        **fields,
    }


async def send_location(socket, trip, distance_m=0, **fields):
    """Return the acknowledgement."""
    return await socket.call("location:update", build_location_payload(trip, distance_m, **fields))


def build_position(trip, model=LatestPosition, **columns):
    defaults = {"lat": 25.1, "lng": 55.2, "recorded_at": get_now()}
    return model(shift_id=trip.shift_id, trip_id=trip.id, **defaults | columns)
