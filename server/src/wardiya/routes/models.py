from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wardiya.core.models import Entity


class Route(Entity):
    """One direction of a bus line, or a loop."""

    __tablename__ = "routes"
    __table_args__ = (UniqueConstraint("gtfs_agency_name", "gtfs_route_id", "gtfs_direction_id"),)

    code: Mapped[str]
    name: Mapped[str]
    name_ar: Mapped[str | None]
    color: Mapped[str]
    return_route_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("routes.id", ondelete="SET NULL")
    )
    archived_at: Mapped[datetime | None]
    gtfs_agency_name: Mapped[str | None]
    gtfs_route_id: Mapped[str | None]
    gtfs_direction_id: Mapped[int | None]

    current_version: Mapped["RouteVersion"] = relationship(
        primaryjoin="and_(RouteVersion.route_id == Route.id, RouteVersion.is_current)",
        viewonly=True,
        lazy="raise",
    )


class RouteVersion(Entity):
    """The line and stops of a route. Immutable: an edit adds a version, and trips keep theirs."""

    __tablename__ = "route_versions"
    __table_args__ = (
        Index(
            "uq_route_versions_current",
            "route_id",
            unique=True,
            postgresql_where=text("is_current"),
        ),
    )

    route_id: Mapped[UUID] = mapped_column(ForeignKey("routes.id", ondelete="CASCADE"), index=True)
    is_current: Mapped[bool] = mapped_column(default=True)
    polyline: Mapped[str]
    """Encoded polyline with precision 5."""
    source_polyline: Mapped[str | None]
    """The line as supplied. `polyline` leaves it where stops or waypoints do."""
    is_line_approximate: Mapped[bool]
    """The line only joins the stops and does not follow roads."""
    length_m: Mapped[float]
    run_time_sec: Mapped[int]
    maneuvers: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)

    route: Mapped[Route] = relationship(lazy="raise")
    stops: Mapped[list["Stop"]] = relationship(order_by="Stop.seq", lazy="raise")


class Stop(Entity):
    __tablename__ = "stops"
    __table_args__ = (UniqueConstraint("route_version_id", "seq"),)

    route_id: Mapped[UUID] = mapped_column(ForeignKey("routes.id", ondelete="CASCADE"), index=True)
    route_version_id: Mapped[UUID] = mapped_column(
        ForeignKey("route_versions.id", ondelete="CASCADE")
    )
    seq: Mapped[int]
    """Starts at 1."""
    name: Mapped[str]
    name_ar: Mapped[str | None]
    lat: Mapped[float]
    lng: Mapped[float]
    instruction: Mapped[str | None]
    dwell_sec: Mapped[int]
    distance_m: Mapped[float]
    """Geodesic distance along the line from its first point."""
    planned_offset_sec: Mapped[int]
    """Planned arrival, counted from the trip's planned start."""
    is_offset_fixed: Mapped[bool] = mapped_column(default=False)
    """A timetable or a dispatcher set `planned_offset_sec`; otherwise it is calculated."""
    waypoints: Mapped[list[dict[str, float]]] = mapped_column(JSONB, default=list)
    """The points that the line passes between the previous stop and this one."""
