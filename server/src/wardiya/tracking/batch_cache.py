"""A per-process cache whose concurrent misses share one query."""

import asyncio
from collections.abc import Awaitable, Callable, Collection, Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Generic, TypeVar
from uuid import UUID

import structlog
from sqlalchemy.exc import SQLAlchemyError

from wardiya.core.batching import Batcher
from wardiya.core.clock import get_now
from wardiya.core.errors import UnavailableError

ValueT = TypeVar("ValueT")

logger = structlog.get_logger()

IDLE_TIMEOUT = timedelta(minutes=5)
LOAD_TIMEOUT_SEC = 5


@dataclass(slots=True)
class _Entry(Generic[ValueT]):
    value: ValueT
    loaded_at: datetime
    used_at: datetime


class BatchCache(Generic[ValueT]):
    """Serves a value older than `max_age` until `refresh_entries` has replaced it."""

    def __init__(
        self,
        load_values: Callable[[Collection[UUID]], Awaitable[Mapping[UUID, ValueT]]],
        max_age: timedelta,
        batch_size: int,
    ) -> None:
        self._load_values = load_values
        self._max_age = max_age
        self._batcher = Batcher(self._load_batch, batch_size)
        self._entries: dict[UUID, _Entry[ValueT]] = {}
        self._stale_keys: set[UUID] = set()
        self._pending_loads: dict[UUID, asyncio.Task[bool]] = {}

    def get_cached_value(self, key: UUID, now: datetime) -> ValueT | None:
        entry = self._entries.get(key)
        if entry is None:
            return None
        entry.used_at = now
        if now - entry.loaded_at > self._max_age:
            self._stale_keys.add(key)
        return entry.value

    async def load_value(self, key: UUID) -> ValueT | None:
        """Return None if `key` does not exist, and the cached value if the database is down."""
        has_loaded = await asyncio.shield(self._request_load(key))
        if entry := self._entries.get(key):
            return entry.value
        if not has_loaded:
            raise UnavailableError("database_unavailable", f"Could not load id={key}")
        return None

    def refresh_entries(self) -> None:
        """Start to reload the stale entries that were used."""
        while self._stale_keys:
            self._request_load(self._stale_keys.pop())

    def evict_idle_entries(self) -> None:
        cutoff = get_now() - IDLE_TIMEOUT
        self._entries = {
            key: entry for key, entry in self._entries.items() if entry.used_at > cutoff
        }

    def _request_load(self, key: UUID) -> asyncio.Task[bool]:
        if key not in self._pending_loads:
            self._pending_loads[key] = self._batcher.add_items([key])
        return self._pending_loads[key]

    async def _load_batch(self, keys: list[UUID]) -> bool:
        """Return whether the database answered."""
        try:
            async with asyncio.timeout(LOAD_TIMEOUT_SEC):
                values = await self._load_values(keys)
        except (SQLAlchemyError, TimeoutError) as error:
            logger.warning(
                "cache_load_failed", key_count=len(keys), error_type=type(error).__name__
            )
            return False
        finally:
            for key in keys:
                del self._pending_loads[key]
        now = get_now()
        for key in keys:
            if key in values:
                self._entries[key] = _Entry(values[key], now, now)
            else:
                self._entries.pop(key, None)
        return True
