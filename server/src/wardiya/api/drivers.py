from fastapi import APIRouter

from wardiya.api.dependencies import Dispatcher, Session
from wardiya.users import service
from wardiya.users.models import Role
from wardiya.users.schemas import UserCreate, UserResponse

router = APIRouter(tags=["drivers"])


@router.post("/drivers", status_code=201)
async def create_driver(session: Session, _: Dispatcher, body: UserCreate) -> UserResponse:
    return UserResponse.model_validate(await service.create_user(session, body, Role.DRIVER))
