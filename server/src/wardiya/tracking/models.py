"""Position tables. They have no foreign keys, so one invalid row cannot fail a whole batch."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from wardiya.core.models import Base


class _PositionColumns:
    shift_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    trip_id: Mapped[UUID]
    lat: Mapped[float]
    lng: Mapped[float]
    route_distance_m: Mapped[float | None]
    """None in a layover and off the route."""
    heading: Mapped[float | None]
    speed_mps: Mapped[float | None]
    accuracy_m: Mapped[float | None]


class Position(_PositionColumns, Base):
    """The position history."""

    __tablename__ = "positions"
    __table_args__ = (Index(None, "recorded_at", postgresql_using="brin"),)

    recorded_at: Mapped[datetime] = mapped_column(primary_key=True)


class LatestPosition(_PositionColumns, Base):
    """The newest position of each shift."""

    __tablename__ = "latest_positions"

    recorded_at: Mapped[datetime]
