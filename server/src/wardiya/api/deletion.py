from uuid import UUID

from fastapi import APIRouter

from wardiya.api.dependencies import AnyUser, Context, Dispatcher, Paging, Session
from wardiya.core.database import load_entity
from wardiya.core.pagination import Page
from wardiya.deletion import service
from wardiya.deletion.models import DeletionRequest, DeletionStatus
from wardiya.deletion.schemas import (
    DeletionRequestDetail,
    DeletionRequestResponse,
    DeletionSummary,
    OwnDeletionRequestResponse,
)
from wardiya.workflows.erasure import complete_request, preview_erasure

router = APIRouter(tags=["deletion"])


@router.post("/deletion-requests", status_code=201)
async def create_deletion_request(session: Session, principal: AnyUser) -> DeletionRequestResponse:
    """A repeat returns the open request."""
    request = await service.request_deletion(session, principal.id)
    return DeletionRequestResponse.model_validate(request)


@router.get("/me/deletion-request")
async def get_own_deletion_request(
    session: Session, principal: AnyUser
) -> OwnDeletionRequestResponse:
    request = await service.find_open_request(session, principal.id)
    return OwnDeletionRequestResponse.model_validate({"request": request})


@router.get("/deletion-requests")
async def list_deletion_requests(
    session: Session, _: Dispatcher, page: Paging, status: DeletionStatus | None = None
) -> Page[DeletionRequestResponse]:
    return await service.list_requests(session, status, page)


@router.get("/deletion-requests/summary")
async def get_deletion_summary(session: Session, _: Dispatcher) -> DeletionSummary:
    return DeletionSummary(open_count=await service.count_open_requests(session))


@router.get("/deletion-requests/{request_id}")
async def get_deletion_request(
    session: Session, _: Dispatcher, request_id: UUID
) -> DeletionRequestDetail:
    request = await load_entity(session, DeletionRequest, request_id)
    is_open = request.status is DeletionStatus.RECEIVED
    return DeletionRequestDetail(
        **dict(DeletionRequestResponse.model_validate(request)),
        preview=await preview_erasure(session, request.user) if is_open else None,
    )


@router.post("/deletion-requests/{request_id}/complete")
async def complete_deletion_request(
    context: Context, session: Session, _: Dispatcher, request_id: UUID
) -> DeletionRequestResponse:
    """Erases the person's data and sets the status to `done`. It cannot be undone."""
    request = await complete_request(session, context.settings, request_id)
    return DeletionRequestResponse.model_validate(request)
