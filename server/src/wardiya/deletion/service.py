"""Creating and listing deletion requests."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.clock import get_now
from wardiya.core.database import emit_after_commit
from wardiya.core.pagination import Page, PageRequest, fetch_page
from wardiya.core.realtime import DISPATCHERS_ROOM, ServerEvent
from wardiya.deletion.models import DeletionRequest, DeletionStatus
from wardiya.deletion.schemas import DeletionRequestResponse
from wardiya.users.service import load_user

_IS_OPEN = DeletionRequest.status == DeletionStatus.RECEIVED


class DeletionUpdatedEvent(ServerEvent):
    event_name = "deletion:updated"

    request_id: UUID


def emit_deletion_updated(session: AsyncSession, request: DeletionRequest) -> None:
    emit_after_commit(session, DeletionUpdatedEvent(request_id=request.id), [DISPATCHERS_ROOM])


async def find_open_request(session: AsyncSession, user_id: UUID) -> DeletionRequest | None:
    statement = select(DeletionRequest).where(DeletionRequest.user_id == user_id, _IS_OPEN)
    return (await session.scalars(statement)).first()


async def request_deletion(session: AsyncSession, user_id: UUID) -> DeletionRequest:
    """Return the user's open request, created if there is none."""
    user = await load_user(session, user_id, for_update=True)
    if open_request := await find_open_request(session, user_id):
        return open_request
    request = DeletionRequest(user=user, requested_at=get_now())
    session.add(request)
    await session.flush()
    emit_deletion_updated(session, request)
    return request


async def count_open_requests(session: AsyncSession) -> int:
    return (await session.scalars(select(func.count(DeletionRequest.id)).where(_IS_OPEN))).one()


async def list_requests(
    session: AsyncSession, status: DeletionStatus | None, page: PageRequest
) -> Page[DeletionRequestResponse]:
    """Open requests are a work queue, so they list oldest first; any other list newest first."""
    statement = select(DeletionRequest)
    if status is not None:
        statement = statement.where(DeletionRequest.status == status)
    rows, next_cursor = await fetch_page(
        session,
        statement,
        [DeletionRequest.requested_at, DeletionRequest.id],
        page,
        descending=status is not DeletionStatus.RECEIVED,
    )
    items = [DeletionRequestResponse.model_validate(row.DeletionRequest) for row in rows]
    return Page(items=items, next_cursor=next_cursor)
