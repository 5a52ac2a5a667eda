import enum
from datetime import datetime
from typing import Any

from sqlalchemy import Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from wardiya.core.models import Entity


class ImportStatus(enum.StrEnum):
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class GtfsImport(Entity):
    """The state of an uploaded feed. One worker imports it, and any worker can report it."""

    __tablename__ = "gtfs_imports"
    __table_args__ = (
        Index(
            "uq_gtfs_imports_running",
            "status",
            unique=True,
            postgresql_where=text("status = 'running'"),
        ),
    )

    file_name: Mapped[str]
    status: Mapped[ImportStatus] = mapped_column(default=ImportStatus.RUNNING)
    progress: Mapped[float] = mapped_column(default=0)
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    result: Mapped[dict[str, Any] | None] = mapped_column(JSONB)
    error: Mapped[dict[str, Any] | None] = mapped_column(JSONB)
