from typing import Annotated
from uuid import UUID

from pydantic import Field

from wardiya.core.schemas import ApiModel, Identifier

Capacity = Annotated[int, Field(ge=1, le=500)]


class VehicleCreate(ApiModel):
    plate: Identifier
    fleet_no: Identifier
    capacity: Capacity


class VehicleUpdate(ApiModel):
    """Omitted and null fields keep their values."""

    plate: Identifier | None = None
    fleet_no: Identifier | None = None
    capacity: Capacity | None = None
    active: bool | None = None


class VehicleResponse(ApiModel):
    id: UUID
    plate: str
    fleet_no: str
    capacity: int
    active: bool
