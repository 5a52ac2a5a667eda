"""The test logins of dev/logins.json."""

import json
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.users.models import Role, User
from wardiya.users.passwords import crypt_context

LOGINS = json.loads((Path(__file__).parents[3] / "logins.json").read_text(encoding="utf-8"))


@dataclass(frozen=True)
class SeedUsers:
    driver: User
    second_driver: User
    dispatcher: User


@cache
def _hash_test_password() -> str:
    return str(crypt_context.hash(LOGINS["password"]))


async def ensure_user(session: AsyncSession, staff_id: str, name: str, role: Role) -> User:
    """Return the user with `staff_id`, created with the test password if missing."""
    user = await session.scalar(select(User).where(User.staff_id == staff_id))
    if user is None:
        user = User(staff_id=staff_id, name=name, role=role, password_hash=_hash_test_password())
        session.add(user)
        await session.flush()
    return user


async def ensure_login(session: AsyncSession, login_name: str, role: Role) -> User:
    login = LOGINS[login_name]
    return await ensure_user(session, login["staffId"], login["name"], role)


async def seed_logins(session: AsyncSession) -> SeedUsers:
    return SeedUsers(
        driver=await ensure_login(session, "driver", Role.DRIVER),
        second_driver=await ensure_login(session, "secondDriver", Role.DRIVER),
        dispatcher=await ensure_login(session, "dispatcher", Role.DISPATCHER),
    )
