import enum
from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, false, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wardiya.core.models import Entity
from wardiya.routes.models import RouteVersion
from wardiya.shifts.models import Shift


class TripStatus(enum.StrEnum):
    SCHEDULED = "scheduled"
    RUNNING = "running"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


class Trip(Entity):
    __tablename__ = "trips"
    __table_args__ = (UniqueConstraint("shift_id", "seq"),)

    shift_id: Mapped[UUID] = mapped_column(ForeignKey("shifts.id"))
    route_id: Mapped[UUID] = mapped_column(ForeignKey("routes.id"), index=True)
    route_version_id: Mapped[UUID] = mapped_column(ForeignKey("route_versions.id"))
    external_trip_id: Mapped[str | None]
    seq: Mapped[int]
    """Starts at 1."""
    planned_start: Mapped[datetime]
    planned_end: Mapped[datetime]
    actual_start: Mapped[datetime | None]
    actual_end: Mapped[datetime | None]
    delay_sec: Mapped[int] = mapped_column(default=0)
    load: Mapped[int] = mapped_column(default=0, server_default="0")
    """Passengers on board. `update_trip_loads` derives it from the counts."""
    status: Mapped[TripStatus] = mapped_column(default=TripStatus.SCHEDULED)

    shift: Mapped[Shift] = relationship(lazy="raise")
    route_version: Mapped[RouteVersion] = relationship(lazy="raise")
    stop_events: Mapped[list["StopEvent"]] = relationship(order_by="StopEvent.seq", lazy="raise")


class StopEvent(Entity):
    __tablename__ = "stop_events"
    __table_args__ = (
        UniqueConstraint("trip_id", "stop_id"),
        Index(
            "ix_stop_events_unlearned",
            "arrived_at",
            postgresql_where=text("arrived_at IS NOT NULL AND NOT is_learned"),
        ),
    )

    trip_id: Mapped[UUID] = mapped_column(ForeignKey("trips.id"))
    stop_id: Mapped[UUID] = mapped_column(ForeignKey("stops.id"))
    seq: Mapped[int]
    planned_at: Mapped[datetime]
    arrived_at: Mapped[datetime | None]
    is_learned: Mapped[bool] = mapped_column(server_default=false())
    """The arrival has been added to the travel time statistics."""


class PassengerCount(Entity):
    __tablename__ = "passenger_counts"
    __table_args__ = (
        CheckConstraint("boarded >= 0 AND alighted >= 0", name="not_negative"),
        Index(
            "ix_passenger_counts_replacements",
            "trip_id",
            "replaces_local_id",
            postgresql_where=text("replaces_local_id IS NOT NULL"),
        ),
    )

    trip_id: Mapped[UUID] = mapped_column(ForeignKey("trips.id"), index=True)
    stop_id: Mapped[UUID] = mapped_column(ForeignKey("stops.id"))
    boarded: Mapped[int]
    alighted: Mapped[int]
    recorded_at: Mapped[datetime]
    local_id: Mapped[str]
    replaces_local_id: Mapped[str | None]
    """A record that another record of its trip names here counts toward no total."""
