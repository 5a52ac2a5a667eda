"""Concurrent writes that share one transaction. Each caller waits for the commit."""

from collections.abc import Awaitable, Callable, Mapping, Sequence
from typing import Generic, TypeVar

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.batching import Batcher
from wardiya.core.database import Database
from wardiya.core.errors import ApiError

WriteT = TypeVar("WriteT")
RecordT = TypeVar("RecordT")

GROUP_SIZE = 200
# One locked row must not delay every driver. The value is below PostgreSQL's deadlock_timeout of
# 1 s, so in a deadlock the group fails, not the other transaction.
_SET_LOCK_TIMEOUT = text("SET LOCAL lock_timeout = '200ms'")


class GroupCommitter(Generic[WriteT, RecordT]):
    """`apply_writes` must be idempotent, and raises if it cannot apply all of its writes."""

    def __init__(
        self,
        database: Database,
        apply_writes: Callable[[AsyncSession, list[WriteT]], Awaitable[Mapping[WriteT, RecordT]]],
    ) -> None:
        self._database = database
        self._apply_writes = apply_writes
        self._batcher = Batcher(self._commit_group, GROUP_SIZE)

    async def commit_write(self, write: WriteT) -> RecordT:
        [result] = await self.commit_writes([write])
        if isinstance(result, ApiError):
            raise result
        return result

    async def commit_writes(self, writes: Sequence[WriteT]) -> list[RecordT | ApiError]:
        """Apply `writes` in order, and return the record or the refusal of each."""
        try:
            session, records = await self._batcher.process_items(writes)
        except Exception:
            # The cause may be another caller's write. It recurs only for the write that has it.
            return [await self._commit_separately(write) for write in writes]
        # The callers share this work, so that a slow Redis does not delay the next group.
        await self._database.run_commit_actions(session)
        return [records[write] for write in writes]

    async def _commit_group(
        self, writes: list[WriteT]
    ) -> tuple[AsyncSession, Mapping[WriteT, RecordT]]:
        async with self._database.create_session() as session, session.begin():
            await session.execute(_SET_LOCK_TIMEOUT)
            return session, await self._apply_writes(session, writes)

    async def _commit_separately(self, write: WriteT) -> RecordT | ApiError:
        try:
            async with self._database.begin_transaction() as session:
                return (await self._apply_writes(session, [write]))[write]
        except ApiError as error:
            return error
