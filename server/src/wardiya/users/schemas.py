from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from wardiya.core.rules import MIN_PASSWORD_LENGTH
from wardiya.core.schemas import ApiModel, Identifier, Name
from wardiya.users.models import Locale, Role

Password = Annotated[str, StringConstraints(min_length=1, max_length=200)]
NewPassword = Annotated[str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=200)]


class UserCreate(ApiModel):
    staff_id: Identifier
    name: Name
    password: NewPassword
    locale: Locale = Locale.EN


class UserResponse(ApiModel):
    id: UUID
    staff_id: str
    name: str
    role: Role
    photo_url: str | None
    active: bool
    locale: Locale


class UserUpdate(ApiModel):
    """Omitted and null fields keep their values."""

    staff_id: Identifier | None = None
    name: Name | None = None
    locale: Locale | None = None
    active: bool | None = None


class PasswordReset(ApiModel):
    password: NewPassword


class PasswordChange(ApiModel):
    current_password: Password
    new_password: NewPassword


class DriverResponse(UserResponse):
    """An account as a dispatcher manages it."""

    locked_until: datetime | None
    has_active_shift: bool
    assigned_shift_count: int
    """Shifts that deactivation would cancel."""
