"""Transactions, and the realtime actions that follow their commit."""

from collections import deque
from collections.abc import AsyncIterator, Awaitable, Callable, Sequence
from contextlib import asynccontextmanager
from typing import TypeVar
from uuid import UUID

import structlog
from pydantic_core import from_json
from sqlalchemy import URL, exc, make_url
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine

from wardiya.core.errors import NotFoundError, UnavailableError
from wardiya.core.models import Entity
from wardiya.core.realtime import Realtime, ServerEvent
from wardiya.core.settings import Settings

EntityT = TypeVar("EntityT", bound=Entity)
CommitAction = Callable[[Realtime], Awaitable[None]]

logger = structlog.get_logger()

# A lost connection, a deadlock or an exhausted pool: the same call can succeed later.
TRANSIENT_ERRORS = (exc.InterfaceError, exc.OperationalError, exc.TimeoutError)

_COMMIT_ACTIONS_KEY = "commit_actions"
_CONNECTION_SETTINGS = (
    "timezone=UTC",
    # JIT compilation adds over 100 ms to queries that run in a few.
    "jit=off",
    # The default page cost assumes a spinning disk, and makes a driver's reads scan whole tables.
    "random_page_cost=1.1",
    # A parallel plan starts processes for a read of a few hundred rows.
    "max_parallel_workers_per_gather=0",
)


def report_transient_error(error: Exception) -> UnavailableError:
    """Log `error` and return the error that the client receives."""
    cause = getattr(error, "orig", error)
    logger.warning(
        "database_unavailable",
        error_type=type(cause).__name__,
        sqlstate=getattr(cause, "sqlstate", None),
    )
    message = "The database did not complete the request; retry it"
    return UnavailableError("database_unavailable", message)


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


class Database:
    def __init__(self, settings: Settings, realtime: Realtime) -> None:
        self.engine = create_async_engine(
            build_engine_url(settings.database_url),
            pool_size=settings.database_pool_size,
            max_overflow=0,
            hide_parameters=True,
            json_deserializer=from_json,
            connect_args={
                "options": " ".join(f"-c {setting}" for setting in _CONNECTION_SETTINGS),
                # A prepared statement gets a generic plan, which ignores how selective a search is.
                "prepare_threshold": None,
                # The defaults wait minutes for a host that has stopped answering.
                "connect_timeout": 10,
                "tcp_user_timeout": 30_000,
            },
        )
        self.create_session = async_sessionmaker(self.engine, expire_on_commit=False)
        self._realtime = realtime

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Commit when the block ends, or roll back when it raises."""
        async with self.create_session() as session:
            yield session
            await session.commit()
            await self.run_commit_actions(session)

    async def run_commit_actions(self, session: AsyncSession) -> None:
        """Concurrent calls for one session run each action once."""
        actions = session.info.get(_COMMIT_ACTIONS_KEY)
        while actions:
            await actions.popleft()(self._realtime)


def run_after_commit(session: AsyncSession, action: CommitAction) -> None:
    session.info.setdefault(_COMMIT_ACTIONS_KEY, deque()).append(action)


def emit_after_commit(session: AsyncSession, event: ServerEvent, rooms: Sequence[str]) -> None:
    run_after_commit(session, lambda realtime: realtime.emit_event(event, rooms))


async def load_entity(
    session: AsyncSession, model: type[EntityT], entity_id: UUID, *, for_update: bool = False
) -> EntityT:
    """Return the row with `entity_id`, or raise NotFoundError."""
    entity = await session.get(
        model,
        entity_id,
        # FOR NO KEY UPDATE does not block inserts of rows that reference this one.
        with_for_update={"of": model, "key_share": True} if for_update else None,
        populate_existing=for_update,
    )
    if entity is None:
        raise NotFoundError(model.__name__, entity_id)
    return entity
