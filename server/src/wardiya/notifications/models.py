import enum
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from wardiya.core.models import Entity


class NotificationKind(enum.StrEnum):
    OVERDUE = "overdue"
    ESCALATION = "escalation"
    SHIFT_START = "shift_start"
    MANUAL = "manual"


class Notification(Entity):
    """What one user was told about a set of dues. The totals cover those still outstanding."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "recipient_id", "notified_at", "id"),
        Index(
            "uq_notifications_unread_digest",
            "recipient_id",
            "age_days",
            unique=True,
            postgresql_where=text(
                "age_days IS NOT NULL AND read_at IS NULL AND withdrawn_at IS NULL"
            ),
        ),
        Index("ix_notifications_unemitted", "id", postgresql_where=text("NOT is_emitted")),
    )

    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NotificationKind]
    age_days: Mapped[int | None]
    """The reminder level of a digest. None for a Start shift or manual reminder."""
    shift_id: Mapped[UUID | None] = mapped_column(ForeignKey("shifts.id"), unique=True)
    """Set on a Start shift reminder, so that a shift has at most one."""
    revision: Mapped[int]
    """Rises when fares join, and only then."""
    is_emitted: Mapped[bool]
    """False from the commit of a revision until its event has been emitted."""
    total_amount: Mapped[Decimal]
    fare_counts: Mapped[dict[str, int]] = mapped_column(JSONB)
    """Number of fares by fleet number."""
    notified_at: Mapped[datetime]
    """Time of the current revision."""
    read_at: Mapped[datetime | None]
    withdrawn_at: Mapped[datetime | None]

    @property
    def fare_count(self) -> int:
        return sum(self.fare_counts.values())

    @property
    def vehicle_count(self) -> int:
        return len(self.fare_counts)

    @property
    def fleet_no(self) -> str | None:
        return next(iter(self.fare_counts)) if self.vehicle_count == 1 else None
