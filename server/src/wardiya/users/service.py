from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.constraints import flush_or_raise
from wardiya.core.errors import InvalidFieldError
from wardiya.users.models import Role, User
from wardiya.users.passwords import hash_password
from wardiya.users.schemas import UserCreate


async def create_user(session: AsyncSession, body: UserCreate, role: Role) -> User:
    user = User(
        staff_id=body.staff_id,
        name=body.name,
        role=role,
        locale=body.locale,
        password_hash=await hash_password(body.password),
    )
    session.add(user)
    error = InvalidFieldError("staffId", "already_exists", f"staff_id={body.staff_id} is in use")
    await flush_or_raise(session, {"uq_users_staff_id": error})
    return user
