"""Account management: the state that spans users, sign-in and shifts."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.auth.login import clear_login_failures, get_lockout_end, hash_staff_id
from wardiya.auth.models import LoginFailure
from wardiya.auth.sessions import revoke_user_sessions
from wardiya.core.errors import InvalidFieldError
from wardiya.shifts.models import OPEN_STATUSES, Shift, ShiftStatus
from wardiya.users.models import Principal, User
from wardiya.users.passwords import hash_password, verify_password
from wardiya.users.schemas import DriverResponse, PasswordChange, UserResponse, UserUpdate
from wardiya.users.service import load_user, update_user_details
from wardiya.workflows.driver_deactivation import deactivate_user


async def build_driver_responses(
    session: AsyncSession, users: Sequence[User]
) -> list[DriverResponse]:
    staff_id_hashes = [hash_staff_id(user.staff_id) for user in users]
    failures = await session.scalars(
        select(LoginFailure).where(LoginFailure.staff_id_hash.in_(staff_id_hashes))
    )
    lockout_ends = {failure.staff_id_hash: get_lockout_end(failure) for failure in failures}
    rows = await session.execute(
        select(Shift.driver_id, Shift.status, func.count())
        .where(Shift.driver_id.in_([user.id for user in users]), Shift.status.in_(OPEN_STATUSES))
        .group_by(Shift.driver_id, Shift.status)
    )
    shift_counts = {(driver_id, status): count for driver_id, status, count in rows}
    return [
        DriverResponse(
            **dict(UserResponse.model_validate(user)),
            locked_until=lockout_ends.get(staff_id_hash),
            has_active_shift=(user.id, ShiftStatus.ACTIVE) in shift_counts,
            assigned_shift_count=shift_counts.get((user.id, ShiftStatus.ASSIGNED), 0),
        )
        for user, staff_id_hash in zip(users, staff_id_hashes, strict=True)
    ]


async def build_driver_response(session: AsyncSession, user: User) -> DriverResponse:
    return (await build_driver_responses(session, [user]))[0]


async def edit_account(session: AsyncSession, user_id: UUID, body: UserUpdate) -> User:
    user = await load_user(session, user_id, for_update=True)
    await update_user_details(session, user, body)
    if body.active is False:
        await deactivate_user(session, user)
    elif body.active:
        user.active = True
    return user


async def reset_password(session: AsyncSession, user_id: UUID, password: str) -> None:
    """Also ends a lockout, because the forgotten password is its usual cause."""
    password_hash = await hash_password(password)
    user = await load_user(session, user_id, for_update=True)
    user.password_hash = password_hash
    await clear_login_failures(session, user.staff_id)
    await revoke_user_sessions(session, user_id)


async def change_password(
    session: AsyncSession, principal: Principal, body: PasswordChange
) -> None:
    """Signs out every phone except the one that made the change."""
    user = await load_user(session, principal.id, for_update=True)
    if not await verify_password(body.current_password, user.password_hash):
        raise InvalidFieldError("currentPassword", "wrong_password", "current_password is wrong")
    user.password_hash = await hash_password(body.new_password)
    await revoke_user_sessions(session, user.id, kept_session_id=principal.session_id)
