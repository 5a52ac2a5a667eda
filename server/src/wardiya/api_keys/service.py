"""Issue, check and revoke API keys."""

import hashlib
import secrets
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.api_keys.models import ApiKey
from wardiya.core.clock import get_now
from wardiya.core.errors import ConflictError, UnauthorizedError


def _hash_key(key: str) -> str:
    # A key has 256 random bits, so a slow password hash would add no protection.
    return hashlib.sha256(key.encode()).hexdigest()


async def issue_api_key(session: AsyncSession, name: str) -> str:
    """Return the new key. A revoked name keeps its row, and so its `localId` history."""
    key = f"wardiya_{secrets.token_hex(32)}"
    values = {"key_hash": _hash_key(key), "created_at": get_now(), "revoked_at": None}
    key_id = await session.scalar(
        insert(ApiKey)
        .values(name=name, **values)
        .on_conflict_do_update(
            index_elements=[ApiKey.name], set_=values, where=ApiKey.revoked_at.is_not(None)
        )
        .returning(ApiKey.id)
    )
    if key_id is None:
        raise ConflictError("already_exists", f"name={name} has an active key; revoke it first")
    return key


async def revoke_api_key(session: AsyncSession, name: str) -> None:
    key_id = await session.scalar(
        update(ApiKey)
        .where(ApiKey.name == name, ApiKey.revoked_at.is_(None))
        .values(revoked_at=get_now())
        .returning(ApiKey.id)
    )
    if key_id is None:
        raise ConflictError("no_active_key", f"name={name} has no active key")


async def authenticate_api_key(session: AsyncSession, key: str) -> UUID:
    key_id = await session.scalar(
        select(ApiKey.id).where(ApiKey.key_hash == _hash_key(key), ApiKey.revoked_at.is_(None))
    )
    if key_id is None:
        raise UnauthorizedError("invalid_api_key", "X-API-Key is missing, unknown or revoked")
    return key_id
