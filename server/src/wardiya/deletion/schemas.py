from datetime import datetime
from uuid import UUID

from wardiya.core.schemas import ApiModel
from wardiya.deletion.models import DeletionStatus
from wardiya.users.schemas import UserResponse


class DeletionRequestResponse(ApiModel):
    id: UUID
    user_id: UUID
    requested_at: datetime
    status: DeletionStatus
    completed_at: datetime | None
    user: UserResponse


class OwnDeletionRequestResponse(ApiModel):
    request: DeletionRequestResponse | None


class DeletionSummary(ApiModel):
    open_count: int


class ErasurePreview(ApiModel):
    """What completing the request erases, cancels and keeps."""

    message_count: int
    report_count: int
    position_count: int
    assigned_shift_count: int
    has_active_shift: bool
    kept_fare_count: int


class DeletionRequestDetail(DeletionRequestResponse):
    preview: ErasurePreview | None
    """None once the request is done."""
