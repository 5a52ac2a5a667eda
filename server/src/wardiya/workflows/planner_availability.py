"""The filter that limits a list of drivers or vehicles to those without a shift in a period."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Query
from sqlalchemy import ColumnElement, SQLColumnExpression, select, true

from wardiya.core.errors import InvalidFieldError
from wardiya.core.schemas import Timestamp
from wardiya.shifts.models import OPEN_STATUSES, Shift


@dataclass(frozen=True)
class AvailabilityFilter:
    free_from: Annotated[Timestamp | None, Query(alias="freeFrom")] = None
    free_until: Annotated[Timestamp | None, Query(alias="freeUntil")] = None

    def build_condition(
        self, id_column: SQLColumnExpression[UUID], shift_column: SQLColumnExpression[UUID]
    ) -> ColumnElement[bool]:
        """Match the rows whose `id_column` is in `shift_column` of no open shift in the period."""
        if self.free_from is None and self.free_until is None:
            return true()
        if self.free_from is None or self.free_until is None:
            field = "freeFrom" if self.free_from is None else "freeUntil"
            raise InvalidFieldError(field, "missing", "freeFrom and freeUntil require each other")
        overlapping_shifts = select(Shift.id).where(
            shift_column == id_column,
            Shift.status.in_(OPEN_STATUSES),
            Shift.planned_start < self.free_until,
            Shift.planned_end > self.free_from,
        )
        return ~overlapping_shifts.exists()
