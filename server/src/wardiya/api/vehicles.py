from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from wardiya.api.dependencies import Dispatcher, Paging, Session
from wardiya.core.database import load_entity
from wardiya.core.pagination import Page
from wardiya.core.schemas import Text
from wardiya.shifts.models import Shift
from wardiya.vehicles import service
from wardiya.vehicles.models import Vehicle
from wardiya.vehicles.schemas import VehicleCreate, VehicleResponse, VehicleUpdate
from wardiya.workflows.planner_availability import AvailabilityFilter
from wardiya.workflows.vehicles import edit_vehicle

router = APIRouter(tags=["vehicles"])


@router.post("/vehicles", status_code=201)
async def create_vehicle(session: Session, _: Dispatcher, body: VehicleCreate) -> VehicleResponse:
    return VehicleResponse.model_validate(await service.create_vehicle(session, body))


@router.get("/vehicles")
async def list_vehicles(
    session: Session,
    _: Dispatcher,
    page: Paging,
    availability: Annotated[AvailabilityFilter, Depends()],
    search: Annotated[Text, Query(max_length=120)] = "",
    active: bool | None = None,
) -> Page[VehicleResponse]:
    is_free = availability.build_condition(Vehicle.id, Shift.vehicle_id)
    return await service.search_vehicles(session, search, active, page, is_free)


@router.get("/vehicles/{vehicle_id}")
async def get_vehicle(session: Session, _: Dispatcher, vehicle_id: UUID) -> VehicleResponse:
    return VehicleResponse.model_validate(await load_entity(session, Vehicle, vehicle_id))


@router.patch("/vehicles/{vehicle_id}")
async def update_vehicle(
    session: Session, _: Dispatcher, vehicle_id: UUID, body: VehicleUpdate
) -> VehicleResponse:
    """`active: false` is refused while the vehicle has assigned or active shifts."""
    return VehicleResponse.model_validate(await edit_vehicle(session, vehicle_id, body))
