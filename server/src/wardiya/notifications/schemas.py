from datetime import datetime
from uuid import UUID

from pydantic import Field

from wardiya.core.pagination import MAX_PAGE_SIZE
from wardiya.core.schemas import ApiModel, Money
from wardiya.notifications.models import NotificationKind


class NotificationResponse(ApiModel):
    """Has no account reference, because a phone shows it on the lock screen."""

    id: UUID
    recipient_id: UUID
    kind: NotificationKind
    age_days: int | None
    revision: int
    fare_count: int
    total_amount: Money
    vehicle_count: int
    fleet_no: str | None
    """Null unless `vehicle_count` is 1."""
    notified_at: datetime
    read_at: datetime | None
    withdrawn_at: datetime | None


class NotificationRevision(ApiModel):
    id: UUID
    revision: int = Field(ge=1, lt=2**31)


class NotificationsRead(ApiModel):
    notifications: list[NotificationRevision] = Field(min_length=1, max_length=MAX_PAGE_SIZE)
