from fastapi import APIRouter

from wardiya.api.dependencies import AnyUser, Session
from wardiya.core.schemas import ApiModel
from wardiya.users.models import Locale, User
from wardiya.users.schemas import PasswordChange, UserResponse
from wardiya.workflows.driver_accounts import change_password

router = APIRouter(prefix="/me", tags=["me"])


class CurrentUserUpdate(ApiModel):
    locale: Locale


@router.get("")
async def get_current_user(session: Session, principal: AnyUser) -> UserResponse:
    return UserResponse.model_validate(await session.get_one(User, principal.id))


@router.patch("")
async def update_current_user(
    session: Session, principal: AnyUser, body: CurrentUserUpdate
) -> UserResponse:
    user = await session.get_one(User, principal.id)
    user.locale = body.locale
    return UserResponse.model_validate(user)


@router.post("/password", status_code=204)
async def change_own_password(session: Session, principal: AnyUser, body: PasswordChange) -> None:
    """Signs out the account's other phones."""
    await change_password(session, principal, body)
