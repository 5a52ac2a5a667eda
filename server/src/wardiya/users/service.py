"""Creating, finding and editing accounts."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.constraints import flush_or_raise
from wardiya.core.database import load_entity
from wardiya.core.errors import InvalidFieldError, NotFoundError
from wardiya.core.pagination import PageRequest, fetch_page
from wardiya.core.text import normalize_identifier
from wardiya.users.models import Role, User
from wardiya.users.passwords import hash_password
from wardiya.users.schemas import UserCreate, UserUpdate


async def _flush_user(session: AsyncSession, user: User) -> None:
    error = InvalidFieldError("staffId", "already_exists", f"staff_id={user.staff_id} is in use")
    await flush_or_raise(session, {"uq_users_staff_id": error})


async def create_user(session: AsyncSession, body: UserCreate, role: Role) -> User:
    user = User(
        staff_id=body.staff_id,
        name=body.name,
        role=role,
        locale=body.locale,
        password_hash=await hash_password(body.password),
    )
    session.add(user)
    await _flush_user(session, user)
    return user


async def load_user(session: AsyncSession, user_id: UUID, *, for_update: bool = False) -> User:
    """Raise NotFoundError also for an erased account, so that nothing can restore it."""
    user = await load_entity(session, User, user_id, for_update=for_update)
    if user.erased_at is not None:
        raise NotFoundError("User", user_id)
    return user


async def update_user_details(session: AsyncSession, user: User, body: UserUpdate) -> None:
    user.staff_id = body.staff_id or user.staff_id
    user.name = body.name or user.name
    user.locale = body.locale or user.locale
    await _flush_user(session, user)


def match_user(word: str) -> ColumnElement[bool]:
    return or_(
        User.name.icontains(word, autoescape=True),
        User.staff_id.contains(normalize_identifier(word), autoescape=True),
    )


async def search_users(
    session: AsyncSession,
    search: str,
    active: bool | None,
    page: PageRequest,
    *conditions: ColumnElement[bool],
) -> tuple[list[User], str | None]:
    """Return a page, ordered by name, of the users that match every word of `search`."""
    statement = select(User).where(User.erased_at.is_(None), *conditions)
    if active is not None:
        statement = statement.where(User.active == active)
    for word in search.split():
        statement = statement.where(match_user(word))
    sort_keys = [func.lower(User.name, type_=User.name.type), User.id]
    rows, next_cursor = await fetch_page(session, statement, sort_keys, page)
    return [row.User for row in rows], next_cursor
