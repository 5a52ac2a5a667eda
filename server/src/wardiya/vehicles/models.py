from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from wardiya.core.models import Entity


class Vehicle(Entity):
    __tablename__ = "vehicles"
    __table_args__ = (CheckConstraint("capacity > 0", name="capacity_positive"),)

    plate: Mapped[str] = mapped_column(unique=True)
    fleet_no: Mapped[str] = mapped_column(unique=True)
    capacity: Mapped[int]
    active: Mapped[bool] = mapped_column(default=True)
