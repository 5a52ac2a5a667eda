from datetime import datetime, timedelta

from tests.support.factories import build_queued_payload
from wardiya.core.clock import get_now
from wardiya.core.jobs import run_job
from wardiya.scheduler import JOBS


def get_time(offset_minutes):
    return get_now() + timedelta(minutes=offset_minutes)


def parse_time(text):
    return datetime.fromisoformat(text)


def get_error(response):
    return response.status_code, response.json().get("code")


async def post_write(client, path, recorded_at=None, **fields):
    return await client.post(path, json=build_queued_payload(recorded_at, **fields))


async def post_arrival(client, trip, stop_index, recorded_at=None):
    stop_id = str(trip.route_version.stops[stop_index].id)
    return await post_write(client, f"/trips/{trip.id}/arrivals", recorded_at, stopId=stop_id)


async def post_count(client, trip, stop_index=0, **fields):
    defaults = {"stopId": str(trip.route_version.stops[stop_index].id), "boarded": 0, "alighted": 0}
    return await post_write(client, f"/trips/{trip.id}/counts", **defaults | fields)


async def fetch_shift(client, shift_id):
    return (await client.get(f"/shifts/{shift_id}")).json()


async def fetch_trip(client, trip):
    return (await client.get(f"/trips/{trip.id}")).json()


def get_trip_statuses(shift):
    return [trip["status"] for trip in shift["trips"]]


async def run_named_job(context, name):
    await run_job(context, JOBS[name])
