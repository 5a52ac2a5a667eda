import enum
from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, column, func, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wardiya.core.models import Entity
from wardiya.routes.models import Route
from wardiya.users.models import User
from wardiya.vehicles.models import Vehicle


class ShiftStatus(enum.StrEnum):
    ASSIGNED = "assigned"
    ACTIVE = "active"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    MISSED = "missed"


OPEN_STATUSES = (ShiftStatus.ASSIGNED, ShiftStatus.ACTIVE)


class ShiftEndSource(enum.StrEnum):
    DRIVER = "driver"
    DISPATCHER = "dispatcher"
    JOB = "job"


def _build_overlap_constraint(column_name: str) -> ExcludeConstraint:
    return ExcludeConstraint(
        (column_name, "="),
        (func.tstzrange(column("planned_start"), column("planned_end")), "&&"),
        where=text("status IN ('assigned', 'active')"),
        name=f"ex_shifts_{column_name}_overlap",
    )


class Shift(Entity):
    __tablename__ = "shifts"
    __table_args__ = (
        CheckConstraint("planned_end > planned_start", name="end_after_start"),
        _build_overlap_constraint("driver_id"),
        _build_overlap_constraint("vehicle_id"),
        Index(
            "uq_shifts_active_driver",
            "driver_id",
            unique=True,
            postgresql_where=text("status = 'active'"),
        ),
        Index(None, "driver_id", "planned_start"),
        Index(None, "vehicle_id", "planned_start"),
        Index(None, "status", "planned_start"),
        Index("ix_shifts_flagged", "planned_start", postgresql_where=text("is_flagged")),
    )

    driver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey("vehicles.id"))
    route_id: Mapped[UUID] = mapped_column(ForeignKey("routes.id"), index=True)
    planned_start: Mapped[datetime] = mapped_column(index=True)
    planned_end: Mapped[datetime]
    headway_minutes: Mapped[int]
    actual_start: Mapped[datetime | None]
    actual_end: Mapped[datetime | None]
    status: Mapped[ShiftStatus] = mapped_column(default=ShiftStatus.ASSIGNED)
    end_source: Mapped[ShiftEndSource | None]
    driver_ended_at: Mapped[datetime | None]
    """Differs from `actual_end` when a dispatcher had already ended the shift."""
    is_flagged: Mapped[bool] = mapped_column(default=False)
    """The driver's records arrived after a dispatcher or a job had closed the shift."""
    vehicle_changed_at: Mapped[datetime | None]
    """Time of the newest VehicleChange."""

    driver: Mapped[User] = relationship(lazy="raise")
    vehicle: Mapped[Vehicle] = relationship(lazy="raise")
    route: Mapped[Route] = relationship(lazy="raise")


class VehicleChange(Entity):
    __tablename__ = "vehicle_changes"

    shift_id: Mapped[UUID] = mapped_column(ForeignKey("shifts.id"), index=True)
    previous_vehicle_id: Mapped[UUID] = mapped_column(ForeignKey("vehicles.id"))
    changed_at: Mapped[datetime]
