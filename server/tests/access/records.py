"""The operations of the OpenAPI file, and one driver's records for them to address."""

import json
from dataclasses import dataclass
from pathlib import Path

from pydantic.alias_generators import to_camel

from tests.support.dues import create_due, post_settlement
from tests.support.factories import build_queued_payload
from tests.support.messages import file_report, send_instruction
from wardiya.core.clock import get_now
from wardiya.deletion.models import DeletionRequest

# The committed file, because collection needs the operations. CI checks that it is current.
OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())
ACCOUNT_KEY = "PRIVATE102"
PRIVATE_TEXT = "PRIVATE text"


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    query_names: list[str]


OPERATIONS = {
    definition["operationId"]: Operation(
        method.upper(),
        path,
        [item["name"] for item in definition.get("parameters", []) if item["in"] == "query"],
    )
    for path, path_item in OPENAPI_DOCUMENT["paths"].items()
    for method, definition in path_item.items()
}


async def create_records(factory, trip, driver_client, dispatcher_client):
    """Return the ids of the records of the driver of `trip`, by parameter and field name."""
    shift = trip.shift
    due = await create_due(factory, trip, account_ref=ACCOUNT_KEY)
    settled_due = await create_due(factory, trip, account_ref=ACCOUNT_KEY)
    settlement = (await post_settlement(dispatcher_client, settled_due)).json()
    report = await file_report(driver_client, text=PRIVATE_TEXT)
    message = await send_instruction(
        dispatcher_client, toDriverId=str(shift.driver_id), body=PRIVATE_TEXT
    )
    request = DeletionRequest(user_id=shift.driver_id, requested_at=get_now())
    ids = {
        "account": ACCOUNT_KEY,
        "driver_id": shift.driver_id,
        "fare_id": due.id,
        "message_id": message["id"],
        "report_id": report["id"],
        "request_id": (await factory.insert_row(request)).id,
        "route_id": shift.route_id,
        "route_version_id": trip.route_version_id,
        "settlement_id": settlement["id"],
        "shift_id": shift.id,
        "stop_id": trip.route_version.stops[1].id,
        "trip_id": trip.id,
        "user_id": shift.driver_id,
        "vehicle_id": shift.vehicle_id,
    }
    return {key: str(value) for name, value in ids.items() for key in (name, to_camel(name))}


def build_owner_payload(ids):
    """A body that is valid for every operation and event on the owner's records."""
    return build_queued_payload(
        **ids,
        method="cash",
        amount="5.00",
        reason="Entered twice",
        category="delay",
        boarded=1,
        alighted=0,
        lastSeq=1,
        lat=25.1,
        lng=55.2,
    )
