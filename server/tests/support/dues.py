from datetime import timedelta

from tests.support.factories import build_queued_payload
from wardiya.core.clock import get_now
from wardiya.core.jobs import run_job
from wardiya.scheduler import JOBS

OVERDUE_AGE = timedelta(hours=24, seconds=1)


async def run_reminder_job(context):
    await run_job(context, JOBS["notify-overdue-dues"])


async def run_email_job(context):
    await run_job(context, JOBS["email-overdue-dues"])


async def create_due(factory, trip, age=OVERDUE_AGE, account_ref="AC-102", **columns):
    return await factory.create_fare(trip, account_ref, created_at=get_now() - age, **columns)


async def fetch_items(client, path, **params):
    response = await client.get(path, params=params)
    return response.raise_for_status().json()["items"]


async def fetch_field(client, path, field, **params):
    return [item[field] for item in await fetch_items(client, path, **params)]


async def fetch_notifications(client):
    return await fetch_items(client, "/notifications")


async def fetch_history(client, account="AC102"):
    return await fetch_items(client, f"/dues/accounts/{account}/history")


async def mark_read(client, notification):
    revision = {"id": notification["id"], "revision": notification["revision"]}
    await client.post("/notifications/read", json={"notifications": [revision]})


async def post_settlement(client, *fares, **fields):
    fare_ids = [str(fare.id) for fare in fares]
    return await client.post("/settlements", json=build_queued_payload(fareIds=fare_ids, **fields))


async def post_reversal(client, settlement_id, **fields):
    payload = build_queued_payload(**{"reason": "Cheque bounced"} | fields)
    return await client.post(f"/settlements/{settlement_id}/reversal", json=payload)


async def post_void(client, fare):
    payload = build_queued_payload(fareId=str(fare.id), reason="Entered twice")
    return await client.post("/fare-voids", json=payload)


async def post_due(client, trip, account_ref="AC-102", amount="5", **fields):
    payload = build_queued_payload(
        tripId=str(trip.id), method="postpaid", amount=amount, accountRef=account_ref, **fields
    )
    return await client.post("/fares", json=payload)


async def put_pause(client, paused_until="2027-01-20", account="AC102"):
    payload = {"pausedUntil": paused_until, "note": "Promised to pay"}
    return await client.put(f"/dues/accounts/{account}/pause", json=payload)
