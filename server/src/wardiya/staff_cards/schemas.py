from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from wardiya.core.schemas import ApiModel, Text
from wardiya.users.models import Role


class StaffTokenResponse(ApiModel):
    token: str
    expires_at: datetime
    refresh_at: datetime
    """When the app fetches the next token."""
    refresh_interval_sec: int


class StaffTokenVerification(ApiModel):
    token: Annotated[Text, StringConstraints(max_length=2000)]


class CardHolderResponse(ApiModel):
    id: UUID
    staff_id: str
    name: str
    role: Role
