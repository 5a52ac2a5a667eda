import enum
from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wardiya.core.models import Entity
from wardiya.messages.models import Message
from wardiya.routes.models import Route
from wardiya.trips.models import Trip
from wardiya.users.models import User
from wardiya.vehicles.models import Vehicle


class ReportCategory(enum.StrEnum):
    BREAKDOWN = "breakdown"
    ACCIDENT = "accident"
    DELAY = "delay"
    PASSENGER_INCIDENT = "passenger_incident"
    OTHER = "other"


class ReportStatus(enum.StrEnum):
    """A report that waits on the phone is `queued`, a state that the server never sees."""

    OPEN = "open"
    RESOLVED = "resolved"


class Report(Entity):
    __tablename__ = "reports"
    __table_args__ = (
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="location"),
        CheckConstraint("(status = 'resolved') = (resolved_at IS NOT NULL)", name="resolved_at"),
        UniqueConstraint("driver_id", "local_id"),
        Index(None, "driver_id", "created_at"),
        Index(None, "is_urgent", "created_at", "id"),
        Index(None, "status", "is_urgent", "created_at", "id"),
    )

    driver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    shift_id: Mapped[UUID | None] = mapped_column(ForeignKey("shifts.id"), index=True)
    trip_id: Mapped[UUID | None] = mapped_column(ForeignKey("trips.id"), index=True)
    route_id: Mapped[UUID | None] = mapped_column(ForeignKey("routes.id", ondelete="SET NULL"))
    vehicle_id: Mapped[UUID | None] = mapped_column(ForeignKey("vehicles.id"))
    category: Mapped[ReportCategory]
    text: Mapped[str] = mapped_column(default="")
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    is_urgent: Mapped[bool] = mapped_column(
        Computed("status = 'open' AND category IN ('accident', 'breakdown')", persisted=True)
    )
    created_at: Mapped[datetime]
    """Time of the incident, not of the sync."""
    local_id: Mapped[str]
    resolved_at: Mapped[datetime | None]
    resolved_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    driver: Mapped[User] = relationship(foreign_keys=[driver_id], lazy="raise")
    resolved_by: Mapped[User | None] = relationship(foreign_keys=[resolved_by_id], lazy="raise")
    trip: Mapped[Trip | None] = relationship(lazy="raise")
    route: Mapped[Route | None] = relationship(lazy="raise")
    vehicle: Mapped[Vehicle | None] = relationship(lazy="raise")
    replies: Mapped[list[Message]] = relationship(order_by=Message.seq, viewonly=True, lazy="raise")
