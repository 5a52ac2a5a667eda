"""Deactivation of an account."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.auth.sessions import revoke_user_sessions
from wardiya.core.errors import ConflictError
from wardiya.shifts.models import OPEN_STATUSES, Shift, ShiftStatus
from wardiya.users.models import Role, User
from wardiya.workflows.shift_planning import cancel_shift


async def _check_other_dispatcher_exists(session: AsyncSession, user: User) -> None:
    # The share lock stops two dispatchers from deactivating each other at once. A row that
    # another transaction is changing is skipped: it may be about to become inactive.
    statement = (
        select(User.id)
        .where(User.role == Role.DISPATCHER, User.active, User.id != user.id)
        .limit(1)
        .with_for_update(read=True, skip_locked=True)
    )
    if await session.scalar(statement) is None:
        raise ConflictError("last_dispatcher", f"user_id={user.id} is the last active dispatcher")


async def deactivate_user(session: AsyncSession, user: User) -> None:
    """Cancel the assigned shifts and revoke every sign-in. The caller has locked `user`."""
    if user.role is Role.DISPATCHER:
        await _check_other_dispatcher_exists(session, user)
    statement = (
        select(Shift)
        .where(Shift.driver_id == user.id, Shift.status.in_(OPEN_STATUSES))
        .with_for_update(key_share=True)
    )
    shifts = (await session.scalars(statement)).all()
    if any(shift.status is ShiftStatus.ACTIVE for shift in shifts):
        raise ConflictError("driver_on_shift", f"user_id={user.id} has an active shift")
    for shift in shifts:
        await cancel_shift(session, shift.id)
    user.active = False
    await revoke_user_sessions(session, user.id)
