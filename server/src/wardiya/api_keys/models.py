from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from wardiya.core.models import Entity


class ApiKey(Entity):
    """The credential of one system of the wider platform."""

    __tablename__ = "api_keys"

    name: Mapped[str] = mapped_column(unique=True)
    key_hash: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]
