"""Read marks and acknowledgements."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.clock import clamp_to_now, get_now
from wardiya.core.database import load_entity
from wardiya.core.errors import ConflictError, ForbiddenError, InvalidFieldError
from wardiya.core.idempotency import claim_local_id
from wardiya.core.schemas import QueuedBody
from wardiya.messages.events import emit_receipt_updated
from wardiya.messages.models import Message, MessageReceipt
from wardiya.messages.schemas import ThreadReadRequest
from wardiya.messages.threads import build_incoming_condition, resolve_thread_driver_id
from wardiya.users.models import Principal


async def mark_thread_read(
    session: AsyncSession, principal: Principal, body: ThreadReadRequest
) -> None:
    driver_id = resolve_thread_driver_id(principal, body.driver_id)
    if driver_id is None:
        raise InvalidFieldError("driverId", "missing", "role=dispatcher requires driver_id")
    statement = (
        update(MessageReceipt)
        .where(
            build_incoming_condition(principal),
            MessageReceipt.driver_id == driver_id,
            MessageReceipt.message_seq <= body.last_seq,
            MessageReceipt.read_at.is_(None),
        )
        .values(read_at=get_now())
        .returning(MessageReceipt.message_id)
    )
    if (await session.scalars(statement)).first():
        emit_receipt_updated(session, driver_id)


async def acknowledge_message(
    session: AsyncSession, driver: Principal, message_id: UUID, body: QueuedBody
) -> MessageReceipt:
    """The first acknowledgement wins, and it also marks the instruction as read."""
    claim = await claim_local_id(session, driver.id, body.local_id, "message.ack", message_id)
    message = await load_entity(session, Message, claim.record_id)
    receipt = await session.get(MessageReceipt, (message.id, driver.id), with_for_update=True)
    if receipt is None:
        raise ForbiddenError(f"message_id={message.id} is not addressed to user_id={driver.id}")
    if not receipt.requires_ack:
        raise ConflictError("not_an_instruction", f"message_id={message.id} has kind=chat")
    if receipt.ack_at is None:
        ack_at = max(clamp_to_now(body.recorded_at), message.sent_at)
        receipt.ack_at, receipt.read_at = ack_at, min(receipt.read_at or ack_at, ack_at)
        emit_receipt_updated(session, driver.id)
    return receipt
