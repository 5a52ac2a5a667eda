"""Deduplication of writes by the `localId` that their sender chose."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from wardiya.core.errors import ConflictError
from wardiya.core.models import Base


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


_INSERT_KEY = (
    insert(IdempotencyKey)
    .values({name: bindparam(name) for name in ("user_id", "local_id", "kind", "record_id")})
    .on_conflict_do_nothing()
    .returning(IdempotencyKey.record_id)
)


async def claim_local_id(
    session: AsyncSession, user_id: UUID, local_id: str, kind: str, record_id: UUID | None = None
) -> Claim:
    """Reserve `local_id` for a record, or return the id of the record that it already names.

    `record_id` defaults to a new id. A concurrent duplicate waits for the first transaction, and
    a rollback releases the reservation.
    """
    record_id = record_id or uuid4()
    connection = await session.connection()
    values = {"user_id": user_id, "local_id": local_id, "kind": kind, "record_id": record_id}
    if await connection.scalar(_INSERT_KEY, values) is not None:
        return Claim(record_id, is_repeat=False)
    # A separate statement is required: the INSERT's snapshot predates the conflicting row.
    key = await session.get_one(IdempotencyKey, (user_id, local_id))
    if key.kind != kind:
        raise ConflictError(
            "local_id_reused", f"local_id={local_id} names a write of kind={key.kind}, not {kind}"
        )
    return Claim(key.record_id, is_repeat=True)
