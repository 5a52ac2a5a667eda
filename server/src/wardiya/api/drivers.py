"""Accounts. The calls on one account also accept the id of a dispatcher."""

from typing import Annotated
from uuid import UUID

import aiofiles.os
from fastapi import APIRouter, Depends, Query, UploadFile
from fastapi.responses import FileResponse

from wardiya.api.dependencies import AnyUser, Context, Dispatcher, Paging, Session
from wardiya.auth.login import clear_login_failures
from wardiya.core.errors import NotFoundError
from wardiya.core.pagination import Page
from wardiya.core.schemas import Text
from wardiya.shifts.models import Shift
from wardiya.users import photos, service
from wardiya.users.models import Role, User
from wardiya.users.schemas import DriverResponse, PasswordReset, UserCreate, UserUpdate
from wardiya.workflows import driver_accounts
from wardiya.workflows.driver_accounts import build_driver_response, build_driver_responses
from wardiya.workflows.planner_availability import AvailabilityFilter

router = APIRouter(tags=["drivers"])


@router.post("/drivers", status_code=201)
async def create_driver(session: Session, _: Dispatcher, body: UserCreate) -> DriverResponse:
    user = await service.create_user(session, body, Role.DRIVER)
    return await build_driver_response(session, user)


@router.get("/drivers")
async def list_drivers(
    session: Session,
    _: Dispatcher,
    page: Paging,
    availability: Annotated[AvailabilityFilter, Depends()],
    search: Annotated[Text, Query(max_length=120)] = "",
    active: bool | None = None,
    role: Role = Role.DRIVER,
) -> Page[DriverResponse]:
    is_free = availability.build_condition(User.id, Shift.driver_id)
    users, next_cursor = await service.search_users(
        session, search, active, page, User.role == role, is_free
    )
    return Page(items=await build_driver_responses(session, users), next_cursor=next_cursor)


@router.get("/drivers/{user_id}")
async def get_driver(session: Session, _: Dispatcher, user_id: UUID) -> DriverResponse:
    return await build_driver_response(session, await service.load_user(session, user_id))


@router.patch("/drivers/{user_id}")
async def update_driver(
    session: Session, _: Dispatcher, user_id: UUID, body: UserUpdate
) -> DriverResponse:
    """`active: false` cancels the assigned shifts and signs the account out."""
    user = await driver_accounts.edit_account(session, user_id, body)
    return await build_driver_response(session, user)


@router.post("/drivers/{user_id}/password", status_code=204)
async def reset_driver_password(
    session: Session, _: Dispatcher, user_id: UUID, body: PasswordReset
) -> None:
    await driver_accounts.reset_password(session, user_id, body.password)


@router.post("/drivers/{user_id}/unlock")
async def unlock_driver(session: Session, _: Dispatcher, user_id: UUID) -> DriverResponse:
    user = await service.load_user(session, user_id)
    await clear_login_failures(session, user.staff_id)
    return await build_driver_response(session, user)


@router.put("/drivers/{user_id}/photo", max_body_size=2 * photos.MAX_PHOTO_BYTES)
async def upload_driver_photo(
    context: Context, session: Session, _: Dispatcher, user_id: UUID, file: UploadFile
) -> DriverResponse:
    user = await service.load_user(session, user_id, for_update=True)
    await photos.save_photo(context.settings, user, await file.read(photos.MAX_PHOTO_BYTES + 1))
    return await build_driver_response(session, user)


@router.delete("/drivers/{user_id}/photo")
async def delete_driver_photo(
    context: Context, session: Session, _: Dispatcher, user_id: UUID
) -> DriverResponse:
    user = await service.load_user(session, user_id, for_update=True)
    await photos.delete_photo(context.settings, user)
    return await build_driver_response(session, user)


@router.get("/users/{user_id}/photo", response_class=FileResponse)
async def get_user_photo(context: Context, _: AnyUser, user_id: UUID) -> FileResponse:
    path = photos.get_photo_path(context.settings, user_id)
    if not await aiofiles.os.path.exists(path):
        raise NotFoundError("Photo", user_id)
    return FileResponse(path, headers={"Cache-Control": "private, max-age=86400"})
