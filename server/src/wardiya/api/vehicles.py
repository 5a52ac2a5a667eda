from fastapi import APIRouter

from wardiya.api.dependencies import Dispatcher, Session
from wardiya.vehicles import service
from wardiya.vehicles.schemas import VehicleCreate, VehicleResponse

router = APIRouter(tags=["vehicles"])


@router.post("/vehicles", status_code=201)
async def create_vehicle(session: Session, _: Dispatcher, body: VehicleCreate) -> VehicleResponse:
    return VehicleResponse.model_validate(await service.create_vehicle(session, body))
