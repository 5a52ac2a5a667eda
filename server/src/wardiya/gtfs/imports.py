"""The state of uploaded feeds, which are imported after their request has been answered."""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from wardiya.core.clock import get_now
from wardiya.core.constraints import flush_or_raise
from wardiya.core.database import Database
from wardiya.core.errors import ApiError, ConflictError, ErrorResponse
from wardiya.gtfs.models import GtfsImport, ImportStatus
from wardiya.gtfs.schemas import ImportResult

logger = structlog.get_logger()

HEARTBEAT_TIMEOUT = timedelta(seconds=60)
_HEARTBEAT_INTERVAL_SEC = 0.5
_INTERRUPTED = ErrorResponse(code="gtfs_interrupted", message="The import did not finish")


async def fail_stale_imports(session: AsyncSession) -> None:
    """An import without a recent heartbeat lost its worker, and its transaction rolled back."""
    await session.execute(
        update(GtfsImport)
        .where(
            GtfsImport.status == ImportStatus.RUNNING,
            GtfsImport.updated_at < get_now() - HEARTBEAT_TIMEOUT,
        )
        .values(status=ImportStatus.FAILED, error=_INTERRUPTED.model_dump())
    )


async def create_import(session: AsyncSession, file_name: str) -> GtfsImport:
    await fail_stale_imports(session)
    now = get_now()
    gtfs_import = GtfsImport(file_name=file_name, created_at=now, updated_at=now)
    session.add(gtfs_import)
    error = ConflictError("gtfs_import_running", "Another import has status=running")
    await flush_or_raise(session, {"uq_gtfs_imports_running": error})
    return gtfs_import


async def _update_import(database: Database, import_id: UUID, **columns: object) -> None:
    async with database.begin_transaction() as session:
        statement = update(GtfsImport).where(GtfsImport.id == import_id)
        await session.execute(statement.values(updated_at=get_now(), **columns))


async def track_import(
    database: Database,
    import_id: UUID,
    run_import: Callable[[Callable[[float], None]], Awaitable[ImportResult]],
) -> None:
    """Run the import, and write its progress and outcome in transactions of their own."""
    progress = 0.0

    def set_progress(fraction: float) -> None:
        nonlocal progress
        progress = fraction

    task = asyncio.ensure_future(run_import(set_progress))
    while not task.done():
        await _update_import(database, import_id, progress=progress)
        await asyncio.wait([task], timeout=_HEARTBEAT_INTERVAL_SEC)
    try:
        result = task.result().model_dump(mode="json")
        outcome = {"status": ImportStatus.SUCCEEDED, "progress": 1, "result": result}
    except ApiError as error:
        outcome = {"status": ImportStatus.FAILED, "error": error.response.model_dump()}
    except Exception:
        logger.exception("gtfs_import_failed", import_id=str(import_id))
        outcome = {"status": ImportStatus.FAILED, "error": _INTERRUPTED.model_dump()}
    await _update_import(database, import_id, **outcome)
