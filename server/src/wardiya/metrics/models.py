import enum
from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from wardiya.core.models import Entity

IS_SYSTEM_RATING = text("source = 'system'")


class RatingSource(enum.StrEnum):
    PASSENGER = "passenger"
    SYSTEM = "system"


class Rating(Entity):
    __tablename__ = "ratings"
    __table_args__ = (
        CheckConstraint("score BETWEEN 1 AND 5", name="score_in_range"),
        Index("uq_ratings_system", "trip_id", unique=True, postgresql_where=IS_SYSTEM_RATING),
        Index(None, "driver_id", "created_at"),
    )

    driver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    trip_id: Mapped[UUID] = mapped_column(ForeignKey("trips.id"))
    score: Mapped[int]
    source: Mapped[RatingSource]
    created_at: Mapped[datetime]
