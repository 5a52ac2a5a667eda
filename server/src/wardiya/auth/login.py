"""Password sign-in and the lockout."""

import asyncio
import hashlib
from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.auth.models import LoginFailure
from wardiya.auth.schemas import LoginRequest, LoginResponse
from wardiya.auth.sessions import open_session
from wardiya.core.clock import get_now
from wardiya.core.context import AppContext
from wardiya.core.errors import ErrorDetails, LockedError, UnauthorizedError
from wardiya.users.models import User
from wardiya.users.passwords import HASH_WORKER_COUNT, verify_password
from wardiya.users.schemas import UserResponse

MAX_FAILURE_COUNT = 5
LOCKOUT_DURATION = timedelta(minutes=15)

# A sign-in holds a database connection while it hashes. The others wait here, holding none.
_login_semaphore = asyncio.Semaphore(HASH_WORKER_COUNT)


def hash_staff_id(staff_id: str) -> str:
    return hashlib.sha256(staff_id.encode()).hexdigest()


def get_lockout_end(failure: LoginFailure) -> datetime | None:
    """Return the end of the lockout in force, or None."""
    lockout_end = failure.failed_at + LOCKOUT_DURATION
    is_locked = failure.failure_count >= MAX_FAILURE_COUNT and lockout_end > get_now()
    return lockout_end if is_locked else None


def _build_lockout_details(failure: LoginFailure) -> ErrorDetails:
    lockout_end = get_lockout_end(failure)
    return {"lockedUntil": lockout_end.isoformat()} if lockout_end else {}


async def _lock_failure_row(session: AsyncSession, staff_id: str) -> LoginFailure:
    """The row lock serializes the attempts on one staff ID across all workers."""
    staff_id_hash = hash_staff_id(staff_id)
    statement = (
        insert(LoginFailure)
        .values(staff_id_hash=staff_id_hash, failure_count=0, failed_at=get_now())
        .on_conflict_do_update(
            index_elements=[LoginFailure.staff_id_hash], set_={"staff_id_hash": staff_id_hash}
        )
        .returning(LoginFailure)
    )
    return (await session.scalars(statement)).one()


async def clear_login_failures(session: AsyncSession, staff_id: str) -> None:
    await session.execute(
        delete(LoginFailure).where(LoginFailure.staff_id_hash == hash_staff_id(staff_id))
    )


async def sign_in(context: AppContext, body: LoginRequest) -> LoginResponse:
    async with _login_semaphore, context.database.begin_transaction() as session:
        failure = await _lock_failure_row(session, body.staff_id)
        if details := _build_lockout_details(failure):
            raise LockedError("account_locked", "Too many failed sign-ins", details)
        user = await session.scalar(select(User).where(User.staff_id == body.staff_id, User.active))
        is_valid = await verify_password(body.password, user.password_hash if user else None)
        if user and is_valid:
            await session.delete(failure)
            tokens = await open_session(session, context.settings, user.id)
            return LoginResponse(**dict(tokens), user=UserResponse.model_validate(user))
        # The count restarts after a lockout has ended.
        failure.failure_count = failure.failure_count % MAX_FAILURE_COUNT + 1
        failure.failed_at = get_now()
    # Raised after the block so that the failure is committed.
    raise UnauthorizedError(
        "invalid_credentials", "staff_id or password is wrong", _build_lockout_details(failure)
    )
