"""Concurrent calls that share one call to the database."""

import asyncio
from collections.abc import Awaitable, Callable, Iterable
from typing import Generic, TypeVar

ItemT = TypeVar("ItemT")
OutputT = TypeVar("OutputT")

# After this long the next batch starts anyway, so that one dead connection stalls no other.
STALL_TIMEOUT_SEC = 1


class Batcher(Generic[ItemT, OutputT]):
    """Runs one batch at a time. Items that are added meanwhile form the next, so no timer waits."""

    def __init__(
        self, process_batch: Callable[[list[ItemT]], Awaitable[OutputT]], batch_size: int
    ) -> None:
        self._process_batch = process_batch
        self._batch_size = batch_size
        self._lock = asyncio.Lock()
        self._open_items: list[ItemT] = []
        self._open_task: asyncio.Task[OutputT] | None = None

    def add_items(self, items: Iterable[ItemT]) -> asyncio.Task[OutputT]:
        """Return the task of a batch that has not started. `items` are never split."""
        if self._open_task is None or len(self._open_items) >= self._batch_size:
            self._open_items = []
            self._open_task = asyncio.create_task(self._run_batch(self._open_items))
        self._open_items.extend(items)
        return self._open_task

    async def process_items(self, items: Iterable[ItemT]) -> OutputT:
        """Return the output of the whole batch. A cancelled caller does not cancel the batch."""
        return await asyncio.shield(self.add_items(items))

    async def _run_batch(self, items: list[ItemT]) -> OutputT:
        async with self._lock:
            if items is self._open_items:
                self._open_task = None
            task = asyncio.ensure_future(self._process_batch(items))
            await asyncio.wait([task], timeout=STALL_TIMEOUT_SEC)
        return await task
