from datetime import datetime
from uuid import UUID

from pydantic import Field

from wardiya.core.schemas import ApiModel, LongText, QueuedBody
from wardiya.messages.models import Audience, MessageKind
from wardiya.routes.schemas import RouteLabel
from wardiya.users.schemas import UserResponse


class MessageAddress(ApiModel):
    """With neither field set, a dispatcher addresses all drivers and a driver, dispatch."""

    to_driver_id: UUID | None = None
    to_route_id: UUID | None = None


class MessageCreate(QueuedBody, MessageAddress):
    kind: MessageKind = MessageKind.CHAT
    body: LongText


class SenderLabel(ApiModel):
    id: UUID
    name: str


class MessageContent(ApiModel):
    """The fields that are equal for every recipient."""

    id: UUID
    seq: int
    from_id: UUID
    sender: SenderLabel
    audience: Audience
    to_driver_id: UUID | None
    to_route_id: UUID | None
    to_route: RouteLabel | None
    report_id: UUID | None
    kind: MessageKind
    body: str
    sent_at: datetime
    local_id: str


class MessageResponse(MessageContent):
    read_at: datetime | None = None
    ack_at: datetime | None = None


class PendingMessagesResponse(ApiModel):
    unread_count: int
    unacknowledged_count: int
    total_count: int
    """Messages that are unread, unacknowledged or both."""
    messages: list[MessageResponse]
    """Oldest first. When not all fit, the oldest chat messages are left out first."""


class ThreadReadRequest(ApiModel):
    driver_id: UUID | None = None
    """Required of a dispatcher."""
    last_seq: int = Field(ge=0, lt=2**63)


class ThreadResponse(ApiModel):
    driver: UserResponse
    last_message: MessageContent | None
    unread_count: int


class ReceiptResponse(ApiModel):
    message_id: UUID
    driver_id: UUID
    read_at: datetime | None
    ack_at: datetime | None


class DriverReceiptResponse(ReceiptResponse):
    driver: UserResponse


class AudienceResponse(ApiModel):
    recipient_count: int


class BroadcastResponse(ApiModel):
    message: MessageContent
    to_driver: UserResponse | None
    recipient_count: int
    read_count: int
    ack_count: int
