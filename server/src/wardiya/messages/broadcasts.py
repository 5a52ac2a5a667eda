"""Dispatch's view of who has read and acknowledged its messages."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, literal_column, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from wardiya.core.database import load_entity
from wardiya.core.errors import NotFoundError
from wardiya.core.pagination import Page, PageRequest, fetch_page
from wardiya.messages.models import Message, MessageKind, MessageReceipt
from wardiya.messages.schemas import BroadcastResponse, DriverReceiptResponse, MessageContent
from wardiya.messages.threads import CONTENT_OPTIONS
from wardiya.users.models import User
from wardiya.users.schemas import UserResponse

_SELECT_MESSAGES = select(Message).options(*CONTENT_OPTIONS, joinedload(Message.to_driver))
# A prepared statement can use ix_messages_broadcasts only if the kind is not a parameter.
_IS_BROADCAST = or_(
    Message.thread_driver_id.is_(None), Message.kind == literal_column("'instruction'")
)


async def _build_broadcasts(
    session: AsyncSession, messages: Sequence[Message]
) -> list[BroadcastResponse]:
    statement = (
        select(
            MessageReceipt.message_id,
            func.count().label("recipient_count"),
            func.count(MessageReceipt.read_at).label("read_count"),
            func.count(MessageReceipt.ack_at).label("ack_count"),
        )
        .where(MessageReceipt.message_id.in_([message.id for message in messages]))
        .group_by(MessageReceipt.message_id)
    )
    counts = {row.message_id: row for row in await session.execute(statement)}
    return [
        BroadcastResponse(
            message=MessageContent.model_validate(message),
            to_driver=message.to_driver and UserResponse.model_validate(message.to_driver),
            recipient_count=counts[message.id].recipient_count,
            read_count=counts[message.id].read_count,
            ack_count=counts[message.id].ack_count,
        )
        for message in messages
    ]


async def list_broadcasts(session: AsyncSession, page: PageRequest) -> Page[BroadcastResponse]:
    statement = _SELECT_MESSAGES.where(_IS_BROADCAST)
    rows, next_cursor = await fetch_page(session, statement, [Message.seq], page, descending=True)
    items = await _build_broadcasts(session, [row.Message for row in rows])
    return Page(items=items, next_cursor=next_cursor)


async def fetch_broadcast(session: AsyncSession, message_id: UUID) -> BroadcastResponse:
    message = await session.scalar(_SELECT_MESSAGES.where(Message.id == message_id))
    if message is None:
        raise NotFoundError("Message", message_id)
    return (await _build_broadcasts(session, [message]))[0]


async def list_receipts(
    session: AsyncSession, message_id: UUID, is_confirmed: bool | None, page: PageRequest
) -> Page[DriverReceiptResponse]:
    message = await load_entity(session, Message, message_id)
    is_instruction = message.kind is MessageKind.INSTRUCTION
    confirmed_at = MessageReceipt.ack_at if is_instruction else MessageReceipt.read_at
    statement = (
        select(MessageReceipt)
        .join(MessageReceipt.driver)
        .options(contains_eager(MessageReceipt.driver))
        .where(MessageReceipt.message_id == message_id)
    )
    if is_confirmed is not None:
        statement = statement.where(
            confirmed_at.is_not(None) if is_confirmed else confirmed_at.is_(None)
        )
    rows, next_cursor = await fetch_page(session, statement, [User.name, User.id], page)
    items = [DriverReceiptResponse.model_validate(row.MessageReceipt) for row in rows]
    return Page(items=items, next_cursor=next_cursor)
