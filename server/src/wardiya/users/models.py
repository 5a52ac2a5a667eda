import enum
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from wardiya.core.clock import get_now
from wardiya.core.models import Entity


class Role(enum.StrEnum):
    DRIVER = "driver"
    DISPATCHER = "dispatcher"


class Locale(enum.StrEnum):
    EN = "en"
    AR = "ar"


class User(Entity):
    __tablename__ = "users"

    staff_id: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    role: Mapped[Role]
    photo_url: Mapped[str | None]
    """Path relative to the server's origin."""
    active: Mapped[bool] = mapped_column(default=True)
    locale: Mapped[Locale] = mapped_column(default=Locale.EN)
    password_hash: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    erased_at: Mapped[datetime | None]


@dataclass(frozen=True, slots=True)
class Principal:
    """The authenticated user of a request or a socket."""

    id: UUID
    role: Role
    session_id: UUID

    @property
    def is_dispatcher(self) -> bool:
        return self.role is Role.DISPATCHER
