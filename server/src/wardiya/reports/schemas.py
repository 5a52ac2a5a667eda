from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from wardiya.core.rules import MAX_TEXT_LENGTH
from wardiya.core.schemas import ApiModel, Latitude, LocalId, Longitude, LongText, QueuedBody, Text
from wardiya.messages.schemas import SenderLabel
from wardiya.reports.models import ReportCategory, ReportStatus
from wardiya.routes.schemas import RouteLabel
from wardiya.users.schemas import UserResponse
from wardiya.vehicles.schemas import VehicleResponse


class ReportCreate(QueuedBody):
    category: ReportCategory
    text: Annotated[Text, StringConstraints(max_length=MAX_TEXT_LENGTH)] | None = None
    trip_id: UUID | None = None
    shift_id: UUID | None = None
    """Names the bus between trips. Ignored when `trip_id` is set."""
    lat: Latitude | None = None
    lng: Longitude | None = None


class ReportReplyCreate(ApiModel):
    local_id: LocalId
    body: LongText


class ReportReply(ApiModel):
    id: UUID
    sender: SenderLabel
    body: str
    sent_at: datetime


class ReportTrip(ApiModel):
    id: UUID
    seq: int
    planned_start: datetime


class ReportResponse(ApiModel):
    id: UUID
    driver_id: UUID
    shift_id: UUID | None
    trip_id: UUID | None
    category: ReportCategory
    text: str
    lat: float | None
    lng: float | None
    status: ReportStatus
    is_urgent: bool
    created_at: datetime
    local_id: str
    resolved_at: datetime | None
    resolved_by: SenderLabel | None
    driver: UserResponse
    vehicle: VehicleResponse | None
    route: RouteLabel | None
    trip: ReportTrip | None
    replies: list[ReportReply]


class ReportSummaryResponse(ApiModel):
    open_count: int
