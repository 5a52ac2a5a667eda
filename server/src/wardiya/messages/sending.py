"""Storing a message in its recipients' threads and announcing it."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.clock import clamp_to_now, get_now
from wardiya.core.database import emit_after_commit
from wardiya.core.errors import ConflictError, ForbiddenError
from wardiya.core.idempotency import claim_local_id
from wardiya.core.realtime import DISPATCHERS_ROOM, DRIVERS_ROOM, get_user_room
from wardiya.messages.audience import build_recipient_query, classify_address
from wardiya.messages.events import MessageNewEvent
from wardiya.messages.models import Audience, Message, MessageKind, MessageReceipt
from wardiya.messages.schemas import MessageCreate, MessageResponse
from wardiya.messages.threads import fetch_message
from wardiya.users.models import Principal


async def _insert_receipts(
    session: AsyncSession, message: Message, driver_ids: Select[UUID]
) -> Sequence[UUID]:
    values = {
        "message_id": message.id,
        "message_seq": message.seq,
        "is_from_driver": message.audience is Audience.DISPATCH,
        "requires_ack": message.kind is MessageKind.INSTRUCTION,
    }
    rows = driver_ids.add_columns(*map(literal, values.values()))
    statement = insert(MessageReceipt).from_select(["driver_id", *values], rows)
    return (await session.scalars(statement.returning(MessageReceipt.driver_id))).all()


async def send_message(
    session: AsyncSession, sender: Principal, body: MessageCreate, report_id: UUID | None = None
) -> MessageResponse:
    if not sender.is_dispatcher and (
        body.to_driver_id or body.to_route_id or body.kind is not MessageKind.CHAT
    ):
        raise ForbiddenError("role=driver may send only kind=chat, without an addressee")
    claim = await claim_local_id(session, sender.id, body.local_id, "message.send")
    if claim.is_repeat:
        return await fetch_message(session, sender, claim.record_id)

    message = Message(
        id=claim.record_id,
        from_id=sender.id,
        to_driver_id=body.to_driver_id,
        to_route_id=body.to_route_id,
        report_id=report_id,
        kind=body.kind,
        body=body.body,
        local_id=body.local_id,
    )
    if sender.is_dispatcher:
        message.audience, message.thread_driver_id = classify_address(body), body.to_driver_id
        message.sent_at = get_now()
        recipients = await build_recipient_query(session, body)
    else:
        message.audience, message.thread_driver_id = Audience.DISPATCH, sender.id
        message.sent_at = clamp_to_now(body.recorded_at)
        recipients = select(literal(sender.id))
    session.add(message)
    await session.flush()
    driver_ids = await _insert_receipts(session, message, recipients)
    if not driver_ids:
        raise ConflictError("empty_audience", f"audience={message.audience} has no active driver")

    response = await fetch_message(session, sender, message.id)
    is_to_all = message.audience is Audience.ALL
    rooms = [DRIVERS_ROOM] if is_to_all else [get_user_room(user_id) for user_id in driver_ids]
    emit_after_commit(session, MessageNewEvent.model_validate(response), [*rooms, DISPATCHERS_ROOM])
    return response
