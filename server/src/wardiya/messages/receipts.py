"""Read marks and acknowledgements."""

from uuid import UUID

from sqlalchemy import bindparam, func, update
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.clock import clamp_to_now, get_now
from wardiya.core.database import load_entity
from wardiya.core.errors import ConflictError, ForbiddenError, InvalidFieldError
from wardiya.core.schemas import QueuedBody
from wardiya.messages.events import emit_receipt_updated
from wardiya.messages.models import Message, MessageReceipt
from wardiya.messages.schemas import ReceiptResponse, ThreadReadRequest
from wardiya.messages.threads import build_incoming_condition, resolve_thread_driver_id
from wardiya.users.models import Principal

_ACK_TIME = func.greatest(bindparam("recorded_at"), Message.sent_at)
# One statement, because a whole fleet acknowledges an instruction within seconds.
_ACKNOWLEDGE = (
    update(MessageReceipt)
    .where(
        MessageReceipt.message_id == bindparam("target_id"),
        MessageReceipt.driver_id == bindparam("user_id"),
        MessageReceipt.requires_ack,
        MessageReceipt.ack_at.is_(None),
        Message.id == MessageReceipt.message_id,
    )
    .values(ack_at=_ACK_TIME, read_at=func.least(MessageReceipt.read_at, _ACK_TIME))
    .returning(*MessageReceipt.__table__.columns)
)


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
) -> ReceiptResponse:
    """Set `ack_at` and `read_at`. The first acknowledgement wins, so a repeat needs no claim."""
    parameters = {
        "target_id": message_id,
        "user_id": driver.id,
        "recorded_at": clamp_to_now(body.recorded_at),
    }
    connection = await session.connection()
    if row := (await connection.execute(_ACKNOWLEDGE, parameters)).first():
        emit_receipt_updated(session, driver.id)
        return ReceiptResponse.model_validate(row)
    receipt = await session.get(MessageReceipt, (message_id, driver.id))
    if receipt is None:
        await load_entity(session, Message, message_id)
        raise ForbiddenError(f"message_id={message_id} is not addressed to user_id={driver.id}")
    if not receipt.requires_ack:
        raise ConflictError("not_an_instruction", f"message_id={message_id} has kind=chat")
    return ReceiptResponse.model_validate(receipt)
