"""The batch form of the queued writes."""

from typing import Any
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.api import fares, messages, notifications, reports, shifts, trips
from wardiya.api.dependencies import Context, Driver, Session
from wardiya.core.errors import (
    ApiError,
    ErrorResponse,
    InvalidFieldError,
    build_validation_response,
)
from wardiya.core.schemas import ApiModel, Name
from wardiya.users.models import Principal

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


async def _apply_item(session: AsyncSession, principal: Principal, item: SyncItem) -> SyncResult:
    queued_write = QUEUED_WRITES.get(item.kind)
    if queued_write is None:
        raise InvalidFieldError("kind", "enum", f"kind must be one of {sorted(QUEUED_WRITES)}")
    path_arguments = {}
    if queued_write.path_parameter is not None:
        if item.target_id is None:
            raise InvalidFieldError("targetId", "missing", f"kind={item.kind} requires target_id")
        path_arguments[queued_write.path_parameter] = item.target_id
    try:
        body = queued_write.body_model.model_validate(item.body)
    except ValidationError as error:
        return SyncResult(status=422, error=build_validation_response(error.errors()))
    record = await queued_write.endpoint(
        session=session, principal=principal, body=body, **path_arguments
    )
    return SyncResult(status=200, record=record.model_dump(mode="json") if record else None)


@router.post("/sync")
async def sync_writes(
    context: Context, session: Session, principal: Driver, body: SyncRequest
) -> SyncResponse:
    """Apply queued writes in order, each in its own transaction, with one result per item."""
    results = []
    for item in body.items:
        try:
            result = await _apply_item(session, principal, item)
            await context.database.commit_transaction(session)
        except ApiError as error:
            await context.database.roll_back_transaction(session)
            result = SyncResult(status=error.status_code, error=error.response)
        # A later item must not see relationships that an earlier one loaded.
        session.expunge_all()
        results.append(result)
    return SyncResponse(results=results)
