from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from wardiya.api.dependencies import AnyUser, Dispatcher, Driver, Paging, Session
from wardiya.api.queued_write import QueuedWrite
from wardiya.core.pagination import Page
from wardiya.core.schemas import QueuedBody
from wardiya.messages import audience, broadcasts, receipts, sending, threads
from wardiya.messages.schemas import (
    AudienceResponse,
    BroadcastResponse,
    DriverReceiptResponse,
    MessageAddress,
    MessageCreate,
    MessageResponse,
    PendingMessagesResponse,
    ReceiptResponse,
    ThreadReadRequest,
    ThreadResponse,
)

router = APIRouter(tags=["messages"])


@router.post("/messages", status_code=201)
async def send_message(
    session: Session, principal: AnyUser, body: MessageCreate
) -> MessageResponse:
    return await sending.send_message(session, principal, body)


@router.get("/messages")
async def list_messages(
    session: Session,
    principal: AnyUser,
    page: Paging,
    driver_id: Annotated[UUID | None, Query(alias="driverId")] = None,
) -> Page[MessageResponse]:
    """One driver's thread, newest first. Without `driverId` a dispatcher gets every message."""
    thread_driver_id = threads.resolve_thread_driver_id(principal, driver_id)
    return await threads.list_messages(session, thread_driver_id, page)


@router.get("/messages/pending")
async def get_pending_messages(session: Session, principal: AnyUser) -> PendingMessagesResponse:
    """What the caller has yet to read or acknowledge."""
    return await threads.fetch_pending_messages(session, principal)


@router.post("/messages/read", status_code=204)
async def mark_thread_read(session: Session, principal: AnyUser, body: ThreadReadRequest) -> None:
    await receipts.mark_thread_read(session, principal, body)


@router.post("/messages/{message_id}/ack")
async def acknowledge_message(
    session: Session, principal: Driver, message_id: UUID, body: QueuedBody
) -> ReceiptResponse:
    return await receipts.acknowledge_message(session, principal, message_id, body)


@router.get("/messages/{message_id}/receipts")
async def list_message_receipts(
    session: Session,
    _: Dispatcher,
    message_id: UUID,
    page: Paging,
    is_confirmed: Annotated[bool | None, Query(alias="isConfirmed")] = None,
) -> Page[DriverReceiptResponse]:
    """`isConfirmed` filters by `ackAt` for an instruction and by `readAt` for chat."""
    return await broadcasts.list_receipts(session, message_id, is_confirmed, page)


@router.get("/threads")
async def list_threads(session: Session, _: Dispatcher, page: Paging) -> Page[ThreadResponse]:
    return await threads.list_threads(session, page)


@router.get("/threads/{driver_id}")
async def get_thread(session: Session, _: Dispatcher, driver_id: UUID) -> ThreadResponse:
    return await threads.fetch_thread(session, driver_id)


@router.get("/broadcasts")
async def list_broadcasts(session: Session, _: Dispatcher, page: Paging) -> Page[BroadcastResponse]:
    """Instructions, and chat sent to a route or to all drivers; newest first."""
    return await broadcasts.list_broadcasts(session, page)


@router.get("/broadcasts/audience")
async def get_audience(
    session: Session, _: Dispatcher, address: Annotated[MessageAddress, Query()]
) -> AudienceResponse:
    return AudienceResponse(recipient_count=await audience.count_recipients(session, address))


@router.get("/broadcasts/{message_id}")
async def get_broadcast(session: Session, _: Dispatcher, message_id: UUID) -> BroadcastResponse:
    return await broadcasts.fetch_broadcast(session, message_id)


QUEUED_WRITES = {
    "message.send": QueuedWrite(send_message, MessageCreate),
    "message.ack": QueuedWrite(acknowledge_message, QueuedBody, "message_id"),
    "message.read": QueuedWrite(mark_thread_read, ThreadReadRequest),
}
