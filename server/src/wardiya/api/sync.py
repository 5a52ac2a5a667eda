"""The batch form of the queued writes."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from functools import partial
from typing import Any
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field, ValidationError

from wardiya.api import fares, messages, notifications, reports, shifts, trips
from wardiya.api.dependencies import Committer, Context, Driver
from wardiya.api.queued_write import QueuedTripWrite
from wardiya.core.database import Database
from wardiya.core.errors import ApiError, ErrorResponse, InvalidBodyError, InvalidFieldError
from wardiya.core.schemas import ApiModel, Name, QueuedBody
from wardiya.trips.writes import TripWrite
from wardiya.users.models import Principal
from wardiya.workflows.trip_records import TripWriteCommitter

router = APIRouter(tags=["sync"])

MAX_SYNC_ITEM_COUNT = 200
QUEUED_WRITES = {
    kind: queued_write
    for module in (shifts, trips, fares, reports, messages, notifications)
    for kind, queued_write in module.QUEUED_WRITES.items()
}


class SyncItem(ApiModel):
    kind: Name
    target_id: UUID | None = None
    body: dict[str, Any]


class SyncRequest(ApiModel):
    items: list[SyncItem] = Field(max_length=MAX_SYNC_ITEM_COUNT)


class SyncResult(ApiModel):
    status: int
    record: dict[str, Any] | None = None
    error: ErrorResponse | None = None


class SyncResponse(ApiModel):
    results: list[SyncResult]


@dataclass(frozen=True)
class _GroupedItem:
    write: TripWrite[QueuedBody]
    response_model: type[ApiModel]


_EndpointCall = Callable[..., Awaitable[ApiModel | None]]
_ParsedItem = _GroupedItem | _EndpointCall | ApiError


def _parse_item(driver: Principal, item: SyncItem) -> _ParsedItem:
    kind = QUEUED_WRITES.get(item.kind)
    if kind is None:
        return InvalidFieldError("kind", "enum", f"kind must be one of {sorted(QUEUED_WRITES)}")
    path_arguments = {}
    if kind.path_parameter is not None:
        if item.target_id is None:
            return InvalidFieldError("targetId", "missing", f"kind={item.kind} requires target_id")
        path_arguments[kind.path_parameter] = item.target_id
    try:
        body: Any = kind.body_model.model_validate(item.body)
    except ValidationError as error:
        return InvalidBodyError(error)
    if isinstance(kind, QueuedTripWrite):
        trip_id = path_arguments.get("trip_id") or body.trip_id
        return _GroupedItem(TripWrite(driver, trip_id, body), kind.response_model)
    return partial(kind.endpoint, principal=driver, body=body, **path_arguments)


async def _commit_grouped_items(
    committer: TripWriteCommitter, items: list[_GroupedItem]
) -> list[ApiModel | ApiError]:
    records = await committer.commit_writes([item.write for item in items]) if items else []
    return [
        record if isinstance(record, ApiError) else item.response_model.model_validate(record)
        for item, record in zip(items, records, strict=True)
    ]


async def _call_endpoint(database: Database, call: _EndpointCall) -> ApiModel | ApiError | None:
    try:
        async with database.begin_transaction() as session:
            return await call(session=session)
    except ApiError as error:
        return error


def _build_result(outcome: ApiModel | ApiError | None) -> SyncResult:
    if isinstance(outcome, ApiError):
        return SyncResult(status=outcome.status_code, error=outcome.response)
    return SyncResult(status=200, record=outcome.model_dump(mode="json") if outcome else None)


@router.post("/sync")
async def sync_writes(
    context: Context, committer: Committer, principal: Driver, body: SyncRequest
) -> SyncResponse:
    """Apply queued writes in order, with one result per item. A refusal affects no other item."""
    outcomes: list[ApiModel | ApiError | None] = []
    grouped_items: list[_GroupedItem] = []
    for item in (_parse_item(principal, item) for item in body.items):
        if isinstance(item, _GroupedItem):
            grouped_items.append(item)
            continue
        outcomes += await _commit_grouped_items(committer, grouped_items)
        grouped_items = []
        if isinstance(item, ApiError):
            outcomes.append(item)
        else:
            outcomes.append(await _call_endpoint(context.database, item))
    outcomes += await _commit_grouped_items(committer, grouped_items)
    return SyncResponse(results=[_build_result(outcome) for outcome in outcomes])
