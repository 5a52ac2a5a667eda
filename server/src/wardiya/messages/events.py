from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.database import emit_after_commit
from wardiya.core.realtime import DISPATCHERS_ROOM, ClientEvent, ServerEvent, get_user_room
from wardiya.core.schemas import QueuedBody
from wardiya.messages.schemas import MessageContent


class MessageNewEvent(ServerEvent, MessageContent):
    event_name = "message:new"


class ReceiptUpdatedEvent(ServerEvent):
    """Messages in the thread of `driver_id` were read or acknowledged."""

    event_name = "receipt:updated"

    driver_id: UUID


class MessageAckEvent(ClientEvent, QueuedBody):
    event_name = "message:ack"

    message_id: UUID


def emit_receipt_updated(session: AsyncSession, driver_id: UUID) -> None:
    event = ReceiptUpdatedEvent(driver_id=driver_id)
    emit_after_commit(session, event, [get_user_room(driver_id), DISPATCHERS_ROOM])
