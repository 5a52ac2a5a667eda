"""Deduplication of writes by the `localId` that their sender chose."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import Text, Uuid, bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from wardiya.core.errors import ConflictError
from wardiya.core.models import Base
from wardiya.core.parameters import bind_rows


class IdempotencyKey(Base):
    __tablename__ = "idempotency_keys"

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    """Id of the user or API key that sent the write."""
    local_id: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[str]
    record_id: Mapped[UUID]


@dataclass(frozen=True)
class Claim:
    record_id: UUID
    is_repeat: bool


class ClaimRequest(NamedTuple):
    user_id: UUID
    local_id: str
    record_id: UUID


_REQUESTS = bind_rows(user_id=Uuid, local_id=Text, record_id=Uuid)
_INSERT_KEYS = (
    insert(IdempotencyKey)
    .from_select([*_REQUESTS.c.keys(), "kind"], select(_REQUESTS, bindparam("kind", type_=Text)))
    .on_conflict_do_nothing()
    .returning(IdempotencyKey.user_id, IdempotencyKey.local_id)
)
_SELECT_KEYS = select(IdempotencyKey).join(
    _REQUESTS,
    (_REQUESTS.c.user_id == IdempotencyKey.user_id)
    & (_REQUESTS.c.local_id == IdempotencyKey.local_id),
)


async def claim_local_ids(
    session: AsyncSession, kind: str, requests: Sequence[ClaimRequest]
) -> list[Claim]:
    """Reserve each local id for its record, or return the id of the record that it already names.

    Of equal requests, the first is the original. A duplicate in another transaction waits for
    this one, and a rollback releases the reservations.
    """
    parameters = {
        "user_ids": [request.user_id for request in requests],
        "local_ids": [request.local_id for request in requests],
        "record_ids": [request.record_id for request in requests],
    }
    connection = await session.connection()
    inserted = await connection.execute(_INSERT_KEYS, {**parameters, "kind": kind})
    new_keys = {(user_id, local_id) for user_id, local_id in inserted}
    if len(new_keys) == len(requests):
        return [Claim(request.record_id, is_repeat=False) for request in requests]
    # A separate statement is required: the INSERT's snapshot predates the conflicting rows.
    rows = await session.scalars(_SELECT_KEYS, parameters)
    stored_keys = {(row.user_id, row.local_id): row for row in rows}
    claims = []
    for user_id, local_id, _ in requests:
        stored = stored_keys[user_id, local_id]
        if stored.kind != kind:
            message = f"local_id={local_id} names a write of kind={stored.kind}, not {kind}"
            raise ConflictError("local_id_reused", message)
        claims.append(Claim(stored.record_id, is_repeat=(user_id, local_id) not in new_keys))
        new_keys.discard((user_id, local_id))
    return claims


async def claim_local_id(
    session: AsyncSession, user_id: UUID, local_id: str, kind: str, record_id: UUID | None = None
) -> Claim:
    """`claim_local_ids` for one write. `record_id` defaults to a new id."""
    request = ClaimRequest(user_id, local_id, record_id or uuid4())
    return (await claim_local_ids(session, kind, [request]))[0]
